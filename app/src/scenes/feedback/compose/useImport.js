import { importTranscriptFile, importTranscriptText, TranscriptError } from "@els/core/transcripts/importTranscript";
import { MAX_FILE_BYTES } from "@els/core/transcripts/limits";
import { useState } from "react";
import { useWording } from "@/context/AppearanceContext";
import { withIds } from "@/entities/passageEdits";
import { pickFile } from "@/platform/pickFile";
import { newId } from "@/services/newId";

// The importer holds the thread, so the busy state has to be on screen before it starts.
const afterPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** `busy` and `failure.source` say where the text comes from: "file", or the field "pasted" or "body". A failure changes nothing. */
export function useImport(composition, passages, onImported) {
  const { t, format } = useWording();
  const [busy, setBusy] = useState(null);
  const [failure, setFailure] = useState(null);

  function fail(source, error, name) {
    const { code, details } = error instanceof TranscriptError ? error : { code: "unreadable", details: {} };
    const limit = code === "tooLarge" ? MAX_FILE_BYTES / 1024 / 1024 : (details.limit ?? null);
    setFailure({ source, name, text: t(`compose.import.errors.${code}`, { line: details.line, limit: format.number(limit) }) });
  }

  async function run(source, read, name) {
    setBusy(source);
    setFailure(null);
    try {
      await afterPaint();
      const imported = withIds((await read()).passages, newId().slice(0, 8), passages);
      composition.setPassages("imported", imported, source === "file" ? undefined : source);
      onImported();
      return true;
    } catch (error) {
      fail(source, error, name);
      return false;
    } finally {
      setBusy(null);
    }
  }

  async function readFile({ size, bytes }) {
    if (size > MAX_FILE_BYTES) throw new TranscriptError("tooLarge");
    return importTranscriptFile(await bytes());
  }

  return {
    busy,
    failure,
    fromFile: () => pickFile((file) => run("file", () => readFile(file), file.name)).catch((error) => fail("file", error)),
    /** Resolves to whether it worked. */
    fromField: (field) => run(field, () => importTranscriptText(composition.fields[field])),
  };
}
