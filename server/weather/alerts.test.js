import assert from "node:assert/strict";
import { test } from "node:test";
import { createAlertSource, mayBeUsWaters } from "./alerts.js";
import { alertReply, startNoaa } from "./testing/noaa.js";
import { needsRecordings, recording } from "./testing/recordings.js";
import { sourceFor } from "./testing/testWeather.js";

const HARBOUR = { lat: 32.776543, lon: -79.923456 };
const OFFSHORE = { lat: 32.5, lon: -79.75 };

async function setUp(t, alerts) {
  const noaa = await startNoaa({ alerts });
  t.after(noaa.close);
  return { noaa, alertsAt: createAlertSource(sourceFor(noaa)) };
}
const titles = ({ alerts }) => alerts.map((alert) => alert.title);

test("asks about US waters only, on both sides of 180°", () => {
  const asked = ([lat, lon]) => mayBeUsWaters({ lat, lon });
  assert.ok(
    [
      [35, -75],
      [52, 179],
      [52, -179],
      [13.4, 144.6],
      [18.4, -66],
    ].every(asked),
  );
  assert.ok(
    ![
      [48.3, -5],
      [16.2, -61.5],
      [-17.5, -149.6],
    ].some(asked),
  );
});

test("names itself, rounds the point, and shares one reply between callers", async (t) => {
  const { noaa, alertsAt } = await setUp(t, () => alertReply());
  const replies = await Promise.all([alertsAt([HARBOUR]), alertsAt([HARBOUR])]);
  assert.deepEqual(replies[1], { status: "known", alerts: [] });
  assert.equal(noaa.requests.length, 1);
  assert.deepEqual(noaa.requests[0].query, {
    point: "32.7765,-79.9235",
    status: "actual",
  });
  assert.match(noaa.requests[0].userAgent, /^marine-assistance/);
});

test("drops tests, cancellations and replaced alerts, and puts marine ones first", async (t) => {
  const geocode = { UGC: ["AMZ340"] };
  const { alertsAt } = await setUp(t, () =>
    alertReply(
      { event: "Heat Warning", severity: "Severe" },
      { event: "Test Message", status: "Test" },
      { event: "Storm Warning", messageType: "Cancel" },
      { event: "Storm Watch", urgency: "Past" },
      { event: "Dense Fog Advisory", severity: "Minor", geocode },
      { event: "Gale Warning", geocode },
    ),
  );
  assert.deepEqual(titles(await alertsAt([HARBOUR, OFFSHORE])), [
    "Gale Warning",
    "Dense Fog Advisory",
    "Heat Warning",
  ]);
});

test("tries once more after a rate limit or a server fault", async (t) => {
  for (const status of [429, 500, 503]) {
    const replies = [{ status }, alertReply({ event: "Gale Warning" })];
    const { alertsAt } = await setUp(t, () => replies.shift());
    assert.deepEqual(titles(await alertsAt([OFFSHORE])), ["Gale Warning"]);
  }
});

test("a failure is unavailable, never none, and is not remembered", async (t) => {
  const { noaa, alertsAt } = await setUp(t, null);
  for (const reply of [
    { status: 500 },
    { status: 403 },
    { status: 400, body: "{}" },
    { status: 200, body: "<html>" },
    { status: 200, body: "{}" },
  ]) {
    noaa.alerts = () => reply;
    assert.equal((await alertsAt([OFFSHORE])).status, "unavailable");
  }
  noaa.alerts = () => alertReply();
  assert.equal((await alertsAt([OFFSHORE])).status, "known");
});

test("when one of two points fails, the other's alerts are still given", async (t) => {
  const { alertsAt } = await setUp(t, ({ lat }) =>
    lat === OFFSHORE.lat
      ? alertReply({ event: "Gale Warning" })
      : { status: 500 },
  );
  const reply = await alertsAt([HARBOUR, OFFSHORE]);
  assert.deepEqual(
    [reply.status, titles(reply)],
    ["unavailable", ["Gale Warning"]],
  );
});

test("a crowd of callers is not passed on to the agency", async (t) => {
  const { noaa, alertsAt } = await setUp(t, () => alertReply());
  const crowd = Array.from({ length: 200 }, (_, index) =>
    alertsAt([{ lat: 30 + index / 100, lon: -75 }]),
  );
  assert.equal((await Promise.all(crowd)).at(-1).status, "unavailable");
  assert.ok(noaa.requests.length < 50);
});

test(
  "reads each of the agency's recorded replies",
  needsRecordings,
  async (t) => {
    const replay = async (status, name) => {
      const { alertsAt } = await setUp(t, () => ({
        status,
        body: recording(`nws/${name}.json`),
      }));
      return alertsAt([OFFSHORE]);
    };
    const marine = await replay(200, "alerts-marine");
    assert.deepEqual(
      marine.alerts.map(({ title, severity, expires }) => [
        title,
        severity,
        expires,
      ]),
      [
        ["Gale Warning", "Moderate", "2026-10-18T21:00:00.000Z"],
        ["Small Craft Advisory", "Minor", "2026-10-19T09:00:00.000Z"],
      ],
    );
    const land = await replay(200, "alerts-land-seattle");
    assert.deepEqual(titles(land), [
      "Heat Advisory",
      ...Array(3).fill("Air Quality Alert"),
    ]);
    assert.equal(land.alerts[1].expires, "2026-08-06T00:00:00.000Z");
    assert.deepEqual(await replay(200, "alerts-empty"), {
      status: "known",
      alerts: [],
    });
    assert.equal(
      (await replay(400, "error-400-out-of-bounds")).status,
      "not_covered",
    );
    assert.equal(
      (await replay(404, "error-404-invalid-point")).status,
      "unavailable",
    );
    assert.equal(
      (await replay(503, "error-503-grid-expired")).status,
      "unavailable",
    );
  },
);
