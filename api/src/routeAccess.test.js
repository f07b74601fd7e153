import { randomUUID } from "node:crypto";
import { routes } from "@els/core/api/routes";
import { afterAll, beforeAll, expect, test } from "@jest/globals";
import { startTestApi } from "../test/testApi.js";
import { createTestCourse } from "../test/testCourse.js";
import { createTestStudy, sampleBatch, samplesOf } from "../test/testStudy.js";

const ROLES = ["signedOut", "outsider", "otherTeacher", "removed", "classmate", "author", "teacher"];
const OK = "ok";

const anyAccount = (outcome) => ({ ...Object.fromEntries(ROLES.map((role) => [role, outcome])), signedOut: "unauthorized" });
const members = (classmate, author, teacher) => ({ ...anyAccount("course_not_found"), classmate, author, teacher });
const EVERY_MEMBER = members(OK, OK, OK);
const TEACHER = members("teachers_only", "teachers_only", OK);
const AUTHOR_AND_TEACHER = members("item_not_found", OK, OK);
const AUTHOR = members("item_not_found", OK, "not_author");
const onlyParticipant = (refusal) => ({ ...anyAccount(refusal), author: OK });

const toggleOn = (item) => ({ item, body: { on: true } });
const newItem = (kind, fields) => ({ body: { id: randomUUID(), kind, title: "New", body: "New", lectureDate: "2026-10-19", ...fields } });
const editOf = (item) => ({ item, body: { editId: randomUUID(), kind: item.kind, body: item.body } });
const SECRET_ITEMS = ["submission", "privateReply", "privateComment", "hidden", "belowHidden"];

/** `[route, outcome by role, request]`. Each row gets a course of its own, in which the roles call in the order of ROLES. */
const ROWS = [
  ["getMe", anyAccount(OK)],

  ["listCourses", anyAccount(OK)],
  ["createCourse", { ...anyAccount("teachers_only"), otherTeacher: OK, teacher: OK }, () => ({ body: { title: "New" } })],
  ["joinCourse", { ...anyAccount(OK), removed: "removed_from_course" }, ({ course }) => ({ body: { code: course.joinCode } })],
  ["getCourse", EVERY_MEMBER],
  ["renameCourse", TEACHER, () => ({ body: { title: "New" } })],
  ["markRead", EVERY_MEMBER, () => ({ body: { position: Number.MAX_SAFE_INTEGER } })],
  ["leaveCourse", members(OK, OK, "last_teacher")],
  ["renewJoinCode", TEACHER],
  ["closeJoinCode", TEACHER],
  ["listMembers", TEACHER],
  ["removeMember", TEACHER, ({ users }) => ({ userId: users.author.id })],
  ["readmitMember", TEACHER, ({ users }) => ({ userId: users.removed.id })],
  ["listTeacherCandidates", TEACHER],
  ["addTeacher", TEACHER, ({ users }) => ({ body: { userId: users.otherTeacher.id } })],

  ["listItems", EVERY_MEMBER],
  ["listChanges", EVERY_MEMBER],
  ["searchItems", EVERY_MEMBER, () => ({ query: { q: "e" } })],
  ["listOpenQuestions", TEACHER],
  ["createItem", TEACHER, () => newItem("assignment")],
  ["createItem", TEACHER, () => newItem("transcript")],
  ["createItem", members(OK, OK, "students_only"), ({ assignment }) => newItem("submission", { parentId: assignment.id })],
  ["createItem", EVERY_MEMBER, ({ nameless }) => newItem("comment", { parentId: nameless.id })],
  ["createItem", members("parent_not_found", OK, OK), ({ submission }) => newItem("comment", { parentId: submission.id })],
  ["createItem", members("parent_not_found", OK, OK), ({ hidden }) => newItem("comment", { parentId: hidden.id })],
  ["getItem", EVERY_MEMBER, ({ nameless }) => ({ item: nameless })],
  ...SECRET_ITEMS.map((name) => ["getItem", AUTHOR_AND_TEACHER, (world) => ({ item: world[name] })]),
  ["editItem", AUTHOR, ({ submission }) => editOf(submission)],
  ["editItem", members("not_author", OK, "not_author"), ({ nameless }) => editOf(nameless)],
  ["deleteItem", { ...AUTHOR, teacher: "item_not_found" }, ({ privateComment }) => ({ item: privateComment })],
  ["deleteItem", members("not_author", "not_author", OK), ({ assignment }) => ({ item: assignment })],
  ["getPassages", AUTHOR_AND_TEACHER, ({ submission }) => ({ item: submission })],
  ["getEarlierTexts", AUTHOR_AND_TEACHER, ({ submission }) => ({ item: submission })],
  ["setMeToo", members(OK, "wrong_kind", "students_only"), ({ nameless }) => toggleOn(nameless)],
  ["setMeToo", members("item_not_found", "wrong_kind", "students_only"), ({ hidden }) => toggleOn(hidden)],
  ["setPinned", TEACHER, ({ nameless }) => toggleOn(nameless)],
  ["setHidden", TEACHER, ({ nameless }) => toggleOn(nameless)],
  ["setAnswered", TEACHER, ({ nameless }) => toggleOn(nameless)],
  ["setExtension", TEACHER, ({ assignment }) => ({ item: assignment, body: { dueAt: "2027-02-01T00:00:00Z" } })],
  ["getRoster", TEACHER, ({ assignment }) => ({ item: assignment })],

  ["getParticipation", anyAccount(OK)],
  ["joinStudy", anyAccount(OK), ({ study }) => ({ body: { code: study.code } })],
  ["uploadSessions", onlyParticipant("not_participating"), ({ participant }) => ({ body: participant.batchOf([participant.newSession()]) })],
  ["uploadMoodEntries", onlyParticipant("not_participating"), ({ participant }) => ({ body: participant.batchOf([participant.newMood()]) })],
  ["uploadSamples", onlyParticipant("session_unknown"), ({ session }) => ({ body: sampleBatch(session, samplesOf(session, 10)) })],
  ["listRecommendations", anyAccount(OK)],
  ["countMyData", anyAccount(OK)],
  ["deleteStudyData", anyAccount(OK)],
  ["deleteAllData", anyAccount(OK)],
];

let api;
beforeAll(async () => (api = await startTestApi()));
afterAll(() => api.close());

/** A course in which everything that the author did is private, hidden or nameless. */
async function createWorld() {
  const course = await createTestCourse(api, ["Secret Author", "Classmate", "Removed"]);
  const { teacher } = course;
  const [author, classmate, removed] = course.students;
  const otherCourse = await createTestCourse(api, ["Outsider"]);
  await course.data(teacher, "removeMember", { userId: removed.id });

  const assignment = await course.assign({ dueAt: "2027-01-01T00:00:00Z" });
  await course.extend(assignment, author, "2027-01-02T00:00:00Z");
  const submission = await course.submit(author, assignment, { body: "Secret draft", passages: [{ id: "p", text: "Secret passage" }] });
  await course.edit(author, submission, { body: "Secret answer" });
  const nameless = await course.comment(author, assignment, "Nameless question", { visibility: "anonymous" });
  await course.comment(author, await course.comment(teacher, nameless, "Answer"), "Thank the teacher", { visibility: "course" });
  const hidden = await course.comment(author, null, "Secret rudeness");
  const belowHidden = await course.comment(teacher, hidden, "Secret rebuke");
  await course.set(teacher, "setHidden", hidden);
  const study = await createTestStudy(api);
  const participant = await study.enrol(author);

  return {
    ...{ study, participant, session: await participant.addSession() },
    course,
    otherCourse,
    users: { signedOut: null, outsider: otherCourse.students[0], otherTeacher: otherCourse.teacher, removed, classmate, author, teacher },
    ...{ assignment, submission, nameless, hidden, belowHidden },
    privateReply: await course.comment(teacher, submission, "Secret mark", { visibility: "course" }),
    privateComment: await course.comment(author, nameless, "Secret worry", { visibility: "teachers" }),
  };
}

// The rows of the /auth routes are in authAccess.test.js.
test("every route has a row", () => {
  expect([...new Set(ROWS.map(([name]) => name))].sort()).toEqual(Object.keys(routes).sort());
});

test.each(ROWS.map(([name, expected, requestOf = () => ({})]) => ({ name, expected, requestOf })))(
  "$name (row $#)",
  async ({ name, expected, requestOf }) => {
    const world = await createWorld();
    const { author } = world.users;
    const secrets = new RegExp(["secret", author.id, author.username, ...SECRET_ITEMS.map((item) => world[item].id)].join("|"), "i");
    const outcomes = {};
    for (const role of ROLES) {
      const { body, text } = await world.course.call(world.users[role], name, requestOf(world));
      outcomes[role] = body.ok ? OK : body.code;
      if (role !== "author" && role !== "teacher") expect(text).not.toMatch(secrets);
      // Parsing drops unknown fields, so this also shows that the reply holds nothing beyond its schema.
      if (body.ok && routes[name].reply) expect(routes[name].reply.parse(body.data)).toEqual(body.data);
    }
    expect(outcomes).toEqual(expected);
  },
);

test("a teacher cannot reach another course's item through their own course", async () => {
  const world = await createWorld();
  const itemRows = ROWS.filter(([name]) => routes[name].path.includes(":itemId"));
  for (const [name, , requestOf] of itemRows) {
    expect([name, await world.otherCourse.refusal(world.users.otherTeacher, name, requestOf(world))]).toEqual([name, "item_not_found"]);
  }
});
