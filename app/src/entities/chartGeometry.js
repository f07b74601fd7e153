import dayjs from "dayjs";
import { MINUTE_MS } from "@els/core/samples/limits";

const TIME_STEPS_IN_MINUTES = [1, 2, 5, 10, 15, 30, 60, 120, 180, 360, 720, 1440];

/** Maps `from`…`to` onto `start`…`end`. */
export function linearScale(from, to, start, end) {
  const factor = (end - start) / (to - from || 1);
  return (value) => start + (value - from) * factor;
}

/** Up to six round values that enclose `low`…`high`, and the decimals that they need. */
export function valueAxis(low, high) {
  const roughStep = Math.max(high - low, 0.1) / 4;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * [1, 2, 5, 10].find((multiple) => multiple * magnitude >= roughStep);
  const first = Math.floor(low / step);
  const count = Math.max(1, Math.ceil(high / step) - first);
  return { ticks: Array.from({ length: count + 1 }, (_, index) => (first + index) * step), digits: Math.max(0, -Math.floor(Math.log10(step))) };
}

/** At most `most` instants within `from`…`to` that are round on the local clock. */
export function timeTicks(from, to, most) {
  const step = TIME_STEPS_IN_MINUTES.find((minutes) => (to - from) / (minutes * MINUTE_MS) < most) ?? 1440;
  const ticks = [];
  for (let day = dayjs(from).startOf("day"); day.valueOf() <= to; day = day.add(1, "day")) {
    const first = day.isBefore(from) ? Math.max(0, dayjs(from).hour() - 1) * 60 : 0;
    for (let minute = Math.floor(first / step) * step; minute < 1440; minute += step) {
      const tick = new Date(day.valueOf()).setHours(0, minute);
      if (tick > to) break;
      if (tick >= from && tick > (ticks.at(-1) ?? -Infinity)) ticks.push(tick);
    }
  }
  return ticks.length > most ? ticks.filter((_, index) => index % Math.ceil(ticks.length / most) === 0) : ticks;
}

/** At most `most` round numbers of minutes, in ms, within the elapsed times `from`…`to`. */
export function elapsedTicks(from, to, most) {
  const minutes = (to - from) / MINUTE_MS / most;
  const stepMs = (TIME_STEPS_IN_MINUTES.find((step) => minutes < step) ?? Math.floor(minutes) + 1) * MINUTE_MS;
  const first = Math.ceil(from / stepMs);
  return Array.from({ length: Math.floor(to / stepMs) - first + 1 }, (_, index) => (first + index) * stepMs);
}

/** The lowest and highest value of a curve, or null if it is empty. A curve is a list of segments of `{ ts, value }`. */
export function curveExtent(curve) {
  let low = Infinity;
  let high = -Infinity;
  for (const segment of curve) {
    for (const { value } of segment) {
      if (value < low) low = value;
      if (value > high) high = value;
    }
  }
  return low <= high ? { low, high } : null;
}

/** An SVG path that lifts the pen between segments. The closing `h0` makes a lone point show as a dot. */
export function curvePath(curve, xOf, yOf) {
  const pointOf = ({ ts, value }) => `${Math.round(xOf(ts) * 10) / 10} ${Math.round(yOf(value) * 10) / 10}`;
  return curve.map((segment) => `M${segment.map(pointOf).join("L")}h0`).join("");
}
