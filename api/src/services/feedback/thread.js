// Each audience is read by its own index range, so a poll costs the same however much there is that the viewer cannot see.
import { ApiError } from "@els/core/api/errors";
import { openQuestions } from "@els/core/feedback/questions";
import { audiencesOf } from "./access.js";
import { viewItems } from "./viewing.js";

const LAST_ID = "ffffffff-ffff-ffff-ffff-ffffffffffff";
const START = { stamp: 0n, itemId: LAST_ID };
const CURSOR = /^((?:student|teacher)(?:-\d{1,15})?)\.(\d{1,18})(?:\.([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}))?$/;

/**
 * A copy must start over after a change of role, and after its owner's erasure, which leaves no word of the private items that it removed.
 * The viewer is read before the feed, so a reply that an erasure overtakes still carries the old era.
 */
const eraOf = ({ role, erasedAt }) => (erasedAt ? `${role}-${erasedAt.getTime()}` : role);

/** A cursor names an item only where a page ends amid the changes of one write. */
const cursorAt = (viewer, stamp, itemId) => `${eraOf(viewer)}.${stamp}${itemId ? `.${itemId}` : ""}`;

function readCursor(cursor) {
  const [, era, stamp, itemId = LAST_ID] = CURSOR.exec(cursor) ?? [];
  if (!era) throw new ApiError("invalid_request", "query.cursor: This is not a cursor from this server.");
  return { era, stamp: BigInt(stamp), itemId };
}

async function newestStamp(db, viewer) {
  const [{ stamp }] = await db.$queryRaw`
    SELECT max(f.stamp) AS stamp FROM unnest(${audiencesOf(viewer)}::text[]) AS a(name), LATERAL (
      SELECT stamp FROM "FeedEntry" WHERE "courseId" = ${viewer.courseId}::uuid AND audience = a.name ORDER BY stamp DESC LIMIT 1
    ) f`;
  return stamp ?? START.stamp;
}

/** The viewer's newest `{ itemId, position }` before a position. */
export function entriesBefore(db, viewer, before, limit) {
  return db.$queryRaw`
    SELECT f.* FROM unnest(${audiencesOf(viewer)}::text[]) AS a(name), LATERAL (
      SELECT "itemId", position FROM "FeedEntry"
      WHERE "courseId" = ${viewer.courseId}::uuid AND audience = a.name AND present AND position < ${before}::bigint
      ORDER BY position DESC LIMIT ${limit}::int
    ) f ORDER BY position DESC LIMIT ${limit}::int`;
}

/** Turns up to `limit` + 1 entries into a page of items and the `before` of the next. */
export async function pageOf(db, viewer, entries, limit) {
  const ids = entries.slice(0, limit).map((entry) => entry.itemId);
  return { items: await viewItems(db, viewer, ids), before: entries.length > limit ? Number(entries[limit - 1].position) : null };
}

export async function listItems(db, viewer, { before = Number.MAX_SAFE_INTEGER, limit }) {
  // The cursor is taken first: a write in between then arrives twice rather than never.
  const cursor = cursorAt(viewer, await newestStamp(db, viewer));
  return { ...(await pageOf(db, viewer, await entriesBefore(db, viewer, before, limit + 1), limit)), cursor };
}

export async function listChanges(db, viewer, { cursor, limit }) {
  const given = cursor ? readCursor(cursor) : null;
  const reset = given !== null && given.era !== eraOf(viewer);
  const from = given && !reset ? given : START;
  const entries = await db.$queryRaw`
    SELECT f.* FROM unnest(${audiencesOf(viewer)}::text[]) AS a(name), LATERAL (
      SELECT stamp, "itemId" FROM "FeedEntry"
      WHERE "courseId" = ${viewer.courseId}::uuid AND audience = a.name AND (stamp, "itemId") > (${from.stamp}::bigint, ${from.itemId}::uuid)
      ORDER BY stamp, "itemId" LIMIT ${limit + 1}::int
    ) f ORDER BY stamp, "itemId" LIMIT ${limit + 1}::int`;
  const page = entries.slice(0, limit);
  const unseen = new Set(page.map((entry) => entry.itemId));
  const items = (await viewItems(db, viewer, [...unseen])).reverse();
  for (const item of items) unseen.delete(item.id);
  const last = page.at(-1) ?? from;
  const next = entries[limit];
  return {
    items,
    removed: from === START ? [] : [...unseen],
    cursor: cursorAt(viewer, last.stamp, next?.stamp === last.stamp ? last.itemId : null),
    more: next !== undefined,
    reset,
  };
}

export async function listOpenQuestions(db, viewer) {
  const where = { courseId: viewer.courseId, kind: "comment", question: true, answered: false };
  const ids = (await db.item.findMany({ where, select: { id: true } })).map((item) => item.id);
  return { items: openQuestions(await viewItems(db, viewer, ids)) };
}
