import { EDA_UNITS_PER_MICRO_S, MAX_EDA_MICRO_S, MAX_STRESS, MINUTE_MS } from "@els/core/samples/limits";

// Every rate's slots start on a tenth of a second.
const TICK_MS = 100;
const SECONDS_AT = "2000-01-01T00:00:".length;

const textsOf = (length, format) => Array.from({ length }, (_, number) => format(number));

/**
 * Returns a function that formats the samples `from` up to `to` of an unpacked minute. Without a JIT the slow parts are formatting
 * numbers and adding strings, so a row is four texts from tables, and what stands between two rows is left to `join`.
 */
export function createSampleRows({ samplePieces: { beforeTime, beforeEda, beforeStress, end }, separator }) {
  const seconds = textsOf(MINUTE_MS / TICK_MS, (tick) => new Date(tick * TICK_MS).toISOString().slice(SECONDS_AT));
  const tables = {
    wholes: textsOf(MAX_EDA_MICRO_S + 1, (whole) => `${whole}.`),
    decimals: textsOf(EDA_UNITS_PER_MICRO_S, (units) => String(EDA_UNITS_PER_MICRO_S + units).slice(1)),
    stresses: textsOf(MAX_STRESS + 1, (level) => beforeStress + level),
  };

  function tablesFor(sessionId) {
    if (tables.sessionId !== sessionId) {
      const afterTime = beforeEda(sessionId);
      // Joined, since V8 would keep a sum as two parts and walk them for each row.
      Object.assign(tables, { sessionId, times: seconds.map((time) => [time, afterTime].join("")) });
    }
    return tables;
  }

  return ({ startTs, sessionId, offsets, edas, levels }, from, to) => {
    const { times, wholes, decimals, stresses } = tablesFor(sessionId);
    const [tickMs, units] = [TICK_MS, EDA_UNITS_PER_MICRO_S];
    const rows = new Array(to - from);
    for (let index = from; index < to; index++) {
      const eda = edas[index];
      const fraction = eda % units;
      rows[index - from] = times[offsets[index] / tickMs] + (wholes[(eda - fraction) / units] + decimals[fraction] + stresses[levels[index]]);
    }
    const start = beforeTime + new Date(startTs).toISOString().slice(0, SECONDS_AT);
    return start + rows.join(end + separator + start) + end;
  };
}
