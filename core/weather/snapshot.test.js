import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { destination, METRES_PER_NM } from "../geo.js";
import { beaufortForce } from "./beaufort.js";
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

test("looking at another place keeps the boat's forecast", () => {
  const cache = withSnapshot([snapshot()], snapshot(away(15)));
  assert.equal(snapshotFor(cache, away(5), NOON), cache[1]);
  assert.equal(snapshotFor(cache, away(70), NOON), cache[0]);
  assert.equal(snapshotFor([], HERE, NOON), null);
});

test("a chosen point wants its own forecast, and never shows a distant one", () => {
  const chosen = (miles) => ({ ...away(miles), chosen: true });
  assert.ok(isFresh(snapshot(), chosen(0.5), NOON));
  assert.ok(!isFresh(snapshot(), chosen(5), NOON));
  assert.equal(snapshotFor([snapshot()], chosen(25), NOON), null);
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
          return (
            cache.length <= 16 && snapshotFor(cache, latest, NOON) === latest
          );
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
