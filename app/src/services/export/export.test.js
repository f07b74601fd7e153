import { parse } from "csv-parse/sync";
import { insertMood } from "@/database/moodEntries";
import { daySpan } from "@/entities/calendar";
import { createRig } from "@test/recordingRig";
import { storeSession } from "@test/storedSessions";
import { createExporter } from "./createExporter";

const { from: midnight } = daySpan("2027-01-12");
const request = { firstDate: "2027-01-12", lastDate: "2027-01-13", format: "csv", include: { samples: true, mood: true, sessions: true } };

async function setUp(pause = async () => {}) {
  const rig = await createRig();
  const disk = new Map();
  const createFile = (name) => {
    disk.set(name, "");
    return { name, write: (text) => disk.set(name, disk.get(name) + text), close() {}, abort: () => disk.delete(name) };
  };
  const exporter = createExporter({ db: rig.db, files: { createFile, clearFiles: () => disk.clear() }, pause });
  const texts = (changes) => exporter.start({ ...request, ...changes }).then(() => [...disk.values()]);
  return { ...rig, disk, exporter, texts };
}

test("both formats hold exactly the samples of the chosen days", async () => {
  const { db, samples, texts } = await setUp();
  const { id } = await storeSession(db, { startedAt: midnight - 60_000, minutes: 3, rateHz: 10, microS: (s) => 0.05 + s / 7 });
  const expected = (await samples())
    .filter(({ ts }) => ts >= midnight)
    .map(({ ts, edaMicroS, stressLevel }) => ({ ts_iso: new Date(ts).toISOString(), session_id: id, eda_us: edaMicroS, stress: stressLevel }));
  expect(expected).toHaveLength(1200);
  expect(parse((await texts())[1], { columns: true, cast: true })).toEqual(expected);
  const json = (await texts({ format: "json" })).map((text) => JSON.parse(text));
  expect(json).toEqual([{ sessions: [expect.objectContaining({ session_id: id })], samples: expected, mood: [] }]);
});

test("notes come back as text", async () => {
  const { db, texts } = await setUp();
  const notes = ["a, b", 'say "hi"', "two\r\nlines\n", "müde 😴", "=1+1"];
  const mood = { sessionId: null, valence: 3, arousal: 2, activity: "lecture", place: "campus" };
  for (const [index, note] of notes.entries()) await db.write([], (tx) => insertMood(tx, { ...mood, id: `m${index}`, ts: midnight + index, note }));
  const [header, ...rows] = parse((await texts())[0]);
  expect(header.join()).toBe("ts_iso,valence,arousal,activity,place,note");
  expect(rows.map((row) => row[5])).toEqual([...notes.slice(0, -1), "'=1+1"]);
  expect(JSON.parse((await texts({ format: "json" }))[0]).mood.map(({ note }) => note)).toEqual(notes);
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

test("a cancelled or failed export leaves no file", async () => {
  const pause = jest.fn();
  const { db, texts, exporter } = await setUp(pause);
  await storeSession(db, { startedAt: midnight, minutes: 20, rateHz: 10, microS: () => 2 });
  pause.mockImplementationOnce(exporter.cancel);
  expect([await texts(), exporter.get().status]).toEqual([[], "idle"]);
  pause.mockRejectedValueOnce(new Error("full"));
  expect([await texts(), exporter.get().status]).toEqual([[], "failed"]);
});
