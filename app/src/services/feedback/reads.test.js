import { dropReply } from "@test/faultyLine";
import { withRealServer } from "@test/realServer";
import { startTestClass } from "@test/testClass";

const server = withRealServer();
const comment = (body, more) => ({ kind: "comment", body, ...more });
const bodies = (items) => items.map((item) => item.body);
const PASSAGES = [
  { id: "a", startMs: 0, endMs: 60_000, speaker: "Demo Teacher", text: "Heute geht es um Prüfungsangst." },
  { id: "b", startMs: 60_000, endMs: 90_000, speaker: "Demo Teacher", text: "Die Varianz misst die Streuung." },
];
const LECTURE = { kind: "transcript", title: "Lecture 1", lectureDate: "2027-01-12", passages: PASSAGES };
let course, courseId, teacher, student, classmate;

beforeEach(async () => {
  course = await startTestClass(server, { students: 2 });
  ({ courseId, teacher, student } = course);
  classmate = course.students[1];
});

test("an assignment's conversation keeps public comments apart from each version and its replies", async () => {
  const parentId = await course.publish(teacher, { kind: "assignment", title: "Essay", dueAt: "2100-01-01T00:00:00Z" });
  expect((await student.feedback.course(courseId)).nextDue.itemId).toBe(parentId);
  const question = await course.publish(classmate, comment("How long?", { parentId }));
  await course.publish(classmate, { kind: "submission", parentId, body: "Another's" });
  const first = await course.publish(student, { kind: "submission", parentId, body: "First" });
  const reply = await course.publish(teacher, comment("Shorter, please", { parentId: first }));
  student.setOnline(false);
  await student.feedback.post(courseId, comment("Two pages", { parentId: question }));
  await student.feedback.post(courseId, { kind: "submission", parentId, body: "Second" });

  expect(await student.feedback.conversation(courseId, parentId)).toMatchObject({
    item: { replyCount: 2 },
    replies: [{ body: "How long?" }, { body: "Two pages", delivery: "pending" }],
    versions: [
      { body: "First", version: 1, replies: [{ id: reply }] },
      { body: "Second", delivery: "pending", visibility: "teachers", replies: [] },
    ],
  });
  expect((await student.feedback.conversation(courseId, reply)).ancestors).toMatchObject([{ id: first }, { id: parentId }]);
  expect(bodies((await teacher.feedback.conversation(courseId, first)).versions)).toEqual(["First"]);
  expect(bodies(await course.shownOn(student, { kinds: ["submission"] }))).toEqual(["First", "Second"]);
  expect((await student.feedback.course(courseId)).nextDue).toBeNull();
});

test("offline, the next deadline moves on to an assignment that is not handed in", async () => {
  const dueIn = (days) => new Date(Date.now() + days * 86_400_000).toISOString();
  const assign = (title, dueAt) => course.publish(teacher, { kind: "assignment", title, dueAt });
  await assign("Last", dueIn(5));
  await assign("First", dueIn(1));
  await assign("Open-ended", null);
  await course.publish(student, { kind: "submission", parentId: await assign("Handed in", dueIn(3)), body: "Done" });
  student.setOnline(false);

  const titles = [];
  for (let step = 0; step < 4; step++) {
    titles.push((await student.feedback.course(courseId)).nextDue?.title);
    student.clock.jump(2 * 86_400_000);
  }
  expect(titles).toEqual(["First", "Last", "Last", undefined]);
});

test("open questions and pins follow the teacher's acts, which need a network", async () => {
  const [old, shared] = [await course.publish(student, comment("Old")), await course.publish(student, comment("Shared"))];
  await classmate.feedback.setMeToo(courseId, shared, true);
  await classmate.sync();
  await teacher.sync();
  expect(bodies((await teacher.feedback.openQuestions(courseId)).items)).toEqual(["Shared", "Old"]);
  expect(await teacher.feedback.openQuestions(courseId, { limit: 1 })).toMatchObject({ items: [{ body: "Shared" }], total: 2 });
  await teacher.feedback.setAnswered(courseId, shared, true);
  await teacher.feedback.setPinned(courseId, shared, true);
  teacher.setOnline(false);
  await expect(teacher.feedback.setAnswered(courseId, old, true)).rejects.toMatchObject({ code: "offline" });
  expect(bodies((await teacher.feedback.openQuestions(courseId)).items)).toEqual(["Old"]);
  expect(bodies(await teacher.feedback.pinned(courseId))).toEqual(["Shared"]);
});

test("passages are fetched once for each revision, read offline, and go with their transcript", async () => {
  const id = await course.publish(teacher, LECTURE);
  const read = (phone = student) => phone.feedback.passages(courseId, id);
  await read();
  await student.restart();
  for (const phone of [student, classmate, teacher]) phone.setOnline(false);
  expect(await read()).toEqual({ passages: PASSAGES, outdated: false });
  await expect(read(classmate)).rejects.toMatchObject({ code: "offline" });
  expect((await read(teacher)).passages).toEqual(PASSAGES);

  await teacher.feedback.edit(courseId, id, { ...LECTURE, passages: PASSAGES.slice(1) });
  await teacher.feedback.edit(courseId, id, { ...LECTURE, title: "Renamed", passages: undefined });
  expect((await read(teacher)).passages).toEqual(PASSAGES.slice(1));
  for (const phone of [student, classmate, teacher]) phone.setOnline(true);
  await course.syncAll();
  student.setOnline(false);
  expect(await read()).toEqual({ passages: PASSAGES, outdated: true });
  student.setOnline(true);
  expect(await Promise.all([read(), read()])).toEqual(Array(2).fill({ passages: PASSAGES.slice(1), outdated: false }));
  expect(student.line.sent(/passages/)).toHaveLength(2);

  await teacher.feedback.remove(courseId, id);
  await course.syncAll();
  expect(await student.db.all("SELECT * FROM cached_replies")).toEqual([]);
});

test("a passage comment quotes its passage alike before and after it is sent", async () => {
  const parentId = await course.publish(teacher, LECTURE);
  await student.feedback.passages(courseId, parentId);
  student.setOnline(false);
  await student.feedback.post(courseId, comment("Why?", { parentId, passage: PASSAGES[1] }));
  await student.feedback.post(courseId, comment("On the whole", { parentId }));
  const quoting = { body: "Why?", question: true, passage: { ...PASSAGES[1], state: "current" } };
  expect(await student.feedback.passageComments(courseId, parentId)).toMatchObject([{ ...quoting, delivery: "pending" }]);
  student.setOnline(true);
  await student.sync();
  expect(await student.feedback.passageComments(courseId, parentId)).toMatchObject([{ ...quoting, delivery: "sent" }]);
});

test("search covers the mirror, unsent words and opened transcripts offline, and all transcripts online", async () => {
  const opened = await course.publish(teacher, LECTURE);
  await course.publish(teacher, { ...LECTURE, title: "Lecture 2" });
  await course.publish(classmate, comment("Wann ist die PRÜFUNG?"));
  const reworded = await course.publish(student, comment("Pruefung gestrichen"));
  await student.feedback.passages(courseId, opened);
  async function found(query, options) {
    const { hits, ...rest } = await student.feedback.search(courseId, query, options);
    return { hits: hits.map(({ item, passages }) => [item.title ?? item.body, ...passages.map(({ id }) => id)].join(" ")), ...rest };
  }
  const online = ["Pruefung gestrichen", "Wann ist die PRÜFUNG?", "Lecture 2 a", "Lecture 1 a"];
  expect(await found("prüfung")).toEqual({ hits: online, hasMore: false, everywhere: true });

  student.setOnline(false);
  await student.feedback.edit(courseId, reworded, { body: "Etwas anderes" });
  await student.feedback.post(courseId, comment("Nachprüfung?"));
  expect(await found("pruefung")).toEqual({ hits: ["Nachprüfung?", "Wann ist die PRÜFUNG?", "Lecture 1 a"], hasMore: false, everywhere: false });
  expect(await found("pruefung", { limit: 1 })).toMatchObject({ hits: ["Nachprüfung?"], hasMore: true });
  for (const query of ["angst varianz", "%", "  "]) expect((await found(query)).hits).toEqual([]);
});

test("the roster's last copy stands in for a slow server, and screens reload when the reply comes", async () => {
  const parentId = await course.publish(teacher, { kind: "assignment", title: "Essay" });
  const roster = () => teacher.feedback.roster(courseId, parentId);
  await roster();
  await course.publish(student, { kind: "submission", parentId, body: "Done" });
  const gate = teacher.line.hold(/roster/);
  const asking = roster();
  await gate.reached;
  await teacher.clock.advance(2000);
  expect(await asking).toMatchObject({ counts: { submitted: 0 }, outdated: true });
  await new Promise((resolve) => (teacher.db.onChange(resolve), gate.release()));
  teacher.setOnline(false);
  expect(await roster()).toMatchObject({ counts: { submitted: 1 }, outdated: true });
});

test("creating a course again after a lost reply makes one course", async () => {
  teacher.line.disturb(/^POST \/courses$/, dropReply, 1);
  await expect(teacher.feedback.createCourse("Algebra")).rejects.toMatchObject({ code: "unreachable" });
  await teacher.feedback.createCourse("Algebra");
  await teacher.sync();
  expect((await teacher.feedback.courses()).map(({ title }) => title)).toEqual(["Algebra", "Statistics"]);
});
