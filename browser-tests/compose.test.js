import { importFile } from "./support/compose.js";
import { createCourseOn, enterCourse, TEST_COURSE } from "./support/course.js";
import { expect, test } from "./support/fixtures.js";
import { choose } from "./support/teaching.js";

const file = (name, content) => ({ name, buffer: Buffer.from(content) });
const clockOf = (seconds) => new Date(seconds * 1000).toISOString().slice(11, 23);
const captions = (cues) =>
  `WEBVTT\n\n${cues.map(([speaker, text], index) => `${clockOf(30 * index)} --> ${clockOf(30 * index + 29)}\n<v ${speaker}>${text}\n`).join("\n")}`;
const LECTURE = captions([
  ["Demo Teacher", "Today: the standard terror. Alpha, you had a question?"],
  ["Student Alpha", "Why do we divide by n minus one?"],
  ["Student Beta", "Sorry, I was at the doctor's."],
  ["Demo Teacher", "Thank you, Student Alpha. The Alphabet has &lt;b&gt;nothing&lt;/b&gt; to do with it."],
]);
const newest = async (course) => (await course.thread(course.teacher)).at(-1);
const newestPassages = async (course) => (await course.data(course.teacher, "getPassages", { item: await newest(course) })).passages;

test("a transcript is imported, cleaned, kept over a restart and posted; an edit keeps its ids", async ({ server, openApp }) => {
  const course = await createCourseOn(server);
  const app = await enterCourse(openApp, "Demo Teacher", TEST_COURSE);
  await choose(app, "courses.new", "courses.newTranscript");
  await app.button("compose.post").click();
  await expect(app.text("compose.problems.required")).toBeVisible();
  await expect(app.text("compose.problems.noText")).toBeVisible();

  await app.field("compose.title").fill("Week 3");
  await app.page.getByLabel(app.t("compose.lectureDate")).fill("2026-10-26");
  await app.toggle("compose.giveStart").click();
  await app.page.getByLabel(app.t("compose.startTime"), { exact: true }).fill("14:15");
  await importFile(app, file("week3.vtt", LECTURE));
  await app.button("compose.passage.correctNumber", { number: 1 }).click();
  await app.field("compose.passage.text").fill("Today: the standard error. Alpha, you had a question?");
  await app.confirm("compose.passage.apply");
  await app.button("compose.passage.removeNumber", { number: 2 }).click();
  await app.button("common.undo").click();
  await app.field("compose.preview.find").fill("DOCTOR");
  await expect(app.text("compose.preview.found", { count: 1 })).toBeVisible();
  await app.button("compose.passage.removeNumber", { number: 3 }).click();
  await app.button("compose.name.action").click();
  await app.row("Student Alpha").click();
  await app.field("compose.name.replacement").fill("A student");
  await app.confirm("compose.name.replace");

  // Leaving and coming back reads the draft from the database, so it is stored by the time of the restart.
  await app.back();
  await choose(app, "courses.new", "courses.newTranscript");
  await expect(app.field("compose.title")).toHaveValue("Week 3");
  await app.page.reload();
  await app.row(TEST_COURSE).click();
  await choose(app, "courses.new", "courses.newTranscript");
  await expect(app.words("<b>nothing</b>")).toBeVisible();
  await app.button("compose.post").click();

  await expect.poll(() => newest(course)).toMatchObject({ title: "Week 3", lectureDate: "2026-10-26", startsAt: "2026-10-26T13:15:00.000Z" });
  const posted = await newestPassages(course);
  expect(posted.map(({ startMs, speaker, text }) => [startMs, speaker, text])).toEqual([
    [0, "Demo Teacher", "Today: the standard error. A student, you had a question?"],
    [30_000, "A student", "Why do we divide by n minus one?"],
    [90_000, "Demo Teacher", "Thank you, A student. The Alphabet has <b>nothing</b> to do with it."],
  ]);

  await choose(app, "feedback.menu.open", "common.edit");
  await app.button("compose.passage.removeNumber", { number: 1 }).click();
  await app.button("common.save").click();
  await expect.poll(() => newestPassages(course)).toEqual(posted.slice(1));
  await choose(app, "courses.new", "courses.newTranscript");
  await expect(app.field("compose.title")).toHaveValue("");
});

test("each bad file names its cause, and the draft stays", async ({ server, openApp }) => {
  await createCourseOn(server);
  const app = await enterCourse(openApp, "Demo Teacher", TEST_COURSE);
  await choose(app, "courses.new", "courses.newTranscript");
  await app.field("compose.title").fill("Week 3");
  await importFile(app, file("good.vtt", LECTURE));

  const cases = [
    ["empty", " \n"],
    ["tooLarge", Buffer.alloc(5 * 1024 * 1024 + 1, "a"), { limit: 5 }],
    ["tooLong", "Some words. ".repeat(40_000), { limit: "400,000" }],
    ["pdf", "%PDF-1.7\n"],
    ["word", "PK\x03\x04"],
    ["encoding", Buffer.from("Prüfung", "latin1")],
    ["brokenTimeLine", LECTURE.replace("00:00:59.000", "soon"), { line: 6 }],
  ];
  for (const [code, content, values] of cases) {
    await importFile(app, file(`${code}.vtt`, content));
    await expect(app.text("compose.import.fileFailed", { name: `${code}.vtt` })).toBeVisible();
    await expect(app.text(`compose.import.errors.${code}`, values)).toBeVisible();
    await expect(app.words("4 passages")).toBeVisible();
  }
  await expect(app.field("compose.title")).toHaveValue("Week 3");
});

test("a pasted lecture of 400,000 characters is offered as an import and arrives whole", async ({ server, openApp }) => {
  const course = await createCourseOn(server);
  const app = await enterCourse(openApp, "Demo Teacher", TEST_COURSE);
  const text = Array.from({ length: 13_000 }, (_, index) => `This is sentence number ${index}.`).join(" ");
  await choose(app, "courses.new", "courses.newTranscript");
  await app.field("compose.title").fill("Long");
  await app.field("compose.body.transcript").fill(LECTURE);
  await expect(app.text("compose.offer.captions")).toBeVisible();
  await app.button("compose.offer.accept").click();
  await app.button("common.undo").click();
  await expect(app.field("compose.body.transcript")).toHaveValue(LECTURE);

  await app.field("compose.body.transcript").fill(text);
  await expect(app.text("compose.offer.long")).toBeVisible();
  await app.button("compose.offer.accept").click();
  await expect(app.field("compose.body.transcript")).toHaveValue("");
  await expect(app.button("compose.passage.removeNumber", { number: 1 })).toBeInViewport();
  expect(await app.row(/^Remove passage/).count()).toBeLessThan(40);
  await app.field("compose.preview.find").fill("12999");
  await expect(app.words("This is sentence number 12999.")).toBeVisible();
  await app.button("compose.post").click();
  // Checking, storing and sending this much takes a busy machine a while.
  await expect(app.text("feedback.delivery.sent")).toBeInViewport({ timeout: 90_000 });
  expect(await newest(course)).toMatchObject({ title: "Long" });
  expect((await newestPassages(course)).map((passage) => passage.text).join(" ")).toBe(text);
});

test("an assignment is written with the keyboard, and edited while it is pending", async ({ server, openApp }) => {
  const course = await createCourseOn(server);
  const app = await enterCourse(openApp, "Demo Teacher", TEST_COURSE, { width: 1280 });
  await choose(app, "courses.new", "courses.newAssignment");
  await app.page.getByLabel(app.t("common.dateOf", { label: app.t("compose.due") })).fill("2040-07-01");
  await app.page.context().setOffline(true);
  await app.field("compose.title").fill("Sheet 1");
  await app.page.keyboard.press("Enter");
  await app.page.keyboard.type("Prove it.");
  await app.page.keyboard.press("Control+Enter");
  await expect(app.text("feedback.delivery.pending.create")).toBeVisible();

  await choose(app, "feedback.menu.open", "common.edit");
  await expect(app.field("compose.body.assignment")).toHaveValue("Prove it.");
  await app.field("compose.title").fill("Sheet 2");
  await app.button("common.save").click();
  await app.page.context().setOffline(false);
  await expect.poll(() => course.thread(course.teacher)).toMatchObject([{ title: "Sheet 2", body: "Prove it.", dueAt: "2040-07-01T21:59:00.000Z" }]);
});

test("a student submits a file, and is told that an edit after the deadline is late", async ({ server, openApp }) => {
  const course = await createCourseOn(server, ["Demo Student 1"]);
  const now = Date.now();
  await course.post(course.teacher, { kind: "assignment", title: "Interview", dueAt: new Date(now + 3_600_000).toISOString() });
  const app = await enterCourse(openApp, "Demo Student 1", TEST_COURSE, { now });
  await app.row("Interview").click();
  await app.button("feedback.work.submit").click();
  await expect(app.text("compose.brief.audience")).toBeVisible();
  await importFile(app, file("interview.SRT", "1\r\n00:00:01,000 --> 00:00:04,000\r\nPrüfungen machen mir Angst.\r\n"));
  await expect(app.words("Prüfungen machen mir Angst.")).toBeVisible();
  await app.button("compose.submit").click();
  await expect.poll(() => newest(course)).toMatchObject({ kind: "submission", late: false, preview: "Prüfungen machen mir Angst." });

  await server.advanceClock(2 * 3_600_000);
  await app.page.clock.setSystemTime(now + 2 * 3_600_000);
  await choose(app, "feedback.menu.open", "common.edit");
  await expect(app.text("compose.brief.editIsLate")).toBeVisible();
  await app.button("common.save").click();
  await choose(app, "feedback.menu.open", "common.edit");
  expect(await newest(course)).toMatchObject({ late: false });
  await app.field("compose.body.submission").fill("With a note.");
  await app.button("common.save").click();
  await expect.poll(() => newest(course)).toMatchObject({ body: "With a note.", late: true, passageCount: 1, version: 1, revision: 2 });
});

test("an edit that the server refuses as too old keeps its text, and goes out as a new version", async ({ server, openApp }) => {
  const course = await createCourseOn(server, ["Demo Student 1"]);
  const { id } = await course.post(course.teacher, { kind: "assignment", title: "Essay" });
  await course.post(course.students[0], { kind: "submission", parentId: id, body: "First", passages: [{ id: "p", text: "Imported" }] });
  const app = await enterCourse(openApp, "Demo Student 1", TEST_COURSE);
  await choose(app, "feedback.menu.open", "common.edit");
  await app.field("compose.body.submission").fill("Second");
  await server.advanceClock(25 * 3_600_000);
  await app.button("common.save").click();

  await app.button("common.edit").click();
  await expect(app.text("compose.editClosed")).toBeVisible();
  await expect(app.field("compose.body.submission")).toHaveValue("Second");
  await app.button("compose.submit").click();
  await expect
    .poll(() => course.thread(course.teacher))
    .toMatchObject([{ id }, { body: "First" }, { body: "Second", version: 2, preview: "Imported" }]);
  await expect(app.text("feedback.delivery.failed.edit")).toBeHidden();
});
