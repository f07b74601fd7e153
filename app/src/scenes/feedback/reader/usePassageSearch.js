import { useMemo, useState } from "react";
import { searchTerms } from "@els/core/feedback/search";
import { createPassageSearch, depthOfFirstHit, hitBeyond } from "@/entities/passageSearch";

/** Search within one text. `query` is null while it is closed. `current` is the index of the passage that the search goes on from. */
export function usePassageSearch({ passages, firstQuery = null, current, jumpTo }) {
  const find = useMemo(() => createPassageSearch(passages), [passages]);
  const [query, setQuery] = useState(firstQuery);
  const terms = useMemo(() => searchTerms(query ?? ""), [query]);
  const hits = useMemo(() => find(terms), [find, terms]);

  function show(index, sought) {
    if (index !== undefined) jumpTo(index, depthOfFirstHit(passages[index].text, sought));
  }

  return {
    query,
    terms,
    hits,
    number: hits.indexOf(current) + 1,
    step: (direction) => show(hitBeyond(hits, current, direction), terms),
    setQuery(typed) {
      setQuery(typed);
      const sought = searchTerms(typed ?? "");
      show(hitBeyond(find(sought), current - 1, 1), sought);
    },
  };
}
