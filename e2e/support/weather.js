import { eventually } from "../../server/testing/eventually.js";

/** Has the stand-in download a whole cycle from its NOAA, as the first request for weather does. */
export const loadForecast = (standIn) =>
  eventually(
    async () =>
      (await standIn.call("GET", "/weather?lat=0&lon=0")).status === 200,
  );
