import { Platform } from "react-native";
import { create } from "zustand";

import {
  acceptReading,
  fixAgeMs,
  isStale,
  NO_POSITION,
  reviveFix,
} from "#core/position/pipeline.js";
import { extendTrack } from "#core/position/track.js";
import { trustOf } from "#core/position/trust.js";
import { build } from "~/device/build";
import { steadyNow } from "~/device/clock";

const NOWHERE = { ...NO_POSITION, track: [], ageMs: null, stale: false };

/**
 * `fix` is the position to show, with its `ageMs` and whether it is `stale`.
 * `access` is what the system allows (see permissions/location), null until read.
 * While `simulating` names a scenario, `real` keeps the state from before it.
 */
export const usePosition = create(() => ({
  ...NOWHERE,
  access: null,
  simulating: false,
  real: null,
}));

const aged = (fix, steady) => ({
  ageMs: fixAgeMs(fix, steady),
  stale: isStale(fix, steady),
});

export const selectTrust = ({ fix, ageMs }) => trustOf(fix, { ageMs });

/** The boat's position at this moment, outside a screen: `{ fix, trust }`. */
export function readBoat() {
  const { fix } = usePosition.getState();
  const ageMs = fix ? fixAgeMs(fix, steadyNow()) : 0;
  return { fix, trust: trustOf(fix, { ageMs }) };
}

function accept(reading) {
  const state = usePosition.getState();
  const now = { wall: Date.now(), steady: steadyNow(), platform: Platform.OS };
  const next = acceptReading(state, reading, now);
  if (next === state) return;
  const track =
    next.fix === state.fix ? state.track : extendTrack(state.track, next.fix);
  usePosition.setState({ ...next, ...aged(next.fix, now.steady), track });
}

/** Takes a reading from the phone's GPS, in the foreground or the background. */
export function receiveReading(reading) {
  if (!usePosition.getState().simulating) accept(reading);
}

export function receiveSimulatedReading(reading) {
  if (usePosition.getState().simulating)
    accept({ ...reading, simulated: true });
}

/** Brings `ageMs` and `stale` up to date. */
export function refreshAge() {
  const { fix } = usePosition.getState();
  if (fix) usePosition.setState(aged(fix, steadyNow()));
}

/** Shows the fix of an earlier run, as old, unless this run has one already. */
export function restoreFix(saved) {
  const { fix, simulating } = usePosition.getState();
  if (fix || simulating) return;
  const steady = steadyNow();
  const revived = reviveFix(saved, { wall: Date.now(), steady });
  usePosition.setState({ fix: revived, ...aged(revived, steady) });
}

export const setAccess = (access) => usePosition.setState({ access });

/**
 * Starts the simulation of a scenario of core/position/voyage.js, which only a demo has, or stops
 * it with `false`. Real and simulated fixes never mix: the real ones wait until it stops.
 */
export function setSimulating(scenario) {
  const state = usePosition.getState();
  if (!build.demo || !(scenario || state.simulating)) return;
  const real = state.real ?? state;
  if (scenario)
    return usePosition.setState({ ...NOWHERE, simulating: scenario, real });
  usePosition.setState({
    ...real,
    ...(real.fix && aged(real.fix, steadyNow())),
    access: state.access,
  });
}
