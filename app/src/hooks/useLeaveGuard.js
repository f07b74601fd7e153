import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";

/** Asks before a screen with unsaved input closes. Returns a function that closes it without asking. */
export function useLeaveGuard(unsaved) {
  const navigation = useNavigation();
  const { t } = useWording();
  const { confirm } = usePrompts();
  const finished = useRef(false);

  const ask = () =>
    confirm({
      title: t("common.discard.title"),
      body: t("common.discard.body"),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.keep"),
      destructive: true,
    });

  usePreventRemove(unsaved, async ({ data }) => {
    if (finished.current || (await ask())) navigation.dispatch(data.action);
  });

  return () => {
    finished.current = true;
    navigation.goBack();
  };
}
