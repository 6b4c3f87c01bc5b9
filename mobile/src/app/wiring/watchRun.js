import { shallow } from "zustand/shallow";

import { distanceM } from "#core/geo.js";
import { extendTrack } from "#core/position/track.js";
import { nextAlarm, NOTHING_SOUNDED } from "#core/watch/alarms.js";
import { isDragging } from "#core/watch/anchor.js";
import { lookoutM } from "#core/watch/shoreWarning.js";
import { reportOf, startWatch, watchFix } from "#core/watch/watch.js";
import { readBattery } from "~/device/battery";
import { steadyNow } from "~/device/clock";
import reportError from "~/device/reportError";
import { readBoat, usePosition } from "~/stores/position";
import { loadShoreNear } from "~/stores/shore";
import { everySecond } from "~/stores/tracking";
import { anchorAt, endAnchorWatch, toldBy, useWatch } from "~/stores/watch";

const READ_BATTERY_MS = 60_000;
const RETRY_SHORE_MS = 5000;
// So much more shore than is needed is loaded, to last while the boat drifts.
const SPARE_SHORE_M = 2000;
const SWING_STEP_M = 4;

/** Keeps the shore loaded as far as a drift could carry the boat. The returned function gives what there is. */
function createShoreKeeper() {
  let shore = null;
  let askedAt = -Infinity;
  return (fix, driftMs = 0) => {
    const neededM = lookoutM(driftMs);
    const covers =
      shore && distanceM(shore.centre, fix) + neededM <= shore.radiusM;
    if (covers) askedAt = -Infinity;
    else if (steadyNow() - askedAt > RETRY_SHORE_MS) {
      askedAt = steadyNow();
      loadShoreNear(fix, neededM + SPARE_SHORE_M).then(
        (loaded) => {
          shore = loaded ?? shore;
          useWatch.setState({ shoreMissing: !loaded });
        },
        (error) => reportError("loading the shore for the watch", error),
      );
    }
    return shore;
  };
}

/** Feeds the watch's rule with fixes and the time, and puts what it says in the store. Returns the function that stops it. */
export function runWatch() {
  const shoreFor = createShoreKeeper();
  let watch;
  let sounded;
  let battery = null;
  let batteryReadAt = -Infinity;

  function publish() {
    const state = useWatch.getState();
    const { anchor, openCase, demo } = state;
    const now = steadyNow();
    const hasDragged = state.alarm === "dragging";
    const report = reportOf(watch, now, { anchor, hasDragged });
    let alarm = null;
    // Someone who is only looking at the screen, perhaps motoring in to anchor, needs no siren.
    if (anchor || openCase || demo)
      ({ alarm, sounded } = nextAlarm(
        { alarm: state.alarm, sounded },
        {
          report,
          now,
          atAnchor: Boolean(anchor),
          blindMs: now - watch.fixAt,
          battery,
        },
      ));
    if (alarm !== state.alarm || !shallow(report, state.report))
      useWatch.setState({ report, alarm });
  }

  function takeFix() {
    const boat = readBoat();
    const { fix, trust } = boat;
    const { anchor, alarm, openCase, swing } = useWatch.getState();
    if (!fix || trust.old || trust.rough) return publish();
    if (anchor?.lat === null)
      return useWatch.setState({
        anchor: { ...anchor, ...anchorAt(boat, anchor.radiusM) },
      });
    // A simulation says nothing of a real anchor.
    if (anchor && anchor.simulated !== fix.simulated) return publish();

    const shore = !anchor && shoreFor(fix, watch.drift.driftMs);
    watch = watchFix(watch, fix, { anchor, shore, ...toldBy(openCase) });

    // Neither the case's word nor the boat's leaving ends an anchor watch alone. Together, they mean that the anchor is up.
    if (anchor?.mayBeUp && isDragging(watch.swing) && !alarm)
      return endAnchorWatch();

    // A lone fix beyond the radius is not drawn, as it is not believed.
    if (anchor && watch.swing.outside !== 1) {
      const longer = extendTrack(swing, fix, SWING_STEP_M);
      if (longer !== swing) useWatch.setState({ swing: longer });
    }
    publish();
  }

  function startAfresh() {
    watch = startWatch(steadyNow());
    sounded = NOTHING_SOUNDED;
    const { anchor, openCase } = useWatch.getState();
    // The last half minute of fixes is known already, so the first warning need not wait for another.
    if (!anchor)
      for (const fix of usePosition.getState().recent.slice(0, -1))
        watch = watchFix(watch, fix, toldBy(openCase));
    takeFix();
  }

  function tick() {
    if (
      useWatch.getState().anchor &&
      steadyNow() - batteryReadAt > READ_BATTERY_MS
    ) {
      batteryReadAt = steadyNow();
      readBattery().then((read) => (battery = read));
    }
    publish();
  }

  const stops = [
    everySecond(tick),
    usePosition.subscribe(({ fix, simulating }, before) => {
      const { anchor } = useWatch.getState();
      if (simulating !== before.simulating && !anchor) startAfresh();
      else if (fix !== before.fix) takeFix();
    }),
    useWatch.subscribe(({ anchor, alarm }, before) => {
      const isSetOrLifted = Boolean(anchor) !== Boolean(before.anchor);
      if (isSetOrLifted) startAfresh();
      else if (anchor !== before.anchor) takeFix();
      else if (before.alarm && !alarm) publish();
    }),
  ];
  startAfresh();
  return () => {
    stops.forEach((stop) => stop());
    useWatch.setState({ report: null, alarm: null });
  };
}
