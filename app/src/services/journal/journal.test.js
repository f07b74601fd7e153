import { DAY_MS, HOUR_MS, MINUTE_MS } from "@els/core/samples/limits";
import { advanceRange } from "@/database/histogram";
import { createRig } from "@test/recordingRig";
import { storeSession } from "@test/storedSessions";

const MOOD = { valence: 2, arousal: 4, activity: "lecture", place: "campus", note: "" };
const at = Date.parse;
const meansOf = (day) => day.hours.map(({ meanEda }) => meanEda);

describe("days and weeks", () => {
  test.each([
    ["2027-03-28", "2027-03-28T00:00:00+01:00", 23],
    ["2027-10-31", "2027-10-31T00:00:00+02:00", 25],
  ])("%s starts at %s and has %d hours", async (date, midnight, hours) => {
    const { db, journal } = await createRig();
    // From an hour before the day to an hour after it: one minute in each hour, at that hour's number.
    const microS = (seconds) => (seconds % 3600 < 60 ? Math.floor(seconds / 3600) + 1 : null);
    await storeSession(db, { startedAt: at(midnight) - HOUR_MS, minutes: (hours + 2) * 60, microS });

    const day = await journal.day(date);
    expect(day).toMatchObject({ from: at(midnight), to: at(midnight) + hours * HOUR_MS, recordedMinutes: hours });
    expect(meansOf(day)).toEqual(Array.from({ length: hours }, (_, hour) => hour + 2));
    expect((await journal.week(date)).days.map(({ recordedMinutes }) => recordedMinutes)).toEqual([0, 0, 0, 0, 0, 1, hours]);
  });

  test("a session over midnight counts toward both days, and over Sunday night toward both weeks", async () => {
    const { db, journal } = await createRig();
    const { id } = await storeSession(db, { startedAt: at("2027-01-10T23:57:30+01:00"), minutes: 6, microS: () => 2 });
    const [sunday, monday] = await Promise.all(["2027-01-10", "2027-01-11"].map(journal.day));

    expect(sunday).toMatchObject({ recordedMinutes: 2.5, meanStress: 10, sessions: [{ id, recordedMinutes: 6 }] });
    expect(monday).toMatchObject({ recordedMinutes: 3.5, sessions: [{ id }] });
    expect(meansOf(monday)).toEqual([2, ...Array(23).fill(null)]);
    expect(await journal.week("2027-01-13")).toMatchObject({ from: monday.from, recordedMinutes: 3.5 });
    expect(await journal.day("2027-01-12")).toMatchObject({ recordedMinutes: 0, meanStress: null, sessions: [] });
  });

  test("means weigh time, not samples", async () => {
    const { db, journal } = await createRig();
    await storeSession(db, { startedAt: at("2027-01-11T09:00:00+01:00"), minutes: 2, rateHz: 10, microS: () => 2 });
    await storeSession(db, { startedAt: at("2027-01-11T09:05:00+01:00"), minutes: 2, rateHz: 1, microS: () => 10 });
    const day = await journal.day("2027-01-11");
    expect([day.hours[9].meanEda, day.meanStress, day.recordedMinutes]).toEqual([6, 30, 4]);
  });

  test("deleting a session updates totals, peaks and the stress range, and keeps its moods", async () => {
    const { db, journal, clock } = await createRig();
    const kept = await storeSession(db, { startedAt: clock.now() - 3 * HOUR_MS, minutes: 12, microS: () => 2 });
    const gone = await storeSession(db, { startedAt: clock.now() - 2 * HOUR_MS, minutes: 5, microS: () => 15 });
    const mood = await journal.saveMood({ ...MOOD, ts: gone.startedAt + 1000 });
    const highest = async () => Math.round((await db.write([], (tx) => advanceRange(tx, clock.now()))).high / 1e4);
    expect(await journal.day("2027-01-12")).toMatchObject({ recordedMinutes: 17, peaks: [30, 150, 270].map((s) => gone.startedAt + s * 1000) });
    expect([mood.sessionId, await highest()]).toEqual([gone.id, 15]);

    await journal.deleteSession(gone.id);
    expect(await journal.day("2027-01-12")).toMatchObject({ peaks: [], sessions: [{ id: kept.id }], moods: [{ ...mood, sessionId: null }] });
    expect((await journal.week("2027-01-12")).recordedMinutes).toBe(12);
    expect(await highest()).toBe(2);
    expect(await journal.session(gone.id, 100)).toBeNull();
    expect(await db.first("SELECT COUNT(*) AS n FROM minutes")).toEqual({ n: 12 });
  });
});

describe("curves", () => {
  test.each([
    ["samples", 600],
    ["minute summaries", 40],
  ])("drawn from %s, they keep a spike at its time and split at a gap", async (_name, columns) => {
    const { db, journal, clock } = await createRig();
    const microS = (seconds) => (seconds >= 1200 && seconds < 1500 ? null : seconds === 2000.5 ? 9 : 2 + Math.sin(seconds / 9) / 2);
    const { id, startedAt } = await storeSession(db, { startedAt: clock.now() - DAY_MS, minutes: 60, rateHz: 2, microS });
    const { edaCurve, stressCurve } = await journal.session(id, columns);

    expect([edaCurve.length, stressCurve.length]).toEqual([2, 2]);
    expect(edaCurve[1]).toContainEqual({ ts: startedAt + 2_000_500, value: 9 });
    expect(edaCurve.flat().length).toBeLessThanOrEqual(2 * columns + 8);

    const [from, to] = [startedAt + 1_530_000, startedAt + 3_330_000];
    const { curve } = await journal.stressBetween(from, to, columns);
    expect(curve).toHaveLength(1);
    expect(curve[0].every(({ ts, value }) => ts >= from && ts < to && value >= 0 && value <= 100)).toBe(true);
  });
});

describe("mood entries and notes", () => {
  test("an entry joins the running session, a back-dated one the session that covers its time", async () => {
    const rig = await createRig({ signal: null });
    const before = await rig.journal.saveMood({ ...MOOD, valence: 5 });
    await rig.clock.advance(MINUTE_MS);
    const { id, startedAt } = await rig.record();
    await rig.clock.advance(MINUTE_MS);
    const during = await rig.journal.saveMood(MOOD);
    await rig.recorder.stop();
    await rig.clock.advance(HOUR_MS);
    const inside = await rig.journal.saveMood({ ...MOOD, ts: startedAt });
    const outside = await rig.journal.saveMood({ ...MOOD, valence: 3, ts: startedAt + 2 * MINUTE_MS });

    expect([before, during, inside, outside].map(({ sessionId }) => sessionId)).toEqual([null, id, id, null]);
    expect((await rig.journal.session(id, 10)).moods).toEqual([inside, during]);
    expect((await rig.journal.week("2027-01-12")).days[1]).toMatchObject({ meanValence: 3, moodCount: 4, meanStress: null });
  });

  test("an edit keeps an old entry's time and marks it for sync", async () => {
    const { journal, clock, db } = await createRig();
    const mood = await journal.saveMood(MOOD);
    await db.write([], (tx) => tx.run("UPDATE mood_entries SET sync_state = 'synced'"));
    await clock.advance(3 * DAY_MS);
    expect(await journal.saveMood({ ...mood, note: "Später ergänzt" })).toEqual({ ...mood, note: "Später ergänzt", syncState: "local" });
    expect(await db.all("SELECT revision FROM mood_entries")).toEqual([{ revision: 2 }]);

    await journal.deleteMood(mood.id);
    expect(await journal.mood(mood.id)).toBeNull();
    await expect(journal.saveMood(mood)).rejects.toMatchObject({ code: "not-found" });
  });

  test.each([
    ["invalid-mood", () => ({ valence: 6 })],
    ["invalid-mood", () => ({ activity: "nap" })],
    ["invalid-mood", () => ({ note: "x".repeat(501) })],
    ["mood-time", (now) => ({ ts: now - DAY_MS - 1 })],
    ["mood-time", (now) => ({ ts: now + 1 })],
    ["mood-time", () => ({ ts: NaN })],
  ])("bad input is refused as %s", async (code, changes) => {
    const { journal, clock } = await createRig();
    await expect(journal.saveMood({ ...MOOD, ...changes(clock.now()) })).rejects.toMatchObject({ code });
  });

  test("logging a mood needs consent", async () => {
    const { journal } = await createRig({ consent: false });
    await expect(journal.saveMood(MOOD)).rejects.toMatchObject({ code: "no-consent" });
  });

  test("the open session takes a note but can't be deleted", async () => {
    const rig = await createRig();
    const { id } = await rig.record();
    const changed = jest.fn();
    rig.db.onChange(changed);
    await rig.journal.setSessionNote(id, " Statistik ");

    expect(changed).toHaveBeenCalledWith(["sessions"]);
    expect((await rig.journal.day("2027-01-12")).sessions).toMatchObject([{ note: "Statistik", endedAt: null, simulated: true, example: false }]);
    await expect(rig.journal.setSessionNote(id, "x".repeat(501))).rejects.toMatchObject({ code: "invalid-note" });
    await expect(rig.journal.deleteSession(id)).rejects.toMatchObject({ code: "session-open" });
  });
});
