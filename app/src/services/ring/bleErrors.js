/** The values of ble-plx's BleErrorCode that the app tells apart. This layer can't import the native module. */
export const BLE_ERRORS = {
  cancelled: 2,
  timedOut: 3,
  unauthorized: 101,
  poweredOff: 102,
  connectionFailed: 200,
  disconnected: 201,
  notConnected: 205,
  serviceNotFound: 302,
  characteristicNotFound: 404,
  locationOff: 601,
};
