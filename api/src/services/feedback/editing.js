import { isDeepStrictEqual } from "node:util";
import { ApiError } from "@els/core/api/errors";
import { isLate } from "@els/core/feedback/deadlines";
import { MAX_SUBMISSION_EDITS } from "@els/core/feedback/limits";
import { refusalToChange } from "@els/core/feedback/permissions";
import { hasText } from "@els/core/feedback/requests";
import { enforce } from "./access.js";
import { bytesOf, spendAllowance } from "./allowance.js";
import { blankItems, contentColumns, refuseIfErased, wordingOf } from "./content.js";
import { announceSubmissions } from "./deadlines.js";
import { replacePassages, storedText } from "./passages.js";
import { announce } from "./publishing.js";
import { iso, receiptFor, requireItem } from "./viewing.js";

const findOwn = ({ tx, viewer, courseId }, id) =>
  tx.item.findFirst({ where: { id, courseId, authorId: viewer.id }, select: { deleted: true, updatedAt: true } });

/** Returns whether anything differed. Saving the same text again must not make a submission late. */
async function rewrite(write, item, input) {
  const { tx, now } = write;
  const { passages } = await storedText(tx, item.id);
  const newPassages = input.passages !== undefined && !isDeepStrictEqual(input.passages, passages);
  const differs = newPassages || !isDeepStrictEqual(wordingOf(input), wordingOf(item));
  const keepsEarlierText = differs && item.kind === "submission";
  await spendAllowance(write, bytesOf(input, input.passages ?? passages) - (keepsEarlierText ? 0 : bytesOf(item, passages)));
  if (!differs) return false;

  if (keepsEarlierText) {
    const { id: itemId, revision, body, updatedAt: receivedAt, writtenAt } = item;
    if (revision > MAX_SUBMISSION_EDITS) throw new ApiError("too_many_edits", `A submission can be edited ${MAX_SUBMISSION_EDITS} times.`);
    await tx.earlierText.create({ data: { itemId, revision, body, passages, receivedAt, writtenAt }, select: { itemId: true } });
  }
  await tx.item.update({ where: { id: item.id }, data: { ...contentColumns(input, now), revision: { increment: 1 } }, select: { id: true } });
  if (newPassages) await replacePassages(write, item.id, input.passages);
  if (iso(input.dueAt) !== item.dueAt) await announceSubmissions(write, item.id);
  await announce(write, [item.id]);
  return true;
}

export async function editItem(write, itemId, input) {
  const { tx, viewer, now } = write;
  const own = await findOwn(write, itemId);
  const earlier = own && (await tx.itemEdit.findUnique({ where: { itemId_id: { itemId, id: input.editId } } }));
  if (earlier) return receiptFor(tx, viewer, itemId, earlier.receivedAt, earlier.receivedLate);

  await refuseIfErased(write, input);
  if (own?.deleted) enforce("item_deleted");
  const item = await requireItem(tx, viewer, itemId);
  enforce(refusalToChange(item, now));
  if (input.kind !== item.kind) enforce("wrong_kind");
  if (!hasText(input, input.passages?.length ?? item.passageCount)) throw new ApiError("invalid_request", "body.body: required");

  const differed = await rewrite(write, item, input);
  const receivedLate = differed ? item.kind === "submission" && isLate(now, item.effectiveDueAt) : item.late;
  await tx.itemEdit.create({ data: { itemId, id: input.editId, receivedAt: now, receivedLate } });
  return receiptFor(tx, viewer, itemId, now, receivedLate);
}

export async function deleteItem(write, itemId) {
  const { tx, viewer, now } = write;
  const own = await findOwn(write, itemId);
  if (own?.deleted) return receiptFor(tx, viewer, itemId, own.updatedAt);
  enforce(refusalToChange(await requireItem(tx, viewer, itemId), now));
  await blankItems(write, { id: itemId });
  return receiptFor(tx, viewer, itemId, now);
}
