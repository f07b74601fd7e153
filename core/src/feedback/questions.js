/** A student's comment is a question when it opens a conversation: on the course, on a teacher's item, or a private one below a comment. */
export function isQuestion({ kind, visibility }, role, parent) {
  if (kind !== "comment" || role !== "student" || parent?.visibility === "teachers") return false;
  return parent?.kind !== "comment" || visibility === "teachers";
}

export const isOpenQuestion = (item) => item.question && !item.answered && !item.hidden && !item.deleted;

/** The open questions among `items`: most shared first, then the one that has waited longest. */
export const openQuestions = (items) => items.filter(isOpenQuestion).sort((a, b) => b.meTooCount - a.meTooCount || a.position - b.position);
