import { SCENARIOS, toReading } from "#core/position/voyage.js";
import { onFrontChange, onReturn } from "~/device/appState";
import { atNextSecond, every } from "~/device/timers";
import { watchPosition } from "~/location/watch";
import { useLastFix } from "~/stores/lastFix";
import { checkLocationAccess } from "~/stores/locationAccess";
import { useMob } from "~/stores/mob";
import { whenStorageLoaded } from "~/stores/persistence";
import {
  receiveReading,
  receiveSimulatedReading,
  refreshAge,
  restoreFix,
  usePosition,
} from "~/stores/position";
import whileState from "~/stores/whileState";

import wireTracking from "./tracking";

const RECHECK_ACCESS_MS = 2000;
const SAVE_FIX_MS = 30_000;

function simulate() {
  const boatAt = SCENARIOS[usePosition.getState().simulating]();
  function step() {
    const boat = boatAt(Date.now(), useMob.getState().active);
    receiveSimulatedReading(toReading(boat, Date.now()));
  }
  step();
  return every(1000, step);
}

function keepAge() {
  let stopTick;
  const stop = usePosition.subscribe(({ fix, ageMs }, before) => {
    if (fix === before.fix && ageMs === before.ageMs) return;
    stopTick?.();
    if (ageMs != null) stopTick = atNextSecond(ageMs, refreshAge);
  });
  return [stop, () => stopTick?.()];
}

function keepLastFix() {
  let savedAt = -Infinity;
  function save() {
    refreshAge();
    const { fix, ageMs, simulating, sample } = usePosition.getState();
    if (sample && !simulating)
      useLastFix.setState({ saved: { fix, savedAt: Date.now() - ageMs } });
  }
  whenStorageLoaded().then(() => {
    const { saved } = useLastFix.getState();
    if (saved) restoreFix(saved);
  });
  return [
    usePosition.subscribe(({ fix, sample }) => {
      // A fix without a sample is the last one of an earlier run.
      if (!sample || fix.receivedAt - savedAt < SAVE_FIX_MS) return;
      savedAt = fix.receivedAt;
      save();
    }),
    onFrontChange((inFront) => inFront || save()),
  ];
}

export default function wirePosition() {
  checkLocationAccess();
  return [
    ...keepAge(),
    ...keepLastFix(),
    ...wireTracking(),
    onReturn(refreshAge),
    onReturn(checkLocationAccess),
    ...["granted", "approximate"].map((allowed) =>
      whileState(
        usePosition,
        ({ access }) => access === allowed,
        () => watchPosition(receiveReading),
      ),
    ),
    // Location can be switched on or off from the system's panel without the app leaving the front.
    whileState(
      usePosition,
      ({ access, fix, stale }) => access !== "granted" || !fix || stale,
      () => every(RECHECK_ACCESS_MS, checkLocationAccess),
    ),
    whileState(usePosition, ({ simulating }) => simulating, simulate),
  ];
}
