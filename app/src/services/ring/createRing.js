import { deletePairedDevice, readPairedDevice, savePairedDevice } from "@/database/devices";
import { createStore } from "@/services/store";
import { createConnection } from "./connection";
import { createRadio } from "./radio";
import { createScanner } from "./scanner";
import { createTuner } from "./tuner";

/** Returns `ring` for the screens, and `feed` for the recorder. A failure shows in the state's `radio` or `error`. */
export async function createRing({ db, clock, time, settings, bluetooth, staysAwake = () => false }) {
  const store = createStore({
    radio: "unknown",
    scanning: false,
    scanned: false,
    found: [],
    device: await db.read(readPairedDevice),
    link: "disconnected",
    connectingId: null,
    wear: null,
    calibrating: false,
    error: null,
  });
  let readingListener = null;
  let chosenName = null;

  async function remember(id, details) {
    const known = store.get().device;
    const paired = known?.id === id ? known : { id, name: chosenName, pairedAt: clock.now() };
    const device = { ...paired, ...details, samplingRateHz: tuner.wanted().rateHz };
    store.set({ device });
    await db.write([], (tx) => savePairedDevice(tx, device)).catch(() => store.set({ error: "storage" }));
  }

  const radio = createRadio({ bluetooth, store });
  const scanner = createScanner({ bluetooth, radio, clock, store });
  const tuner = createTuner({ clock, time, store });
  const onReading = (reading) => readingListener(reading);
  const connection = createConnection({ bluetooth, clock, time, staysAwake, settings, store, tuner, onDetails: remember, onReading });

  const ring = {
    get: store.get,
    subscribe: store.subscribe,
    /** Resolves to whether Bluetooth can be used. */
    requestPermission: radio.request,
    /** For when the app returns from the system's settings. Never asks. */
    refreshRadio: radio.refresh,
    startScan: scanner.start,
    stopScan: scanner.stop,
    async connect(id) {
      const { found, device } = store.get();
      const chosen = found.find((candidate) => candidate.id === id) ?? (device?.id === id ? device : null);
      if (!chosen || chosen.supported === false) return store.set({ error: chosen ? "unsupported-ring" : "connect-failed" });
      scanner.stop();
      if (!(await radio.request())) return;
      chosenName = chosen.name;
      await connection.connect(id);
    },
    disconnect: async () => void (await connection.disconnect()),
    async forget() {
      scanner.stop();
      await connection.disconnect();
      await db.write([], deletePairedDevice);
      store.set({ device: null, found: [], scanned: false });
    },
  };

  const feed = {
    onReading(listener) {
      readingListener = listener;
    },
    /** Takes `{ measuring, rateHz }`, for now and for every later connection. Also sets the ring's clock. */
    configure(wanted) {
      tuner.want(wanted);
      return connection.retune();
    },
    reconnectPaired() {
      const { device } = store.get();
      if (!device) return;
      if (settings.get().autoReconnect) connection.keepTrying(device.id, "connecting");
      radio.check();
    },
  };
  return { ring, feed };
}
