import { EXAMPLE_LECTURE, exampleLectureStart } from "@els/core/demo/exampleLecture";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@els/core/samples/limits";
import { addDays } from "@/entities/calendar";
import { createRig } from "@test/recordingRig";
import { hasExampleWeek, loadExampleWeek } from "./exampleWeek";

const TODAY = "2027-01-12";
const weekBefore = (rig, date) => Promise.all([7, 6, 5, 4, 3, 2, 1].map((days) => rig.journal.day(addDays(date, -days))));

test("each of the seven days before today gets labelled sessions and moods, once", async () => {
  const rig = await createRig();
  expect(await hasExampleWeek(rig.db)).toBe(false);
  await Promise.all([loadExampleWeek(rig), loadExampleWeek(rig)]);

  const days = await weekBefore(rig, TODAY);
  expect(days.map((day) => day.sessions.length)).toEqual([2, 2, 2, 1, 2, 2, 2]);
  expect(days.every((day) => day.moods.length && day.sessions.every(({ example, simulated }) => example && simulated))).toBe(true);
  expect((await rig.journal.day(TODAY)).sessions).toEqual([]);
  expect(await hasExampleWeek(rig.db)).toBe(true);
});

test("yesterday's lecture peaks where its transcript expects", async () => {
  const rig = await createRig();
  await loadExampleWeek(rig);
  const start = exampleLectureStart(rig.clock.now());
  const { peaks } = await rig.journal.stressBetween(start, start + 90 * 60_000, 300);

  expect(start).toBe(Date.parse("2027-01-11T10:15:00+01:00"));
  expect(peaks.map((ts) => Math.round((ts - start) / 60_000))).toEqual(EXAMPLE_LECTURE.peakMinutes);
});

test("a running session goes on, and its range ignores the example", async () => {
  const rig = await createRig();
  const session = await rig.record();
  await rig.clock.advance(30_000);
  await loadExampleWeek(rig);
  await rig.clock.advance(39_999);
  await rig.recorder.stop();

  expect(rig.recorder.get().learningRange).toBe(true);
  expect(await rig.samples(session.id)).toHaveLength(350);
});

test("on a later day the week moves along instead of doubling", async () => {
  const rig = await createRig();
  await loadExampleWeek(rig);
  await rig.clock.advance(2 * DAY_MS);
  expect(await hasExampleWeek(rig.db, exampleLectureStart(rig.clock.now()))).toBe(false);
  await loadExampleWeek(rig);

  expect((await weekBefore(rig, addDays(TODAY, 2))).map((day) => day.sessions.length)).toEqual([2, 2, 2, 1, 2, 2, 2]);
  expect(await rig.journal.day(addDays(TODAY, -7))).toMatchObject({ sessions: [], moods: [] });
});

test("the lecture can be put where a server in another zone has its transcript, in place of the example at that time", async () => {
  const rig = await createRig();
  const start = exampleLectureStart(rig.clock.now()) + 4 * HOUR_MS;
  await loadExampleWeek(rig, start);

  const { sessions, peaks } = await rig.journal.day(addDays(TODAY, -1));
  expect(sessions.map(({ startedAt }) => startedAt)).toEqual([start]);
  expect(peaks.map((ts) => Math.floor((ts - start) / MINUTE_MS))).toEqual(EXAMPLE_LECTURE.peakMinutes);
});
