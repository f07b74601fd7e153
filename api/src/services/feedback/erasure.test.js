import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "@jest/globals";
import { startTestApi } from "../../../test/testApi.js";
import { createMirror, createTestCourse } from "../../../test/testCourse.js";
import { HOUR, later, MINUTE } from "../../clock.js";
import { countFeedback, eraseFeedback } from "./erasure.js";

let api;
beforeAll(async () => (api = await startTestApi()));
afterAll(() => api.close());

const erase = (user) => api.db.$transaction((tx) => eraseFeedback(tx, user.id, api.clock.now()));

test("a student's texts go from every table and phone, and others' replies stay under placeholders", async () => {
  const course = await createTestCourse(api);
  const [student, classmate] = course.students;
  const submission = await course.submit(student, await course.assign(), { body: "Erased draft", passages: [{ id: "p", text: "Erased words" }] });
  await course.edit(student, submission, { body: "Erased answer" });
  await course.comment(course.teacher, submission, "Feedback", { passage: { id: "p", text: "Erased words" } });
  await course.comment(student, await course.comment(student, null, "Erased question"), "Erased afterthought");
  await course.set(student, "setMeToo", await course.comment(classmate, null, "Classmate's question"));
  await course.data(student, "leaveCourse");
  const mirror = createMirror(course, course.teacher);
  await mirror.catchUp();
  expect(await countFeedback(api.db, student.id)).toEqual({ submissions: 1, comments: 2, courses: [] });

  await erase(student);
  expect(await mirror.catchUp()).toMatchObject([
    { kind: "assignment" },
    { id: submission.id, deleted: true, authorId: null, authorName: null },
    { body: "Feedback", passage: { state: "removed" } },
    { body: "Classmate's question", meTooCount: 0 },
  ]);
  const [{ stored }] = await api.db.$queryRaw`
    SELECT concat((SELECT json_agg(t) FROM "Item" t), (SELECT json_agg(t) FROM "Passage" t), (SELECT json_agg(t) FROM "EarlierText" t)) AS stored`;
  expect(stored).not.toMatch(/erased/i);
  expect(await api.db.item.count({ where: { authorId: student.id } })).toBe(1);
});

test.each([1, 200])("the user's other phones start over once for each deletion and nobody else's does, at %i changes a page", async (limit) => {
  const course = await createTestCourse(api);
  const [student, classmate] = course.students;
  const assignment = await course.assign({ dueAt: "2026-11-01T00:00:00Z" });
  await course.extend(assignment, student, "2026-12-01T00:00:00Z");
  await course.comment(classmate, null, "Older than every deletion");
  await course.comment(course.teacher, await course.submit(student, assignment), "Feedback");
  const users = [student, classmate, course.teacher];
  const mirrors = users.map((user) => createMirror(course, user, limit));
  async function resetsAfterCatchingUp() {
    for (const [index, user] of users.entries()) expect(await mirrors[index].catchUp()).toEqual(await course.thread(user));
    return mirrors.map(({ resets }) => resets);
  }

  // The server's clock stands still throughout.
  for (const deletions of [1, 2]) {
    await course.submit(student, assignment);
    await course.comment(student, null, "Private", { visibility: "teachers" });
    expect(await resetsAfterCatchingUp()).toEqual([deletions - 1, 0, 0]);
    await erase(student);
    expect(await resetsAfterCatchingUp()).toEqual([deletions, 0, 0]);
    expect(await resetsAfterCatchingUp()).toEqual([deletions, 0, 0]);
    // The teacher's reply and the placeholder above it.
    expect(await api.db.feedEntry.findMany({ where: { audience: student.id } })).toMatchObject([{ present: true }, { present: true }]);
  }
});

test("a deletion that empties the thread resets once, and a copy begun after it never", async () => {
  const course = await createTestCourse(api);
  const [student] = course.students;
  const changesSince = ({ cursor }) => course.data(student, "listChanges", { query: { cursor } });
  await course.comment(student, null, "Private", { visibility: "teachers" });
  const before = await course.data(student, "listItems");
  await erase(student);

  const restart = await changesSince(before);
  expect(restart).toMatchObject({ reset: true, items: [], more: false });
  for (const page of [restart, await course.data(student, "listItems")]) expect(await changesSince(page)).toMatchObject({ reset: false });
});

test("a teacher learns which courses lose material, and their students keep their work", async () => {
  const course = await createTestCourse(api);
  const [student, classmate] = course.students;
  await course.submit(student, await course.assign({ dueAt: "2026-01-01T00:00:00Z" }));
  await course.lecture([{ id: "p", text: "A lecture" }]);
  const { courses } = await countFeedback(api.db, course.teacher.id);
  expect(courses).toEqual([{ id: course.id, title: "Test course", assignments: 1, transcripts: 1 }]);

  await erase(course.teacher);
  expect(await course.thread(student)).toMatchObject([
    { deleted: true, title: null },
    { body: "An answer", late: true },
  ]);
  expect(await course.thread(classmate)).toEqual([]);
});

test.each([0, 3 * HOUR, -3 * HOUR])("what was queued before the deletion stays away, with a phone clock that is off by %d ms", async (skew) => {
  const course = await createTestCourse(api);
  const [student] = course.students;
  const phoneTime = () => later(api.clock.now(), skew).toISOString();
  const write = () => ({ id: randomUUID(), kind: "comment", body: "Text", writtenAt: phoneTime() });
  const send = (item) => course.refusal(student, "createItem", { body: { ...item, sentAt: phoneTime() } });
  const [delivered, queued] = [write(), write()];
  await send(delivered);

  api.clock.advance(MINUTE);
  await erase(student);
  api.clock.advance(MINUTE);
  expect([await send(delivered), await send(queued), await send(write())]).toEqual(["data_deleted", "data_deleted", undefined]);
  expect(await course.thread(course.teacher)).toHaveLength(1);
});

test("a me too and an edit that were queued before the deletion stay away", async () => {
  const course = await createTestCourse(api);
  const [student, classmate] = course.students;
  const own = await course.comment(student, null, "Own");
  const question = await course.comment(classmate, own, "Question");
  const writtenAt = api.clock.now().toISOString();
  api.clock.advance(MINUTE);
  await erase(student);

  const sentAt = api.clock.now().toISOString();
  const edit = { editId: randomUUID(), kind: "comment", body: "Back again", writtenAt, sentAt };
  expect(await course.refusal(student, "editItem", { item: own, body: edit })).toBe("data_deleted");
  expect(await course.refusal(student, "setMeToo", { item: question, body: { on: true, writtenAt, sentAt } })).toBe("data_deleted");
  expect(await course.thread(classmate)).toMatchObject([{ body: "" }, { meTooCount: 0 }]);
  expect((await course.data(student, "setMeToo", { item: question, body: { on: true, writtenAt: sentAt, sentAt } })).item.meTooCount).toBe(1);
});
