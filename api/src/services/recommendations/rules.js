import { MINUTE } from "../../clock.js";

const MIN_DAYS = 3;
const MIN_MINUTES = 60;
const MIN_STRESS_GAP = 10;
const BREAK_MS = 10 * MINUTE;
const LONG_STRETCH_MINUTES = 120;
const MIN_MOODS = 5;
const MIN_VALENCE_GAP = 1;
// In floating point, 2.8 − 1.8 falls just short of 1.
const ROUNDING = 1e-9;

const sum = (rows, field) => rows.reduce((total, row) => total + row[field], 0);
const recordedMinutes = (rows) => Math.floor(sum(rows, "recordedMs") / MINUTE);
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
  return low && high.mean - low.mean >= gap - ROUNDING ? { low, high } : null;
}

// The night is left out: a ring worn in bed would make it the calmest time, and the longest stretch.
const byDay = (minutes) => minutes.filter(({ hour }) => hour >= 6 && hour < 22);

function partOfDay({ hour }) {
  if (hour < 12) return "morning";
  return hour < 18 ? "afternoon" : "evening";
}

function calmTime({ minutes }) {
  const parts = [...groupBy(byDay(minutes), partOfDay)]
    .filter(([, rows]) => recordedMinutes(rows) >= MIN_MINUTES && countDays(rows) >= MIN_DAYS)
    .map(([part, rows]) => ({ part, minutes: recordedMinutes(rows), mean: sum(rows, "stressMs") / sum(rows, "recordedMs") }));
  return extremes(parts, MIN_STRESS_GAP);
}

function longStretches({ minutes, moods }) {
  const breaks = moods
    .filter((mood) => mood.activity === "break")
    .map((mood) => mood.ts)
    .sort((a, b) => b - a);
  const stretches = [];
  let previousTs = -Infinity;
  for (const minute of byDay(minutes)) {
    let paused = minute.ts - previousTs > BREAK_MS;
    // A break also counts if it was logged in a minute without samples.
    for (; breaks.at(-1) < minute.ts + MINUTE; breaks.pop()) paused = true;
    if (paused) stretches.push([]);
    stretches.at(-1).push(minute);
    previousTs = minute.ts;
  }
  const long = stretches.filter((stretch) => recordedMinutes(stretch) >= LONG_STRETCH_MINUTES);
  const days = countDays(long.flat());
  return days >= MIN_DAYS ? { days, longest: Math.max(...long.map(recordedMinutes)) } : null;
}

function pleasantActivity({ moods }) {
  const activities = [...groupBy(moods, (mood) => mood.activity)]
    .filter(([activity, rows]) => ["lecture", "self-study", "group-work"].includes(activity) && rows.length >= MIN_MOODS)
    .map(([activity, rows]) => ({ activity, entries: rows.length, mean: sum(rows, "valence") / rows.length }));
  return extremes(activities, MIN_VALENCE_GAP);
}

/**
 * Each rule returns its evidence, or null. It is given `minutes` in time order, `{ ts, date, hour, recordedMs, stressMs }`
 * with the local date and hour and the stress weighed by time, and `moods`, `{ ts, valence, activity }`.
 */
export const RULES = { calmTime, longStretches, pleasantActivity };
