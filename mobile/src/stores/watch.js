import { create } from "zustand";
import { persist } from "zustand/middleware";

import { USUAL_RADIUS_M } from "#core/watch/anchor.js";
import { STORAGE_KEYS } from "~/storage/keys";

import { isText, onPhone } from "./persistence";
import { readBoat } from "./position";

const isAnchor = ({ lat, lon, radiusM }) =>
  radiusM > 0 &&
  (lat === null || (Number.isFinite(lat) && Number.isFinite(lon)));

/**
 * The watch, which app/wiring/watch.js runs.
 * - `anchor` is `{ lat, lon, radiusM, simulated?, mayBeUp? }`; its `lat` is null until there is a good fix.
 *   It `mayBeUp` if it was down before the case said that the boat is towed or adrift.
 * - `alarm` is the one that is sounding (core/watch/alarms.js). These two outlive a restart.
 * - `report` is what the watch says (core/watch/report.js), or null while it is off.
 * - `swing` is the boat's track at anchor, and `shoreMissing` says that the phone has no shore here.
 * - `openCase` is what followCase was told, `viewing` whether the watch's screen is in front,
 *   and `demo` whether a drift is being simulated.
 */
export const useWatch = create(
  persist(
    () => ({
      anchor: null,
      alarm: null,
      report: null,
      swing: [],
      shoreMissing: false,
      openCase: null,
      viewing: false,
      demo: false,
    }),
    onPhone(
      STORAGE_KEYS.watch,
      { anchor: isAnchor, alarm: isText },
      {
        // An anchor dropped before storage has loaded is the newer one, and a simulation ends with its run.
        merge: (stored, current) =>
          current.anchor || !stored.anchor || stored.anchor.simulated
            ? current
            : { ...current, ...stored },
      },
    ),
  ),
);

/** What a case tells the watch's rule. */
export const toldBy = (openCase) => ({
  underTow: Boolean(openCase?.underTow),
  adrift: openCase?.situation === "drifting",
});

/** Whether the anchor may be up, now that the case has gone from `before` to `openCase`. */
function mayBeUp(anchor, openCase, before) {
  const now = toldBy(openCase);
  // A case that has just opened, or been read from storage, has changed nothing.
  const earlier = toldBy(before ?? openCase);
  const changed = Object.keys(now).filter((key) => now[key] !== earlier[key]);
  if (changed.length > 0) return changed.some((key) => now[key]);
  return Boolean(anchor.mayBeUp) && (now.underTow || now.adrift);
}

/** Watches the drift for a case: `{ underTow, situation }` while it is open, then null. */
export function followCase(openCase) {
  const { anchor, openCase: before } = useWatch.getState();
  const isUp = anchor && mayBeUp(anchor, openCase, before);
  const isNews = anchor && isUp !== Boolean(anchor.mayBeUp);
  useWatch.setState({
    openCase,
    ...(isNews && { anchor: { ...anchor, mayBeUp: isUp } }),
  });
}

/** The anchor at a fix. A position that is old or rough cannot place it, so it waits for a better one. */
export function anchorAt({ fix, trust }, radiusM) {
  if (!trust.known || trust.old || trust.rough)
    return { lat: null, lon: null, radiusM };
  const { lat, lon, simulated } = fix;
  return { lat, lon, radiusM, simulated };
}

/** Starts the anchor watch where the boat is, unless it is on already. */
export function dropAnchor() {
  if (useWatch.getState().anchor) return;
  const anchor = anchorAt(readBoat(), USUAL_RADIUS_M);
  useWatch.setState({ anchor, alarm: null, swing: [] });
}

/** Changes the anchor's `radiusM`, or its `lat` and `lon`. An anchor that the crew move is down. */
export const changeAnchor = (change) =>
  void useWatch.setState(({ anchor }) => ({
    anchor: anchor && {
      ...anchor,
      ...change,
      ...("lat" in change && { mayBeUp: false }),
    },
  }));

export const endAnchorWatch = () =>
  void useWatch.setState({ anchor: null, alarm: null, swing: [] });

export const answerAlarm = () => void useWatch.setState({ alarm: null });
