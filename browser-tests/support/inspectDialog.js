import { expect } from "@playwright/test";
import { inspect } from "./inspect.js";

/** Inspects the open dialog, then closes it with Escape. */
export async function inspectDialog(app, name) {
  await expect(app.page.getByRole("dialog")).toBeVisible();
  await inspect(app, name);
  await app.page.keyboard.press("Escape");
  await expect(app.page.getByRole("dialog")).toHaveCount(0);
}
