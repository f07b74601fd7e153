import { expect, test } from "./support/fixtures.js";
import { inspect } from "./support/inspect.js";
import { flipSimulator, loadExampleWeek, pairRing, recordFor, startRecording } from "./support/ring.js";

const ONBOARDING = { language: "common.next", theme: "common.next", consent: "consent.agree", bluetooth: "onboarding.later" };

for (const language of ["en", "de"]) {
  test(`onboarding and settings are accessible in ${language}`, async ({ openApp }) => {
    const app = await openApp({ language, onboard: false });
    for (const [step, button] of Object.entries(ONBOARDING)) {
      await expect(app.text(`onboarding.questions.${step}`)).toBeVisible();
      await inspect(app, `onboarding-${step}`);
      await app.button(button).click();
    }
    await app.openTab("Settings");
    await inspect(app, "settings");
    await app.row(app.t("consent.title")).click();
    await inspect(app, "consent");
  });

  test(`Devices, Live and Mood Entry are accessible in ${language}`, async ({ openApp }) => {
    const app = await openApp({ language });
    await inspect(app, "devices-empty");
    await app.openTab("Live");
    await inspect(app, "live-no-ring");
    await pairRing(app);
    await inspect(app, "devices-paired");
    await startRecording(app);
    await recordFor(app, 3);
    await inspect(app, "live");
    await app.button("demo.simulator").click();
    await inspect(app, "simulator");
    await app.confirm("common.close");
    await flipSimulator(app, "worn");
    await inspect(app, "live-off-finger");
    await app.button("mood.log").click();
    await inspect(app, "mood");
  });

  test(`Analysis is accessible in ${language}`, async ({ openApp }) => {
    const app = await openApp({ language });
    await app.openTab("Analysis");
    await inspect(app, "analysis-empty");
    await loadExampleWeek(app);
    await inspect(app, "analysis-day");
    await app.row("10:15–11:45").click();
    await inspect(app, "session");
    await app.back();
    await app.radio("analysis.week.name").click();
    await inspect(app, "analysis-week");
    await app.button("analysis.addMood").click();
    await inspect(app, "mood-backdated");
  });
}
