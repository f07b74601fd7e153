/** Presses the app's "Sign in" button, on the Feedback tab unless `here`, and returns the server's page in its popup. */
async function openSignInPage(app, { here = false } = {}) {
  if (!here) await app.openTab("Feedback");
  const [popup] = await Promise.all([app.page.waitForEvent("popup"), app.button("account.signIn").click()]);
  return popup;
}

async function finish(app, popup, button) {
  // The popup may close before its click is confirmed.
  await button.click().catch((error) => popup.isClosed() || Promise.reject(error));
  await app.button("account.signIn").waitFor({ state: "hidden" });
}

async function submit(app, popup, fields) {
  for (const [name, value] of Object.entries(fields)) await popup.locator(`input[name=${name}]:not([type=hidden])`).fill(value);
  await finish(app, popup, popup.locator("form:has([type=password]) button").last());
}

/** `who` is the name on a demo button, such as "Demo Teacher", or `{ username, password }`. */
export async function signIn(app, who, options) {
  const popup = await openSignInPage(app, options);
  await (typeof who === "string" ? finish(app, popup, popup.getByRole("button", { name: who, exact: true })) : submit(app, popup, who));
}

/** Creates an account on the English page. `code` is an invitation, a course code or a study code. */
export async function register(app, { code, name, username, password }) {
  const popup = await openSignInPage(app);
  await popup.getByRole("link", { name: "Create an account" }).click();
  for (const [label, value] of Object.entries({ Code: code, "Full name": name, Username: username, Password: password })) {
    await popup.getByLabel(label, { exact: true }).fill(value);
  }
  await finish(app, popup, popup.getByRole("button", { name: "Create account" }));
}
