import { writeRows } from "./rows";

export const insertPeaks = (tx, sessionId, peaks) =>
  writeRows(
    tx,
    (values) => `INSERT INTO peaks (ts, session_id) VALUES ${values}`,
    peaks.map((ts) => [ts, sessionId]),
  );

const selectPeaks = async (tx, where, params) => (await tx.all(`SELECT ts FROM peaks WHERE ${where} ORDER BY ts`, params)).map(({ ts }) => ts);

export const readPeaksBetween = (tx, { from, to }) => selectPeaks(tx, "ts >= ? AND ts < ?", [from, to]);
export const readPeaksOfSession = (tx, sessionId) => selectPeaks(tx, "session_id = ?", [sessionId]);
