import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";

import {
  currentPart,
  isFresh,
  isNear,
  isOld,
  snapshotFor,
} from "#core/weather/snapshot.js";
import useNow from "~/hooks/useNow";
import { useHealth } from "~/stores/health";
import { fetchWeather, useWeather } from "~/stores/weather";

// Also how often a forecast that could not be fetched is asked for again.
const TICK_MS = 30_000;

function whyGreyed(snapshot, point, now, online) {
  if (!point) return "noPosition";
  if (!isNear(snapshot, point)) return "far";
  if (isOld(snapshot, now)) return "old";
  if (!isFresh(snapshot, point, now)) return "far";
  return online ? null : "offline";
}

/**
 * The forecast to show for `point`, fetched when the cache has no fresh one; with no point, the
 * latest. `greyed` says why it cannot be taken at face value, `problem` why the last fetch failed.
 */
export default function useForecast(point) {
  const { snapshots, loaded } = useWeather();
  const online = useHealth((state) => state.online);
  const focused = useIsFocused();
  const now = useNow(TICK_MS);
  const [{ loading, problem }, setAttempt] = useState({});
  const asking = useRef(false);

  const cached = point ? snapshotFor(snapshots, point, now) : snapshots[0];
  const wanted = Boolean(
    loaded && focused && point && !(cached && isFresh(cached, point, now)),
  );

  async function refresh() {
    if (asking.current || !point) return;
    asking.current = true;
    setAttempt((last) => ({ ...last, loading: true }));
    const result = await fetchWeather(point);
    setAttempt({ problem: result });
    asking.current = false;
  }

  const fetchIfWanted = useEffectEvent(() => wanted && refresh());
  useEffect(() => void fetchIfWanted(), [wanted, now, online]);

  const snapshot = useMemo(
    () => cached && currentPart(cached, now),
    [cached, now],
  );
  return {
    snapshot: snapshot?.steps.length ? snapshot : null,
    greyed: cached && whyGreyed(cached, point, now, online),
    now,
    loading: Boolean(loading) || !loaded,
    problem,
    refresh,
  };
}
