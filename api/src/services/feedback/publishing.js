// Keeps FeedEntry true to the items. An audience's entry gets a new stamp only when something changed that it can see.
import { readersOf } from "@els/core/feedback/audience";
import { TEACHERS, WHOLE_COURSE } from "./access.js";

/** Gives each item of a list that holds every parent before its replies its `readers`, and turns the list round. */
function withReaders(fromTop, known = []) {
  const byId = new Map([...known, ...fromTop].map((item) => [item.id, item]));
  for (const item of fromTop) item.readers = readersOf(item, byId.get(item.parentId));
  return fromTop.reverse();
}

/** Items and their ancestors, replies before their parents, each with its `readers`. */
export async function lineageOf(tx, itemIds) {
  return withReaders(
    await tx.$queryRaw`
    WITH RECURSIVE line AS (
      SELECT id, "parentId", kind, "authorId", "authorRole", visibility, hidden, deleted, position FROM "Item" WHERE id = ANY(${itemIds}::uuid[])
      UNION
      SELECT i.id, i."parentId", i.kind, i."authorId", i."authorRole", i.visibility, i.hidden, i.deleted, i.position FROM "Item" i JOIN line ON i.id = line."parentId"
    ) SELECT * FROM line ORDER BY position`,
  );
}

/** Everything below an item, replies before their parents, each with its `readers`. */
async function descendantsOf(tx, top) {
  const fromTop = await tx.$queryRaw`
    WITH RECURSIVE tree AS (
      SELECT id, "parentId", "authorId", "authorRole", visibility, hidden, deleted, position FROM "Item" WHERE "parentId" = ${top.id}::uuid
      UNION ALL
      SELECT i.id, i."parentId", i."authorId", i."authorRole", i.visibility, i.hidden, i.deleted, i.position FROM "Item" i JOIN tree ON i."parentId" = tree.id
    ) SELECT * FROM tree ORDER BY position`;
  return withReaders(fromTop, [top]);
}

/** For each deleted one of `items`, the audiences that see a reply to it. Replies that are among `items` are left to the caller. */
async function replyAudiences({ tx, courseId }, items) {
  const audiences = new Map(items.filter((item) => item.deleted).map((item) => [item.id, new Set()]));
  if (audiences.size === 0) return audiences;
  const entries = await tx.$queryRaw`
    SELECT DISTINCT i."parentId", f.audience FROM "Item" i JOIN "FeedEntry" f ON f."itemId" = i.id
    WHERE i."parentId" = ANY(${[...audiences.keys()]}::uuid[]) AND i.id <> ALL(${items.map((item) => item.id)}::uuid[])
      AND f."courseId" = ${courseId}::uuid AND f.present`;
  for (const { parentId, audience } of entries) audiences.get(parentId).add(audience);
  return audiences;
}

/** A placeholder shows only to those who see a reply below it; to others it would give that reply away. */
function audiencesOfItem(item, seeingReplies) {
  if (!item.deleted) return [TEACHERS, ...(item.readers ?? [WHOLE_COURSE])];
  if (seeingReplies.has(WHOLE_COURSE)) return [TEACHERS, WHOLE_COURSE];
  return [...seeingReplies].filter((audience) => audience === TEACHERS || !item.readers || item.readers.includes(audience));
}

/**
 * Writes the entries of `items`, which hold replies before their parents. Those of `changedIds` get a new stamp even where they were present.
 * A withdrawn entry loses its position, which would tell when an erased item was posted.
 */
async function place(write, items, changedIds) {
  const { tx, courseId, stamp } = write;
  const seeingReplies = await replyAudiences(write, items);
  const entries = items.flatMap((item) =>
    audiencesOfItem(item, seeingReplies.get(item.id)).map((audience) => {
      seeingReplies.get(item.parentId)?.add(audience);
      return { itemId: item.id, audience, position: String(item.position) };
    }),
  );
  await tx.$executeRaw`
    WITH wanted AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(entries)}::text::json) AS w("itemId" uuid, audience text, position bigint)
    ), withdrawn AS (
      UPDATE "FeedEntry" SET present = false, stamp = ${stamp}, position = 0
      WHERE "itemId" = ANY(${items.map((item) => item.id)}::uuid[]) AND "courseId" = ${courseId}::uuid AND present
        AND ("itemId", audience) NOT IN (SELECT "itemId", audience FROM wanted)
    )
    INSERT INTO "FeedEntry" ("itemId", audience, "courseId", position, stamp, present)
    SELECT "itemId", audience, ${courseId}::uuid, position, ${stamp}::bigint, true FROM wanted
    ON CONFLICT ("itemId", audience, "courseId") DO UPDATE SET present = true, stamp = excluded.stamp, position = excluded.position
    WHERE excluded."itemId" = ANY(${changedIds}::uuid[]) OR NOT "FeedEntry".present`;
}

const placeholdersOf = (items) => items.filter((item) => item.deleted);

// Each of these three works out anew who sees the items and the placeholders above them.

/** `ancestors` is the parent's lineage. */
export const publishNew = (write, item, ancestors) =>
  place(write, [...withReaders([{ ...item }], ancestors), ...placeholdersOf(ancestors)], [item.id]);

export const publishDeleted = async (write, itemIds) => place(write, placeholdersOf(await lineageOf(write.tx, itemIds)), itemIds);

/** After an item was hidden or shown again, which also decides who sees its replies. */
export async function publishWithReplies(write, itemId) {
  const [item, ...ancestors] = await lineageOf(write.tx, [itemId]);
  await place(write, [...(await descendantsOf(write.tx, item)), item, ...placeholdersOf(ancestors)], [itemId]);
}

/** Tells everyone who sees these items that they have changed. */
export function announce({ tx, courseId, stamp }, itemIds) {
  return tx.$executeRaw`
    UPDATE "FeedEntry" SET stamp = ${stamp} WHERE "itemId" = ANY(${itemIds}::uuid[]) AND "courseId" = ${courseId}::uuid AND present`;
}

/** Tells the teachers and one student alone that a course-wide item has changed for them. */
export function announcePrivately({ tx, courseId, stamp }, item, studentId) {
  return tx.$executeRaw`
    INSERT INTO "FeedEntry" ("itemId", audience, "courseId", position, stamp, present)
    SELECT ${item.id}::uuid, unnest(${[TEACHERS, studentId]}::text[]), ${courseId}::uuid, ${item.position}::bigint, ${stamp}::bigint, false
    ON CONFLICT ("itemId", audience, "courseId") DO UPDATE SET stamp = excluded.stamp`;
}
