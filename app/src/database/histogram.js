// The histogram of the last 7 days, stored as a whole and by the hour, so that old hours leave without their samples being read.
// A minute's `in_histogram` says whether it is counted, and changes in the same transaction as the bins.
import { floorTo, HOUR_MS, slotMs } from "@els/core/samples/limits";
import { unpackMinute } from "@els/core/samples/packedMinute";
import { addPage, addToHistogram, rangeOfHistogram, rangeWindow, totalOf } from "@/entities/edaHistogram";
import { writeRows } from "./rows";

const WHOLE = -1;
const CHUNK_MINUTES = 500;
const IN_LIST = "IN (SELECT value FROM json_each(?))";

const binsOf = (blob) => new Int32Array(new Uint8Array(blob).buffer);

/** Adds the stored pages to `changes`, and stores the sums. */
async function applyChanges(tx, hourTs, changes) {
  const stored = await tx.all(`SELECT page, bins FROM histogram_pages WHERE hour_ts = ? AND page ${IN_LIST}`, [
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
    const whole = new Map();
    for (const [hourTs, pages] of hours) {
      pages.forEach((bins, page) => addPage(whole, page, bins));
      await applyChanges(tx, hourTs, pages);
    }
    await applyChanges(tx, WHOLE, whole);
    await tx.run(`UPDATE minutes SET in_histogram = ? WHERE id ${IN_LIST}`, [counted ? 1 : 0, JSON.stringify(minutes.map(({ id }) => id))]);
  }
}

async function expireHoursBefore(tx, from) {
  const expired = "FROM histogram_pages WHERE hour_ts > ? AND hour_ts < ?";
  const pages = await tx.all(`SELECT page, bins ${expired}`, [WHOLE, from]);
  if (!pages.length) return;
  const changes = new Map();
  for (const { page, bins } of pages) addPage(changes, page, binsOf(bins), -1);
  await applyChanges(tx, WHOLE, changes);
  await tx.run(`DELETE ${expired}`, [WHOLE, from]);
  await tx.run("UPDATE minutes SET in_histogram = 0 WHERE in_histogram = 1 AND start_ts < ?", [from]);
}

/** The user's stress range for the minute that starts at `startTs`. It moves the histogram there, so it needs a write transaction. */
export async function advanceRange(tx, startTs) {
  const { from, to } = rangeWindow(startTs);
  await expireHoursBefore(tx, from);
  // Only after the phone's clock was set back.
  await setCounted(tx, false, "in_histogram = 1 AND start_ts >= ?", [to]);
  await setCounted(tx, true, "in_histogram = 0 AND start_ts >= ? AND start_ts < ?", [from, to]);

  const totals = await tx.all("SELECT page, recorded_ms AS recordedMs FROM histogram_pages WHERE hour_ts = ? ORDER BY page", [WHOLE]);
  const readPage = (page) => tx.first("SELECT bins FROM histogram_pages WHERE hour_ts = ? AND page = ?", [WHOLE, page]);
  return rangeOfHistogram(totals, async (page) => binsOf((await readPage(page)).bins));
}

// The plus keeps SQLite on the session's index.
export const removeFromHistogram = (tx, sessionId) => setCounted(tx, false, "session_id = ? AND +in_histogram = 1", [sessionId]);
