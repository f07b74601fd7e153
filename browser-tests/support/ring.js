import { expect } from "@playwright/test";

export async function pairRing(app) {
  await app.openTab("Devices");
  await app.button("devices.scan").click();
  await app.row(/Nuanic/).click();
  await expect(app.text("devices.link.connected")).toBeVisible();
}

export const gauge = ({ page, t }) => page.getByRole("img", { name: t("live.stress") });

/** The button ignores a press that follows the last one as closely as a double tap. */
const toggleRecording = (app, pressed, next) =>
  expect(async () => {
    if (await app.button(pressed).isVisible()) await app.button(pressed).click({ timeout: 5000 });
    await expect(app.button(next)).toBeVisible({ timeout: 2000 });
  }).toPass({ timeout: 30_000 });

export async function startRecording(app) {
  await app.openTab("Live");
  await expect(gauge(app)).toHaveAccessibleName(/\d µS/);
  await toggleRecording(app, "live.start", "live.stop");
}

/** Resolves once the running recording's stopwatch shows `seconds` or more. */
export async function recordFor(app, seconds) {
  const elapsed = async () => {
    const [, minutes, rest] = (await app.words(/\d:\d\d .* Hz/).innerText()).match(/(\d+):(\d\d)/);
    return 60 * Number(minutes) + Number(rest);
  };
  await expect.poll(elapsed, { timeout: 15_000 + 1000 * seconds }).toBeGreaterThanOrEqual(seconds);
}

export const stopRecording = (app) => toggleRecording(app, "live.stop", "live.start");

/** Flips one of the simulator's switches: powered, worn, bluetoothOn or permitted. */
export async function flipSimulator(app, name) {
  await app.button("demo.simulator").click();
  await app.toggle(`demo.${name}`).click();
  await app.confirm("common.close");
}

/** Fills in the open mood form and saves it. */
export async function saveMood(app, { valence = 3, arousal = 3, activity = "lecture", place = "campus", note = "" } = {}) {
  for (const [scale, level] of Object.entries({ valence, arousal })) {
    const slider = app.page.getByRole("slider", { name: app.t(`mood.${scale}.question`) });
    const { width, height } = await slider.boundingBox();
    await slider.click({ position: { x: 14 + ((width - 28) * (level - 1)) / 4, y: height / 2 } });
    await expect(slider).toHaveAttribute("aria-valuenow", String(level));
  }
  await app.radio(`mood.activityNames.${activity}`).click();
  await app.radio(`mood.placeNames.${place}`).click();
  await app.field("mood.note").fill(note);
  await app.button("common.save").click();
  await expect(app.text("mood.saved")).toBeVisible();
}

export async function loadExampleWeek(app) {
  await app.openTab("Analysis");
  await app.button("demo.loadExample").click();
  await expect(app.text("analysis.byHour")).toBeVisible();
}
