import { totalOf } from "@/entities/syncRules";
import { countWords } from "@/i18n/countWords";

/** The confirmation's text for `choice`, "study" or "all", from the server's counts. It names only what there is. */
export function deletionWarning(t, { choice, syncEnabled }, { sessions, moodEntries, submissions, comments, courses }) {
  const say = (key, values) => t(`study.deletion.${key}`, values);
  const records = { sessions, moodEntries };
  const studyLoss = totalOf(records) > 0 && say("studyLoss", { records: countWords(t, "study", records) });
  const feedbackLosses = [
    submissions > 0 && say("submissions", { count: submissions }),
    comments > 0 && say("comments", { count: comments }),
    ...courses.map(({ title, assignments, transcripts }) =>
      say("courseLoss", { title, items: countWords(t, "study.deletion", { assignments, transcripts }) }),
    ),
  ];
  const losses = [studyLoss, ...(choice === "all" ? feedbackLosses : [])].filter(Boolean);
  const list = losses.length ? [say("losses"), ...losses.map((loss) => `• ${loss}`)].join("\n") : say("noLosses");
  const consequences = [choice === "all" && say("unsentLoss"), syncEnabled && say("syncStops"), say("final")];
  return `${list}\n\n${consequences.filter(Boolean).join(" ")}`;
}
