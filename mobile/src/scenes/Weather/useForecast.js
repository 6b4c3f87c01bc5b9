import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useMemo, useState } from "react";

import { doubtAboutAlerts, needsLookUp } from "#core/weather/alerts.js";
import {
  currentAlerts,
  currentPart,
  isFresh,
  isFromOldRun,
  isOld,
  servesPoint,
  snapshotFor,
} from "#core/weather/snapshot.js";
import useNow from "~/hooks/useNow";
import { createRetry } from "~/network/retry";
import { useHealth } from "~/stores/health";
import { useStorageLoaded } from "~/stores/persistence";
import { fetchWeather, knownLookUps, useWeather } from "~/stores/weather";

const TICK_MS = 30_000;
const RETRY = { firstMs: 10_000 };

function whyGreyed(snapshot, point, now, online) {
  if (!point) return "noPosition";
  if (!servesPoint(snapshot, point)) return "far";
  if (isFromOldRun(snapshot)) return "oldRun";
  if (isOld(snapshot, now)) return "old";
  return online ? null : "offline";
}

function problemOf({ code, status }) {
  if (code === "unreachable" || code === "downloading") return code;
  return status === 503 ? "noForecast" : "failed";
}

/**
 * The forecast to show for `point`; with no point, the latest. It is fetched when the cache has no
 * fresh one or `refresh` is called, and tried again until that works or the screen is left.
 * `lookUp` has the alerts, which can be newer than the forecast or come without one.
 * `greyed` says why the table cannot be taken at face value, `alertsDoubt` why the alerts cannot,
 * and `problem` why the last fetch failed.
 */
export default function useForecast(point) {
  const weather = useWeather();
  const { snapshots } = weather;
  const loaded = useStorageLoaded();
  const online = useHealth((state) => state.online);
  const focused = useIsFocused();
  const now = useNow(TICK_MS);
  const [{ loading, problem }, setAttempt] = useState({});
  const [unansweredRefreshes, setUnansweredRefreshes] = useState(0);

  const cached = point ? snapshotFor(snapshots, point) : snapshots[0];
  const current = useMemo(
    () => cached && currentPart(cached, now),
    [cached, now],
  );
  const snapshot = current?.steps.length ? current : null;
  const lookUp =
    knownLookUps(weather).find((known) => point && servesPoint(known, point)) ??
    (snapshot && cached);
  const upToDate =
    snapshot &&
    point &&
    isFresh(snapshot, point, now) &&
    !needsLookUp(lookUp, now);
  const wanted = Boolean(
    loaded && focused && point && (!upToDate || unansweredRefreshes > 0),
  );

  // A fetch can end after the boat has turned out to be elsewhere, as when the first fix replaces yesterday's.
  const cacheOfElsewhere =
    cached && point && !servesPoint(cached, point) && snapshots;

  const attempt = useEffectEvent(async (signal) => {
    setAttempt((last) => ({ ...last, loading: true }));
    try {
      await fetchWeather(point, signal);
      setAttempt({});
      setUnansweredRefreshes(0);
    } catch (error) {
      if (!signal.aborted) setAttempt({ problem: problemOf(error) });
      throw error;
    }
  });
  useEffect(() => {
    if (!wanted) return;
    const attempts = createRetry(
      "fetching the forecast",
      (signal) => attempt(signal),
      RETRY,
    );
    attempts.start();
    return attempts.stop;
  }, [wanted, unansweredRefreshes, online, cacheOfElsewhere]);

  return {
    snapshot,
    lookUp: lookUp && { ...lookUp, alerts: currentAlerts(lookUp, now) },
    greyed: cached && whyGreyed(cached, point, now, online),
    alertsDoubt: lookUp && doubtAboutAlerts(lookUp, point, now),
    now,
    loading: wanted && Boolean(loading),
    problem: wanted ? problem : null,
    refresh: () => setUnansweredRefreshes((count) => count + 1),
  };
}
