import { destination, METRES_PER_NM } from "#core/geo.js";
import { mayApply } from "#core/weather/alerts.js";
import { createAlertSource, mayBeUsWaters } from "./alerts.js";
import { createCycleKeeper } from "./cycleKeeper.js";
import { openWaterNear, stepsAt } from "./forecast.js";

const NOT_COVERED = { status: "not_covered", alerts: [] };
const REASONS = {
  downloading:
    "NOAA's forecast is being downloaded. Try again in a few minutes.",
  absent: "NOAA has not published a complete forecast.",
  limited: "NOAA is limiting this server's requests.",
  unreachable: "NOAA's server cannot be reached.",
  bad: "NOAA's latest forecast could not be read or stored.",
};

/** There is no forecast to give. `reason` is a key of `REASONS`, and `lookUp` holds the alerts. */
export class NoForecastError extends Error {
  constructor(reason, lookUp) {
    super(`No forecast is available: ${REASONS[reason]}`);
    this.reason = reason;
    this.lookUp = lookUp;
  }
}

// To about a mile, so that the boats of one harbour share the agency's answers.
const shared = (degrees) => Math.round(degrees * 50) / 50;

// A berth often counts as land, where the agency lists no marine alert: ask for the water too.
// The wave model cannot say where that is, as it leaves out lakes, bays and small islands.
function alertPoints(cycle, point) {
  const centre = { lat: shared(point.lat), lon: shared(point.lon) };
  const around = [0, 90, 180, 270].map((bearing) =>
    destination(centre, 2 * METRES_PER_NM, bearing),
  );
  const nearest = cycle && openWaterNear(cycle, point);
  return [point, ...around, nearest].filter(Boolean);
}

/**
 * The weather module, which needs no database and no web framework: it keeps NOAA's forecast
 * in `folder` and answers from that copy. It calls NOAA only after `start` or a first `snapshot`.
 */
export function createWeather({ folder, source, log, now = Date.now }) {
  const keeper = createCycleKeeper({ folder, source, log, now });
  const alertsAt = createAlertSource(source);

  async function snapshot(point) {
    keeper.start();
    const time = now();
    const { cycle, fault } = keeper.state();
    const steps = cycle ? stepsAt(cycle, point, time) : [];

    const { status, alerts, error } = mayBeUsWaters(point)
      ? await alertsAt(alertPoints(cycle, point))
      : NOT_COVERED;
    if (error) log.warn(`Weather alerts are unavailable: ${error.message}`);
    const lookUp = {
      lat: point.lat,
      lon: point.lon,
      fetchedAt: new Date(time).toISOString(),
      alertsStatus: status,
      alerts: alerts.filter((alert) => mayApply(alert, time)),
    };
    if (steps.length === 0)
      throw new NoForecastError(fault?.reason ?? "downloading", lookUp);
    return {
      ...lookUp,
      modelRunAt: cycle.times[0].text,
      source: status === "not_covered" ? "global" : "us",
      steps,
    };
  }

  return {
    snapshot,
    start: keeper.start,
    refresh: keeper.refresh,
    close: keeper.close,
  };
}
