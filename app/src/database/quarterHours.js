import { floorTo, MINUTE_MS } from "@els/core/samples/limits";
import { placeholdersFor } from "./rows";

const QUARTER_MS = 15 * MINUTE_MS;

/** Sums a session's minutes again, from the quarter hour of `from` on. */
export const refreshQuarterHours = (tx, sessionId, from) =>
  tx.run(
    `INSERT OR REPLACE INTO quarter_hours (start_ts, session_id, recorded_ms, eda_ms, stress_ms)
     SELECT start_ts - start_ts % ${QUARTER_MS}, session_id, SUM(count * 1000 / rate_hz), SUM(eda_sum * 1000 / rate_hz), SUM(stress_sum * 1000 / rate_hz)
     FROM minutes WHERE session_id = ? AND start_ts >= ? GROUP BY 1`,
    [sessionId, floorTo(from, QUARTER_MS)],
  );

/** `{ recordedMs, edaMs, stressMs }` for each span, in order. The last two are value × time, so that means weigh time. */
export function readTotals(tx, spans) {
  const rows = spans.map(({ from, to }) => [from, to]);
  return tx.all(
    `WITH spans (since, until) AS (VALUES ${placeholdersFor(rows)})
     SELECT TOTAL(recorded_ms) AS recordedMs, TOTAL(eda_ms) AS edaMs, TOTAL(stress_ms) AS stressMs
     FROM spans LEFT JOIN quarter_hours ON start_ts >= since AND start_ts < until GROUP BY since ORDER BY since`,
    rows.flat(),
  );
}
