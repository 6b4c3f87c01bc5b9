import { findProblems } from "#core/validation.js";
import { snapshotSchema } from "#core/weather/schemas.js";
import { withSnapshot } from "#core/weather/snapshot.js";
import { http } from "~/network/http";
import { STORAGE_KEYS } from "~/storage/keys";

import createStoredStore from "./createStoredStore";

const isSnapshot = (value) => findProblems(snapshotSchema, value).length === 0;

/** The forecasts fetched lately, newest first. */
export const useWeather = createStoredStore({
  key: STORAGE_KEYS.weather,
  initial: { snapshots: [] },
  isSound: ({ snapshots }) => snapshots.every(isSnapshot),
});

function problemOf({ response }) {
  if (!response) return "unreachable";
  if (response.status !== 503 || !response.data?.code) return "failed";
  return response.data.code === "downloading" ? "downloading" : "noForecast";
}

/** Fetches and keeps the forecast at a point. Answers null, or "unreachable", "downloading", "noForecast" or "failed". */
export async function fetchWeather({ lat, lon }) {
  try {
    const { data } = await http.get("/weather", {
      params: { lat: lat.toFixed(5), lon: lon.toFixed(5) },
    });
    // A marina's Wi-Fi answers everything with its own sign-in page.
    if (!isSnapshot(data)) return "failed";
    // Its age is measured on the phone's clock, so that clock must date it.
    const snapshot = { ...data, fetchedAt: new Date().toISOString() };
    useWeather.setState(({ snapshots }) => ({
      snapshots: withSnapshot(snapshots, snapshot),
    }));
    return null;
  } catch (error) {
    return problemOf(error);
  }
}
