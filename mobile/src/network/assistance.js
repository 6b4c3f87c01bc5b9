import axiosRetry, { exponentialDelay } from "axios-retry";

import { TEXT_AFTER_MS } from "#core/assistance/boater/progress.js";

import { callServer } from "./client";
import { http } from "./http";

// Only calls that ask for it are repeated.
axiosRetry(http, { retries: 0 });

// Long enough for a link that never answers within the first burst.
const PATIENT = { timeout: 30_000 };

// The time-out covers the attempts and the pauses between them together.
const BURST = {
  timeout: TEXT_AFTER_MS,
  "axios-retry": {
    retries: 6,
    retryDelay: (count, error) => exponentialDelay(count, error, 150),
    retryCondition: ({ config, response }) =>
      response?.status !== 400 && !config.signal.aborted,
  },
};

async function postForHelp(config) {
  const { data } = await callServer({
    method: "post",
    priority: "help",
    ...config,
  });
  return data;
}

/** Posts a whole case, and resolves to the desk's view of it. A `burst` repeats quickly for 15 s. */
export const postCase = (post, { signal, burst }) =>
  postForHelp({
    ...post,
    ...(burst ? BURST : PATIENT),
    signal,
    accepts: ({ id }) => id === post.data.id,
  });

/** Posts a position report, and resolves to `{ revision }`, or to `{}` if the desk knows no such case. */
export const postReport = (id, data) =>
  postForHelp({
    url: `/assistance/${id}/positions`,
    data,
    accepts: ({ revision }) => Number.isInteger(revision),
  }).catch((error) => {
    if (error.status === 404) return {};
    throw error;
  });
