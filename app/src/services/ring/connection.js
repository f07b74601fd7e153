import { BLE_ERRORS } from "./bleErrors";
import { createLink } from "./link";
import { startRetries } from "./retries";

const CONNECT_TIMEOUT_MS = 15_000;
const BATTERY_MS = 300_000;
const NOT_A_RING = [BLE_ERRORS.serviceNotFound, BLE_ERRORS.characteristicNotFound];

/** Runs the store's `link`: connecting, noticing a drop, reconnecting. `onDetails` hears of firmware and battery, `onReading` of believable readings. */
export function createConnection({ bluetooth, clock, time, staysAwake, settings, store, tuner, onDetails, onReading }) {
  // The connection, or the attempt under way. Whatever an earlier link still reports is ignored.
  let current = null;
  let retries = null;
  let target = null;
  let closing = Promise.resolve();
  let cancelBattery = null;

  const isConnected = () => store.get().link === "connected";

  function closeLink({ standBy = false } = {}) {
    const link = current;
    current = null;
    cancelBattery?.();
    // A ring that can't be reached can't be put in standby, and must still be let go.
    if (link) closing = standBy ? tuner.standBy(link).then(link.close, link.close) : Promise.all([closing, link.close()]);
  }

  function stopRetries() {
    retries?.stop();
    retries = null;
  }

  function end(error) {
    closeLink({ standBy: isConnected() && error === null });
    stopRetries();
    store.set({ link: "disconnected", connectingId: null, wear: null, error });
    return closing;
  }

  function watchBattery(link) {
    cancelBattery = clock.after(BATTERY_MS, async () => {
      watchBattery(link);
      const batteryPct = await link.readBattery();
      if (link === current && batteryPct !== null) onDetails(target, { batteryPct });
    });
  }

  function dropped() {
    const wasConnected = isConnected();
    if (wasConnected && settings.get().autoReconnect) keepTrying(target, "reconnecting");
    else if (retries) {
      closeLink();
      retries.hurry();
    } else end(wasConnected ? "ring-lost" : "connect-failed");
  }

  async function attempt(options) {
    const link = createLink({
      manager: bluetooth.manager(),
      id: target,
      onReading: (reading) => link === current && isConnected() && tuner.admits(link, reading) && onReading(reading),
      onWear: (wear) => link === current && store.set({ wear }),
      onDrop: () => link === current && dropped(),
    });
    current = link;
    try {
      await closing;
      const details = await link.connect(options);
      const wanted = tuner.wanted();
      time.resume();
      await tuner.apply(link);
      await link.listen();
      if (link !== current) return;
      // The ring is back, but too late for the session that waited for it.
      if (retries?.isOverdue()) store.set({ link: "disconnected", error: "ring-lost" });
      stopRetries();
      watchBattery(link);
      const saved = onDetails(target, { ...details, lastConnectedAt: clock.now() });
      store.set({ link: "connected", connectingId: null, error: store.get().error === "rate-refused" ? "rate-refused" : null });
      if (wanted !== tuner.wanted()) await tuner.apply(link);
      await saved;
    } catch (error) {
      if (link !== current) return;
      if (isConnected() || (retries && link.wasReached())) dropped();
      else if (retries) closeLink();
      else end(NOT_A_RING.includes(error.errorCode) ? "unsupported-ring" : "connect-failed");
    }
  }

  function retry() {
    if (retries.isOverdue()) giveUp();
    else if (!current && store.get().radio === "on") attempt();
  }

  // A ring that simply isn't around at launch was never lost.
  const giveUp = () => end(store.get().link === "reconnecting" ? "ring-lost" : null);

  function keepTrying(id, link) {
    closeLink();
    target = id;
    retries = startRetries({ clock, staysAwake, attempt: retry, giveUp });
    store.set({ link, connectingId: id, wear: null, error: null });
    retry();
  }

  let { radio } = store.get();
  store.subscribe((state) => {
    if (state.radio === radio) return;
    radio = state.radio;
    if (radio !== "on" && current) dropped();
    else if (retries) retry();
  });

  return {
    keepTrying,
    disconnect: () => end(null),
    async connect(id) {
      if (id === target && store.get().link !== "disconnected") return;
      end(null);
      target = id;
      store.set({ link: "connecting", connectingId: id });
      await attempt({ timeout: CONNECT_TIMEOUT_MS });
    },
    async retune() {
      const link = current;
      if (isConnected()) await tuner.apply(link).catch(() => link === current && dropped());
    },
  };
}
