import * as nuanic from "./nuanic";

const { CHARACTERISTICS, MODES, RING_RATES } = nuanic;

/** One connection to one ring, from the attempt to its end. After `close()` or a drop it reports nothing more. */
export function createLink({ manager, id, onReading, onWear, onDrop }) {
  const subscriptions = [];
  let closed = false;
  let reached = false;

  function whileOpen(action) {
    if (closed) throw new Error("The link is closed.");
    return action();
  }

  const read = async (name) => (await whileOpen(() => manager.readCharacteristicForDevice(id, ...CHARACTERISTICS[name]))).value;
  const write = async (name, value) => whileOpen(() => manager.writeCharacteristicWithResponseForDevice(id, ...CHARACTERISTICS[name], value));
  const readOptional = (name, decode) => read(name).then(decode, () => null);
  const readBattery = () => readOptional("battery", nuanic.decodeBattery);

  /** Returns whether the value had to change. */
  async function ensure(name, byte) {
    if (nuanic.decodeByte(await read(name)) === byte) return false;
    await write(name, nuanic.encodeByte(byte));
    return true;
  }

  function dropped() {
    if (!closed) onDrop();
  }

  function monitor(name, listener) {
    // A subscription that failed is as bad as a lost connection, and is mended the same way.
    const notified = (error, characteristic) => (error ? dropped() : closed || listener(characteristic.value));
    whileOpen(() => subscriptions.push(manager.monitorCharacteristicForDevice(id, ...CHARACTERISTICS[name], notified)));
  }

  return {
    /** Without a `timeout`, iOS keeps the attempt pending until the ring is back, even while the app is suspended. */
    async connect(options) {
      await whileOpen(() => manager.connectToDevice(id, options));
      reached = true;
      whileOpen(() => subscriptions.push(manager.onDeviceDisconnected(id, dropped)));
      await manager.discoverAllServicesAndCharacteristicsForDevice(id);
      // The first read waits for bonding, so it comes before anything that must be on time.
      await read("wear");
      return { batteryPct: await readBattery(), firmwareVersion: await readOptional("firmware", nuanic.decodeFirmware) };
    },
    async listen() {
      monitor("wear", (value) => onWear(nuanic.decodeWear(value)));
      monitor("eda", (value) => {
        const reading = nuanic.decodeReading(value);
        if (reading) onReading(reading);
      });
      const wear = nuanic.decodeWear(await read("wear"));
      whileOpen(() => onWear(wear));
    },
    wasReached: () => reached,
    readBattery,
    setClock: (ts) => write("clock", nuanic.encodeClock(ts)),
    /** Returns whether the ring took the rate. */
    async setRate(rateHz) {
      const changed = await ensure("rate", RING_RATES[rateHz]);
      return !changed || nuanic.decodeByte(await read("rate")) === RING_RATES[rateHz];
    },
    /** Returns how long the ring now calibrates, in ms. */
    startMeasuring: async () => ((await ensure("mode", MODES.rawEda)) ? nuanic.CALIBRATION_MS : 0),
    /** Also stops the ring from saving readings to its own memory. */
    standBy: () => ensure("mode", MODES.standby),
    async close() {
      if (closed) return;
      closed = true;
      subscriptions.forEach((subscription) => subscription.remove());
      // This fails when the connection is already gone, and on iOS also when it ends an attempt.
      await manager.cancelDeviceConnection(id).catch(() => {});
    },
  };
}
