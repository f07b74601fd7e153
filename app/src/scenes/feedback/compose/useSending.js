import { useMemo, useState } from "react";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { useServices } from "@/context/ServicesContext";
import { isPastEditing } from "@/entities/itemRules";
import { contentOf, isSameText, problemOfPassages, problemsOfFields } from "@/entities/postForm";
import { useAction } from "@/hooks/useAction";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";

/**
 * Checks the form and queues it. `problems` stay empty until the first try. `passages` are those on screen, or undefined while the
 * item's own are not on the phone. When the item can't be edited any more, the text goes out `asNew`.
 */
export function useSending({ place: { courseId, kind, parentId }, item, keys, composition, passages, importing, now, onProblems }) {
  const { t } = useWording();
  const { confirm } = usePrompts();
  const { feedback } = useServices();
  const leave = useLeaveGuard(composition.unsaved);
  const [tried, setTried] = useState(false);

  const asNew = Boolean(item) && isPastEditing(item, now);
  const isEdit = Boolean(item) && !asNew;
  const ready = !importing && (isEdit || Boolean(passages));
  const sentPassages = isEdit ? composition.passages : passages;
  const content = contentOf(kind, composition.fields, sentPassages);
  // Apart from the fields, so that a keystroke doesn't check a whole lecture again.
  const passageProblem = useMemo(() => tried && problemOfPassages(sentPassages), [tried, sentPassages]);
  const fieldProblems = () => problemsOfFields(content, passages?.length ?? item.passageCount);

  const mayLeavePasted = () =>
    !composition.fields.pasted.trim() ||
    confirm({ title: t("compose.unimported.title"), body: t("compose.unimported.body"), confirmLabel: t("compose.unimported.confirm") });

  const [send, busy] = useAction(async () => {
    if (!ready) return;
    const problems = { ...fieldProblems(), ...problemOfPassages(sentPassages) };
    setTried(true);
    if (Object.keys(problems).length) return onProblems(problems);
    if (!(await mayLeavePasted())) return;
    const options = { draftKeys: Object.values(keys) };
    // An edit that changes nothing would still make a submission late.
    if (isEdit && item.delivery !== "failed" && isSameText(content, item)) await composition.discard();
    else if (isEdit) await feedback.edit(courseId, item.id, content, options);
    else await feedback.post(courseId, { ...content, parentId }, options);
    if (asNew && item.delivery === "failed") await feedback.discard(courseId, item.id).catch(() => {});
    leave();
  }, "errors");

  return { send, busy, asNew, isEdit, ready, problems: tried ? { ...fieldProblems(), ...passageProblem } : {} };
}
