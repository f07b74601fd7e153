import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "@jest/globals";
import { startTestApi } from "../../../test/testApi.js";
import { createTestCourse } from "../../../test/testCourse.js";
import { DAY, HOUR, later } from "../../clock.js";
import { lockCourse } from "./access.js";

let api;
beforeAll(async () => (api = await startTestApi()));
afterAll(() => api.close());

const inAnHour = () => later(api.clock.now(), HOUR).toISOString();

async function courseWithAssignment() {
  const course = await createTestCourse(api);
  const assignment = await course.assign({ dueAt: inAnHour() });
  const work = { id: randomUUID(), kind: "submission", parentId: assignment.id, body: "First text" };
  return { course, assignment, work, student: course.students[0] };
}

test("a retry after the deadline gets the first receipt, also after an edit, a deletion and removal from the course", async () => {
  const { course, work, student } = await courseWithAssignment();
  const send = () => course.data(student, "createItem", { body: work });
  const first = { id: work.id, receivedAt: api.clock.now().toISOString(), late: false };
  const { item } = await send();

  api.clock.advance(2 * HOUR);
  expect(await send()).toEqual({ ...first, item });
  expect((await course.thread(course.teacher)).filter(({ kind }) => kind === "submission")).toHaveLength(1);

  await course.edit(student, item, { body: "Second text" });
  expect(await send()).toMatchObject({ ...first, item: { body: "Second text", late: true } });
  await course.remove(student, item);
  expect(await send()).toEqual({ ...first, item: null });
  await course.data(course.teacher, "removeMember", { userId: student.id });
  expect(await send()).toEqual({ ...first, item: null });
});

test("sends of one item that overlap make one item", async () => {
  const { course, work, student } = await courseWithAssignment();
  const receipts = await Promise.all(Array.from({ length: 6 }, () => course.data(student, "createItem", { body: work })));
  expect(receipts).toEqual(Array(6).fill(receipts[0]));
  expect(receipts[0].item.version).toBe(1);
  expect(await course.refusal(course.students[1], "createItem", { body: work })).toBe("id_taken");
});

test("work written before the deadline and delivered after it is late, and the teacher sees both times", async () => {
  const { course, assignment, student } = await courseWithAssignment();
  const writtenAt = api.clock.now().toISOString();
  api.clock.advance(HOUR);
  expect((await course.submit(course.students[1], assignment)).late).toBe(false);
  api.clock.advance(1);
  const item = await course.submit(student, assignment, { writtenAt });
  expect(await course.view(course.teacher, item)).toMatchObject({ late: true, writtenAt, createdAt: api.clock.now().toISOString() });
});

test("an edit after the deadline makes a submission late and keeps what it said before", async () => {
  const { course, assignment, student } = await courseWithAssignment();
  const passages = [{ id: "p1", startMs: 0, endMs: 900, speaker: null, text: "Spoken words" }];
  const item = await course.submit(student, assignment, { body: "First text", passages });
  api.clock.advance(2 * HOUR);
  expect(await course.edit(student, item, { passages })).toMatchObject({ late: false, item: { edited: false, late: false } });
  expect(await course.edit(student, item, { body: "Second text" })).toMatchObject({
    late: true,
    item: { edited: true, late: true, passageCount: 1 },
  });

  for (const reader of [student, course.teacher]) {
    const { texts } = await course.data(reader, "getEarlierTexts", { item });
    expect(texts).toEqual([{ revision: 1, body: "First text", passages, receivedAt: item.createdAt, writtenAt: null, late: false }]);
  }
  expect((await course.submit(student, assignment)).version).toBe(2);
});

test("the 24 hours run from arrival, and repeats still succeed after them", async () => {
  const course = await createTestCourse(api);
  const [student] = course.students;
  const [kept, dropped] = [await course.comment(student, null, "Kept"), await course.comment(student, null, "Dropped")];
  const edit = { editId: randomUUID(), kind: "comment", body: "Edited once" };

  api.clock.advance(DAY);
  const { receivedAt } = await course.data(student, "editItem", { item: kept, body: edit });
  await course.edit(student, kept, { body: "Edited twice" });
  const deletion = await course.remove(student, dropped);

  api.clock.advance(1);
  expect(await course.refusal(student, "editItem", { item: kept, body: { ...edit, editId: randomUUID() } })).toBe("edit_window_closed");
  expect(await course.refusal(student, "deleteItem", { item: kept })).toBe("edit_window_closed");
  expect(await course.data(student, "editItem", { item: kept, body: edit })).toMatchObject({ receivedAt, item: { body: "Edited twice" } });
  expect(await course.remove(student, dropped)).toEqual(deletion);
  expect(await course.refusal(student, "editItem", { item: dropped, body: edit })).toBe("item_deleted");
});

test("a repeated me too counts once, and orders the open questions", async () => {
  const course = await createTestCourse(api, ["A", "B", "C"]);
  const [a, b, c] = course.students;
  const lonely = await course.comment(a, null, "Lonely", { visibility: "teachers" });
  const shared = await course.comment(a, null, "Shared");
  const settled = await course.comment(b, null, "Settled");
  await course.comment(b, shared, "A reply is no question");
  for (const student of [b, b, c]) await course.set(student, "setMeToo", shared);
  await course.set(course.teacher, "setAnswered", settled);

  const { items } = await course.data(course.teacher, "listOpenQuestions");
  expect(items).toMatchObject([
    { id: shared.id, meTooCount: 2 },
    { id: lonely.id, meTooCount: 0 },
  ]);
  for (let repeat = 0; repeat < 2; repeat++)
    expect((await course.set(b, "setMeToo", shared, false)).item).toMatchObject({ meTooCount: 1, meToo: false });
});

test("bad items are refused with their cause", async () => {
  const { course, assignment, student } = await courseWithAssignment();
  const comment = await course.comment(student, null, "A comment");
  const elsewhere = await (await createTestCourse(api, [])).assign();
  const refused = async (fields) => (await course.call(student, "createItem", { body: { id: randomUUID(), body: "Text", ...fields } })).body;

  expect(await refused({ kind: "comment", body: "x".repeat(10_001) })).toMatchObject({
    code: "invalid_request",
    error: expect.stringMatching(/10000/),
  });
  expect((await refused({ kind: "comment", body: "a\0b" })).error).toBe("body.body: unreadable_character");
  expect((await refused({ kind: "submission", parentId: assignment.id, body: " " })).error).toBe("body.body: required");
  expect((await refused({ kind: "submission", parentId: comment.id })).code).toBe("wrong_kind");
  expect((await refused({ kind: "submission", parentId: elsewhere.id })).code).toBe("parent_not_found");
  expect((await refused({ kind: "assignment", title: "Mine" })).code).toBe("teachers_only");
  expect((await refused({ kind: "transcript", title: "Mine", lectureDate: "2026-10-19" })).code).toBe("teachers_only");
});

test("a submission takes 30 edits, and then a new version", async () => {
  const { course, assignment, student } = await courseWithAssignment();
  const item = await course.submit(student, assignment);
  const editOf = (body) => ({ item, body: { editId: randomUUID(), kind: "submission", body } });
  const edits = Array.from({ length: 30 }, (_, index) => editOf(`Edit ${index + 1}`));
  for (const edit of edits) await course.data(student, "editItem", edit);

  expect(await course.refusal(student, "editItem", editOf("One more"))).toBe("too_many_edits");
  for (const harmless of [edits.at(-1), editOf("Edit 30")]) expect((await course.data(student, "editItem", harmless)).item.body).toBe("Edit 30");
  expect((await course.data(student, "getEarlierTexts", { item })).texts).toHaveLength(30);
  expect((await course.submit(student, assignment)).version).toBe(2);
});

// PGlite has one connection, so only a real server has a pool to use up.
(process.env.TEST_POSTGRES_URL ? test : test.skip)("posts that wait for their course leave connections to everyone else", async () => {
  const course = await createTestCourse(api);
  let posts;
  await api.db.$transaction(async (tx) => {
    await lockCourse(tx, course.id);
    posts = Array.from({ length: 30 }, () => course.comment(course.students[0], null, "Waiting"));
    while ((await api.db.$queryRaw`SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`).length < 2);
    for (let read = 0; read < 5; read++) expect(await course.thread(course.teacher)).toEqual([]);
  });
  await Promise.all(posts);
  expect(await course.thread(course.teacher)).toHaveLength(30);
});
