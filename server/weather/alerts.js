import { setTimeout as delay } from "node:timers/promises";
import { LRUCache } from "lru-cache";
import pThrottle from "p-throttle";
import { requestNoaa } from "./request.js";

// Generous boxes around US waters, as [south, north, west, east]. The agency has the last word.
const US_AREAS = [
  [23, 50, -131, -64], // Mainland and Great Lakes
  [47, 75, 167, 180], // Western Aleutians
  [47, 75, -180, -129], // Alaska
  [15, 32, -180, -151], // Hawaii
  [15, 22, -69, -63], // Puerto Rico and the Virgin Islands
  [10, 24, 141, 150], // Guam and the Marianas
  [-18, -10, -174, -165], // American Samoa
];
const SEVERITIES = ["Extreme", "Severe", "Moderate", "Minor", "Unknown"];
const MARINE_ZONE = /^(A[MN]|GM|P[ZKHMS]|L[SMHCEO]|SL)Z/;
// Two tries and the pause between them end before the app gives up, at 15 s.
const TIMEOUT_MS = 3500;
const RETRY_DELAY_MS = 5000;
const CACHE_MS = 2 * 60_000;
const REQUESTS_PER_SECOND = 10;

/** Whether the US agency may have alerts for a point. */
export const mayBeUsWaters = ({ lat, lon }) =>
  US_AREAS.some(
    ([south, north, west, east]) =>
      lat >= south && lat <= north && lon >= west && lon <= east,
  );

const iso = (time) => new Date(time).toISOString();

// The feed keeps listing alerts that were cancelled or replaced.
const isInForce = ({ status, messageType, urgency }) =>
  status === "Actual" && messageType !== "Cancel" && urgency !== "Past";

const alertFrom = (properties) => ({
  id: properties.id,
  marine:
    properties.geocode?.UGC?.some((zone) => MARINE_ZONE.test(zone)) ?? false,
  title: properties.event.trim(),
  severity: SEVERITIES.includes(properties.severity)
    ? properties.severity
    : "Unknown",
  onset: properties.onset ? iso(properties.onset) : null,
  // The agency's `expires` only says when the next bulletin is due.
  expires: iso(properties.ends ?? properties.expires),
  openEnded: !properties.ends,
  nextBulletinAt: iso(properties.expires ?? properties.ends),
  area: properties.areaDesc ?? null,
  description: properties.description ?? null,
});

const byImportance = (a, b) =>
  b.marine - a.marine ||
  SEVERITIES.indexOf(a.severity) - SEVERITIES.indexOf(b.severity);

/** A client for the National Weather Service's alerts. */
export function createAlertSource({
  alertsUrl,
  userAgent,
  retryDelayMs = RETRY_DELAY_MS,
}) {
  const paced = pThrottle({ limit: REQUESTS_PER_SECOND, interval: 1000 })(
    requestNoaa,
  );

  function ask(point) {
    if (paced.queueSize > REQUESTS_PER_SECOND)
      throw new Error("Too many alert requests are waiting");
    return paced(alertsUrl, `alerts/active?point=${point}&status=actual`, {
      userAgent,
      timeoutMs: TIMEOUT_MS,
      headers: { accept: "application/geo+json" },
    });
  }

  async function fetchMethod(point) {
    let response = await ask(point);
    if (response.status === 429 || response.status >= 500) {
      await response.body?.cancel();
      await delay(retryDelayMs);
      response = await ask(point);
    }
    const body = await response.text();
    if (response.status === 400 && body.includes("out of bounds")) {
      return { covered: false, alerts: [] };
    }
    if (response.status !== 200)
      throw new Error(`The alert service answered ${response.status}`);
    const listed = JSON.parse(body).features.map(
      (feature) => feature.properties,
    );
    return { covered: true, alerts: listed.filter(isInForce).map(alertFrom) };
  }

  const cache = new LRUCache({ max: 1000, ttl: CACHE_MS, fetchMethod });
  const key = ({ lat, lon }) =>
    `${Number(lat.toFixed(4))},${Number(lon.toFixed(4))}`;

  /** The alerts at any of `points`, marine ones first. One failure makes their `status` "unavailable". */
  return async function alertsAt(points) {
    const results = await Promise.allSettled(
      points.map((point) => cache.fetch(key(point))),
    );
    const replies = results.flatMap((result) => result.value ?? []);
    const unique = new Map(
      replies
        .flatMap((reply) => reply.alerts)
        .map((alert) => [alert.id, alert]),
    );
    const alerts = [...unique.values()]
      .sort(byImportance)
      .map(({ id, marine, ...alert }) => alert);

    const failure = results.find((result) => result.status === "rejected");
    if (failure)
      return { status: "unavailable", alerts, error: failure.reason };
    return {
      status: replies.some((reply) => reply.covered) ? "known" : "not_covered",
      alerts,
    };
  };
}
