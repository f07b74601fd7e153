import fc from "fast-check";

/** Passages from `[start, end]` pairs in seconds. Their ids are "p0", "p1" and so on. */
export const passagesAt = (...spans) =>
  spans.map(([start, end], index) => ({ id: `p${index}`, startMs: start * 1000, endMs: end * 1000, speaker: null, text: `Words ${index}` }));

const time = fc.nat(600_000);
const listOf = (startMs) =>
  fc
    .array(fc.record({ startMs, endMs: fc.option(time), text: fc.string({ minLength: 1 }) }), { minLength: 1, maxLength: 30 })
    .map((passages) => passages.map((passage, index) => ({ ...passage, id: `p${index}` })));

/** Whatever the server accepts: times may repeat, overlap, run backwards or be missing. */
export const timedPassages = listOf(time);
export const anyPassages = fc.oneof(timedPassages, listOf(fc.option(time)));
