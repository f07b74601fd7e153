import { TranscriptError } from "./transcriptError.js";

const LONGEST_CROSSTALK_MS = 5 * 60_000;

/**
 * Cues with starts that never fall. Misplaced cues are sorted in where that is unambiguous. Where people talk at once, the
 * file's order stands, because sorting would shuffle their sentences together.
 */
export function inTimeOrder(cues) {
  if (cues.every((cue, index) => !index || cues[index - 1].startMs <= cue.startMs)) return cues;
  const sorted = [...cues].sort((a, b) => a.startMs - b.startMs || a.line - b.line);
  if (sorted.every((cue, index) => !index || sorted[index - 1].endMs <= cue.startMs)) return sorted;

  let startMs = 0;
  return cues.map((cue, index) => {
    const staysBack = cues[index + 1]?.startMs < startMs - LONGEST_CROSSTALK_MS;
    if (staysBack && cue.startMs < startMs - LONGEST_CROSSTALK_MS) throw new TranscriptError("timeRunsBack", { line: cue.line });
    startMs = Math.max(startMs, cue.startMs);
    return { ...cue, startMs, endMs: Math.max(startMs, cue.endMs) };
  });
}
