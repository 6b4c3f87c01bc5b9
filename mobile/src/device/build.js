import Constants from "expo-constants";

const { extra, version } = Constants.expoConfig;

/** What app.config.js fixed when the app was built. */
export const build = {
  version,
  demo: extra.demo === true,
  // As text, because Expo's config turns every null into an object.
  insurer: JSON.parse(extra.insurer),
  serverUrl: extra.serverUrl,
  hasGoogleMapsKey: extra.hasGoogleMapsKey === true,
};
