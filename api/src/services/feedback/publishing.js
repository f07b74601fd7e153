// Keeps FeedEntry true to the items. An audience's entry gets a new stamp only when something changed that it can see.
import { readersOf } from "@els/core/feedback/audience";
import { TEACHERS, WHOLE_COURSE } from "./access.js";

/** An item and its ancestors, the item first, each with its `readers`. */
export async function lineageOf(tx, itemId) {
  const fromTop = await tx.$queryRaw`
    WITH RECURSIVE line AS (
      SELECT id, "parentId", kind, "authorId", "authorRole", visibility, hidden, deleted, position FROM "Item" WHERE id = ${itemId}::uuid
      UNION ALL
      SELECT i.id, i."parentId", i.kind, i."authorId", i."authorRole", i.visibility, i.hidden, i.deleted, i.position FROM "Item" i JOIN line ON i.id = line."parentId"
    ) SELECT * FROM line ORDER BY position`;
  fromTop.forEach((item, depth) => (item.readers = readersOf(item, fromTop[depth - 1])));
  return fromTop.reverse();
}

/** Everything below an item, replies before their parents, each with its `readers`. */
async function descendantsOf(tx, top) {
  const fromTop = await tx.$queryRaw`
    WITH RECURSIVE tree AS (
      SELECT id, "parentId", "authorId", "authorRole", visibility, hidden, deleted, position FROM "Item" WHERE "parentId" = ${top.id}::uuid
      UNION ALL
      SELECT i.id, i."parentId", i."authorId", i."authorRole", i.visibility, i.hidden, i.deleted, i.position FROM "Item" i JOIN tree ON i."parentId" = tree.id
    ) SELECT * FROM tree ORDER BY position`;
  const byId = new Map([top, ...fromTop].map((item) => [item.id, item]));
  for (const item of fromTop) item.readers = readersOf(item, byId.get(item.parentId));
  return fromTop.reverse();
}

/** A placeholder shows only to those who see a reply below it; to others it would give that reply away. */
async function placeholderAudiences({ tx, courseId }, item) {
  const entries = await tx.$queryRaw`
    SELECT DISTINCT f.audience FROM "Item" i JOIN "FeedEntry" f ON f."itemId" = i.id
    WHERE i."parentId" = ${item.id}::uuid AND f."courseId" = ${courseId}::uuid AND f.present`;
  const audiences = entries.map((entry) => entry.audience);
  if (audiences.includes(WHOLE_COURSE)) return [TEACHERS, WHOLE_COURSE];
  return audiences.filter((audience) => audience === TEACHERS || !item.readers || item.readers.includes(audience));
}

async function place(write, item, { changed }) {
  const { tx, courseId, stamp } = write;
  const audiences = item.deleted ? await placeholderAudiences(write, item) : [TEACHERS, ...(item.readers ?? [WHOLE_COURSE])];
  await tx.$executeRaw`
    WITH withdrawn AS (
      UPDATE "FeedEntry" SET present = false, stamp = ${stamp}
      WHERE "itemId" = ${item.id}::uuid AND "courseId" = ${courseId}::uuid AND present AND audience <> ALL(${audiences}::text[])
    )
    INSERT INTO "FeedEntry" ("itemId", audience, "courseId", position, stamp, present)
    SELECT ${item.id}::uuid, unnest(${audiences}::text[]), ${courseId}::uuid, ${item.position}::bigint, ${stamp}::bigint, true
    ON CONFLICT ("itemId", audience, "courseId") DO UPDATE SET present = true, stamp = excluded.stamp, position = excluded.position
    WHERE ${changed}::boolean OR NOT "FeedEntry".present`;
}

/** After an item was created, deleted or hidden: works out anew who sees it, the placeholders above it and, if asked, its replies. */
export async function publish(write, itemId, { withReplies = false } = {}) {
  const [item, ...ancestors] = await lineageOf(write.tx, itemId);
  for (const reply of withReplies ? await descendantsOf(write.tx, item) : []) await place(write, reply, { changed: false });
  await place(write, item, { changed: true });
  for (const ancestor of ancestors) {
    if (!ancestor.deleted) break;
    await place(write, ancestor, { changed: false });
  }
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
