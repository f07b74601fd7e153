import { DeviceEventEmitter } from "react-native";

const EVENTS = ["ScanEvent", "ReadEvent", "StateChangeEvent", "RestoreStateEvent", "DisconnectionEvent"];

// An error crosses the bridge as JSON in a message.
const jsonOf = (error) => error && JSON.stringify({ errorCode: error.errorCode });
// Results and events reach JavaScript later, and in the order in which they came about.
const bridged = (promise) =>
  promise.catch((error) => Promise.reject(new Error(jsonOf(error)))).finally(() => new Promise((resolve) => setTimeout(resolve)));
const emit = (event, value) => void setTimeout(() => DeviceEventEmitter.emit(event, value));

/** ble-plx's native module over the simulated manager, so that the library's own JavaScript runs. */
export function createNativeBle(bluetooth) {
  const manager = bluetooth.manager();
  const monitors = new Map();

  return {
    ...Object.fromEntries(EVENTS.map((name) => [name, name])),
    addListener() {},
    removeListeners() {},
    createClient() {
      manager.onStateChange((state) => emit("StateChangeEvent", state));
      manager.onDeviceDisconnected(bluetooth.simulator.ring.id, (_error, device) => emit("DisconnectionEvent", [null, device]));
    },
    state: manager.state,
    startDeviceScan: (services, options) => manager.startDeviceScan(services, options, (error, device) => emit("ScanEvent", [jsonOf(error), device])),
    stopDeviceScan: manager.stopDeviceScan,
    isDeviceConnected: async () => bluetooth.simulator.ring.subscribers() > 0,
    connectToDevice: (id, options) => bridged(manager.connectToDevice(id, options)),
    cancelDeviceConnection: (id) => bridged(manager.cancelDeviceConnection(id)),
    discoverAllServicesAndCharacteristicsForDevice: (id) => bridged(manager.discoverAllServicesAndCharacteristicsForDevice(id)),
    servicesForDevice: async () => [],
    readCharacteristicForDevice: (id, service, uuid) => bridged(manager.readCharacteristicForDevice(id, service, uuid)),
    writeCharacteristicForDevice: (id, service, uuid, value) => bridged(manager.writeCharacteristicWithResponseForDevice(id, service, uuid, value)),
    monitorCharacteristicForDevice: (id, service, uuid, transaction) =>
      bridged(
        new Promise((_resolve, reject) => {
          const listener = (error, characteristic) => (error ? reject(error) : emit("ReadEvent", [null, characteristic, transaction]));
          monitors.set(transaction, manager.monitorCharacteristicForDevice(id, service, uuid, listener));
        }),
      ),
    cancelTransaction: (transaction) => monitors.get(transaction).remove(),
  };
}
