/**
 * The visibilities that a new comment can have, the usual one first. `ancestors` runs from its parent upwards, as the author sees them.
 * Below a private item all is private, and below their own nameless comment an author stays nameless.
 */
export function visibilityChoices(role, ancestors = []) {
  if (ancestors[0]?.visibility === "teachers") return ["teachers"];
  if (role === "teacher") return ["course", "teachers"];
  if (ancestors.some((item) => item.mine && item.visibility === "anonymous")) return ["anonymous", "teachers"];
  return ["course", "anonymous", "teachers"];
}

const WIDEST_FIRST = ["course", "anonymous", "teachers"];

/** The visibility that a new item gets: the one asked for, or else the next narrower one that is allowed. */
export function visibilityOf({ kind, visibility = "course" }, role, ancestors) {
  if (kind !== "comment") return kind === "submission" ? "teachers" : "course";
  const choices = visibilityChoices(role, ancestors);
  return WIDEST_FIRST.slice(WIDEST_FIRST.indexOf(visibility)).find((choice) => choices.includes(choice));
}

/** Who sees an item beside the teachers: null for the whole course, else user ids. `parent` carries its own `readers`. */
export function readersOf(item, parent) {
  // A teacher who leaves and joins again as a student must not go on reading below other students' submissions.
  const own = item.authorRole === "teacher" ? [] : [item.authorId];
  const startsPrivately = item.visibility === "teachers" && parent?.visibility !== "teachers";
  if (item.hidden || startsPrivately) return own;
  return parent?.readers ? [...new Set([...parent.readers, ...own])] : null;
}

export const isAuthorOrTeacher = (viewer, item) => viewer.role === "teacher" || viewer.id === item.authorId;

export const seesAuthor = (viewer, item) => !item.deleted && (item.visibility !== "anonymous" || isAuthorOrTeacher(viewer, item));
