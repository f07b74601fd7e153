import { cards, chooseAction, createCourseOn, enterCourse, openCard, setOffline, TEST_COURSE, writeComment } from "./support/course.js";
import { expect, test } from "./support/fixtures.js";
import { register, signIn } from "./support/signIn.js";

async function postAssignment(teacher, title) {
  await teacher.button("courses.new").click();
  await teacher.confirm("courses.newAssignment");
  await teacher.field("compose.title").fill(title);
  await teacher.button("compose.post").click();
}

test("acceptance 8: signed out, Feedback asks for a sign-in and loads no courses", async ({ openApp }) => {
  const app = await openApp();
  const requests = [];
  app.page.on("request", (request) => requests.push(new URL(request.url()).pathname));
  await app.openTab("Feedback");
  await expect(app.text("feedback.signInNeeded")).toBeVisible();
  await expect(app.button("account.signIn")).toBeVisible();
  await expect(app.words("(demo)")).toHaveCount(0);
  expect(requests.filter((path) => path.startsWith("/courses"))).toEqual([]);

  await signIn(app, "Demo Student 1");
  await expect(app.row("(demo)")).toBeVisible();
  expect(requests).toContain("/courses");
});

test("acceptance 9: an assignment posted offline is pending, then sent, and a student sees it", async ({ openApp, server }) => {
  await createCourseOn(server);
  const student = await enterCourse(openApp, "Demo Student 1", TEST_COURSE);
  const teacher = await enterCourse(openApp, "Demo Teacher", TEST_COURSE);
  await expect(teacher.text("courses.thread.empty")).toBeVisible();

  await setOffline(teacher, true);
  await expect(teacher.text("feedback.offline")).toBeVisible();
  await postAssignment(teacher, "Read chapter 3");
  await expect(cards(teacher, "Read chapter 3")).toContainText("Pending");
  await expect(student.text("courses.thread.empty")).toBeVisible();

  await setOffline(teacher, false);
  await expect(cards(teacher, "Read chapter 3")).toContainText("Sent");
  await expect(cards(teacher, "Read chapter 3")).not.toContainText("Pending");
  await expect(cards(student, "Read chapter 3")).toContainText("Demo Teacher");
});

test.describe("on a real server", () => {
  test.use({ demo: false });

  test("from the operator's invitation to the teacher's reply", async ({ openApp, server }) => {
    const password = "a long test passphrase";
    const code = new URL((await server.operator("invite-teacher")).match(/http\S+/)[0]).searchParams.get("code");
    const teacher = await openApp({ width: 1280 });
    await register(teacher, { code, name: "Test Teacher", username: "test-teacher", password });
    await teacher.button("courses.create").click();
    await teacher.field("courses.name").fill("Statistik für Prüflinge");
    await teacher.page.keyboard.press("Enter");
    const [joinCode] = (await teacher.words(/code \w{4}-\w{4}/).innerText()).match(/\w{4}-\w{4}/);
    await postAssignment(teacher, "Explain the median");

    const student = await openApp();
    await register(student, { code: joinCode, name: "Test Student", username: "test-student", password });
    await student.row("Statistik für Prüflinge").click();
    await openCard(student, "Explain the median");
    await student.button("feedback.work.submit").click();
    await student.field("compose.body.submission").fill("It is the middle value.");
    await student.button("compose.submit").click();
    await expect(cards(student, "It is the middle value.")).toContainText(/Received \w/);

    await openCard(teacher, "It is the middle value.");
    await expect(teacher.text("feedback.audience.studentAndTeachers", { name: "Test Student" })).toBeVisible();
    await teacher.field("feedback.composer.reply").fill("And with an even count?");
    await teacher.page.keyboard.press("Control+Enter");

    await cards(student, "And with an even count?").getByRole("button", { name: "Reply" }).click();
    await expect(student.text("feedback.audience.youAndTeachers")).toBeVisible();
    await writeComment(student, "The mean of the two.", "feedback.composer.reply");
    await expect(cards(teacher, "The mean of the two.")).toContainText("Private");

    await student.back();
    await expect(cards(student, "Explain the median").first()).toContainText("Submitted");
    await student.button("courses.menu").click();
    await student.confirm("courses.leave");
    await student.confirm("courses.leave");
    await student.button("courses.join").click();
    await student.field("courses.code").fill("2222-2222");
    await student.confirm("courses.joinConfirm");
    await expect(student.text("errors.join_code_unknown")).toBeVisible();
    await student.field("courses.code").fill(` ${joinCode.toLowerCase().replace("-", " ")}`);
    await student.confirm("courses.joinConfirm");
    await expect(cards(student, "The mean of the two.")).toBeVisible();

    await student.back();
    await student.openTab("Settings");
    await student.row("Test Student").click();
    await student.button("account.signOut").click();
    await student.confirm("account.signOut");
    await signIn(student, { username: "test-student", password }, { here: true });
    await expect(student.words("test-student")).toBeVisible();
  });
});

test("a classmate's post, edit and deletion appear while the thread is open, as text and without the hidden name", async ({ openApp, server }) => {
  await createCourseOn(server);
  const author = await enterCourse(openApp, "Demo Student 1", TEST_COURSE);
  const classmate = await enterCourse(openApp, "Demo Student 2", TEST_COURSE);
  const markup = '<b>Why</b> <img src="x"> **n − 1** &amp; %{name}?';

  await author.field("feedback.composer.comment").fill(markup);
  await author.button("feedback.audience.course").click();
  await author.page.getByRole("radio", { name: author.t("feedback.audience.choices.anonymous") }).click();
  await author.button("feedback.composer.send").click();
  await expect(author.button("feedback.audience.anonymous")).toBeVisible();
  await expect(cards(classmate, markup)).toContainText("Name hidden");
  await expect(cards(classmate, markup).locator("b, img")).toHaveCount(0);
  await expect(classmate.words("Demo Student 1")).toHaveCount(0);

  await classmate.toggle("feedback.item.meToo").click();
  await expect(cards(author, markup)).toContainText("Me too · 1");
  await chooseAction(author, markup, "common.edit");
  await author.field("feedback.composer.edit").fill("Why n − 1?");
  await author.confirm("common.save");
  await expect(cards(classmate, "Why n − 1?")).toContainText("edited");

  await openCard(classmate, "Why n − 1?");
  await writeComment(classmate, "One value is used up.", "feedback.composer.reply");
  await expect(cards(author, "1 reply")).toBeVisible();
  await chooseAction(author, "1 reply", "common.delete");
  await author.confirm("common.delete");
  await expect(classmate.text("feedback.item.deleted.comment")).toBeVisible();
  await expect(classmate.words("Why n − 1?")).toHaveCount(0);
  await expect(cards(classmate, "One value is used up.")).toBeVisible();
});

test("a teacher pins, answers and hides a question", async ({ openApp, server }) => {
  const course = await createCourseOn(server);
  await course.comment(course.students[1], null, "Is there a resit?");
  const student = await enterCourse(openApp, "Demo Student 1", TEST_COURSE);
  const teacher = await enterCourse(openApp, "Demo Teacher", TEST_COURSE);
  await expect(cards(student, "resit")).toBeVisible();
  await expect(student.button("feedback.menu.open")).toHaveCount(0);

  await chooseAction(teacher, "resit", "feedback.menu.pinned.on");
  await expect(student.row("Pinned: Demo Student 2: Is there a resit?")).toBeVisible();
  await chooseAction(teacher, "resit", "feedback.menu.answered.on");
  await expect(cards(student, "resit")).toContainText("Answered");
  await chooseAction(teacher, "resit", "feedback.menu.hidden.on");
  await expect(student.words("resit")).toHaveCount(0);
  await expect(cards(teacher, "resit")).toContainText("Hidden from the course");
});

test("a draft and its audience survive a reload", async ({ openApp, server }) => {
  await createCourseOn(server);
  const app = await enterCourse(openApp, "Demo Student 1", TEST_COURSE);
  const words = "word ".repeat(800).trim();
  await app.field("feedback.composer.comment").fill(words);
  await app.button("feedback.audience.course").click();
  await app.radio("feedback.audience.choices.teachers").click();
  // The list of drafts reads what is stored, so the reload comes after the write.
  await app.button("courses.menu").click();
  await app.confirm("courses.unsent.title");
  await expect(app.words(words)).toBeVisible();

  await app.page.reload();
  await app.row(TEST_COURSE).click();
  await expect(app.field("feedback.composer.comment")).toHaveValue(words);
  await expect(app.button("feedback.audience.youAndTeachers")).toBeVisible();
  await app.button("feedback.composer.send").click();
  await expect(cards(app, "word word")).toContainText("Sent");
  await expect(app.field("feedback.composer.comment")).toHaveValue("");
});

test("refused posts keep their text, and can be retried, edited or discarded", async ({ openApp, server }) => {
  const course = await createCourseOn(server);
  const member = { userId: course.students[0].id };
  const app = await enterCourse(openApp, "Demo Student 1", TEST_COURSE);
  await expect(app.text("courses.thread.empty")).toBeVisible();
  await setOffline(app, true);
  for (const text of ["To retry", "To edit", "To discard"]) await writeComment(app, text);
  await course.data(course.teacher, "removeMember", member);
  await setOffline(app, false);
  await expect(app.text("courses.former")).toBeVisible();
  await expect(cards(app, "Failed to send")).toHaveCount(3);

  await course.data(course.teacher, "readmitMember", member);
  await app.back();
  await app.row(/Test course.*Demo Teacher.*3 failed/).click();
  await app.button("courses.unsent.failed", { count: 3 }).click();
  await expect(app.radio("courses.thread.filters.unsent")).toBeInViewport();
  const press = (words, key) =>
    cards(app, words)
      .getByRole("button", { name: app.t(key), exact: true })
      .click();
  await press("To retry", "common.retry");
  await press("To edit", "common.edit");
  await app.field("feedback.composer.edit").fill("Now edited");
  await app.confirm("common.save");
  await press("To discard", "common.discard.confirm");
  await app.confirm("common.discard.confirm");
  await expect(app.text("courses.unsent.none")).toBeVisible();
  expect((await course.thread(course.teacher)).map((item) => item.body)).toEqual(["To retry", "Now edited"]);
});

test("work written in time and delivered late shows the teacher both times", async ({ openApp, server }) => {
  const course = await createCourseOn(server);
  const at = (time) => `2040-03-05T${time}:00Z`;
  const assignment = await course.assign({ dueAt: at("09:00") });
  await server.setClock(at("10:15"));
  await course.submit(course.students[0], assignment, { body: "From the basement", writtenAt: at("08:30"), sentAt: at("10:15") });
  await server.setClock(Date.now());

  // Only now: a poll in 2040 would find the sign-in expired.
  const teacher = await enterCourse(openApp, "Demo Teacher", TEST_COURSE, { timezoneId: "Asia/Tokyo" });
  await openCard(teacher, "From the basement");
  await expect(cards(teacher, "From the basement")).toContainText(
    /Received late, Mon, 5 Mar 2040, 19:15.*Written Mon, 5 Mar 2040, 17:30.*Due .*18:00/s,
  );
});

test("a student sees their extension and what an edited submission said before, and resumes a draft", async ({ openApp, server }) => {
  const course = await createCourseOn(server);
  const [student] = course.students;
  const assignment = await course.assign({ dueAt: "2040-03-05T09:00:00Z" });
  await course.extend(assignment, student, "2040-03-07T09:00:00Z");
  await course.edit(student, await course.submit(student, assignment, { body: "First thought" }), { body: "Second thought" });
  const app = await enterCourse(openApp, "Demo Student 1", TEST_COURSE);
  await openCard(app, "Extended until Wed, 7 Mar 2040, 10:00");
  await app.button("feedback.work.showEarlier").click();
  await expect(cards(app, "Second thought")).toContainText("First thought");

  await app.button("feedback.work.resubmit").click();
  await app.field("compose.body.submission").fill("Third thought");
  await app.back();
  await app.back();
  await app.button("courses.menu").click();
  await app.confirm("courses.unsent.title");
  await app.button("courses.unsent.resume").click();
  await expect(app.field("compose.body.submission")).toHaveValue("Third thought");
  await app.button("compose.submit").click();
  await app.radio("courses.thread.filters.submission").click();
  await expect(cards(app, "Third thought")).toContainText("Version 2");
});

test("signing out warns of unsent work, which goes out when the account returns", async ({ openApp, server }) => {
  const course = await createCourseOn(server);
  const app = await enterCourse(openApp, "Demo Student 1", TEST_COURSE);
  await expect(app.text("courses.thread.empty")).toBeVisible();
  await setOffline(app, true);
  await writeComment(app, "Still waiting");
  await app.back();
  await app.openTab("Settings");
  await app.row("Demo Student 1").click();
  await app.button("account.signOut").click();
  await expect(app.page.getByRole("dialog")).toContainText("1 post is not sent yet");
  await app.confirm("account.signOut");

  await setOffline(app, false);
  await expect(app.text("account.offline")).toBeHidden();
  expect(await course.thread(course.teacher)).toEqual([]);
  await signIn(app, "Demo Student 1", { here: true });
  await expect.poll(async () => (await course.thread(course.teacher)).map((item) => item.body)).toEqual(["Still waiting"]);
});

test("an expired sign-in says that unsent work is kept, and signing in again sends it", async ({ openApp, server }) => {
  await createCourseOn(server);
  const app = await enterCourse(openApp, "Demo Student 1", TEST_COURSE);
  await expect(app.text("courses.thread.empty")).toBeVisible();
  await setOffline(app, true);
  await writeComment(app, "After the break");
  await server.advanceClock(100 * 24 * 3_600_000);
  await setOffline(app, false);
  await expect(app.text("account.workKept")).toBeVisible();

  await signIn(app, "Demo Student 1", { here: true });
  await expect(cards(app, "After the break")).toContainText("Sent");
});
