// react-native-web announces nothing, so messages go to a live region that is out of sight.
const SAID_AFTER_MS = 5000;

let region;

export default function announce(message) {
  if (!region) {
    region = document.createElement("div");
    region.ariaLive = "polite";
    region.style.cssText = "position: fixed; top: 0; clip-path: inset(50%)";
    document.body.append(region);
  }
  const line = document.createElement("p");
  line.textContent = message;
  // A screen reader must have seen the region before it changes.
  setTimeout(() => region.append(line), 100);
  setTimeout(() => line.remove(), SAID_AFTER_MS);
}
