import { expect, test } from "@jest/globals";
import { parse } from "csv-parse/sync";
import fc from "fast-check";
import { csvField, csvTable } from "./writer.js";

test.each([
  ["plain", "plain"],
  ['say "hi", twice', '"say ""hi"", twice"'],
  ["=1+1", "'=1+1"],
  [" @SUM(A1)", "' @SUM(A1)"],
  ["-2", "'-2"],
  ["a;=1+1", '"a;=1+1"'],
  [-2.5, "-2.5"],
  [0, "0"],
  [null, ""],
])("%j is written as %s", (value, field) => expect(csvField(value)).toBe(field));

test("an independent parser reads every text back, and none starts a formula", () => {
  const text = fc.string({ unit: fc.constantFrom(..."a ä,;\"'\r\n\t=+-@😀") });
  const property = fc.property(fc.array(fc.tuple(text, text)), (rows) => {
    const [, ...read] = parse(csvTable(["one", "two"], rows));
    expect(read).toHaveLength(rows.length);
    read.flat().forEach((field, index) => {
      expect([rows.flat()[index], `'${rows.flat()[index]}`]).toContain(field);
      expect(field).not.toMatch(/^\s*[=+\-@]/);
    });
  });
  fc.assert(property, { seed: 1 });
});
