import dayjs from "dayjs";
import "dayjs/locale/de";

const PATTERNS = {
  en: { date: "ddd, D MMM YYYY", shortDate: "D MMM", dateTime: "ddd, D MMM, HH:mm", weekday: "ddd" },
  de: { date: "dd., D. MMM YYYY", shortDate: "D. MMM", dateTime: "dd., D. MMM, HH:mm", weekday: "dd" },
};

const twoDigits = (value) => String(value).padStart(2, "0");

/** Dates take Unix ms, an ISO string or a local YYYY-MM-DD, and are shown in the phone's zone. */
export function createFormats(language, t) {
  const as = (pattern) => (when) => dayjs(when).locale(language).format(pattern);
  const numberFormats = [];

  return {
    ...Object.fromEntries(Object.entries(PATTERNS[language]).map(([name, pattern]) => [name, as(pattern)])),
    time: as("HH:mm"),
    exactTime: as("HH:mm:ss"),

    number(value, digits = 0) {
      if (value === null) return "–";
      numberFormats[digits] ??= new Intl.NumberFormat(language, { minimumFractionDigits: digits, maximumFractionDigits: digits });
      // Left to itself, Hermes on iOS rounds a half to the even digit, and a mean of 2.25 would differ between phones.
      return numberFormats[digits].format(Math.round(value * 10 ** digits) / 10 ** digits);
    },

    duration(minutes) {
      const whole = Math.round(minutes);
      if (whole < 60) return t("common.minutes", { minutes: minutes > 0 && minutes < 1 ? "< 1" : whole });
      return t("common.hoursAndMinutes", { hours: Math.floor(whole / 60), minutes: whole % 60 });
    },

    /** As on a stopwatch: 4:05 or 1:04:05. */
    elapsed(ms) {
      const seconds = Math.max(0, Math.floor(ms / 1000));
      const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
      return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
    },
  };
}
