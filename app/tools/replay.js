// Sends a recording through the app's own ring code, recorder and queries, and prints what Analysis would show.
import { appendFileSync, mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { floorTo, MINUTE_MS, SAMPLING_RATES } from "@els/core/samples/limits";
import { z } from "zod";
import { dateOf } from "@/entities/calendar";
import { writeExport } from "@/services/export/writeExport";
import { createFakeClock } from "@test/fakeClock";
import { createRig } from "@test/recordingRig";
import { parseRecording } from "./recordingFile";

const USAGE = "Usage: pnpm replay FILE.csv --rate HZ --start ISO_TIME [--csv FOLDER]";

function readArguments() {
  const { values, positionals } = parseArgs({
    options: { rate: { type: "string" }, start: { type: "string" }, csv: { type: "string" } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const rateHz = Number(values.rate);
  if (!SAMPLING_RATES.includes(rateHz)) throw new Error(`--rate must be one of ${SAMPLING_RATES.join(", ")}.\n${USAGE}`);
  const isTime = z.iso.datetime({ offset: true, local: true }).safeParse(values.start).success;
  const start = Date.parse(values.start);
  if (!isTime || !(start >= 0)) throw new Error(`--start must be a time such as 2027-01-12T08:15:00Z.\n${USAGE}`);
  const pathOf = (path) => resolve(process.env.INIT_CWD ?? ".", path);
  return { file: pathOf(positionals[0]), rateHz, start, folder: values.csv && pathOf(values.csv) };
}

async function record(rows, rateHz, start) {
  const clock = createFakeClock(start + rows.reduce((earliest, { ms }) => Math.min(earliest, ms), 0));
  // As on a locked iPhone, only arriving readings drive the app.
  clock.timersFrozen = true;
  const rig = await createRig({ clock, rateHz, signal: null });
  await rig.record();
  for (const { ms, edaMicroS } of rows) {
    if (edaMicroS <= 0) continue;
    await clock.advance(Math.max(0, start + ms - clock.now()));
    rig.send(start + ms, edaMicroS);
  }
  await rig.recorder.stop();
  const { ended } = rig.recorder.get();
  if (ended) throw new Error(`The recording ended early: ${ended.reason}.`);
  return rig;
}

async function readBack(rig) {
  const samples = await rig.samples();
  const minutes = new Set(samples.map(({ ts }) => floorTo(ts, MINUTE_MS)));
  const days = await Promise.all([...new Set([...minutes].map(dateOf))].map(rig.journal.day));
  return {
    samples,
    peaks: days.flatMap((day) => day.peaks),
    days: days.map(({ date, recordedMinutes, meanStress, hours }) => ({
      date,
      recordedMinutes,
      meanStress,
      hourlyMeanEda: hours.map((hour) => hour.meanEda).filter((mean) => mean !== null),
    })),
  };
}

async function exportCsv(db, folder, days) {
  mkdirSync(folder, { recursive: true });
  if (days.length === 0) return;
  function createFile(name) {
    const path = resolve(folder, name);
    writeFileSync(path, "");
    return { write: (text) => appendFileSync(path, text), close() {}, abort: () => rmSync(path) };
  }
  const request = { firstDate: days[0].date, lastDate: days.at(-1).date, format: "csv", include: { samples: true, sessions: true } };
  await writeExport({ db, files: { createFile }, onStep() {} }, request);
}

try {
  const { file, rateHz, start, folder } = readArguments();
  const rig = await record(parseRecording(readFileSync(file, "utf8")), rateHz, start);
  const result = await readBack(rig);
  if (folder) await exportCsv(rig.db, folder, result.days);
  console.log(JSON.stringify(result));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
