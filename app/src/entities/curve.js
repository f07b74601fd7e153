const MIN_GAP_MS = 2000;

/**
 * Thins values in time order to the lowest and the highest of each chart column, so that spikes stay.
 * `finish()` returns the curve: segments of `{ ts, value / divisor }`, split where data is missing.
 */
export function createCurveBuilder({ from, to, columns, divisor = 1 }) {
  const columnMs = Math.max((to - from) / Math.max(columns, 1), 1);
  // A gap narrower than a column can't be drawn.
  const gapMs = Math.max(MIN_GAP_MS, columnMs);
  const segments = [];
  let segment = null;
  let lastTs = -Infinity;
  let lastValue = 0;
  let columnEnd = -Infinity;
  let low, lowTs, high, highTs;

  function emit(ts, value) {
    if (!segment.length || segment[segment.length - 1].ts < ts) segment.push({ ts, value: value / divisor });
  }

  function closeColumn() {
    if (highTs < lowTs) emit(highTs, high);
    emit(lowTs, low);
    emit(highTs, high);
  }

  function closeSegment() {
    if (!segment) return;
    closeColumn();
    emit(lastTs, lastValue);
  }

  function openColumn(ts, value, afterGap) {
    if (afterGap) {
      closeSegment();
      segment = [];
      segments.push(segment);
      emit(ts, value);
    } else closeColumn();
    // Counted from the epoch, so that a rolling chart's points hold still.
    columnEnd = (Math.floor(ts / columnMs) + 1) * columnMs;
    low = high = value;
    lowTs = highTs = ts;
  }

  return {
    /** `joined` says that the time since the value before is no gap, however long. */
    add(ts, value, joined) {
      const afterGap = ts < lastTs || (ts - lastTs > gapMs && !(joined && segment));
      if (afterGap || ts >= columnEnd) openColumn(ts, value, afterGap);
      else if (value < low) {
        low = value;
        lowTs = ts;
      } else if (value > high) {
        high = value;
        highTs = ts;
      }
      lastTs = ts;
      lastValue = value;
    },
    finish() {
      closeSegment();
      return segments;
    },
  };
}
