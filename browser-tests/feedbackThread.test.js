import { cards, chooseAction, createCourseOn, DEMO_COURSE, enterCourse, TEST_COURSE, writeComment } from "./support/course.js";
import { expect, test } from "./support/fixtures.js";

async function fill(course, from, to) {
  for (let number = from; number <= to; number++)
    await course.comment(course.students[1], null, `Note ${number}. ${"More words. ".repeat(number % 9)}`);
}

/** Turns the wheel until the card is on screen. */
async function scrollTo(app, words, step) {
  await app.page.mouse.move(200, 400);
  await expect(async () => {
    await app.page.mouse.wheel(0, step);
    await expect(cards(app, words)).toBeInViewport({ timeout: 150 });
  }).toPass({ intervals: [0], timeout: 120_000 });
}

test("the thread opens at the first new post, holds still when more arrive, and pages back to its start", async ({ openApp, server }) => {
  const course = await createCourseOn(server);
  await fill(course, 1, 120);
  const { position } = (await course.thread(course.teacher))[99];
  await course.data(course.students[0], "markRead", { body: { position } });
  const app = await enterCourse(openApp, "Demo Student 1", /Test course.*20 new/);

  await expect(app.text("courses.thread.new")).toBeInViewport();
  await expect(cards(app, "Note 101.")).toBeInViewport({ ratio: 1 });
  await expect(app.button("courses.thread.newBelow")).toBeVisible();
  const { y } = await cards(app, "Note 101.").boundingBox();
  await fill(course, 121, 123);
  const second = (await course.thread(course.teacher))[101];
  await course.edit(course.students[1], second, { body: "Note 102, corrected" });
  await expect(cards(app, "Note 102, corrected")).toBeVisible();
  expect((await cards(app, "Note 101.").boundingBox()).y).toBeCloseTo(y, -0.5);

  await app.button("courses.thread.newBelow").click();
  await expect(cards(app, "Note 123.")).toBeInViewport();
  await fill(course, 124, 125);
  await expect(cards(app, "Note 125.")).toBeInViewport();

  await scrollTo(app, "Note 1.", -3000);
  expect(await cards(app, "Note").count()).toBeLessThan(40);
  await writeComment(app, "My own note");
  await expect(cards(app, "My own note")).toBeInViewport();

  await chooseAction(app, "My own note", "common.edit");
  await app.field("feedback.composer.edit").fill("Edited during a rush");
  await fill(course, 126, 150);
  await expect(cards(app, "Note 150.")).toBeInViewport();
  await expect(app.field("feedback.composer.edit")).toHaveValue("Edited during a rush");
  await app.confirm("common.save");
  await app.back();
  await expect(app.row(TEST_COURSE)).not.toContainText("new");
});

test("filters narrow the thread, and a search marks its hits and opens a passage", async ({ openApp }) => {
  const app = await enterCourse(openApp, "Demo Student 1", DEMO_COURSE);
  await app.radio("courses.thread.filters.assignment").click();
  await expect(cards(app, "")).toHaveText([/Mean or median\?/, /Measure something ten times/]);

  await app.button("courses.search.open").click();
  await app.field("courses.search.open").fill("OUTLI");
  await expect(cards(app, "leave out the 1,400").getByTestId("hit")).toHaveText("outli");
  await app.field("courses.search.open").fill("cross term vanishes");
  const passage = cards(app, "If a step went too fast")
    .getByRole("button", { name: /^\d+:\d\d · Demo/ })
    .first();
  await expect(passage.getByTestId("hit").first()).toBeVisible();
  await passage.click();
  await expect(app.field("courses.search.open")).toBeHidden();
  await expect(app.words(/cross term vanishes/).first()).toBeInViewport();
});

test("the thread keeps its place behind another screen, also when posts arrive meanwhile", async ({ openApp, server }) => {
  const course = await createCourseOn(server);
  await fill(course, 1, 70);
  const app = await enterCourse(openApp, "Demo Student 1", TEST_COURSE);
  await expect(cards(app, "Note 70.")).toBeInViewport();
  await scrollTo(app, "Note 55.", -300);
  const body = cards(app, "Note 55.").getByRole("button").first();
  await body.hover();
  const { y } = await cards(app, "Note 55.").boundingBox();

  await body.click();
  await expect(app.text("feedback.item.conversation")).toBeVisible();
  await fill(course, 71, 73);
  await writeComment(app, "My reply", "feedback.composer.reply");
  await expect(app.text("feedback.delivery.sent")).toBeVisible();
  await app.back();
  await expect(cards(app, "Note 55.").first()).toContainText(app.t("feedback.item.replies", { count: 1 }));
  await expect.poll(async () => (await cards(app, "Note 55.").first().boundingBox()).y).toBeCloseTo(y, -1);
});
