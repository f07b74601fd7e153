import { useState } from "react";
import { Notice } from "@/components/Notice";
import { SimulatorSheet } from "@/components/Simulator";
import { useWording } from "@/context/AppearanceContext";
import { useAction } from "@/hooks/useAction";
import { openAppSettings, openBluetoothSettings } from "@/platform/systemSettings";

const SETTINGS_PAGES = { denied: openAppSettings, off: openBluetoothSettings };

/** Says why Bluetooth can't be used, and leads to the place where that is changed. */
export function RadioNotice({ radio }) {
  const { t } = useWording();
  const [simulating, setSimulating] = useState(false);
  const [openSettings] = useAction(SETTINGS_PAGES[radio] ?? (() => setSimulating(true)));

  return (
    <>
      {["denied", "off", "unsupported"].includes(radio) && (
        <Notice
          tone="warning"
          icon="bluetooth-off"
          title={t(`devices.radio.${radio}.title`)}
          text={t(`devices.radio.${radio}.text`)}
          action={radio in SETTINGS_PAGES && { label: t("devices.openSettings"), onPress: openSettings }}
        />
      )}
      {simulating && <SimulatorSheet onClose={() => setSimulating(false)} />}
    </>
  );
}
