import { create } from "zustand";

import {
  parseTrack,
  recentTrail,
  trackLine,
  trackPoint,
} from "#core/mob/track.js";
import reportError from "~/device/reportError";
import { appendTrack, readTrack } from "~/storage/trackFiles";

/** The end of the track of the event `id`, for the plot. The whole track is in its file. */
export const useMobTrail = create(() => ({ id: null, points: [] }));

/** An event's whole track. */
export const loadTrack = async (id) => parseTrack(await readTrack(id));

/** Starts the trail of an event, with whatever it recorded before a restart or a pause. */
export async function openTrail(id) {
  useMobTrail.setState({ id, points: [] });
  const stored = await loadTrack(id).catch((error) => {
    reportError("reading a track", error);
    return [];
  });
  useMobTrail.setState((trail) => {
    if (trail.id !== id || stored.length === 0) return trail;
    const newer = trail.points.filter(
      ({ elapsedMs }) => elapsedMs > stored.at(-1).elapsedMs,
    );
    return { points: recentTrail([...stored, ...newer]) };
  });
}

/** Adds a fix to the event's track. A file that cannot be written stops nothing else. */
export function extendTrail(event, fix) {
  const { points } = useMobTrail.getState();
  const point = trackPoint(event, points.at(-1), fix);
  if (!point) return;
  appendTrack(event.id, trackLine(point)).catch((error) =>
    reportError("writing a track", error),
  );
  useMobTrail.setState({ points: recentTrail([...points, point]) });
}
