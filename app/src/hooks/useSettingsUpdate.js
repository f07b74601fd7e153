import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { useServices } from "@/context/ServicesContext";

/** Saves changed settings and shows a failure. Unlike `useAction` it drops none of several quick taps. */
export function useSettingsUpdate() {
  const { settings } = useServices();
  const { t } = useWording();
  const { notify } = usePrompts();
  return (changes) => settings.update(changes).catch(() => notify(t("common.actionFailed")));
}
