import { floorTo, MINUTE_MS } from "@els/core/samples/limits";
import { summariseMinute } from "@els/core/samples/minuteSummary";
import { packMinute } from "@els/core/samples/packedMinute";
import { refreshQuarterHours } from "./quarterHours";
import { writeRows } from "./rows";

const PAGE_MINUTES = 240;
const SERIES = ["eda", "stress"];
const GROWING = [
  "count",
  "first_at",
  "last_at",
  ...SERIES.flatMap((name) => ["sum", "min", "min_at", "max", "max_at"].map((of) => `${name}_${of}`)),
  "data",
];
const upsertSql = (values) =>
  `INSERT INTO minutes (session_id, start_ts, rate_hz, in_histogram, ${GROWING.join(", ")}) VALUES ${values}
   ON CONFLICT (session_id, start_ts) DO UPDATE SET ${GROWING.map((column) => `${column} = excluded.${column}`).join(", ")}`;

const seriesValues = ({ sum, min, minAt, max, maxAt }) => [sum, min, minAt, max, maxAt];

/** Stores unpacked minutes, in time order and each with its `startTs`, and brings the totals up to date. */
export async function saveMinutes(tx, { id, samplingRateHz, example }, minutes) {
  const rows = minutes.map((minute) => {
    const { count, firstAt, lastAt, eda, stress } = summariseMinute(minute);
    const summary = [count, firstAt, lastAt, ...seriesValues(eda), ...seriesValues(stress)];
    // Example data never shapes the user's range.
    return [id, minute.startTs, samplingRateHz, example ? null : 0, ...summary, packMinute(minute, samplingRateHz)];
  });
  await writeRows(tx, upsertSql, rows);
  await refreshQuarterHours(tx, id, minutes[0].startTs);
}

function selectMinutes(tx, columns, { from, to, sessionId }) {
  const sql = `SELECT session_id AS sessionId, start_ts AS startTs, ${columns} FROM minutes
    WHERE start_ts >= ? AND start_ts < ? ${sessionId ? "AND session_id = ?" : ""} ORDER BY start_ts`;
  return tx.all(sql, [floorTo(from, MINUTE_MS), to, ...(sessionId ? [sessionId] : [])]);
}

/** `[{ sessionId, startTs, rateHz, count, data }]` of the minutes that touch the span, of one session or of all. */
export const readPackedMinutes = (tx, span) => selectMinutes(tx, "rate_hz AS rateHz, count, data", span);

/** The same minutes without their samples: `firstAt`, `lastAt`, and `edaMin`, `edaMinAt`, `edaMax`, `edaMaxAt` and the like for stress. */
export function readMinuteExtremes(tx, span) {
  const extremes = SERIES.map((s) => `${s}_min AS ${s}Min, ${s}_min_at AS ${s}MinAt, ${s}_max AS ${s}Max, ${s}_max_at AS ${s}MaxAt`);
  return selectMinutes(tx, `first_at AS firstAt, last_at AS lastAt, ${extremes.join(", ")}`, span);
}

/** Hands `readPackedMinutes`' rows to `visit` a few hours at a time, and leaves the queue free in between. */
export async function streamPackedMinutes(db, { from, to, sessionId }, visit) {
  for (let next = floorTo(from, MINUTE_MS); ;) {
    const { start } = await db.first("SELECT MIN(start_ts) AS start FROM minutes WHERE start_ts >= ?", [next]);
    if (start === null || start >= to) return;
    next = Math.min(start + PAGE_MINUTES * MINUTE_MS, to);
    await visit(await db.read((tx) => readPackedMinutes(tx, { from: start, to: next, sessionId })));
  }
}

/** How many samples the minutes that start in the span hold. */
export const countSamples = async (tx, { from, to }) =>
  (await tx.first("SELECT TOTAL(count) AS total FROM minutes WHERE start_ts >= ? AND start_ts < ?", [from, to])).total;
