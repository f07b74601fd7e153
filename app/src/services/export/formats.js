// A format turns rows into text. Its layout says what surrounds the rows of a file.
import { csvField, csvLine, CSV_LINE_END } from "@els/core/csv/writer";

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

const jsonOpening = (table) => `${table === TABLES[0] ? "{" : "],\n"}"${table}":[`;

export const FORMATS = {
  csv: {
    mimeType: "text/csv",
    separator: "",
    filePerTable: true,
    opening: (table) => csvLine(table === "samples" ? ["ts_iso", "session_id", "eda_us", "stress"] : Object.keys(COLUMNS[table])),
    ending: "",
    row: (record) => csvLine(Object.values(record)),
    samplePieces: { beforeTime: "", beforeEda: (sessionId) => `,${csvField(sessionId)},`, beforeStress: ",", end: CSV_LINE_END },
  },
  json: {
    mimeType: "application/json",
    separator: ",\n",
    filePerTable: false,
    opening: jsonOpening,
    ending: "]}\n",
    row: (record) => JSON.stringify(record),
    samplePieces: {
      beforeTime: '{"ts_iso":"',
      beforeEda: (sessionId) => `","session_id":${JSON.stringify(sessionId)},"eda_us":`,
      beforeStress: ',"stress":',
      end: "}",
    },
  },
};
