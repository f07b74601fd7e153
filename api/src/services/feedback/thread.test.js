import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "@jest/globals";
import fc from "fast-check";
import { startTestApi } from "../../../test/testApi.js";
import { createMirror, createTestCourse } from "../../../test/testCourse.js";
import { writeInCourse } from "./access.js";
import { eraseFeedback } from "./erasure.js";
import { toggle } from "./toggling.js";

let api;
beforeAll(async () => (api = await startTestApi()));
afterAll(() => api.close());

const bodies = (items) => items.map((item) => (item.deleted ? "placeholder" : item.body));

test("pages hold each visible item once, newest first", async () => {
  const course = await createTestCourse(api);
  for (let number = 0; number < 9; number++) {
    await course.comment(course.students[number % 2], null, String(number), { visibility: number % 3 ? "course" : "teachers" });
  }
  const pages = [];
  for (let before; before !== null;) {
    const page = await course.data(course.students[0], "listItems", { query: { before, limit: 4 } });
    pages.push(bodies(page.items).join(""));
    before = page.before;
  }
  expect(pages).toEqual(["8765", "4210"]);
});

test("private activity changes not one byte of what a classmate gets", async () => {
  const course = await createTestCourse(api);
  const { teacher } = course;
  const [author, classmate] = course.students;
  const assignment = await course.assign({ dueAt: "2027-01-01T00:00:00Z" });
  const [hidden, placeholder, gone] = await Promise.all(["Hidden", "Placeholder", "Gone"].map((body) => course.comment(author, null, body)));
  await course.set(teacher, "setHidden", hidden);
  await course.comment(teacher, placeholder, "Public reply");
  await course.comment(author, gone, "Private reply", { visibility: "teachers" });
  for (const item of [placeholder, gone]) await course.remove(author, item);

  const { cursor } = await course.data(classmate, "listItems");
  const calls = [["listItems"], ["listChanges"], ["listChanges", { cursor }], ["getCourse"], ["searchItems", { q: "e" }]];
  const seen = () => Promise.all(calls.map(async ([name, query]) => (await course.call(classmate, name, { query })).text));
  const before = await seen();
  expect(bodies(await course.thread(classmate))).toEqual(["", "placeholder", "Public reply"]);

  const submission = await course.submit(author, assignment);
  await course.comment(teacher, submission, "Feedback");
  await course.edit(author, submission, { body: "Better" });
  await course.extend(assignment, author, "2027-01-02T00:00:00Z");
  await course.edit(author, hidden, { body: "Reworded" });
  await course.comment(teacher, hidden, "Below the hidden one");
  await course.remove(author, await course.comment(author, placeholder, "Private", { visibility: "teachers" }));
  for (const item of [submission, hidden]) await course.remove(author, item);
  expect(await seen()).toEqual(before);

  const refusalOf = async (item) => (await course.call(classmate, "getItem", { item })).text;
  for (const item of [submission, hidden, gone]) expect(await refusalOf(item)).toBe(await refusalOf({ id: randomUUID() }));
});

test("hiding takes a conversation from classmates, leaves everyone their own words, and can be undone", async () => {
  const course = await createTestCourse(api, ["A", "B", "C"]);
  const [a, b] = course.students;
  const comment = await course.comment(a, null, "Comment");
  await course.comment(b, comment, "Reply");
  const threads = () => Promise.all(course.students.map(async (student) => bodies(await course.thread(student))));
  await course.set(course.teacher, "setHidden", comment);
  expect(await threads()).toEqual([["Comment", "Reply"], ["Reply"], []]);
  await course.set(course.teacher, "setHidden", comment, false);
  expect(await threads()).toEqual(Array(3).fill(["Comment", "Reply"]));
});

test("a teacher who leaves and joins again as a student no longer reads below a submission", async () => {
  const course = await createTestCourse(api);
  const [student] = course.students;
  const tutor = await api.createUser({ role: "teacher" });
  await course.data(course.teacher, "addTeacher", { body: { userId: tutor.id } });
  const mark = await course.comment(tutor, await course.submit(student, await course.assign()), "Mark");
  await course.comment(tutor, null, "Welcome");
  await course.data(tutor, "leaveCourse");
  await api.data(tutor, "joinCourse", { body: { code: course.joinCode } });
  await course.comment(student, mark, "Objection");

  expect(bodies(await course.thread(tutor))).toEqual(["", "Welcome"]);
  expect(bodies(await course.thread(student))).toEqual(["", "An answer", "Mark", "Welcome", "Objection"]);
});

test("a cursor misses nothing while many write at once", async () => {
  const course = await createTestCourse(api, ["A", "B", "C", "D", "E", "F"]);
  const mirror = createMirror(course, course.teacher, 7);
  const writers = course.students.map(async (student) => {
    for (let round = 0; round < 8; round++) {
      const item = await course.comment(student, null, "Draft", { visibility: round % 2 ? "course" : "teachers" });
      await (round % 4 ? course.edit(student, item, { body: "Final" }) : course.remove(student, item));
    }
  });
  let writing = true;
  const written = Promise.all(writers).finally(() => (writing = false));
  while (writing) await mirror.catchUp();
  await written;
  expect(bodies(await mirror.catchUp())).toEqual(Array(36).fill("Final"));
});

// PGlite runs one transaction at a time, so only a real server can commit out of order.
const onPostgres = process.env.TEST_POSTGRES_URL ? test : test.skip;
onPostgres("a write that commits slowly is not overtaken by a later one", async () => {
  const course = await createTestCourse(api);
  const item = await course.comment(course.students[0], null, "Slow");
  const mirror = createMirror(course, course.teacher);
  const waiting = () => api.db.$queryRaw`SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  let quick;
  await writeInCourse(api.db, { courseId: course.id, userId: course.teacher.id, now: api.clock.now() }, async (write) => {
    await toggle(write, item.id, "pinned", true);
    let overtaken = false;
    quick = course.comment(course.students[1], null, "Quick").then(() => (overtaken = true));
    while (!overtaken && (await waiting()).length === 0);
    await mirror.catchUp();
  });
  await quick;
  expect(await mirror.catchUp()).toMatchObject([{ body: "Slow", pinned: true }, { body: "Quick" }]);
});

const step = fc.record({
  act: fc.constantFrom("comment", "comment", "comment", "comment", "submit", "edit", "remove", "remove", "hide", "show", "meToo", "erase"),
  user: fc.nat(3),
  target: fc.nat(30),
  visibility: fc.constantFrom("course", "course", "anonymous", "teachers"),
});

/** Works out from the stored items alone what a student may see. */
function visibleTo(student, rows) {
  const byId = new Map(rows.map((row) => [row.id, row]));
  function allowed(row) {
    const parent = byId.get(row.parentId);
    if (row.authorId === student.id) return true;
    if (row.hidden || (row.visibility === "teachers" && parent?.visibility !== "teachers")) return false;
    return !parent || allowed(parent);
  }
  const shown = (row) => allowed(row) && (!row.deleted || rows.some((reply) => reply.parentId === row.id && shown(reply)));
  return rows.filter(shown).map((row) => row.id);
}

test("after any history, each copy equals the thread, and each student sees exactly what the rules allow", async () => {
  const property = fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 30 }), async (steps) => {
    const course = await createTestCourse(api, ["A", "B", "C"]);
    const users = [course.teacher, ...course.students];
    const mirrors = users.map((user) => createMirror(course, user, 3));
    let assignment = await course.assign();
    for (const [index, { act, user: who, target, visibility }] of steps.entries()) {
      const user = users[who];
      const seen = await mirrors[who].catchUp();
      const pick = (fits) => seen.filter(fits).at(-1 - (target % Math.min(4, seen.filter(fits).length)));
      const own = pick((item) => item.mine && !item.deleted && item.kind !== "assignment");
      const comment = pick((item) => item.kind === "comment");
      if (act === "comment") await course.comment(user, pick(Boolean), `Comment ${index}`, { visibility });
      if (act === "submit" && who > 0) await course.submit(user, assignment);
      if (act === "edit" && own) await course.edit(user, own, { body: `Edit ${index}` });
      if (act === "remove" && own) await course.remove(user, own);
      if ((act === "hide" || act === "show") && comment) await course.set(course.teacher, "setHidden", comment, act === "hide");
      if (act === "meToo" && comment) await course.call(user, "setMeToo", { item: comment, body: { on: true } });
      if (act === "erase") await api.db.$transaction((tx) => eraseFeedback(tx, user.id, api.clock.now()));
      if (act === "erase" && who === 0) assignment = await course.assign();
    }
    const rows = await api.db.item.findMany({ where: { courseId: course.id }, orderBy: { position: "asc" } });
    for (const [who, user] of users.entries()) {
      const thread = await course.thread(user);
      expect(await mirrors[who].catchUp()).toEqual(thread);
      if (who > 0) expect(thread.map((item) => item.id)).toEqual(visibleTo(user, rows));
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 10, endOnFailure: true });
});
