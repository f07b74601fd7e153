import { setTimeout } from "node:timers/promises";

export { DAY_MS as DAY, HOUR_MS as HOUR, MINUTE_MS as MINUTE } from "@els/core/samples/limits";

export const systemClock = { now: () => new Date(), sleep: (ms) => setTimeout(ms) };

export const later = (date, ms) => new Date(date.getTime() + ms);
