import { isCaptionFile, readCues } from "./captionFile.js";
import { readMarkup, tidySpaces } from "./cueMarkup.js";
import { inTimeOrder } from "./cueOrder.js";
import { MAX_FILE_BYTES, MAX_PASSAGES, MAX_TRANSCRIPT_CHARS } from "./limits.js";
import { mergePassages } from "./mergePassages.js";
import { withoutHighlightSteps, withoutRolledLines } from "./repeatedCaptions.js";
import { withLabelledSpeakers } from "./speakerLabels.js";
import { TranscriptError } from "./transcriptError.js";

export { TranscriptError } from "./transcriptError.js";

const SIGNATURES = [
  ["%PDF-", "pdf"],
  ["PK\x03\x04", "word"],
  ["\xd0\xcf\x11\xe0", "word"],
  ["{\\rtf", "word"],
];
// Whisper can colour its console output by confidence.
// eslint-disable-next-line no-control-regex
const TERMINAL_COLOUR = /\x1b\[[\d;]{0,20}m/g;
// Several times what 400,000 characters take in any format. It bounds the work spent on a file that is going to be too long.
const MOST_ROWS = MAX_TRANSCRIPT_CHARS / 2;

function refuseIfOver(size, limit, code) {
  if (size > limit) throw new TranscriptError(code, { limit });
}

/** The lines that hold something, as { line, text, afterBlank }. */
function rowsOf(text) {
  const rows = [];
  let afterBlank = false;
  text.split(/\r{0,2}\n|[\r\u2028\u2029]/).forEach((raw, index) => {
    const tidy = raw && tidySpaces(raw);
    if (tidy) rows.push({ line: index + 1, text: tidy, afterBlank, time: null });
    afterBlank = !tidy;
    if (rows.length > MOST_ROWS) throw new TranscriptError("tooLong", { limit: MAX_TRANSCRIPT_CHARS });
  });
  return rows;
}

function captionCues(rows) {
  const cues = readCues(rows).map((cue) => ({ ...cue, lines: readMarkup(cue.source) }));
  return inTimeOrder(withoutRolledLines(withoutHighlightSteps(cues.filter((cue) => cue.lines.length))));
}

const proseCues = (rows) =>
  rows.map(({ text, afterBlank }) => ({ startMs: null, endMs: null, opensParagraph: afterBlank, lines: [{ speaker: null, text }] }));
const lengthOf = (items) => items.reduce((sum, item) => sum + item.text.length, 0);

/**
 * Reads WebVTT, SRT, SBV or plain text, told apart by content.
 * Returns { passages: [{ startMs, endMs, speaker, text }] } with null for what the text doesn't give, or throws a TranscriptError.
 */
export function importTranscriptText(text) {
  refuseIfOver(text.length, MAX_FILE_BYTES, "tooLarge");
  // UTF-16 without a byte order mark passes for UTF-8 with a NUL after each letter.
  if (text.includes("\0")) throw new TranscriptError("encoding");
  const rows = rowsOf(text.replace(TERMINAL_COLOUR, ""));
  if (!rows.length) throw new TranscriptError("empty");

  const cues = withLabelledSpeakers(isCaptionFile(rows) ? captionCues(rows) : proseCues(rows));
  // Merging only adds spaces, bar the one that each cut may drop, so a text far too long need not be merged.
  refuseIfOver(lengthOf(cues.flatMap((cue) => cue.lines)) - MAX_PASSAGES, MAX_TRANSCRIPT_CHARS, "tooLong");
  const passages = mergePassages(cues);
  if (!passages.length) throw new TranscriptError("empty");
  refuseIfOver(lengthOf(passages), MAX_TRANSCRIPT_CHARS, "tooLong");
  refuseIfOver(passages.length, MAX_PASSAGES, "tooManyPassages");
  return { passages };
}

/** Whether a text opens like a caption file. It looks at the start alone, so it can run on each keystroke. */
export function opensWithCaptions(text) {
  const rows = rowsOf(text.slice(0, 4000));
  return rows.length > 1 && isCaptionFile(rows);
}

function decodeUtf8(bytes) {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new TranscriptError("encoding");
  }
}

/** Like importTranscriptText, for a file's content as a Uint8Array. */
export function importTranscriptFile(bytes) {
  refuseIfOver(bytes.length, MAX_FILE_BYTES, "tooLarge");
  const start = String.fromCharCode(...bytes.subarray(0, 8));
  for (const [signature, code] of SIGNATURES) if (start.startsWith(signature)) throw new TranscriptError(code);
  return importTranscriptText(decodeUtf8(bytes));
}
