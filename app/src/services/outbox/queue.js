import { ApiError } from "@els/core/api/errors";
import { hasText, itemEdit, newItem } from "@els/core/feedback/requests";
import { passagesKey, readReply } from "@/database/cachedReplies";
import { releaseHeldItems, saveItems } from "@/database/courseItems";
import { ancestorsOf, findItem } from "@/database/itemQueries";
import { addEntry, dropEntries, entriesOfItem, markEntry, passagesOfEntry, rewriteEntry } from "@/database/outbox";
import { creationAmong, isReplaceable } from "@/entities/outbox";
import { heldItemOf, textOf } from "@/entities/unsentItems";
import { newId } from "@/services/newId";

// Each step runs in one transaction. Its first argument is `{ tx, course, user, now }`.

/** Applies the server's own checks, so that bad input is turned down while the form is still open. */
function checked(schema, content) {
  const passages = content.passages?.map((passage) => ({ ...passage, id: passage.id ?? newId() }));
  const { data, error } = schema.safeParse({ ...content, passages });
  if (error) throw Object.assign(new ApiError("invalid_request", error.message), { issues: error.issues });
  const { passages: checkedPassages, ...fields } = data;
  return { fields, passages: checkedPassages };
}

/** The passages of an item's newest unsent text, or null when no entry changes them. */
export async function unsentPassages(tx, entries) {
  const carrier = entries.filter((entry) => entry.summary).pop();
  return carrier ? passagesOfEntry(tx, carrier.seq) : null;
}

async function findPassage(tx, course, itemId, passageId) {
  const unsent = await unsentPassages(tx, await entriesOfItem(tx, course.ref, itemId));
  const passages = unsent ?? (await readReply(tx, course.ref, passagesKey(itemId)))?.data.passages;
  return passages?.find((passage) => passage.id === passageId);
}

async function itemWithEntries(tx, course, itemId) {
  const item = await findItem(tx, course.ref, itemId);
  if (!item) throw new ApiError("item_not_found");
  return { item, entries: await entriesOfItem(tx, course.ref, itemId) };
}

export async function post({ tx, course, user, now }, content) {
  const { fields, passages } = checked(newItem, { ...content, id: newId() });
  const entry = { itemId: fields.id, parentId: fields.parentId, action: "create", writtenAt: now, fields, passages };
  const seq = await addEntry(tx, course.ref, entry);
  const ancestors = await ancestorsOf(tx, course.ref, fields);
  const quoted = fields.passage && (await findPassage(tx, course, fields.parentId, fields.passage.id));
  await saveItems(tx, course.ref, [heldItemOf({ ...entry, seq }, { user, course: course.details, ancestors, quoted })]);
  return fields.id;
}

export async function edit({ tx, course, now }, itemId, content) {
  const { item, entries } = await itemWithEntries(tx, course, itemId);
  if (!item.mine) throw new ApiError("not_author");
  if (entries.some((entry) => entry.action === "delete")) throw new ApiError("item_deleted");
  const { fields, passages: given } = checked(itemEdit, { ...content, kind: item.kind, editId: newId() });
  const passages = given ?? (await unsentPassages(tx, entries));
  if (!hasText(fields, passages?.length ?? item.passageCount)) throw new ApiError("invalid_request", "body: required");
  const creation = creationAmong(entries);
  await dropEntries(
    tx,
    entries.filter((entry) => entry !== creation && isReplaceable(entry)),
  );
  if (creation && isReplaceable(creation)) {
    await rewriteEntry(tx, creation.seq, { writtenAt: now, fields: { ...creation.fields, ...textOf(fields) }, passages });
    // The server ignores the content of a repeat, so if an earlier attempt did arrive, only an edit can change it.
    if (!creation.maybeArrived) return;
  }
  await addEntry(tx, course.ref, { itemId, action: "edit", writtenAt: now, fields, passages });
}

export async function remove({ tx, course, now }, itemId) {
  const { item, entries } = await itemWithEntries(tx, course, itemId);
  if (!item.mine) throw new ApiError("not_author");
  await dropEntries(tx, entries.filter(isReplaceable));
  const neverLeft = creationAmong(entries)?.maybeArrived === false;
  const underWay = entries.some((entry) => entry.action === "delete" && !isReplaceable(entry));
  if (!neverLeft && !underWay) await addEntry(tx, course.ref, { itemId, action: "delete", writtenAt: now });
  await releaseHeldItems(tx, course.ref);
}

export async function setMeToo({ tx, course, now }, itemId, on) {
  const { entries } = await itemWithEntries(tx, course, itemId);
  await dropEntries(
    tx,
    entries.filter((entry) => entry.action === "meToo" && isReplaceable(entry)),
  );
  await addEntry(tx, course.ref, { itemId, action: "meToo", writtenAt: now, fields: { on } });
}

export async function retry({ tx, course }, itemId) {
  for (const entry of await entriesOfItem(tx, course.ref, itemId)) await markEntry(tx, entry.seq, { ...entry, failure: null });
}

export async function discard({ tx, course }, itemId) {
  const entries = await entriesOfItem(tx, course.ref, itemId);
  const failed = entries.some((entry) => entry.failure);
  await dropEntries(tx, failed ? entries : entries.filter(isReplaceable));
  await releaseHeldItems(tx, course.ref);
}
