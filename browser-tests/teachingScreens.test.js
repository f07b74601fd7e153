import { fileURLToPath } from "node:url";
import { importFile } from "./support/compose.js";
import { createCourseOn, enterCourse, openCard, TEST_COURSE } from "./support/course.js";
import { expect, test } from "./support/fixtures.js";
import { inspect } from "./support/inspect.js";
import { inspectDialog } from "./support/inspectDialog.js";
import { addColleague, choose } from "./support/teaching.js";

const LECTURE = fileURLToPath(new URL("../api/src/demo/lecture.vtt", import.meta.url));
const LONG_NAME = "Student With-A-Double-Barrelled Name That Is Long";

async function livedInClass(server) {
  const course = await createCourseOn(server, ["Demo Student 1", "Demo Student 2", LONG_NAME]);
  const [first, , third] = course.students;
  const dueAt = new Date(Date.now() - 3_600_000).toISOString();
  const { id } = await course.post(course.teacher, { kind: "assignment", title: "Sheet 1", body: "Derive the standard error.", dueAt });
  for (const student of [first, first, third])
    await course.post(student, { kind: "submission", parentId: id, body: "It shrinks with the root of n." });
  await course.extend({ id }, third, "2040-01-01T12:00:00Z");
  await course.post(third, { kind: "comment", body: "Why n minus one?", visibility: "anonymous" });
  await addColleague(server);
}

for (const language of ["en", "de"]) {
  test(`Compose is accessible in ${language}`, async ({ server, openApp }) => {
    await livedInClass(server);
    const app = await enterCourse(openApp, "Demo Teacher", TEST_COURSE, { language });
    await app.button("courses.new").click();
    await inspectDialog(app, "new-post");
    await choose(app, "courses.new", "courses.newAssignment");
    await app.button("compose.post").click();
    await inspect(app, "assignment");
    await app.back();

    await choose(app, "courses.new", "courses.newTranscript");
    await app.toggle("compose.giveStart").click();
    await inspect(app, "transcript-form");
    await app.button("compose.import.paste").click();
    await app.confirm("compose.import.take");
    await expect(app.text("compose.import.errors.empty")).toBeVisible();
    await inspectDialog(app, "paste");
    await importFile(app, LECTURE);
    await expect(app.text("compose.preview.heading")).toBeVisible();
    await inspect(app, "transcript");
    await app.button("compose.passage.correctNumber", { number: 1 }).click();
    await inspectDialog(app, "passage");
    await app.button("compose.name.action").click();
    await inspect(app, "name-choice");
    await app.row("Demo Student 2").click();
    await inspectDialog(app, "name");

    const student = await enterCourse(openApp, "Demo Student 2", TEST_COURSE, { language });
    await student.row("Derive the standard error.").click();
    await student.button("feedback.work.submit").click();
    await expect(student.text("compose.brief.isLate")).toBeVisible();
    await inspect(student, "submission");
  });

  test(`the teacher's tools are accessible in ${language}`, async ({ server, openApp }) => {
    await livedInClass(server);
    const app = await enterCourse(openApp, "Demo Teacher", TEST_COURSE, { language });
    await choose(app, "courses.menu", "courses.manage");
    await inspect(app, "manage");
    await app.button("teaching.members.addTeacher").click();
    await inspectDialog(app, "co-teacher");
    await app.button("teaching.members.removeName", { name: LONG_NAME }).click();
    await inspect(app, "remove-member");
    await app.confirm("teaching.members.remove");
    await app.button("teaching.code.close").click();
    await app.confirm("teaching.code.close");
    await expect(app.text("teaching.code.closed")).toBeVisible();
    await inspect(app, "manage-closed");
    await app.back();

    await choose(app, "courses.menu", "courses.questions");
    await app.button("feedback.menu.open").click();
    await inspectDialog(app, "post-menu");
    await app.button("feedback.item.reply").click();
    await inspect(app, "questions");
    await app.back();

    await openCard(app, "Derive the standard error.");
    await inspect(app, "item-assignment-teacher");
    await app.button("feedback.item.roster").click();
    await inspect(app, "roster");
    await app.button("teaching.extension.forName", { name: LONG_NAME }).click();
    await inspectDialog(app, "extension");
    await app.row(/^Demo Student 1/).click();
    await inspect(app, "review");
    await app.button("teaching.review.next").click();
    await expect(app.text("teaching.review.nothing")).toBeVisible();
    await inspect(app, "review-nothing");
  });
}
