/** What a passage is called: its time, or in a text without times its number, where `index` is known. */
export function placeName({ t, format }, { startMs }, index) {
  if (startMs !== null) return format.elapsed(startMs);
  return index === undefined ? t("reader.passage.title") : t("reader.numbered", { number: index + 1 });
}

export const sourceOf = (wording, passage, index) => [placeName(wording, passage, index), passage.speaker].filter(Boolean).join(" · ");
