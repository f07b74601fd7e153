import { contentOf, initialFields, movedLecture, problemOfPassages, problemsOfFields } from "./postForm";

const NOW = Date.parse("2026-10-20T09:00:00+02:00");
const fresh = initialFields(null, NOW);

test("the usual deadline is the end of the day a week on, also when the clocks change", () => {
  expect(contentOf("assignment", fresh).dueAt).toBe("2026-10-27T22:59:00.000Z");
});

test("a lecture that moves to another day keeps its time of day", () => {
  const moved = { ...fresh, hasStart: true, ...movedLecture(fresh, Date.parse("2026-10-26T00:00:00+01:00")) };
  expect(contentOf("transcript", moved)).toMatchObject({ lectureDate: "2026-10-26", startsAt: "2026-10-26T09:00:00.000Z" });
  expect(contentOf("transcript", fresh).startsAt).toBeNull();
});

test("an edit from another time zone leaves date and start as they were", () => {
  const item = { title: "T", body: "B", lectureDate: "2026-10-19", startsAt: "2026-10-20T01:30:00.000Z" };
  expect(contentOf("transcript", initialFields(item, NOW))).toMatchObject(item);
});

test("every field's problem is named at once, and passages stand in for the body", () => {
  const reasons = (fields, passageCount) =>
    Object.entries(problemsOfFields(contentOf("transcript", { ...fresh, ...fields }), passageCount)).map(
      ([field, { reason }]) => `${field} ${reason}`,
    );
  expect(reasons({}, 0)).toEqual(["title required", "body required"]);
  expect(reasons({ title: "T" }, 3)).toEqual([]);
  expect(reasons({ title: "\0", body: "x".repeat(10_001) }, 3)).toEqual(["title unreadable_character", "body too_big"]);
});

test("a passage that has grown too long is named", () => {
  const passages = ["fine", "x".repeat(1501)].map((text, index) => ({ id: `p${index}`, text }));
  expect(problemOfPassages(passages)).toEqual({ passages: { reason: "too_big", limit: 1500, index: 1 } });
  expect(problemOfPassages(passages.slice(0, 1))).toEqual({});
});
