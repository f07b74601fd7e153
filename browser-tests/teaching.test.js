import { readFile } from "node:fs/promises";
import { createCourseOn, enterCourse, TEST_COURSE } from "./support/course.js";
import { expect, test } from "./support/fixtures.js";
import { addColleague, choose, openRoster } from "./support/teaching.js";

const HOUR = 3_600_000;
const NAMES = ["Student A", "Student B", "Student C", "Student Ö"];
const filter = (app, name, number) => app.radio(`teaching.filters.${name}`, { number });
const heading = (app, name) => app.page.getByRole("heading", { name, exact: true });

/** A is on time, B has resubmitted late, C is late and Ö is missing. */
async function classWithWork(server) {
  const course = await createCourseOn(server, NAMES);
  const [a, b, c] = course.students;
  const assignment = await course.post(course.teacher, { kind: "assignment", title: "Sheet 1", dueAt: new Date(Date.now() + HOUR).toISOString() });
  const submit = (student, body) => course.post(student, { kind: "submission", parentId: assignment.id, body });
  await submit(a, "Answer of A");
  await submit(b, "First try of B");
  await server.advanceClock(2 * HOUR);
  await submit(b, "Second try of B");
  await submit(c, "Answer of C");
  return { ...course, submit };
}

async function reply(app, words) {
  await app.field("feedback.composer.reply").fill(words);
  await expect(app.button("feedback.composer.send")).toBeEnabled();
  await app.page.keyboard.press("Control+Enter");
}

test("a teacher filters the roster, and replies to one student after the other", async ({ server, openApp }) => {
  const course = await classWithWork(server);
  const [a, b, c] = course.students;
  const app = await enterCourse(openApp, "Demo Teacher", TEST_COURSE);
  await openRoster(app, /Sheet 1.*Due/);
  for (const [name, number] of Object.entries({ all: 4, submitted: 1, unanswered: 3, missing: 1 })) await filter(app, name, number).click();
  await expect(app.row(/^Student/)).toHaveText([/Student Ö/]);
  await filter(app, "late", 2).click();
  await expect(app.row(/^Student/)).toHaveText([/Student B.*2 versions/, /Student C/]);

  await app.row(/^Student B/).click();
  await app.radio("feedback.tags.version", { version: 1 }).click();
  await expect(app.page.getByRole("main").getByTestId("item")).toContainText("First try of B");
  await app.radio("feedback.tags.version", { version: 2 }).click();
  await expect(app.page.getByRole("main").getByTestId("item")).toContainText("Second try of B");
  await reply(app, "Better, B.");
  await expect(heading(app, "Student C")).toBeVisible();

  await app.field("feedback.composer.reply").fill("Fine, C.");
  await course.submit(c, "Afterthought of C");
  await expect(app.text("teaching.review.newer")).toBeVisible();
  await expect(app.field("feedback.composer.reply")).toHaveValue("Fine, C.");
  await app.button("feedback.composer.send").click();
  await app.button("teaching.review.toList").click();
  await filter(app, "unanswered", 2).click();
  await expect(app.row(/^Student/)).toHaveText([/Student A/, /Student C/]);

  const repliesSeenBy = async (student) => (await course.thread(student)).filter(({ kind }) => kind === "comment").map(({ body }) => body);
  await expect.poll(() => Promise.all([a, b, c].map(repliesSeenBy))).toEqual([[], ["Better, B."], ["Fine, C."]]);
});

test("extensions change who is late, can be taken back, and reach the CSV", async ({ server, openApp }) => {
  await classWithWork(server);
  const app = await enterCourse(openApp, "Demo Teacher", TEST_COURSE);
  const date = app.page.getByLabel(app.t("common.dateOf", { label: app.t("teaching.extension.newDeadline") }));
  await openRoster(app, /Sheet 1.*Due/);

  await app.button("teaching.extension.forAll").click();
  await app.confirm("teaching.extension.grant");
  await expect(filter(app, "late", 0)).toBeVisible();
  await app.button("teaching.extension.forAll").click();
  await app.confirm("teaching.extension.takeBack");
  await expect(filter(app, "late", 2)).toBeVisible();

  await app.button("teaching.extension.forName", { name: "Student C" }).click();
  await date.fill("2020-01-15");
  await expect(app.button("teaching.extension.grant")).toBeDisabled();
  await date.fill("2040-01-15");
  await app.confirm("teaching.extension.grant");
  await filter(app, "late", 1).click();

  const [download] = await Promise.all([app.page.waitForEvent("download"), app.button("teaching.exportCsv").click()]);
  expect(download.suggestedFilename()).toMatch(/^roster-Sheet-1-[\d-]{10}\.csv$/);
  const lines = (await readFile(await download.path(), "utf8")).trimEnd().split(/\r?\n/);
  const rows = lines.map((line) => line.split(","));
  expect(rows.map(([name, , state, , extended, versions]) => [name, state, extended, versions].join())).toEqual([
    "\ufeffname,state,extended,versions",
    "Student A,submitted,no,1",
    "Student B,late,no,2",
    "Student C,submitted,yes,1",
    "Student Ö,missing,no,0",
  ]);
  expect(rows[3][3]).toBe("2040-01-15T23:59:00+01:00");
});

test("a teacher renames the course, renews and closes its code, and manages 300 members", async ({ server, openApp }) => {
  const course = await createCourseOn(server, ["Student Ölig", ...Array.from({ length: 299 }, (_, index) => `Student ${index}`)]);
  const [newcomer, colleague] = [await server.createUser({ role: "student", name: "Newcomer" }), await addColleague(server)];
  const app = await enterCourse(openApp, "Demo Teacher", TEST_COURSE);
  const join = (user, code) => course.data(user, "joinCourse", { body: { code } });
  const code = app.words(/^\w{4}-\w{4}$/);
  await choose(app, "courses.menu", "courses.manage");
  await expect(app.words("300 students · 1 teacher")).toBeVisible();
  expect(await app.row(/^Remove Student/).count()).toBeLessThan(100);

  const first = await code.innerText();
  expect(first).toBe(course.joinCode);
  await app.button("teaching.code.renew").click();
  await app.confirm("teaching.code.renew");
  await expect(code).not.toHaveText(first);
  const second = await code.innerText();
  await expect(join(newcomer, first)).rejects.toThrow(/joinCourse/);
  await join(newcomer, second);
  await app.button("teaching.code.close").click();
  await app.confirm("teaching.code.close");
  await expect(app.text("teaching.code.closed")).toBeVisible();
  await expect(join(colleague, second)).rejects.toThrow(/joinCourse/);

  await app.field("teaching.findPerson").fill("oelig");
  await app.button("teaching.members.removeName", { name: "Student Ölig" }).click();
  await app.confirm("teaching.members.remove");
  await expect(app.text("teaching.members.removed")).toBeVisible();
  await expect(course.thread(course.students[0])).rejects.toThrow(/listItems/);
  await app.button("teaching.members.readmitName", { name: "Student Ölig" }).click();
  await expect(app.text("teaching.members.removed")).toBeHidden();
  expect(await course.thread(course.students[0])).toEqual([]);

  await app.button("teaching.members.addTeacher").click();
  await app.page.getByRole("radio", { name: "Second Teacher" }).click();
  await app.confirm("teaching.members.add");
  await expect(app.words("301 students · 2 teachers")).toBeVisible();
  await app.field("courses.name").fill("Statistics II");
  await app.button("teaching.rename").click();
  await expect.poll(() => course.data(colleague, "getCourse")).toMatchObject({ title: "Statistics II", role: "teacher" });
});

test("open questions come most shared first, and are answered and marked", async ({ server, openApp }) => {
  const course = await createCourseOn(server, NAMES);
  const [a, b, c] = course.students;
  await course.post(a, { kind: "comment", body: "Asked by one" });
  const shared = await course.post(b, { kind: "comment", body: "Asked by two" });
  await course.set(c, "setMeToo", shared);
  const app = await enterCourse(openApp, "Demo Teacher", TEST_COURSE);
  const questions = app.row(/Asked by/);
  await choose(app, "courses.menu", "courses.questions");
  await expect(questions).toHaveText([/by two/, /by one/]);

  await app.button("feedback.item.reply").first().click();
  await reply(app, "Because of the mean.");
  await expect.poll(async () => (await course.thread(a)).at(-1)).toMatchObject({ parentId: shared.id, body: "Because of the mean." });
  await app.button("teaching.questions.markAnswered").first().click();
  await expect(questions).toHaveText([/by one/]);
  await app.button("common.undo").click();
  await expect(questions).toHaveText([/by two/, /by one/]);
});
