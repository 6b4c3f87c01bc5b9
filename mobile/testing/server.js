// The far end of the app's HTTP client: the real server, behind a door that can misbehave.
import axios, { AxiosError, AxiosHeaders } from "axios";

import { isConnected } from "./netInfo";
import { callRoute, standIn } from "./standIn";
import Socket from "./webSocket";

const faults = new Map();

const matches = (route, { method, path }) =>
  new RegExp(`^${route.replace(/:\w+/g, "[^/]+")}$`).test(`${method} ${path}`);

/** A route is written as "POST /claims/:id/photos". Whatever is not `start`ed is unreachable. */
export const server = {
  /** Starts the real server with the demo records, unless it is running. `env` changes its settings. */
  start: standIn.start,

  /**
   * Puts a fault in front of a route. `fault(request, real)` gets `{ body, params, headers, path }`
   * and answers `{ status, data, headers }`, or a promise that may reject or never settle.
   * `real()` lets the request through and returns the server's answer.
   */
  on: (route, fault) => void faults.set(route, fault),
  off: (route) => void faults.delete(route),

  requests: [],
  /** The requests that reached a route. */
  received: (route) =>
    server.requests.filter((request) => matches(route, request)),

  /** Calls a route as an operator and returns its answer. A refusal throws. */
  operator(method, url, body) {
    const { headers } = standIn.ask("signInOperator");
    const { status, data } = callRoute({ method, url, headers, body });
    if (status >= 400) throw new Error(`${status}: ${data.message}`);
    return data;
  },
  /** The code in the latest mail to this address. */
  codeFor: (email) => standIn.ask("codeFor", email),
  /** Gives NOAA the `weather` of every point and hour, and the `alerts`, and lets the server download them. */
  forecast: (noaa = {}) => standIn.ask("forecast", noaa),
  importRegister: (csv) => standIn.ask("importRegister", csv),
  /** Pushes a message to every phone that has registered. */
  push: (message) => standIn.ask("push", message),
  rows: (table) => standIn.ask("rows", table),
  clearTable: (table) => standIn.ask("clearTable", table),

  /** The app's open sockets. With `socketsBlocked`, the network lets through requests alone. */
  sockets: Socket.open,
  set socketsBlocked(blocked) {
    Socket.blocked = blocked;
  },
  dropSockets: () => Socket.open.forEach((socket) => socket.drop()),

  reset() {
    faults.clear();
    server.requests = [];
    server.socketsBlocked = false;
    standIn.stop();
    Socket.open.clear();
    global.WebSocket = Socket;
  },
};

function answer(config) {
  const { url, method, data, params, headers, timeout, signal } = config;
  const request = {
    method: method.toUpperCase(),
    path: url.split("?")[0],
    body: typeof data === "string" ? JSON.parse(data) : data,
    params,
    headers: headers.toJSON(),
  };
  const real = () =>
    callRoute({
      ...request,
      url: axios.getUri({ url, params }),
      binary: config.responseType === "arraybuffer",
    });
  return new Promise((resolve, reject) => {
    const fail = (code) => reject(new AxiosError(code, code, config, {}));
    if (!isConnected()) return fail(AxiosError.ERR_NETWORK);
    server.requests.push(request);
    const route = [...faults.keys()].find((one) => matches(one, request));
    if (!route)
      return standIn.running ? resolve(real()) : fail(AxiosError.ERR_NETWORK);
    if (timeout) setTimeout(fail, timeout, AxiosError.ECONNABORTED);
    signal?.addEventListener("abort", () => fail(AxiosError.ERR_CANCELED));
    const onUploadProgress = (loaded) => config.onUploadProgress?.({ loaded });
    Promise.resolve(
      faults.get(route)({ ...request, onUploadProgress }, real),
    ).then(resolve, () => fail(AxiosError.ERR_NETWORK));
  });
}

axios.defaults.adapter = async (config) => {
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
