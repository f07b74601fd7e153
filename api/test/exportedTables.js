import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { parse } from "csv-parse/sync";
import { exportStudy } from "../src/services/study/exportStudy.js";

/** The researcher's export as `{ samples, sessions, mood, days, codebook }`, read by a CSV parser that shares no code with our writer. */
export async function exportedTables(db, studyId) {
  const scratch = mkdtempSync(join(tmpdir(), "els-export-"));
  try {
    const folder = join(scratch, "study");
    await exportStudy(db, studyId, folder);
    return Object.fromEntries(
      readdirSync(folder).map((name) => [basename(name, ".csv"), parse(readFileSync(join(folder, name)), { columns: true })]),
    );
  } finally {
    rmSync(scratch, { recursive: true });
  }
}
