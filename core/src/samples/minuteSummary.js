function summariseColumn(offsets, values) {
  let sum = 0;
  let min = Infinity;
  let max = -Infinity;
  let minAt = 0;
  let maxAt = 0;
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    sum += value;
    if (value < min) {
      min = value;
      minAt = offsets[index];
    }
    if (value > max) {
      max = value;
      maxAt = offsets[index];
    }
  }
  return { sum, min, minAt, max, maxAt };
}

/** What totals and long charts need of an unpacked minute. Every `…At` is an offset into the minute. */
export const summariseMinute = ({ offsets, edas, levels }) => ({
  count: offsets.length,
  firstAt: offsets[0],
  lastAt: offsets[offsets.length - 1],
  eda: summariseColumn(offsets, edas),
  stress: summariseColumn(offsets, levels),
});
