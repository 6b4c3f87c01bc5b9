import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import { test } from "node:test";

import { destination, distanceM, KNOTS_PER_MS } from "../geo.js";
import { east, HERE, readRmc } from "../position/testing.js";
import { makeShore } from "../shore/testing.js";
import { USUAL_RADIUS_M } from "./anchor.js";
import { isWorse, urgency, watchWords } from "./report.js";
import { seeded, wanderingGps, watchOnPhone } from "./testing.js";

const MOORED = new URL(
  "../../../shared/tracks/baltic-moored.nmea",
  import.meta.url,
);
const whenRecorded = { skip: !existsSync(MOORED) && "../shared is absent" };
const anchor = { ...HERE, radiusM: USUAL_RADIUS_M };
const run = (knots, seconds) => (knots / KNOTS_PER_MS) * seconds;

/** Land that begins `metres` east of a point. */
function coastAt(metres, from = HERE) {
  const edge = destination(from, metres, 90);
  const [north, south] = [0, 180].map((way) => destination(edge, 4000, way));
  const land = [
    north,
    destination(north, 3000, 90),
    destination(south, 3000, 90),
    south,
  ];
  return makeShore({ centre: from, radiusM: 8000, land: [land] });
}

/** What the watch says at each of `seconds`, while the boat is at `place(second)`. */
const follow = (watch, seconds, place, from = 0) =>
  Array.from({ length: seconds }, (_, step) =>
    watch.at(from + step, place(from + step)),
  );
const states = (moments) => [
  ...new Set(moments.map(({ report }) => report.state)),
];

test("a drift of 0.2 kn shows through the GPS's wander", () => {
  const gps = wanderingGps(seeded(1));
  const { report } = follow(watchOnPhone({}), 400, (second) =>
    gps(east(run(0.2, second))),
  ).at(-1);
  assert.match(watchWords(report).detail, /^0\.2 kn towards (0[789]|10)\d°$/);
});

test("a plain drift is named from its third fix, and gets its figures once they are averaged", () => {
  const words = follow(watchOnPhone({}), 40, (second) => ({
    ...east(2 * second),
    speed: 2,
  })).map(({ report }) => Object.values(watchWords(report)));
  assert.deepEqual(words[2], ["Drifting", "Measuring where to"]);
  assert.deepEqual(words[39], ["Drifting", "3.9 kn towards 090°"]);
});

test("a drift onto the shore is warned, grows more urgent, and never eases before the end", () => {
  const watch = watchOnPhone({ shore: coastAt(1500) });
  const sounded = [];
  const reports = Array.from({ length: 3000 }, (_, second) => {
    const { report, alarm } = watch.at(second, east(run(1, second)));
    if (alarm) sounded.push(watchWords(report).title);
    watch.answer();
    return report;
  });
  assert.deepEqual(sounded, [
    "Drifting towards the shore, about 25 min",
    "Drifting towards the shore, about 15 min",
    "Drifting towards the shore, about 5 min",
  ]);
  const levels = reports.map(urgency);
  assert.deepEqual(levels, [...levels].sort());
  assert.equal(
    reports.filter((now, at) => isWorse(reports[at - 1], now)).length,
    3,
  );
});

test("a fixed beacon is warned of, and a drift away from the shore is not", () => {
  const beacons = [{ name: "La Teignouse", ...east(600) }];
  const shore = makeShore({ centre: HERE, radiusM: 5000, beacons });
  const drift = (second) => east(run(1, second));
  const { report } = follow(watchOnPhone({ shore }), 60, drift).at(-1);
  assert.equal(
    watchWords(report, { language: "fr" }).title,
    "Dérive vers une balise, environ 15 min",
  );
  const away = follow(watchOnPhone({ shore: coastAt(150) }), 300, (second) =>
    drift(-second),
  );
  assert.deepEqual(states(away), ["measuring", "drifting"]);
});

test("it is quiet under tow and under power, but not in a tide race once the crew say that they drift", () => {
  const shore = coastAt(2000);
  const at = (knots, setting) =>
    follow(watchOnPhone({ shore, ...setting }), 200, (second) =>
      east(run(knots, second)),
    ).at(-1);
  assert.deepEqual(at(2.5, { underTow: true }), {
    report: { state: "underWay" },
    alarm: null,
  });
  assert.deepEqual(at(5), { report: { state: "underWay" }, alarm: null });
  assert.equal(at(5, { adrift: true }).alarm, "shore");
});

test("the warning ends soon after the drift does, and a GPS lost during it sounds", () => {
  const stopping = (second) => east(run(1.5, Math.min(second, 200)));
  const stopped = follow(watchOnPhone({ shore: coastAt(800) }), 600, stopping);
  assert.equal(stopped[200].alarm, "shore");
  assert.deepEqual(stopped.at(-1), { report: { state: "still" }, alarm: null });

  const watch = watchOnPhone({ shore: coastAt(800) });
  follow(watch, 200, stopping);
  watch.answer();
  assert.deepEqual(watch.at(231), {
    report: { state: "gpsLost" },
    alarm: "gpsLost",
  });
});

/** The recorded berth, with one fix in 20 thrown from 30 m to 3 km off. */
function spoiledBerth() {
  const random = seeded(41);
  const fixes = readRmc(readFileSync(MOORED, "utf8"));
  const readings = fixes.map(({ lat, lon, speed, course }, index) => ({
    ...(index % 20 === 19
      ? destination({ lat, lon }, 30 * 100 ** random(), 360 * random())
      : { lat, lon }),
    speed,
    heading: course ?? -1,
  }));
  return { berth: fixes[0], readings };
}

test(
  "the recorded berth, with lone bad fixes, sounds neither alarm",
  whenRecorded,
  () => {
    const { berth, readings } = spoiledBerth();
    const settings = [
      { anchor: { ...berth, radiusM: USUAL_RADIUS_M } },
      { anchor: { ...berth, radiusM: 20 } },
      { shore: coastAt(30, berth) },
      { shore: coastAt(-30, berth) },
    ];
    for (const setting of settings) {
      const moments = follow(
        watchOnPhone(setting),
        readings.length,
        (second) => readings[second],
      );
      assert.deepEqual(
        moments.filter(({ alarm }) => alarm),
        [],
      );
      assert.deepEqual(
        states(moments),
        setting.anchor ? ["holding"] : ["measuring", "still"],
      );
    }
  },
);

test("a drag of 0.2 kn sounds before the boat is twice the radius out, whatever the accuracy", () => {
  for (const [radiusM, accuracy] of [
    [20, 5],
    [20, 45],
    [50, 5],
    [50, 45],
    [150, 15],
  ]) {
    const gps = wanderingGps(seeded(radiusM + accuracy));
    const watch = watchOnPhone({ anchor: { ...HERE, radiusM } });
    let second = 0;
    while (
      !watch.at(second, { ...gps(east(run(0.2, second))), accuracy }).alarm
    )
      second++;
    const outM = distanceM(HERE, east(run(0.2, second)));
    assert.ok(
      outM > radiusM - 8 && outM < 2 * radiusM,
      `${outM} m for ${radiusM} m`,
    );
  }
});

test("dragging lasts until it is answered, though the boat swings back, and sounds again if it goes on", () => {
  const watch = watchOnPhone({ anchor });
  const back = follow(watch, 300, (second) =>
    east(second < 60 ? second : 10),
  ).at(-1);
  assert.deepEqual([back.report.state, back.alarm], ["dragging", "dragging"]);
  watch.answer();
  assert.deepEqual(watch.at(300, east(10)).report, {
    state: "holding",
    anchorM: 10,
    radiusM: 50,
  });

  const again = follow(watch, 130, () => east(70), 301);
  assert.deepEqual(
    [again[100].report.state, again[100].alarm],
    ["dragging", null],
  );
  assert.equal(again.at(-1).alarm, "dragging");
});

test("at anchor, a lost or rough GPS and a low battery each sound once", () => {
  const watch = watchOnPhone({ anchor });
  const rough = { ...HERE, accuracy: 900 };
  watch.at(0, HERE);
  assert.deepEqual(watch.at(11, rough), {
    report: { state: "gpsLost" },
    alarm: null,
  });
  const low = { level: 0.15, charging: false };
  const answered = [
    low,
    low,
    low,
    { level: 0.05 },
    { level: 0.04, charging: true },
  ].map((battery, step) => {
    const { alarm } = watch.at(31 + step, rough, battery);
    watch.answer();
    return alarm;
  });
  assert.deepEqual(answered, ["gpsLost", "battery", null, "battery", null]);
});
