import { AxiosError, AxiosHeaders } from "axios";

import { http } from "~/network/http";

import { isConnected } from "./netInfo";

const handlers = new Map();

/**
 * The far end of the app's HTTP client. `server.on("POST /claims/:id", handler)`:
 * the handler gets `{ body, params, headers, path }` and answers `{ status, data,
 * headers }`, or a promise that may never settle. Any other route is unreachable.
 */
export const server = {
  requests: [],
  on: (route, handler) => void handlers.set(route, handler),
  /** The requests that reached a route. */
  received: (route) =>
    server.requests.filter((request) => matches(route, request)),
  reset() {
    handlers.clear();
    server.requests = [];
  },
};

const matches = (route, { method, path }) =>
  new RegExp(`^${route.replace(/:\w+/g, "[^/]+")}$`).test(`${method} ${path}`);

function answer(config) {
  const { url, method, data, params, headers, timeout, signal } = config;
  const request = {
    method: method.toUpperCase(),
    path: url.split("?")[0],
    body: typeof data === "string" ? JSON.parse(data) : data,
    params,
    headers: headers.toJSON(),
  };
  return new Promise((resolve, reject) => {
    const fail = (code) => reject(new AxiosError(code, code, config, {}));
    if (!isConnected()) return fail(AxiosError.ERR_NETWORK);
    server.requests.push(request);
    const route = [...handlers.keys()].find((candidate) =>
      matches(candidate, request),
    );
    if (!route) return fail(AxiosError.ERR_NETWORK);
    if (timeout) setTimeout(fail, timeout, AxiosError.ECONNABORTED);
    signal?.addEventListener("abort", () => fail(AxiosError.ERR_CANCELED));
    Promise.resolve(handlers.get(route)(request)).then(resolve, () =>
      fail(AxiosError.ERR_NETWORK),
    );
  });
}

http.defaults.adapter = async (config) => {
  const { status = 200, data, headers } = await answer(config);
  const response = {
    status,
    data,
    headers: AxiosHeaders.from(headers),
    config,
  };
  if (config.validateStatus(status)) return response;
  throw new AxiosError(
    `Request failed with status code ${status}`,
    AxiosError.ERR_BAD_RESPONSE,
    config,
    {},
    response,
  );
};
