import * as SecureStore from "expo-secure-store";

// Sync runs while the phone is locked, and a token must not move to another phone with a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** `read` gives null for a missing key, and rejects while the storage is locked. */
export const tokenStorage = {
  onSharedComputer: false,
  read: async (key) => JSON.parse(await SecureStore.getItemAsync(key, OPTIONS)),
  write: (key, value) => SecureStore.setItemAsync(key, JSON.stringify(value), OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
