import { expect, test } from "@jest/globals";
import { PREVIEW_CHARS } from "./limits.js";
import { summarisePassages } from "./preview.js";

test("a preview joins the first passages, and the duration is the latest time given", () => {
  const passages = [
    { text: "One.", startMs: 0, endMs: 9000 },
    { text: "Two.", startMs: 5000, endMs: null },
  ];
  expect(summarisePassages(passages)).toEqual({ passageCount: 2, durationMs: 9000, preview: "One. Two." });
  expect(summarisePassages([])).toEqual({ passageCount: 0, durationMs: null, preview: null });
});

test("a preview is never cut inside a character", () => {
  expect(summarisePassages([{ text: "😀".repeat(PREVIEW_CHARS) }]).preview).toBe(`${"😀".repeat(PREVIEW_CHARS / 2 - 1)}…`);
});
