import { periodStart, recommendationsFrom } from "./recommendationsFrom.js";

/** Nothing is stored, so no recommendation outlives the data that it rests on. */
export async function recommend(db, { userId, language, now }) {
  const [own, period] = [{ participant: { userId } }, { gte: periodStart(now), lte: now }];
  const minutes = { where: { startAt: period }, select: { startAt: true, count: true, stressSum: true } };
  const sessions = await db.studySession.findMany({
    where: { ...own, minutes: { some: minutes.where } },
    select: { timeZone: true, samplingRateHz: true, minutes },
    orderBy: { startedAt: "asc" },
  });
  const moods = await db.moodEntry.findMany({ where: { ...own, at: period }, select: { at: true, valence: true, activity: true } });
  return recommendationsFrom({ sessions, moods }, { language, now });
}
