import { randomUUID } from "node:crypto";
import { DEMO_STUDY_CODE } from "@els/core/sync/studyCode";
import { withRealServer } from "@test/realServer";
import { createStandIn } from "@test/stand-in/standIn";
import { startTestClass } from "@test/testClass";
import { sampleBatch, samplesOf } from "../../../../api/test/testStudy";

const DAY_MS = 86_400_000;

describe.each([
  ["the real API", withRealServer({ demo: true })],
  ["the stand-in", createStandIn()],
])("%s", (_, server) => {
  let course, teacher, student, classmate;
  const call = (phone, route, { itemId, ...options } = {}) =>
    phone.backend.call(phone.user.id, route, { params: { courseId: course.courseId, itemId }, ...options });
  const post = (phone, fields) => call(phone, "createItem", { body: { id: randomUUID(), kind: "comment", body: "Text", ...fields } });
  const refusalOf = (calling) => calling.catch(({ code, status }) => `${status} ${code}`);

  beforeEach(async () => {
    course = await startTestClass(server, { students: 2 });
    [teacher, student, classmate] = [course.teacher, ...course.students];
  });

  test("lists a course with each member's role, and the join code for teachers only", async () => {
    const common = { id: course.courseId, title: "Statistics", teacherNames: [teacher.user.name] };
    expect(await call(teacher, "listCourses")).toMatchObject([{ ...common, role: "teacher", joinCode: course.joinCode, studentCount: 2 }]);
    expect(await call(student, "listCourses")).toMatchObject([{ ...common, role: "student", joinCode: null, studentCount: null }]);
  });

  test("counts others' items as unread until they are marked", async () => {
    const { item } = await post(classmate);
    await post(student);
    await post(classmate);
    expect(await call(student, "listCourses")).toMatchObject([{ unreadCount: 2 }]);
    expect(await call(student, "markRead", { body: { position: item.position } })).toMatchObject({ unreadCount: 1, readUpTo: item.position });
  });

  test("answers a repeated post with the first receipt and the first text", async () => {
    const first = await post(student);
    expect(await post(student, { id: first.id, body: "Other" })).toEqual(first);
    expect(await refusalOf(post(classmate, { id: first.id }))).toBe("409 id_taken");
  });

  test("applies an edit once, and only the author's", async () => {
    const { id: itemId } = await post(student);
    const [second, third] = ["Second", "Third"].map((body) => ({ editId: randomUUID(), kind: "comment", body }));
    for (const body of [second, third, second]) await call(student, "editItem", { itemId, body });
    expect(await course.onServer()).toMatchObject([{ body: "Third", edited: true, revision: 3 }]);
    expect(await refusalOf(call(classmate, "editItem", { itemId, body: second }))).toBe("403 not_author");
  });

  test("pages the thread from its end", async () => {
    for (const body of ["1", "2", "3"]) await post(student, { body });
    const newest = await call(student, "listItems", { query: { limit: 2 } });
    expect(newest.items).toMatchObject([{ body: "3" }, { body: "2" }]);
    expect(await call(student, "listItems", { query: { before: newest.before } })).toMatchObject({ items: [{ body: "1" }], before: null });
  });

  test("reports deletions as changes, with a placeholder above replies", async () => {
    const [alone, answered] = [await post(student), await post(student)];
    await post(classmate, { parentId: answered.id });
    const { cursor } = await call(classmate, "listItems");
    for (const { id } of [alone, answered, alone]) await call(student, "deleteItem", { itemId: id });
    const changes = await call(classmate, "listChanges", { query: { cursor } });
    expect(changes).toMatchObject({ items: [{ id: answered.id, deleted: true, body: "", authorName: null }], removed: [alone.id], more: false });
    expect(await call(classmate, "listChanges", { query: { cursor: changes.cursor } })).toMatchObject({ items: [], removed: [] });
  });

  test("keeps submissions, private comments and hidden names from classmates", async () => {
    const assignment = await post(teacher, { kind: "assignment", title: "Essay", dueAt: "2020-01-01T00:00:00.000Z" });
    const submission = await post(student, { kind: "submission", parentId: assignment.id });
    expect(submission).toMatchObject({ late: true, item: { version: 1, visibility: "teachers" } });
    await post(teacher, { parentId: submission.id });
    await post(student, { visibility: "teachers" });
    await post(student, { visibility: "anonymous" });
    expect(await course.onServer(classmate)).toMatchObject([{ kind: "assignment" }, { visibility: "anonymous", authorId: null, authorName: null }]);
    expect(await course.onServer(student)).toHaveLength(5);
  });

  test("carries a preview in the thread and the passages on request", async () => {
    const passages = [{ id: "a", startMs: 0, endMs: 9000, speaker: null, text: "Good morning." }];
    const { item } = await post(teacher, { kind: "transcript", title: "Lecture", lectureDate: "2027-01-12", passages });
    expect(item).toMatchObject({ preview: "Good morning.", passageCount: 1, durationMs: 9000 });
    expect(await call(student, "getPassages", { itemId: item.id })).toEqual({ id: item.id, revision: 1, passages });
  });

  describe("in a study", () => {
    const START = Date.parse("2026-01-12T08:00:00Z");
    const session = { id: randomUUID(), revision: 1, startedAt: START, endedAt: null, samplingRateHz: 1, timeZone: "UTC", simulated: true };
    const mood = { id: randomUUID(), revision: 1, ts: START, sessionId: session.id, valence: 2, arousal: 4 };
    let participantId;

    const join = async () => (participantId = (await call(student, "joinStudy", { body: { code: DEMO_STUDY_CODE } })).participant.id);
    const upload = (route, record) => call(student, route, { body: { participantId, sentAt: Date.now(), records: [record] } });
    const uploadSamples = (of, from, to) => call(student, "uploadSamples", { body: sampleBatch(of, samplesOf(of, to).slice(from)) });

    beforeEach(async () => {
      await join();
      await upload("uploadSessions", session);
      await upload("uploadMoodEntries", mood);
      await uploadSamples(session, 0, 2);
      await post(student);
    });

    test("takes each sample and record once", async () => {
      expect(await upload("uploadSessions", session)).toEqual({ outcomes: [{ id: session.id, outcome: "stored" }] });
      expect(await uploadSamples(session, 1, 3)).toEqual({ sessionId: session.id, received: 2 });
      expect(await call(student, "countMyData")).toEqual({ sessions: 1, samples: 3, moodEntries: 1, submissions: 0, comments: 1, courses: [] });
    });

    test("recommends from the user's own uploads, in the language asked for, until they are deleted", async () => {
      const list = async (phone, language) => (await call(phone, "listRecommendations", { query: { language } })).recommendations;
      expect(await list(student, "en")).toEqual([]);
      const yesterday = (Math.floor(Date.now() / DAY_MS) - 1) * DAY_MS;
      for (const [activity, valence] of Array(5)
        .fill([
          ["group-work", 5],
          ["lecture", 2],
        ])
        .flat())
        await upload("uploadMoodEntries", { ...mood, id: randomUUID(), ts: yesterday, valence, context: { activity, place: "campus", note: "" } });
      for (const daysBefore of [0, 1, 2]) {
        const long = { ...session, id: randomUUID(), startedAt: yesterday - daysBefore * DAY_MS + DAY_MS / 2 };
        await upload("uploadSessions", long);
        await uploadSamples(long, 0, 5000);
        await uploadSamples(long, 5000, 7200);
      }

      const found = await list(student, "en");
      expect(found).toMatchObject([
        { text: expect.stringMatching(/On 3 days.* 120 minutes/) },
        { text: expect.stringMatching(/group work.* 5\.0 of 5/) },
      ]);
      expect(Date.parse(found[0].basedOnTo) - Date.parse(found[0].basedOnFrom)).toBe(28 * DAY_MS);
      expect((await list(student, "de"))[1].text).toContain("Gruppenarbeit");
      expect(await list(classmate, "en")).toEqual([]);
      await call(student, "deleteStudyData");
      expect(await list(student, "en")).toEqual([]);
    });

    test.each([
      ["deleteStudyData", 1],
      ["deleteAllData", 0],
    ])("after %s nothing comes back", async (route, comments) => {
      expect(await call(student, route)).toMatchObject({ participant: null, deletion: { agoMs: 0 } });
      await expect(upload("uploadSessions", session)).rejects.toMatchObject({ code: "not_participating" });
      await join();
      expect(await upload("uploadMoodEntries", mood)).toMatchObject({ outcomes: [{ outcome: "before_deletion" }] });
      await expect(uploadSamples(session, 0, 1)).rejects.toMatchObject({ code: "session_unknown" });
      expect(await call(student, "countMyData")).toMatchObject({ sessions: 0, samples: 0, moodEntries: 0, comments });
    });
  });

  test("refuses with the same codes", async () => {
    expect(await refusalOf(post(student, { kind: "assignment", title: "Mine" }))).toBe("403 teachers_only");
    expect(await refusalOf(post(student, { body: " " }))).toBe("400 invalid_request");
    expect(await refusalOf(post(student, { parentId: randomUUID() }))).toBe("404 parent_not_found");
    expect(await refusalOf(call(student, "listItems", { params: { courseId: randomUUID() } }))).toBe("404 course_not_found");
    expect(await refusalOf(call(student, "joinCourse", { body: { code: "ZZZZ-ZZZZ" } }))).toBe("404 join_code_unknown");
  });
});
