import { randomUUID } from "node:crypto";
import { createFakeClock } from "@test/fakeClock";
import { dropRequest } from "@test/faultyLine";
import { withRealServer } from "@test/realServer";
import { createStandIn } from "@test/stand-in/standIn";
import { startTestClass } from "@test/testClass";
import { startTestPhone } from "@test/testPhone";

const comment = (body, more) => ({ kind: "comment", body, ...more });
let course, courseId, teacher, student;
const bodiesOn = async (phone, options) => (await course.shownOn(phone, options)).map((item) => item.body);

describe("over time", () => {
  let clock;

  beforeEach(async () => {
    clock = createFakeClock();
    course = await startTestClass(createStandIn({ clock }), { phoneOptions: () => ({ clock }) });
    ({ courseId, teacher, student } = course);
  });

  test("an open thread shows posts, edits and deletions within 5 seconds", async () => {
    student.feedback.watchCourse(courseId);
    const after5Seconds = () => clock.advance(5000).then(() => bodiesOn(student));
    await after5Seconds();
    const id = await teacher.feedback.post(courseId, comment("Posted"));
    expect(await after5Seconds()).toEqual(["Posted"]);
    await teacher.feedback.edit(courseId, id, { body: "Edited" });
    expect(await after5Seconds()).toEqual(["Edited"]);
    await teacher.feedback.remove(courseId, id);
    expect(await after5Seconds()).toEqual([]);
  });

  test("polling rests in the background and once the thread is closed, and an empty poll reloads no screen", async () => {
    const close = student.feedback.watchCourse(courseId);
    async function pollsInAMinute() {
      await clock.advance(1);
      const before = student.line.sent(/changes/).length;
      await clock.advance(60_000);
      return student.line.sent(/changes/).length - before;
    }
    await clock.advance(1);
    const reload = jest.fn();
    student.db.onChange(reload);
    expect(await pollsInAMinute()).toBe(20);
    student.foreground.set({ active: false });
    expect(await pollsInAMinute()).toBe(0);
    student.line.disturb(/./, dropRequest, 2);
    student.foreground.set({ active: true });
    expect(await pollsInAMinute()).toBe(20);
    close();
    expect(await pollsInAMinute()).toBe(0);
    expect(reload).not.toHaveBeenCalled();
  });

  test("a long thread shows its newest page first, and is completed after a kill", async () => {
    const texts = Array.from({ length: 460 }, (_, index) => `Text ${index}`);
    for (const text of texts)
      await teacher.backend.call(teacher.user.id, "createItem", { params: { courseId }, body: comment(text, { id: randomUUID() }) });
    const gate = student.line.hold(/before=/);
    await student.feedback.erase();
    await gate.reached;
    expect(await student.feedback.thread(courseId)).toMatchObject({ loaded: true, complete: false });
    expect(await bodiesOn(student)).toEqual(texts.slice(-50));
    expect((await student.feedback.course(courseId)).unreadCount).toBe(460);

    await student.restart();
    await student.sync();
    expect(await bodiesOn(student)).toEqual(texts);
    const page = await student.feedback.thread(courseId, { limit: 400 });
    expect(page).toMatchObject({ hasOlder: true, complete: true });
    expect(await bodiesOn(student, { before: page.items[0].position })).toEqual(texts.slice(0, 60));
  });
});

describe("against the real API", () => {
  const server = withRealServer();
  let classmate;

  beforeEach(async () => {
    course = await startTestClass(server, { students: 2 });
    ({ courseId, teacher, student } = course);
    classmate = course.students[1];
  });

  test("a receipt that arrives after its comment was hidden doesn't bring it back for good", async () => {
    const id = await course.publish(classmate, comment("Rude"));
    const gate = student.line.hold(/me-too/, { afterServer: true });
    await student.feedback.setMeToo(courseId, id, true);
    await gate.reached;
    await teacher.feedback.setHidden(courseId, id, true);
    const removal = new Promise((resolve) => student.db.onChange(async () => (await bodiesOn(student)).length || resolve()));
    student.feedback.watchCourse(courseId);
    await removal;
    gate.release();
    await student.sync();
    expect(await bodiesOn(student)).toEqual([]);
  });

  test("a read mark made offline counts at once, leaves later items unread, and reaches the server", async () => {
    await course.publish(teacher, comment("Read"));
    student.setOnline(false);
    await student.feedback.post(courseId, comment("Own"));
    expect((await student.feedback.course(courseId)).unreadCount).toBe(1);
    await student.feedback.markRead(courseId);
    expect((await student.feedback.course(courseId)).unreadCount).toBe(0);
    await classmate.feedback.post(courseId, comment("Later"));
    await classmate.sync();
    student.setOnline(true);
    await student.sync();
    expect((await student.feedback.course(courseId)).unreadCount).toBe(1);
    expect(await student.backend.call(student.user.id, "listCourses")).toMatchObject([{ unreadCount: 1 }]);
  });

  test("a member who becomes a teacher gets the teacher's view", async () => {
    await course.publish(student, comment("Private", { visibility: "teachers" }));
    await server.sql(`UPDATE "User" SET role = 'teacher' WHERE id = $1::uuid`, classmate.user.id);
    await teacher.feedback.addTeacher(courseId, classmate.user.id);
    await classmate.sync();
    expect(await bodiesOn(classmate)).toEqual(["Private"]);
    expect((await classmate.feedback.course(courseId)).role).toBe("teacher");
  });

  test("a second phone drops what its user had deleted, also a post whose receipt comes afterwards", async () => {
    await course.publish(teacher, comment("Stays"));
    await course.publish(student, comment("Private", { visibility: "teachers" }));
    const second = await startTestPhone(server, { user: student.user });
    await second.sync();
    expect(await bodiesOn(second)).toEqual(["Stays", "Private"]);
    const gate = second.line.hold(/^POST .*items$/, { afterServer: true });
    await second.feedback.post(courseId, comment("Under way", { visibility: "teachers" }));
    await gate.reached;

    await student.backend.call(student.user.id, "deleteAllData");
    const restart = new Promise((resolve) => second.db.onChange(async () => (await bodiesOn(second)).includes("Private") || resolve()));
    const close = second.feedback.watchCourse(courseId);
    await restart;
    close();
    gate.release();
    await second.sync();
    expect(await bodiesOn(second)).toEqual(["Stays"]);

    await course.publish(student, comment("Afterwards", { visibility: "teachers" }));
    await second.sync();
    expect(await bodiesOn(second)).toEqual(["Stays", "Afterwards"]);
  });

  test("a course list that was asked for before leaving doesn't bring the course back", async () => {
    const gate = student.line.hold(/^GET \/courses$/, { afterServer: true });
    const refreshing = student.feedback.refresh();
    await gate.reached;
    await student.feedback.leaveCourse(courseId);
    student.line.disturb(/./, dropRequest);
    gate.release();
    await refreshing.catch(() => {});
    expect(await student.feedback.courses()).toEqual([]);
  });
});
