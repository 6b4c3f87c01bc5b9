import { once } from "node:events";
import { createServer } from "node:http";
import { cycleName, recentCycles } from "../gfs.js";
import { syntheticMessages, syntheticWeather } from "./syntheticCycle.js";

const FILE =
  /^\/gfs\/gfs\.(\d{4})(\d\d)(\d\d)\/(\d\d)\/(atmos|wave)\/(?:gfs\.t\4z\.pgrb2\.0p25\.f(\d{3})|gridded\/gfswave\.t\4z\.global\.0p25\.f(\d{3})\.grib2)(\.idx)?$/;

/** A made-up reply of the alert service, from each alert's `event` and any other properties. */
export const alertReply = (...alerts) => ({
  status: 200,
  body: JSON.stringify({
    features: alerts.map((alert) => ({
      properties: {
        id: alert.event,
        status: "Actual",
        messageType: "Alert",
        urgency: "Expected",
        severity: "Moderate",
        expires: new Date(Date.now() + 6 * 3_600_000).toISOString(),
        ...alert,
      },
    })),
  }),
});

function indexOf(messages, runAt, forecastHour) {
  const time = forecastHour ? `${forecastHour} hour fcst` : "anl";
  let offset = 0;
  const lines = messages.map(([entry, bytes], line) => {
    offset += bytes.length;
    return `${line + 1}:${offset - bytes.length}:d=${cycleName(runAt)}:${entry}:${time}:\n`;
  });
  return lines.join("");
}

/**
 * A stand-in for NOAA's file server and alert service on loopback, with synthetic data.
 * Every option can also be changed on the returned object:
 * - `cycles`: the start times on offer; by default, all that NOAA could have by now
 * - `weatherAt({ lat, lon, hour })`, `columns`, `rows`: the forecast and its grid
 * - `messages(file)`: a file's `[entry, bytes]` pairs, in place of synthetic ones
 * - `alerts({ lat, lon })`: the `{ status, body }` of the alert service
 * - `intercept(request, reply)`: may return another `{ status, body, headers }`
 */
export async function startNoaa(options) {
  const noaa = {
    cycles: recentCycles(Date.now()),
    weatherAt: syntheticWeather,
    columns: 72,
    rows: 37,
    messages: syntheticMessages,
    alerts: () => alertReply(),
    intercept: () => null,
    requests: [],
    ...options,
  };
  let latest = {};

  function fileReply({ path, range }) {
    const [name, year, month, day, hour, product, atmosStep, waveStep, index] =
      FILE.exec(path) ?? [];
    const runAt = Date.UTC(year, month - 1, day, hour);
    if (!name || !noaa.cycles.includes(runAt)) return { status: 404 };

    const forecastHour = Number(atmosStep ?? waveStep);
    // A file's index is asked for just before its ranges.
    if (index || latest.name !== `${name}.idx`) {
      const { columns, rows, weatherAt } = noaa;
      const messages = noaa.messages({
        product,
        runAt,
        forecastHour,
        columns,
        rows,
        weatherAt,
      });
      latest = {
        name,
        messages,
        bytes: Buffer.concat(messages.map(([, bytes]) => bytes)),
      };
    }
    if (index)
      return {
        status: 200,
        body: indexOf(latest.messages, runAt, forecastHour),
      };
    if (!range) return { status: 200, body: latest.bytes };
    const [, start, end] = /^bytes=(\d+)-(\d*)$/.exec(range);
    return {
      status: 206,
      body: latest.bytes.subarray(
        Number(start),
        end ? Number(end) + 1 : undefined,
      ),
    };
  }

  function alertsReply({ query, userAgent }) {
    if (!userAgent) return { status: 403 };
    const { point = "", status, ...unknown } = query;
    const wellFormed = /^-?\d+(\.\d{1,4})?,-?\d+(\.\d{1,4})?$/.test(point);
    if (!wellFormed || Object.keys(unknown).length > 0) return { status: 400 };
    const [lat, lon] = point.split(",").map(Number);
    return noaa.alerts({ lat, lon });
  }

  const server = createServer(async ({ url, headers }, response) => {
    const { pathname: path, searchParams } = new URL(url, "http://127.0.0.1");
    const request = {
      path,
      query: Object.fromEntries(searchParams),
      range: headers.range,
      userAgent: headers["user-agent"],
      at: performance.now(),
    };
    noaa.requests.push(request);
    const usual =
      path === "/nws/alerts/active" ? alertsReply(request) : fileReply(request);
    const reply = (await noaa.intercept(request, usual)) ?? usual;
    response.writeHead(reply.status, reply.headers).end(reply.body);
  });
  server.keepAliveTimeout = 0;
  await once(server.listen(0, "127.0.0.1").unref(), "listening");

  const url = `http://127.0.0.1:${server.address().port}`;
  return Object.assign(noaa, {
    /** The settings that point a server at this stand-in. */
    env: {
      NOAA_GFS_URL: `${url}/gfs/`,
      NOAA_ALERTS_URL: `${url}/nws/`,
      NOAA_REQUESTS_PER_MINUTE: "60000",
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  });
}
