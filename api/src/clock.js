export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const systemClock = { now: () => new Date() };

export const later = (date, ms) => new Date(date.getTime() + ms);
