import { SAMPLING_RATES } from "@els/core/samples/limits";
import { InfoRow, RowGroup, SwitchRow } from "@/components/Rows";
import { Segmented } from "@/components/Segmented";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { useSettingsUpdate } from "@/hooks/useSettingsUpdate";
import { useSettings, useStore } from "@/hooks/useStore";

const RATES = SAMPLING_RATES.map((value) => ({ value, label: `${value} Hz` }));

export function RingGroup() {
  const { t } = useWording();
  const { session } = useStore(useServices().recorder);
  const { samplingRateHz, autoReconnect } = useSettings();
  const update = useSettingsUpdate();
  const rateHint = session ? t("settings.rateInUse", { rate: session.samplingRateHz }) : t("settings.rateHint");

  return (
    <RowGroup title={t("settings.ring")}>
      <InfoRow icon="sine-wave" title={t("settings.rate")} description={rateHint}>
        <Segmented label={t("settings.rate")} options={RATES} value={samplingRateHz} onChange={(value) => update({ samplingRateHz: value })} />
      </InfoRow>
      <SwitchRow
        icon="bluetooth-connect"
        title={t("settings.autoReconnect")}
        description={t("settings.autoReconnectHint")}
        value={autoReconnect}
        onChange={(value) => update({ autoReconnect: value })}
      />
    </RowGroup>
  );
}
