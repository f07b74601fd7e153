import { z } from "zod";
import { visibility } from "./requests.js";

const id = z.string();
const instant = z.iso.datetime();
const count = z.int().min(0);
const role = z.enum(["student", "teacher"]);
const offsetMs = count.nullable();

const passage = z.object({ id, startMs: offsetMs, endMs: offsetMs, speaker: z.string().nullable(), text: z.string() });

/**
 * The words that a comment was made on. Teachers correct and remove passages for privacy, so the words of a `changed` passage
 * reach only the comment's author and the teachers, and those of a `removed` one nobody. Time and speaker are today's.
 */
const quote = passage.extend({ text: z.string().nullable(), state: z.enum(["current", "changed", "removed"]) });

/** An item as one viewer may see it. Fields that don't apply to its kind are null, false, 0 or empty. */
export const item = z.object({
  id,
  courseId: id,
  parentId: id.nullable().describe("Can name an item that the viewer doesn't have, such as a hidden comment above their own reply"),
  kind: z.enum(["assignment", "transcript", "comment", "submission"]),
  position: count.describe("Orders the thread and never changes"),
  stamp: count.describe("Of two copies of an item, the one with the higher stamp is newer"),
  authorId: id.nullable().describe("Null, like the name, when hidden from the viewer and on placeholders"),
  authorName: z.string().nullable(),
  authorRole: role.nullable(),
  mine: z.boolean(),
  visibility: visibility.describe("`teachers` also covers a submission and all below it, which its student sees too"),
  title: z.string().nullable(),
  body: z.string(),
  createdAt: instant,
  updatedAt: instant.describe("When the text last arrived. For a submission this decides `late`"),
  writtenAt: instant.nullable().describe("The phone's claim of when that text was written; for its author and teachers"),
  edited: z.boolean(),
  revision: count.describe("Starts at 1 and rises with each edit. Fetch the passages again when it differs"),
  deleted: z.boolean().describe("A placeholder above replies"),
  hidden: z.boolean(),
  pinned: z.boolean(),

  dueAt: instant.nullable(),
  effectiveDueAt: instant.nullable().describe("With extensions: the viewer's on an assignment, its author's on a submission"),
  extensions: z.array(z.object({ studentId: id.nullable(), dueAt: instant })).describe("Those for everyone and the viewer; all for teachers"),
  version: count.nullable().describe("Counts a student's submissions to one assignment"),
  late: z.boolean(),

  lectureDate: z.iso.date().nullable(),
  startsAt: instant.nullable(),
  passageCount: count,
  durationMs: offsetMs,
  preview: z.string().nullable().describe("The start of the passages"),

  passage: quote.nullable(),
  question: z.boolean().describe("A student's comment that opens a conversation"),
  answered: z.boolean(),
  meTooCount: count,
  meToo: z.boolean(),
});

/** Answers every write to an item. `receivedAt` and `late` are those of the first arrival; `item` is null once out of view. */
export const receipt = z.object({ id, receivedAt: instant, late: z.boolean(), item: item.nullable() });

/** Newest first. Pass `before` on for the next page, and poll from the `cursor` of the first page. */
export const itemPage = z.object({ items: z.array(item), before: count.nullable(), cursor: z.string() });

/** `reset` says that the viewer's role has changed: drop the copy of the course, since this reply starts it afresh. */
export const changes = z.object({ items: z.array(item), removed: z.array(id), cursor: z.string(), more: z.boolean(), reset: z.boolean() });

export const itemList = z.object({ items: z.array(item) });
export const searchPage = z.object({ hits: z.array(z.object({ item, passages: z.array(passage) })), before: count.nullable() });
export const fullText = z.object({ id, revision: count, passages: z.array(passage) });

/** What a submission said before each edit, oldest first. */
export const earlierTexts = z.object({
  id,
  texts: z.array(
    z.object({
      revision: count,
      body: z.string(),
      passages: z.array(passage),
      receivedAt: instant,
      writtenAt: instant.nullable(),
      late: z.boolean(),
    }),
  ),
});

export const course = z.object({
  id,
  title: z.string(),
  role,
  teacherNames: z.array(z.string()),
  joinCode: z.string().nullable().describe("For teachers, while the course is open"),
  studentCount: count.nullable().describe("For teachers"),
  unreadCount: count,
  readUpTo: count.describe("Others' items with a higher position are new"),
  nextDue: z.object({ itemId: id, title: z.string(), dueAt: instant }).nullable().describe("For a student, among those not yet submitted"),
});
export const courseList = z.array(course);

const person = z.object({ userId: id, name: z.string(), username: z.string() });
export const personList = z.array(person);
export const memberList = z.array(person.extend({ role, joinedAt: instant, removed: z.boolean() }));
export const done = z.object({ id });

export const roster = z.object({
  assignmentId: id,
  counts: z.object({ all: count, submitted: count, late: count, missing: count, unanswered: count }),
  rows: z.array(
    person.extend({
      member: z.boolean().describe("False for someone who submitted and has left since"),
      state: z.enum(["submitted", "late", "missing"]).describe("Of the newest version"),
      dueAt: instant.nullable(),
      extended: z.boolean(),
      submissionId: id.nullable(),
      versions: count,
      firstSubmittedAt: instant.nullable(),
      submittedAt: instant.nullable(),
      writtenAt: instant.nullable(),
      unanswered: z.boolean(),
    }),
  ),
});
