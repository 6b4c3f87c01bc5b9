// The positions that follow an open case.
import { openCase } from "./progress.js";

const LOW_BATTERY = 0.2;
const LAST_OF_BATTERY = 0.1;

const round = (value, decimals) =>
  value == null ? undefined : Number(value.toFixed(decimals));

/** The case whose position is being sent, if any. The desk must have it first. */
export function followedCase(log) {
  const open = openCase(log);
  return open?.following && open.view ? open : undefined;
}

/** Whether `battery`, `{ level, charging }` or null, is worth sparing. */
export const isBatteryLow = (battery) =>
  Boolean(battery) && !battery.charging && battery.level <= LOW_BATTERY;

/**
 * The time from one report to the next. A post costs three times as much as a report on the socket.
 * The desk starts to worry after three minutes.
 */
export function reportEveryMs({ battery, onSocket }) {
  if (isBatteryLow(battery))
    return battery.level <= LAST_OF_BATTERY ? 110_000 : 70_000;
  return onSocket ? 20_000 : 45_000;
}

/** A position report, rounded to what a phone's GPS can tell. */
export const reportOf = ({ seq, fix, ageMs, battery, watch }) => ({
  seq,
  lat: round(fix.lat, 6),
  lon: round(fix.lon, 6),
  fixAt: fix.timestamp,
  sentAt: new Date(Date.parse(fix.timestamp) + ageMs).toISOString(),
  accuracyM: round(fix.accuracyM, 0),
  speedMs: round(fix.speedMs, 2),
  courseDeg: round(fix.courseDeg, 0),
  battery: battery ? Math.round(battery.level * 100) : undefined,
  watch,
});
