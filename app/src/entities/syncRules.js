import { MINUTE_MS } from "@els/core/samples/limits";
import { hasConsent } from "./settings";

export const SYNC_INTERVAL_MS = 15 * MINUTE_MS;
export const RETRY_DELAYS_MS = [1, 5, 15].map((minutes) => minutes * MINUTE_MS);
export const RECORD_TOPICS = ["sessions", "mood"];

const isSwitchedOn = (settings) => settings.syncEnabled && hasConsent(settings);

/** Whose data syncs, and which content. */
export function scopeOf(settings, accountId) {
  const on = isSwitchedOn(settings) && settings.studyCode !== null;
  return { accountId, sessions: on && settings.syncEda, moodEntries: on && settings.syncMood, context: on && settings.syncContext };
}

/** What keeps sync from running now, or null. */
export function obstacleOf({ settings, user, network }) {
  if (!isSwitchedOn(settings)) return "off";
  if (!user) return "signedOut";
  if (settings.studyCode === null) return "noStudy";
  if (!settings.syncEda && !settings.syncMood) return "noContent";
  if (!network.online) return "offline";
  return settings.wifiOnly && !network.wifi ? "noWifi" : null;
}

export const totalOf = ({ sessions, moodEntries }) => sessions + moodEntries;

/** The topic of the cached recommendations. */
export const RECOMMENDATIONS = "recommendations";
