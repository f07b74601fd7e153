// A format turns rows into text. Its layout says what surrounds the rows of a file.
import { csvField, csvLine, CSV_LINE_END } from "@els/core/csv/writer";
import { EDA_UNITS_PER_MICRO_S } from "@els/core/samples/limits";

export const TABLES = ["sessions", "samples", "mood"];

const iso = (ts) => (ts === null ? null : new Date(ts).toISOString());

const COLUMNS = {
  sessions: {
    session_id: (session) => session.id,
    started_iso: (session) => iso(session.startedAt),
    ended_iso: (session) => iso(session.endedAt),
    sampling_rate_hz: (session) => session.samplingRateHz,
    simulated: (session) => session.simulated || session.example,
    note: (session) => session.note,
  },
  mood: {
    ts_iso: (mood) => iso(mood.ts),
    ...Object.fromEntries(["valence", "arousal", "activity", "place", "note"].map((name) => [name, (mood) => mood[name]])),
  },
};

export const recordOf = (table, row) => Object.fromEntries(Object.entries(COLUMNS[table]).map(([name, read]) => [name, read(row)]));

/** Remembers the text of each small whole number, because formatting numbers is the slow part without a JIT. */
const textsOf = (length, format) => Array.from({ length }, (_, number) => format(number));
let lookups;
const buildLookups = () => ({
  seconds: textsOf(60, (second) => `${String(second).padStart(2, "0")}.`),
  millis: textsOf(1000, (ms) => `${String(ms).padStart(3, "0")}Z`),
  decimals: textsOf(EDA_UNITS_PER_MICRO_S, (units) => (units / EDA_UNITS_PER_MICRO_S).toFixed(4).slice(1)),
});

/** The samples `from` up to `to` of an unpacked minute, each between the format's fixed pieces. One Date serves them all. */
export function sampleRows(format, { startTs, sessionId, offsets, edas, levels }, from, to) {
  const { seconds, millis, decimals } = (lookups ??= buildLookups());
  const [beforeTime, beforeEda, beforeStress, end] = format.samplePieces(sessionId);
  const minute = beforeTime + iso(startTs).slice(0, -"00.000Z".length);
  const units = EDA_UNITS_PER_MICRO_S;
  const rows = [];
  for (let index = from; index < to; index++) {
    const offset = offsets[index];
    const eda = edas[index];
    const time = seconds[(offset / 1000) | 0] + millis[offset % 1000];
    rows[index - from] = minute + time + beforeEda + ((eda / units) | 0) + decimals[eda % units] + beforeStress + levels[index] + end;
  }
  return rows.join(format.separator);
}

const jsonOpening = (table) => `${table === TABLES[0] ? "{" : "],\n"}"${table}":[`;

export const FORMATS = {
  csv: {
    mimeType: "text/csv",
    separator: "",
    filePerTable: true,
    opening: (table) => csvLine(table === "samples" ? ["ts_iso", "session_id", "eda_us", "stress"] : Object.keys(COLUMNS[table])),
    ending: "",
    row: (record) => csvLine(Object.values(record)),
    samplePieces: (sessionId) => ["", `,${csvField(sessionId)},`, ",", CSV_LINE_END],
  },
  json: {
    mimeType: "application/json",
    separator: ",\n",
    filePerTable: false,
    opening: jsonOpening,
    ending: "]}\n",
    row: (record) => JSON.stringify(record),
    samplePieces: (sessionId) => ['{"ts_iso":"', `","session_id":${JSON.stringify(sessionId)},"eda_us":`, ',"stress":', "}"],
  },
};
