import { MINUTE } from "../../clock.js";

const MIN_DAYS = 3;
const MIN_MINUTES = 60;
const MIN_STRESS_GAP = 10;
const BREAK_MS = 10 * MINUTE;
const LONG_STRETCH_MINUTES = 120;
const MIN_MOODS = 5;
const MIN_VALENCE_GAP = 1;

const sum = (rows, field) => rows.reduce((total, row) => total + row[field], 0);
const countDays = (rows) => new Set(rows.map((row) => row.date)).size;

function groupBy(rows, keyOf) {
  const groups = new Map();
  for (const row of rows) {
    const key = keyOf(row);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(row);
  }
  return groups;
}

/** The first and last of the candidates by their mean, if they lie at least `gap` apart. */
function extremes(candidates, gap) {
  const ranked = candidates.toSorted((a, b) => a.mean - b.mean);
  const [low, high] = [ranked[0], ranked.at(-1)];
  return low && high.mean - low.mean >= gap ? { low, high } : null;
}

function partOfDay({ hour }) {
  if (hour < 6 || hour >= 22) return "night";
  if (hour < 12) return "morning";
  return hour < 18 ? "afternoon" : "evening";
}

function calmTime({ minutes }) {
  // The night is left out: sleep would nearly always be the calmest time.
  const parts = [...groupBy(minutes, partOfDay)]
    .filter(([part, rows]) => part !== "night" && rows.length >= MIN_MINUTES && countDays(rows) >= MIN_DAYS)
    .map(([part, rows]) => ({ part, minutes: rows.length, mean: sum(rows, "stressSum") / sum(rows, "count") }));
  return extremes(parts, MIN_STRESS_GAP);
}

function longStretches({ minutes, moods }) {
  const breaks = new Set(moods.filter((mood) => mood.activity === "break").map((mood) => Math.floor(mood.ts / MINUTE) * MINUTE));
  const stretches = [];
  let previousTs = -Infinity;
  for (const { ts, date } of minutes) {
    if (ts - previousTs > BREAK_MS || breaks.has(ts)) stretches.push({ date, minutes: 0 });
    stretches.at(-1).minutes++;
    previousTs = ts;
  }
  const long = stretches.filter((stretch) => stretch.minutes >= LONG_STRETCH_MINUTES);
  const days = countDays(long);
  return days >= MIN_DAYS ? { days, longest: Math.max(...long.map((stretch) => stretch.minutes)) } : null;
}

function pleasantActivity({ moods }) {
  const activities = [...groupBy(moods, (mood) => mood.activity)]
    .filter(([activity, rows]) => ["lecture", "self-study", "group-work"].includes(activity) && rows.length >= MIN_MOODS)
    .map(([activity, rows]) => ({ activity, entries: rows.length, mean: sum(rows, "valence") / rows.length }));
  return extremes(activities, MIN_VALENCE_GAP);
}

/**
 * Each rule returns its evidence, or null. It is given `minutes` in time order, `{ ts, date, hour, count, stressSum }`
 * with the local date and hour, and `moods`, `{ ts, valence, activity }`.
 */
export const RULES = { calmTime, longStretches, pleasantActivity };
