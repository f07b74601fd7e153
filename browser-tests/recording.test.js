import { readFile } from "node:fs/promises";
import { expect, test } from "./support/fixtures.js";
import { flipSimulator, gauge, loadExampleWeek, pairRing, recordFor, saveMood, startRecording, stopRecording } from "./support/ring.js";

// A Friday noon, far from midnight and from the start of the week.
const now = "2027-01-15T12:00:00+01:00";

const curve = ({ page }) => page.getByTestId("curve").filter({ visible: true }).first();
const sessions = (app) => app.row(/\d\d:\d\d–\d\d:\d\d/);
const backgroundOf = ({ page }) => page.getByRole("main").evaluate((main) => getComputedStyle(main.parentElement).backgroundColor);
const [LIGHT, DARK] = ["rgb(240, 247, 249)", "rgb(12, 26, 29)"];

async function recordedMinutes({ page, t }) {
  const label = await page.getByRole("group", { name: t("analysis.recorded") }).getAttribute("aria-label");
  const [, hours = 0, minutes] = label.match(/(?:(\d+) h )?(\d+) min/);
  return 60 * hours + Number(minutes);
}

/** For each session in the exported CSV, the different times in ms that lie between one sample and the next. */
async function exportedSteps(app) {
  await app.button("export.title").click();
  await app.button("export.start").click();
  const [file] = await Promise.all([app.page.waitForEvent("download"), app.row(/samples_.*csv/).click()]);
  const [, ...rows] = (await readFile(await file.path(), "utf8"))
    .trimEnd()
    .split("\r\n")
    .map((line) => line.split(","));
  return [...new Set(rows.map(([, sessionId]) => sessionId))].map((sessionId) => {
    const times = rows.filter((row) => row[1] === sessionId).map(([time]) => Date.parse(time));
    return [...new Set(times.slice(1).map((time, index) => time - times[index]))];
  });
}

test("acceptance 1: onboarding in English and dark ends on an empty Devices screen", async ({ openApp }) => {
  const { page } = await openApp({ language: "de", onboard: false });
  await page.getByRole("radio", { name: "English" }).click();
  await page.getByRole("button", { name: "Next" }).click();
  await page.getByRole("radio", { name: "Dark" }).click();
  for (const name of ["Next", "I agree and take part", "Allow Bluetooth"]) await page.getByRole("button", { name }).click();

  await expect(page.getByRole("heading", { name: "Devices" })).toBeVisible();
  await expect(page.getByText("No ring paired yet")).toBeVisible();
  await expect(page.getByRole("button", { name: "Scan" })).toBeVisible();
  expect(await backgroundOf({ page })).toBe(DARK);

  await page.reload();
  await expect(page.getByRole("heading", { name: "Live" })).toBeVisible();
});

test("acceptance 2: a denied Bluetooth permission shows a banner that leads to the settings", async ({ openApp }) => {
  const app = await openApp();
  await flipSimulator(app, "permitted");
  await app.button("devices.scan").click();
  await expect(app.text("devices.radio.denied.title")).toBeVisible();

  await app.button("devices.openSettings").click();
  await app.toggle("demo.permitted").click();
  await app.confirm("common.close");
  await pairRing(app);
  await expect(app.text("devices.radio.denied.title")).toBeHidden();
});

test("acceptance 3: a tapped ring is saved, and Live redraws at least once a second", async ({ openApp }) => {
  const app = await openApp({ now });
  await pairRing(app);
  await app.button("devices.toLive").click();
  await expect(gauge(app)).toHaveAccessibleName(/\d µS/);
  await app.page.reload();
  await expect(gauge(app)).toHaveAccessibleName(/\d µS/);

  await app.page.clock.pauseAt(await app.page.evaluate(() => Date.now() + 3000));
  // The jump may have left a single sample, which draws no line.
  await app.page.clock.runFor(2000);
  for (let second = 0; second < 5; second++) {
    const before = await curve(app).getAttribute("d");
    await app.page.clock.runFor(1000);
    await expect(curve(app)).not.toHaveAttribute("d", before);
  }
});

test("acceptance 4: a ring that is switched off and on resumes the same session", async ({ openApp }) => {
  const app = await openApp({ now });
  await pairRing(app);
  await startRecording(app);
  await recordFor(app, 3);
  await flipSimulator(app, "powered");
  await expect(app.text("live.status.reconnecting.title")).toBeVisible();
  await expect(gauge(app)).toHaveAccessibleName(/no current value/);
  await expect(curve(app)).toHaveAttribute("d", /L/);

  await app.page.clock.runFor(30_000);
  await flipSimulator(app, "powered");
  await expect(gauge(app)).toHaveAccessibleName(/\d µS/);
  await app.page.clock.runFor(3000);
  await stopRecording(app);

  await app.openTab("Analysis");
  await expect(sessions(app)).toHaveCount(1);
  await sessions(app).click();
  await expect(curve(app)).toHaveAttribute("d", /^M[^M]+M[^M]+$/);
});

test("acceptance 5: a mood saved while recording is a dot on the day's chart and belongs to the session", async ({ openApp }) => {
  const app = await openApp({ now });
  await pairRing(app);
  await startRecording(app);
  await app.button("mood.log").click();
  await saveMood(app, { valence: 2, arousal: 4, activity: "lecture" });
  await stopRecording(app);

  await app.openTab("Analysis");
  await expect(app.page.getByTestId("mood-dot")).toHaveCount(1);
  await sessions(app).click();
  await expect(app.button("analysis.delete")).toBeVisible();
  await expect(app.row(/Unpleasant Activated · Lecture/)).toBeVisible();
});

test("acceptance 6: a new sampling rate applies to the next session only", async ({ openApp }) => {
  const app = await openApp({ now });
  const chooseRate = async (name) => {
    await app.openTab("Settings");
    await app.page.getByRole("radio", { name, exact: true }).click();
  };
  await chooseRate("1 Hz");
  await pairRing(app);
  await startRecording(app);
  await chooseRate("5 Hz");
  await app.openTab("Live");
  await recordFor(app, 2);
  await expect(app.words(/Recording for .* at 1 Hz/)).toBeVisible();
  await stopRecording(app);

  await startRecording(app);
  await recordFor(app, 4);
  await stopRecording(app);
  await app.openTab("Analysis");
  await expect(sessions(app).first()).toHaveAccessibleName(/ 1 Hz/);
  await expect(sessions(app).last()).toHaveAccessibleName(/ 5 Hz/);
  expect(await exportedSteps(app)).toEqual([[1000], [200]]);
});

test("acceptance 11: deleting a session lowers the week's total and keeps its mood entries", async ({ openApp }) => {
  const app = await openApp({ now });
  await loadExampleWeek(app);
  await expect(app.page.getByTestId("mood-dot")).toHaveCount(4);
  await app.radio("analysis.week.name").click();
  await expect(app.text("analysis.stressByDay")).toBeVisible();
  const before = await recordedMinutes(app);

  await app.radio("analysis.day.name").click();
  await app.row("10:15–11:45").click();
  await expect(app.text("analysis.moods")).toBeVisible();
  await app.button("analysis.delete").press("Enter");
  await expect(app.text("analysis.deleteTitle")).toBeFocused();
  await app.confirm("common.delete");
  await expect(app.text("analysis.byHour")).toBeVisible();
  await expect(app.row("10:15–11:45")).toHaveCount(0);
  await expect(app.page.getByTestId("mood-dot")).toHaveCount(4);

  await app.radio("analysis.week.name").click();
  await expect(app.text("analysis.stressByDay")).toBeVisible();
  await expect.poll(() => recordedMinutes(app)).toBe(before - 90);
});

test("a double tap on Start leaves one running session, and a reload closes it and says so", async ({ openApp }) => {
  const app = await openApp({ now });
  await pairRing(app);
  await app.openTab("Live");
  await app.button("live.start").dblclick({ delay: 60 });
  await recordFor(app, 6);
  await app.page.reload();
  await expect(app.text("live.ended.interrupted")).toBeVisible();
  await app.openTab("Analysis");
  await expect(sessions(app)).toHaveCount(1);
  await expect(sessions(app)).toHaveAccessibleName(/< 1 min/);
});

test("a double tap on Stop starts no new session", async ({ openApp }) => {
  const app = await openApp({ now });
  await pairRing(app);
  await startRecording(app);
  await recordFor(app, 2);
  await app.button("live.stop").dblclick({ delay: 100 });
  await expect(app.text("live.saved")).toBeVisible();
  await app.openTab("Analysis");
  await expect(sessions(app)).toHaveCount(1);
  await expect(app.row(/running since/)).toHaveCount(0);
});

test("the example week is offered once, and the date picker reaches its days", async ({ openApp }) => {
  const app = await openApp({ now });
  await loadExampleWeek(app);
  await expect(app.page.getByRole("heading", { name: "Yesterday, 14 Jan" })).toBeVisible();
  await app.page.clock.setSystemTime(new Date("2027-01-17T12:00:00+01:00"));
  await app.page.reload();
  await app.openTab("Analysis");
  await app.page.getByLabel(app.t("analysis.date"), { exact: true }).fill("2027-01-09");
  await expect(app.page.getByRole("heading", { name: "Sat, 9 Jan 2027" })).toBeVisible();
  await expect(app.row("09:00–10:15")).toBeVisible();
  await expect(app.words(/example week/i)).toHaveCount(0);
});

test("a tap on a face moves the slider below it", async ({ openApp }) => {
  const app = await openApp();
  await app.openTab("Live");
  await app.button("mood.log").click();
  await app.page.getByTestId("valence-5").click();
  await expect(app.page.getByRole("slider").first()).toHaveAttribute("aria-valuetext", "5, Very pleasant");
});

test("a mood can be back-dated by 24 hours but no further, and typed text is not lost unasked", async ({ openApp }) => {
  const app = await openApp({ now });
  await app.openTab("Analysis");
  await app.button("analysis.addMood").click();
  await app.page.getByLabel("When: date").fill("2027-01-14");
  await app.page.getByLabel("When: time").fill("11:00");
  await app.button("common.save").click();
  await expect(app.page.getByRole("alert").filter({ hasText: app.t("mood.errors.ts") })).toBeInViewport();

  await app.back();
  await app.confirm("common.discard.keep");
  await app.page.getByLabel("When: time").fill("18:30");
  await saveMood(app, { valence: 5, note: "<b>done</b>" });
  await app.button("analysis.day.previous").click();
  await expect(app.row(/18:30 · Very pleasant.*<b>done<\/b>/)).toBeVisible();
});

test("without consent, recording and mood logging ask for it first", async ({ openApp }) => {
  const app = await openApp({ takePart: false });
  await app.openTab("Analysis");
  await app.button("analysis.addMood").click();
  await app.button("consent.read").click();
  await app.button("consent.agree").click();
  await expect(app.field("mood.note")).toBeVisible();
});

test("the dynamic design follows the system as it changes", async ({ openApp }) => {
  const app = await openApp();
  expect(await backgroundOf(app)).toBe(LIGHT);
  await app.page.emulateMedia({ colorScheme: "dark" });
  await expect.poll(() => backgroundOf(app)).toBe(DARK);
});

test("a second tab is told that the app is already open", async ({ openApp, server }) => {
  const app = await openApp();
  const second = await app.page.context().newPage();
  await second.goto(server.url);
  await expect(second.getByText(app.t("common.startup.SecondTabError"))).toBeVisible();
});

test.describe("outside the demo", () => {
  test.use({ demo: false });

  test("the web build offers only Feedback and Settings", async ({ openApp }) => {
    const app = await openApp();
    await expect(app.page.getByRole("tab")).toHaveCount(2);
    await app.openTab("Settings");
    await expect(app.text("settings.language")).toBeVisible();
    await expect(app.text("settings.rate")).toBeHidden();
  });
});
