import { distanceM, METRES_PER_NM } from "../geo.js";
import { mayApply, withKnownAlerts } from "./alerts.js";
import { beaufortForce } from "./beaufort.js";

const HOUR_MS = 3_600_000;
const STEP_MS = 3 * HOUR_MS;
const HORIZON_MS = 48 * HOUR_MS;
const FRESH_FOR_MS = 3 * HOUR_MS;
// A run is published after about 5 hours, and replaced 6 hours later. This allows for one that is missed.
const OLD_RUN_MS = 18 * HOUR_MS;
const BOAT_REACH_M = 20 * METRES_PER_NM;
const SAME_PLACE_M = METRES_PER_NM;
const KEPT_SNAPSHOTS = 16;
const NEAR_GALE = 7;
// The agency's alerts for gale-force wind and worse; not thunderstorms, winter storms or storm surge.
const GALE_TITLE =
  /^(gale|storm|tropical storm|hurricane|hurricane force wind|typhoon|extreme wind|high wind) (warning|watch)$/i;

/** Whether a step belongs in the table: from the one under way to 48 hours ahead. Times are milliseconds. */
export const isInTable = (time, now) =>
  time + STEP_MS > now && time <= now + HORIZON_MS;

/** The alerts of a snapshot or a look-up that have not ended. */
export const currentAlerts = ({ alerts, fetchedAt }, now) =>
  // The server lists no ended alert. If one had seemed so on arrival, the phone's clock is ahead.
  alerts.filter(
    (alert) =>
      mayApply(alert, now) ||
      !mayApply(alert, Date.parse(alert.lastListedAt ?? fetchedAt)),
  );

/** The snapshot without its past steps and ended alerts. */
export const currentPart = (snapshot, now) => ({
  ...snapshot,
  steps: snapshot.steps.filter((step) => Date.parse(step.time) + STEP_MS > now),
  alerts: currentAlerts(snapshot, now),
});

/** Whether a snapshot is three hours old. One from the future, after a change of clock, has no known age and counts as old. */
export function isOld(snapshot, now) {
  const age = now - Date.parse(snapshot.fetchedAt);
  return !(age > -60_000 && age < FRESH_FOR_MS);
}

/** Whether the server had long been without a new run of the model when it gave this snapshot. */
export const isFromOldRun = ({ fetchedAt, modelRunAt }) =>
  Date.parse(fetchedAt) - Date.parse(modelRunAt) > OLD_RUN_MS;

const isNear = (snapshot, point, reachM = BOAT_REACH_M) =>
  distanceM(snapshot, point) <= reachM;

/** Whether a snapshot is that of `point`. The boat keeps its own for 20 NM; one is shared with a `chosen` point only at the same place. */
export const servesPoint = (snapshot, point) =>
  isNear(
    snapshot,
    point,
    snapshot.forBoat && !point.chosen ? BOAT_REACH_M : SAME_PLACE_M,
  );

/** Whether a snapshot's forecast can be shown without asking the server. */
export const isFresh = (snapshot, point, now) =>
  servesPoint(snapshot, point) && !isOld(snapshot, now);

/**
 * The best of a cache kept newest first: the newest snapshot of `point`, else the newest near it.
 * The boat, unlike a chosen point, falls back on the nearest of all. Null if there is none.
 */
export function snapshotFor(cache, point) {
  const nearestFirst = [...cache].sort(
    (a, b) => distanceM(a, point) - distanceM(b, point),
  );
  return (
    cache.find((snapshot) => servesPoint(snapshot, point)) ??
    cache.find((snapshot) => isNear(snapshot, point)) ??
    (point.chosen ? null : (nearestFirst[0] ?? null))
  );
}

/** The cache with `snapshot` first, in place of any for the same place. A failed look-up erases no alert of those `known`. */
export function withSnapshot(cache, snapshot, known = cache) {
  const point = {
    lat: snapshot.lat,
    lon: snapshot.lon,
    chosen: !snapshot.forBoat,
  };
  const earlier = known.find((other) => servesPoint(other, point));
  return [
    withKnownAlerts(snapshot, earlier),
    ...cache.filter((other) => !isNear(other, snapshot, SAME_PLACE_M)),
  ].slice(0, KEPT_SNAPSHOTS);
}

/** The first step of force 7 or more, if any. */
export const firstGaleStep = ({ steps }) =>
  steps.find((step) => beaufortForce(step.windKn) >= NEAR_GALE);

/** Whether the forecast or an alert calls for the gale advice. */
export const callsForGaleAdvice = (snapshot) =>
  firstGaleStep(snapshot) !== undefined ||
  snapshot.alerts.some((alert) => GALE_TITLE.test(alert.title));
