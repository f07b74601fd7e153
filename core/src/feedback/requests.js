import { z } from "zod";
import { MAX_PASSAGE_CHARS, MAX_PASSAGES, MAX_SPEAKER_CHARS, MAX_TRANSCRIPT_CHARS } from "../transcripts/limits.js";
import { MAX_BODY_CHARS, MAX_PAGE_SIZE, MAX_QUERY_CHARS, MAX_TITLE_CHARS, PAGE_SIZE } from "./limits.js";

// Messages of our own checks are keys, so that forms can translate them.
const HALF_A_CHARACTER = /[\ud800-\udfff]/u;
const isStorable = (value) => !value.includes("\0") && !HALF_A_CHARACTER.test(value);
const isFilled = (value) => value.trim() !== "";
const text = (max) => z.string().max(max).refine(isStorable, "unreadable_character");
const filledText = (max) => text(max).refine(isFilled, "required");
const inOurEra = (value) => value >= "1900" && value < "9000";

export const id = z.guid().toLowerCase();
const instant = z.iso.datetime({ offset: true }).refine(inOurEra, "out_of_range");
export const title = filledText(MAX_TITLE_CHARS);
export const visibility = z.enum(["course", "anonymous", "teachers"]);

const offsetMs = z.int32().min(0).nullable().default(null);
const passageId = filledText(64);
export const passage = z.object({
  id: passageId,
  startMs: offsetMs,
  endMs: offsetMs,
  speaker: text(MAX_SPEAKER_CHARS).nullable().default(null),
  text: filledText(MAX_PASSAGE_CHARS),
});

// The count is checked first, so that a flood of entries is refused without looking at each.
const passages = z
  .preprocess((list, context) => {
    if (!Array.isArray(list) || list.length <= MAX_PASSAGES) return list;
    context.addIssue({ code: "too_big", origin: "array", maximum: MAX_PASSAGES, inclusive: true });
    return z.NEVER;
  }, z.array(passage).max(MAX_PASSAGES))
  .refine((list) => list.reduce((sum, entry) => sum + entry.text.length, 0) <= MAX_TRANSCRIPT_CHARS, "transcript_too_long")
  .refine((list) => new Set(list.map((entry) => entry.id)).size === list.length, "passage_id_repeated");

const body = text(MAX_BODY_CHARS).default("");

/** What an author writes, by kind. In an edit, leaving `passages` out keeps them as they are. */
const CONTENT = {
  assignment: { title, body, dueAt: instant.nullable().default(null) },
  transcript: {
    title,
    body,
    lectureDate: z.iso.date().refine(inOurEra, "out_of_range"),
    startsAt: instant.nullable().default(null),
    passages: passages.optional(),
  },
  submission: { body, passages: passages.optional() },
  comment: { body: filledText(MAX_BODY_CHARS) },
};

/** Whether an item says anything. An assignment's title is enough. */
export const hasText = (item, passageCount = item.passages?.length ?? 0) => item.kind === "assignment" || isFilled(item.body) || passageCount > 0;
const needsText = { path: ["body"], message: "required" };
const byKind = (shapeOf) =>
  z.discriminatedUnion(
    "kind",
    Object.entries(CONTENT).map(([kind, content]) => z.object({ kind: z.literal(kind), ...content, ...shapeOf(kind) })),
  );

/** For forms: the same checks as the server's, without ids and times. */
export const itemContent = byKind(() => ({})).refine((item) => hasText(item), needsText);

/** Both by the phone's clock. Their difference dates a queued write even when that clock is wrong. */
const claimedTimes = { writtenAt: instant.optional(), sentAt: instant.optional() };

const PLACEMENT = {
  submission: { parentId: id },
  comment: {
    parentId: id.nullable().default(null),
    visibility: visibility.default("course"),
    /** The passage of the parent that is commented on, with the words that the author had before them. */
    passage: z
      .object({ id: passageId, text: filledText(MAX_PASSAGE_CHARS) })
      .nullable()
      .default(null),
  },
};

export const newItem = byKind((kind) => ({ id, ...claimedTimes, ...PLACEMENT[kind] })).refine((item) => hasText(item), needsText);

/** `editId` is new for each saved edit and the same for each repeat of it. Parent, passage and visibility never change. */
export const itemEdit = byKind(() => ({ editId: id, ...claimedTimes }));

export const newCourse = z.object({ id: id.optional(), title });
export const courseEdit = z.object({ title });
export const joinRequest = z.object({ code: filledText(64) });
export const newTeacher = z.object({ userId: id });
export const readMark = z.object({ position: z.int().min(0) });
export const toggle = z.object({ on: z.boolean() });
export const queuedToggle = toggle.extend(claimedTimes);

/** No `studentId` means everyone. A `dueAt` of null takes the extension back. */
export const extension = z.object({ studentId: id.nullable().default(null), dueAt: instant.nullable() });

const limit = (usual) => z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(usual);
export const pageQuery = z.object({ before: z.coerce.number().int().min(0).optional(), limit: limit(PAGE_SIZE) });
export const searchQuery = pageQuery.extend({ q: filledText(MAX_QUERY_CHARS) });
export const changesQuery = z.object({ cursor: z.string().max(100).optional(), limit: limit(MAX_PAGE_SIZE) });
