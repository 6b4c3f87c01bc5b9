import Constants from "expo-constants";

// The server writes its insurer's profile into the page.
const insurer = JSON.parse(document.getElementById("insurer").textContent);

export const build = {
  version: Constants.expoConfig.version,
  demo: insurer.demo === true,
  insurer,
  serverUrl: window.location.origin,
  hasGoogleMapsKey: false,
};
