import { passagesKey, saveReply } from "@/database/cachedReplies";
import { releaseHeldItems } from "@/database/courseItems";
import { findCourse } from "@/database/courses";
import { dropEntries, entriesOfAccount, entriesOfItem, markEntry, passagesOfEntry } from "@/database/outbox";
import { ITEMS } from "@/entities/feedbackTopics";
import { nextEntry, overtakenByDeletion, settledByRefusal } from "@/entities/outbox";
import { BackendError } from "@/services/backend/errors";
import { saveReceipt } from "@/services/feedback/receipts";

const ROUTES = { create: "createItem", edit: "editItem", delete: "deleteItem", meToo: "setMeToo" };

function bodyOf({ action, fields, writtenAt, passages }, now) {
  if (action === "delete") return undefined;
  return { ...fields, ...(passages && { passages }), writtenAt: new Date(writtenAt).toISOString(), sentAt: new Date(now).toISOString() };
}

/** Picks the next entry and marks it as on its way, in one step, so that the user can't rewrite it in between. */
export const claimNext = ({ db, accountId }, stuck) =>
  db.write([], async (tx) => {
    const entry = nextEntry(await entriesOfAccount(tx, accountId), stuck);
    if (!entry) return null;
    await markEntry(tx, entry.seq, { maybeArrived: true, failure: null });
    const { cursor } = await findCourse(tx, accountId, entry.courseId);
    return { ...entry, cursor, passages: await passagesOfEntry(tx, entry.seq) };
  });

async function recordReceipt(tx, { accountId, clock }, entry, receipt) {
  await dropEntries(tx, [entry]);
  const course = await saveReceipt(tx, accountId, entry, receipt);
  // After a repeat, the server's passages may be those of a later edit.
  if (course && receipt.item && entry.passages && !entry.maybeArrived) {
    const fullText = { id: receipt.id, revision: receipt.item.revision, passages: entry.passages };
    await saveReply(tx, course.ref, passagesKey(receipt.id), fullText, clock.now());
  }
}

async function recordRefusal(tx, claimed, code) {
  // The server answers a repeat with its receipt, so its refusal shows that no attempt was accepted. A proxy's shows nothing.
  const entry = { ...claimed, maybeArrived: claimed.maybeArrived && code === "refused" };
  const later = (await entriesOfItem(tx, entry.course, entry.itemId)).filter(({ seq }) => seq > entry.seq);
  await markEntry(tx, entry.seq, { maybeArrived: entry.maybeArrived, failure: code });
  await dropEntries(tx, settledByRefusal([entry, ...later], code));
}

/** Stops trying a text that never gets through, once the user has deleted its item. The deletion still goes out. */
export const dropIfMoot = ({ db }, { course, itemId }) =>
  db.write([], async (tx) => dropEntries(tx, overtakenByDeletion(await entriesOfItem(tx, course, itemId))));

/** Sends a claimed entry and records the receipt or refusal. Resolves to the refusal's code or null, and rejects while the entry is pending. */
export async function deliver(session, entry) {
  const { courseId, itemId } = entry;
  let record;
  let refusal = null;
  try {
    const receipt = await session.call(ROUTES[entry.action], { params: { courseId, itemId }, body: bodyOf(entry, session.clock.now()) });
    if (receipt.id !== itemId) throw new BackendError("unreachable");
    record = (tx) => recordReceipt(tx, session, entry, receipt);
  } catch (error) {
    if (!error.refused) throw error;
    refusal = error.code;
    record = (tx) => recordRefusal(tx, entry, refusal);
  }
  await session.db.write([ITEMS], async (tx) => {
    await record(tx);
    await releaseHeldItems(tx, entry.course);
  });
  return refusal;
}
