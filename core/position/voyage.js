import { destination, wrap360 } from "../geo.js";

// A wide circle in open water, off the Goulet de Brest.
const CENTRE = { lat: 48.3, lon: -4.69 };
const RADIUS_M = 1300;
const SPEED_MS = 3.1;

/** The demo's simulated voyage: the reading that a phone would give at a time. */
export function simulatedReading(timestamp) {
  const seconds = timestamp / 1000;
  const angle = wrap360(((seconds * SPEED_MS) / RADIUS_M) * (180 / Math.PI));
  const { lat, lon } = destination(CENTRE, RADIUS_M, angle);
  return {
    timestamp,
    coords: {
      latitude: lat,
      longitude: lon,
      accuracy: 5,
      speed: SPEED_MS,
      heading: wrap360(angle + 90),
    },
  };
}
