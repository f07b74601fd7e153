import { useState } from "react";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { useAction } from "@/hooks/useAction";

/** Closes the sheet and shows the text that `act` resolves to. A `failure` belongs inside the sheet, which would cover a passing message. */
export function useSheetAction(onClose, act) {
  const { t } = useWording();
  const { notify } = usePrompts();
  const [failure, setFailure] = useState(null);
  const [run, busy] = useAction(async (...args) => {
    setFailure(null);
    try {
      notify(await act(...args));
      onClose();
    } catch (error) {
      setFailure(t(`errors.${error.code}`, { defaultValue: t("common.actionFailed") }));
    }
  });
  return { run, busy, failure };
}
