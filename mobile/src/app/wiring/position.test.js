import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { act } from "@testing-library/react-native";

import {
  formatCourse,
  formatLat,
  formatLon,
  formatSpeed,
} from "#core/format/index.js";
import { bearingDeg, wrap180 } from "#core/geo.js";
import { readRmc, RECORDED_TRACKS } from "#core/position/testing.js";
import { gpsFix, launch, press, screen, wait } from "#testing/phone";
import { usePosition } from "~/stores/position";

const TRACKS = join(__dirname, "../../../../../shared/tracks");
const replay = existsSync(TRACKS) ? test : test.skip;

const offBy = (shown, degrees) =>
  Math.abs(wrap180(parseInt(shown, 10) - degrees));

function matchesWritten(shown, [value, hemisphere]) {
  const [, degrees, minutes, letter] = shown.match(/(\d+)° (.+)' (.)/);
  const asMinutes = Math.floor(value / 100) * 60 + (value % 100);
  return (
    letter === hemisphere &&
    Math.abs(degrees * 60 + Number(minutes) - asMinutes) < 0.000501
  );
}

/** What is wrong with the figures shown for one recorded fix; `earlier` is the fix of ten seconds before. */
function faultsOf(recorded, earlier) {
  const { fix, stale } = usePosition.getState();
  const [speed, course] = [formatSpeed(fix.speedMs), formatCourse(fix)];
  // A recorded 0.300 falls on either side of the limit, by the rounding of the conversion.
  const onTheLimit = Math.abs(recorded.knots - 0.3) < 1e-4;
  const stopped = recorded.knots < 0.3;
  // Android reports a course of exactly 0 as it reports none.
  const derived = !recorded.course;
  const right = {
    live: !stale,
    position:
      matchesWritten(formatLat(fix.lat), recorded.written.lat) &&
      matchesWritten(formatLon(fix.lon), recorded.written.lon),
    speed:
      onTheLimit ||
      (stopped
        ? speed === "0.0 kn"
        : Math.abs(parseFloat(speed) - recorded.knots) < 0.0501),
    course:
      onTheLimit ||
      (stopped
        ? course === "—"
        : derived
          ? course === "—" ||
            offBy(course, recorded.course ?? bearingDeg(earlier, recorded)) < 60
          : offBy(course, recorded.course) <= 0.5),
  };
  return Object.keys(right)
    .filter((name) => !right[name])
    .map((name) => `${name} at ${fix.timestamp}: ${speed}, ${course}`);
}

replay.each(RECORDED_TRACKS)(
  "the recorded track %s (in ../shared) is right at every fix",
  async (name) => {
    const fixes = readRmc(readFileSync(join(TRACKS, `${name}.nmea`), "utf8"));
    jest.setSystemTime(fixes[0].timestamp);
    // Under the menu, so that thousands of fixes do not each redraw the chart.
    await launch({ path: "menu" });

    const faults = [];
    for (const [index, recorded] of fixes.entries()) {
      act(() =>
        jest.advanceTimersByTime(Math.max(0, recorded.timestamp - Date.now())),
      );
      await gpsFix(recorded);
      faults.push(...faultsOf(recorded, fixes[Math.max(0, index - 10)]));
    }

    expect(fixes.length).toBeGreaterThan(600);
    expect(faults).toEqual([]);
    await press("header-back");
    await wait(500);
    expect(screen.getByTestId("map-lat")).toHaveTextContent(
      formatLat(fixes.at(-1).lat),
    );
  },
);
