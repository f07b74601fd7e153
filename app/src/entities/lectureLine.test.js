import fc from "fast-check";
import { anyPassages, passagesAt } from "@test/passages";
import { lineOf, passageAt, passageNear, spanOf } from "./lectureLine";

test("a text is laid out by its times, or by its characters if a passage has none", () => {
  const passages = passagesAt([10, 20], [30, 50]);
  expect(lineOf(passages)).toEqual({ timed: true, starts: [10_000, 30_000], from: 10_000, to: 50_000 });
  const untimed = [
    { ...passages[0], text: "abc" },
    { startMs: null, endMs: null, text: "defgh" },
  ];
  expect(lineOf(untimed)).toEqual({ timed: false, starts: [0, 3], from: 0, to: 8 });
});

test("every position on the line lies in the span of the passage found for it", () => {
  fc.assert(
    fc.property(anyPassages, fc.nat(), (passages, offset) => {
      const line = lineOf(passages);
      const position = line.from + (offset % (line.to - line.from));
      const { from, to } = spanOf(line, passageAt(line, position));
      expect(from <= position && position < to).toBe(true);
      expect(line.starts).toEqual([...line.starts].sort((a, b) => a - b));
      expect([passageAt(line, line.from - 1), passageAt(line, line.to)]).toEqual([0, passages.length - 1]);
    }),
    { seed: 4 },
  );
});

test("a tap goes to the nearest mark within reach, else to the passage under it", () => {
  const line = lineOf(passagesAt([0, 10], [10, 20], [20, 30], [30, 40]));
  const marks = [
    { position: 5_000, index: 0 },
    { position: 15_000, index: 1 },
  ];
  expect([9_000, 11_000, 22_000, 24_000].map((position) => passageNear(line, marks, position, 8_000))).toEqual([0, 1, 1, 2]);
});
