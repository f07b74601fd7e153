import { matchesTerms, searchTerms, searchTextOf } from "@els/core/feedback/search";
import { useDeferredValue, useMemo, useState } from "react";

// An edit replaces one passage and keeps the others, so each is folded only once.
const searchTexts = new WeakMap();

function searchTextOfPassage(passage) {
  if (!searchTexts.has(passage)) searchTexts.set(passage, searchTextOf(passage.speaker, passage.text));
  return searchTexts.get(passage);
}

/** `found` holds `{ passage, number }` for each passage with the words of `query`, or for all while it is empty. */
export function useFoundPassages(passages) {
  const [query, setQuery] = useState("");
  const settled = useDeferredValue(query);
  const terms = useMemo(() => searchTerms(settled), [settled]);
  const found = useMemo(() => {
    const all = passages.map((passage, index) => ({ passage, number: index + 1 }));
    return terms.length ? all.filter(({ passage }) => matchesTerms(searchTextOfPassage(passage), terms)) : all;
  }, [passages, terms]);
  return { query, setQuery, terms, found };
}
