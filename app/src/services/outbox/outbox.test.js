import { createFakeClock } from "@test/fakeClock";
import { dropReply, dropRequest, portal, refusing } from "@test/faultyLine";
import { withRealServer } from "@test/realServer";
import { startTestClass } from "@test/testClass";

const server = withRealServer();
const NOW = Date.parse("2027-01-12T08:00:00Z");
const HOUR = 3_600_000;
const CREATE = /^POST .*\/items$/;
const EDIT = /^PUT .*\/items\/[^/]+$/;
const comment = (body, more) => ({ kind: "comment", body, ...more });
const bodies = (items) => items.map((item) => item.body);

let course, courseId, teacher, student, classmate;
const shown = (id) => student.feedback.item(courseId, id);
const trySync = (phone = student) => phone.sync().catch(() => {});
const assign = () => course.publish(teacher, { kind: "assignment", title: "Essay", dueAt: new Date(NOW + HOUR).toISOString() });

beforeEach(async () => {
  await server.setClock(NOW);
  course = await startTestClass(server, { students: 2, phoneOptions: () => ({ clock: createFakeClock(NOW) }) });
  ({ courseId, teacher, student } = course);
  classmate = course.students[1];
});

test("800 words survive a kill as a draft, a failed send and another kill, and can be retried", async () => {
  const body = Array.from({ length: 800 }, (_, index) => `Wört${index}`).join(" ");
  const parentId = await assign();
  await student.feedback.saveDraft(courseId, "answer", { body });
  await student.restart();
  expect(await student.feedback.draft(courseId, "answer")).toEqual({ body });

  student.line.disturb(CREATE, refusing(403, "teachers_only"), 1);
  const id = await student.feedback.post(courseId, { kind: "submission", parentId, body }, { draftKeys: ["answer"] });
  await student.sync();
  await student.restart();
  await student.sync();
  expect(await shown(id)).toMatchObject({ body, delivery: "failed", failure: "teachers_only", editable: true });
  expect(await student.feedback.drafts(courseId)).toEqual([]);

  await student.feedback.retry(courseId, id);
  await student.sync();
  expect(await shown(id)).toMatchObject({ body, delivery: "sent", failure: null, version: 1 });
});

test("a post that is turned down on the phone leaves its draft", async () => {
  await student.feedback.saveDraft(courseId, "new", "text");
  await expect(student.feedback.post(courseId, comment("x".repeat(10_001)), { draftKeys: ["new"] })).rejects.toMatchObject({
    code: "invalid_request",
  });
  expect(await student.feedback.draft(courseId, "new")).toBe("text");
});

test("a lost reply and a retry after the deadline give one submission, with its first time", async () => {
  const parentId = await assign();
  const gate = student.line.hold(CREATE, { afterServer: true });
  const id = await student.feedback.post(courseId, { kind: "submission", parentId, body: "In time" });
  await gate.reached;
  await server.setClock(NOW + 2 * HOUR);
  await student.restart();
  await student.sync();

  expect(student.line.sent(CREATE)).toHaveLength(2);
  expect(await shown(id)).toMatchObject({ delivery: "sent", late: false, createdAt: new Date(NOW).toISOString() });
  expect((await teacher.feedback.roster(courseId, parentId)).rows.find((row) => row.submissionId)).toMatchObject({ state: "submitted", versions: 1 });
});

test("work written before the deadline and delivered after it is late, and the teacher sees both times", async () => {
  const parentId = await assign();
  student.setOnline(false);
  const id = await student.feedback.post(courseId, { kind: "submission", parentId, body: "From the basement" });
  await server.setClock(NOW + 2 * HOUR);
  student.clock.jump(2 * HOUR);
  student.setOnline(true);
  await student.sync();
  await teacher.sync();
  expect(await teacher.feedback.item(courseId, id)).toMatchObject({
    late: true,
    writtenAt: "2027-01-12T08:00:00.000Z",
    createdAt: "2027-01-12T10:00:00.000Z",
  });
});

test("a Wi-Fi portal's 200 leaves the item pending", async () => {
  const leavePortal = student.line.disturb(/./, portal);
  const id = await student.feedback.post(courseId, comment("Hello"));
  await trySync();
  expect(await shown(id)).toMatchObject({ delivery: "pending", failure: null });
  expect(student.backend.connection.get().status).toBe("unreachable");
  leavePortal();
  await student.sync();
  expect(bodies(await course.onServer())).toEqual(["Hello"]);
});

test("a receipt that names another item is none", async () => {
  student.line.disturb(CREATE, () => Response.json({ ok: true, data: { id: "other", receivedAt: new Date(NOW), late: false, item: null } }));
  const id = await student.feedback.post(courseId, comment("Hello"));
  await trySync();
  expect((await shown(id)).delivery).toBe("pending");
});

test("offline work goes out in order, parents first, with only its last wording", async () => {
  student.setOnline(false);
  const question = await student.feedback.post(courseId, comment("Frist"));
  const regretted = await student.feedback.post(courseId, comment("Regretted"));
  await student.feedback.post(courseId, comment("Second", { parentId: question }));
  await student.feedback.edit(courseId, question, { body: "First" });
  await student.feedback.remove(courseId, regretted);
  expect(await course.shownOn(student)).toMatchObject([
    { body: "First", delivery: "pending", edited: false, replyCount: 1 },
    { body: "Second", delivery: "pending", parent: { id: question, excerpt: "First" } },
  ]);
  student.setOnline(true);
  await student.sync();
  expect(await course.onServer()).toMatchObject([
    { body: "First", edited: false },
    { body: "Second", parentId: question },
  ]);
  expect(student.line.sent(/^(POST|PUT|DELETE) .*\/items/)).toHaveLength(2);
});

describe.each([
  ["arrives", undefined],
  ["is lost", dropRequest],
  ["loses its reply", dropReply],
  ["is refused", refusing(403, "teachers_only")],
])("while a send is under way that %s", (_, fault) => {
  async function during(pattern, start, change) {
    const gate = student.line.hold(pattern);
    const id = await start();
    await gate.reached;
    await change(id);
    gate.release(fault);
    await trySync();
    if ((await shown(id))?.failure) await student.feedback.retry(courseId, id);
    await student.sync();
    expect(await student.feedback.unsent(courseId)).toEqual([]);
    expect(bodies(await course.shownOn(student))).toEqual(bodies(await course.onServer()));
    return bodies(await course.onServer());
  }
  const post = () => student.feedback.post(courseId, comment("One"));
  const edit = (body) => (id) => student.feedback.edit(courseId, id, { body }).then(() => id);
  const postThenEdit = () => course.publish(student, comment("One")).then(edit("Two"));
  const remove = (id) => student.feedback.remove(courseId, id);

  test("an edit wins", async () => expect(await during(CREATE, post, edit("Two"))).toEqual(["Two"]));
  test("a deletion wins", async () => expect(await during(CREATE, post, remove)).toEqual([]));
  test("a second edit wins", async () => expect(await during(EDIT, postThenEdit, edit("Three"))).toEqual(["Three"]));
  test("a deletion wins over an edit", async () => expect(await during(EDIT, postThenEdit, remove)).toEqual([]));
});

test("a refused item holds back its replies and nothing else, and an edit sends it again", async () => {
  student.setOnline(false);
  const refused = await student.feedback.post(courseId, comment("Refused"));
  await student.feedback.post(courseId, comment("Reply", { parentId: refused }));
  await student.feedback.post(courseId, comment("Unrelated"));
  student.line.disturb(CREATE, refusing(400, "invalid_request"), 1);
  student.setOnline(true);
  await student.sync();
  expect((await course.shownOn(student)).map(({ body, delivery }) => `${body} ${delivery}`)).toEqual([
    "Unrelated sent",
    "Refused failed",
    "Reply pending",
  ]);
  expect(await student.feedback.course(courseId)).toMatchObject({ pendingCount: 1, failedCount: 1 });

  await student.feedback.edit(courseId, refused, { body: "Mended" });
  await student.sync();
  expect(bodies(await course.onServer())).toEqual(["Unrelated", "Mended", "Reply"]);
});

test("an edit that arrives after 24 hours keeps its text until it is discarded", async () => {
  const id = await course.publish(student, comment("Original"));
  await server.setClock(NOW + 25 * HOUR);
  await student.feedback.edit(courseId, id, { body: "Too late" });
  await student.sync();
  expect(await shown(id)).toMatchObject({ body: "Too late", unsent: "edit", failure: "edit_window_closed" });
  await student.feedback.discard(courseId, id);
  student.clock.jump(25 * HOUR);
  expect(await shown(id)).toMatchObject({ body: "Original", delivery: "sent", editable: false });
});

test("removal from a course leaves only the student's unsent work, which goes out after readmission", async () => {
  await course.publish(classmate, comment("A classmate's"));
  const sent = await course.publish(student, comment("Sent"));
  student.setOnline(false);
  await student.feedback.edit(courseId, sent, { body: "Edited" });
  const unsent = await student.feedback.post(courseId, comment("Unsent"));
  await student.feedback.saveDraft(courseId, "new", "Draft");
  await teacher.feedback.removeMember(courseId, student.user.id);
  student.setOnline(true);
  await student.sync();

  expect(await student.feedback.courses()).toMatchObject([{ title: "Statistics", member: false, failedCount: 2 }]);
  expect(await course.shownOn(student)).toMatchObject(["Edited", "Unsent"].map((body) => ({ body, failure: "course_not_found" })));
  expect(await student.feedback.draft(courseId, "new")).toBe("Draft");

  await teacher.feedback.readmitMember(courseId, student.user.id);
  for (const id of [sent, unsent]) await student.feedback.retry(courseId, id);
  await student.sync();
  expect(bodies(await course.shownOn(student))).toEqual(["A classmate's", "Edited", "Unsent"]);
  expect(await student.feedback.unsent(courseId)).toEqual([]);
});

test("a me-too shows at once, counts once, and is dropped with a message when its comment has gone", async () => {
  const [kept, deleted] = [await course.publish(classmate, comment("Why?")), await course.publish(classmate, comment("Oops"))];
  student.setOnline(false);
  for (const on of [true, false, true]) await student.feedback.setMeToo(courseId, kept, on);
  await student.feedback.setMeToo(courseId, deleted, true);
  expect(await shown(kept)).toMatchObject({ meToo: true, meTooCount: 1, delivery: "sent" });
  await classmate.feedback.remove(courseId, deleted);
  await classmate.sync();
  student.line.disturb(/me-too/, dropReply, 1);
  student.setOnline(true);
  await trySync();
  await student.sync();
  expect(await course.shownOn(student)).toMatchObject([{ id: kept, meToo: true, meTooCount: 1 }]);
  expect(await student.db.all("SELECT * FROM outbox")).toEqual([]);
  expect([student.feedback.takeMeTooRefusal(), student.feedback.takeMeTooRefusal()]).toEqual(["item_not_found", null]);
});

test("nothing that waited on this phone comes back after all data was deleted from another", async () => {
  const question = await course.publish(classmate, comment("Why?"));
  const answer = await course.publish(student, comment("Because", { parentId: question }));
  const parentId = await assign();
  student.setOnline(false);
  await student.feedback.setMeToo(courseId, question, true);
  await student.feedback.edit(courseId, answer, { body: "Edited" });
  await student.feedback.post(courseId, comment("Reply", { parentId: await student.feedback.post(courseId, comment("Old")) }));
  await student.feedback.post(courseId, { kind: "submission", parentId, body: "Old work" });

  await server.setClock(NOW + HOUR);
  student.clock.jump(HOUR);
  await fetch(`${server.url}/me/data`, { method: "DELETE", headers: { authorization: `Bearer ${student.user.accessToken}` } });
  student.setOnline(true);
  await student.sync();
  for (const items of [await course.onServer(), await course.shownOn(student)])
    expect(items).toMatchObject([{ id: question, meTooCount: 0 }, { id: parentId }]);
  expect(await student.db.all("SELECT * FROM outbox")).toEqual([]);
  expect(student.feedback.takeMeTooRefusal()).toBeNull();
});

test("A's queue and drafts are neither seen nor sent by B, and go out when A returns", async () => {
  student.setOnline(false);
  await student.feedback.post(courseId, comment("Private to A", { visibility: "teachers" }));
  await student.feedback.saveDraft(courseId, "new", "A's draft");
  await student.account.signOut();
  expect(await student.feedback.courses()).toEqual([]);

  student.setOnline(true);
  await student.signIn(await server.createUser(classmate.user));
  await student.sync();
  expect(await student.feedback.courses()).toMatchObject([{ id: courseId, pendingCount: 0 }]);
  expect(await course.shownOn(student)).toEqual([]);
  expect(await student.feedback.drafts(courseId)).toEqual([]);
  expect((await student.feedback.search(courseId, "private")).hits).toEqual([]);
  expect(student.line.sent(CREATE)).toEqual([]);

  await student.account.signOut();
  await student.signIn(await server.createUser(student.user));
  await student.sync();
  expect(await course.onServer()).toMatchObject([{ body: "Private to A", authorId: student.user.id }]);
  expect(await student.feedback.draft(courseId, "new")).toBe("A's draft");
});
