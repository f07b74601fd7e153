import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { exportedTables } from "../../../test/exportedTables.js";
import { startTestApi } from "../../../test/testApi.js";
import { createTestCourse } from "../../../test/testCourse.js";
import { createTestStudy, samplesOf } from "../../../test/testStudy.js";
import { HOUR } from "../../clock.js";
import { exportStudy } from "./exportStudy.js";

let api, scratch;
beforeAll(async () => {
  api = await startTestApi({ now: "2026-11-01T00:00:00Z" });
  scratch = mkdtempSync(join(tmpdir(), "els-export-"));
});
afterAll(async () => {
  await api.close();
  rmSync(scratch, { recursive: true });
});

const contextWith = (note) => ({ context: { activity: "exam", place: "home", note } });

test("every note comes back as text, and as written once a leading apostrophe is taken off", async () => {
  const plain = ["a, b", 'she said "hi"', "two\nlines", "two\r\nlines", "🙂 Prüfung", "NATO", "no", "3 hours"];
  const misread = ["=1+1", "- tired", "NA", " NA ", "n/a", "None", "null", "NaN", "TRUE", "F", "007", "1e5", " ", "'tis", "'=1"];
  const study = await createTestStudy(api);
  const participant = await study.enrol();
  const ts = api.clock.now().getTime();
  for (const [index, note] of [...plain, ...misread, ""].entries()) await participant.addMood({ ts: ts + index, ...contextWith(note) });
  await participant.addSession({ context: { note: "NA" } });

  const { mood, sessions } = await exportedTables(api.db, study.id);
  expect(mood.map(({ note }) => note)).toEqual([...plain, ...misread.map((note) => `'${note}`), ""]);
  expect(sessions[0].note).toBe("'NA");
});

test("a session across the end of summer time has every sample once, on the right local day", async () => {
  const study = await createTestStudy(api);
  const participant = await study.enrol();
  // Sunday in Berlin lasts from 22:00 UTC on Saturday to 23:00 UTC. There is a sample every ten minutes.
  const session = await participant.addSession({ startedAt: Date.parse("2026-10-24T21:30:00Z"), samplingRateHz: 1 });
  const samples = samplesOf(session, 26 * 6).map((sample, index) => ({ ...sample, ts: session.startedAt + (index * HOUR) / 6 }));
  for (const half of [samples.slice(0, 78), samples.slice(78)]) await participant.addSamples(session, half);

  const tables = await exportedTables(api.db, study.id);
  expect(tables.samples.map((row) => ({ ts: Date.parse(row.ts_iso), edaMicroS: Number(row.eda_us), stressLevel: Number(row.stress) }))).toEqual(
    samples,
  );
  expect(tables.days.map((row) => `${row.date} ${row.recorded_minutes}`)).toEqual(["2026-10-24 0.0500", "2026-10-25 2.5000", "2026-10-26 0.0500"]);
  expect(tables.sessions).toMatchObject([{ time_zone: "Europe/Berlin", sampling_rate_hz: "1", samples: "156", recorded_minutes: "2.6000" }]);
});

test("it holds no name, account, feedback or other study, and only its owner can read it", async () => {
  const course = await createTestCourse(api, ["Secret Name"]);
  const [user] = course.students;
  await course.comment(user, null, "Secret comment");
  const [other, study] = [await createTestStudy(api), await createTestStudy(api)];
  const elsewhere = await other.enrol(user);
  const otherSession = await elsewhere.addSession({ context: { note: "Secret of another study" } });
  const participant = await study.enrol(user);
  const session = await participant.addSession();
  await participant.addSamples(session, samplesOf(session, 10));
  await participant.addMood({ sessionId: otherSession.id });

  const folder = join(scratch, "private");
  expect(await exportStudy(api.db, study.id, folder)).toEqual({ "samples.csv": 10, "sessions.csv": 1, "mood.csv": 1, "days.csv": 1 });
  const everything = readdirSync(folder).map((name) => readFileSync(join(folder, name), "utf8"));
  expect(everything.join()).not.toMatch(
    new RegExp(["secret", user.id, user.username, participant.id, elsewhere.pseudonym, otherSession.id].join("|"), "i"),
  );
  expect(everything.join()).toContain(participant.pseudonym);
  expect(statSync(folder).mode & 0o077).toBe(0);
});

test("the codebook describes exactly the columns of the other files", async () => {
  const study = await createTestStudy(api);
  const participant = await study.enrol();
  const session = await participant.addSession();
  await participant.addSamples(session, samplesOf(session, 1));
  await participant.addMood();

  const { codebook, ...tables } = await exportedTables(api.db, study.id);
  const columns = Object.entries(tables).flatMap(([name, [row]]) => Object.keys(row).map((column) => `${name}.csv ${column}`));
  expect(codebook.map(({ file, column }) => `${file} ${column}`).sort()).toEqual(columns.sort());
});
