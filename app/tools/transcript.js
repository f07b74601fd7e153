// `pnpm transcript FILE` prints the passages that the app would import from FILE, as one line of JSON.
import { readFileSync, statSync } from "node:fs";
import { resolve } from "node:path";
import { importTranscriptFile, TranscriptError } from "@els/core/transcripts/importTranscript";
import { MAX_FILE_BYTES } from "@els/core/transcripts/limits";

function passagesOf(file) {
  // pnpm runs scripts in the project's root, and names the folder that it was called from.
  const path = resolve(process.env.INIT_CWD ?? "", file);
  if (statSync(path).size > MAX_FILE_BYTES) throw new TranscriptError("tooLarge");
  return importTranscriptFile(readFileSync(path));
}

const files = process.argv.slice(2);
if (files.length !== 1 || files[0] === "--help") {
  console.error("Usage: pnpm transcript FILE    (WebVTT, SRT, SBV or plain text, in UTF-8)");
  process.exit(2);
}
try {
  console.log(JSON.stringify(passagesOf(files[0])));
} catch (error) {
  if (!(error instanceof TranscriptError) && !error.syscall) throw error;
  console.error(`${files[0]}: ${error.message}`);
  process.exitCode = 1;
}
