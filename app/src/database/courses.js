import { dropAllItems } from "./courseItems";

const HAS_UNSENT_WORK = "(ref IN (SELECT course FROM outbox) OR ref IN (SELECT course FROM drafts))";

const courseOf = (row) => ({
  ref: row.ref,
  id: row.id,
  member: row.member === 1,
  cursor: row.cursor,
  missingBefore: row.missing_before,
  readUpTo: row.read_up_to,
  details: JSON.parse(row.json),
});

export async function findCourse(tx, accountId, courseId) {
  const row = await tx.first("SELECT * FROM courses WHERE account_id = ? AND id = ?", [accountId, courseId]);
  return row && courseOf(row);
}

/** In the server's order, followed by former courses that still hold unsent work. */
export async function listCourses(tx, accountId) {
  const sql = `SELECT * FROM courses WHERE account_id = ? AND (member OR ${HAS_UNSENT_WORK}) ORDER BY member DESC, rank, ref`;
  return (await tx.all(sql, [accountId])).map(courseOf);
}

export const listEveryonesCourses = async (tx) => (await tx.all("SELECT * FROM courses")).map(courseOf);

export const saveCourse = (tx, accountId, details, rank = null) =>
  tx.run(
    `INSERT INTO courses (account_id, id, member, rank, read_up_to, json) VALUES (?, ?, 1, coalesce(?, 0), ?, ?)
     ON CONFLICT (account_id, id) DO UPDATE SET member = 1, rank = coalesce(?, rank), read_up_to = max(read_up_to, excluded.read_up_to), json = excluded.json`,
    [accountId, details.id, rank, details.readUpTo, JSON.stringify(details), rank],
  );

export const saveProgress = (tx, ref, { cursor, missingBefore }) =>
  tx.run("UPDATE courses SET cursor = ?, missing_before = ? WHERE ref = ?", [cursor, missingBefore, ref]);

export const saveReadMark = (tx, ref, position) => tx.run("UPDATE courses SET read_up_to = max(read_up_to, ?) WHERE ref = ?", [position, ref]);

/** Drops all that came from the server but the title. The user's unsent work stays. */
export async function forgetCourse(tx, { ref, details: { id, title, role } }) {
  const bare = { id, title, role, teacherNames: [], joinCode: null, studentCount: null, unreadCount: 0, readUpTo: 0, nextDue: null };
  await dropAllItems(tx, ref);
  await tx.run("DELETE FROM reading_places WHERE course = ?", [ref]);
  await tx.run("UPDATE courses SET member = 0, cursor = NULL, missing_before = NULL, json = ? WHERE ref = ?", [JSON.stringify(bare), ref]);
  await tx.run(`DELETE FROM courses WHERE ref = ? AND NOT ${HAS_UNSENT_WORK}`, [ref]);
}

export const eraseCourses = (tx, accountId) => tx.run("DELETE FROM courses WHERE account_id = coalesce(?, account_id)", [accountId]);

/** `{ posts, drafts }` of every account on this phone. */
export const countUnsentWork = (tx) =>
  tx.first("SELECT (SELECT count(DISTINCT item_id) FROM outbox) AS posts, (SELECT count(*) FROM drafts) AS drafts");
