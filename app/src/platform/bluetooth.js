import { PermissionsAndroid, Platform } from "react-native";
import { BleManager } from "react-native-ble-plx";

const ANDROID_12 = 31;

/** iOS needs none here: it asks when the manager is created, and reports a refusal as the manager's state. */
function neededPermissions() {
  if (Platform.OS !== "android") return [];
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
}

async function hasPermission() {
  const granted = await Promise.all(neededPermissions().map((permission) => PermissionsAndroid.check(permission)));
  return granted.every(Boolean);
}

export function createBluetooth() {
  let manager = null;
  return {
    simulated: false,
    // With an identifier, iOS keeps the connection when it ends the app. The launch's own reconnect picks it up again.
    manager: () => (manager ??= new BleManager({ restoreStateIdentifier: "ring", restoreStateFunction: () => {} })),
    hasPermission,
    async requestPermission() {
      if (!(await hasPermission())) await PermissionsAndroid.requestMultiple(neededPermissions());
      return hasPermission();
    },
  };
}
