import { cards, chooseAction, createCourseOn, DEMO_COURSE, enterCourse, openCard, setOffline, TEST_COURSE, writeComment } from "./support/course.js";
import { expect, test } from "./support/fixtures.js";
import { inspect } from "./support/inspect.js";
import { inspectDialog } from "./support/inspectDialog.js";
import { signIn } from "./support/signIn.js";

for (const language of ["en", "de"]) {
  test(`a student's feedback screens are accessible in ${language}`, async ({ openApp }) => {
    const app = await openApp({ language, takePart: false });
    await inspect(app, "feedback-signed-out");
    await signIn(app, "Demo Student 2");
    await expect(app.row(DEMO_COURSE)).toBeVisible();
    await inspect(app, "courses");
    await app.button("courses.join").click();
    await app.confirm("courses.joinConfirm");
    await inspect(app, "join");
    await app.confirm("common.cancel");

    await app.row(DEMO_COURSE).click();
    await inspect(app, "thread");
    await app.button("courses.search.open").click();
    await inspect(app, "search-empty");
    await app.field("courses.search.open").fill("cross term");
    await expect(cards(app, "cross term").first()).toBeVisible();
    await inspect(app, "search");
    await app.back();
    await app.radio("courses.thread.filters.assignment").click();
    await openCard(app, "Mean or median?");
    await inspect(app, "item-assignment");
    await app.button("feedback.audience.course").click();
    await inspect(app, "audience");
  });

  test(`a teacher's thread and Account are accessible in ${language}`, async ({ openApp }) => {
    const app = await enterCourse(openApp, "Demo Teacher", DEMO_COURSE, { language });
    await expect(cards(app, "Ten climbs")).toBeVisible();
    await setOffline(app, true);
    await writeComment(app, "The room changes next week.");
    await inspect(app, "thread-teacher-offline");
    await app.button("courses.menu").click();
    await inspect(app, "course-menu");
    await app.confirm("common.close");
    await openCard(app, "Ten climbs");
    await inspect(app, "item-submission");
    await app.back();
    await app.back();
    await app.button("courses.create").click();
    await inspectDialog(app, "create-course");
    await app.openTab("Settings");
    await app.row("Demo Teacher").click();
    await inspect(app, "account");
  });

  test(`unsent, refused and vanished posts are accessible in ${language}`, async ({ server, openApp }) => {
    const course = await createCourseOn(server);
    const member = { userId: course.students[0].id };
    const app = await enterCourse(openApp, "Demo Student 1", TEST_COURSE, { language });
    await expect(app.text("courses.thread.empty")).toBeVisible();
    await inspect(app, "thread-empty");

    const question = await course.comment(course.students[1], null, "Is there a resit?");
    await openCard(app, "resit");
    await course.remove(course.students[1], question);
    await expect(app.text("feedback.item.gone")).toBeVisible();
    await inspect(app, "item-gone");
    await app.button("feedback.item.toCourse").click();

    await course.lecture([{ id: "p", text: "Spoken words." }]);
    await openCard(app, "Test lecture");
    await setOffline(app, true);
    await writeComment(app, "Will the slides be online?");
    await cards(app, "slides")
      .getByRole("button", { name: app.t("feedback.item.reply") })
      .click();
    await app.field("feedback.composer.reply").fill("And the data?");
    await inspect(app, "item-replying");
    await chooseAction(app, "slides", "common.edit");
    await inspectDialog(app, "edit-comment");
    await chooseAction(app, "slides", "common.delete");
    await inspectDialog(app, "delete-post");
    await app.button("feedback.item.read").click();
    await expect(app.text("reader.notOnDevice.title")).toBeVisible();
    await inspect(app, "reader-not-here");
    await app.back();
    await app.back();

    await course.data(course.teacher, "removeMember", member);
    await setOffline(app, false);
    await expect(app.text("courses.former")).toBeVisible();
    await expect(app.text("feedback.delivery.failed.create")).toBeVisible();
    await inspect(app, "former-course");
    await course.data(course.teacher, "readmitMember", member);
    await app.back();
    await app.row(/Test course.*Demo Teacher/).click();
    await app.button("courses.unsent.failed", { count: 1 }).click();
    await inspect(app, "unsent");
  });
}
