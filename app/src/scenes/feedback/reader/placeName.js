/** What a passage is called: its time, or in a text without times its number. */
export const placeName = ({ t, format }, { startMs }, index) =>
  startMs === null ? t("reader.numbered", { number: index + 1 }) : format.elapsed(startMs);

export const sourceOf = (wording, passage, index) => [placeName(wording, passage, index), passage.speaker].filter(Boolean).join(" · ");
