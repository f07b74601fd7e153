import { test as base, expect } from "@playwright/test";
import { startServerProcess } from "../../api/test/serverProcess.cjs";
import { finishOnboarding, launchApp, WEB_BUILD } from "./app.js";

export { expect };

export const test = base.extend({
  /** `test.use({ demo: false })` runs the server as `serve` does. */
  demo: [true, { option: true }],
  serverNow: [undefined, { option: true }],

  server: async ({ demo, serverNow }, use) => {
    const server = await startServerProcess({ demo, webDir: WEB_BUILD, now: serverNow });
    await use(server);
    await server.stop();
  },

  /** Opens the app for one more person, past onboarding unless `onboard` is false. Whatever is left in its `errors` fails the test. */
  openApp: async ({ browser, server, demo }, use) => {
    const apps = [];
    await use(async ({ onboard = true, takePart = true, ...options } = {}) => {
      const app = { ...(await launchApp(browser, server.url, options)), errors: [] };
      apps.push(app);
      app.page.on("pageerror", (error) => app.errors.push(error.stack));
      // An error that a screen's boundary catches is only logged.
      app.page.on("console", (message) => message.type() === "error" && /\n\s+at /.test(message.text()) && app.errors.push(message.text()));
      if (onboard) await finishOnboarding(app, demo ? takePart : null);
      return app;
    });
    await Promise.all(apps.map(({ page }) => page.context().close()));
    expect(apps.flatMap(({ errors }) => errors)).toEqual([]);
  },
});
