import { finishOnboarding } from "./support/app.js";
import { expect, test } from "./support/fixtures.js";
import { inspect } from "./support/inspect.js";
import { pairRing, saveMood, startRecording } from "./support/ring.js";

for (const [language, losses] of Object.entries({ en: "1 session and 1 mood entry", de: "1 Aufzeichnung und 1 Stimmungseintrag" })) {
  test(`deleting all local data warns of unsynced records, then starts afresh (${language})`, async ({ openApp }) => {
    const app = await openApp({ language });
    const dialog = app.page.getByRole("dialog");
    async function askToDelete() {
      await app.openTab("Settings");
      await app.row(app.t("settings.erase.title")).click();
      await expect(dialog).toContainText(app.t("settings.erase.final"));
    }

    await pairRing(app);
    await startRecording(app);
    await app.button("mood.log").click();
    await saveMood(app);
    await askToDelete();
    await expect(dialog).toContainText(losses);
    await inspect(app, "delete-local-data");
    await app.confirm("settings.erase.confirm");

    await finishOnboarding(app, true);
    await pairRing(app);
    await askToDelete();
    await expect(dialog).not.toContainText(losses);
  });
}
