import { join } from "node:path";
import { expect } from "@playwright/test";
import axe from "axe-core";
import { layoutFaults, scaleText } from "./inPage.js";

// Beyond iOS's largest standard size. On 320 points it leaves the room that twice the size leaves on a large phone.
const LARGE_TEXT = 1.5;

const WIDE = { width: 390, height: 844, colorScheme: "light" };
const NARROW = { width: 320, height: 568, colorScheme: "dark" };
const CHECKED_VIEWS = [WIDE, NARROW, { ...NARROW, textScale: LARGE_TEXT }];
// The tall ones show what lies below the fold.
const PICTURED_VIEWS = [
  WIDE,
  NARROW,
  { ...WIDE, height: 1400, colorScheme: "dark" },
  { ...NARROW, height: 1400, colorScheme: "light" },
  { ...NARROW, height: 1400, colorScheme: "light", textScale: LARGE_TEXT },
];

async function accessibilityFaults(page) {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ["violations"] }));
  const grave = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
  return grave.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 200)}`));
}

async function show(page, { width, height, colorScheme, textScale = 1 }) {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await page.evaluate(scaleText, textScale);
}

// Showing the view anew on each try also reaches the rows that a list has drawn since.
async function faultsIn(page, view) {
  await show(page, view);
  return [...(await page.evaluate(layoutFaults)), ...(view.textScale ? [] : await accessibilityFaults(page))];
}

async function savePictures(page, path) {
  const language = await page.evaluate(() => document.documentElement.lang);
  for (const [index, view] of PICTURED_VIEWS.entries()) {
    await show(page, view);
    await page.waitForTimeout(250);
    await show(page, view);
    await page.screenshot({ path: `${path}-${language}-${index + 1}.png` });
  }
}

/**
 * Checks the screen in front with axe-core and `layoutFaults`: wide and light, narrow and dark, and narrow with large text.
 * A fault fails the test at its end, so that one run shows them all. With SCREENSHOTS set to a folder it also saves pictures there.
 */
export async function inspectPage(page, name) {
  const original = { ...page.viewportSize(), colorScheme: "light" };
  for (const view of CHECKED_VIEWS) {
    const message = `${name} at ${view.width}, ${view.textScale ? "large text" : view.colorScheme}`;
    await expect
      .configure({ soft: true })
      .poll(() => faultsIn(page, view), { message, timeout: view.textScale ? 8000 : 30_000 })
      .toEqual([]);
  }
  if (process.env.SCREENSHOTS) await savePictures(page, join(process.env.SCREENSHOTS, name));
  await show(page, original);
}

/** The same for a screen of the app, once it has loaded. */
export async function inspect({ page, t, text }, name) {
  await expect(page.getByRole("progressbar", { name: t("common.loading") })).toHaveCount(0);
  await expect(text("common.loadFailed")).toHaveCount(0);
  await inspectPage(page, name);
}
