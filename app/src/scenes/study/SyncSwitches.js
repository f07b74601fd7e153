import { RowGroup, SwitchRow } from "@/components/Rows";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { useSettingsUpdate } from "@/hooks/useSettingsUpdate";
import { useSettings } from "@/hooks/useStore";

const ICONS = {
  syncEnabled: "cloud-upload-outline",
  syncEda: "pulse",
  syncMood: "emoticon-outline",
  syncContext: "note-text-outline",
  wifiOnly: "wifi",
};

/** The content can be chosen while sync is off, so that nothing leaves before the user has decided. */
export function SyncSwitches() {
  const { t } = useWording();
  const settings = useSettings();
  const update = useSettingsUpdate();
  return (
    <Stack gap={8}>
      <RowGroup title={t("study.sync")}>
        {Object.entries(ICONS).map(([name, icon]) => (
          <SwitchRow
            key={name}
            icon={icon}
            title={t(`study.switches.${name}.title`)}
            description={t(`study.switches.${name}.hint`)}
            value={settings[name]}
            onChange={(value) => update({ [name]: value })}
          />
        ))}
      </RowGroup>
      <Text variant="secondary">{t("study.staysOnServer")}</Text>
    </Stack>
  );
}
