import { useState } from "react";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { failureText, useAction } from "@/hooks/useAction";

/** Closes the sheet and shows the text that `act` resolves to, if any. A `failure` belongs inside the sheet, which would cover a passing message. */
export function useSheetAction(onClose, act) {
  const { t } = useWording();
  const { notify } = usePrompts();
  const [failure, setFailure] = useState(null);
  const [run, busy] = useAction(async (...args) => {
    setFailure(null);
    try {
      const message = await act(...args);
      if (message) notify(message);
      onClose();
    } catch (error) {
      setFailure(failureText(t, error, "errors"));
    }
  });
  return { run, busy, failure };
}
