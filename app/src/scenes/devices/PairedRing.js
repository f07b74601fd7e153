import { useNavigation } from "@react-navigation/native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { RingPicture } from "@/components/RingPicture";
import { Fill, Row } from "@/components/Stack";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";
import { batteryText } from "./batteryText";

const LINK_TONES = { connected: "success", disconnected: "neutral", connecting: "warning", reconnecting: "warning" };

export function PairedRing({ device, link, onConnect }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const { confirm } = usePrompts();
  const { ring, recorder } = useServices();

  const ask = (act, body) => confirm({ title: t(`devices.${act}Title`), body, confirmLabel: t(`devices.${act}`), destructive: true });
  const [disconnect] = useAction(async () => {
    if (!recorder.get().session || (await ask("disconnect", t("devices.endsRecording")))) await ring.disconnect();
  });
  const [forget] = useAction(async () => {
    const consequences = [recorder.get().session && "endsRecording", "forgetBody", link !== "connected" && "staysMeasuring"].filter(Boolean);
    if (await ask("forget", consequences.map((key) => t(`devices.${key}`)).join(" "))) await ring.forget();
  });

  return (
    <Card gap={12}>
      <Row gap={12}>
        <RingPicture size={72} />
        <Fill gap={4} style={{ alignItems: "flex-start" }}>
          <Text variant="cardTitle">{device.name}</Text>
          <Tag tone={LINK_TONES[link]} label={t(`devices.link.${link}`)} />
        </Fill>
      </Row>
      <Text variant="secondary">{`${batteryText(t, device)} · ${t("devices.firmware", { version: device.firmwareVersion ?? "–" })}`}</Text>
      {link === "connected" && <Button label={t("devices.toLive")} icon="pulse" onPress={() => navigation.navigate("Live")} />}
      {link === "disconnected" ? (
        <Button label={t("devices.connect")} onPress={() => onConnect(device.id)} />
      ) : (
        <Button kind="outlined" label={t("devices.disconnect")} onPress={disconnect} />
      )}
      <Button kind="text" tone="error" label={t("devices.forget")} onPress={forget} />
    </Card>
  );
}
