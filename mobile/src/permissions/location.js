import * as Location from "expo-location";
import { Linking, Platform } from "react-native";

async function accessOf({ granted, status, android, ios }) {
  // With location switched off, iOS reports every app as refused.
  if (!(await Location.hasServicesEnabledAsync())) return "off";
  if (!granted) return status === "undetermined" ? "unasked" : "refused";
  return android?.accuracy === "coarse" || ios?.accuracy === "reduced"
    ? "approximate"
    : "granted";
}

/** `granted`, `approximate`, `refused`, `off` (for the whole phone) or `unasked`. */
export const readLocationAccess = () =>
  Location.getForegroundPermissionsAsync()
    .then(accessOf)
    .catch(() => "refused");

export const askLocationAccess = () =>
  Location.requestForegroundPermissionsAsync()
    .then(accessOf)
    .catch(() => "refused");

/** Opens the system's page that can change `access`, and answers whether it opened. */
export function openLocationSettings(access) {
  const opening =
    Platform.OS === "android" && access === "off"
      ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
      : Linking.openSettings();
  return opening.then(
    () => true,
    () => false,
  );
}
