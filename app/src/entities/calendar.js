// Local days, weeks and hours. A date is "YYYY-MM-DD"; a span is `{ from, to }` in Unix ms, without `to` itself.
import { HOUR_MS, MINUTE_MS } from "@els/core/samples/limits";
import dayjs from "dayjs";

export const dateOf = (ts) => dayjs(ts).format("YYYY-MM-DD");
export const addDays = (date, days) => dateOf(dayjs(date).add(days, "day"));
export const daySpan = (date) => ({ date, from: dayjs(date).valueOf(), to: dayjs(addDays(date, 1)).valueOf() });

/** Monday to Sunday. */
export function daysOfWeek(date) {
  const sinceMonday = (dayjs(date).day() + 6) % 7;
  return Array.from({ length: 7 }, (_, index) => daySpan(addDays(date, index - sinceMonday)));
}

export function hoursOf(day) {
  const hours = [];
  for (let from = day.from; from < day.to; from = hours[hours.length - 1].to) {
    // Where the clocks change by half an hour, this returns to the full hour.
    const toFullHour = ((60 - new Date(from + HOUR_MS).getMinutes()) % 60) * MINUTE_MS;
    hours.push({ from, to: Math.min(from + HOUR_MS + toFullHour, day.to) });
  }
  return hours;
}

export const timeZoneName = () => Intl.DateTimeFormat().resolvedOptions().timeZone;
