import dayjs from "dayjs";
import fc from "fast-check";
import { curvePath, elapsedTicks, linearScale, timeTicks, valueAxis } from "./chartGeometry";

test("a value axis encloses its data in few, distinct labels", () => {
  const microSiemens = fc.integer({ min: 0, max: 2_000_000 }).map((units) => units / 10_000);
  fc.assert(
    fc.property(microSiemens, microSiemens, (a, b) => {
      const { ticks, digits } = valueAxis(Math.min(a, b), Math.max(a, b));
      expect(ticks[0]).toBeLessThanOrEqual(Math.min(a, b) + 1e-9);
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(a, b) - 1e-9);
      expect(ticks.length).toBeLessThanOrEqual(6);
      expect(new Set(ticks.map((tick) => tick.toFixed(digits))).size).toBe(ticks.length);
    }),
    { seed: 1 },
  );
});

test("time ticks stay round on the day the clocks go back", () => {
  const ticks = timeTicks(Date.parse("2027-10-31T00:00:00+02:00"), Date.parse("2027-11-01T00:00:00+01:00"), 5);
  expect(ticks.map((tick) => dayjs(tick).format("HH:mm"))).toEqual(["00:00", "06:00", "12:00", "18:00", "00:00"]);
});

test("a path leaves a gap between segments", () => {
  const point = (ts, value) => ({ ts, value });
  const curve = [[point(0, 0), point(1, 1)], [point(5, 2)]];
  expect(curvePath(curve, linearScale(0, 10, 0, 100), linearScale(0, 2, 50, 0))).toBe("M0 50L10 25h0M50 0h0");
});

test("elapsed ticks are few whole minutes within their span", () => {
  expect(elapsedTicks(0, 90 * 60_000, 4).map((ms) => ms / 60_000)).toEqual([0, 30, 60, 90]);
  fc.assert(
    fc.property(fc.nat(), fc.nat(), (from, length) => {
      const ticks = elapsedTicks(from, from + length, 4);
      expect(ticks.length).toBeLessThanOrEqual(4);
      expect(ticks.every((ms) => ms % 60_000 === 0 && ms >= from && ms <= from + length)).toBe(true);
    }),
    { seed: 4 },
  );
});
