import assert from "node:assert/strict";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import fc from "fast-check";
import { openCycleFile, writeStep } from "./cycleFile.js";
import { openWaterNear, stepsAt } from "./forecast.js";
import { FIELDS } from "./gfs.js";
import { decodeMessage, splitMessages } from "./grib/message.js";
import { needsRecordings, recording } from "./testing/recordings.js";
import { syntheticMessages } from "./testing/syntheticCycle.js";
import { RUN_AT } from "./testing/testWeather.js";

const CALM = {
  windKn: 10,
  gustKn: 15,
  windDirDeg: 270,
  waveM: 1,
  pressureHpa: 1013,
};

/** A cycle of one step, from whichever of the fields `messages` hold. */
function cycleOf(t, messages) {
  const [{ grid }] = messages;
  const fields = FIELDS.map(
    ({ parameter, origin }) =>
      messages.find((message) => message.parameter === parameter)?.values ??
      new Float64Array(grid.columns * grid.rows).fill(origin),
  );
  const folder = mkdtempSync(join(tmpdir(), "weather-"));
  writeStep(join(folder, "step"), RUN_AT, 0, { grid, fields });
  const cycle = openCycleFile(join(folder, "step"));
  t.after(() => {
    cycle.close();
    rmSync(folder, { recursive: true });
  });
  return cycle;
}

/** Nodes stand every 5°. */
function syntheticCycle(t, changesAt) {
  const file = {
    runAt: RUN_AT,
    forecastHour: 0,
    columns: 72,
    rows: 37,
    weatherAt: (point) => ({ ...CALM, ...changesAt(point) }),
  };
  const messages = ["atmos", "wave"]
    .flatMap((product) => syntheticMessages({ ...file, product }))
    .filter(([entry]) => FIELDS.some((field) => field.entry === entry));
  return cycleOf(
    t,
    messages.map(([, bytes]) => decodeMessage(bytes)),
  );
}

const at = (cycle, lat, lon) => stepsAt(cycle, { lat, lon }, RUN_AT)[0];

test("gives a step in the units of the snapshot", (t) => {
  const cycle = syntheticCycle(t, () => ({}));
  assert.deepEqual(at(cycle, 48.3, -5.1), {
    time: "2027-01-06T00:00:00.000Z",
    ...CALM,
  });
});

test("interpolates on both sides of Greenwich and of 180°", (t) => {
  const winds = { "-5": 10, 0: 20, 5: 40, 175: 8, "-180": 16, "-175": 32 };
  const cycle = syntheticCycle(t, ({ lat, lon }) => ({
    windKn: lat === 50 ? (winds[lon] ?? 0) : 0,
  }));
  const expected = [
    [-2.5, 15],
    [-1e-15, 20],
    [0, 20],
    [2.5, 30],
    [177.5, 12],
    [180, 16],
    [-180, 16],
    [-177.5, 24],
  ];
  for (const [lon, windKn] of expected)
    assert.equal(at(cycle, 50, lon).windKn, windKn, `at ${lon}°`);
  assert.equal(at(cycle, 51.25, 0).windKn, 15);
});

test("every point on Earth gets a value between those of its nodes", (t) => {
  const cycle = syntheticCycle(t, ({ lat }) => ({
    pressureHpa: 1000 + lat / 2,
  }));
  const degrees = (limit) =>
    fc.double({ min: -limit, max: limit, noNaN: true });
  fc.assert(
    fc.property(
      degrees(90),
      degrees(180),
      (lat, lon) =>
        Math.abs(at(cycle, lat, lon).pressureHpa - 1000 - lat / 2) < 0.06,
    ),
    {
      seed: 8,
      examples: [
        [90, 180],
        [-90, -180],
      ],
    },
  );
});

test("halfway from 350° to 010° is north", (t) => {
  const cycle = syntheticCycle(t, ({ lon }) => ({
    windDirDeg: lon < 0 ? 350 : 10,
  }));
  assert.equal(at(cycle, 50, -2.5).windDirDeg, 0);
});

test("a gust is never below the wind", (t) => {
  assert.equal(
    at(
      syntheticCycle(t, () => ({ gustKn: 4 })),
      50,
      0,
    ).gustKn,
    10,
  );
});

test("land has no waves of its own: a sea neighbour gives them, or nothing does", (t) => {
  const cycle = syntheticCycle(t, ({ lon }) => ({
    waveM: lon >= 0 ? null : 3,
  }));
  assert.deepEqual(
    [-1, 0, 2, 12].map((lon) => at(cycle, 50, lon).waveM),
    [3, 3, 3, null],
  );
  assert.deepEqual(
    [-8, 2, 12].map((lon) => openWaterNear(cycle, { lat: 49, lon })),
    [null, { lat: 50, lon: -5 }, null],
  );
});

test(
  "gives ecCodes' winds for NOAA's recorded global files",
  needsRecordings,
  (t) => {
    const { files } = JSON.parse(recording("expected.json"));
    for (const name of [
      "gfs/gfs-0p25-2021060412-f003-wind10m.grib2",
      "gfs/gfs-2p50-2017032200-f000-4fields.grib2",
    ]) {
      const cycle = cycleOf(
        t,
        splitMessages(recording(name)).map(decodeMessage),
      );
      files[name].wind.forEach((expected, position) => {
        const { lat, lon } = files[name].messages[0].points[position];
        const { windKn, windDirDeg } = at(cycle, lat, lon);
        assert.ok(
          Math.abs(windKn - expected.windKn) < 0.07,
          `${expected.name}: ${windKn} kn`,
        );
        assert.ok(
          Math.abs(windDirDeg - expected.windFromDeg) < 1,
          `${expected.name}: ${windDirDeg}°`,
        );
      });
    }
  },
);
