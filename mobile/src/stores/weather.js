import { create } from "zustand";
import { persist } from "zustand/middleware";

import { findProblems } from "#core/validation.js";
import { snapshotSchema } from "#core/weather/schemas.js";
import { withSnapshot } from "#core/weather/snapshot.js";
import { callServer } from "~/network/client";
import { STORAGE_KEYS } from "~/storage/keys";

import { onPhone } from "./persistence";

const isSnapshot = (value) => findProblems(snapshotSchema, value).length === 0;

/** The forecasts fetched lately, newest first. Each is a `snapshotSchema`, and `forBoat` if it was fetched at the boat. */
export const useWeather = create(
  persist(
    () => ({ snapshots: [] }),
    onPhone(STORAGE_KEYS.weather, { snapshots: [isSnapshot] }),
  ),
);

/** Fetches and keeps the forecast at the boat, or at a `chosen` point. It rejects as `callServer` does. */
export async function fetchWeather({ lat, lon, chosen }, signal) {
  const { data } = await callServer({
    url: "/weather",
    params: { lat: lat.toFixed(5), lon: lon.toFixed(5) },
    accepts: isSnapshot,
    signal,
  });
  // Its age is measured on the phone's clock, so that clock must date it.
  const snapshot = {
    ...data,
    fetchedAt: new Date().toISOString(),
    forBoat: !chosen,
  };
  useWeather.setState(({ snapshots }) => ({
    snapshots: withSnapshot(snapshots, snapshot),
  }));
}
