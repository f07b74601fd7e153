import { afterAll, beforeAll, expect, test } from "@jest/globals";
import { startTestApi } from "../../../test/testApi.js";
import { createTestStudy, samplesOf } from "../../../test/testStudy.js";
import { DAY, HOUR, MINUTE } from "../../clock.js";

let api;
let study;
beforeAll(async () => (study = await createTestStudy((api = await startTestApi()))));
afterAll(() => api.close());

const ask = async ({ user }, language = "en") => (await api.data(user, "listRecommendations", { query: { language } })).recommendations;
const at = (daysAgo, utcHour) => (Math.floor(api.clock.now() / DAY) - daysAgo) * DAY + utcHour * HOUR;

// Tokyo is nine hours ahead all year: 00:00 UTC is its morning, and 10:00 UTC its evening.
const MORNING = 0;
const EVENING = 10;
const NIGHT = 14;
const on = (days, hour, minutes, stressLevel, more) => days.map((day) => ({ day, hour, minutes, stressLevel, ...more }));
const felt = (count, activity, valence, day = 1, hour = 1) => Array(count).fill({ activity, valence, day, hour });

async function participantWith(recordings, moods = []) {
  const participant = await study.enrol();
  for (const { day, hour, minutes, stressLevel, samplingRateHz = 1, isGap = () => false } of recordings) {
    const session = await participant.addSession({ startedAt: at(day, hour), samplingRateHz, timeZone: "Asia/Tokyo" });
    const samples = samplesOf(session, minutes * 60 * samplingRateHz).filter(({ ts }) => !isGap((ts - session.startedAt) / MINUTE));
    await participant.addSamples(
      session,
      samples.map((sample) => ({ ...sample, stressLevel })),
    );
  }
  for (const { activity, valence, day, hour } of moods)
    await participant.addMood({ ts: at(day, hour), valence, context: { activity, place: "campus", note: "" } });
  return participant;
}

const DAYS = [1, 2, 3];
const CALM_MORNINGS = [...on(DAYS, MORNING, 20, 30), ...on(DAYS, EVENING, 20, 40)];
const GOOD_GROUPS = [...felt(5, "group-work", 4), ...felt(5, "lecture", 3)];

const gapAt = (from, minutes) => ({ isGap: (minute) => minute >= from && minute < from + minutes });
// By samples, the mornings' mean would be 53, and no calmer than the evenings.
const MIXED_RATES = [...on([1, 2], MORNING, 20, 15), ...on([3], MORNING, 20, 60, { samplingRateHz: 10 }), ...on(DAYS, EVENING, 20, 50)];
const BARELY_BETTER = [...felt(4, "self-study", 3), ...felt(1, "self-study", 2), ...felt(4, "lecture", 2), ...felt(1, "lecture", 1)];

test.each([
  ["calmer mornings", CALM_MORNINGS, [], /work in the morning.* 30 \(60 minutes\), against 40 in the evening/, /am Vormittag.* 30 /],
  ["calmer mornings by time, at mixed rates", MIXED_RATES, [], /morning.* 30 \(60 minutes\), against 50/, /am Vormittag.* 30 /],
  ["long stretches", on(DAYS, MORNING, 120, 30), [], /On 3 days.* 120 minutes/, /An 3 Tagen.* 120 Minuten/],
  ["long stretches with a gap of 9 minutes", on(DAYS, MORNING, 139, 30, gapAt(60, 9)), [], /On 3 days.* 130 minutes/, /130 Minuten/],
  ["a better mood in groups", [], GOOD_GROUPS, /in group work.* 4\.0 of 5 \(5 entries\), against 3\.0 in lectures/, /Gruppenarbeit.* 4,0 von 5/],
  ["a mood that is better by exactly 1", [], BARELY_BETTER, /self-study.* 2\.8 of 5.* against 1\.8/, /Selbststudium.* 2,8/],
])("%s: one recommendation with its evidence, in both languages", async (_name, recordings, moods, english, german) => {
  const participant = await participantWith(recordings, moods);
  const found = await ask(participant);
  expect(found).toMatchObject([{ text: expect.stringMatching(english) }]);
  expect(Date.parse(found[0].basedOnTo) - Date.parse(found[0].basedOnFrom)).toBe(28 * DAY);
  expect(await ask(participant, "de")).toMatchObject([{ text: expect.stringMatching(german) }]);
});

test.each([
  ["a small difference in stress", [...on(DAYS, MORNING, 20, 30), ...on(DAYS, EVENING, 20, 39)], []],
  ["calm mornings on two days", [...on([1, 2], MORNING, 30, 10), ...on(DAYS, EVENING, 20, 60)], []],
  ["calm mornings that are half gaps", [...on(DAYS, MORNING, 20, 10, { isGap: (minute) => minute % 1 >= 0.5 }), ...on(DAYS, EVENING, 20, 60)], []],
  ["a ring worn in bed", [...on([2, 3, 4], NIGHT, 180, 5), ...on(DAYS, MORNING, 20, 60)], []],
  ["stretches with a gap of 10 minutes", on(DAYS, MORNING, 139, 30, gapAt(60, 10)), []],
  ["stretches with a break logged in a short gap", on(DAYS, MORNING, 139, 30, gapAt(58, 5)), felt(1, "break", 3)],
  ["stretches under two hours", on(DAYS, MORNING, 119, 30), []],
  ["stretches with a logged break", on(DAYS, MORNING, 120, 30), felt(1, "break", 3)],
  ["a stretch before the period", on([1, 2, 30], MORNING, 120, 30), []],
  ["too few mood entries", [], GOOD_GROUPS.slice(1)],
  ["a good mood in breaks", [], [...felt(5, "break", 5), ...felt(5, "lecture", 3)]],
  ["moods before the period", [], GOOD_GROUPS.map((mood) => ({ ...mood, day: 30 }))],
  ["the same mood everywhere", [], [...felt(5, "group-work", 3), ...felt(5, "lecture", 3)]],
])("%s: none", async (_name, recordings, moods) => {
  expect(await ask(await participantWith(recordings, moods))).toEqual([]);
});

test("only the user's own data counts, until it is deleted", async () => {
  const participant = await participantWith(CALM_MORNINGS, GOOD_GROUPS);
  expect(await ask(participant)).toHaveLength(2);
  expect(await ask(await study.enrol())).toEqual([]);
  await api.data(participant.user, "deleteStudyData");
  expect(await ask(participant)).toEqual([]);
});
