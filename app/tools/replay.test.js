import { spawnSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { parse } from "csv-parse/sync";
import { parseRecording } from "./recordingFile";

test.each([
  ["plain", "t_ms,eda_us\n0,2\n250,0.5\n"],
  ["a BOM and CRLF", "\uFEFFt_ms,eda_us\r\n0,2\r\n250,0.5"],
  ["spaces, quotes and blank lines", '\n t_ms , "eda_us" \n\n 0 , 2.0\n , \n"250",5e-1 \n  \n'],
  ["semicolons", "t_ms; eda_us\n0;2\n250;0.5"],
  ["tabs", "t_ms\teda_us\n0\t2\n250\t0.5"],
  ["other columns", "EDA_US,note,t_ms\n2,a,0\n.5,,250,\n"],
])("a file with %s reads the same", (_name, text) => {
  expect(parseRecording(text)).toEqual([
    { ms: 0, edaMicroS: 2 },
    { ms: 250, edaMicroS: 0.5 },
  ]);
});

test.each([
  ["", /Line 1: expected the header/],
  ["time,eda\n0,2", /Line 1: expected the header t_ms,eda_us, found "time,eda"/],
  ["t_ms;eda_us\n1.000;2", /Line 2: t_ms must be whole/],
  ["t_ms,eda_us\n\n0,2,5", /Line 3: 3 values under 2 headings/],
  ['t_ms,eda_us\n0,"2,5"', /Line 2: eda_us must be a number/],
  ["t_ms,eda_us\n0,2\n250", /Line 3: eda_us must be a number/],
  ["t_ms,eda_us\n0.25,2", /Line 2: t_ms must be whole/],
])("%j is refused with its line and cause", (text, message) => {
  expect(() => parseRecording(text)).toThrow(message);
});

const start = "2027-01-12T18:29:30Z";
let folder;
beforeEach(() => (folder = mkdtempSync(join(tmpdir(), "replay-"))));
afterEach(() => rmSync(folder, { recursive: true }));

/** Replays a minute over midnight in a half-hour zone, called from `folder` as pnpm would. */
function replay(...options) {
  const rows = Array.from({ length: 240 }, (_, index) => `${index * 250},${index < 4 ? 0 : 20}`);
  writeFileSync(join(folder, "in.csv"), ["t_ms,eda_us", ...rows].join("\n"));
  const command = ["--import", "./scripts/app-imports.js", "app/tools/replay.js", "in.csv", "--rate", "1", "--start", start, ...options];
  const env = { ...process.env, TZ: "Asia/Kolkata", INIT_CWD: folder };
  return spawnSync(process.execPath, command, { cwd: join(__dirname, "../.."), env, encoding: "utf8" });
}

test("the command prints samples, peaks and local days", () => {
  const { samples, peaks, days } = JSON.parse(replay().stdout);
  expect(samples).toHaveLength(59);
  expect(samples[0]).toEqual({ ts: Date.parse(start) + 1000, edaMicroS: 20, stressLevel: 100 });
  expect(peaks).toEqual([Date.parse(start) + 31_000]);
  expect(days).toEqual([
    { date: "2027-01-12", recordedMinutes: 29 / 60, meanStress: 100, hourlyMeanEda: [20] },
    { date: "2027-01-13", recordedMinutes: 0.5, meanStress: 100, hourlyMeanEda: [20] },
  ]);
});

test("--csv also writes the app's export of the same samples, into a new folder", () => {
  const { samples } = JSON.parse(replay("--csv", "new/export").stdout);
  const names = readdirSync(join(folder, "new/export")).sort();
  expect(names).toEqual(["samples_2027-01-12_2027-01-13.csv", "sessions_2027-01-12_2027-01-13.csv"]);
  const [rows, [session]] = names.map((name) => parse(readFileSync(join(folder, "new/export", name)), { columns: true, cast: true }));
  expect(rows).toHaveLength(59);
  expect(rows).toEqual(
    samples.map(({ ts, edaMicroS, stressLevel }) => ({
      ts_iso: new Date(ts).toISOString(),
      session_id: session.session_id,
      eda_us: edaMicroS,
      stress: stressLevel,
    })),
  );
});

test("a --csv that is no folder fails with its cause", () => {
  expect(replay("--csv", "in.csv")).toMatchObject({ status: 1, stdout: "", stderr: expect.stringMatching(/already exists.*in\.csv/) });
});
