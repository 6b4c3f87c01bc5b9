// What a snapshot's alerts are still worth as time passes. Times are milliseconds.
import { distanceM, METRES_PER_NM } from "../geo.js";

const MINUTE_MS = 60_000;
// A squall warning is issued minutes ahead, for a zone a few miles wide.
const RECENT_MS = 15 * MINUTE_MS;
const SAME_WATERS_M = 2 * METRES_PER_NM;
// The least time between two look-ups that nobody asked for.
const AGAIN_AFTER_MS = { failure: MINUTE_MS, lapse: 5 * MINUTE_MS };

/** Whether an alert may still apply. One with no end time does until a look-up no longer lists it. */
export const mayApply = (alert, now) =>
  alert.openEnded === true || Date.parse(alert.expires) > now;

/** When an alert ends or its next bulletin is due, whichever is first. */
const lapseOf = ({ expires, nextBulletinAt = expires }) =>
  Math.min(Date.parse(expires), Date.parse(nextBulletinAt));

/** Whether the alerts must be looked up again: the last look-up failed, or a bulletin has lapsed since. */
export function needsLookUp({ alerts, alertsStatus, fetchedAt }, now) {
  const fetched = Date.parse(fetchedAt);
  if (alertsStatus === "unavailable")
    return now >= fetched + AGAIN_AFTER_MS.failure;
  return alerts.some((alert) => {
    const lapse = lapseOf(alert);
    // The agency is sometimes late, and goes on listing a bulletin that has lapsed.
    return now >= (lapse > fetched ? lapse : fetched + AGAIN_AFTER_MS.lapse);
  });
}

/**
 * Why the list of alerts may lack one that is in force at `point`, or null if it is up to date:
 * "not_covered" or "unavailable" (its `alertsStatus`), "noPosition", "elsewhere", or "old".
 */
export function doubtAboutAlerts(snapshot, point, now) {
  if (snapshot.alertsStatus !== "known") return snapshot.alertsStatus;
  if (!point) return "noPosition";
  if (distanceM(snapshot, point) > SAME_WATERS_M) return "elsewhere";
  const ageMs = now - Date.parse(snapshot.fetchedAt);
  const recent = Math.abs(ageMs) < RECENT_MS && !needsLookUp(snapshot, now);
  return recent ? null : "old";
}

/** The snapshot, and if its look-up failed, the alerts that were known before, each with the time when it was `lastListedAt`. */
export function withKnownAlerts(snapshot, earlier) {
  if (snapshot.alertsStatus !== "unavailable" || !earlier) return snapshot;
  const isListed = ({ title, area }) =>
    snapshot.alerts.some(
      (alert) => alert.title === title && alert.area === area,
    );
  const known = earlier.alerts
    .filter((alert) => !isListed(alert))
    .map((alert) => ({ lastListedAt: earlier.fetchedAt, ...alert }));
  return { ...snapshot, alerts: [...known, ...snapshot.alerts] };
}
