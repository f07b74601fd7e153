import { signInClient } from "../api/test/signInClient.js";
import { TEXTS } from "../api/src/pages/texts.js";
import { expect, test } from "./support/fixtures.js";
import { inspectPage } from "./support/inspect.js";

const linkIn = (output) => output.match(/http\S+/)[0];
const fill = async (page, values) => {
  for (const [label, value] of Object.entries(values)) await page.getByLabel(label, { exact: true }).fill(value);
};

for (const language of ["en", "de"]) {
  test(`the server's own pages are accessible in ${language}`, async ({ page, server }) => {
    const t = TEXTS[language];
    const open = (url) => page.goto(`${url}&ui_locales=${language}`);
    await open((await signInClient(server.url).begin({})).pageUrl);
    await inspectPage(page, "sign-in");

    await page.getByRole("link", { name: t.toRegistration }).click();
    await page.getByRole("button", { name: t.registerButton }).click();
    await expect(page.getByLabel(t.code)).toBeFocused();
    await expect(page.getByLabel(t.code)).toHaveAccessibleDescription(`${t.codeHint} ${t.codeMissing}`);
    await inspectPage(page, "register");

    await open(linkIn(await server.operator("reset-password", "demo-student-1")));
    await inspectPage(page, "reset");
    await fill(page, { [t.password]: "a test password" });
    await page.keyboard.press("Enter");
    await expect(page.getByRole("heading", { name: t.resetDone })).toBeVisible();
    await inspectPage(page, "reset-done");
  });
}

test("the page takes the app's design, else the system's", async ({ page, server }) => {
  for (const [theme, system, expected] of [
    ["dark", "light", "dark"],
    ["light", "dark", "light"],
    ["", "dark", "dark"],
  ]) {
    await page.emulateMedia({ colorScheme: system });
    await page.goto((await signInClient(server.url).begin({ theme })).pageUrl);
    await expect(page.locator("html")).toHaveCSS("color-scheme", expected);
  }
});

test.describe("without JavaScript", () => {
  test.use({ javaScriptEnabled: false, demo: false });

  test("an invited teacher makes an account and signs in, and the next person is asked afresh", async ({ page, server }) => {
    await page.goto(linkIn(await server.operator("invite-teacher")));
    await fill(page, { "Full name": "Test Teacher", Username: "test-teacher", Password: "a test password" });
    await page.getByRole("button", { name: "Create account" }).click();
    await expect(page.getByRole("heading", { name: "Your account is ready" })).toBeVisible();

    const app = signInClient(server.url, { redirectUri: `http://localhost:${server.port}/signed-in` });
    const attempt = await app.begin({});
    await page.goto(attempt.pageUrl);
    await fill(page, { Username: "test-teacher", Password: "a wrong password" });
    await page.keyboard.press("Enter");
    await expect(page.getByRole("alert")).toHaveText(TEXTS.en.wrongPassword);
    await fill(page, { Password: "a test password" });
    await page.keyboard.press("Enter");
    await page.waitForURL("**/signed-in?*");
    const tokens = await attempt.finish({ headers: new Headers({ location: page.url() }) });
    expect(await app.me(tokens)).toMatchObject({ name: "Test Teacher", role: "teacher" });

    await page.goto(attempt.pageUrl);
    await expect(page.getByLabel("Username")).toBeEmpty();
    expect(await page.context().cookies()).toEqual([]);
  });
});
