import { setTimeout } from "node:timers/promises";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const systemClock = { now: () => new Date(), sleep: (ms) => setTimeout(ms) };

export const later = (date, ms) => new Date(date.getTime() + ms);
