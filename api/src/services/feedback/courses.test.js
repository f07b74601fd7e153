import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "@jest/globals";
import { startTestApi } from "../../../test/testApi.js";
import { createMirror, createTestCourse } from "../../../test/testCourse.js";
import { DAY, later, MINUTE } from "../../clock.js";

let api;
beforeAll(async () => (api = await startTestApi()));
afterAll(() => api.close());

const join = async (user, code) => (await api.call(user, "joinCourse", { body: { code } })).body;

test("a code works however it is typed, until it is renewed or closed", async () => {
  const course = await createTestCourse(api, []);
  const student = await api.createUser({ role: "student" });
  const [front, back] = course.joinCode.toLowerCase().split("-");
  for (const code of [front + back, ` ${front} – ${back}\n`]) {
    expect((await join(student, code)).data).toMatchObject({ id: course.id, role: "student", joinCode: null, teacherNames: ["Test Teacher"] });
  }
  expect((await join(course.teacher, course.joinCode)).data).toMatchObject({ role: "teacher", studentCount: 1 });

  const { joinCode } = await course.data(course.teacher, "renewJoinCode");
  expect((await join(student, course.joinCode)).code).toBe("join_code_unknown");
  expect((await join(student, joinCode)).ok).toBe(true);
  await course.data(course.teacher, "closeJoinCode");
  expect((await join(student, joinCode)).code).toBe("join_code_unknown");
});

test("guessing codes is slowed for the guesser alone", async () => {
  const course = await createTestCourse(api, []);
  const guesser = await api.createUser({ role: "student" });
  const replies = await Promise.all(Array.from({ length: 15 }, (_, guess) => join(guesser, `WRONG${guess}`)));
  expect(replies.filter(({ code }) => code === "join_code_unknown")).toHaveLength(10);
  expect((await join(guesser, course.joinCode)).code).toBe("rate_limited");
  await course.admit("Neighbour at the same address");
  api.clock.advance(MINUTE);
  expect((await join(guesser, course.joinCode)).ok).toBe(true);
});

test("who left can come back by code; who was removed needs a teacher", async () => {
  const course = await createTestCourse(api);
  const [leaver, removed] = course.students;
  await course.data(leaver, "leaveCourse");
  expect(await api.data(leaver, "listCourses")).toEqual([]);
  expect((await join(leaver, course.joinCode)).ok).toBe(true);

  await course.data(course.teacher, "removeMember", { userId: removed.id });
  expect((await join(removed, course.joinCode)).code).toBe("removed_from_course");
  await course.data(course.teacher, "readmitMember", { userId: removed.id });
  expect(await api.data(removed, "listCourses")).toHaveLength(1);
});

test("a course keeps a teacher, and a change of role starts the phone's copy afresh", async () => {
  const course = await createTestCourse(api);
  const [student] = course.students;
  const colleague = await api.createUser({ role: "teacher" });
  const submission = await course.submit(student, await course.assign());
  expect(await course.refusal(course.teacher, "leaveCourse")).toBe("last_teacher");
  expect(await course.refusal(course.teacher, "addTeacher", { body: { userId: student.id } })).toBe("teacher_not_found");
  expect(await course.data(course.teacher, "listTeacherCandidates")).toContainEqual(expect.objectContaining({ userId: colleague.id }));

  const mirror = createMirror(course, colleague);
  await course.data(course.teacher, "addTeacher", { body: { userId: colleague.id } });
  expect((await mirror.catchUp()).at(-1).id).toBe(submission.id);
  await course.data(colleague, "leaveCourse");
  await join(colleague, course.joinCode);
  expect(await mirror.catchUp()).toMatchObject([{ kind: "assignment" }]);
});

test("creating a course twice with one id makes one course", async () => {
  const [teacher, other] = [await api.createUser({ role: "teacher" }), await api.createUser({ role: "teacher" })];
  const body = { id: randomUUID(), title: "Once" };
  const created = await api.data(teacher, "createCourse", { body });
  expect(await api.data(teacher, "createCourse", { body })).toEqual(created);
  expect((await api.call(other, "createCourse", { body })).body.code).toBe("id_taken");
});

test("unread counts hold what others posted and the viewer can see", async () => {
  const course = await createTestCourse(api);
  const [a, b] = course.students;
  const unread = () => Promise.all([course.teacher, a, b].map(async (user) => (await api.data(user, "listCourses"))[0].unreadCount));
  const assignment = await course.assign();
  const submission = await course.submit(a, assignment);
  await course.comment(course.teacher, submission, "Private reply");
  const question = await course.comment(a, null, "Public");
  expect(await unread()).toEqual([2, 2, 2]);

  await course.set(course.teacher, "setHidden", question);
  await course.data(a, "markRead", { body: { position: assignment.position } });
  expect(await unread()).toEqual([2, 1, 1]);

  await course.data(b, "markRead", { body: { position: Number.MAX_SAFE_INTEGER } });
  expect((await course.data(b, "markRead", { body: { position: 0 } })).readUpTo).toBe(assignment.position);
  await course.comment(course.teacher, null, "News");
  expect(await unread()).toEqual([2, 2, 1]);
});

test("due next is the nearest open deadline that the student has not met", async () => {
  const course = await createTestCourse(api);
  const [a, b] = course.students;
  const inDays = (days) => later(api.clock.now(), days * DAY).toISOString();
  const [past, far, near] = [
    await course.assign({ dueAt: inDays(-1) }),
    await course.assign({ dueAt: inDays(9) }),
    await course.assign({ dueAt: inDays(2) }),
  ];
  await course.submit(a, near);
  expect((await course.data(a, "getCourse")).nextDue.itemId).toBe(far.id);
  expect((await course.data(b, "getCourse")).nextDue.itemId).toBe(near.id);
  await course.extend(past, b, inDays(1));
  expect((await course.data(b, "getCourse")).nextDue).toEqual({ itemId: past.id, title: past.title, dueAt: inDays(1) });
});
