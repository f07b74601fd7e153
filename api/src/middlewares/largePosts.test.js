import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { afterAll, afterEach, beforeAll, expect, test } from "@jest/globals";
import { startTestApi } from "../../test/testApi.js";
import { createTestCourse } from "../../test/testCourse.js";
import { createTestStudy } from "../../test/testStudy.js";
import { HOUR, later } from "../clock.js";
import { LARGE_POST_BYTES } from "./largePosts.js";

const [PLACES, PER_USER] = [16, 4];

let api;
const open = [];
beforeAll(async () => (api = await startTestApi()));
afterEach(() => open.splice(0).forEach((call) => call.destroy()));
afterAll(() => api.close());

const passagesOf = (chars) => Array.from({ length: chars / 250 }, (_, index) => ({ id: `p${index}`, text: "Wört ".repeat(50) }));

/** Sends the head of a request, and resolves once the server has checked its token. The body follows with `finish()`. */
async function begin(user, method, path, fields, { sized = true } = {}) {
  const body = JSON.stringify(fields).padEnd(LARGE_POST_BYTES + 1);
  const headers = { authorization: `Bearer ${user.accessToken}`, "content-type": "application/json", expect: "100-continue" };
  const call = request(`http://127.0.0.1:${api.config.port}${path}`, {
    method,
    headers: { ...headers, ...(sized && { "content-length": Buffer.byteLength(body) }) },
  });
  open.push(call.on("error", () => {}));
  const reply = new Promise((resolve) => call.on("response", resolve)).then(async (response) => ({
    status: response.statusCode,
    retryAfter: Number(response.headers["retry-after"]),
    ...(await json(response)),
  }));
  await once(call, "continue");
  await api.data(user, "getMe");
  return { reply, finish: () => (call.end(body), reply) };
}

const beginPost = (course, user, fields, options) =>
  begin(user, "POST", `/courses/${course.id}/items`, { id: randomUUID(), kind: "comment", body: "Large", ...fields }, options);

test("a large submission waits for a place and is on time by its arrival, while ordinary posts and uploads pass it", async () => {
  const course = await createTestCourse(api, ["A", "B", "C", "D", "Waiting"]);
  const student = course.students.at(-1);
  const participant = await (await createTestStudy(api)).enrol(student);
  const dueAt = api.clock.now().toISOString();
  const assignment = await course.assign({ dueAt });
  const slow = [];
  for (let index = 0; index < PLACES; index++) slow.push(await beginPost(course, course.students[Math.floor(index / PER_USER)]));
  const waiting = await beginPost(course, student, { kind: "submission", parentId: assignment.id, passages: passagesOf(400_000) });
  waiting.finish();

  api.clock.set(later(api.clock.now(), HOUR));
  await participant.addSession();
  const lecture = await course.submit(course.students[0], assignment, { passages: passagesOf(80_000) });
  expect((await course.thread(course.teacher)).map(({ id }) => id)).toEqual([assignment.id, lecture.id]);

  await slow[0].finish();
  expect((await waiting.reply).data).toMatchObject({ receivedAt: dueAt, late: false, item: { late: false, passageCount: 1600 } });
});

test("past a user's share, a large post or edit and one of unknown length hear 429 with Retry-After", async () => {
  const course = await createTestCourse(api);
  const [student] = course.students;
  const slow = [];
  for (let index = 0; index < PER_USER; index++) slow.push(await beginPost(course, student));
  const ordinary = await course.comment(student, null, "Ordinary");
  const edit = { editId: randomUUID(), kind: "comment", body: "Edited" };
  const beginEdit = () => begin(student, "PUT", `/courses/${course.id}/items/${ordinary.id}`, edit);

  for (const refused of [await beginPost(course, student), await beginPost(course, student, {}, { sized: false }), await beginEdit()]) {
    const { status, retryAfter } = await refused.finish();
    expect([status, retryAfter > 0]).toEqual([429, true]);
  }
  await slow[0].finish();
  expect((await (await beginEdit()).finish()).data.item.body).toBe("Edited");
});
