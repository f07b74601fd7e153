import fc from "fast-check";
import { anyPassages, passagesAt } from "@test/passages";
import { barsOf, commentCounts, hotSpotsOf } from "./hotSpots";
import { lineOf } from "./lectureLine";

const on = (id, fields) => ({ passage: { id }, question: true, meTooCount: 0, replyCount: 0, ...fields });
const sumOf = (list, key) => list.reduce((sum, entry) => sum + entry[key], 0);

test("a passage counts its comments and their replies, but no placeholder", () => {
  const counts = commentCounts([on("p0", { replyCount: 2 }), on("p0"), on("p1", { deleted: true, replyCount: 1 })]);
  expect(Object.fromEntries(counts)).toEqual({ p0: 4, p1: 1 });
});

test("hot spots are students' standing questions and their me too, the heaviest first", () => {
  const counted = [on("p0"), on("p0", { answered: true }), on("p2", { meTooCount: 4 })];
  const leftOut = [on("p1", { question: false }), on("p1", { hidden: true }), on("p1", { deleted: true }), on("removed")];
  expect(hotSpotsOf(passagesAt([0, 1], [1, 2], [2, 3]), [...counted, ...leftOut])).toEqual([
    { index: 2, questions: 1, open: 1, meToos: 4, weight: 5 },
    { index: 0, questions: 2, open: 1, meToos: 0, weight: 2 },
  ]);
});

test("the bars hold every question once, timed or not, and each leads to a hot spot under it", () => {
  const asked = fc.array(fc.tuple(fc.nat(), fc.nat(20)));
  fc.assert(
    fc.property(anyPassages, asked, fc.integer({ min: 1, max: 40 }), (passages, questions, count) => {
      const comments = questions.map(([at, meTooCount]) => on(`p${at % passages.length}`, { meTooCount }));
      const line = lineOf(passages);
      const spots = hotSpotsOf(passages, comments);
      const bars = barsOf(line, spots, count);

      expect(sumOf(bars, "questions")).toBe(comments.length);
      expect(sumOf(bars, "weight")).toBe(comments.length + sumOf(comments, "meTooCount"));
      expect(bars[0]?.index).toBe(spots[0]?.index);
      for (const { position, index } of bars) expect(Math.abs(position - line.starts[index])).toBeLessThan((line.to - line.from) / count);
    }),
    { seed: 4 },
  );
});
