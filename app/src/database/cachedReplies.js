import { MAX_PASSAGES_PER_HIT } from "@els/core/feedback/limits";
import { matchesTerms, searchTextOf } from "@els/core/feedback/search";
import { matching } from "./itemQueries";

// A key is `{ route, itemId }`: the route whose reply is kept, and the item that it is about, if any.
const AT_KEY = "course = ? AND item_id = ? AND route = ?";
const keyParams = (course, { route, itemId = "" }) => [course, itemId, route];

export const passagesKey = (itemId) => ({ route: "getPassages", itemId });

// Whitespace, so that no search term holds it.
const BETWEEN_PASSAGES = "\f";
const searchTextOfPassage = (passage) => searchTextOf(passage.text).replaceAll(BETWEEN_PASSAGES, " ");

export async function readReply(tx, course, key) {
  const row = await tx.first(`SELECT fetched_at, json FROM cached_replies WHERE ${AT_KEY}`, keyParams(course, key));
  return row && { fetchedAt: row.fetched_at, data: JSON.parse(row.json) };
}

/** Resolves to whether the reply differs from the one that was kept. */
export async function saveReply(tx, course, key, data, now) {
  const json = JSON.stringify(data);
  const same = await tx.run(`UPDATE cached_replies SET fetched_at = ? WHERE ${AT_KEY} AND json = ?`, [now, ...keyParams(course, key), json]);
  if (same.changes) return false;
  await tx.run(
    "INSERT OR REPLACE INTO cached_replies (course, item_id, route, revision, fetched_at, search_text, json) VALUES (?, ?, ?, ?, ?, ?, ?)",
    [...keyParams(course, key), data.revision ?? null, now, data.passages?.map(searchTextOfPassage).join(BETWEEN_PASSAGES) ?? null, json],
  );
  return true;
}

export const cachedRevision = async (tx, course, key) =>
  (await tx.first(`SELECT revision FROM cached_replies WHERE ${AT_KEY}`, keyParams(course, key)))?.revision ?? null;

/** A Map from each opened text that matches to its first matching passages. */
export async function searchPassages(tx, course, terms) {
  const [condition, params] = matching(terms);
  const rows = await tx.all(`SELECT item_id, search_text, json FROM cached_replies WHERE course = ? AND ${condition}`, [course, ...params]);
  const found = new Map();
  for (const row of rows) {
    const indexes = row.search_text.split(BETWEEN_PASSAGES).flatMap((text, index) => (matchesTerms(text, terms) ? [index] : []));
    if (!indexes.length) continue;
    const { passages } = JSON.parse(row.json);
    found.set(
      row.item_id,
      indexes.slice(0, MAX_PASSAGES_PER_HIT).map((index) => passages[index]),
    );
  }
  return found;
}
