import { join } from "node:path";
import { expect } from "@playwright/test";
import axe from "axe-core";

const VIEWS = [
  { width: 390, height: 844, colorScheme: "light" },
  { width: 320, height: 568, colorScheme: "dark" },
];
// Only for pictures. The tall ones show what lies below the fold.
const MORE_VIEWS = [
  { width: 390, height: 1400, colorScheme: "dark" },
  { width: 320, height: 1400, colorScheme: "light" },
  { width: 320, height: 1400, colorScheme: "light", textScale: 1.4 },
];

/** Runs in the page. */
function layoutFaults() {
  const controls = "a, input, textarea, [role=button], [role=radio], [role=switch], [role=tab], [role=slider], [role=checkbox], [role=link]";
  const shown = (element) => element.checkVisibility() && !element.closest("[inert], [aria-hidden=true]");
  const inSideScroller = (element) => element && (/auto|scroll/.test(getComputedStyle(element).overflowX) || inSideScroller(element.parentElement));
  const faults = document.body.innerText.match(/\[missing .*?\]|\bundefined\b|\bNaN\b/g) ?? [];
  for (const element of [...document.querySelectorAll(controls)].filter(shown)) {
    const { width, height, right } = element.getBoundingClientRect();
    const name = element.ariaLabel ?? element.innerText;
    if (width > 0 && Math.min(width, height) < 43.5) faults.push(`"${name}" is ${width} × ${height}`);
    if (right > innerWidth + 1 && !inSideScroller(element)) faults.push(`"${name}" runs off the screen`);
  }
  return faults;
}

/** Runs in the page, and stands in for a phone's large text setting. Returns a way back. */
function enlargeText(scale) {
  const texts = [...document.querySelectorAll("[dir=auto]:not([aria-hidden]), input, textarea")].filter((text) => !text.closest("[role=tab], h1"));
  const before = texts.map((text) => [text.style.cssText, parseFloat(getComputedStyle(text).fontSize)]);
  texts.forEach((text, index) => Object.assign(text.style, { fontSize: `${before[index][1] * scale}px`, lineHeight: "1.4" }));
  return () => texts.forEach((text, index) => (text.style.cssText = before[index][0]));
}

async function accessibilityFaults(page) {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ["violations"] }));
  const grave = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
  return grave.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 200)}`));
}

/**
 * Checks the screen in front, wide and light and then narrow and dark: axe-core, target sizes, overflow and missing texts.
 * With SCREENSHOTS set to a folder it also saves pictures there.
 */
export async function inspectPage(page, name) {
  const folder = process.env.SCREENSHOTS;
  const original = page.viewportSize();
  const language = await page.evaluate(() => document.documentElement.lang);

  for (const [index, { width, height, colorScheme, textScale }] of [...VIEWS, ...(folder ? MORE_VIEWS : [])].entries()) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    if (index < VIEWS.length) {
      const faults = async () => [...(await page.evaluate(layoutFaults)), ...(await accessibilityFaults(page))];
      await expect.poll(faults, { message: `${name} at ${width}, ${colorScheme}`, timeout: 30_000 }).toEqual([]);
    }
    if (folder) {
      await page.waitForTimeout(250);
      const undo = textScale && (await page.evaluateHandle(enlargeText, textScale));
      await page.screenshot({ path: join(folder, `${name}-${language}-${index + 1}.png`) });
      if (undo) await undo.evaluate((restore) => restore());
    }
  }
  await page.setViewportSize(original);
  await page.emulateMedia({ colorScheme: "light" });
}

/** The same for a screen of the app, once it has loaded. */
export async function inspect({ page, t, text }, name) {
  await expect(page.getByRole("progressbar", { name: t("common.loading") })).toHaveCount(0);
  await expect(text("common.loadFailed")).toHaveCount(0);
  await inspectPage(page, name);
}
