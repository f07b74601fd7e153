import { isOpenQuestion } from "@els/core/feedback/questions";
import { searchTextOf } from "@els/core/feedback/search";
import { HELD_STAMP } from "@/entities/unsentItems";
import { AMONG } from "./rows";

const COLUMNS = "course, id, parent_id, kind, position, stamp, author_id, mine, deleted, pinned, open_question, search_text, json".split(", ");
const ROW = `(${COLUMNS.map(() => "?").join(", ")})`;
const TAKE_NEW = COLUMNS.slice(2).map((column) => `${column} = excluded.${column}`);

const valuesOf = (course, item) => [
  course,
  item.id,
  item.parentId,
  item.kind,
  item.position,
  item.stamp,
  item.authorId,
  item.mine,
  item.deleted,
  item.pinned,
  isOpenQuestion(item),
  searchTextOf(item.title, item.body),
  JSON.stringify(item),
];

const dropReplies = (tx, course, ids) => tx.run(`DELETE FROM cached_replies WHERE course = ? AND item_id ${AMONG}`, [course, JSON.stringify(ids)]);

/** Takes a page at most. Of two copies of an item the newer stays. */
export async function saveItems(tx, course, items) {
  if (!items.length) return;
  await tx.run(
    `INSERT INTO course_items (${COLUMNS}) VALUES ${items.map(() => ROW)}
     ON CONFLICT (course, id) DO UPDATE SET ${TAKE_NEW} WHERE excluded.stamp >= stamp`,
    items.flatMap((item) => valuesOf(course, item)),
  );
  const placeholders = items.filter((item) => item.deleted).map((item) => item.id);
  if (placeholders.length) await dropReplies(tx, course, placeholders);
}

/** Deletes the held items that the outbox no longer needs. */
export const releaseHeldItems = (tx, course) =>
  tx.run(`DELETE FROM course_items WHERE course = ? AND stamp = ${HELD_STAMP} AND id NOT IN (SELECT item_id FROM outbox WHERE course = ?)`, [
    course,
    course,
  ]);

// An item of the user's own with unsent work is held instead, so that the work still has a place on screen.
async function dropWhere(tx, course, condition, params) {
  const queued = "mine AND id IN (SELECT item_id FROM outbox WHERE course = ?)";
  await tx.run(`DELETE FROM course_items WHERE course = ? AND ${condition} AND NOT (${queued})`, [course, ...params, course]);
  await tx.run(`UPDATE course_items SET stamp = ${HELD_STAMP} WHERE course = ? AND ${condition}`, [course, ...params]);
}

export async function dropItems(tx, course, ids) {
  if (!ids.length) return;
  await dropWhere(tx, course, `id ${AMONG}`, [JSON.stringify(ids)]);
  await dropReplies(tx, course, ids);
}

export async function dropAllItems(tx, course) {
  await dropWhere(tx, course, "TRUE", []);
  await tx.run("DELETE FROM cached_replies WHERE course = ?", [course]);
}
