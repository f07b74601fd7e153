import { cards, createCourseOn, enterCourse, openCard, setOffline, TEST_COURSE, writeComment } from "./support/course.js";
import { expect, test } from "./support/fixtures.js";
import { choose } from "./support/teaching.js";

const PAGES = "One more step of the argument.\n".repeat(80);

test("long texts push neither the deadline, the receipt nor a sent reply out of sight", async ({ server, openApp }) => {
  const course = await createCourseOn(server, ["Demo Student 1"]);
  await course.assign({ title: "Essay", body: PAGES, dueAt: "2040-03-05T09:00:00Z" });
  const student = await enterCourse(openApp, "Demo Student 1", TEST_COURSE);
  await openCard(student, "Essay");
  await expect(student.text("feedback.work.title")).toBeVisible();
  await expect(student.words(/^Due .*2040/)).toBeInViewport();
  await student.button("feedback.work.submit").click();
  await student.field("compose.body.submission").fill(PAGES);
  await setOffline(student, true);
  await student.button("compose.submit").click();
  await expect(student.text("feedback.work.waiting.create")).toBeInViewport();
  await setOffline(student, false);
  await expect(student.words(/^Received/)).toBeInViewport();

  const teacher = await enterCourse(openApp, "Demo Teacher", TEST_COURSE);
  await openCard(teacher, "Essay");
  await expect(teacher.button("feedback.item.roster")).toBeInViewport();
  await teacher.button("feedback.item.roster").click();
  await teacher.row(/^Demo Student 1/).click();
  await writeComment(teacher, "Well argued.", "feedback.composer.reply");
  await expect(cards(teacher, "Well argued.")).toBeInViewport();
  await expect(teacher.text("teaching.review.finished")).toBeInViewport();
});

test("the browser's Back goes back one screen, keeps a draft, and asks about unsaved input", async ({ server, openApp }) => {
  await createCourseOn(server);
  const app = await enterCourse(openApp, "Demo Teacher", TEST_COURSE, { width: 1280 });
  await choose(app, "courses.new", "courses.newAssignment");
  await app.field("compose.title").fill("Sheet 1");
  await app.page.goBack();
  await choose(app, "courses.new", "courses.newAssignment");
  await expect(app.field("compose.title")).toHaveValue("Sheet 1");
  await app.back();

  await choose(app, "courses.menu", "courses.manage");
  await app.field("courses.name").fill("Another title");
  await app.page.goBack();
  await expect(app.text("common.discard.title")).toBeFocused();
  await app.confirm("common.discard.keep");
  await expect(app.field("courses.name")).toHaveValue("Another title");
  await app.page.goBack();
  await app.confirm("common.discard.confirm");
  await expect(app.page).toHaveURL(/screen=1$/);
  await app.page.goBack();
  await app.row(TEST_COURSE).click();

  await choose(app, "courses.menu", "courses.manage");
  await expect(app.page).toHaveURL(/screen=2$/);
  await app.page.reload();
  await expect(app.text("courses.title")).toBeVisible();
  await app.page.goBack();
  await app.row(TEST_COURSE).click();
  await expect(app.button("courses.menu")).toBeVisible();
  await app.page.goBack();
  await expect(app.text("courses.title")).toBeVisible();
});
