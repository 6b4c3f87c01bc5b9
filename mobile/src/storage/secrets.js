import * as SecureStore from "expo-secure-store";

// Readable with the screen locked, for background work; never restored onto another phone.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const readSecret = (name) => SecureStore.getItemAsync(name, OPTIONS);
export const writeSecret = (name, value) =>
  SecureStore.setItemAsync(name, value, OPTIONS);
export const removeSecret = (name) =>
  SecureStore.deleteItemAsync(name, OPTIONS);
