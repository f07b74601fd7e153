export const KIND_ICONS = {
  assignment: "clipboard-text-outline",
  transcript: "text-box-outline",
  comment: "comment-outline",
  submission: "tray-arrow-up",
};

export const AUDIENCE_ICONS = { course: "account-group-outline", anonymous: "incognito", teachers: "lock-outline" };

export const authorOf = (item, t) => item.authorName ?? t("feedback.item.nameless");

/** One line that names an item, or the brief of a parent. */
export function headlineOf(item, t) {
  if (item.deleted) return t(`feedback.item.deleted.${item.kind}`);
  if (item.title) return item.title;
  if (item.kind === "submission") return t("feedback.item.submissionBy", { name: authorOf(item, t) });
  return `${authorOf(item, t)}: ${item.excerpt ?? item.body}`;
}
