import { MINUTE_MS } from "@els/core/samples/limits";
import { countUpTo, passageAt, spanOf } from "./lectureLine";

/** How far a student can move the lecture's start, either way. */
export const MAX_SHIFT_MS = 30 * MINUTE_MS;

// Stress trails its cause by up to a minute. Anything later in a break has nothing to do with the words before it.
const ECHO_MS = MINUTE_MS;
const COLUMN_MS = 10_000;
const MAX_COLUMNS = 2000;

/** What to read from the journal for a lecture that started at `startTs`, wide enough for every shift. */
export function recordingSpanOf(line, startTs) {
  const from = startTs + line.from - MAX_SHIFT_MS;
  const to = startTs + line.to + MAX_SHIFT_MS;
  return { from, to, columns: Math.min(MAX_COLUMNS, Math.ceil((to - from) / COLUMN_MS)) };
}

const tsOf = (point) => point.ts;
const between = (a, b, ts) => ({ ts, value: a.value + ((b.value - a.value) * (ts - a.ts)) / (b.ts - a.ts) });

/** The part of a curve from `from` to `to`. It ends on the very edges, so that neighbouring parts join up. */
export function curveBetween(curve, { from, to }) {
  return curve
    .filter((segment) => segment[0].ts < to && segment[segment.length - 1].ts > from)
    .map((segment) => {
      const first = countUpTo(segment, from, tsOf);
      const end = countUpTo(segment, to, tsOf);
      const points = segment.slice(first, end);
      if (first > 0) points.unshift(between(segment[first - 1], segment[first], from));
      if (end < segment.length) points.push(between(segment[end - 1], segment[end], to));
      return points;
    });
}

function byPassage(passages, line, { peaks, moods }) {
  const events = new Map();
  function add(kind, ts, event) {
    const index = passageAt(line, ts);
    if (kind === "peaks" && ts > (passages[index].endMs ?? spanOf(line, index).to) + ECHO_MS) return;
    if (!events.has(index)) events.set(index, { peaks: [], moods: [] });
    events.get(index)[kind].push(event);
  }
  for (const ts of peaks) add("peaks", ts, ts);
  for (const mood of moods) add("moods", mood.ts, mood);
  return events;
}

/**
 * Puts the journal's `{ curve, peaks, moods }` into the time of a lecture that started at `startTs`, and drops what lies outside it.
 * Adds `events`, a map from a passage's index to its `{ peaks, moods }`, and `peakMarks`, one `{ position, index }` for each passage at a peak.
 */
export function alignStress(passages, line, recording, startTs) {
  const inLecture = (ts) => ts >= line.from && ts < line.to;
  const moved = (entry) => ({ ...entry, ts: entry.ts - startTs });
  const curve = curveBetween(recording.curve, { from: startTs + line.from, to: startTs + line.to }).map((segment) => segment.map(moved));
  const peaks = recording.peaks.map((ts) => ts - startTs).filter(inLecture);
  const moods = recording.moods.map(moved).filter(({ ts }) => inLecture(ts));
  const events = byPassage(passages, line, { peaks, moods });
  const peakMarks = [...events].filter(([, { peaks }]) => peaks.length > 0).map(([index, { peaks }]) => ({ position: peaks[0], index }));
  return { curve, peaks, moods, events, peakMarks };
}
