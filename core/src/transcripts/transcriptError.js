import { MAX_FILE_BYTES, MAX_PASSAGES, MAX_TRANSCRIPT_CHARS } from "./limits.js";

const MESSAGES = {
  empty: () => "The transcript holds no text.",
  tooLarge: () => `The file is larger than ${MAX_FILE_BYTES / 1024 / 1024} MB.`,
  tooLong: () => `The transcript is longer than ${MAX_TRANSCRIPT_CHARS} characters. Split it into parts.`,
  tooManyPassages: () => `The transcript has more than ${MAX_PASSAGES} passages. Split it into parts.`,
  pdf: () => "This is a PDF file. Copy its text, or export the transcript as VTT, SRT, SBV or plain text.",
  word: () => "This is a Word or other office file. Copy its text, or export the transcript as VTT, SRT, SBV or plain text.",
  encoding: () => "The file is not UTF-8 text. Save it again with the encoding UTF-8.",
  brokenTimeLine: ({ line }) => `Line ${line} should give a start and an end time, such as 00:01:02.500 --> 00:01:05.000.`,
  timeRunsBack: ({ line }) => `The times jump back at line ${line}. Correct them, or import each recording on its own.`,
};

/** A refused import. Screens translate `code` with `details`; `line` counts from 1. */
export class TranscriptError extends Error {
  constructor(code, details = {}) {
    super(MESSAGES[code](details));
    this.name = "TranscriptError";
    this.code = code;
    this.details = details;
    this.line = details.line;
  }
}
