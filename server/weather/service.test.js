import assert from "node:assert/strict";
import { truncateSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { distanceM, METRES_PER_NM } from "#core/geo.js";
import { snapshotSchema } from "#core/weather/schemas.js";
import { findProblems } from "#core/validation.js";
import { HOUR_MS } from "./gfs.js";
import { alertReply } from "./testing/noaa.js";
import { syntheticWeather } from "./testing/syntheticCycle.js";
import { RUN_AT, setUpWeather } from "./testing/testWeather.js";

const IROISE = { lat: 48.3, lon: -5.1 };
const iso = (hours) => new Date(RUN_AT + hours * HOUR_MS).toISOString();

test("the life of a forecast", async (t) => {
  const { noaa, clock, folder, open } = await setUpWeather(t);
  let weather = open();

  await t.test(
    "with no data, it refuses at once and starts to download",
    async () => {
      assert.equal(noaa.requests.length, 0);
      await assert.rejects(weather.snapshot(IROISE), { reason: "downloading" });
      await weather.refresh();
    },
  );

  await t.test(
    "it gives 48 hours from the step under way, with no call to NOAA",
    async () => {
      noaa.requests.length = 0;
      const { steps, ...rest } = await weather.snapshot(IROISE);
      assert.deepEqual(rest, {
        ...IROISE,
        fetchedAt: iso(5),
        modelRunAt: iso(0),
        source: "global",
        alertsStatus: "not_covered",
        alerts: [],
      });
      assert.deepEqual(
        steps.map((step) => step.time),
        Array.from({ length: 17 }, (_, step) => iso(3 + 3 * step)),
      );
      assert.deepEqual(
        steps.map((step) => step.windDirDeg),
        steps.map((_, step) => 267 - 3 * step),
      );
      assert.equal(noaa.requests.length, 0);
    },
  );

  await t.test(
    "a restart keeps the cycle and does not download it again",
    async () => {
      await weather.close();
      weather = open();
      assert.equal((await weather.snapshot(IROISE)).modelRunAt, iso(0));
      await weather.refresh();
      assert.equal(noaa.requests.length, 0);
    },
  );

  await t.test("a bad cycle leaves the last good one", async () => {
    clock.now += 6 * HOUR_MS;
    noaa.cycles.push(RUN_AT + 6 * HOUR_MS);
    noaa.intercept = ({ path }) =>
      path.endsWith("f012") ? { status: 206, body: "GRIB" } : null;
    await weather.refresh();
    assert.equal((await weather.snapshot(IROISE)).modelRunAt, iso(0));
  });

  await t.test("the next cycle comes into use only when whole", async () => {
    const seen = new Set();
    noaa.intercept = async () =>
      void seen.add((await weather.snapshot(IROISE)).modelRunAt);
    await weather.refresh();
    assert.deepEqual([...seen], [iso(0)]);
    assert.equal((await weather.snapshot(IROISE)).modelRunAt, iso(6));
  });

  await t.test(
    "an old cycle gives the steps that it has left, then the reason",
    async () => {
      noaa.intercept = () => ({ status: 500 });
      clock.now = RUN_AT + 73 * HOUR_MS;
      assert.equal((await weather.snapshot(IROISE)).steps.length, 3);
      clock.now += 12 * HOUR_MS;
      await weather.refresh();
      await assert.rejects(weather.snapshot(IROISE), { reason: "unreachable" });
    },
  );

  await t.test("a damaged file is not used", async () => {
    await weather.close();
    truncateSync(join(folder, "cycle.bin"), 5000);
    clock.now = RUN_AT + 11 * HOUR_MS;
    await assert.rejects(open().snapshot(IROISE), /No forecast/);
  });
});

test("in US waters", async (t) => {
  const { noaa, open } = await setUpWeather(t, {
    weatherAt: (point) => ({
      ...syntheticWeather(point),
      waveM: point.lon <= -80 ? null : 2,
    }),
  });
  const weather = open();
  await weather.refresh();
  const gale = { event: "Gale Warning", expires: iso(20) };

  await t.test(
    "the agency's alerts are added, without those that have ended",
    async () => {
      noaa.alerts = () =>
        alertReply(gale, { event: "Small Craft Advisory", ends: iso(4) });
      const snapshot = await weather.snapshot({ lat: 35, lon: -66 });
      assert.deepEqual(findProblems(snapshotSchema, snapshot), []);
      assert.deepEqual(
        [
          snapshot.source,
          snapshot.alertsStatus,
          snapshot.alerts.map((alert) => alert.title),
        ],
        ["us", "known", ["Gale Warning"]],
      );
    },
  );

  await t.test(
    "a berth gets the alerts of the sea beside it, or of the lake",
    async () => {
      noaa.alerts = ({ lon }) =>
        lon === -70 ? alertReply(gale) : alertReply();
      assert.equal(
        (await weather.snapshot({ lat: 32, lon: -79 })).alerts.length,
        1,
      );
      noaa.alerts = ({ lon }) =>
        lon > -92.08 ? alertReply(gale) : alertReply();
      assert.equal(
        (await weather.snapshot({ lat: 46.78, lon: -92.1 })).alerts.length,
        1,
      );
    },
  );

  await t.test(
    "so does a berth on an island or in a bay too small for the wave model",
    async () => {
      for (const berth of [
        { lat: 41.173, lon: -67.558 },
        { lat: 38.977, lon: -76.485 },
      ]) {
        noaa.alerts = (point) => {
          const miles = distanceM(point, berth) / METRES_PER_NM;
          return miles > 1 && miles < 3 ? alertReply(gale) : alertReply();
        };
        assert.equal((await weather.snapshot(berth)).alerts.length, 1);
      }
    },
  );

  await t.test("neighbours share the questions about the water", async () => {
    noaa.requests.length = 0;
    await weather.snapshot({ lat: 38.978, lon: -76.484 });
    assert.equal(noaa.requests.length, 1);
  });

  await t.test("a point that the agency does not cover is global", async () => {
    noaa.alerts = () => ({ status: 400, body: '{"detail":"out of bounds"}' });
    const { source, alertsStatus } = await weather.snapshot({
      lat: 32.3,
      lon: -64.8,
    });
    assert.deepEqual([source, alertsStatus], ["global", "not_covered"]);
  });

  await t.test("the forecast still comes when the alerts fail", async () => {
    noaa.alerts = () => ({ status: 503 });
    const { source, alertsStatus, steps } = await weather.snapshot({
      lat: 41,
      lon: -67,
    });
    assert.deepEqual(
      [source, alertsStatus, steps.length],
      ["us", "unavailable", 17],
    );
  });
});
