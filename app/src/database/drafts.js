const valueOf = (row) => row && JSON.parse(row.json);

export const readDraft = async (tx, course, key) => valueOf(await tx.first("SELECT json FROM drafts WHERE course = ? AND key = ?", [course, key]));

export async function listDrafts(tx, course) {
  const rows = await tx.all("SELECT key, saved_at, json FROM drafts WHERE course = ? ORDER BY saved_at DESC", [course]);
  return rows.map((row) => ({ key: row.key, savedAt: row.saved_at, value: valueOf(row) }));
}

export const saveDraft = (tx, course, key, value, now) =>
  tx.run("INSERT OR REPLACE INTO drafts (course, key, saved_at, json) VALUES (?, ?, ?, ?)", [course, key, now, JSON.stringify(value)]);

export const dropDraft = (tx, course, key) => tx.run("DELETE FROM drafts WHERE course = ? AND key = ?", [course, key]);

export const readPlace = async (tx, course, itemId) =>
  valueOf(await tx.first("SELECT json FROM reading_places WHERE course = ? AND item_id = ?", [course, itemId]));

export const savePlace = (tx, course, itemId, place) =>
  tx.run("INSERT OR REPLACE INTO reading_places (course, item_id, json) VALUES (?, ?, ?)", [course, itemId, JSON.stringify(place)]);
