import { floorTo, MINUTE_MS, slotMs } from "@els/core/samples/limits";
import { emptyMinute } from "@els/core/samples/packedMinute";
import { STRESS_WINDOW_MS, stressLevel } from "./stress";

export const PEAK_LEVEL = 75;
const PEAK_DISTANCE_MS = 120_000;

/** Cuts samples in time order into `{ startTs, samples }`, one for each clock minute. */
export function groupByMinute(samples) {
  const groups = [];
  let group = null;
  for (const sample of samples) {
    if (!group || sample.ts >= group.startTs + MINUTE_MS) {
      group = { startTs: floorTo(sample.ts, MINUTE_MS), samples: [] };
      groups.push(group);
    }
    group.samples.push(sample);
  }
  return groups;
}

/** Gives one session's final samples their stress levels, and finds its peaks. */
export function createScorer(rateHz) {
  const capacity = STRESS_WINDOW_MS / slotMs(rateHz);
  // The last 30 s, as a ring buffer that `oldest` and `next` count through.
  const times = new Float64Array(capacity);
  const edas = new Int32Array(capacity);
  const levels = new Uint8Array(capacity);
  let oldest = 0;
  let next = 0;
  let edaSum = 0;
  let levelSum = 0;
  let nextPeakFrom = null;
  let minute = null;

  return {
    /** Takes the next of `groupByMinute`'s groups. Returns all of that minute so far, unpacked and with its `startTs`, and the new peaks. */
    score({ startTs, samples }, range) {
      if (minute?.startTs !== startTs) minute = { startTs, ...emptyMinute() };
      const peaks = [];
      for (const { ts, eda } of samples) {
        for (; oldest < next && times[oldest % capacity] <= ts - STRESS_WINDOW_MS; oldest++) {
          edaSum -= edas[oldest % capacity];
          levelSum -= levels[oldest % capacity];
        }
        const at = next++ % capacity;
        const count = next - oldest;
        edaSum += eda;
        const level = stressLevel(edaSum, count, range);
        levelSum += level;
        times[at] = ts;
        edas[at] = eda;
        levels[at] = level;
        minute.offsets.push(ts - startTs);
        minute.edas.push(eda);
        minute.levels.push(level);

        nextPeakFrom ??= ts + STRESS_WINDOW_MS;
        if (ts >= nextPeakFrom && 2 * count >= capacity && levelSum >= PEAK_LEVEL * count) {
          peaks.push(ts);
          nextPeakFrom = ts + PEAK_DISTANCE_MS;
        }
      }
      return { minute, peaks };
    },
  };
}
