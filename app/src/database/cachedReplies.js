import { searchTextOf } from "@els/core/feedback/search";
import { matching } from "./itemQueries";

// A key is `{ route, itemId }`: the route whose reply is kept, and the item that it is about, if any.
const AT_KEY = "course = ? AND item_id = ? AND route = ?";
const keyParams = (course, { route, itemId = "" }) => [course, itemId, route];

export const passagesKey = (itemId) => ({ route: "getPassages", itemId });
export const searchTextOfPassage = (passage) => searchTextOf(passage.text);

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
    [...keyParams(course, key), data.revision ?? null, now, data.passages?.map(searchTextOfPassage).join("\n") ?? null, json],
  );
  return true;
}

export const cachedRevision = async (tx, course, key) =>
  (await tx.first(`SELECT revision FROM cached_replies WHERE ${AT_KEY}`, keyParams(course, key)))?.revision ?? null;

/** The opened texts in which every term occurs somewhere, as `{ id, revision, passages }`. */
export async function searchFullTexts(tx, course, terms) {
  const [condition, params] = matching(terms);
  const rows = await tx.all(`SELECT json FROM cached_replies WHERE course = ? AND ${condition}`, [course, ...params]);
  return rows.map((row) => JSON.parse(row.json));
}
