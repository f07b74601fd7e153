import { BLE_ERRORS } from "./bleErrors";
import { recognise } from "./nuanic";

const SCAN_MS = 15_000;
const LOW_LATENCY = 2;
// Signal strength flutters with every advertisement.
const RSSI_STEP = 4;

export function createScanner({ bluetooth, radio, clock, store }) {
  let cancelTimer = null;

  function stop() {
    if (!store.get().scanning) return;
    cancelTimer();
    store.set({ scanning: false, scanned: true });
    bluetooth
      .manager()
      .stopDeviceScan()
      .catch(() => {});
  }

  function fail(error) {
    stop();
    if (error.errorCode === BLE_ERRORS.unauthorized) store.set({ radio: "denied" });
    else if (error.errorCode === BLE_ERRORS.poweredOff) store.set({ radio: "off" });
    else store.set({ error: error.errorCode === BLE_ERRORS.locationOff ? "location-off" : "scan-failed" });
  }

  function list(advertisement) {
    const kind = recognise(advertisement);
    if (!kind) return;
    const { id, rssi } = advertisement;
    const { found, device } = store.get();
    const known = found.find((ring) => ring.id === id);
    if (known?.name === kind.name && Math.abs(known.rssi - rssi) < RSSI_STEP) return;
    const ring = { id, rssi, batteryPct: device?.id === id ? device.batteryPct : null, ...kind };
    // The order never changes, so that a tap can't land on someone else's ring.
    store.set({ found: known ? found.map((other) => (other === known ? ring : other)) : [...found, ring] });
  }

  async function start() {
    if (!(await radio.request()) || store.get().scanning) return;
    store.set({ scanning: true, scanned: false, found: [], error: null });
    cancelTimer = clock.after(SCAN_MS, stop);
    // Unfiltered, since a ring may not advertise its service.
    await bluetooth
      .manager()
      .startDeviceScan(null, { scanMode: LOW_LATENCY }, (error, advertisement) => (error ? fail(error) : list(advertisement)))
      .catch(fail);
  }

  store.subscribe((state) => state.radio !== "on" && stop());
  return { start, stop };
}
