// A "wall" time is what a clock in the zone shows, in minutes since 1970.
// Hermes is only trusted with format(): its formatToParts() and zone names are wrong on some iPhones.

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;
// Clocks only ever change on a quarter of an hour.
const STEP = 15;
const REMEMBERED_OFFSETS = 2000;

const zones = new Map();

function zoneOf(timeZone) {
  if (!zones.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat("en-US", {
      timeZone,
      hour12: false,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
    });
    zones.set(timeZone, { formatter, offsets: new Map() });
  }
  return zones.get(timeZone);
}

function readOffset(formatter, instant) {
  const text = formatter.format(new Date(instant));
  const [month, day, year, shown, minute] = text.match(/\d+/g).map(Number);
  // Midnight may read 24:00, and an iPhone's 12-hour setting can override ours.
  const half = /[AP]M/i.exec(text)?.[0].toUpperCase();
  const hour = half ? (shown % 12) + (half === "PM" ? 12 : 0) : shown % 24;
  return (Date.UTC(year, month - 1, day, hour, minute) - instant) / MINUTE;
}

/** Minutes ahead of UTC in a zone at an instant. Throws for a zone that the system lacks. */
function offsetAt(instant, timeZone) {
  const { formatter, offsets } = zoneOf(timeZone);
  const quarter = Math.floor(instant / (STEP * MINUTE)) * STEP * MINUTE;
  if (!offsets.has(quarter)) {
    if (offsets.size >= REMEMBERED_OFFSETS) offsets.clear();
    offsets.set(quarter, readOffset(formatter, quarter));
  }
  return offsets.get(quarter);
}

/** Whether this system knows a time zone. */
export function isTimeZone(timeZone) {
  try {
    return Boolean(zoneOf(timeZone));
  } catch {
    return false;
  }
}

/** The wall time in a zone at an instant (ms). With no zone, the device's own. */
export function toWall(instant, timeZone) {
  const offset = timeZone
    ? offsetAt(instant, timeZone)
    : -new Date(instant).getTimezoneOffset();
  return Math.floor(instant / MINUTE) + offset;
}

/** The first instant (ms) at which a zone's clocks show a wall time or, in spring, skip it. */
export function toInstant(wall, timeZone) {
  for (const around of [-DAY, DAY]) {
    const offset = offsetAt(wall * MINUTE + around, timeZone);
    const instant = (wall - offset) * MINUTE;
    if (offsetAt(instant, timeZone) === offset) return instant;
  }
  return toInstant((Math.floor(wall / STEP) + 1) * STEP, timeZone);
}
