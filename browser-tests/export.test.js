import { readFile } from "node:fs/promises";
import { expect, test } from "./support/fixtures.js";
import { inspect } from "./support/inspect.js";
import { loadExampleWeek, pairRing, recordFor, startRecording, stopRecording } from "./support/ring.js";

async function download(app, control) {
  const [file] = await Promise.all([app.page.waitForEvent("download"), control.click()]);
  return readFile(await file.path(), "utf8");
}

test("acceptance 7: a session's CSV has the header and a row for each sample", async ({ openApp }) => {
  const app = await openApp();
  await pairRing(app);
  await startRecording(app);
  await recordFor(app, 3);
  await stopRecording(app);
  await app.openTab("Analysis");
  await app.button("export.title").click();
  await app.button("export.start").click();
  const [header, ...rows] = (await download(app, app.row(/samples_.*csv/))).trimEnd().split("\r\n");
  expect(header).toBe("ts_iso,session_id,eda_us,stress");
  expect(rows.length).toBeGreaterThan(1);
  await expect(app.words(new RegExp(`samples_.*csv\\s+Rows: ${rows.length}$`))).toBeVisible();

  await app.button("export.again").click();
  await app.page.getByRole("radio", { name: "JSON" }).click();
  // An only file needs no second tap.
  expect(JSON.parse(await download(app, app.button("export.start"))).samples).toHaveLength(rows.length);
});

for (const language of ["en", "de"]) {
  test(`Export is accessible in ${language}`, async ({ openApp }) => {
    const app = await openApp({ language });
    await app.openTab("Analysis");
    await app.button("export.title").click();
    await app.button("export.start").click();
    await expect(app.text("export.empty")).toBeVisible();
    await inspect(app, "export-empty");
    await app.back();
    await loadExampleWeek(app);
    await app.button("export.title").click();
    await inspect(app, "export");
    await app.button("export.start").click();
    await expect(app.text("export.ready", { count: 3 })).toBeVisible();
    await inspect(app, "export-ready");
  });
}
