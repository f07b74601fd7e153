import { expect } from "@playwright/test";
import { cards } from "./course.js";

const FILLER = "Spread tells us how far the values lie from their centre. ";

/** Passages of very uneven height, each of which starts "Part 12." and so on. */
export const unevenPassages = (count, { timed = true } = {}) =>
  Array.from({ length: count }, (_, index) => ({
    id: `p${index}`,
    ...(timed && { startMs: index * 20_000, endMs: index * 20_000 + 19_000, speaker: "Demo Teacher" }),
    text: `Part ${index}. ${FILLER.repeat([0, 2, 24, 1, 9][index % 5])}`.trim(),
  }));

export const transcriptOf = (passages, fields) => ({ kind: "transcript", title: "Week 3", lectureDate: "2027-01-04", passages, ...fields });

export const questionOn = (item, passage, body) => ({ kind: "comment", parentId: item.id, passage, body });

export const openReader = (app, title = "Week 3") =>
  cards(app, title)
    .getByRole("button", { name: app.t("feedback.item.readShort"), exact: true })
    .click();

export const reading = ({ page, t }) => page.getByRole("region", { name: t("reader.text") });
export const passageRow = (app, words) => reading(app).getByTestId("passage").filter({ hasText: words });
export const markedRow = (app) => reading(app).locator("[aria-current]");
export const strip = ({ page, t }) => page.getByRole("slider", { name: t("reader.place") });

export async function tapStrip(app, share) {
  const { width, height } = await strip(app).boundingBox();
  await strip(app).click({ position: { x: 7 + share * (width - 14), y: height / 2 } });
}

/** Expects the row to begin at the top edge of the text. */
export async function expectAtTop(app, row) {
  const offset = async () => Math.abs((await row.boundingBox()).y - (await reading(app).boundingBox()).y);
  await expect.poll(offset).toBeLessThanOrEqual(2);
}

export async function searchFor(app, words) {
  await app.button("reader.search.open").click();
  await app.field("reader.search.field").fill(words);
}
