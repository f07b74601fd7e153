import { unpackMinute } from "@els/core/samples/packedMinute";
import { countSamples, streamPackedMinutes } from "@/database/minutes";
import { readMoodsBetween } from "@/database/moodEntries";
import { readSessionsBetween } from "@/database/sessions";
import { daySpan } from "@/entities/calendar";
import { FORMATS, recordOf, TABLES } from "./formats";
import { createSampleRows } from "./sampleRows";
import { createSplitFile } from "./splitFile";

const ROWS_PER_STEP = 5000;
const READERS = { sessions: readSessionsBetween, mood: readMoodsBetween };

/**
 * Writes the local days `firstDate` to `lastDate`, and returns `[{ file, table, rows, mimeType }]`. A table without rows gets no CSV file.
 * `table` is null for JSON, which holds them all. `onStep(fraction)` is awaited every few thousand rows.
 * If it or anything else throws, the files are deleted.
 */
export async function writeExport({ db, files, onStep }, { firstDate, lastDate, format: extension, include }) {
  const format = FORMATS[extension];
  const span = { from: daySpan(firstDate).from, to: daySpan(lastDate).to };
  const outputs = [];

  async function addSamples(target) {
    const total = await countSamples(db, span);
    const sampleRows = createSampleRows(format);
    let written = 0;
    let reported = 0;
    await streamPackedMinutes(db, span, async (page) => {
      for (const { sessionId, startTs, rateHz, data, count } of page) {
        const minute = { sessionId, startTs, ...unpackMinute(data, rateHz) };
        target.add("samples", count, (from, to) => sampleRows(minute, from, to));
        written += count;
        if (written - reported < ROWS_PER_STEP) continue;
        reported = written;
        // A running recording adds samples after the count.
        await onStep(Math.min(1, written / total));
      }
    });
  }

  async function addRecords(target, table) {
    const rows = await db.read((tx) => READERS[table](tx, span));
    const lines = rows.map((row) => format.row(recordOf(table, row)));
    target.add(table, lines.length, (from, to) => lines.slice(from, to).join(format.separator));
  }

  try {
    for (const tables of format.filePerTable ? TABLES.map((table) => [table]) : [TABLES]) {
      const onlyTable = format.filePerTable ? tables[0] : null;
      const name = `${onlyTable ?? "export"}_${firstDate}_${lastDate}`;
      const startFile = (part) => {
        const file = files.createFile(`${name}${part > 1 ? `_part${part}` : ""}.${extension}`);
        outputs.push({ file, table: onlyTable, rows: 0, mimeType: format.mimeType });
        return outputs[outputs.length - 1];
      };
      const target = createSplitFile({ format, tables, startFile });
      for (const table of tables.filter((each) => include[each])) await (table === "samples" ? addSamples(target) : addRecords(target, table));
      target.close();
    }
    await onStep(1);
    return outputs;
  } catch (error) {
    outputs.forEach(({ file }) => file.abort());
    throw error;
  }
}
