import { countCommentsBelow, itemsByIds } from "@/database/itemQueries";
import { entriesOfCourse } from "@/database/outbox";
import { withUnsent } from "@/entities/unsentItems";

const EXCERPT_CHARS = 120;
const NONE = [];

function briefOf({ id, kind, title, body, preview, authorName, authorRole, mine, deleted, visibility }) {
  const excerpt = (body || preview || "").slice(0, EXCERPT_CHARS).replace(/[\ud800-\udbff]$/, "");
  return { id, kind, title, excerpt, authorName, authorRole, mine, deleted, visibility };
}

/** Turns stored items into what the screens show: merged with the outbox, and with their parent and the number of their replies. */
export async function viewsOf({ tx, course, now }, items) {
  if (!items.length) return [];
  const entries = new Map();
  for (const entry of await entriesOfCourse(tx, course.ref)) entries.set(entry.itemId, [...(entries.get(entry.itemId) ?? NONE), entry]);
  const merge = (item) => withUnsent(item, entries.get(item.id) ?? NONE, now);

  const merged = new Map(items.map((item) => [item.id, merge(item)]));
  const ids = [...merged.keys()];
  const parentIds = [...new Set(items.map((item) => item.parentId))].filter(Boolean);
  const outside = parentIds.filter((id) => !merged.has(id));
  for (const parent of await itemsByIds(tx, course.ref, outside)) merged.set(parent.id, merge(parent));
  const parents = new Map(parentIds.filter((id) => merged.has(id)).map((id) => [id, briefOf(merged.get(id))]));
  const replyCounts = await countCommentsBelow(tx, course.ref, ids);

  return items.map(({ id, parentId }) =>
    Object.assign(merged.get(id), { parent: parents.get(parentId) ?? null, replyCount: replyCounts.get(id) ?? 0 }),
  );
}
