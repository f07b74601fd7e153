import { EDA_UNITS_PER_MICRO_S, MINUTE_MS } from "@els/core/samples/limits";
import { createCurveBuilder } from "./curve";
import { STRESS_WINDOW_MS, stressLevel } from "./stress";

const LIVE_SPAN_MS = 5 * MINUTE_MS;

/** The final samples of the last five minutes, in memory. */
export function createLiveTrace() {
  let samples = [];

  return {
    append(final) {
      samples.push(...final);
      const from = samples[samples.length - 1]?.ts - LIVE_SPAN_MS;
      // Trimmed a minute at a time, not at each sample.
      if (samples[0]?.ts < from - MINUTE_MS) samples = samples.filter(({ ts }) => ts >= from);
    },
    dropFrom(start) {
      samples = samples.filter(({ ts }) => ts < start);
    },
    /** `since` is where the samples that count for stress begin. Unless the stream `isCurrent`, no value is given as the present one. */
    view({ now, provisional, since, range, columns, isCurrent }) {
      const all = samples.concat(provisional);
      const latest = all[all.length - 1];
      const to = Math.max(now, latest?.ts ?? now);
      const from = to - LIVE_SPAN_MS;
      const builder = createCurveBuilder({ from, to, columns, divisor: EDA_UNITS_PER_MICRO_S });
      for (let index = 0; index < all.length; index++) if (all[index].ts >= from) builder.add(all[index].ts, all[index].eda);
      const view = { now, from, to, edaMicroS: null, stressLevel: null, curve: builder.finish() };
      if (!isCurrent || !latest) return view;

      const windowStart = Math.min(latest.ts, Math.max(latest.ts - STRESS_WINDOW_MS + 1, since));
      let sum = 0;
      let count = 0;
      for (let index = all.length - 1; index >= 0 && all[index].ts >= windowStart; index--, count++) sum += all[index].eda;
      return { ...view, edaMicroS: latest.eda / EDA_UNITS_PER_MICRO_S, stressLevel: stressLevel(sum, count, range) };
    },
  };
}
