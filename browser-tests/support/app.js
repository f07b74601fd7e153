import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

// Playwright compiles the app's files only when they are required.
const { wordingFor } = createRequire(import.meta.url)("../../app/src/i18n/wording.js");

export const WEB_BUILD = fileURLToPath(new URL("../../build/web", import.meta.url));

/** One person's browser, with shorthands that find controls by the key of their text. */
export function driverFor(page, language) {
  const { t } = wordingFor(language);
  const visible = (locator) => locator.filter({ visible: true }).and(page.locator(":not([inert] *)"));
  const control = (role) => (key, values) => page.getByRole(role, { name: t(key, values), exact: true });

  return {
    page,
    t,
    button: control("button"),
    radio: control("radio"),
    field: control("textbox"),
    toggle: (key) => page.getByRole("switch", { name: t(key) }),
    /** A row or card whose name holds these words. */
    row: (words) => page.getByRole("button", { name: words }),
    text: (key, values) => visible(page.getByText(t(key, values), { exact: true })),
    words: (words) => visible(page.getByText(words)),
    openTab: (name) => page.getByRole("tab", { name: t(`common.tabs.${name}`) }).click(),
    back: () => control("button")("common.back").click(),
    confirm: (key) =>
      page
        .getByRole("dialog")
        .getByRole("button", { name: t(key), exact: true })
        .click(),
  };
}

/** Opens the app in a browser profile of its own. `now` gives the page a clock that tests can move. */
export async function launchApp(browser, url, { language = "en", timezoneId = "Europe/Berlin", width = 390, height = 844, now } = {}) {
  const context = await browser.newContext({ locale: language, timezoneId, viewport: { width, height } });
  if (now) await context.clock.install({ time: new Date(now) });
  const page = await context.newPage();
  await page.goto(url);
  return driverFor(page, language);
}

/** Takes the defaults. `takePart` is null where the web build doesn't ask. */
export async function finishOnboarding({ page, button, text }, takePart) {
  await button("common.next").click();
  await text("onboarding.questions.theme").waitFor();
  await button("common.next").click();
  if (takePart !== null) await button(takePart ? "consent.agree" : "onboarding.skipStudy").click();
  if (takePart) await button("onboarding.allowBluetooth").click();
  await page.getByRole("tablist").waitFor();
}
