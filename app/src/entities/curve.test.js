import fc from "fast-check";
import { createCurveBuilder } from "./curve";

test("a thinned curve is made of real points in order, and keeps the ends and extremes of each stretch", () => {
  const stretches = fc.array(fc.array(fc.nat(1000), { minLength: 1, maxLength: 400, size: "max" }), { maxLength: 4 });
  const keeps = (values) => {
    const parts = values.map((part, index) => part.map((value, step) => ({ ts: index * 50_000 + step * 100, value })));
    const builder = createCurveBuilder({ from: 0, to: 200_000, columns: 50 });
    parts.flat().forEach(({ ts, value }) => builder.add(ts, value));
    const curve = builder.finish();

    const outline = (points) => [points[0], points.at(-1), ...[Math.min, Math.max].map((pick) => pick(...points.map(({ value }) => value)))];
    expect(curve.map(outline)).toEqual(parts.map(outline));
    curve.forEach((segment, index) => {
      expect(segment).toEqual(parts[index].filter(({ ts }) => segment.some((point) => point.ts === ts)));
      expect(segment.length).toBeLessThanOrEqual(2 * 11 + 2);
    });
  };
  fc.assert(fc.property(stretches, keeps), { seed: 9, numRuns: 50 });
});
