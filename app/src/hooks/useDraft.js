import { useEffect, useRef, useState } from "react";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { useServices } from "@/context/ServicesContext";
import { useUser } from "./useFeedback";

/**
 * A form's value that survives a kill. `value` is null without a draft, and undefined until that is known.
 * `save(value)` stores it at once, and `save(null)` drops it. `forget()` only empties the form, after a post that cleared the key.
 * The list of unsent work shows a value's `title` and `body`, and reopens it at its `route`, which is `[name, params]`.
 */
export function useDraft(courseId, key) {
  const { feedback } = useServices();
  const { t } = useWording();
  const { notify } = usePrompts();
  const scope = `${useUser()?.id} ${courseId} ${key}`;
  const [held, setHeld] = useState(null);
  const warned = useRef(false);

  useEffect(() => {
    let wanted = true;
    // What was typed while the draft was being read is newer than it.
    const take = (value) => wanted && setHeld((current) => (current?.scope === scope ? current : { scope, value }));
    feedback.draft(courseId, key).then(take, () => take(null));
    return () => {
      wanted = false;
    };
  }, [feedback, courseId, key, scope]);

  async function save(value) {
    setHeld({ scope, value });
    try {
      await (value === null ? feedback.clearDraft(courseId, key) : feedback.saveDraft(courseId, key, value));
      warned.current = false;
    } catch {
      if (!warned.current) notify(t("feedback.draftNotSaved"));
      warned.current = true;
    }
  }

  return { value: held?.scope === scope ? held.value : undefined, save, forget: () => setHeld({ scope, value: null }) };
}
