import { periodStart, recommendationsFrom } from "./recommendationsFrom.js";

/** Nothing is stored, so no recommendation outlives the data that it rests on. */
export async function recommend(db, { userId, language, now }) {
  const from = periodStart(now);
  // A row per session: a month's minutes as rows of their own would take the server up to three times as long.
  const sessions = await db.$queryRaw`
    SELECT s."timeZone", s."samplingRateHz", json_agg(ARRAY[(date_part('epoch', m."startAt") * 1000)::bigint, m.count, m."stressSum"]) AS minutes
    FROM "Participant" p JOIN "StudySession" s ON s."participantId" = p.id JOIN "SampleMinute" m ON m."sessionKey" = s.key
    WHERE p."userId" = ${userId}::uuid AND m."startAt" BETWEEN ${from.toISOString()}::timestamptz AND ${now.toISOString()}::timestamptz
    GROUP BY s.key ORDER BY s."startedAt"`;
  const where = { participant: { userId }, at: { gte: from, lte: now } };
  const moods = await db.moodEntry.findMany({ where, select: { at: true, valence: true, activity: true } });
  return recommendationsFrom({ sessions, moods }, { language, now });
}
