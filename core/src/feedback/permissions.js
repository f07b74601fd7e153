import { EDIT_WINDOW_MS } from "./limits.js";

// Each rule returns the code of the refusal, or null when the act is allowed. Items are as the viewer sees them.

export function refusalToCreate(role, { kind, passage }, parent) {
  if (kind === "assignment" || kind === "transcript") return role === "teacher" ? null : "teachers_only";
  if (kind === "comment") return !passage || parent?.kind === "transcript" || parent?.kind === "submission" ? null : "wrong_kind";
  if (role !== "student") return "students_only";
  if (parent?.kind !== "assignment") return "wrong_kind";
  return parent.deleted ? "item_deleted" : null;
}

export const editableUntil = (item) => new Date(item.createdAt).getTime() + EDIT_WINDOW_MS;

/** For editing and deleting. `now` is a Date or milliseconds. */
export function refusalToChange(item, now) {
  if (item.deleted) return "item_deleted";
  if (!item.mine) return "not_author";
  return Number(now) > editableUntil(item) ? "edit_window_closed" : null;
}

const TOGGLES = {
  pinned: { role: "teacher", fits: (item) => item.kind !== "submission" },
  hidden: { role: "teacher", fits: (item) => item.kind === "comment" },
  answered: { role: "teacher", fits: (item) => item.kind === "comment" },
  meToo: { role: "student", fits: (item) => item.kind === "comment" && !item.mine && item.visibility !== "teachers" },
};

/** `flag` is "pinned", "hidden", "answered" or "meToo". */
export function refusalToToggle(role, flag, item) {
  if (role !== TOGGLES[flag].role) return role === "teacher" ? "students_only" : "teachers_only";
  // Hiding also covers the replies, so it must stay reversible on a placeholder.
  if (item.deleted && flag !== "hidden") return "item_deleted";
  return TOGGLES[flag].fits(item) ? null : "wrong_kind";
}
