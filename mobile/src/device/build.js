import Constants from "expo-constants";

const { extra, version } = Constants.expoConfig;
// As text, because Expo's config turns every null into an object.
const insurer = JSON.parse(extra.insurer);

/** What app.config.js fixed when the app was built. */
export const build = {
  version,
  demo: extra.demo === true,
  insurer,
  brand: extra.brand,
  advice: JSON.parse(extra.advice),
  serverUrl: extra.serverUrl,
  hasGoogleMapsKey: extra.hasGoogleMapsKey === true,
};
