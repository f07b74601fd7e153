// What a release's database holds. Extend it whenever the server stores something new.
import { randomUUID } from "node:crypto";
import { SAMPLING_RATES } from "@els/core/samples/limits";
import { HOUR, later, MINUTE } from "../../src/clock.js";
import { inviteTeacher } from "../../src/services/accounts/invitations.js";
import { issueReset } from "../../src/services/accounts/resetLinks.js";
import { closeStudyCode, createStudy } from "../../src/services/study/studies.js";
import { signInClient } from "../signInClient.js";
import { createTestCourse } from "../testCourse.js";
import { createTestStudy, samplesOf } from "../testStudy.js";

const passage = (id, startMs, text) => ({ id, startMs, endMs: startMs + 20_000, speaker: "Test Teacher", text });

async function teach(api, course) {
  const { teacher } = course;
  const [author, classmate, erased, removed] = course.students;
  const inHours = (hours) => later(api.clock.now(), hours * HOUR).toISOString();

  const assignment = await course.assign({ body: "Explain the Prüfungsangst study.", dueAt: inHours(1) });
  await course.assign({ title: "Still open", dueAt: inHours(100) });
  await course.extend(assignment, classmate, inHours(5));
  await course.set(teacher, "setPinned", assignment);
  const passages = [passage("a", 0, "The mean moves."), passage("b", 20_000, "The medain stays."), passage("c", 40_000, "A private remark.")];
  const lecture = await course.post(teacher, { kind: "transcript", title: "Week 1", lectureDate: "2026-10-19", startsAt: inHours(-2), passages });
  const { cursor } = await course.data(classmate, "listItems");
  const questions = [];
  for (const quoted of passages) questions.push(await course.comment(author, lecture, "Why?", { passage: quoted, visibility: "anonymous" }));
  await course.edit(teacher, lecture, { startsAt: lecture.startsAt, passages: [passages[0], passage("b", 20_000, "The median stays.")] });
  await course.set(classmate, "setMeToo", questions[0]);
  await course.set(teacher, "setAnswered", questions[1]);
  await course.comment(classmate, null, "For the teachers only", { visibility: "teachers" });
  await course.set(teacher, "setHidden", await course.comment(removed, null, "Hidden"));
  await course.data(teacher, "removeMember", { userId: removed.id });
  await course.remove(author, await course.comment(author, null, "Withdrawn"));
  await course.comment(classmate, await course.comment(erased, null, "Erased"), "Below a placeholder");

  const submission = await course.submit(author, assignment, {
    body: "First draft",
    passages: [passage("s", 0, "Spoken 🙂")],
    writtenAt: inHours(-1),
  });
  api.clock.advance(2 * HOUR);
  const edit = { editId: randomUUID(), kind: "submission", body: "Late second draft" };
  await course.data(author, "editItem", { item: submission, body: edit });
  await course.comment(teacher, submission, "Feedback");
  for (const body of ["Version 1", "Version 2"]) await course.submit(classmate, assignment, { body });
  await course.data(classmate, "markRead", { body: { position: lecture.position } });

  const call = (user, route, { item, ...parts } = {}) => ({ user, route, params: { courseId: course.id, itemId: item?.id }, ...parts });
  return [
    ...[teacher, author, classmate, removed].flatMap((user) => [call(user, "listCourses"), call(user, "listItems")]),
    call(classmate, "listChanges", { query: { cursor } }),
    call(classmate, "searchItems", { query: { q: "pruefungsangst" } }),
    call(classmate, "searchItems", { query: { q: "median" } }),
    ...[teacher, classmate].flatMap((user) => [lecture, submission].map((item) => call(user, "getPassages", { item }))),
    call(author, "getEarlierTexts", { item: submission }),
    call(teacher, "getRoster", { item: assignment }),
    call(teacher, "listMembers"),
    // What phones may still have in their outboxes at the upgrade.
    call(author, "createItem", { body: { id: submission.id, kind: "submission", parentId: assignment.id, body: "First draft" } }),
    call(author, "editItem", { item: submission, body: edit }),
    call(erased, "createItem", { body: { id: randomUUID(), kind: "comment", body: "Queued before the deletion", writtenAt: inHours(-1) } }),
  ];
}

async function research(api, [author, classmate, erased]) {
  const study = await createTestStudy(api);
  const participant = await study.enrol(author);
  for (const samplingRateHz of SAMPLING_RATES) {
    const startedAt = later(api.clock.now(), -samplingRateHz * HOUR).getTime() - 2000;
    const session = await participant.addSession({
      samplingRateHz,
      startedAt,
      endedAt: startedAt + MINUTE,
      context: { note: `At ${samplingRateHz} Hz` },
    });
    const withGap = samplesOf(session, 3 * samplingRateHz + 2).toSpliced(1, 1);
    await participant.addSamples(session, withGap);
    await participant.addMood({ ts: startedAt, sessionId: session.id, context: { activity: "lecture", place: "campus", note: 'Tired, "very"\n🙂' } });
  }
  await (await study.enrol(classmate)).addMood();
  const leaving = await study.enrol(erased);
  await leaving.addSession();
  const lateBatch = leaving.batchOf([await leaving.addMood()]);
  const closed = await closeStudyCode(api.db, (await createStudy(api.db, { title: "Closed study", now: api.clock.now() })).id);

  const calls = [
    ...[author, classmate, erased].flatMap((user) => ["getParticipation", "countMyData"].map((route) => ({ user, route }))),
    { user: erased, route: "uploadMoodEntries", body: lateBatch },
    { user: erased, route: "joinStudy", body: { code: closed.code } },
    { user: author, route: "uploadSessions", body: participant.batchOf([participant.newSession()]) },
  ];
  return { studyId: study.id, calls };
}

/** One account that came in by the real pages, and one of each thing that waits to be used. */
async function admit(api, course) {
  const app = signInClient(api.url);
  const login = { username: "test-registered", password: "a test password" };
  const tokens = await app.register({ ...login, name: "Test Registered", code: course.joinCode });
  await (await app.begin({})).submit(login);
  await (await app.begin({})).submit({ ...login, password: "a wrong guess" });
  return {
    login,
    refreshToken: tokens.refresh_token,
    invitation: await inviteTeacher(api.db, api.clock.now()),
    resetToken: await issueReset(api.db, { userId: course.teacher.id, now: api.clock.now() }),
  };
}

/** Fills the database. Returns the `calls` that read it back, the `studyId` to export and the made-up accounts' `secrets`. */
export async function tellStory(api) {
  const course = await createTestCourse(api, ["Test Author", "Test Classmate", "Test Erased", "Test Removed"]);
  const courseCalls = await teach(api, course);
  const { studyId, calls } = await research(api, course.students);
  api.clock.advance(MINUTE);
  await api.data(course.students[2], "deleteAllData");
  return { studyId, calls: [...courseCalls, ...calls], secrets: await admit(api, course) };
}
