import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "@jest/globals";
import { startTestApi } from "../../../test/testApi.js";
import { createTestCourse } from "../../../test/testCourse.js";
import { DAY } from "../../clock.js";
import { spendAllowance } from "./allowance.js";

const KB = 1024;
const PASSAGES = Array.from({ length: 100 }, (_, index) => ({ id: `p${index}`, text: "Word ".repeat(190) }));

let api;
beforeAll(async () => (api = await startTestApi()));
afterAll(() => api.close());

/** As if the user had posted all but `kb` of the documented 64 MB. */
const leave = (user, kb) => spendAllowance({ tx: api.db, viewer: user, now: api.clock.now() }, (64 * KB - kb - 1) * KB);

test("past the allowance a post hears 429, and goes through after its Retry-After and no sooner", async () => {
  const course = await createTestCourse(api);
  const [student, classmate] = course.students;
  const assignment = await course.assign();
  const newWork = () => ({ id: randomUUID(), kind: "submission", parentId: assignment.id, passages: PASSAGES });
  const send = (body) => course.call(student, "createItem", { body });
  const [first, second] = [newWork(), newWork()];
  await leave(student, 150);
  await send(first).then(({ status }) => expect(status).toBe(200));

  const refusal = await send(second);
  expect([refusal.status, refusal.body.code]).toEqual([429, "rate_limited"]);
  expect(await course.thread(student)).toHaveLength(2);
  expect((await send(first)).body.data.id).toBe(first.id);
  await course.submit(classmate, assignment, { passages: PASSAGES });

  api.clock.advance((refusal.headers["retry-after"] - 1) * 1000);
  expect((await send(second)).status).toBe(429);
  api.clock.advance(1000);
  expect((await send(second)).status).toBe(200);
});

test("short posts count too, also in parallel, and deleting needs no allowance", async () => {
  const course = await createTestCourse(api);
  const [student] = course.students;
  await leave(student, 6);
  const send = () => course.call(student, "createItem", { body: { id: randomUUID(), kind: "comment", body: "Hi" } });
  const replies = await Promise.all(Array.from({ length: 5 }, send));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 429, 429]);
  await course.remove(student, (await course.thread(student))[0]);
  expect(await course.thread(student)).toHaveLength(2);
});

test("a server clock that was far ahead locks nobody out once it is right again", async () => {
  const course = await createTestCourse(api);
  const [student] = course.students;
  api.clock.advance(100 * DAY);
  await leave(student, 0);
  api.clock.advance(-100 * DAY);
  await leave(student, 2);
  await course.comment(student, null, "Fits");
  await expect(course.comment(student, null, "Too much")).rejects.toThrow("429");
});

test("an edit weighs what it adds: little for a correction, and a whole copy for a submission, whose earlier text stays", async () => {
  const course = await createTestCourse(api);
  const { teacher, students } = course;
  await leave(teacher, 150);
  const lecture = await course.lecture([{ id: "p", text: "Short" }]);
  await course.edit(teacher, lecture, { passages: PASSAGES });
  for (const text of ["One", "Two", "Three"]) await course.edit(teacher, lecture, { passages: [...PASSAGES, { id: "last", text }] });
  const doubled = [...PASSAGES, ...PASSAGES.map((passage) => ({ ...passage, id: `${passage.id}b` }))];
  await expect(course.edit(teacher, lecture, { passages: doubled })).rejects.toThrow("429");

  await leave(students[0], 150);
  const submission = await course.submit(students[0], await course.assign(), { passages: PASSAGES });
  await expect(course.edit(students[0], submission, { body: "Only the body changes" })).rejects.toThrow("429");
  expect(await course.view(students[0], submission)).toMatchObject({ body: "An answer", revision: 1 });
});
