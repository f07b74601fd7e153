import { DEMO_STUDY_CODE } from "../core/src/sync/studyCode.js";
import { expect, test } from "./support/fixtures.js";
import { inspect } from "./support/inspect.js";
import { pairRing, recordFor, saveMood, startRecording, stopRecording } from "./support/ring.js";
import { signIn } from "./support/signIn.js";

async function openSetting(app, key) {
  await app.openTab("Settings");
  await app.row(app.t(key)).click();
}

async function joinStudy(app, switches) {
  await openSetting(app, "study.title");
  await signIn(app, "Demo Student 2", { here: true });
  await app.button("study.useDemoCode", { code: DEMO_STUDY_CODE }).click();
  await expect(app.button("study.changeCode")).toBeVisible();
  for (const name of switches) await app.toggle(`study.switches.${name}.title`).click();
  await expect(app.text("study.status.done")).toBeVisible();
  await app.back();
}

async function recordWithMood(app) {
  await pairRing(app);
  await startRecording(app);
  await app.button("mood.log").click();
  await saveMood(app);
  await recordFor(app, 7);
}

async function onServer(server) {
  const [counts] = await server.sql(
    `SELECT (SELECT count(*) > 0 FROM "SampleMinute") AS samples, (SELECT count(*)::int FROM "StudySession") AS sessions,
      (SELECT count(*)::int FROM "MoodEntry") AS moods`,
  );
  return counts;
}

test("acceptance 10: with mood sync off, reopening the app uploads samples and leaves mood entries local", async ({ openApp, server }) => {
  const app = await openApp();
  await joinStudy(app, ["syncMood", "syncEnabled"]);
  await recordWithMood(app);
  await app.page.reload();
  await app.openTab("Analysis");
  await expect(app.text("study.states.synced")).toBeVisible();
  await expect(app.text("study.states.local")).toBeVisible();
  expect(await onServer(server)).toEqual({ samples: true, sessions: 1, moods: 0 });
});

test("acceptance 12: server deletion asks first, then leaves nothing", async ({ openApp, server }) => {
  const app = await openApp();
  await joinStudy(app, ["syncEnabled"]);
  await recordWithMood(app);
  await stopRecording(app);
  await expect.poll(() => onServer(server)).toEqual({ samples: true, sessions: 1, moods: 1 });
  await openSetting(app, "study.deletion.title");
  await expect(app.page.getByRole("radio", { checked: true })).toHaveCount(0);
  await app.page.getByRole("radio", { name: app.t("study.deletion.all.label") }).click();
  await app.button("study.deletion.next").click();
  await expect(app.page.getByRole("dialog")).toContainText("1 session and 1 mood entry");
  await app.confirm("study.deletion.confirm");
  await expect(app.text("study.deletion.done.all")).toBeVisible();
  expect(await onServer(server)).toEqual({ samples: false, sessions: 0, moods: 0 });
  await app.back();
  await app.openTab("Feedback");
  await app.row(app.t("recommendations.title")).click();
  await expect(app.text("recommendations.none")).toBeVisible();
  await inspect(app, "recommendations");
});

for (const language of ["en", "de"]) {
  test(`the study's screens are accessible in ${language}`, async ({ openApp }) => {
    const app = await openApp({ language });
    await joinStudy(app, ["syncEnabled"]);
    await openSetting(app, "study.title");
    await inspect(app, "study");
    await app.back();
    await openSetting(app, "study.deletion.title");
    await inspect(app, "delete-server-data");
  });
}
