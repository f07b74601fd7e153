import { EDA_UNITS_PER_MICRO_S, floorTo, MAX_EDA_MICRO_S, MIN_EDA_MICRO_S, slotMs } from "@els/core/samples/limits";

const TOO_LATE_MS = 2000;

const sampleOf = ({ ts, sum, readingTimes }) => ({ ts, eda: Math.round((sum / readingTimes.length) * EDA_UNITS_PER_MICRO_S) });

/** Turns the ring's readings into samples `{ ts, eda }`: the mean of each slot, in 0.0001 µS. Slots before the one of `from` stay empty. */
export function createSampler(rateHz, from) {
  const width = slotMs(rateHz);
  const open = [];
  let finalUntil = floorTo(from, width);
  let newest = -Infinity;

  function slotAt(start) {
    let index = open.length;
    while (index > 0 && open[index - 1].ts >= start) index--;
    if (open[index]?.ts !== start) open.splice(index, 0, { ts: start, sum: 0, readingTimes: [] });
    return open[index];
  }

  function takeUntil(end) {
    const samples = [];
    while (open.length && open[0].ts + width <= end) {
      finalUntil = open[0].ts + width;
      samples.push(sampleOf(open.shift()));
    }
    return samples;
  }

  return {
    /** Returns whether the reading counts. */
    add({ ts, edaMicroS }) {
      if (!(edaMicroS >= MIN_EDA_MICRO_S && edaMicroS <= MAX_EDA_MICRO_S) || ts <= newest - TOO_LATE_MS || ts < finalUntil) return false;
      const slot = slotAt(floorTo(ts, width));
      if (slot.readingTimes.includes(ts)) return false;
      slot.readingTimes.push(ts);
      slot.sum += edaMicroS;
      newest = Math.max(newest, ts);
      return true;
    },
    /** Removes and returns the samples that no late reading can reach. */
    takeFinal: () => takeUntil(newest - TOO_LATE_MS + 1),
    /** For when the stream stops. */
    takeAll: () => takeUntil(Infinity),
    provisional: () => open.map(sampleOf),
  };
}
