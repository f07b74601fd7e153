import { expect, test } from "./support/fixtures.js";
import { inspect } from "./support/inspect.js";
import { pairRing, recordFor, startRecording } from "./support/ring.js";

/** Runs in the page. No number can be formatted until `mendNumbers()`. */
function breakNumbers() {
  const { prototype } = Intl.NumberFormat;
  const working = Object.getOwnPropertyDescriptor(prototype, "format");
  Object.defineProperty(prototype, "format", { value: null, configurable: true });
  window.mendNumbers = () => void Object.defineProperty(prototype, "format", working);
}

for (const language of ["en", "de"]) {
  test(`a screen that fails says so in ${language}, and the other tabs and the recording go on`, async ({ openApp }) => {
    const app = await openApp({ language });
    await pairRing(app);
    await startRecording(app);
    await app.page.evaluate(breakNumbers);
    await expect(app.text("common.screenFailure.title")).toBeVisible();
    await inspect(app, "screen-failure");
    expect(app.errors.splice(0)).toContainEqual(expect.stringMatching(/format is not a function/));
    await app.openTab("Feedback");
    await expect(app.button("account.signIn")).toBeVisible();

    await app.page.evaluate(() => window.mendNumbers());
    await app.openTab("Live");
    await app.button("common.retry").click();
    await expect(app.button("live.stop")).toBeVisible();
    await recordFor(app, 2);
  });
}
