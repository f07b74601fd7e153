import fc from "fast-check";
import { passagesAt, timedPassages } from "@test/passages";
import { lineOf, spanOf } from "./lectureLine";
import { alignStress, curveBetween, MAX_SHIFT_MS, recordingSpanOf } from "./lectureStress";

const START = Date.parse("2027-01-11T09:15:00Z");
const at = (seconds) => START + seconds * 1000;
const passages = passagesAt([0, 60], [60, 120], [900, 960]);
const line = lineOf(passages);
const align = (recording, startTs = START) => alignStress(passages, line, { curve: [], peaks: [], moods: [], ...recording }, startTs);

test("peaks and moods go to the passage of their time, and those outside the lecture nowhere", () => {
  const mood = { id: "m", ts: at(930), valence: 2 };
  const stress = align({ peaks: [-1, 59.999, 60, 100, 960].map(at), moods: [mood, { ...mood, ts: at(-5) }] });
  expect(stress.peakMarks).toEqual([
    { position: 59_999, index: 0 },
    { position: 60_000, index: 1 },
  ]);
  expect(stress.events.get(1).peaks).toEqual([60_000, 100_000]);
  expect(stress.events.get(2)).toEqual({ peaks: [], moods: [{ ...mood, ts: 930_000 }] });
  expect(stress.moods).toHaveLength(1);
});

test("a peak in a break is drawn, but is laid on the words before it only within a minute", () => {
  expect(align({ peaks: [at(170)] }).peakMarks).toEqual([{ position: 170_000, index: 1 }]);
  expect(align({ peaks: [at(500)] })).toMatchObject({ peaks: [500_000], peakMarks: [] });
});

test("a later start moves a peak to an earlier passage", () => {
  expect(align({ peaks: [at(70)] }, at(20)).peakMarks).toEqual([{ position: 50_000, index: 0 }]);
});

test("a cut curve ends on the edges, and keeps its gaps", () => {
  const points = (...pairs) => pairs.map(([ts, value]) => ({ ts, value }));
  const curve = [points([0, 0], [10, 100]), points([20, 40], [40, 80]), points([50, 1])];
  expect(curveBetween(curve, { from: 5, to: 30 })).toEqual([points([5, 50], [10, 100]), points([20, 40], [30, 60])]);
  expect(curveBetween(curve, { from: 10, to: 20 })).toEqual([]);
});

test("under any shift, what is read covers the lecture and what is shown lies within its passage", () => {
  const instants = fc
    .uniqueArray(fc.integer({ min: START - 100_000, max: START + 700_000 }), { minLength: 1 })
    .map((list) => list.sort((a, b) => a - b));
  const shifts = fc.oneof(fc.integer({ min: -60_000, max: 60_000 }), fc.constantFrom(-MAX_SHIFT_MS, MAX_SHIFT_MS));
  fc.assert(
    fc.property(timedPassages, instants, shifts, (passages, times, shiftMs) => {
      const line = lineOf(passages);
      const read = recordingSpanOf(line, START);
      expect(read.from <= START + shiftMs + line.from && START + shiftMs + line.to <= read.to).toBe(true);

      const recording = { curve: [times.map((ts) => ({ ts, value: ts % 101 }))], peaks: times, moods: [] };
      const { curve, events } = alignStress(passages, line, recording, START + shiftMs);
      for (const { ts, value } of curve.flat()) expect(ts >= line.from && ts <= line.to && value >= 0 && value <= 100).toBe(true);
      for (const [index, { peaks }] of events) {
        const { from, to } = spanOf(line, index);
        expect(peaks.every((ts) => ts >= from && ts < to && times.includes(ts + START + shiftMs))).toBe(true);
      }
    }),
    { seed: 4 },
  );
});
