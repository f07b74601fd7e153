import { PREVIEW_CHARS } from "./limits.js";

/** What the thread shows of an item's passages. */
export function summarisePassages(passages) {
  let opening = "";
  let durationMs = null;
  for (const { text, startMs, endMs } of passages) {
    if (opening.length <= PREVIEW_CHARS) opening += opening ? ` ${text}` : text;
    const last = endMs ?? startMs ?? null;
    if (last !== null) durationMs = Math.max(durationMs ?? 0, last);
  }
  // The cut must not leave half of a two-unit character.
  const preview = opening.length > PREVIEW_CHARS ? `${opening.slice(0, PREVIEW_CHARS - 1).replace(/[\ud800-\udbff]$/, "")}…` : opening;
  return { passageCount: passages.length, durationMs, preview: preview || null };
}
