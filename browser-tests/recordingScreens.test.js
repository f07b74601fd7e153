import { driverFor } from "./support/app.js";
import { expect, test } from "./support/fixtures.js";
import { inspect, inspectPage } from "./support/inspect.js";
import { flipSimulator, loadExampleWeek, pairRing, recordFor, startRecording } from "./support/ring.js";

// A Saturday, so that the example fills most of its week.
const now = "2027-01-16T12:00:00+01:00";
const ONBOARDING = { language: "common.next", theme: "common.next", consent: "consent.agree", bluetooth: "onboarding.later" };

/** Inspects the screen once the text with this key is on it. */
async function inspectWith(app, key, name) {
  await expect(app.text(key).first()).toBeVisible();
  await inspect(app, name);
}

/** Runs in the page. SQLite's worker gets no more requests; `failRequests()` answers them, and all later ones, with an error. */
function stallDatabase() {
  const waiting = [];
  const fail = ([worker, { id }]) => worker.dispatchEvent(new MessageEvent("message", { data: { id, error: "disk I/O error" } }));
  Worker.prototype.postMessage = function (request) {
    waiting.push([this, request]);
  };
  window.failRequests = () => setInterval(() => waiting.splice(0).forEach(fail), 20);
}

for (const language of ["en", "de"]) {
  test(`onboarding and consent are accessible in ${language}`, async ({ openApp, server }) => {
    const app = await openApp({ language, onboard: false });
    for (const [step, button] of Object.entries(ONBOARDING)) {
      await inspectWith(app, `onboarding.questions.${step}`, `onboarding-${step}`);
      await app.button(button).click();
    }
    await app.openTab("Settings");
    await inspect(app, "settings");
    await app.row(app.t("consent.title")).click();
    await inspect(app, "consent");
    await app.button("consent.withdraw").click();
    await inspectWith(app, "consent.withdrawBody", "consent-withdraw");
    await app.confirm("consent.withdraw");
    await app.back();
    await app.openTab("Live");
    await inspectWith(app, "consent.neededTitle", "live-no-consent");

    const second = driverFor(await app.page.context().newPage(), language);
    await second.page.goto(server.url);
    await inspectWith(second, "common.startup.title", "startup-failure");
  });

  test(`Devices is accessible in ${language}`, async ({ openApp }) => {
    const app = await openApp({ language });
    await inspect(app, "devices-empty");
    await flipSimulator(app, "bluetoothOn");
    await app.button("devices.scan").click();
    await inspectWith(app, "devices.radio.off.title", "devices-radio-off");
    await flipSimulator(app, "bluetoothOn");
    await flipSimulator(app, "permitted");
    await app.button("devices.scan").click();
    await inspectWith(app, "devices.radio.denied.title", "devices-denied");
    await flipSimulator(app, "permitted");
    await flipSimulator(app, "powered");
    await app.button("devices.scan").click();
    await app.button("devices.stopScan").click();
    await inspectWith(app, "devices.noneFound", "devices-none-found");
    await flipSimulator(app, "powered");
    await app.button("devices.scan").click();
    await inspectWith(app, "devices.found", "devices-found");
    await app.row(/Nuanic/).click();
    await inspectWith(app, "devices.link.connected", "devices-paired");
    await app.button("devices.forget").click();
    await inspectWith(app, "devices.forgetTitle", "devices-forget");
    await app.confirm("common.cancel");
    await app.button("demo.simulator").click();
    await inspect(app, "simulator");
  });

  test(`Live and Mood Entry are accessible in ${language}`, async ({ openApp }) => {
    const app = await openApp({ language, now });
    await app.openTab("Live");
    await inspect(app, "live-no-ring");
    await pairRing(app);
    await startRecording(app);
    await app.page.clock.runFor(60_000);
    await recordFor(app, 60);
    await inspect(app, "live");
    await flipSimulator(app, "worn");
    await inspectWith(app, "live.status.off-finger.title", "live-off-finger");
    await flipSimulator(app, "powered");
    await inspectWith(app, "live.status.reconnecting.title", "live-reconnecting");
    await app.page.clock.fastForward(125_000);
    await inspectWith(app, "live.ended.ring-lost", "live-ended");

    await app.button("mood.log").click();
    await inspect(app, "mood");
    await app.button("common.save").click();
    await expect(app.text("mood.errors.place")).toBeInViewport();
    await inspect(app, "mood-errors");
  });

  test(`Analysis is accessible in ${language}`, async ({ openApp }) => {
    const app = await openApp({ language, now });
    await app.openTab("Analysis");
    await inspect(app, "analysis-empty");
    await loadExampleWeek(app);
    await inspect(app, "analysis-day");
    await app.row("10:15–11:45").click();
    await inspect(app, "session");
    await app.row("11:04").click();
    await inspectWith(app, "mood.delete", "mood-saved");
    await app.back();
    await app.button("analysis.delete").click();
    await inspectWith(app, "analysis.deleteBody", "session-delete");
    await app.confirm("common.cancel");
    await app.back();
    await app.radio("analysis.week.name").click();
    await inspectWith(app, "analysis.stressByDay", "analysis-week");
    await app.button("analysis.addMood").click();
    await inspect(app, "mood-backdated");
    await app.back();

    await app.page.evaluate(stallDatabase);
    await app.button("analysis.week.previous").click();
    await expect(app.page.getByRole("progressbar")).toBeVisible();
    await inspectPage(app.page, "analysis-loading");
    await app.page.evaluate(() => window.failRequests());
    await expect(app.text("common.loadFailed")).toBeVisible();
    await inspectPage(app.page, "analysis-failed");
  });
}
