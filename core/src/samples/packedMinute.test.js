import { expect, test } from "@jest/globals";
import fc from "fast-check";
import { SAMPLING_RATES } from "./limits.js";
import { summariseMinute } from "./minuteSummary.js";
import {
  InvalidMinuteError,
  MAX_PACKED_MINUTE_BYTES,
  mergeMinutes,
  packMinute,
  samplesOfMinute,
  totalsOfPacked,
  unpackMinute,
} from "./packedMinute.js";

const SEEDED = { seed: 1, numRuns: 200 };
const columnsOf = (rows) => ({ offsets: rows.map((row) => row[0]), edas: rows.map((row) => row[1]), levels: rows.map((row) => row[2]) });
const rowsAt = (rateHz) =>
  fc
    .uniqueArray(fc.tuple(fc.nat(60 * rateHz - 1), fc.integer({ min: 100, max: 2_000_000 }), fc.nat(100)), {
      minLength: 1,
      maxLength: 60,
      size: "max",
      selector: (row) => row[0],
    })
    .map((rows) => rows.map(([slot, eda, level]) => [(slot * 1000) / rateHz, eda, level]).sort((a, b) => a[0] - b[0]));

test.each(SAMPLING_RATES)("a minute at %d Hz comes back as it was packed", (rateHz) => {
  fc.assert(
    fc.property(rowsAt(rateHz), (rows) => {
      expect(unpackMinute(packMinute(columnsOf(rows), rateHz), rateHz)).toEqual(columnsOf(rows));
    }),
    SEEDED,
  );
});

test("a minute's totals owe nothing to the minute that was read before", () => {
  const sumOf = (values) => values.reduce((sum, value) => sum + value);
  fc.assert(
    fc.property(rowsAt(10), (rows) => {
      const minute = columnsOf(rows);
      expect(totalsOfPacked(packMinute(minute, 10), 10)).toEqual({ count: rows.length, edaSum: sumOf(minute.edas), stressSum: sumOf(minute.levels) });
    }),
    SEEDED,
  );
});

test("the bytes are the documented ones", () => {
  const bytes = Uint8Array.of(0x81, 0xf1, 0x04, 10, 12, 7, 0x8b, 0x02);
  const minute = { offsets: [0, 200, 800], edas: [20_000, 20_003, 20_001], levels: [10, 10, 11] };
  expect(packMinute(minute, 5)).toEqual(bytes);
  expect(samplesOfMinute(60_000, unpackMinute(bytes, 5))[2]).toEqual({ ts: 60_800, edaMicroS: 2.0001, stressLevel: 11 });
});

test("the wildest minute stays within the size limit", () => {
  const rows = Array.from({ length: 600 }, (_, slot) => [slot * 100, slot % 2 ? 100 : 2_000_000, slot % 2 ? 0 : 100]);
  const bytes = packMinute(columnsOf(rows), 10);
  expect(bytes.length).toBeLessThanOrEqual(MAX_PACKED_MINUTE_BYTES);
  expect(unpackMinute(bytes, 10)).toEqual(columnsOf(rows));
});

test.each([
  ["no sample", [], 5, /no sample/],
  ["an unknown rate", [0x90, 0x03], 3, /sampling rate/],
  ["a cut-off number", [0x90], 5, /cut off/],
  ["a flag with nothing after it", [0x91, 0x03], 5, /cut off/],
  ["an endless number", [0x80, 0x80, 0x80, 0x80, 0x01], 5, /too long/],
  ["too little conductance", [4], 5, /outside 0.01–200/],
  ["too much stress", [0x91, 0x03, 101], 5, /above 100/],
  ["a 61st sample at 1 Hz", [0x90, 0x03, ...Array(60).fill(0)], 1, /Sample 61 lies past/],
])("%s is refused by name", (_name, bytes, rateHz, message) => {
  expect(() => unpackMinute(Uint8Array.from(bytes), rateHz)).toThrow(message);
});

test("random bytes are refused or give valid samples", () => {
  const isValid = ({ offsets, edas, levels }) =>
    offsets.every((at, i) => at < 60_000 && at > (offsets[i - 1] ?? -1) && edas[i] >= 100 && edas[i] <= 2_000_000 && levels[i] <= 100);
  fc.assert(
    fc.property(fc.uint8Array(), (tail) => {
      try {
        return isValid(unpackMinute(Uint8Array.of(0x80, 0xf1, 0x04, ...tail), 10));
      } catch (error) {
        return error instanceof InvalidMinuteError;
      }
    }),
    { ...SEEDED, numRuns: 2000 },
  );
});

test("merging holds each slot once, and the first part wins", () => {
  fc.assert(
    fc.property(rowsAt(1), rowsAt(1), (first, second) => {
      const bySlot = new Map([...second, ...first].map((row) => [row[0], row]));
      expect(mergeMinutes(columnsOf(first), columnsOf(second))).toEqual(columnsOf([...bySlot.values()].sort((a, b) => a[0] - b[0])));
    }),
    SEEDED,
  );
});

test("a summary keeps sums, extremes and their times", () => {
  expect(summariseMinute({ offsets: [200, 400, 900], edas: [300, 900, 100], levels: [7, 5, 6] })).toEqual({
    count: 3,
    firstAt: 200,
    lastAt: 900,
    eda: { sum: 1300, min: 100, minAt: 900, max: 900, maxAt: 400 },
    stress: { sum: 18, min: 5, minAt: 400, max: 7, maxAt: 200 },
  });
});
