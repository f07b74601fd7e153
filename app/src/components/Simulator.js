import { useState } from "react";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { useStore } from "@/hooks/useStore";
import { Button } from "./Button";
import { HeaderAction } from "./Header";
import { RowGroup, SwitchRow } from "./Rows";
import { Sheet } from "./Sheet";

/** The demo's stand-in for a hand that switches the ring off or takes it off. */
export function SimulatorSheet({ onClose }) {
  const { t } = useWording();
  const { simulator } = useServices();
  const { powered, worn, bluetoothOn, permitted } = useStore(simulator);
  const thenClose = (action) => () => {
    action();
    onClose();
  };

  return (
    <Sheet title={t("demo.simulator")} onClose={onClose}>
      <RowGroup>
        <SwitchRow title={t("demo.powered")} value={powered} onChange={simulator.setPowered} />
        <SwitchRow title={t("demo.worn")} value={worn} onChange={simulator.setWorn} />
        <SwitchRow title={t("demo.bluetoothOn")} value={bluetoothOn} onChange={simulator.setBluetoothOn} />
        <SwitchRow title={t("demo.permitted")} value={permitted} onChange={simulator.setPermitted} />
      </RowGroup>
      <Button kind="outlined" icon="restart" label={t("demo.reboot")} onPress={thenClose(simulator.reboot)} />
      <Button kind="outlined" icon="tune" label={t("demo.calibrate")} onPress={thenClose(simulator.calibrate)} />
      <Button label={t("common.close")} onPress={onClose} />
    </Sheet>
  );
}

/** The header's way to the simulator. Outside the demo it is nothing. */
export function SimulatorAction() {
  const { t } = useWording();
  const { simulator } = useServices();
  const [open, setOpen] = useState(false);
  if (!simulator) return null;
  return (
    <>
      <HeaderAction icon="flask-outline" label={t("demo.simulator")} onPress={() => setOpen(true)} />
      {open && <SimulatorSheet onClose={() => setOpen(false)} />}
    </>
  );
}
