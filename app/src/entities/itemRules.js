// What the screens offer and say about an ITEM. Core decides what is allowed.
import { editableUntil, refusalToToggle } from "@els/core/feedback/permissions";

// A text that took longer than this to arrive was queued, and its two times are worth telling apart.
const QUEUED_MS = 60_000;

const isPrivate = (item) => item.visibility === "teachers";

/**
 * Who will see a comment below `ancestors`, as `{ circle, student }`. `circle` is a visibility, "youAndTeachers" or "studentAndTeachers".
 * Below a private or hidden item it is that item's `student`, whatever was chosen.
 */
export function audienceOf(visibility, role, ancestors) {
  const closed = ancestors.filter((item) => isPrivate(item) || item.hidden);
  const inherits = closed.length > 0 && (visibility !== "teachers" || isPrivate(ancestors[0]));
  if (role === "student") return { circle: inherits || visibility === "teachers" ? "youAndTeachers" : visibility };
  if (!inherits) return { circle: visibility };
  const student = closed.find((item) => item.authorRole !== "teacher");
  return student ? { circle: "studentAndTeachers", student } : { circle: "teachers" };
}

/** The teachers' flags that are worth offering. Pinning or hiding a private item would change nothing for the course. */
export function flagsFor(role, item) {
  if (item.unsent === "create") return [];
  const fits = { answered: item.question, pinned: item.pinned || !isPrivate(item), hidden: item.hidden || !isPrivate(item) };
  return Object.keys(fits).filter((flag) => fits[flag] && !refusalToToggle(role, flag, item));
}

export const offersMeToo = (role, item) => !refusalToToggle(role, "meToo", item) && (item.authorRole === "student" || item.meToo);

/** Whether a changed text has to go out as a new post. */
export const isPastEditing = (item, now) =>
  item.unsent !== "create" && (item.deleted || item.failure === "edit_window_closed" || now > editableUntil(item));

export const wasQueued = ({ writtenAt, updatedAt, late }) =>
  Boolean(writtenAt) && (late || Date.parse(updatedAt) - Date.parse(writtenAt) > QUEUED_MS);

/** Whether the server holds one of `submissions` for the assignment. */
export const hasSubmitted = (submissions, assignmentId) =>
  submissions.some((work) => work.parentId === assignmentId && work.unsent !== "create" && !work.deleted);
