import { MAX_REPLY_DEPTH } from "@els/core/feedback/limits";
import { HELD_STAMP, UNSENT_POSITION } from "@/entities/unsentItems";
import { AMONG } from "./rows";

async function select(tx, course, rest, params = [], index = "") {
  const rows = await tx.all(`SELECT json FROM course_items ${index && `INDEXED BY ${index}`} WHERE course = ? AND ${rest}`, [course, ...params]);
  return rows.map((row) => JSON.parse(row.json));
}

const byPosition = (items) => items.sort((a, b) => a.position - b.position);

export const itemsByIds = (tx, course, ids) => select(tx, course, `id ${AMONG}`, [JSON.stringify(ids)]).then(byPosition);
export const findItem = async (tx, course, id) => (await select(tx, course, "id = ?", [id]))[0] ?? null;
export const pinnedItems = (tx, course) => select(tx, course, "pinned AND NOT deleted", [], "pinned_items").then(byPosition);

/** The first `limit` in the order of core's `openQuestions`. */
export const openQuestionItems = (tx, course, limit) =>
  select(tx, course, "open_question ORDER BY json ->> 'meTooCount' DESC, position LIMIT ?", [limit], "open_questions");

export const countOpenQuestions = async (tx, course) =>
  (await tx.first("SELECT count(*) AS count FROM course_items INDEXED BY open_questions WHERE course = ? AND open_question", [course])).count;

export const submissionsBy = (tx, course, assignmentId, authorId) =>
  select(tx, course, "parent_id = ? AND kind = 'submission' AND author_id = ?", [assignmentId, authorId]).then(byPosition);

/** The newest `limit` items with `from` <= position < `before`, newest first. */
export function newestItems(tx, course, { kinds, from, before, limit }) {
  const filters = [kinds && `kind ${AMONG}`, "position >= ?", "position < ?"].filter(Boolean);
  const params = [...(kinds ? [JSON.stringify(kinds)] : []), from, before, limit];
  return select(tx, course, `${filters.join(" AND ")} ORDER BY position DESC LIMIT ?`, params, "items_in_order");
}

/** From the parent upwards, as far as the phone has them. */
export async function ancestorsOf(tx, course, item) {
  const ancestors = [];
  for (let child = item; child?.parentId && ancestors.length <= MAX_REPLY_DEPTH;) {
    child = await findItem(tx, course, child.parentId);
    if (child) ancestors.push(child);
  }
  return ancestors;
}

// Submissions are not followed: what is said below one is a conversation of its own.
const COMMENTS_BELOW = `
  WITH RECURSIVE below (root, id, counts) AS (
    SELECT value, value, 0 FROM json_each(?)
    UNION ALL
    SELECT root, child.id, NOT child.deleted FROM below CROSS JOIN course_items child INDEXED BY items_by_parent
    WHERE child.course = ? AND child.parent_id = below.id AND child.kind = 'comment'
  )`;

/** The comments at any depth below an item, oldest first. */
export async function commentsBelow(tx, course, id) {
  const rows = await tx.all(`${COMMENTS_BELOW} SELECT id FROM below WHERE id <> root`, [JSON.stringify([id]), course]);
  return itemsByIds(
    tx,
    course,
    rows.map((row) => row.id),
  );
}

export async function countCommentsBelow(tx, course, ids) {
  const sql = `${COMMENTS_BELOW} SELECT root, count(*) AS count FROM below WHERE counts GROUP BY root`;
  return new Map((await tx.all(sql, [JSON.stringify(ids), course])).map((row) => [row.root, row.count]));
}

/** The assignments to which the user has sent nothing. */
export function assignmentsToHandIn(tx, course) {
  const handedIn = `SELECT 1 FROM course_items work WHERE work.course = course_items.course AND work.parent_id = course_items.id
    AND work.kind = 'submission' AND work.mine AND NOT work.deleted AND work.stamp <> ${HELD_STAMP}`;
  return select(tx, course, `kind = 'assignment' AND NOT deleted AND stamp <> ${HELD_STAMP} AND NOT EXISTS (${handedIn})`, [], "items_in_order");
}

export async function countUnread(tx, course, readUpTo) {
  const sql = "SELECT count(*) AS count FROM course_items WHERE course = ? AND position > ? AND NOT mine AND NOT deleted";
  return (await tx.first(sql, [course, readUpTo])).count;
}

export async function newestSentPosition(tx, course) {
  const sql = `SELECT position FROM course_items WHERE course = ? AND position < ${UNSENT_POSITION} AND stamp <> ${HELD_STAMP} ORDER BY position DESC`;
  return (await tx.first(`${sql} LIMIT 1`, [course]))?.position ?? 0;
}

/** SQL and parameters for core's `matchesTerms` on the column `search_text`. */
export const matching = (terms) => [
  terms.map((spellings) => `(${spellings.map(() => "instr(search_text, ?)").join(" OR ")})`).join(" AND "),
  terms.flat(),
];

export function searchItems(tx, course, terms, limit) {
  const [condition, params] = matching(terms);
  return select(tx, course, `${condition} ORDER BY position DESC LIMIT ?`, [...params, limit]);
}
