import { audienceOf, flagsFor, hasSubmitted, isPastEditing, wasQueued } from "./itemRules";

const comment = (fields) => ({ kind: "comment", visibility: "course", authorRole: "student", authorName: "S", unsent: null, ...fields });
const submission = comment({ kind: "submission", visibility: "teachers" });
const teachersNote = comment({ visibility: "teachers", authorRole: "teacher", authorName: "T" });

test.each([
  ["student", "anonymous", [], "anonymous"],
  ["student", "teachers", [comment()], "youAndTeachers"],
  ["student", "course", [comment({ hidden: true })], "youAndTeachers"],
  ["teacher", "course", [comment()], "course"],
  ["teacher", "teachers", [comment()], "teachers"],
  ["teacher", "teachers", [comment({ hidden: true })], "teachers"],
  ["teacher", "teachers", [teachersNote], "teachers"],
  ["teacher", "course", [comment({ hidden: true })], "studentAndTeachers S"],
  ["teacher", "teachers", [teachersNote, submission], "studentAndTeachers S"],
])("case %#: a %s who writes to %s is told who will read it", (role, visibility, ancestors, expected) => {
  const { circle, student } = audienceOf(visibility, role, ancestors);
  expect([circle, student?.authorName].filter(Boolean).join(" ")).toBe(expected);
});

test("flags are offered to teachers, on what the server has and where they change something", () => {
  const question = comment({ question: true });
  expect(flagsFor("teacher", question)).toEqual(["answered", "pinned", "hidden"]);
  expect(flagsFor("teacher", { ...question, visibility: "teachers" })).toEqual(["answered"]);
  expect(flagsFor("teacher", { ...question, unsent: "create" })).toEqual([]);
  expect(flagsFor("student", question)).toEqual([]);
});

test("a post can be edited for 24 hours, and for as long as it is unsent", () => {
  const item = comment({ createdAt: "2027-01-04T10:00:00Z" });
  const limit = Date.parse("2027-01-05T10:00:00Z");
  expect(isPastEditing(item, limit)).toBe(false);
  expect(isPastEditing(item, limit + 1)).toBe(true);
  expect(isPastEditing({ ...item, unsent: "create" }, limit + 1)).toBe(false);
  expect(isPastEditing({ ...item, failure: "edit_window_closed" }, limit)).toBe(true);
});

test("the time of writing counts when the text waited, or arrived late", () => {
  const work = { writtenAt: "2027-01-04T10:00:00Z", updatedAt: "2027-01-04T10:00:05Z", late: false };
  expect([work, { ...work, late: true }, { ...work, updatedAt: "2027-01-04T10:02:00Z" }].map(wasQueued)).toEqual([false, true, true]);
});

test("only work that has arrived counts as submitted", () => {
  const work = { ...submission, parentId: "a" };
  expect(hasSubmitted([work], "a")).toBe(true);
  expect(
    hasSubmitted(
      [
        { ...work, unsent: "create" },
        { ...work, deleted: true },
        { ...work, parentId: "b" },
      ],
      "a",
    ),
  ).toBe(false);
});
