import { Screen } from "@/components/Screen";
import { useWording } from "@/context/AppearanceContext";
import { AppearanceGroup } from "./AppearanceGroup";
import { StudyGroup } from "./StudyGroup";

export function SettingsScreen() {
  const { t } = useWording();
  return (
    <Screen title={t("settings.title")}>
      <StudyGroup />
      <AppearanceGroup />
    </Screen>
  );
}
