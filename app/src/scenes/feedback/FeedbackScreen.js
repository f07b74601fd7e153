import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { useWording } from "@/context/AppearanceContext";

export function FeedbackScreen() {
  const { t } = useWording();
  return (
    <Screen title={t("common.tabs.Feedback")}>
      <Notice title={t("feedback.signInNeeded")} text={t("feedback.signInWhy")} />
    </Screen>
  );
}
