import { destination } from "../geo.js";
import { phone } from "../position/testing.js";
import { nextAlarm, NOTHING_SOUNDED } from "./alarms.js";
import { reportOf, startWatch, watchFix } from "./watch.js";

/** A repeatable source of numbers from 0 to 1, by Park and Miller's generator. */
export function seeded(seed) {
  return () => (seed = (seed * 48271) % 2147483647) / 2147483647;
}

/** Adds to each position a GPS error that wanders by a few metres over a minute or so. */
export function wanderingGps(random) {
  let [east, north] = [0, 0];
  return (position) => {
    east = 0.98 * east + 1.5 * (random() - 0.5);
    north = 0.98 * north + 1.5 * (random() - 0.5);
    const bearing = (Math.atan2(east, north) * 180) / Math.PI;
    return destination(position, Math.hypot(east, north), bearing);
  };
}

/**
 * A watch on a phone, in a `setting` as watchFix takes it. `at(second, reading, battery)` passes
 * the reading, if there is one, through the pipeline and gives `{ report, alarm }`.
 */
export function watchOnPhone(setting) {
  const device = phone();
  let watch = startWatch(0);
  let alarms = { alarm: null, sounded: NOTHING_SOUNDED };
  return {
    answer: () => (alarms = { ...alarms, alarm: null }),
    at(second, reading, battery) {
      const now = second * 1000;
      const before = device.state.fix;
      const fix = reading ? device.at(second, reading) : before;
      if (fix !== before) watch = watchFix(watch, fix, setting);
      const hasDragged = alarms.alarm === "dragging";
      const report = reportOf(watch, now, { ...setting, hasDragged });
      alarms = nextAlarm(alarms, {
        report,
        now,
        atAnchor: Boolean(setting.anchor),
        blindMs: now - watch.fixAt,
        battery,
      });
      return { report, alarm: alarms.alarm };
    },
  };
}
