import { DAY, later, MINUTE } from "../../clock.js";
import { localTimeIn } from "../study/localTime.js";
import { RULES } from "./rules.js";
import { TEXTS } from "./texts.js";

const PERIOD_MS = 28 * DAY;
const QUARTER_MS = 15 * MINUTE;

/** Every zone's hours begin on a quarter of an hour, so one slow conversion serves 15 minutes. */
function minutesOf({ timeZone, minutes }) {
  const localTime = localTimeIn(timeZone);
  const quarters = new Map();
  return minutes.map(({ startAt, count, stressSum }) => {
    const quarter = Math.floor(startAt / QUARTER_MS);
    if (!quarters.has(quarter)) quarters.set(quarter, localTime(startAt));
    const { date, hour } = quarters.get(quarter);
    return { ts: startAt.getTime(), date, hour, count, stressSum };
  });
}

/** Nothing is stored, so no recommendation outlives the data that it rests on. */
export async function recommend(db, { userId, language, now }) {
  const from = later(now, -PERIOD_MS);
  const [own, period] = [{ participant: { userId } }, { gte: from, lte: now }];
  const sessions = await db.studySession.findMany({
    where: { ...own, minutes: { some: { startAt: period } } },
    select: { timeZone: true, minutes: { where: { startAt: period }, select: { startAt: true, count: true, stressSum: true } } },
    orderBy: { startedAt: "asc" },
  });
  const moods = await db.moodEntry.findMany({ where: { ...own, at: period }, select: { at: true, valence: true, activity: true } });
  const data = {
    minutes: sessions.flatMap(minutesOf).sort((a, b) => a.ts - b.ts),
    moods: moods.map(({ at, ...mood }) => ({ ts: at.getTime(), ...mood })),
  };

  const localTime = localTimeIn(sessions.at(-1)?.timeZone ?? "UTC");
  const dates = { createdAt: now.toISOString(), basedOnFrom: localTime(from).date, basedOnTo: localTime(now).date };
  return Object.entries(RULES).flatMap(([id, rule]) => {
    const evidence = rule(data);
    return evidence ? [{ id, text: TEXTS[language][id](evidence), ...dates }] : [];
  });
}
