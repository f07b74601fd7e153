import { expect, test } from "@jest/globals";
import fc from "fast-check";
import { matchesTerms, matchRanges, searchTerms, searchTextOf } from "./search.js";

const marked = (text, query) => matchRanges(text, searchTerms(query)).map(({ start, end }) => text.slice(start, end));

test.each([
  ["Prüfungsangst", "ANGST", ["angst"]],
  ["Prüfung und Pruefung", "prüfung", ["Prüfung", "Pruefung"]],
  ["Pru\u0308fung", "pruef", ["Pru\u0308f"]],
  ["Die Größe", "groesse", ["Größe"]],
  ["Die Größe", "grosse die", ["Die", "Größe"]],
  ["aktuell", "ell", ["ell"]],
  ["😀 Café", "cafe", ["Café"]],
  ["ΟΔΟΣ", "οδος", ["ΟΔΟΣ"]],
  ["Varianz", "variance", []],
  ["Varianz", "  ", []],
])("in %j, %j marks %j", (text, query, expected) => {
  expect(marked(text, query)).toEqual(expected);
  expect(matchesTerms(searchTextOf(text), searchTerms(query))).toBe(expected.length > 0);
});

test("every part of a text is found in it, in any case", () => {
  const letters = fc.array(fc.constantFrom(..."aeouäöüÄÜßsSéΣςİ語😀"), { minLength: 1 });
  const property = fc.property(letters, letters, letters, (front, part, back) => {
    const text = [...front, ...part, ...back].join("");
    for (const query of [part.join(""), part.join("").toUpperCase()]) {
      expect(matchesTerms(searchTextOf(text), searchTerms(query))).toBe(true);
      expect(marked(text, query)).not.toEqual([]);
    }
  });
  fc.assert(property, { seed: 1 });
});
