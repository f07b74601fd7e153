import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "@jest/globals";
import { startTestApi } from "../../../test/testApi.js";
import { createMirror, createTestCourse } from "../../../test/testCourse.js";

let api;
beforeAll(async () => (api = await startTestApi()));
afterAll(() => api.close());

const PASSAGES = [
  { id: "a", startMs: 0, endMs: 30_000, speaker: "Test Teacher", text: "Heute geht es um Prüfungsangst." },
  { id: "b", startMs: 30_000, endMs: 60_000, speaker: "Student A", text: "Ist das <b>aktuell</b> zu 100% belegt?" },
  { id: "c", startMs: 60_000, endMs: 90_000, speaker: "Student B", text: "Something personal about Student B." },
];
const on = ({ id, text }) => ({ passage: { id, text } });

test("the longest transcript arrives whole, and the thread carries only its preview", async () => {
  const course = await createTestCourse(api);
  const passage = (index) => ({ id: randomUUID(), startMs: index, endMs: index + 1, speaker: "講".repeat(100), text: '語😀"\\'.repeat(8) });
  const passages = Array.from({ length: 10_000 }, (_, index) => passage(index));
  const item = await course.lecture(passages);
  expect(item).toMatchObject({ passageCount: 10_000, durationMs: 10_000 });
  expect(JSON.stringify(await course.thread(course.students[0])).length).toBeLessThan(2000);
  expect(await course.data(course.students[0], "getPassages", { item })).toEqual({ id: item.id, revision: 1, passages });

  passages[0].text += "x";
  await expect(course.lecture(passages)).rejects.toThrow("transcript_too_long");
});

test("an edit never moves a comment to other words, and what it takes out no longer reaches the class", async () => {
  const course = await createTestCourse(api);
  const [author, classmate] = course.students;
  const lecture = await course.lecture(PASSAGES);
  const commentOnAll = async () => {
    for (const passage of PASSAGES) await course.comment(author, lecture, "A question", on(passage));
  };
  await commentOnAll();
  const mirrors = [author, course.teacher, classmate].map((user) => createMirror(course, user));
  for (const mirror of mirrors) await mirror.catchUp();

  const [corrected, renamed] = [
    { ...PASSAGES[0], text: "Heute geht es um Lampenfieber." },
    { ...PASSAGES[1], speaker: "A student" },
  ];
  await course.edit(course.teacher, lecture, { passages: [renamed, corrected] });
  // These were written offline, before the edit.
  await commentOnAll();

  for (const [index, mirror] of mirrors.entries()) {
    const quotes = [
      { ...PASSAGES[0], state: "changed", text: index < 2 ? PASSAGES[0].text : null },
      { ...renamed, state: "current" },
      { id: "c", startMs: null, endMs: null, speaker: null, text: null, state: "removed" },
    ];
    expect((await mirror.catchUp()).map((item) => item.passage)).toEqual([null, ...quotes, ...quotes]);
  }
  expect(await api.db.item.count({ where: { courseId: course.id, quote: { contains: "personal" } } })).toBe(0);
});

test("words that a lecture never held cannot be quoted from it", async () => {
  const course = await createTestCourse(api);
  const lecture = await course.lecture(PASSAGES);
  await expect(course.comment(course.students[0], lecture, "Really?", on({ id: "a", text: "Invented" }))).rejects.toThrow("passage_not_found");
});

test("search ignores case and umlauts, matches parts of words and names the passage", async () => {
  const course = await createTestCourse(api);
  const [student] = course.students;
  const lecture = await course.lecture(PASSAGES);
  const assignment = await course.assign({ title: "Große Übung", body: "Zur Pruefung" });
  const comment = await course.comment(student, null, "ANGST vor der Prüfung");
  const search = (query) => course.data(student, "searchItems", { query });
  const hits = async (q) => (await search({ q })).hits.map(({ item, passages }) => [item.id, ...passages.map(({ id }) => id)]);

  expect(await hits("angst")).toEqual([[comment.id], [lecture.id, "a"]]);
  for (const q of ["PRÜFUNG", "pruefung"]) expect(await hits(q)).toEqual([[comment.id], [assignment.id], [lecture.id, "a"]]);
  expect(await hits("ubung grosse")).toEqual([[assignment.id]]);
  for (const q of ["ell", "%", "<b>"]) expect(await hits(q)).toEqual([[lecture.id, "b"]]);
  for (const q of ["_", "angst belegt", "\u0301"]) expect(await hits(q)).toEqual([]);

  const { before } = await search({ q: "angst", limit: 1 });
  expect(await search({ q: "angst", limit: 1, before })).toMatchObject({ hits: [{ item: { id: lecture.id } }], before: null });
});
