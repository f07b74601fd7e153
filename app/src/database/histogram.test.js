import { DAY_MS, floorTo, HOUR_MS, MINUTE_MS } from "@els/core/samples/limits";
import { STARTING_RANGE } from "@/entities/stress";
import { createRandom } from "@/services/demo/edaSignal";
import { createRig } from "@test/recordingRig";
import { storeSession } from "@test/storedSessions";
import { advanceRange } from "./histogram";
import { migrate, MIGRATIONS } from "./migrations";

const START = Date.parse("2027-01-04T07:40:00Z");
const rangeAt = (db, ts) => db.write([], (tx) => advanceRange(tx, ts));

/** The rule as written: sort the last 7 days, and walk to each rank. */
function referenceRange(history, minute) {
  const from = floorTo(minute - 7 * DAY_MS, HOUR_MS);
  const sorted = history.filter(({ ts }) => ts >= from && ts < minute).sort((a, b) => a.edaMicroS - b.edaMicroS);
  const total = sorted.reduce((sum, { weightMs }) => sum + weightMs, 0);
  if (total < 10 * MINUTE_MS) return [0.1, 20];
  return [5, 95].map((percent) => {
    let sum = 0;
    return sorted.find(({ weightMs }) => (sum += weightMs) * 100 >= total * percent).edaMicroS;
  });
}

function worstError(history, samples, rateHz) {
  const ranges = new Map();
  return samples.reduce((worst, { ts, stressLevel }, index) => {
    const minute = floorTo(ts, MINUTE_MS);
    if (!ranges.has(minute)) ranges.set(minute, referenceRange(history, minute));
    const [low, high] = ranges.get(minute);
    const window = samples.slice(Math.max(0, index + 1 - 30 * rateHz), index + 1).filter((sample) => sample.ts > ts - 30_000);
    const mean = window.reduce((sum, { edaMicroS }) => sum + edaMicroS, 0) / window.length;
    const level = Math.min(100, Math.max(0, Math.round((100 * (mean - low)) / Math.max(high - low, 0.1))));
    return Math.max(worst, Math.abs(level - stressLevel));
  }, 0);
}

test.each([
  ["wide", 9, 6],
  ["narrow", 8.1, 0.05],
])("over ten days at mixed rates, stress in a %s range stays within a point of a sort, as old data leaves", async (_name, centre, swing) => {
  const rig = await createRig();
  const random = createRandom(11);
  const history = [];
  for (let index = 0; index < 14; index++) {
    const rateHz = [1, 10, 2, 5][index % 4];
    // The first days lie higher, so that their leaving moves the range.
    const level = centre + (index < 3 ? swing : 0);
    const microS = (seconds) => (seconds % 100 > 90 ? null : level + swing * (0.7 * Math.sin(seconds / 40 + index) + 0.2 * random()));
    const { id } = await storeSession(rig.db, { startedAt: START + index * 18 * HOUR_MS + 17 * MINUTE_MS + 7000, minutes: 5, rateHz, microS });
    const samples = await rig.samples(id);
    history.push(...samples.map((sample) => ({ ...sample, weightMs: 1000 / rateHz })));
    expect(worstError(history, samples, rateHz)).toBeLessThanOrEqual(1);
  }
  expect((await rangeAt(rig.db, START + 10 * DAY_MS)).high / 1e4).toBeLessThan(centre + swing);
});

test("the range is learnt after ten minutes, follows a clock that is set back, and is forgotten after a week's pause", async () => {
  const { db } = await createRig();
  await storeSession(db, { startedAt: START, minutes: 100, microS: (seconds) => (seconds < 3000 ? 2 : 6) });
  await storeSession(db, { startedAt: START + 3 * DAY_MS, minutes: 10, microS: () => 4 });
  const near = (low, high) => ({ low: expect.closeTo(low * 1e4, -1), high: expect.closeTo(high * 1e4, -1), learning: false });

  expect(await rangeAt(db, START + 9 * MINUTE_MS)).toEqual(STARTING_RANGE);
  expect(await rangeAt(db, START + 10 * MINUTE_MS)).toEqual(near(2, 2));
  expect(await rangeAt(db, START + 4 * DAY_MS)).toEqual(near(2, 6));
  expect(await rangeAt(db, START + 8 * DAY_MS)).toEqual(near(4, 4));
  expect(await rangeAt(db, START + 4 * DAY_MS)).toEqual(near(2, 6));
  expect(await rangeAt(db, START + 8 * DAY_MS)).toEqual(near(4, 4));
  expect(await rangeAt(db, START + 11 * DAY_MS)).toEqual(STARTING_RANGE);
  expect(await rangeAt(db, START + 11 * DAY_MS + MINUTE_MS)).toEqual(STARTING_RANGE);
  expect(await rangeAt(db, START + 11 * DAY_MS + 2 * MINUTE_MS)).toEqual(STARTING_RANGE);
  expect(await db.all("SELECT * FROM histogram_pages")).toEqual([]);
});

test("a database of the first format, which kept the sum of all hours, keeps its range", async () => {
  const { db } = await createRig();
  await storeSession(db, { startedAt: START, minutes: 15, microS: (seconds) => (seconds < 600 ? 2 : 6) });
  const range = await rangeAt(db, START + HOUR_MS);
  const pages = await db.all("SELECT * FROM histogram_pages");
  await db.write([], (tx) =>
    tx.exec(`DROP INDEX histogram_totals; PRAGMA user_version = 1;
      INSERT INTO histogram_pages SELECT -1, page, recorded_ms, bins FROM histogram_pages`),
  );
  await migrate(db, MIGRATIONS.slice(0, 2));

  expect(await rangeAt(db, START + HOUR_MS)).toEqual(range);
  expect(await db.all("SELECT * FROM histogram_pages")).toEqual(pages);
});
