// Stands in for what only a phone has, as near to the native side as is practical. Import it before the app.
import { AppRegistry, AppState, NativeModules, Platform } from "react-native";
import "react-native-gesture-handler/jestSetup";
import { systemClock } from "@/services/clock";
import { createSimulatedBluetooth } from "@/services/ring/simulator/simulatedBluetooth";
import { createNativeBle } from "./nativeBle";
import { nativeFetch } from "./nativeFetch";

jest.mock("@react-native-community/netinfo", () => {
  const netInfo = require("@react-native-community/netinfo/jest/netinfo-mock");
  return { ...netInfo, addEventListener: (listener) => listener({ isConnected: true, type: "wifi" }) };
});
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: async () => require("@test/nodeSqlite").openNodeSqlite() }));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-crypto", () => {
  const { createHash, randomFillSync } = require("node:crypto");
  const digestStringAsync = async (algorithm, text, { encoding }) => createHash(algorithm).update(text).digest(encoding);
  return { ...jest.requireActual("expo-crypto"), getRandomValues: randomFillSync, digestStringAsync };
});

// An app never stops its services, and their timers would outlive the test.
const timers = [];
const { setTimeout: startTimer } = globalThis;
globalThis.setTimeout = (...call) => timers[timers.push(startTimer(...call)) - 1];

function switchOff() {
  globalThis.setTimeout = () => {};
  timers.forEach(clearTimeout);
}

const keychain = new Map();
globalThis.expo.modules.ExpoSecureStore = {
  getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
  deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
};
globalThis.expo.modules.ExpoFetchModule = nativeFetch;

const android = Platform.OS === "android";
jest.spyOn(Platform, "Version", "get").mockReturnValue(android ? 35 : "18.0");
AppState.currentState = "active";

const bluetooth = createSimulatedBluetooth({ clock: systemClock, android });
NativeModules.BlePlx = createNativeBle(bluetooth);

for (const picker of ["RNCDatePicker", "RNCTimePicker", "RNCMaterialDatePicker", "RNCMaterialTimePicker"]) {
  NativeModules[picker] = { open: async () => ({ action: "dismissedAction" }) };
}

const granted = new Set();
NativeModules.PermissionsAndroid = {
  checkPermission: async (name) => granted.has(name),
  requestPermission: async (name) => granted.add(name) && "granted",
  requestMultiplePermissions: async (names) => Object.fromEntries(names.map((name) => [name, granted.add(name) && "granted"])),
  shouldShowRequestPermissionRationale: async () => false,
};

/** What a test can see of the phone, and the ring's controls. */
export const phone = { android, simulator: bluetooth.simulator, keychain, serviceRuns: false, switchOff };

NativeModules.RNBackgroundActions = {
  addListener() {},
  removeListeners() {},
  updateNotification: async () => {},
  async start({ taskName }) {
    phone.serviceRuns = true;
    setTimeout(() => AppRegistry.startHeadlessTask(1, taskName, {}));
  },
  stop: async () => void (phone.serviceRuns = false),
};
