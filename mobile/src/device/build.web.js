import { version } from "../../package.json";

// The server writes its insurer's data into the page.
const fromPage = (id) => JSON.parse(document.getElementById(id).textContent);
const insurer = fromPage("insurer");

export const build = {
  version,
  demo: insurer.demo === true,
  insurer,
  brand: fromPage("brand"),
  advice: fromPage("advice"),
  serverUrl: window.location.origin,
  hasGoogleMapsKey: false,
};
