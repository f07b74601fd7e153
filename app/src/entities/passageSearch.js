import { matchesTerms, matchRanges, searchTextOf } from "@els/core/feedback/search";

/** Returns a function from core's search terms to the indexes of the passages that hold them all. The texts are folded at its first use. */
export function createPassageSearch(passages) {
  let folded = null;
  return (terms) => {
    if (terms.length === 0) return [];
    folded ??= passages.map(({ text }) => searchTextOf(text));
    return folded.flatMap((text, index) => (matchesTerms(text, terms) ? [index] : []));
  };
}

/** The first hit after the passage `index`, or with a `direction` of -1 the last before it. It wraps around at the ends. */
export function hitBeyond(hits, index, direction) {
  const ordered = direction > 0 ? hits : [...hits].reverse();
  return ordered.find((hit) => (hit - index) * direction > 0) ?? ordered[0];
}

// About the characters that fill a phone's line.
const LINE_CHARS = 40;
const linesIn = (text) => text.split("\n").reduce((sum, paragraph) => sum + Math.floor(paragraph.length / LINE_CHARS) + 1, 0);

/** Roughly how far down a passage its first hit stands, from 0 to 1. A long passage is taller than a small screen. */
export function depthOfFirstHit(text, terms) {
  const start = matchRanges(text, terms)[0]?.start ?? 0;
  return (linesIn(text.slice(0, start)) - 1) / linesIn(text);
}
