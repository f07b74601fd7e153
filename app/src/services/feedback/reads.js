import { isLate } from "@els/core/feedback/deadlines";
import { PAGE_SIZE } from "@els/core/feedback/limits";
import * as queries from "@/database/itemQueries";
import { entriesOfCourse } from "@/database/outbox";
import { viewsOf } from "./views";

// Each read's first argument is `{ tx, course, user, now }`. Their results are described in feedback.js.

const isComplete = (course) => course.cursor !== null && course.missingBefore === null;
const countItems = (entries) => new Set(entries.map((entry) => entry.itemId)).size;
const unsentWrites = async ({ tx, course }) => (await entriesOfCourse(tx, course.ref)).filter((entry) => entry.action !== "meToo");

/** The server's, until that has passed. Without a signal the copy then tells what follows it. */
async function nextDue({ tx, course: { ref, details }, now }) {
  if (!details.nextDue || !isLate(now, details.nextDue.dueAt)) return details.nextDue;
  const ahead = (await queries.assignmentsToHandIn(tx, ref)).filter(({ effectiveDueAt }) => effectiveDueAt && !isLate(now, effectiveDueAt));
  const [first] = ahead.sort((a, b) => Date.parse(a.effectiveDueAt) - Date.parse(b.effectiveDueAt));
  return first ? { itemId: first.id, title: first.title, dueAt: first.effectiveDueAt } : null;
}

export async function course(scope) {
  const { ref, details, member, readUpTo } = scope.course;
  const writes = await unsentWrites(scope);
  const failedCount = countItems(writes.filter((entry) => entry.failure));
  const countedHere = isComplete(scope.course) || readUpTo > details.readUpTo;
  return {
    ...details,
    member,
    readUpTo,
    unreadCount: countedHere ? await queries.countUnread(scope.tx, ref, readUpTo) : details.unreadCount,
    nextDue: await nextDue(scope),
    pendingCount: countItems(writes) - failedCount,
    failedCount,
  };
}

export async function thread(scope, { kinds, before = Number.MAX_SAFE_INTEGER, limit = PAGE_SIZE } = {}) {
  const { ref, member, cursor, missingBefore } = scope.course;
  // While older pages are on their way, an old item that has just changed would stand after a gap.
  const newest = await queries.newestItems(scope.tx, ref, { kinds, from: missingBefore ?? 0, before, limit: limit + 1 });
  return {
    items: await viewsOf(scope, newest.slice(0, limit).reverse()),
    hasOlder: newest.length > limit,
    loaded: cursor !== null || !member,
    complete: isComplete(scope.course) || !member,
  };
}

export const pinned = async (scope) => viewsOf(scope, await queries.pinnedItems(scope.tx, scope.course.ref));

export async function openQuestions(scope, { limit = PAGE_SIZE } = {}) {
  const { tx, course } = scope;
  return {
    items: await viewsOf(scope, await queries.openQuestionItems(tx, course.ref, limit)),
    total: await queries.countOpenQuestions(tx, course.ref),
  };
}

export async function unsent(scope) {
  const ids = (await unsentWrites(scope)).map((entry) => entry.itemId);
  return viewsOf(scope, await queries.itemsByIds(scope.tx, scope.course.ref, ids));
}

export async function item(scope, itemId) {
  const stored = await queries.findItem(scope.tx, scope.course.ref, itemId);
  return stored && (await viewsOf(scope, [stored]))[0];
}

const repliesTo = async (scope, itemId) => viewsOf(scope, await queries.commentsBelow(scope.tx, scope.course.ref, itemId));

async function versionsOf(scope, { id, kind, parentId, authorId }) {
  if (kind !== "assignment" && kind !== "submission") return [];
  const [assignmentId, studentId] = kind === "assignment" ? [id, scope.user.id] : [parentId, authorId];
  const versions = await viewsOf(scope, await queries.submissionsBy(scope.tx, scope.course.ref, assignmentId, studentId));
  for (const version of versions) version.replies = await repliesTo(scope, version.id);
  return versions;
}

export async function conversation(scope, itemId) {
  const found = await item(scope, itemId);
  if (!found) return null;
  return {
    item: found,
    ancestors: await viewsOf(scope, await queries.ancestorsOf(scope.tx, scope.course.ref, found)),
    replies: await repliesTo(scope, itemId),
    versions: await versionsOf(scope, found),
  };
}

export const passageComments = async (scope, itemId) =>
  (await repliesTo(scope, itemId)).filter((reply) => reply.passage && reply.parentId === itemId);
