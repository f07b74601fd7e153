import { InfoRow, LinkRow, RowGroup } from "@/components/Rows";
import { useWording } from "@/context/AppearanceContext";
import { batteryText } from "./batteryText";

const strengthOf = (rssi) => (rssi >= -60 ? "strong" : rssi >= -80 ? "fair" : "weak");

export function FoundRings({ rings, connectingId, onConnect }) {
  const { t } = useWording();
  const describe = (ring) => {
    if (ring.id === connectingId) return t("devices.link.connecting");
    const signal = ring.rssi === null ? "–" : `${t(`devices.strength.${strengthOf(ring.rssi)}`)} (${ring.rssi}\u00a0dBm)`;
    return `${t("devices.signal", { signal })} · ${batteryText(t, ring)}`;
  };

  return (
    <RowGroup title={t("devices.found")}>
      {rings.map((ring) =>
        ring.supported ? (
          <LinkRow key={ring.id} icon="circle-double" title={ring.name} description={describe(ring)} onPress={() => onConnect(ring.id)} />
        ) : (
          <InfoRow key={ring.id} icon="cancel" title={ring.name} description={t("devices.notSupported")} />
        ),
      )}
    </RowGroup>
  );
}
