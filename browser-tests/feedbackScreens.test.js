import { cards, DEMO_COURSE, enterCourse, openCard, setOffline, writeComment } from "./support/course.js";
import { expect, test } from "./support/fixtures.js";
import { inspect } from "./support/inspect.js";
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
    await app.openTab("Settings");
    await app.row("Demo Teacher").click();
    await inspect(app, "account");
  });
}
