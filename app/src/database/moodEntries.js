import { MARK_EDITED } from "./schema/recording";

const selectMoods = (tx, where, params) =>
  tx.all(
    `SELECT id, session_id AS sessionId, ts, valence, arousal, activity, place, note, sync_state AS syncState
     FROM mood_entries WHERE ${where} ORDER BY ts`,
    params,
  );

export const readMood = async (tx, id) => (await selectMoods(tx, "id = ?", [id]))[0] ?? null;
export const readMoodsBetween = (tx, { from, to }) => selectMoods(tx, "ts >= ? AND ts < ?", [from, to]);
export const readMoodsOfSession = (tx, sessionId) => selectMoods(tx, "session_id = ?", [sessionId]);

export const insertMood = (tx, { id, sessionId, ts, valence, arousal, activity, place, note, example, ownerId }) =>
  tx.run(
    "INSERT INTO mood_entries (id, session_id, ts, valence, arousal, activity, place, note, example, owner_id) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)",
    [id, sessionId, ts, valence, arousal, activity, place, note, example ? 1 : 0, ownerId ?? null],
  );

export const updateMood = (tx, { id, sessionId, ts, valence, arousal, activity, place, note }) =>
  tx.run(`UPDATE mood_entries SET session_id = ?, ts = ?, valence = ?, arousal = ?, activity = ?, place = ?, note = ?, ${MARK_EDITED} WHERE id = ?`, [
    sessionId,
    ts,
    valence,
    arousal,
    activity,
    place,
    note,
    id,
  ]);

export const deleteMoodRow = (tx, id) => tx.run("DELETE FROM mood_entries WHERE id = ?", [id]);
