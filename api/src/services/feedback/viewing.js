// The one place where stored items become what a viewer may see.
import { ApiError } from "@els/core/api/errors";
import { isAuthorOrTeacher, seesAuthor } from "@els/core/feedback/audience";
import { effectiveDueAt, isLate } from "@els/core/feedback/deadlines";
import { audiencesOf, WHOLE_COURSE } from "./access.js";

export const iso = (instant) => (instant ? new Date(instant).toISOString() : null);

export const presentExtension = ({ audience, dueAt }) => ({ studentId: audience === WHOLE_COURSE ? null : audience, dueAt: iso(dueAt) });

function deadlineOf(row, viewer) {
  const extensions = (row.extensions ?? []).map(presentExtension);
  if (row.deleted) return { dueAt: null, effectiveDueAt: null, extensions: [], late: false };
  if (row.kind !== "submission") {
    return { dueAt: iso(row.dueAt), effectiveDueAt: effectiveDueAt({ dueAt: row.dueAt, extensions }, viewer.id), extensions, late: false };
  }
  const deadline = effectiveDueAt({ dueAt: row.parentDueAt, extensions }, row.authorId);
  return { dueAt: null, effectiveDueAt: deadline, extensions: [], late: isLate(row.updatedAt, deadline) };
}

function quoteOf(row, viewer) {
  if (!row.passageId) return null;
  if (row.quote === null) return { id: row.passageId, startMs: null, endMs: null, speaker: null, text: null, state: "removed" };
  const { startMs, endMs, speaker, text } = row.passage;
  const current = text === row.quote;
  const shown = current || isAuthorOrTeacher(viewer, row);
  return { id: row.passageId, startMs, endMs, speaker, text: shown ? row.quote : null, state: current ? "current" : "changed" };
}

function present(row, viewer) {
  const named = seesAuthor(viewer, row);
  return {
    id: row.id,
    courseId: row.courseId,
    parentId: row.parentId,
    kind: row.kind,
    position: Number(row.position),
    stamp: Number(row.stamp),
    authorId: named ? row.authorId : null,
    authorName: named ? row.authorName : null,
    authorRole: row.deleted ? null : row.authorRole,
    mine: row.authorId === viewer.id,
    visibility: row.visibility,
    title: row.title,
    body: row.body,
    createdAt: iso(row.createdAt),
    updatedAt: iso(row.updatedAt),
    writtenAt: isAuthorOrTeacher(viewer, row) ? iso(row.writtenAt) : null,
    edited: row.revision > 1 && !row.deleted,
    revision: row.revision,
    deleted: row.deleted,
    hidden: row.hidden,
    pinned: row.pinned,
    ...deadlineOf(row, viewer),
    version: row.version,
    lectureDate: row.lectureDate,
    startsAt: iso(row.startsAt),
    passageCount: row.passageCount,
    durationMs: row.durationMs,
    preview: row.preview,
    passage: quoteOf(row, viewer),
    question: row.question,
    answered: row.answered,
    meTooCount: row.meTooCount,
    meToo: row.meToo,
  };
}

/** Those of `ids` that the viewer sees, newest first. One statement, so that content and stamp belong together. */
export async function viewItems(db, viewer, ids) {
  if (ids.length === 0) return [];
  const audiences = audiencesOf(viewer);
  const rows = await db.$queryRaw`
    SELECT i.id, i."courseId", i."parentId", i.kind, i.position, i."authorId", i."authorRole", i.visibility, i.title, i.body, i."createdAt",
      i."updatedAt", i."writtenAt", i.revision, i.deleted, i.hidden, i.pinned, i.question, i.answered, i."dueAt", i.version, i."lectureDate",
      i."startsAt", i."passageCount", i."durationMs", i.preview, i."passageId", i.quote, seen.stamp,
      (SELECT name FROM "User" WHERE id = i."authorId") AS "authorName",
      (SELECT "dueAt" FROM "Item" WHERE id = i."parentId" AND i.kind = 'submission') AS "parentDueAt",
      (SELECT count(*)::int FROM "MeToo" WHERE "itemId" = i.id) AS "meTooCount",
      (SELECT count(*) > 0 FROM "MeToo" WHERE "itemId" = i.id AND "userId" = ${viewer.id}::uuid) AS "meToo",
      (SELECT to_jsonb(p) - 'searchText' FROM "Passage" p WHERE p."itemId" = i."parentId" AND p.id = i."passageId") AS passage,
      (SELECT jsonb_agg(e ORDER BY e.audience) FROM "Extension" e
        WHERE e."itemId" = CASE i.kind WHEN 'submission' THEN i."parentId" ELSE i.id END
          AND CASE WHEN i.kind = 'submission' THEN e.audience IN (${WHOLE_COURSE}, i."authorId"::text)
            ELSE ${viewer.role === "teacher"}::boolean OR e.audience = ANY(${audiences}::text[]) END) AS extensions
    FROM unnest(${[...new Set(ids)]}::uuid[]) AS wanted(id),
      LATERAL (SELECT * FROM "Item" WHERE id = wanted.id LIMIT 1) i,
      LATERAL (
        SELECT max(stamp) AS stamp, bool_or(present AND "courseId" = i."courseId") AS present FROM "FeedEntry"
        WHERE "itemId" = i.id AND audience = ANY(${audiences}::text[])
      ) seen
    WHERE i."courseId" = ${viewer.courseId}::uuid AND seen.present
    ORDER BY i.position DESC`;
  return rows.map((row) => present(row, viewer));
}

const findItem = async (db, viewer, id) => (await viewItems(db, viewer, [id]))[0] ?? null;

/** An item that the viewer may not see is refused exactly like one that never existed. */
export async function requireItem(db, viewer, id, code = "item_not_found") {
  const item = await findItem(db, viewer, id);
  if (!item) throw new ApiError(code, "There is no such item in this course.");
  return item;
}

export async function receiptFor(db, viewer, id, receivedAt, late = false) {
  return { id, receivedAt: iso(receivedAt), late, item: viewer && (await findItem(db, viewer, id)) };
}
