import { MAX_QUERY_CHARS, PAGE_SIZE } from "@els/core/feedback/limits";
import { matchesTerms, searchTerms, searchTextOf } from "@els/core/feedback/search";
import { searchPassages } from "@/database/cachedReplies";
import { itemsByIds, searchItems } from "@/database/itemQueries";
import { entriesOfCourse } from "@/database/outbox";
import { viewsOf } from "./views";

export const trimQuery = (query) => query.trim().slice(0, MAX_QUERY_CHARS);

/** Searches the mirror and the outbox. Hits in passages come from the server's page, or without one from the opened transcripts. */
export async function search(scope, query, { limit = PAGE_SIZE, fromServer = null } = {}) {
  const { tx, course } = scope;
  const terms = searchTerms(trimQuery(query));
  if (!terms.length) return { hits: [], hasMore: false, everywhere: true };

  const passagesOf = fromServer
    ? new Map(fromServer.hits.map(({ item, passages }) => [item.id, passages]))
    : await searchPassages(tx, course.ref, terms);

  // The stored search text knows nothing of unsent words, so queued items are all looked at, and every candidate is checked as shown.
  const queued = (await entriesOfCourse(tx, course.ref)).map((entry) => entry.itemId);
  const candidates = [
    ...(fromServer?.hits.map((hit) => hit.item) ?? []),
    ...(await searchItems(tx, course.ref, terms, limit + queued.length + 1)),
    ...(await itemsByIds(tx, course.ref, [...queued, ...passagesOf.keys()])),
  ];
  const newestFirst = [...new Map(candidates.map((item) => [item.id, item])).values()].sort((a, b) => b.position - a.position);
  const hits = (await viewsOf(scope, newestFirst))
    .map((item) => ({ item, passages: passagesOf.get(item.id) ?? [] }))
    .filter(({ item, passages }) => passages.length > 0 || matchesTerms(searchTextOf(item.title, item.body), terms));
  return { hits: hits.slice(0, limit), hasMore: hits.length > limit || Boolean(fromServer?.before), everywhere: fromServer !== null };
}
