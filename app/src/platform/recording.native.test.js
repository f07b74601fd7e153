import { PermissionsAndroid, Platform } from "react-native";
import BackgroundService from "react-native-background-actions";
import { BleManager } from "react-native-ble-plx";
import { BLE_ERRORS } from "@/services/ring/bleErrors";
import { createSimulatedBluetooth } from "@/services/ring/simulator/simulatedBluetooth";
import { createFakeClock } from "@test/fakeClock";
import { createBackground } from "./background";
import { createBluetooth } from "./bluetooth";

jest.mock("react-native-ble-plx", () => ({ BleManager: jest.fn() }));
jest.mock("react-native-background-actions", () => {
  const service = { running: false, isRunning: () => service.running, updateNotification: jest.fn() };
  const start = jest.fn(async (task) => {
    service.running = true;
    setTimeout(task);
  });
  return Object.assign(service, { start, stop: async () => (service.running = false) });
});

/** Returns the list that collects what the user is asked for. */
function onPhone(os, version, { grants = true } = {}) {
  const asked = [];
  jest.replaceProperty(Platform, "OS", os);
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
  jest.spyOn(PermissionsAndroid, "check").mockImplementation(async (name) => grants && asked.includes(name.split(".").pop()));
  const ask = (names) => asked.push(...names.map((name) => name.split(".").pop()));
  jest.spyOn(PermissionsAndroid, "requestMultiple").mockImplementation(async (names) => ask(names));
  jest.spyOn(PermissionsAndroid, "request").mockImplementation(async (name) => ask([name]) && (grants ? "granted" : "denied"));
  return asked;
}

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

test.each([
  ["android", 30, ["ACCESS_FINE_LOCATION"]],
  ["android", 31, ["BLUETOOTH_SCAN", "BLUETOOTH_CONNECT"]],
  ["ios", "18.0", []],
])("%s %s is asked once for %j", async (os, version, permissions) => {
  const asked = onPhone(os, version);
  const bluetooth = createBluetooth();
  expect([await bluetooth.requestPermission(), await bluetooth.requestPermission()]).toEqual([true, true]);
  expect(asked).toEqual(permissions);
});

test("a refused permission is reported", async () => {
  onPhone("android", 34, { grants: false });
  expect(await createBluetooth().requestPermission()).toBe(false);
});

test("the manager, which makes iOS ask, is created on first use and can be restored", () => {
  const bluetooth = createBluetooth();
  expect(BleManager).not.toHaveBeenCalled();
  expect(bluetooth.manager()).toBe(bluetooth.manager());
  expect(BleManager.mock.calls).toEqual([[{ restoreStateIdentifier: "ring", restoreStateFunction: expect.any(Function) }]]);
});

test("the simulated manager's methods and the error codes are ble-plx's own", () => {
  const real = jest.requireActual("react-native-ble-plx");
  const methods = Object.keys(createSimulatedBluetooth({ clock: createFakeClock() }).manager());
  expect(Object.getOwnPropertyNames(real.BleManager.prototype)).toEqual(expect.arrayContaining(methods));
  expect(real.BleErrorCode).toMatchObject({
    BluetoothUnauthorized: BLE_ERRORS.unauthorized,
    BluetoothPoweredOff: BLE_ERRORS.poweredOff,
    ServiceNotFound: BLE_ERRORS.serviceNotFound,
    CharacteristicNotFound: BLE_ERRORS.characteristicNotFound,
    LocationServicesDisabled: BLE_ERRORS.locationOff,
  });
});

test.each([
  ["android", 32, 1, []],
  ["android", 33, 1, ["POST_NOTIFICATIONS"]],
  ["ios", "18.0", 0, []],
])("on %s %s a recording starts %d service and asks for %j", async (os, version, services, permissions) => {
  const asked = onPhone(os, version, { grants: false });
  const background = createBackground({ texts: () => ({ title: "Recording", body: "Running" }) });
  await Promise.all([background.start(), background.stop()]);

  const options = expect.objectContaining({ taskTitle: "Recording", taskDesc: "Running", foregroundServiceType: ["connectedDevice"] });
  expect(BackgroundService.start.mock.calls).toEqual(Array(services).fill([expect.any(Function), options]));
  expect(asked).toEqual(permissions);
  expect(BackgroundService.isRunning()).toBe(false);
});
