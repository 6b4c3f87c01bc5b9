import * as Location from "expo-location";
import { Linking, Platform } from "react-native";

import reportError from "~/device/reportError";

async function accessOf(permission, justRefused) {
  const { granted, status, canAskAgain, android, ios } = permission;
  // With location switched off, iOS reports every app as refused.
  if (!(await Location.hasServicesEnabledAsync())) return "off";
  if (status === "undetermined") return "unasked";
  // On Android an expired "Only this time" is `denied` too, but the app may ask again.
  if (!granted) return canAskAgain && !justRefused ? "unasked" : "refused";
  return android?.accuracy === "coarse" || ios?.accuracy === "reduced"
    ? "approximate"
    : "granted";
}

function failed(error) {
  reportError("reading the location permission", error);
  return "refused";
}

/**
 * `granted`, `approximate`, `refused`, `off` (for the whole phone) or `unasked` (the app may ask).
 * `before` is the last answer: someone who has just refused is not asked again in the same run.
 */
export const readLocationAccess = (before) =>
  Location.getForegroundPermissionsAsync()
    .then((permission) => accessOf(permission, before === "refused"))
    .catch(failed);

export const askLocationAccess = () =>
  Location.requestForegroundPermissionsAsync()
    .then((permission) => accessOf(permission, true))
    .catch(failed);

/** Opens the system's page that can change `access`, and answers whether it opened. */
export function openLocationSettings(access) {
  const opening =
    Platform.OS === "android" && access === "off"
      ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
      : Linking.openSettings();
  return opening.then(
    () => true,
    (error) => {
      reportError("opening the location settings", error);
      return false;
    },
  );
}
