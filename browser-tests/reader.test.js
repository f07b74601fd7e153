import { cards, createCourseOn, enterCourse, openCard, setOffline, TEST_COURSE, writeComment } from "./support/course.js";
import { expect, test } from "./support/fixtures.js";
import * as reader from "./support/reader.js";
import { register } from "./support/signIn.js";
import { openCourse } from "./support/teaching.js";

const { expectAtTop, markedRow, openReader, passageRow, questionOn, reading, searchFor, strip, tapStrip, transcriptOf, unevenPassages } = reader;

async function classWith(server, passages) {
  const course = await createCourseOn(server, ["Demo Student 1", "Demo Student 2"]);
  return { course, item: await course.post(course.teacher, transcriptOf(passages)) };
}
const asStudent = (openApp) => enterCourse(openApp, "Demo Student 1", TEST_COURSE, { width: 320, height: 568 });

test("in a text at the size limit, search and the strip land exactly, and few rows are drawn", async ({ server, openApp }) => {
  const passages = unevenPassages(920);
  for (const index of [3, 411, 918, 919]) passages[index].text += " Prüfungsangst.";
  passages[702].text += " Prüfungsangst <img src=x onerror=alert(1)> <b>bold</b> &amp;";
  await classWith(server, passages);
  const app = await asStudent(openApp);
  await openReader(app);

  await searchFor(app, "pruefung");
  for (const [number, index] of [3, 411, 702, 918, 919, 3].entries()) {
    await expect(markedRow(app)).toContainText(`Part ${index}.`);
    await expect(app.text("reader.search.hit", { number: (number % 5) + 1, total: 5 })).toBeVisible();
    await expect(markedRow(app).getByTestId("hit")).toHaveText("Prüfung");
    await expect(markedRow(app).getByTestId("hit")).toBeInViewport({ ratio: 0.9 });
    if (index === 702) await expect(markedRow(app)).toContainText("<img src=x onerror=alert(1)> <b>bold</b> &amp;");
    await app.button("reader.search.next").click();
  }
  await app.button("reader.search.previous").click();
  await expectAtTop(app, passageRow(app, "Part 3."));
  await app.field("reader.search.field").fill("nowhere");
  await expect(app.text("reader.search.none")).toBeVisible();
  await app.button("reader.search.close").click();

  for (const share of [0.9, 0.1, 0.62, 0.6, 0.35]) {
    await tapStrip(app, share);
    await expect.poll(async () => Math.abs((await strip(app).getAttribute("aria-valuenow")) - share * 920)).toBeLessThan(6);
    await expectAtTop(app, markedRow(app));
    await expect(markedRow(app)).toContainText(`Part ${await strip(app).getAttribute("aria-valuenow")}.`);
  }
  expect(await reading(app).getByTestId("passage").count()).toBeLessThan(50);
});

test("on a laptop, the opening stands in the text's column", async ({ server, openApp }) => {
  await classWith(server, unevenPassages(3));
  const app = await enterCourse(openApp, "Demo Student 1", TEST_COURSE, { width: 1280 });
  await openReader(app);
  const leftOf = async (text) => (await text.boundingBox()).x;
  expect(await leftOf(app.text("reader.hint"))).toBe(await leftOf(app.words(/^Part 0\.$/)));
});

test("behind another screen the rows keep their height, which the list measures, and can't be reached", async ({ server, openApp }) => {
  await classWith(server, unevenPassages(200));
  const app = await asStudent(openApp);
  await openReader(app);
  const row = await passageRow(app, "Part 0.").elementHandle();
  const { height } = await row.boundingBox();
  await passageRow(app, "Part 0.").getByRole("button").click();
  await expect(app.field("feedback.composer.comment")).toBeVisible();

  const behind = await row.evaluate((element) => {
    element.querySelector("[role=button]").focus();
    return { height: element.getBoundingClientRect().height, takesFocus: element.contains(document.activeElement) };
  });
  expect(behind).toEqual({ height, takesFocus: false });
});

test("the place is remembered, and a text that was opened can be read and asked about offline", async ({ server, openApp }) => {
  const { course } = await classWith(server, unevenPassages(200));
  await course.post(course.teacher, transcriptOf(unevenPassages(2), { title: "Week 4" }));
  const app = await asStudent(openApp);
  await openReader(app);
  await passageRow(app, "Part 0.").hover();
  await app.page.mouse.wheel(0, 9000);
  await expect.poll(async () => Number(await strip(app).getAttribute("aria-valuenow"))).toBeGreaterThan(10);
  await app.page.waitForTimeout(1000);
  const index = await strip(app).getAttribute("aria-valuenow");
  await app.back();
  await expect(cards(app, "Week 4")).toBeVisible();

  await app.page.reload();
  await openCourse(app);
  await setOffline(app, true);
  await openReader(app, "Week 4");
  await expect(app.text("reader.notOnDevice.title")).toBeVisible();
  await app.back();
  await openReader(app);
  const row = passageRow(app, `Part ${index}.`);
  await expectAtTop(app, row);
  await row.getByRole("button").click();
  await writeComment(app, "Asked in the tunnel");
  await expect(app.text("feedback.delivery.pending.create")).toBeInViewport();
  await app.back();
  await expectAtTop(app, row);
  await expect(row.getByRole("button")).toHaveAccessibleName(/^1 comment/);
  await setOffline(app, false);
  await expect
    .poll(async () => (await course.thread(course.teacher)).at(-1))
    .toMatchObject({ body: "Asked in the tunnel", passage: { id: `p${index}` } });
});

test("an edit never moves a comment, and a quote and the strip lead to its passage without times", async ({ server, openApp }) => {
  const passages = unevenPassages(60, { timed: false });
  const { course, item } = await classWith(server, passages);
  for (const index of [10, 40, 41]) await course.post(course.students[1], questionOn(item, passages[index], `About part ${index}`));
  const edited = passages.slice(11).map((passage) => (passage.id === "p41" ? { ...passage, text: "Corrected words." } : passage));
  await course.edit(course.teacher, item, transcriptOf(edited));

  const app = await enterCourse(openApp, "Demo Teacher", TEST_COURSE);
  await expect(cards(app, "About part 10")).toContainText(app.t("feedback.quote.removed"));
  await app.row("Part 40.").click();
  await expect(markedRow(app)).toContainText("Part 40.");
  await expectAtTop(app, markedRow(app));
  await expect(markedRow(app).getByRole("button")).toHaveAccessibleName("1 comment on Passage 30");

  await app.row(app.t("reader.stuck.title")).click();
  await expect(app.page.getByRole("dialog").getByRole("button", { name: /1 question/ })).toHaveText([/Part 40\./, /Corrected words/]);
  await app.row("Corrected words.").click();
  await expectAtTop(app, passageRow(app, "Corrected words."));
  await markedRow(app).getByRole("button").click();
  await expect(cards(app, "About part 41").last()).toContainText(new RegExp(`Part 41\\..*${app.t("feedback.quote.changed")}`, "s"));
});

test("without a recording, a student has neither a stress curve nor the strip of questions", async ({ server, openApp }) => {
  const course = await createCourseOn(server, ["Demo Student 1"]);
  await course.post(course.teacher, transcriptOf(unevenPassages(5), { startsAt: "2027-01-04T09:15:00Z" }));
  const app = await asStudent(openApp);
  await openReader(app);
  await expect(strip(app)).toHaveAttribute("aria-valuetext", "0:00 of 1:39");
  await expect(app.words(/stress|got stuck/i)).toHaveCount(0);
});

test("a teacher comments on a passage of a submission, and only its student is told", async ({ server, openApp }) => {
  const course = await createCourseOn(server, ["Demo Student 1", "Demo Student 2"]);
  const assignment = await course.post(course.teacher, { kind: "assignment", title: "Interview" });
  await course.post(course.students[0], { kind: "submission", parentId: assignment.id, body: "My interview", passages: unevenPassages(3) });
  const app = await enterCourse(openApp, "Demo Teacher", TEST_COURSE);
  await openCard(app, "My interview");
  await app.button("feedback.item.read").click();
  await expect(strip(app)).toBeVisible();
  await expect(app.text("reader.stuck.title")).toHaveCount(0);
  await app.button("reader.comment", { place: "0:20" }).click();
  await writeComment(app, "A good question here", "feedback.composer.reply");

  const newestFor = async (student) => (await course.thread(student)).at(-1);
  await expect.poll(() => newestFor(course.students[0])).toMatchObject({ visibility: "teachers", passage: { id: "p1" } });
  expect(await newestFor(course.students[1])).toMatchObject({ kind: "assignment" });
});

test.describe("outside the demo, where the web build has no ring", () => {
  test.use({ demo: false });

  test("even a lecture named like the demo's is only text", async ({ server, openApp }) => {
    const course = await createCourseOn(server, []);
    const title = "Variance and standard error";
    await course.post(course.teacher, transcriptOf(unevenPassages(5), { title, startsAt: "2027-01-04T09:15:00Z" }));
    const app = await openApp();
    await register(app, { code: course.joinCode, name: "Test Student", username: "test-student", password: "a long test passphrase" });
    await openCourse(app);
    await openReader(app, title);
    await expect(passageRow(app, "Part 0.")).toBeVisible();
    await expect(app.words(/stress/i)).toHaveCount(0);
  });
});
