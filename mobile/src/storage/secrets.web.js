import AsyncStorage from "@react-native-async-storage/async-storage";

// A browser has no keychain.
const keyOf = (name) => `marine-assistance/secret/${name}`;

export const readSecret = (name) => AsyncStorage.getItem(keyOf(name));
export const writeSecret = (name, value) =>
  AsyncStorage.setItem(keyOf(name), value);
export const removeSecret = (name) => AsyncStorage.removeItem(keyOf(name));
