import { setOffline } from "./support/course.js";
import { expect, test } from "./support/fixtures.js";
import { inspect } from "./support/inspect.js";
import { pairRing, recordFor, saveMood, startRecording, stopRecording } from "./support/ring.js";
import { signIn } from "./support/signIn.js";
import { joinStudy, openRecommendations, openSetting, uploadPatterns } from "./support/study.js";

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
  await uploadPatterns(server);
  await openRecommendations(app);
  await expect(app.words(/^Based on/)).toHaveCount(3);
  await app.back();

  await openSetting(app, "study.deletion.title");
  await expect(app.page.getByRole("radio", { checked: true })).toHaveCount(0);
  await app.page.getByRole("radio", { name: app.t("study.deletion.all.label") }).click();
  await app.button("study.deletion.next").click();
  await expect(app.page.getByRole("dialog")).toContainText("7 sessions and 11 mood entries");
  await app.confirm("study.deletion.confirm");
  await expect(app.text("study.deletion.done.all")).toBeVisible();
  expect(await onServer(server)).toEqual({ samples: false, sessions: 0, moods: 0 });
  await app.back();
  await setOffline(app, true);
  await openRecommendations(app);
  await expect(app.text("recommendations.none")).toBeVisible();
  await Promise.all([app.page.waitForResponse(/recommendations/), setOffline(app, false)]);
  await expect(app.text("recommendations.none")).toBeVisible();
});

for (const language of ["en", "de"]) {
  test(`a student who has recorded before signing in joins, claims the records and syncs (${language})`, async ({ openApp, server }) => {
    const app = await openApp({ language });
    await recordWithMood(app);
    await stopRecording(app);
    await openSetting(app, "study.title");
    await inspect(app, "study-signed-out");
    await signIn(app, "Demo Student 2", { here: true });
    await app.field("study.code").fill("WRONG-CODE");
    await app.button("study.join").click();
    await expect(app.text("errors.study_code_unknown")).toBeVisible();
    await expect(app.text("study.unowned.title")).toBeVisible();
    await inspect(app, "study-unowned");

    await app.field("study.code").fill("study demo");
    await app.button("study.join").click();
    await expect(app.button("study.changeCode")).toBeVisible();
    await expect(app.text("study.switchOnHint", { name: app.t("study.switches.syncEnabled.title") })).toBeVisible();
    await app.toggle("study.switches.syncEnabled.title").click();
    await expect(app.words(app.t("study.lastSyncAt", { time: "" }))).toBeVisible();
    await expect(app.text("study.status.unowned")).toBeVisible();
    expect(await onServer(server)).toEqual({ samples: false, sessions: 0, moods: 0 });
    await app.button("study.unowned.claim").click();
    await expect.poll(() => onServer(server)).toEqual({ samples: true, sessions: 1, moods: 1 });
    await expect(app.text("study.status.done")).toBeVisible();
    await inspect(app, "study");
    await app.back();
    await inspect(app, "settings-signed-in");
    await openSetting(app, "account.title");
    await expect(app.text("study.lastSync")).toBeVisible();
    await expect(app.text("study.never")).toHaveCount(0);
    await inspect(app, "account-synced");
  });

  test(`recommendations load, and stay readable offline (${language})`, async ({ openApp, server }) => {
    const app = await openApp({ language });
    await joinStudy(app, []);
    await setOffline(app, true);
    await openRecommendations(app);
    await expect(app.text("recommendations.notLoaded")).toBeVisible();
    await setOffline(app, false);
    await expect(app.button("recommendations.setUpSync")).toBeVisible();
    await inspect(app, "recommendations-none");
    await app.back();

    const advice = app.words({ en: /^(Try|Consider) /, de: /^(Planen|Probieren|Überlegen) Sie/ }[language]);
    await uploadPatterns(server);
    await openRecommendations(app);
    await expect(advice).toHaveCount(3);
    await inspect(app, "recommendations");
    await app.back();
    await setOffline(app, true);
    await openRecommendations(app);
    await expect(app.text("recommendations.offline")).toBeVisible();
    await expect(advice).toHaveCount(3);
    await inspect(app, "recommendations-offline");
  });

  test(`a teacher's deletion names the courses that lose material (${language})`, async ({ openApp }) => {
    const app = await openApp({ language, takePart: false });
    await signIn(app, "Demo Teacher");
    await openSetting(app, "study.deletion.title");
    await app.button("study.deletion.next").click();
    await expect(app.text("study.deletion.choose")).toBeVisible();
    await inspect(app, "delete-server-data");
    await app.page.getByRole("radio", { name: app.t("study.deletion.all.label") }).click();
    await app.button("study.deletion.next").click();
    await expect(app.page.getByRole("dialog")).toContainText(/\d\s(assignment|Aufgabe).* \d\sTrans[ck]ript.*Introduction to Statistics/i);
    await inspect(app, "delete-server-data-teacher");
    await app.confirm("study.deletion.confirm");
    await expect(app.text("study.deletion.done.all")).toBeVisible();
    await inspect(app, "delete-server-data-done");
  });
}

test("after three retries sync shows as failed, and Retry gets it through", async ({ openApp, server }) => {
  const app = await openApp({ now: Date.now() });
  await joinStudy(app, []);
  await app.openTab("Live");
  await app.button("mood.log").click();
  await saveMood(app);
  await app.page.route("**/sync/*", (route) => route.fulfill({ status: 500 }));
  await openSetting(app, "study.title");
  await app.toggle("study.switches.syncEnabled.title").click();
  for (const minutes of [1, 5, 15]) {
    await expect(app.words(/^Sync didn't work/)).toBeVisible();
    await Promise.all([app.page.waitForResponse("**/sync/*"), app.page.clock.fastForward(minutes * 60_000)]);
  }
  await expect(app.text("study.status.failed")).toBeVisible();
  await inspect(app, "study-failed");

  await app.page.unroute("**/sync/*");
  await app.button("study.retry").click();
  await expect(app.text("study.status.done")).toBeVisible();
  expect(await onServer(server)).toMatchObject({ moods: 1 });
});
