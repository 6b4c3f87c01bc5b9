// When the watch sounds. An alarm is "dragging", "shore", "gpsLost" or "battery", and lasts until it is answered.
import { urgency } from "./report.js";

const GPS_LOST_AFTER_MS = 30_000;
// An anchor that still drags this long after the answer sounds again.
const DRAGGING_PAUSE_MS = 120_000;
// A shore warning that returns within this time is the same one, and sounds only if more urgent.
const SAME_WARNING_MS = 300_000;
const BATTERY_STEPS = [0.15, 0.05];
const MOST_URGENT_FIRST = ["dragging", "shore", "gpsLost", "battery"];

/** What has been sounded already, so that one trouble does not sound twice. */
export const NOTHING_SOUNDED = {
  draggingAt: -Infinity,
  shoreUrgency: 0,
  shoreAt: -Infinity,
  gpsLost: false,
  batterySteps: 0,
};

const batterySteps = (battery) =>
  battery && !battery.charging
    ? BATTERY_STEPS.filter((level) => battery.level <= level).length
    : 0;

/**
 * The next `{ alarm, sounded }`. `blindMs` is the time since the last usable fix, and
 * `battery` is `{ level, charging }` or null. Both matter only at anchor or during a warning.
 */
export function nextAlarm(
  { alarm, sounded },
  { report, now, atAnchor, blindMs, battery },
) {
  const wasWarned = now - sounded.shoreAt < SAME_WARNING_MS;
  const shoreUrgency = wasWarned ? sounded.shoreUrgency : 0;
  const gpsLost = (atAnchor || wasWarned) && blindMs > GPS_LOST_AFTER_MS;
  const steps = atAnchor ? batterySteps(battery) : 0;
  const due = {
    dragging:
      report.state === "dragging" &&
      now - sounded.draggingAt > DRAGGING_PAUSE_MS,
    shore: urgency(report) > shoreUrgency,
    gpsLost: gpsLost && !sounded.gpsLost,
    battery: steps > sounded.batterySteps,
  };
  // A shore alarm needs no answer once the drift has changed.
  const isOver =
    alarm === "shore" && !["goingAshore", "gpsLost"].includes(report.state);
  const next =
    MOST_URGENT_FIRST.find(
      (kind) => due[kind] || (kind === alarm && !isOver),
    ) ?? null;
  // What waits behind a more urgent alarm is still due once that has been answered.
  const noted = (kind, value, old) =>
    due[kind] && next !== kind ? old : value;
  return {
    alarm: next,
    sounded: {
      draggingAt: next === "dragging" ? now : sounded.draggingAt,
      shoreUrgency: Math.max(shoreUrgency, urgency(report)),
      shoreAt: urgency(report) > 0 ? now : sounded.shoreAt,
      gpsLost: noted("gpsLost", gpsLost, false),
      batterySteps: noted("battery", steps, sounded.batterySteps),
    },
  };
}
