import AsyncStorage from "@react-native-async-storage/async-storage";

import { browserSecretKey } from "./keys";

export const readSecret = (key) => AsyncStorage.getItem(browserSecretKey(key));
export const writeSecret = (key, value) =>
  AsyncStorage.setItem(browserSecretKey(key), value);
export const removeSecret = (key) =>
  AsyncStorage.removeItem(browserSecretKey(key));
