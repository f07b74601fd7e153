import { join } from "node:path";
import { DEMO_COURSE, enterCourse } from "./support/course.js";
import { expect, test } from "./support/fixtures.js";
import { inspect } from "./support/inspect.js";
import { markedRow, openReader, searchFor, tapStrip } from "./support/reader.js";

async function openDemoLecture(openApp, who, options) {
  const app = await enterCourse(openApp, who, DEMO_COURSE, options);
  // The lecture is far up the thread.
  await app.button("courses.search.open").click();
  await app.page.getByRole("textbox").last().fill("went too fast");
  await openReader(app, "If a step went");
  return app;
}

async function pictureOnLaptop({ page }, name) {
  if (!process.env.SCREENSHOTS) return;
  const size = page.viewportSize();
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.waitForTimeout(400);
  await page.screenshot({ path: join(process.env.SCREENSHOTS, `${name}-wide.png`) });
  await page.setViewportSize(size);
}

for (const language of ["en", "de"]) {
  test(`the student's reader is accessible in ${language}, and one tap brings the example recording`, async ({ openApp }) => {
    // Hardly any server's zone: the recording must follow the transcript.
    const app = await openDemoLecture(openApp, "Demo Student 1", { language, timezoneId: "Pacific/Auckland" });
    await inspect(app, "reader-offer");
    await app.button("demo.loadExample").click();
    await expect(app.row(app.t("reader.stress.title"))).toContainText(app.t("charts.peaks", { count: 3 }));
    await tapStrip(app, 22.5 / 90);
    await expect(markedRow(app)).toContainText(app.t("charts.peak"));
    await inspect(app, "reader-stress");
    await pictureOnLaptop(app, "reader-stress");
    await markedRow(app).getByRole("button").click();
    await inspect(app, "reader-passage");
    await app.back();
    await app.row(app.t("reader.stress.title")).click();
    await inspect(app, "reader-peaks");
  });

  test(`the teacher's reader is accessible in ${language}`, async ({ openApp }) => {
    const app = await openDemoLecture(openApp, "Demo Teacher", { language });
    await tapStrip(app, 21 / 90);
    await inspect(app, "reader-strip");
    await pictureOnLaptop(app, "reader-strip");
    await app.row(app.t("reader.stuck.title")).click();
    await inspect(app, "reader-hot-spots");
    await app.confirm("common.close");
    await searchFor(app, "cross term");
    await inspect(app, "reader-search");
  });
}
