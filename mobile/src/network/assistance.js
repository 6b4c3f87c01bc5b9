import axiosRetry, { exponentialDelay } from "axios-retry";

import { TEXT_AFTER_MS } from "#core/assistance/progress.js";

import { http } from "./http";

// Only calls that ask for it are repeated.
axiosRetry(http, { retries: 0 });

const PATHS = { request: "/assistance", call: "/assistance/calls" };
// Long enough for a link that never answers within the first burst.
const PATIENT_MS = 30_000;

// A proxy's or a harbour Wi-Fi's own error page says nothing about our request.
const serverSaid = (status) => (error) =>
  error.response?.status === status && Boolean(error.response.data?.message);

/** Whether the server found the request invalid, so that repeating it is useless. */
export const isRefusal = serverSaid(400);
/** Whether the server holds no such entry from this phone. */
export const isUnknown = serverSaid(404);

// The time-out covers the attempts and the pauses between them together.
const BURST = {
  timeout: TEXT_AFTER_MS,
  "axios-retry": {
    retries: 6,
    retryDelay: (count, error) => exponentialDelay(count, error, 150),
    retryCondition: (error) =>
      !isRefusal(error) && !error.config.signal.aborted,
  },
};

async function statusFrom(id, config) {
  const { data } = await http.request({ method: "post", ...config });
  // A Wi-Fi sign-in page answers 200 to anything.
  if (data?.id !== id) throw new Error("The answer is not the desk's");
  return data;
}

/** Posts a request or a call notice, and answers its status. A `burst` repeats quickly for 15 s. */
export const postEntry = (kind, body, { signal, burst }) =>
  statusFrom(body.id, {
    url: PATHS[kind],
    data: body,
    signal,
    ...(burst ? BURST : { timeout: PATIENT_MS }),
  });

export const getStatus = (id, { signal }) =>
  statusFrom(id, { method: "get", url: `/assistance/${id}`, signal });

export const postPosition = (id, data, { signal }) =>
  statusFrom(id, { url: `/assistance/${id}/positions`, data, signal });

export const postCancel = (id, { signal }) =>
  statusFrom(id, { url: `/assistance/${id}/cancel`, data: {}, signal });
