import { ApiError } from "@els/core/api/errors";
import { summarisePassages } from "@els/core/feedback/preview";
import { searchTextOf } from "@els/core/feedback/search";
import { removePassages } from "./passages.js";
import { publishDeleted } from "./publishing.js";
import { iso } from "./viewing.js";

/** What an author wrote, apart from passages, in the form that a viewed item has it. */
export const wordingOf = (input) => ({
  title: input.title ?? null,
  body: input.body,
  dueAt: iso(input.dueAt),
  lectureDate: input.lectureDate ?? null,
  startsAt: iso(input.startsAt),
});

/** The columns that a create or an edit sets. */
export const contentColumns = (input, now) => ({
  ...wordingOf(input),
  ...(input.passages && summarisePassages(input.passages)),
  searchText: searchTextOf(input.title, input.body),
  updatedAt: now,
  writtenAt: iso(input.writtenAt),
});

/** Refuses a write that was already waiting on a phone when its author had all their data deleted. */
export async function refuseIfErased({ tx, viewer, now }, { writtenAt, sentAt }) {
  const erasure = writtenAt && (await tx.feedbackErasure.findUnique({ where: { userId: viewer.id } }));
  if (!erasure) return;
  const clockError = sentAt ? now - new Date(sentAt) : 0;
  if (Date.parse(writtenAt) + clockError < erasure.erasedAt) throw new ApiError("data_deleted", "This was written before your data was deleted.");
}

/** Removes every text of the items that match `where` and takes them out of view, but for a placeholder above replies. */
export async function blankItems(write, where) {
  const { tx, now } = write;
  // The due date stays, since others' submissions below a placeholder are still on time or late.
  const { dueAt, ...blank } = contentColumns({ body: "", passages: [] }, now);
  const unmarked = { pinned: false, question: false, answered: false, passageId: null, quote: null };
  const data = { ...blank, ...unmarked, deleted: true, revision: { increment: 1 } };
  const itemIds = (await tx.item.updateManyAndReturn({ where, data, select: { id: true } })).map((item) => item.id);
  await tx.$executeRaw`DELETE FROM "EarlierText" WHERE "itemId" = ANY(${itemIds}::uuid[])`;
  await tx.$executeRaw`DELETE FROM "MeToo" WHERE "itemId" = ANY(${itemIds}::uuid[])`;
  await removePassages(write, itemIds);
  await publishDeleted(write, itemIds);
}
