import { MARK_EDITED } from "./schema/recording";

const LAST_SAMPLE = "(SELECT start_ts + last_at FROM minutes WHERE session_id = sessions.id ORDER BY start_ts DESC LIMIT 1)";

async function selectSessions(tx, where, params) {
  const rows = await tx.all(
    `SELECT id, started_at AS startedAt, ended_at AS endedAt, note, sampling_rate_hz AS samplingRateHz, simulated, example, sync_state AS syncState,
       (SELECT TOTAL(recorded_ms) / 60000 FROM quarter_hours WHERE session_id = id) AS recordedMinutes,
       (SELECT TOTAL(stress_ms) / SUM(recorded_ms) FROM quarter_hours WHERE session_id = id) AS meanStress
     FROM sessions WHERE ${where}`,
    params,
  );
  return rows.map((row) => ({ ...row, simulated: row.simulated === 1, example: row.example === 1 })).sort((a, b) => a.startedAt - b.startedAt);
}

export const readSession = async (tx, id) => (await selectSessions(tx, "id = ?", [id]))[0] ?? null;

export const readSessionsBetween = (tx, { from, to }) => selectSessions(tx, "(ended_at >= ? OR ended_at IS NULL) AND started_at < ?", [from, to]);

export const readLastSampleTs = async (tx, id) => (await tx.first(`SELECT ${LAST_SAMPLE} AS ts FROM sessions WHERE id = ?`, [id])).ts;

export const insertSession = (tx, { id, deviceId, startedAt, endedAt = null, note = null, samplingRateHz, timeZone, simulated, example, ownerId }) =>
  tx.run(
    `INSERT INTO sessions (id, device_id, started_at, ended_at, note, sampling_rate_hz, time_zone, simulated, example, owner_id)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, deviceId, startedAt, endedAt, note, samplingRateHz, timeZone, simulated ? 1 : 0, example ? 1 : 0, ownerId ?? null],
  );

/** Ends the open session at `at`, but no earlier than its last sample or its start. Returns that time, or null if none was open. */
export async function closeOpenSession(tx, at = 0) {
  const open = await tx.first(`SELECT id, MAX(?, started_at, IFNULL(${LAST_SAMPLE}, 0)) AS endedAt FROM sessions WHERE ended_at IS NULL`, [at]);
  if (open) await tx.run(`UPDATE sessions SET ended_at = ?, ${MARK_EDITED} WHERE id = ?`, [open.endedAt, open.id]);
  return open?.endedAt ?? null;
}

/** Returns whether the session exists. */
export const updateSessionNote = async (tx, id, note) =>
  (await tx.run(`UPDATE sessions SET note = ?, ${MARK_EDITED} WHERE id = ?`, [note, id])).changes > 0;

/** Its minutes, totals and peaks go with it. Take it out of the histogram first. */
export const deleteSessionRow = (tx, id) => tx.run("DELETE FROM sessions WHERE id = ?", [id]);

/** Whether an example session starts at `startedAt`, or without it, whether there is any. */
export const hasExampleAt = async (tx, startedAt = null) =>
  (await tx.first("SELECT 1 FROM sessions WHERE example AND started_at = IFNULL(?, started_at) LIMIT 1", [startedAt])) !== null;

export const deleteExamples = (tx) => tx.exec("DELETE FROM mood_entries WHERE example; DELETE FROM sessions WHERE example;");
