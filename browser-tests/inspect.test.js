import { expect, test } from "./support/fixtures.js";
import { layoutFaults, scaleText } from "./support/inPage.js";

test("the layout check finds what only large text breaks", async ({ page }) => {
  await page.setContent(`<body style="font: 16px/20px monospace">
    <div style="height: 24px; background: silver"><div dir="auto">Low box</div></div>
    <div dir="auto" style="width: 70px; overflow: hidden; white-space: nowrap">Narrow</div>
    <div dir="auto" style="width: 70px; overflow-wrap: break-word">Column</div>
    <div dir="auto" style="width: 70px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis">A long preview</div>`);
  expect(await page.evaluate(layoutFaults)).toEqual([]);
  await page.evaluate(scaleText, 1.5);
  expect(await page.evaluate(layoutFaults)).toEqual(['"Low box" spills out of its box', '"Narrow" is cut', '"Column" breaks in "Column"']);
});

test("large text follows the limits that the app gives a phone, and can be undone", async ({ openApp }) => {
  const app = await openApp();
  const [button, tab] = [app.text("devices.scan"), app.text("common.tabs.Live")];
  await button.waitFor();
  await app.page.evaluate(scaleText, 1.5);
  await expect(button).toHaveCSS("font-size", "24px");
  await expect(button).toHaveCSS("line-height", "36px");
  expect(parseFloat(await tab.evaluate((label) => getComputedStyle(label).fontSize))).toBeLessThan(14);
  await app.page.evaluate(scaleText, 1);
  await expect(button).toHaveCSS("font-size", "16px");
});
