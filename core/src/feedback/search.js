// People type "Prüfung" as "prufung" or "pruefung", so texts and queries are folded both ways.
// Folding "ue" to "u" instead would lose "ell" in "aktuell".
const ACCENTS = /[\u0300-\u036f]/g;
const lowered = (text) => text.toLowerCase().normalize("NFD").replace(/ß/g, "ss").replace(/ς/g, "σ");
const bare = (lower) => lower.replace(ACCENTS, "");
const spelledOut = (lower) => bare(lower.replace(/([aou])\u0308/g, "$1e"));

function spellingsOf(text) {
  const lower = lowered(text);
  return lower.includes("\u0308") ? [bare(lower), spelledOut(lower)] : [bare(lower)];
}

/** What to store beside a text in order to search it. */
export const searchTextOf = (...texts) => spellingsOf(texts.filter(Boolean).join("\n")).join("\n");

/** One list of spellings for each word of the query. A text matches when, for every word, its search text contains one of them. */
export const searchTerms = (query) => [...new Set(query.split(/\s+/))].map(spellingsOf).filter(([spelling]) => spelling);

export const matchesTerms = (searchText, terms) =>
  terms.length > 0 && terms.every((spellings) => spellings.some((spelling) => searchText.includes(spelling)));

/** Where the terms stand in the original text, as ordered `{ start, end }` that don't overlap. For highlighting the texts on screen. */
export function matchRanges(text, terms) {
  const letters = [...text.matchAll(/[^][\u0300-\u036f]*/gu)];
  const found = [];
  for (const fold of [bare, spelledOut]) {
    const pieces = letters.map(([letter]) => fold(lowered(letter)));
    const letterAt = pieces.flatMap((piece, index) => Array(piece.length).fill(letters[index]));
    const folded = pieces.join("");
    for (const spelling of terms.flat()) {
      for (let at = folded.indexOf(spelling); at !== -1; at = folded.indexOf(spelling, at + spelling.length)) {
        const last = letterAt[at + spelling.length - 1];
        found.push({ start: letterAt[at].index, end: last.index + last[0].length });
      }
    }
  }
  const ranges = [];
  for (const range of found.sort((a, b) => a.start - b.start)) {
    const previous = ranges[ranges.length - 1];
    if (previous && range.start < previous.end) previous.end = Math.max(previous.end, range.end);
    else ranges.push(range);
  }
  return ranges;
}
