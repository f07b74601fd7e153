import { matchesTerms, searchTerms, searchTextOf } from "@els/core/feedback/search";
import { useMemo, useState } from "react";
import { TextField } from "@/components/TextField";
import { useWording } from "@/context/AppearanceContext";

/** `found` are those of `people` whose name or username holds the words of `query`. */
export function usePeopleSearch(people) {
  const [query, setQuery] = useState("");
  const found = useMemo(() => {
    const terms = searchTerms(query);
    return (people ?? []).filter(({ name, username }) => !terms.length || matchesTerms(searchTextOf(name, username), terms));
  }, [people, query]);
  return { query, setQuery, found };
}

export function PeopleSearch({ search }) {
  const label = useWording().t("teaching.findPerson");
  return (
    <TextField
      hideLabel
      label={label}
      placeholder={label}
      returnKeyType="search"
      autoCorrect={false}
      value={search.query}
      onChangeText={search.setQuery}
    />
  );
}
