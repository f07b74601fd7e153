import { openSettings, sendIntent } from "expo-linking";
import { Platform } from "react-native";

export const openAppSettings = () => openSettings();

/** iOS lets an app open only its own page of Settings. */
export const openBluetoothSettings = () => (Platform.OS === "android" ? sendIntent("android.settings.BLUETOOTH_SETTINGS") : openSettings());
