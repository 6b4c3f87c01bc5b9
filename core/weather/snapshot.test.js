import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { destination, METRES_PER_NM } from "../geo.js";
import { doubtAboutAlerts, needsLookUp } from "./alerts.js";
import { beaufortForce, forceToBeware } from "./beaufort.js";
import {
  callsForGaleAdvice,
  currentPart,
  isFresh,
  snapshotFor,
  withSnapshot,
} from "./snapshot.js";

const NOON = Date.parse("2027-01-06T12:00:00Z");
const HOUR = 3_600_000;
const HERE = { lat: 48.3, lon: -5.1 };
const iso = (hours) => new Date(NOON + hours * HOUR).toISOString();
const away = (miles, from = HERE) =>
  destination(from, miles * METRES_PER_NM, 90);
const snapshot = (changes) => ({
  ...HERE,
  fetchedAt: iso(0),
  forBoat: true,
  alertsStatus: "known",
  steps: [],
  alerts: [],
  ...changes,
});

test("Beaufort forces change at the scale's limits", () => {
  const forces = [
    0, 1, 3.4, 3.5, 16, 17, 27.4, 27.5, 33, 34, 47, 48, 63, 64, 120,
  ].map(beaufortForce);
  assert.deepEqual(forces, [0, 1, 1, 2, 4, 5, 6, 7, 7, 8, 9, 10, 11, 12, 12]);
});

test("a snapshot is fresh for 3 hours and 20 NM", () => {
  assert.ok(isFresh(snapshot(), away(19.9), NOON + 3 * HOUR - 1));
  assert.ok(!isFresh(snapshot(), HERE, NOON + 3 * HOUR));
  assert.ok(!isFresh(snapshot(), away(20.1), NOON));
  assert.ok(!isFresh(snapshot(), HERE, NOON - HOUR), "the clock was put back");
  assert.ok(
    isFresh(
      snapshot({ lat: -17, lon: 179.9 }),
      { lat: -17, lon: -179.9 },
      NOON,
    ),
  );
});

test("past steps and expired alerts drop out; the step under way stays", () => {
  const steps = [0, 3, 6].map((hours) => ({ time: iso(hours) }));
  const alerts = [{ expires: iso(4) }, { expires: iso(5) }];
  const { steps: left, alerts: active } = currentPart(
    snapshot({ steps, alerts }),
    NOON + 4 * HOUR,
  );
  assert.deepEqual([left, active], [steps.slice(1), alerts.slice(1)]);
});

test("a phone whose clock is ahead hides no alert that the server lists", () => {
  const alerts = [{ expires: iso(4) }];
  const ahead = snapshot({ fetchedAt: iso(6), alerts });
  assert.deepEqual(currentPart(ahead, NOON + 6 * HOUR).alerts, alerts);
});

test("a chosen point's forecast is never taken for the boat's, and leaves the boat's in place", () => {
  const chosen = snapshot({ ...away(11), forBoat: false });
  assert.ok(!isFresh(chosen, HERE, NOON));
  const cache = withSnapshot([snapshot()], chosen);
  assert.equal(snapshotFor(cache, away(9)), cache[1]);
  assert.equal(snapshotFor(cache, away(70)), cache[0]);
  assert.equal(snapshotFor([], HERE), null);
});

test("a gust counts from a force above the wind", () => {
  const forces = [
    [14, 20],
    [14, 28],
    [19, 28],
    [30, 30],
  ].map(([windKn, gustKn]) => forceToBeware({ windKn, gustKn }));
  assert.deepEqual(forces, [4, 6, 6, 7]);
});

test("an empty list of alerts is up to date only for a quarter of an hour and 2 NM", () => {
  const doubt = (point, minutes) =>
    doubtAboutAlerts(snapshot(), point, NOON + minutes * 60_000);
  assert.deepEqual(
    [
      doubt(away(1.9), 14),
      doubt(HERE, 15),
      doubt(away(2.1), 0),
      doubt(HERE, -60),
      doubt(null, 0),
    ],
    [null, "old", "elsewhere", "old", "noPosition"],
  );
});

test("alerts are looked up again when a bulletin lapses or the look-up failed, and not before", () => {
  const due = (changes, hours) =>
    needsLookUp(snapshot(changes), NOON + hours * HOUR);
  const gale = { alerts: [{ expires: iso(9), nextBulletinAt: iso(2) }] };
  const late = { alerts: [{ expires: iso(-1), openEnded: true }] };
  const failed = { alertsStatus: "unavailable" };
  assert.deepEqual(
    [due({}, 2.9), due(gale, 1.9), due(late, 0.05), due(failed, 0.01)],
    Array(4).fill(false),
  );
  assert.deepEqual(
    [due(gale, 2), due(late, 0.1), due(failed, 0.02)],
    Array(3).fill(true),
  );
});

test("failed look-ups keep a known alert with its date, until one works", () => {
  const gale = { title: "Gale Warning", area: "Off Hatteras" };
  const failed = (hours, alerts = []) =>
    snapshot({
      ...away(3 * hours),
      fetchedAt: iso(hours),
      alertsStatus: "unavailable",
      alerts,
    });
  const cache = [failed(1), failed(2)].reduce(
    (kept, next) => withSnapshot(kept, next),
    [snapshot({ alerts: [gale] })],
  );
  assert.deepEqual(cache[0].alerts, [{ ...gale, lastListedAt: iso(0) }]);
  assert.deepEqual(withSnapshot(cache, failed(3, [gale]))[0].alerts, [gale]);
  assert.deepEqual(withSnapshot(cache, snapshot(away(6)))[0].alerts, []);
  assert.deepEqual(withSnapshot(cache, failed(20))[0].alerts, []);
});

test("a failed look-up does not bring back an alert that has ended", () => {
  const gale = { title: "Gale Warning", expires: iso(4) };
  const shownAfterFailureAt = (hours) => {
    const [latest] = withSnapshot(
      [snapshot({ alerts: [gale] })],
      snapshot({ fetchedAt: iso(hours), alertsStatus: "unavailable" }),
    );
    return currentPart(latest, NOON + hours * HOUR).alerts.length;
  };
  assert.deepEqual([3.9, 4.1, 200].map(shownAfterFailureAt), [1, 0, 0]);
});

test("a chosen point wants its own forecast, and never shows a distant one", () => {
  const chosen = (miles) => ({ ...away(miles), chosen: true });
  assert.ok(isFresh(snapshot(), chosen(0.5), NOON));
  assert.ok(!isFresh(snapshot(), chosen(5), NOON));
  assert.equal(snapshotFor([snapshot()], chosen(25)), null);
});

test("the cache stays small, and always gives the latest snapshot for its place", () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(600), { maxLength: 30, size: "max" }),
      (places) => {
        let cache = [];
        return places.every((miles) => {
          const latest = snapshot(away(miles));
          cache = withSnapshot(cache, latest);
          return cache.length <= 16 && snapshotFor(cache, latest) === latest;
        });
      },
    ),
    { seed: 8, numRuns: 30 },
  );
});

test("force 7 or a gale alert calls for the gale advice", () => {
  const withWind = (windKn) =>
    callsForGaleAdvice(snapshot({ steps: [{ windKn }] }));
  const withAlert = (title) =>
    callsForGaleAdvice(snapshot({ alerts: [{ title }] }));
  assert.deepEqual([27, 28].map(withWind), [false, true]);
  assert.ok(
    [
      "Gale Warning",
      "Gale Watch",
      "Storm Warning",
      "Hurricane Force Wind Warning",
      "Tropical Storm Watch",
    ].every(withAlert),
  );
  assert.ok(
    ![
      "Small Craft Advisory",
      "Winter Storm Warning",
      "Dense Fog Advisory",
    ].some(withAlert),
  );
});
