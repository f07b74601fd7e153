import { useRef, useState } from "react";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";

/** The text at `${errorTexts}.${error.code}`, or a general one. */
export const failureText = (t, error, errorTexts) => t(`${errorTexts}.${error.code}`, { defaultValue: t("common.actionFailed") });

/**
 * Returns `[run, busy]` for something the user starts. A second tap while it runs does nothing.
 * A failure is shown as its `failureText`.
 */
export function useAction(action, errorTexts) {
  const { t } = useWording();
  const { notify } = usePrompts();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(...args) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await action(...args);
    } catch (error) {
      notify(failureText(t, error, errorTexts));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return [run, busy];
}
