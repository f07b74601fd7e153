import { importFile } from "./support/compose.js";
import { cards, createCourseOn, enterCourse, setOffline, TEST_COURSE, writeComment } from "./support/course.js";
import { expect, test } from "./support/fixtures.js";
import { expectAtTop, markedRow, openReader, tapStrip } from "./support/reader.js";
import { loadExampleWeek } from "./support/ring.js";
import { signIn } from "./support/signIn.js";
import { choose, openCourse } from "./support/teaching.js";

const NOW = "2027-01-12T12:00:00Z";
test.use({ serverNow: NOW });

const clock = (seconds) => new Date(seconds * 1000).toISOString().slice(11, 23);
const cues = Array.from({ length: 90 }, (_, minute) => {
  const words = `This is minute ${minute}. ${"We go on with the variance. ".repeat(5 + (minute % 7) * 4)}`;
  return `${clock(minute * 60)} --> ${clock(minute * 60 + 59)}\n<v Demo Teacher>${words}`;
});
const FILE = { name: "lecture.vtt", buffer: Buffer.from(["WEBVTT", ...cues].join("\n\n")) };

test("a student in Tokyo asks at one of their peaks, and the teacher in New York finds it on the strip", async ({ server, openApp }) => {
  const course = await createCourseOn(server, ["Demo Student 1"]);
  const teacher = await enterCourse(openApp, "Demo Teacher", TEST_COURSE, { timezoneId: "America/New_York", now: NOW, width: 1280 });
  await choose(teacher, "courses.new", "courses.newTranscript");
  await setOffline(teacher, true);
  await teacher.field("compose.title").fill("Week 3");
  // The example recording starts on the 11th at 10:15 in Tokyo, and peaks in the minutes 22, 47 and 71.
  await teacher.page.getByLabel(teacher.t("compose.lectureDate")).fill("2027-01-10");
  await teacher.toggle("compose.giveStart").click();
  await teacher.page.getByLabel(teacher.t("compose.startTime"), { exact: true }).fill("20:15");
  await importFile(teacher, FILE);
  await expect(teacher.words("This is minute 0.")).toBeVisible();
  await teacher.button("compose.post").click();
  await expect(teacher.text("feedback.delivery.pending.create")).toBeVisible();
  expect(await course.thread(course.teacher)).toEqual([]);
  await setOffline(teacher, false);
  await expect(teacher.text("feedback.delivery.sent")).toBeVisible();

  const student = await openApp({ timezoneId: "Asia/Tokyo", now: NOW });
  await loadExampleWeek(student);
  await signIn(student, "Demo Student 1");
  await openCourse(student);
  const requests = [];
  student.page.context().on("request", (request) => requests.push(request));
  await openReader(student);
  await student.row(student.t("reader.stress.title")).click();
  const drawer = student.page.getByRole("dialog");
  await expect(drawer.getByText(/This is minute/)).toHaveText([/minute 22\./, /minute 47\./, /minute 71\./]);
  await expect(student.text("charts.disclaimer")).toBeVisible();
  await student.button("reader.stress.askAt", { place: "47:00" }).click();
  await writeComment(student, "Could you go over this again?");
  await expect(cards(student, "Could you go over")).toContainText(student.t("feedback.delivery.sent"));
  await student.back();
  await expect(markedRow(student)).toContainText(new RegExp(`${student.t("charts.peak")}.*This is minute 47\\.`, "s"));
  await expectAtTop(student, markedRow(student));

  // The same question, asked from the passage itself.
  await student.button("reader.comments", { count: 1, place: "47:00" }).click();
  await writeComment(student, "Could you go over this again?");
  await expect(student.text("feedback.delivery.sent")).toHaveCount(2);
  await student.back();

  await openReader(teacher);
  await expect(teacher.row(teacher.t("reader.stuck.title"))).toContainText("2 questions. Most: 47:00");
  await expect(teacher.text("reader.stress.title")).toHaveCount(0);
  await tapStrip(teacher, 46.2 / 90);
  await expect(markedRow(teacher)).toContainText("This is minute 47.");
  await expectAtTop(teacher, markedRow(teacher));
  await teacher.button("reader.comments", { count: 2, place: "47:00" }).click();
  await teacher.button("feedback.item.reply").first().click();
  await writeComment(teacher, "Gladly, next week.", "feedback.composer.reply");
  await student.button("reader.comments", { count: 3, place: "47:00" }).click({ timeout: 60_000 });
  await expect(cards(student, "Gladly, next week.")).toBeVisible();

  await student.back();
  await student.row(student.t("reader.stress.title")).click();
  await student.button("reader.stress.later", { step: "+1:00" }).click();
  await expect(drawer.getByText(/This is minute/)).toHaveText([/minute 21\./, /minute 46\./, /minute 70\./]);
  await student.confirm("common.close");
  await student.back();
  await openReader(student);
  await student.row(student.t("reader.stress.title")).click();
  await expect(student.text("reader.stress.start", { time: "10:16:00" })).toBeVisible();
  await student.page.reload();
  await openCourse(student);

  const sent = requests.filter((request) => request.resourceType() === "fetch" && !request.url().includes("/assets/"));
  const posts = sent.filter((request) => request.method() === "POST").map((request) => request.postData());
  const [fromPeak, fromPassage] = posts.map((body) => body.replace(/"(id|writtenAt|sentAt)":"[^"]*"/g, '"$1":""'));
  expect(posts).toHaveLength(2);
  expect(fromPeak).toBe(fromPassage);
  expect(Object.keys(JSON.parse(fromPeak)).sort()).toEqual(["body", "id", "kind", "parentId", "passage", "sentAt", "visibility", "writtenAt"]);
  for (const request of sent) {
    expect(new URL(request.url()).pathname).toMatch(/^\/(courses|me)\b/);
    expect(`${request.url()} ${request.postData()}`).not.toMatch(/"eda|stress|peak|mood|valence|arousal|shift/i);
  }
});
