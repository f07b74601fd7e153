import { visibilityOf } from "@els/core/feedback/audience";
import { refusalToChange } from "@els/core/feedback/permissions";
import { isQuestion } from "@els/core/feedback/questions";
import { creationAmong } from "./outbox";

/** Below every stamp of the server's, so that its copy wins. */
export const HELD_STAMP = -1;
/** Unsent items stand after all others, from this position on. The server counts positions in microseconds since 1970. */
export const UNSENT_POSITION = 9e15;

const NULL_FIELDS = "parentId title dueAt effectiveDueAt version lectureDate startsAt durationMs preview passage".split(" ");
const FALSE_FIELDS = "edited deleted hidden pinned late answered meToo".split(" ");
const BLANK_ITEM = {
  ...Object.fromEntries([...NULL_FIELDS.map((field) => [field, null]), ...FALSE_FIELDS.map((field) => [field, false])]),
  extensions: [],
  revision: 1,
  passageCount: 0,
  meTooCount: 0,
};

/** How a post looks until the server has it, but for its text, which comes from the outbox. `quoted` is the passage commented on. */
export function heldItemOf({ fields, seq, writtenAt }, { user, course, ancestors, quoted }) {
  const written = new Date(writtenAt).toISOString();
  const visibility = visibilityOf(fields, course.role, ancestors);
  return {
    ...BLANK_ITEM,
    id: fields.id,
    courseId: course.id,
    parentId: fields.parentId ?? null,
    kind: fields.kind,
    position: UNSENT_POSITION + seq,
    stamp: HELD_STAMP,
    authorId: user.id,
    authorName: user.name,
    authorRole: course.role,
    mine: true,
    visibility,
    body: "",
    createdAt: written,
    updatedAt: written,
    writtenAt: written,
    effectiveDueAt: fields.kind === "submission" ? (ancestors[0]?.effectiveDueAt ?? null) : null,
    passage: fields.passage ? { startMs: null, endMs: null, speaker: null, ...quoted, ...fields.passage, state: "current" } : null,
    question: isQuestion({ kind: fields.kind, visibility }, course.role, ancestors[0]),
  };
}

const TEXT_FIELDS = ["title", "body", "dueAt", "lectureDate", "startsAt"];
export const textOf = (fields) => Object.fromEntries(TEXT_FIELDS.filter((field) => field in fields).map((field) => [field, fields[field]]));

function withEntry(item, { action, fields, summary, writtenAt }) {
  if (action === "delete") return item;
  if (action === "meToo") return { ...item, meToo: fields.on, meTooCount: item.meTooCount + Number(fields.on) - Number(item.meToo) };
  const deadlineMoved = "dueAt" in fields && Date.parse(fields.dueAt) !== Date.parse(item.dueAt);
  return {
    ...item,
    ...textOf(fields),
    ...summary,
    ...(deadlineMoved && { effectiveDueAt: fields.dueAt }),
    writtenAt: new Date(writtenAt).toISOString(),
    edited: item.edited || action === "edit",
    // A placeholder must not hide text that is still unsent.
    deleted: false,
  };
}

/** An item as the user left it, given its outbox `entries`. The fields that this adds are described in services/feedback/feedback.js. */
export function withUnsent(stored, entries, now) {
  const writes = entries.filter((entry) => entry.action !== "meToo");
  const failure = writes.find((entry) => entry.failure)?.failure ?? null;
  const last = writes[writes.length - 1]?.action ?? null;
  const unsent = last === "edit" && creationAmong(writes) ? "create" : last;
  const unsentDelivery = failure ? "failed" : "pending";
  return {
    ...entries.reduce(withEntry, stored),
    delivery: unsent ? unsentDelivery : "sent",
    unsent,
    failure,
    editable: unsent ? unsent !== "delete" : !refusalToChange(stored, now),
  };
}
