// A page cannot open a system's settings. The demo shows the simulator's in their place.
export const openAppSettings = null;
export const openBluetoothSettings = null;
