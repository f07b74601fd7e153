import { useState } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { RingPicture } from "@/components/RingPicture";
import { Screen } from "@/components/Screen";
import { SimulatorAction } from "@/components/Simulator";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { useServices } from "@/context/ServicesContext";
import { hasConsent } from "@/entities/settings";
import { useAction } from "@/hooks/useAction";
import { useStore } from "@/hooks/useStore";
import { FoundRings } from "./FoundRings";
import { PairedRing } from "./PairedRing";
import { RadioNotice } from "./RadioNotice";

export function DevicesScreen({ navigation }) {
  const { t } = useWording();
  const { confirm } = usePrompts();
  const { ring, recorder, settings } = useServices();
  const { radio, scanning, scanned, found, device, link, connectingId, error } = useStore(ring);
  const others = found.filter(({ id }) => id !== device?.id);

  const [looksForAnother, setLooksForAnother] = useState(false);
  const [scan] = useAction(() => {
    setLooksForAnother(device !== null);
    return ring.startScan();
  });
  const [connect] = useAction(async (id) => {
    // A connected ring measures and saves to its own memory, so consent comes before it.
    if (!hasConsent(settings.get())) return navigation.navigate("Consent");
    setLooksForAnother(false);
    const switching = { title: t("devices.switchTitle"), body: t("devices.endsRecording"), confirmLabel: t("devices.connect") };
    if (id === device?.id || !recorder.get().session || (await confirm(switching))) await ring.connect(id);
  });

  const nothingFound = others.length === 0 && (!device || looksForAnother);
  return (
    <Screen title={t("common.tabs.Devices")} actions={<SimulatorAction />}>
      <RadioNotice radio={radio} />
      {error && <Notice tone="error" text={t(`devices.errors.${error}`, { defaultValue: t("devices.errors.connect-failed") })} />}
      {device && <PairedRing device={device} link={link} onConnect={connect} />}
      {nothingFound && (
        <EmptyState
          picture={<RingPicture />}
          title={t(`devices.${scanning ? "scanning" : device ? "noOther" : scanned ? "noneFound" : "nonePaired"}`)}
          text={t("devices.firstPairing")}
        />
      )}
      {scanning ? (
        <Button kind="outlined" busy label={t("devices.stopScan")} onPress={ring.stopScan} />
      ) : (
        <Button kind={device ? "text" : "filled"} icon="bluetooth" label={t(device ? "devices.scanAgain" : "devices.scan")} onPress={scan} />
      )}
      {others.length > 0 && (
        <>
          <FoundRings rings={others} connectingId={connectingId} onConnect={connect} />
          <Text variant="secondary">{t("devices.firstPairing")}</Text>
        </>
      )}
    </Screen>
  );
}
