/**
 * Lays passages out along one line: by their times in ms if all have one, else by their characters.
 * Passage `i` covers `starts[i]` up to `starts[i + 1]`, and the whole lecture `from` up to `to`.
 */
export function lineOf(passages) {
  const timed = passages.length > 0 && passages.every(({ startMs }) => startMs !== null);
  const starts = [];
  let start = 0;
  let to = 0;
  for (const { startMs, endMs, text } of passages) {
    // Where people talk at once a start can lie before the last one.
    start = timed ? Math.max(start, startMs) : to;
    to = Math.max(to, start + 1, timed ? (endMs ?? 0) : start + text.length);
    starts.push(start);
  }
  return { timed, starts, from: starts[0] ?? 0, to };
}

/** How many entries of a rising list lie at or before `position`. */
export function countUpTo(list, position, positionOf = (entry) => entry) {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (positionOf(list[middle]) <= position) low = middle + 1;
    else high = middle;
  }
  return low;
}

export const passageAt = (line, position) => Math.max(0, countUpTo(line.starts, position) - 1);

export const spanOf = (line, index) => ({ from: line.starts[index], to: line.starts[index + 1] ?? line.to });

/** The passage that a tap means: that of the nearest of `marks` (`{ position, index }`) within `reach`, else the one under it. */
export function passageNear(line, marks, position, reach) {
  const distanceTo = (mark) => Math.abs(mark.position - position);
  const near = marks.filter((mark) => distanceTo(mark) <= reach).sort((a, b) => distanceTo(a) - distanceTo(b));
  return near[0]?.index ?? passageAt(line, position);
}
