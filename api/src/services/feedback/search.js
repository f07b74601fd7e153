import { MAX_PASSAGES_PER_HIT } from "@els/core/feedback/limits";
import { searchTerms } from "@els/core/feedback/search";
import { Prisma } from "../../database/prisma.js";
import { audiencesOf } from "./access.js";
import { pageOf } from "./thread.js";

const { sql, join } = Prisma;

function holdsAll(column, terms) {
  const holdsOne = (spellings) =>
    join(
      spellings.map((spelling) => sql`strpos(${column}, ${spelling}) > 0`),
      " OR ",
      "(",
      ")",
    );
  return join(terms.map(holdsOne), " AND ");
}

/** Items whose title and body, or one of whose passages, hold every word of `q`. Newest first, each with its first matching passages. */
export async function searchItems(db, viewer, { q, before = Number.MAX_SAFE_INTEGER, limit }) {
  const terms = searchTerms(q);
  if (terms.length === 0) return { hits: [], before: null };
  const passageMatches = holdsAll(sql`p."searchText"`, terms);
  const entries = await db.$queryRaw`
    SELECT f."itemId", f.position FROM "FeedEntry" f JOIN "Item" i ON i.id = f."itemId"
    WHERE f."courseId" = ${viewer.courseId}::uuid AND f.audience = ANY(${audiencesOf(viewer)}::text[]) AND f.present AND f.position < ${before}::bigint
      AND (${holdsAll(sql`i."searchText"`, terms)}
        OR i."passageCount" > 0 AND (SELECT true FROM "Passage" p WHERE p."itemId" = i.id AND ${passageMatches} LIMIT 1))
    ORDER BY f.position DESC LIMIT ${limit + 1}::int`;
  const page = await pageOf(db, viewer, entries, limit);
  const hits = new Map(page.items.map((item) => [item.id, { item, passages: [] }]));
  const passages = await db.$queryRaw`
    SELECT found.* FROM unnest(${[...hits.keys()]}::uuid[]) AS hit(id), LATERAL (
      SELECT p."itemId", p.ordinal, p.id, p."startMs", p."endMs", p.speaker, p.text FROM "Passage" p
      WHERE p."itemId" = hit.id AND ${passageMatches} ORDER BY p.ordinal LIMIT ${MAX_PASSAGES_PER_HIT}::int
    ) found ORDER BY found.ordinal`;
  for (const { itemId, ordinal, ...passage } of passages) hits.get(itemId).passages.push(passage);
  return { hits: [...hits.values()], before: page.before };
}
