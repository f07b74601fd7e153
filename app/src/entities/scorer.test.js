import { createScorer, groupByMinute } from "./scorer";
import { stressLevel } from "./stress";

const RANGE = { low: 0, high: 10_000 };

function peakSeconds(seconds, eda) {
  const scorer = createScorer(1);
  const groups = groupByMinute(seconds.map((second) => ({ ts: second * 1000, eda })));
  return groups.flatMap((group) => scorer.score(group, RANGE).peaks).map((ts) => ts / 1000);
}

const count = (from, length) => Array.from({ length }, (_, index) => from + index);

test("stress rounds halves up, is clamped, and never divides by less than 0.1 µS", () => {
  expect([1449, 1450, -5, 20_000].map((eda) => stressLevel(eda * 3, 3, RANGE))).toEqual([14, 15, 0, 100]);
  expect(stressLevel(50_100, 1, { low: 50_000, high: 50_000 })).toBe(10);
});

test("a peak needs a mean of 75, 30 s of session, and 2 minutes since the last", () => {
  expect(peakSeconds(count(0, 300), 7500)).toEqual([30, 150, 270]);
  expect(peakSeconds(count(0, 300), 7400)).toEqual([]);
});

test("after a gap, a peak waits until half of its window is filled", () => {
  expect(peakSeconds([0, ...count(100, 30)], 9000)).toEqual([114]);
});
