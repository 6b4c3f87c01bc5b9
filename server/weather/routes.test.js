import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as delay } from "node:timers/promises";
import { findProblems } from "#core/validation.js";
import { lookUpSchema, snapshotSchema } from "#core/weather/schemas.js";
import { runCli } from "../testing/processes.js";
import { startTestApp } from "../testing/testApp.js";
import { alertReply, startNoaa } from "./testing/noaa.js";
import { syntheticWeather } from "./testing/syntheticCycle.js";

async function standIn(t, options) {
  const noaa = await startNoaa({ columns: 36, rows: 19, ...options });
  t.after(noaa.close);
  return noaa;
}

test("GET /weather refuses with the reason until the first cycle is in, then answers anyone", async (t) => {
  const noaa = await standIn(t, {
    weatherAt: (point) => ({
      ...syntheticWeather(point),
      waveM: point.lat > 0 ? null : 1,
    }),
  });
  const { call } = await startTestApp(t, { env: noaa.env });
  assert.equal(noaa.requests.length, 0);

  let reply = await call("GET", "/weather?lat=48.3&lon=-5.1");
  assert.deepEqual([reply.status, reply.body.code], [503, "downloading"]);
  assert.match(reply.body.message, /being downloaded/);
  while (reply.body.code === "downloading") {
    await delay(300);
    reply = await call("GET", "/weather?lat=48.3&lon=-5.1");
  }
  assert.deepEqual(findProblems(snapshotSchema, reply.body), []);
  assert.equal(reply.body.steps.length, 17);
  assert.equal(reply.body.steps[0].waveM, null);
});

test("with no forecast, the refusal still gives the US alerts", async (t) => {
  const noaa = await standIn(t, {
    cycles: [],
    alerts: () => alertReply({ event: "Gale Warning" }),
  });
  const { call } = await startTestApp(t, { env: noaa.env });
  const { status, body } = await call("GET", "/weather?lat=35&lon=-75");
  assert.deepEqual(
    [status, body.code, body.alertsStatus, body.alerts?.[0].title],
    [503, "downloading", "known", "Gale Warning"],
  );
  assert.deepEqual(findProblems(lookUpSchema, body), []);

  noaa.alerts = () => ({ status: 403 });
  for (const [query, alertsStatus] of [
    ["lat=36&lon=-75", "unavailable"],
    ["lat=48.3&lon=-5.1", "not_covered"],
  ]) {
    const reply = await call("GET", `/weather?${query}`);
    assert.deepEqual(
      [reply.status, reply.body.alertsStatus],
      [503, alertsStatus],
    );
  }
});

test("GET /weather names the field that is wrong", async (t) => {
  const { call } = await startTestApp(t, { env: (await standIn(t)).env });
  const queries = {
    "lon=3": "lat",
    "lat=91&lon=3": "lat",
    "lat=&lon=3": "lat",
    "lat=48&lon=west": "lon",
    "lat=48&lon=181": "lon",
  };
  for (const [query, field] of Object.entries(queries)) {
    const { status, body } = await call("GET", `/weather?${query}`);
    assert.deepEqual([status, body.field], [400, field], query);
  }
});

test("weather check reports what it decoded", async (t) => {
  const noaa = await standIn(t, {
    alerts: () => alertReply({ event: "Gale Warning" }),
  });
  noaa.cycles = noaa.cycles.slice(1);
  const { code, stdout } = await runCli(["weather", "check"], noaa.env);
  assert.equal(code, 0);
  assert.match(stdout, /at \+72 h, on a 36 × 19 grid/);
  assert.match(stdout, /HTSGW:surface: [\d.]+ to [\d.]+ m at 540 points/);
  assert.match(stdout, /Off Cape Hatteras: Gale Warning/);
});

test("weather check fails with the cause", async (t) => {
  const noaa = await standIn(t, {
    cycles: [],
    alerts: () => ({ status: 403 }),
  });
  const { code, stderr } = await runCli(["weather", "check"], noaa.env);
  assert.equal(code, 1);
  assert.match(stderr, /NOAA_ATMOS_PATH[^]*answered 403/);
});
