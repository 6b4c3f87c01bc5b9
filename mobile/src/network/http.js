import axios from "axios";

import { build } from "~/device/build";

import { credentials, refusals } from "./credentials";

/** The one client for our server. Every call carries the installation's secret and the session's token. */
export const http = axios.create({ baseURL: build.serverUrl, timeout: 15_000 });

http.interceptors.request.use(async (config) => {
  const { installation, token, demo } = await credentials();
  config.headers.set(
    {
      "X-Installation": installation,
      // A real server refuses a demo, so a simulated position never reaches a real desk.
      "X-Demo": demo && "1",
      Authorization: token ? `Bearer ${token}` : false,
    },
    true,
  );
  return config;
});

http.interceptors.response.use(undefined, (error) => {
  const bearer = error.config?.headers?.Authorization;
  if (error.response?.status === 401 && bearer)
    refusals.emit(bearer.replace("Bearer ", ""));
  throw error;
});
