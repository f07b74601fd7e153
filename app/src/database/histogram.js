// One stored histogram of the last 7 days. A minute's `in_histogram` says whether it is counted, and changes in the same transaction as the bins.
import { slotMs } from "@els/core/samples/limits";
import { unpackMinute } from "@els/core/samples/packedMinute";
import { addToHistogram, rangeOfHistogram, rangeWindow, totalOf } from "@/entities/edaHistogram";
import { writeRows } from "./rows";

const CHUNK_MINUTES = 500;

const binsOf = (blob) => new Int32Array(new Uint8Array(blob).buffer);

/** Counts the minutes that match `where` in (or out), and notes what that does to the bins in `changes`. */
async function setCounted(tx, changes, counted, where, params) {
  for (;;) {
    const sql = `SELECT id, rate_hz AS rateHz, data FROM minutes WHERE ${where} LIMIT ${CHUNK_MINUTES}`;
    const minutes = await tx.all(sql, params);
    if (!minutes.length) return;
    for (const { rateHz, data } of minutes) addToHistogram(changes, unpackMinute(data, rateHz).edas, counted ? slotMs(rateHz) : -slotMs(rateHz));
    const ids = JSON.stringify(minutes.map(({ id }) => id));
    await tx.run("UPDATE minutes SET in_histogram = ? WHERE id IN (SELECT value FROM json_each(?))", [counted ? 1 : 0, ids]);
    if (minutes.length < CHUNK_MINUTES) return;
  }
}

async function applyChanges(tx, changes) {
  if (!changes.size) return;
  const stored = await tx.all("SELECT page, bins FROM histogram_pages WHERE page IN (SELECT value FROM json_each(?))", [
    JSON.stringify([...changes.keys()]),
  ]);
  for (const { page, bins } of stored) {
    const sum = changes.get(page);
    const before = binsOf(bins);
    for (let bin = 0; bin < sum.length; bin++) sum[bin] += before[bin];
  }
  const rows = [...changes].map(([page, bins]) => [page, totalOf(bins), new Uint8Array(bins.buffer)]);
  await writeRows(tx, (values) => `INSERT OR REPLACE INTO histogram_pages (page, recorded_ms, bins) VALUES ${values}`, rows);
  if (rows.some(([, recordedMs]) => recordedMs === 0)) await tx.run("DELETE FROM histogram_pages WHERE recorded_ms = 0");
}

/** After a long pause, counting what stays is less work than taking out what leaves. */
async function clearIfMostlyExpired(tx, from) {
  const count = async (where) => (await tx.first(`SELECT COUNT(*) AS n FROM minutes WHERE in_histogram = 1 AND ${where}`, [from])).n;
  const leaving = await count("start_ts < ?");
  if (leaving <= 60 || leaving < (await count("start_ts >= ?"))) return;
  await tx.exec("DELETE FROM histogram_pages; UPDATE minutes SET in_histogram = 0 WHERE in_histogram = 1");
}

/** The user's stress range for the minute that starts at `startTs`. It moves the histogram there, so it needs a write transaction. */
export async function advanceRange(tx, startTs) {
  const { from, to } = rangeWindow(startTs);
  const changes = new Map();
  await clearIfMostlyExpired(tx, from);
  await setCounted(tx, changes, false, "in_histogram = 1 AND start_ts < ?", [from]);
  // Only after the phone's clock was set back.
  await setCounted(tx, changes, false, "in_histogram = 1 AND start_ts >= ?", [to]);
  await setCounted(tx, changes, true, "in_histogram = 0 AND start_ts >= ? AND start_ts < ?", [from, to]);
  await applyChanges(tx, changes);

  const totals = await tx.all("SELECT page, recorded_ms AS recordedMs FROM histogram_pages ORDER BY page");
  return rangeOfHistogram(totals, async (page) => binsOf((await tx.first("SELECT bins FROM histogram_pages WHERE page = ?", [page])).bins));
}

export async function removeFromHistogram(tx, sessionId) {
  const changes = new Map();
  await setCounted(tx, changes, false, "session_id = ? AND +in_histogram = 1", [sessionId]);
  await applyChanges(tx, changes);
}
