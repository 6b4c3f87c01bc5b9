import { create } from "zustand";
import { persist } from "zustand/middleware";

import { findProblems } from "#core/validation.js";
import { lookUpSchema, snapshotSchema } from "#core/weather/schemas.js";
import { withSnapshot } from "#core/weather/snapshot.js";
import { callServer } from "~/network/client";
import { STORAGE_KEYS } from "~/storage/keys";

import { onPhone } from "./persistence";

const isSnapshot = (value) => findProblems(snapshotSchema, value).length === 0;
const isLookUp = (value) => findProblems(lookUpSchema, value).length === 0;

/**
 * What was fetched lately, newest first: the forecasts as `snapshots`, and as `lookUps` the alerts of
 * every reply, with or without a forecast. Each is `forBoat` if it was fetched at the boat.
 */
export const useWeather = create(
  persist(
    () => ({ snapshots: [], lookUps: [] }),
    onPhone(STORAGE_KEYS.weather, {
      snapshots: [isSnapshot],
      lookUps: [isLookUp],
    }),
  ),
);

/** All that is known of alerts, best first. A forecast can outlast the record of its look-up. */
export const knownLookUps = ({ lookUps, snapshots }) => [
  ...lookUps,
  ...snapshots,
];

function keep(reply, forBoat) {
  const { lat, lon, alertsStatus, alerts, steps } = reply;
  // Its age is measured on the phone's clock, so that clock must date it.
  const fetchedAt = new Date().toISOString();
  const lookUp = { lat, lon, alertsStatus, alerts, fetchedAt, forBoat };
  useWeather.setState((state) => {
    const known = knownLookUps(state);
    return {
      lookUps: withSnapshot(state.lookUps, lookUp, known),
      snapshots: steps
        ? withSnapshot(state.snapshots, { ...reply, ...lookUp }, known)
        : state.snapshots,
    };
  });
}

/** Fetches and keeps the forecast at the boat, or at a `chosen` point. It rejects as `callServer` does, but keeps the alerts that come with a refusal. */
export async function fetchWeather({ lat, lon, chosen }, signal) {
  try {
    const { data } = await callServer({
      url: "/weather",
      params: { lat: lat.toFixed(5), lon: lon.toFixed(5) },
      accepts: isSnapshot,
      signal,
    });
    keep(data, !chosen);
  } catch (error) {
    if (isLookUp(error)) keep(error, !chosen);
    throw error;
  }
}
