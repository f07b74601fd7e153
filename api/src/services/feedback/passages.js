import { ApiError } from "@els/core/api/errors";
import { isLate } from "@els/core/feedback/deadlines";
import { searchTextOf } from "@els/core/feedback/search";
import { announce } from "./publishing.js";
import { iso, requireItem } from "./viewing.js";

/** An item's passages with the revision that they belong to. */
export async function storedText(db, itemId) {
  const [text] = await db.$queryRaw`
    SELECT i.id, i.revision, (
      SELECT coalesce(json_agg(json_build_object('id', id, 'startMs', "startMs", 'endMs', "endMs", 'speaker', speaker, 'text', text) ORDER BY ordinal), '[]')
      FROM "Passage" WHERE "itemId" = i.id
    ) AS passages FROM "Item" i WHERE i.id = ${itemId}::uuid`;
  return text;
}

export async function fullText(db, viewer, itemId) {
  await requireItem(db, viewer, itemId);
  return storedText(db, itemId);
}

export async function earlierTexts(db, viewer, itemId) {
  const { effectiveDueAt } = await requireItem(db, viewer, itemId);
  const rows = await db.earlierText.findMany({ where: { itemId }, orderBy: { revision: "asc" }, omit: { itemId: true } });
  const present = (row) => ({ ...row, receivedAt: iso(row.receivedAt), writtenAt: iso(row.writtenAt), late: isLate(row.receivedAt, effectiveDueAt) });
  return { id: itemId, texts: rows.map(present) };
}

export async function insertPassages(tx, itemId, passages) {
  if (passages.length === 0) return;
  const rows = passages.map((passage, ordinal) => ({ ...passage, itemId, ordinal, searchText: searchTextOf(passage.text) }));
  await tx.$executeRaw`INSERT INTO "Passage" SELECT * FROM json_populate_recordset(null::"Passage", ${JSON.stringify(rows)}::text::json)`;
}

/** Comments stay with their passage's id; those on a passage that is gone lose its words for good. */
async function updateQuotes(write, itemIds) {
  const quoting = await write.tx.$queryRaw`
    UPDATE "Item" i SET quote = (SELECT i.quote FROM "Passage" p WHERE p."itemId" = i."parentId" AND p.id = i."passageId")
    WHERE i."parentId" = ANY(${itemIds}::uuid[]) AND i.quote IS NOT NULL RETURNING id`;
  await announce(
    write,
    quoting.map((comment) => comment.id),
  );
}

export async function replacePassages(write, itemId, passages) {
  await write.tx.passage.deleteMany({ where: { itemId } });
  await insertPassages(write.tx, itemId, passages);
  await updateQuotes(write, [itemId]);
}

export async function removePassages(write, itemIds) {
  await write.tx.$executeRaw`DELETE FROM "Passage" WHERE "itemId" = ANY(${itemIds}::uuid[])`;
  await updateQuotes(write, itemIds);
}

/** The columns that tie a new comment to a passage. It may have been written offline, before the passage was corrected or removed. */
export async function anchorOf(tx, parent, passage) {
  if (!passage) return {};
  const current = await tx.passage.findUnique({ where: { itemId_id: { itemId: parent.id, id: passage.id } }, select: { text: true } });
  const neverChanged = parent.revision === 1;
  if (neverChanged && current?.text !== passage.text) throw new ApiError("passage_not_found", "The item has no passage with this id and text.");
  return { passageId: passage.id, quote: current ? passage.text : null };
}
