import { afterAll, beforeAll, expect, test } from "@jest/globals";
import { startTestApi } from "../../../test/testApi.js";
import { createTestStudy } from "../../../test/testStudy.js";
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
const on = (days, hour, minutes, stressLevel) => days.map((day) => ({ day, hour, minutes, stressLevel }));
const felt = (count, activity, valence, day = 1, hour = 1) => Array(count).fill({ activity, valence, day, hour });

async function participantWith(recordings, moods = []) {
  const participant = await study.enrol();
  for (const { day, hour, minutes, stressLevel } of recordings) {
    const session = await participant.addSession({ startedAt: at(day, hour), timeZone: "Asia/Tokyo" });
    const samples = Array.from({ length: minutes }, (_, index) => ({ ts: session.startedAt + index * MINUTE, edaMicroS: 3, stressLevel }));
    for (let start = 0; start < minutes; start += 30) await participant.addSamples(session, samples.slice(start, start + 30));
  }
  for (const { activity, valence, day, hour } of moods)
    await participant.addMood({ ts: at(day, hour), valence, context: { activity, place: "campus", note: "" } });
  return participant;
}

const DAYS = [1, 2, 3];
const CALM_MORNINGS = [...on(DAYS, MORNING, 20, 30), ...on(DAYS, EVENING, 20, 40)];
const GOOD_GROUPS = [...felt(5, "group-work", 4), ...felt(5, "lecture", 3)];

test.each([
  ["calmer mornings", CALM_MORNINGS, [], /work in the morning.* 30 \(60 minutes\), against 40 in the evening/, /am Vormittag.* 30 /],
  ["long stretches", on(DAYS, MORNING, 120, 30), [], /On 3 days.* 120 minutes/, /An 3 Tagen.* 120 Minuten/],
  ["a better mood in groups", [], GOOD_GROUPS, /in group work.* 4\.0 of 5 \(5 entries\), against 3\.0 in lectures/, /Gruppenarbeit.* 4,0 von 5/],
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
  ["stretches under two hours", on(DAYS, MORNING, 119, 30), []],
  ["stretches with a logged break", on(DAYS, MORNING, 120, 30), felt(1, "break", 3)],
  ["a stretch before the period", on([1, 2, 30], MORNING, 120, 30), []],
  ["too few mood entries", [], GOOD_GROUPS.slice(1)],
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
