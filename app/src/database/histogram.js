// The histogram of the last 7 days, stored by the hour, so that old hours leave without their samples being read.
// A minute's `in_histogram` says whether it is counted, and changes in the same transaction as the bins.
import { floorTo, HOUR_MS, slotMs } from "@els/core/samples/limits";
import { unpackMinute } from "@els/core/samples/packedMinute";
import { addPage, addToHistogram, rangeOfHistogram, rangeWindow, totalOf } from "@/entities/edaHistogram";
import { AMONG, writeRows } from "./rows";

const CHUNK_MINUTES = 500;

const binsOf = (blob) => new Int32Array(new Uint8Array(blob).buffer);

/** Adds the stored pages to `changes`, and stores the sums. */
async function applyChanges(tx, hourTs, changes) {
  const stored = await tx.all(`SELECT page, bins FROM histogram_pages WHERE hour_ts = ? AND page ${AMONG}`, [
    hourTs,
    JSON.stringify([...changes.keys()]),
  ]);
  for (const { page, bins } of stored) addPage(changes, page, binsOf(bins));
  const rows = [...changes].map(([page, bins]) => [hourTs, page, totalOf(bins), new Uint8Array(bins.buffer)]);
  await writeRows(tx, (values) => `INSERT OR REPLACE INTO histogram_pages (hour_ts, page, recorded_ms, bins) VALUES ${values}`, rows);
  if (rows.some((row) => row[2] === 0)) await tx.run("DELETE FROM histogram_pages WHERE hour_ts = ? AND recorded_ms = 0", [hourTs]);
}

/** Counts the minutes that match `where` in, or out. */
async function setCounted(tx, counted, where, params) {
  const select = `SELECT id, start_ts AS startTs, rate_hz AS rateHz, data FROM minutes WHERE ${where} LIMIT ${CHUNK_MINUTES}`;
  for (let minutes; (minutes = await tx.all(select, params)).length;) {
    const hours = new Map();
    for (const { startTs, rateHz, data } of minutes) {
      const hourTs = floorTo(startTs, HOUR_MS);
      if (!hours.has(hourTs)) hours.set(hourTs, new Map());
      addToHistogram(hours.get(hourTs), unpackMinute(data, rateHz).edas, counted ? slotMs(rateHz) : -slotMs(rateHz));
    }
    for (const [hourTs, pages] of hours) await applyChanges(tx, hourTs, pages);
    await tx.run(`UPDATE minutes SET in_histogram = ? WHERE id ${AMONG}`, [counted ? 1 : 0, JSON.stringify(minutes.map(({ id }) => id))]);
  }
}

/** No read counts an hour before `from`, so one of them goes at a time, and the first minute after a long pause costs no more than another. */
async function dropOldestHourBefore(tx, from) {
  const { hourTs } = await tx.first("SELECT MIN(hour_ts) AS hourTs FROM histogram_pages");
  if (hourTs === null || hourTs >= from) return;
  await tx.run("DELETE FROM histogram_pages WHERE hour_ts = ?", [hourTs]);
  await tx.run("UPDATE minutes SET in_histogram = 0 WHERE in_histogram = 1 AND start_ts < ?", [hourTs + HOUR_MS]);
}

async function sumPage(tx, page, from) {
  const sum = new Map();
  for (const { bins } of await tx.all("SELECT bins FROM histogram_pages WHERE page = ? AND hour_ts >= ?", [page, from]))
    addPage(sum, page, binsOf(bins));
  return sum.get(page);
}

/** The user's stress range for the minute that starts at `startTs`. It moves the histogram there, so it needs a write transaction. */
export async function advanceRange(tx, startTs) {
  const { from, to } = rangeWindow(startTs);
  await dropOldestHourBefore(tx, from);
  // Only after the phone's clock was set back.
  await setCounted(tx, false, "in_histogram = 1 AND start_ts >= ?", [to]);
  await setCounted(tx, true, "in_histogram = 0 AND start_ts >= ? AND start_ts < ?", [from, to]);

  const totals = await tx.all(
    "SELECT page, SUM(recorded_ms) AS recordedMs FROM histogram_pages INDEXED BY histogram_totals WHERE hour_ts >= ? GROUP BY page ORDER BY page",
    [from],
  );
  return rangeOfHistogram(totals, (page) => sumPage(tx, page, from));
}

// The plus keeps SQLite on the session's index.
export const removeFromHistogram = (tx, sessionId) => setCounted(tx, false, "session_id = ? AND +in_histogram = 1", [sessionId]);
