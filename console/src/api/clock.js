// A Date header is in whole seconds, and takes a moment to arrive.
const TOLERANCE_MS = 5000;

let leadMs = 0;

/** Learns from an answer how far this computer's clock is out. */
export function setClockBy(response) {
  const gapMs = Date.parse(response.headers.get("date")) - Date.now();
  leadMs = Math.abs(gapMs) > TOLERANCE_MS ? gapMs : 0;
}

/** The time on the server's clock, which dates every request and position. */
export const serverNow = () => Date.now() + leadMs;
