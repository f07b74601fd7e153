/** "2 sessions and 1 mood entry", from counts that are keyed like their texts under `area`. Zeros are left out unless all are. */
export function countWords(t, area, counts) {
  const all = Object.entries(counts);
  const some = all.filter(([, count]) => count > 0);
  const [first, second] = (some.length ? some : all).map(([name, count]) => t(`${area}.${name}`, { count }).replace(" ", "\u00a0"));
  return second ? t("study.and", { first, second }) : first;
}
