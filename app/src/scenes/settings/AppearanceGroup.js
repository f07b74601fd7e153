import { InfoRow, RowGroup } from "@/components/Rows";
import { Segmented } from "@/components/Segmented";
import { useWording } from "@/context/AppearanceContext";
import { useAppearanceChoices } from "@/hooks/useAppearanceChoices";

export function AppearanceGroup() {
  const { t } = useWording();
  const { language, theme } = useAppearanceChoices();
  return (
    <RowGroup title={t("settings.appearance")}>
      <InfoRow icon="translate" title={language.label}>
        <Segmented {...language} />
      </InfoRow>
      <InfoRow icon="theme-light-dark" title={theme.label} description={t("settings.dynamicHint")}>
        <Segmented {...theme} />
      </InfoRow>
    </RowGroup>
  );
}
