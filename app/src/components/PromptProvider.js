import { useMemo, useState } from "react";
import { Snackbar } from "react-native-paper";
import { useWording } from "@/context/AppearanceContext";
import { PromptContext } from "@/context/PromptContext";
import { systemConfirm } from "@/platform/dialogs";
import { useAnnouncement } from "@/platform/useAnnouncement";
import { COLUMN, RADIUS, TAB_BAR } from "@/theme/sizes";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

// Long enough to read at a slow pace.
const readingTime = (text) => 3000 + 50 * text.length;

export function PromptProvider({ children }) {
  const { t } = useWording();
  const [question, setQuestion] = useState(null);
  const [message, setMessage] = useState(null);
  useAnnouncement(message);
  const prompts = useMemo(() => {
    const ask = systemConfirm ?? ((asked) => new Promise((resolve) => setQuestion({ ...asked, resolve })));
    return { confirm: (asked) => ask({ ...asked, cancelLabel: asked.cancelLabel ?? t("common.cancel") }), notify: setMessage };
  }, [t]);

  function answer(confirmed) {
    setQuestion(null);
    question.resolve(confirmed);
  }

  return (
    <PromptContext value={prompts}>
      {children}
      {question && (
        <Sheet title={question.title} onClose={() => answer(false)}>
          <Text>{question.body}</Text>
          <Button tone={question.destructive ? "error" : "primary"} label={question.confirmLabel} onPress={() => answer(true)} />
          <Button kind="outlined" label={question.cancelLabel} onPress={() => answer(false)} />
        </Sheet>
      )}
      {message && (
        <Snackbar
          key={message}
          visible
          duration={readingTime(message)}
          onDismiss={() => setMessage(null)}
          wrapperStyle={{ ...COLUMN, bottom: TAB_BAR.height + TAB_BAR.inset, pointerEvents: "none" }}
          style={{ borderRadius: RADIUS.option, pointerEvents: "none" }}
        >
          <Text color="inverseOnSurface">{message}</Text>
        </Snackbar>
      )}
    </PromptContext>
  );
}
