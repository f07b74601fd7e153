import { slotMs } from "@els/core/samples/limits";
import { DAY, later, MINUTE } from "../../clock.js";
import { localTimeIn } from "../study/localTime.js";
import { RULES } from "./rules.js";
import { TEXTS } from "./texts.js";

const PERIOD_MS = 28 * DAY;
const QUARTER_MS = 15 * MINUTE;

export const periodStart = (now) => later(now, -PERIOD_MS);

/** Every zone's hours begin on a quarter of an hour, so one slow conversion serves 15 minutes. */
function minutesOf({ timeZone, samplingRateHz, minutes }) {
  const localTime = localTimeIn(timeZone);
  const sampleMs = slotMs(samplingRateHz);
  const quarters = new Map();
  return minutes.map(([ts, count, stressSum]) => {
    const quarter = Math.floor(ts / QUARTER_MS);
    if (!quarters.has(quarter)) quarters.set(quarter, localTime(ts));
    const { date, hour } = quarters.get(quarter);
    return { ts, date, hour, recordedMs: count * sampleMs, stressMs: stressSum * sampleMs };
  });
}

/**
 * Applies the rules to what a user has from `periodStart(now)` on: `sessions`, oldest first and each with its `minutes`
 * as `[ts, count, stressSum]`, and `moods`.
 */
export function recommendationsFrom({ sessions, moods }, { language, now }) {
  const data = {
    minutes: sessions.flatMap(minutesOf).sort((a, b) => a.ts - b.ts),
    moods: moods.map(({ at, ...mood }) => ({ ts: at.getTime(), ...mood })),
  };
  const localTime = localTimeIn(sessions.at(-1)?.timeZone ?? "UTC");
  const dates = { createdAt: now.toISOString(), basedOnFrom: localTime(periodStart(now)).date, basedOnTo: localTime(now).date };
  return Object.entries(RULES).flatMap(([id, rule]) => {
    const evidence = rule(data);
    return evidence ? [{ id, text: TEXTS[language][id](evidence), ...dates }] : [];
  });
}
