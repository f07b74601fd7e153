import { Screen } from "@/components/Screen";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { AppearanceGroup } from "./AppearanceGroup";
import { DataGroup } from "./DataGroup";
import { RingGroup } from "./RingGroup";
import { StudyGroup } from "./StudyGroup";

export function SettingsScreen() {
  const { t } = useWording();
  const { environment } = useServices();
  return (
    <Screen title={t("settings.title")}>
      <StudyGroup />
      {environment.canRecord && <RingGroup />}
      <AppearanceGroup />
      {environment.canRecord && <DataGroup />}
    </Screen>
  );
}
