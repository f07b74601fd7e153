import { inScope, RECORD_KINDS, rowIsDue, SENT_SESSION_OF_MOOD, unsentMinutesOf } from "./syncStates";

const COLUMNS = {
  sessions: "started_at AS startedAt, ended_at AS endedAt, sampling_rate_hz AS samplingRateHz, time_zone AS timeZone, simulated, note",
  moodEntries: `ts, ${SENT_SESSION_OF_MOOD} AS sessionId, valence, arousal, activity, place, note`,
};

/** The next sessions or mood entries whose row the server lacks, by `rowid`, which starts after `after`. */
export const readDueRecords = (tx, { scope, kind, after, limit }) =>
  tx.all(
    `SELECT rowid, id, revision, ${COLUMNS[kind]} FROM ${RECORD_KINDS[kind].table}
     WHERE rowid > ? AND ${inScope(scope, kind)} AND ${rowIsDue(scope, kind)} ORDER BY rowid LIMIT ?`,
    [after, scope.accountId, limit],
  );

/** Notes the revision that was sent, so that an edit made meanwhile is still due. */
export async function markRecordSent(tx, kind, { id, revision, context, sessionId }) {
  const sql = `UPDATE ${RECORD_KINDS[kind].table} SET sent_revision = ?, context_revision = MAX(context_revision, ?) WHERE id = ?`;
  await tx.run(sql, [revision, context ? revision : 0, id]);
  if (kind === "moodEntries") await tx.run("UPDATE mood_entries SET link_sent = ? WHERE id = ?", [sessionId ? 1 : 0, id]);
}

export const markRecordFailed = (tx, kind, id) => tx.run(`UPDATE ${RECORD_KINDS[kind].table} SET sync_state = 'failed' WHERE id = ?`, [id]);

export const markRecordWithheld = (tx, kind, id) => tx.run(`UPDATE ${RECORD_KINDS[kind].table} SET withheld = 1 WHERE id = ?`, [id]);

/** The sessions that the server knows and lacks samples of, oldest first. */
export const readSessionsWithDueSamples = (tx, scope) =>
  tx.all(
    `SELECT id, sampling_rate_hz AS samplingRateHz FROM sessions
     WHERE ${inScope(scope, "sessions")} AND sent_revision > 0 AND EXISTS (SELECT 1 FROM ${unsentMinutesOf("sessions.id")}) ORDER BY started_at`,
    [scope.accountId],
  );

export const readDueMinutes = (tx, sessionId, limit) =>
  tx.all(`SELECT start_ts AS startTs, count, data FROM ${unsentMinutesOf("?")} ORDER BY start_ts LIMIT ?`, [sessionId, limit]);

/** Only the last minute that was sent can have grown meanwhile. A running session is never complete, so its failure ends here. */
export async function markMinutesSent(tx, sessionId, minutes) {
  const last = minutes[minutes.length - 1];
  const sql = "UPDATE minutes SET uploaded_count = IIF(start_ts = ?, ?, count) WHERE session_id = ? AND start_ts BETWEEN ? AND ?";
  await tx.run(sql, [last.startTs, last.count, sessionId, minutes[0].startTs, last.startTs]);
  await tx.run("UPDATE sessions SET sync_state = 'queued' WHERE id = ? AND sync_state = 'failed'", [sessionId]);
}

/** For a session that the server turns out not to have. */
export async function markSessionUnsent(tx, sessionId) {
  await tx.run("UPDATE sessions SET sent_revision = 0, context_revision = 0 WHERE id = ?", [sessionId]);
  await tx.run("UPDATE minutes SET uploaded_count = 0 WHERE session_id = ? AND uploaded_count > 0", [sessionId]);
}
