import { summarisePassages } from "@els/core/feedback/preview";

const WITHOUT_PASSAGES = `
  SELECT seq, course, courses.id AS course_id, item_id, parent_id, action, written_at, maybe_arrived, failure, summary_json, fields_json
  FROM outbox JOIN courses ON courses.ref = outbox.course`;

const entryOf = (row) => ({
  seq: row.seq,
  course: row.course,
  courseId: row.course_id,
  itemId: row.item_id,
  parentId: row.parent_id,
  action: row.action,
  writtenAt: row.written_at,
  maybeArrived: row.maybe_arrived === 1,
  failure: row.failure,
  fields: JSON.parse(row.fields_json),
  /** Of the passages, or null when the entry carries none. */
  summary: JSON.parse(row.summary_json),
});

const select = async (tx, condition, params) => (await tx.all(`${WITHOUT_PASSAGES} WHERE ${condition} ORDER BY seq`, params)).map(entryOf);

export const entriesOfAccount = (tx, accountId) => select(tx, "account_id = ?", [accountId]);
export const entriesOfCourse = (tx, course) => select(tx, "course = ?", [course]);
export const entriesOfItem = (tx, course, itemId) => select(tx, "course = ? AND item_id = ?", [course, itemId]);

export const passagesOfEntry = async (tx, seq) => JSON.parse((await tx.first("SELECT passages_json FROM outbox WHERE seq = ?", [seq])).passages_json);

const contentOf = (fields, passages) => [
  JSON.stringify(fields),
  ...(passages ? [summarisePassages(passages), passages].map((part) => JSON.stringify(part)) : [null, null]),
];

/** Resolves to the entry's `seq`. */
export async function addEntry(tx, course, { itemId, parentId = null, action, writtenAt, fields = {}, passages }) {
  const { lastInsertRowId } = await tx.run(
    "INSERT INTO outbox (course, item_id, parent_id, action, written_at, fields_json, summary_json, passages_json) VALUES (?, ?, ?, ?, ?, ?, ?, ?)",
    [course, itemId, parentId, action, writtenAt, ...contentOf(fields, passages)],
  );
  return lastInsertRowId;
}

/** The entry keeps its place in the queue, and is pending again. */
export const rewriteEntry = (tx, seq, { writtenAt, fields, passages }) =>
  tx.run("UPDATE outbox SET failure = NULL, written_at = ?, fields_json = ?, summary_json = ?, passages_json = ? WHERE seq = ?", [
    writtenAt,
    ...contentOf(fields, passages),
    seq,
  ]);

export const markEntry = (tx, seq, { maybeArrived, failure }) =>
  tx.run("UPDATE outbox SET maybe_arrived = ?, failure = ? WHERE seq = ?", [maybeArrived, failure, seq]);

export async function dropEntries(tx, entries) {
  for (const { seq } of entries) await tx.run("DELETE FROM outbox WHERE seq = ?", [seq]);
}
