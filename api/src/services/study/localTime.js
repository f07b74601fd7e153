const FIELDS = { year: "numeric", month: "2-digit", day: "2-digit", hour: "2-digit", minute: "2-digit", hourCycle: "h23" };

function formatIn(timeZone) {
  try {
    return new Intl.DateTimeFormat("en", { ...FIELDS, timeZone });
  } catch {
    // Phones name their own zones, and a few have names that the server doesn't know.
    return formatIn("UTC");
  }
}

/** Returns a function that gives an instant's `{ date: "YYYY-MM-DD", hour, minute }` in a session's time zone. */
export function localTimeIn(timeZone) {
  const format = formatIn(timeZone);
  return (instant) => {
    const { year, month, day, hour, minute } = Object.fromEntries(format.formatToParts(instant).map(({ type, value }) => [type, value]));
    return { date: `${year}-${month}-${day}`, hour: Number(hour), minute: Number(minute) };
  };
}
