import { searchTerms } from "@els/core/feedback/search";
import fc from "fast-check";
import { createPassageSearch, depthOfFirstHit, hitBeyond } from "./passageSearch";

test("a hit holds every word, however its umlauts are typed, and signs are just text", () => {
  const find = createPassageSearch(["Die Prüfungsangst steigt.", "Keine Prüfung heute.", "f(x) = a.*b"].map((text) => ({ text })));
  const hitsOf = (query) => find(searchTerms(query));
  expect(["pruefung", "ANGST prufung", ".*", "(x", "  ", "morgen"].map(hitsOf)).toEqual([[0, 1], [0], [2], [2], [], []]);
});

test("stepping either way from anywhere visits every hit once, in order", () => {
  const anyHits = fc.uniqueArray(fc.nat(50), { minLength: 1 }).map((hits) => hits.sort((a, b) => a - b));
  fc.assert(
    fc.property(anyHits, fc.nat(50), fc.constantFrom(1, -1), (hits, start, direction) => {
      let index = start;
      const visited = hits.map(() => (index = hitBeyond(hits, index, direction)));
      const [before, after] = [hits.filter((hit) => hit < start), hits.filter((hit) => hit > start)];
      const own = hits.filter((hit) => hit === start);
      expect(visited).toEqual(direction > 0 ? [...after, ...before, ...own] : [...before.reverse(), ...after.reverse(), ...own]);
    }),
    { seed: 4 },
  );
});

test("a hit's depth follows the lines above it, short ones included", () => {
  const terms = searchTerms("needle");
  const filler = "word ".repeat(200);
  expect(depthOfFirstHit(`needle ${filler}`, terms)).toBe(0);
  expect(depthOfFirstHit(`${filler}needle ${filler}`, terms)).toBeCloseTo(0.5, 1);
  expect(depthOfFirstHit(`${"a\n".repeat(25)}needle ${filler}`, terms)).toBeCloseTo(0.5, 1);
});
