import { SAMPLING_RATES } from "@els/core/samples/limits";
import fc from "fast-check";
import { createSampler } from "./sampler";

function sample(rateHz, readings) {
  const sampler = createSampler(rateHz, 0);
  const final = readings.flatMap(([ts, edaMicroS]) => (sampler.add({ ts, edaMicroS }) ? sampler.takeFinal() : []));
  return [...final, ...sampler.takeAll()].map(({ ts, eda }) => [ts, eda]);
}

test("a reading 2 s late is dropped, one just under counts, and of a repeated time the first stays", () => {
  const readings = [5000, 3000, 3001, 5000].map((ts, index) => [ts, index + 1]);
  expect(sample(1, readings)).toEqual([
    [3000, 30_000],
    [5000, 10_000],
  ]);
});

test("in any order of arrival, each slot holds the mean of the readings that count", () => {
  const steps = fc.array(fc.tuple(fc.integer({ min: -21, max: 25 }), fc.constantFrom(0.009, 0.01, 1.5, 7, 200, 201, NaN)), { size: "large" });
  const agrees = (rateHz, moves) => {
    let time = 1_000_000;
    const readings = moves.map(([step, value]) => [(time += step * 100), value]);
    const kept = new Map();
    for (const [ts, value] of readings) {
      if (value >= 0.01 && value <= 200 && !kept.has(ts) && ts > Math.max(...kept.keys()) - 2000) kept.set(ts, value);
    }
    const slotOf = (ts) => ts - (ts % (1000 / rateHz));
    const expected = [...new Set([...kept.keys()].map(slotOf))]
      .sort((a, b) => a - b)
      .map((slot) => {
        const values = [...kept].filter(([ts]) => slotOf(ts) === slot).map(([, value]) => value);
        return [slot, Math.round((values.reduce((a, b) => a + b) / values.length) * 1e4)];
      });
    expect(sample(rateHz, readings)).toEqual(expected);
  };
  fc.assert(fc.property(fc.constantFrom(...SAMPLING_RATES), steps, agrees), { seed: 5 });
});
