import { mkdir, mkdtemp, open, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { CSV_LINE_END, csvLine, csvTable } from "@els/core/csv/writer";
import { EDA_UNITS_PER_MICRO_S, MINUTE_MS, slotMs } from "@els/core/samples/limits";
import { unpackMinute } from "@els/core/samples/packedMinute";
import { CODEBOOK, CODEBOOK_HEADER, codebookRows } from "./codebook.js";
import { localTimeIn } from "./localTime.js";
import { noteCell } from "./noteCell.js";
import { pseudonymOf } from "./participants.js";

// The export may run inside the server, which answers requests between two pages.
const PAGE_MINUTES = 30;

const minutesOf = (ms) => (ms / MINUTE_MS).toFixed(4);
// "00.000Z" to "59.900Z", by tenths of a second.
const SECONDS = Array.from({ length: 600 }, (_, tenth) => new Date(tenth * 100).toISOString().slice(17));

function sampleLines(prefix, { startAt, data }, rateHz) {
  const { offsets, edas, levels } = unpackMinute(data, rateHz);
  const start = prefix + startAt.toISOString().slice(0, 17);
  return offsets.map((offset, at) => `${start}${SECONDS[offset / 100]},${edas[at] / EDA_UNITS_PER_MICRO_S},${levels[at]}${CSV_LINE_END}`).join("");
}

async function* minutePages(db, sessionKey) {
  for (let after; ;) {
    const page = await db.sampleMinute.findMany({ where: { sessionKey, startAt: { gt: after } }, orderBy: { startAt: "asc" }, take: PAGE_MINUTES });
    yield page;
    if (page.length < PAGE_MINUTES) return;
    after = page.at(-1).startAt;
  }
}

/** The totals come from the rows just written, so the files agree even while phones upload. */
async function writeSession({ db, files, pseudonym, msByDate }, session) {
  const { id, startedAt, endedAt, timeZone, samplingRateHz: rateHz, simulated, note } = session;
  const localTime = localTimeIn(timeZone);
  let samples = 0;
  for await (const page of minutePages(db, session.key)) {
    const before = samples;
    for (const { startAt, count } of page) {
      const { date } = localTime(startAt);
      msByDate.set(date, (msByDate.get(date) ?? 0) + count * slotMs(rateHz));
      samples += count;
    }
    await files["samples.csv"].addLines(page.map((minute) => sampleLines(`${pseudonym},${id},`, minute, rateHz)).join(""), samples - before);
  }
  const times = [startedAt.toISOString(), endedAt?.toISOString()];
  const totals = [samples, minutesOf(samples * slotMs(rateHz))];
  await files["sessions.csv"].addRows([[pseudonym, id, ...times, timeZone, rateHz, ...totals, simulated ? "TRUE" : "FALSE", noteCell(note)]]);
}

async function writeParticipant(db, files, { pseudonym, ...where }) {
  const msByDate = new Map();
  const sessions = await db.studySession.findMany({ where, orderBy: [{ startedAt: "asc" }, { id: "asc" }] });
  for (const session of sessions) await writeSession({ db, files, pseudonym, msByDate }, session);
  await files["days.csv"].addRows([...msByDate.keys()].sort().map((date) => [pseudonym, date, minutesOf(msByDate.get(date))]));

  const exported = new Set(sessions.map(({ id }) => id));
  const entries = await db.moodEntry.findMany({ where, orderBy: [{ at: "asc" }, { id: "asc" }] });
  await files["mood.csv"].addRows(
    entries.map(({ sessionId, at, valence, arousal, activity, place, note }) => [
      ...[pseudonym, exported.has(sessionId) ? sessionId : null, at.toISOString()],
      ...[valence, arousal, activity, place, noteCell(note)],
    ]),
  );
}

/** In the order of their pseudonyms, which tells nothing of who joined when. */
async function participantsOf(db, studyId) {
  const some = { some: { studyId } };
  const found = await db.participant.findMany({ where: { OR: [{ sessions: some }, { moodEntries: some }] }, select: { id: true } });
  const participants = found.map(({ id }) => ({ participantId: id, studyId, pseudonym: pseudonymOf(id, studyId) }));
  return participants.sort((a, b) => a.pseudonym.localeCompare(b.pseudonym));
}

async function openCsv(path) {
  const handle = await open(path, "wx");
  const file = {
    rows: 0,
    addLines(text, rows) {
      file.rows += rows;
      return handle.appendFile(text);
    },
    addRows: (rows) => file.addLines(rows.map(csvLine).join(""), rows.length),
    close: () => handle.close(),
  };
  return file;
}

async function writeStudy(db, studyId, folder) {
  const files = {};
  try {
    for (const [name, columns] of Object.entries(CODEBOOK)) {
      files[name] = await openCsv(join(folder, name));
      await files[name].addLines(csvLine(Object.keys(columns)), 0);
    }
    for (const participant of await participantsOf(db, studyId)) await writeParticipant(db, files, participant);
  } finally {
    await Promise.all(Object.values(files).map((file) => file.close()));
  }
  await writeFile(join(folder, "codebook.csv"), csvTable(CODEBOOK_HEADER, codebookRows()));
  return Object.fromEntries(Object.entries(files).map(([name, { rows }]) => [name, rows]));
}

/** Writes a study to a new folder, which appears only when it is complete and which only its owner can read. Returns each file's rows. */
export async function exportStudy(db, studyId, folder) {
  await mkdir(dirname(folder), { recursive: true });
  const draft = await mkdtemp(`${folder}.unfinished-`);
  try {
    const rows = await writeStudy(db, studyId, draft);
    await rename(draft, folder);
    return rows;
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}
