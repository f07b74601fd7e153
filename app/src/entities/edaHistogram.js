// How long the user spent at each conductance. Bins are 0.0004 µS wide, which moves stress by at most 0.25 points
// even in the narrowest range. They come in pages, so that a new minute touches little and a percentile reads one page.
import { DAY_MS, floorTo, HOUR_MS, MINUTE_MS } from "@els/core/samples/limits";
import { STARTING_RANGE } from "./stress";

const BIN_UNITS = 4;
const PAGE_BINS = 256;
const PAGE_UNITS = BIN_UNITS * PAGE_BINS;
const LEARNING_MS = 10 * MINUTE_MS;

/** The history that counts for the minute that starts at `startTs`. */
export const rangeWindow = (startTs) => ({ from: floorTo(startTs - 7 * DAY_MS, HOUR_MS), to: startTs });

function pageOf(pages, page) {
  if (!pages.has(page)) pages.set(page, new Int32Array(PAGE_BINS));
  return pages.get(page);
}

export function addPage(pages, page, bins) {
  const sum = pageOf(pages, page);
  for (let bin = 0, { length } = bins; bin < length; bin++) sum[bin] += bins[bin];
}

/** Adds samples of `weightMs` each (negative to remove them) to `pages`, a Map from page number to bins. */
export function addToHistogram(pages, edas, weightMs) {
  const binUnits = BIN_UNITS;
  let bins = null;
  let pageStart = 0;
  let pageEnd = 0;
  for (let index = 0, { length } = edas; index < length; index++) {
    const eda = edas[index];
    if (eda < pageStart || eda >= pageEnd) {
      const page = Math.floor(eda / PAGE_UNITS);
      bins = pageOf(pages, page);
      pageStart = page * PAGE_UNITS;
      pageEnd = pageStart + PAGE_UNITS;
    }
    bins[((eda - pageStart) / binUnits) | 0] += weightMs;
  }
}

export function totalOf(weights) {
  let total = 0;
  for (let index = 0; index < weights.length; index++) total += weights[index];
  return total;
}

/** Where the running total of `weights` reaches `target`, and how much of the target falls into that entry. */
function locate(weights, target) {
  let index = 0;
  let rest = target;
  for (; index < weights.length - 1 && weights[index] < rest; index++) rest -= weights[index];
  return { index, rest };
}

/** p5 and p95 by nearest rank. `totals` is `[{ page, recordedMs }]` in page order, and `binsOf(page)` fetches one page. */
export async function rangeOfHistogram(totals, binsOf) {
  const weights = totals.map(({ recordedMs }) => recordedMs);
  const recordedMs = totalOf(weights);
  if (recordedMs < LEARNING_MS) return STARTING_RANGE;

  async function percentile(percent) {
    const { index, rest } = locate(weights, Math.ceil((recordedMs * percent) / 100));
    const { page } = totals[index];
    return page * PAGE_UNITS + locate(await binsOf(page), rest).index * BIN_UNITS + (BIN_UNITS - 1) / 2;
  }
  return { low: await percentile(5), high: await percentile(95), learning: false };
}
