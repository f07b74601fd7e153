import { DEMO_STUDY_CODE } from "@els/core/sync/studyCode";
import { expect } from "@playwright/test";
import { enrolIn, samplesOf } from "../../api/test/testStudy.js";
import { DAY, HOUR, systemClock } from "../../api/src/clock.js";
import { apiOn } from "./course.js";
import { signIn } from "./signIn.js";

const STUDENT = "Demo Student 2";

export async function openSetting(app, key) {
  await app.openTab("Settings");
  await app.row(app.t(key)).click();
}

export async function openRecommendations(app) {
  await app.openTab("Feedback");
  await app.row(app.t("recommendations.title")).click();
}

/** Signs in, joins the demo's study and flips the named switches. */
export async function joinStudy(app, switches) {
  await openSetting(app, "study.title");
  await signIn(app, STUDENT, { here: true });
  await app.button("study.useDemoCode", { code: DEMO_STUDY_CODE }).click();
  await expect(app.button("study.changeCode")).toBeVisible();
  for (const name of switches) await app.toggle(`study.switches.${name}.title`).click();
  await expect(app.text(switches.includes("syncEnabled") ? "study.status.done" : "study.status.off")).toBeVisible();
  await app.back();
}

/** Uploads, as from the student's second phone, 6 sessions and 10 mood entries on which all three rules fire. */
export async function uploadPatterns(server) {
  const api = { ...apiOn(server), clock: systemClock };
  const student = await enrolIn(api, DEMO_STUDY_CODE, await api.createUser({ role: "student", name: STUDENT }));
  const at = (daysAgo, hour) => (Math.floor(Date.now() / DAY) - daysAgo) * DAY + hour * HOUR;
  for (const daysAgo of [1, 2, 3]) {
    for (const [hour, minutes, stressLevel] of [
      [9, 125, 30],
      [19, 20, 55],
    ]) {
      const session = await student.addSession({ startedAt: at(daysAgo, hour), samplingRateHz: 1, timeZone: "UTC" });
      await student.addSamples(
        session,
        samplesOf(session, 60 * minutes).map((sample) => ({ ...sample, stressLevel })),
      );
    }
  }
  for (let entry = 0; entry < 10; entry++) {
    const [activity, valence] = entry % 2 ? ["group-work", 4] : ["lecture", 2];
    await student.addMood({ ts: at(1, entry), valence, context: { activity, place: "campus", note: "" } });
  }
}
