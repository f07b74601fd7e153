import { parse } from "csv-parse/sync";
import fc from "fast-check";
import { insertMood } from "@/database/moodEntries";
import { updateSessionNote } from "@/database/sessions";
import { daySpan } from "@/entities/calendar";
import { settle } from "@test/fakeClock";
import { createMemoryFiles } from "@test/memoryFiles";
import { createRig } from "@test/recordingRig";
import { storeSession } from "@test/storedSessions";
import { createExporter } from "./createExporter";

const { from: midnight } = daySpan("2027-01-12");
const request = { firstDate: "2027-01-12", lastDate: "2027-01-13", format: "csv", include: { samples: true, mood: true, sessions: true } };

async function setUp(pause = async () => {}) {
  const rig = await createRig();
  const { disk, ...files } = createMemoryFiles();
  disk.set("left by an earlier launch", "");
  const exporter = createExporter({ db: rig.db, files, pause });
  const texts = (changes) => exporter.start({ ...request, ...changes }).then(() => [...disk.values()]);
  return { ...rig, disk, exporter, texts };
}

const mood = { sessionId: null, valence: 3, arousal: 2, activity: "lecture", place: "campus" };
const addMood = (db, index, note) => db.write([], (tx) => insertMood(tx, { ...mood, id: `m${index}`, ts: midnight + index, note }));

test.each([1, 2, 5, 10])("at %i Hz, both formats hold exactly the samples of the chosen days", async (rateHz) => {
  const { db, samples, texts } = await setUp();
  const end = daySpan(request.lastDate).to;
  // From 0.01 to 200 µS, with a gap, over the first midnight and over the last.
  const microS = (second) => (second % 50 > 45 ? null : Math.min(200, 0.01 * 1.1 ** Math.abs(second - 60)));
  const expected = [];
  const sessions = [];
  for (const startedAt of [midnight - 60_000, end - 120_000]) {
    const { id } = await storeSession(db, { startedAt, minutes: 3, rateHz, microS });
    sessions.push(expect.objectContaining({ session_id: id, started_iso: new Date(startedAt).toISOString(), sampling_rate_hz: rateHz }));
    for (const { ts, edaMicroS, stressLevel } of await samples(id))
      if (ts >= midnight && ts < end) expected.push({ ts_iso: new Date(ts).toISOString(), session_id: id, eda_us: edaMicroS, stress: stressLevel });
  }
  expect(expected.map((row) => row.eda_us)).toEqual(expect.arrayContaining([0.01, 200]));
  expect(parse((await texts())[1], { columns: true, cast: true })).toEqual(expected);
  expect((await texts({ format: "json" })).map((text) => JSON.parse(text))).toEqual([{ sessions, samples: expected, mood: [] }]);
});

test("only what is included is written", async () => {
  const { db, disk, texts } = await setUp();
  await storeSession(db, { startedAt: midnight, minutes: 1, microS: () => 2 });
  await addMood(db, 0, "Note");
  for (const table of Object.keys(request.include)) {
    const [json] = await texts({ format: "json", include: { [table]: true } });
    expect(Object.entries(JSON.parse(json)).flatMap(([name, rows]) => (rows.length ? [name] : []))).toEqual([table]);
    await texts({ include: { [table]: true } });
    expect([...disk.keys()]).toEqual([`${table}_2027-01-12_2027-01-13.csv`]);
  }
});

test("notes of mood entries and sessions come back as text through an independent CSV reader", async () => {
  const { db, texts } = await setUp();
  const plain = ["a, b", "a; b", 'say "hi"', '"', "two\nlines", "two\r\nlines\r", "müde 😴 👩‍🎓", " spaces ", "1+1=2"];
  const formulas = ["=1+1", '=HYPERLINK("x","y")', "+49", "-1", "@A1", " =1", "\t=1", "\n=1"];
  const mixed = fc.sample(fc.string({ unit: fc.constantFrom(...',;"\r\n=😴ä ') }), { seed: 5, numRuns: 40 }).map((text) => `a${text}`);
  const notes = [...plain, ...mixed, ...formulas];
  for (const [index, note] of notes.entries()) {
    await addMood(db, index, note);
    const { id } = await storeSession(db, { startedAt: midnight + index * 60_000, minutes: 0, microS: () => 2 });
    await db.write([], (tx) => updateSessionNote(tx, id, note));
  }

  const [sessions, moods] = await texts();
  expect(moods).toMatch(/^ts_iso,valence,arousal,activity,place,note\r\n2027-01-11T23:00:00.000Z,3,2,lecture,campus,/);
  for (const text of [sessions, moods])
    expect(parse(Buffer.from(text), { columns: true }).map(({ note }) => note)).toEqual([...plain, ...mixed, ...formulas.map((note) => `'${note}`)]);
  const json = JSON.parse((await texts({ format: "json" }))[0]);
  for (const rows of [json.sessions, json.mood]) expect(rows.map(({ note }) => note)).toEqual(notes);
});

test("exactly 1,000,000 rows make one file, and one more makes two", async () => {
  const { db, texts } = await setUp();
  const include = { samples: true };
  const lineCounts = async () => (await texts({ include })).map((text) => text.split("\r\n").length - 1);
  await storeSession(db, { startedAt: midnight, minutes: 1, rateHz: 10, microS: () => 2 });
  await storeSession(db, { startedAt: midnight + 1690 * 60_000, minutes: 1, rateHz: 10, microS: (s) => (s < 40 ? 2 : null) });
  // 1,666 minutes of 600 samples and one of 400. Copying is far quicker than recording them.
  const columns = (await db.all("SELECT name FROM pragma_table_info('minutes') WHERE name NOT IN ('id', 'start_ts')")).map(({ name }) => name);
  const copy = `WITH RECURSIVE steps (step) AS (SELECT 1 UNION ALL SELECT step + 1 FROM steps WHERE step < 1665)
    INSERT INTO minutes (start_ts, ${columns}) SELECT start_ts + step * 60000, ${columns} FROM minutes, steps WHERE count = 600`;
  await db.write([], (tx) => tx.run(copy, []));
  expect(await lineCounts()).toEqual([1 + 1_000_000]);
  await storeSession(db, { startedAt: midnight + 1700 * 60_000, minutes: 1, microS: (s) => (s === 0 ? 3 : null) });
  expect(await lineCounts()).toEqual([1 + 1_000_000, 1 + 1]);
  const [first, second] = await texts({ include, format: "json" });
  expect(first.slice(-15)).toBe('}],\n"mood":[]}\n');
  expect(JSON.parse(second)).toEqual({ sessions: [], samples: [expect.objectContaining({ eda_us: 3 })], mood: [] });
}, 120_000);

test("the file grows while the progress rises to 100 %", async () => {
  const steps = [];
  const { db, disk, texts, exporter } = await setUp(() => steps.push({ ...exporter.progress.get(), written: [...disk.values()][0].length }));
  await storeSession(db, { startedAt: midnight, minutes: 36, rateHz: 10, microS: () => 2 });
  const [text] = await texts({ include: { samples: true } });
  expect(steps.map(({ percent }) => percent)).toEqual([25, 50, 75, 100, 100]);
  for (const { percent, written } of steps) expect((text.length * percent) / 100 - written).toBeLessThan(320_000);
});

test("a cancelled or failed export leaves no file", async () => {
  const pause = jest.fn();
  const { db, texts, exporter } = await setUp(pause);
  await storeSession(db, { startedAt: midnight, minutes: 20, rateHz: 10, microS: () => 2 });
  pause.mockImplementationOnce(exporter.cancel);
  expect([await texts(), exporter.get().status]).toEqual([[], "idle"]);
  pause.mockRejectedValueOnce(new Error("full"));
  expect([await texts(), exporter.get().status]).toEqual([[], "failed"]);
});

test("a launch deletes the files of the one before", async () => {
  const { disk } = await setUp();
  await settle();
  expect(disk.size).toBe(0);
});
