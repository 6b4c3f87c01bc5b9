import pThrottle from "p-throttle";
import { FIELDS, FORECAST_HOURS, filePath, rangesFor } from "./gfs.js";
import { decodeMessage, splitMessages } from "./grib/message.js";
import { requestNoaa } from "./request.js";

const PRODUCTS = ["atmos", "wave"];
const TIMEOUT_MS = 120_000;
const CAUSES = { 302: "limited", 403: "absent", 404: "absent", 429: "limited" };
const EXPLANATIONS = {
  limited: "is limiting our requests",
  absent: "does not offer the file",
  unreachable: "failed",
};

/** NOAA did not give a file. `reason` is "absent", "limited" or "unreachable". */
class DownloadError extends Error {
  constructor(reason, path, detail) {
    super(`NOAA's server ${EXPLANATIONS[reason]} (${detail} for ${path})`);
    this.reason = reason;
  }
}

function verify(field, message, { runAt, forecastHour, grid }) {
  const refuse = (fault) => {
    throw new Error(`${field.entry} at +${forecastHour} h ${fault}`);
  };
  if (!message) refuse("is not where the index says");
  if (message.runAt !== runAt || message.forecastHour !== forecastHour) {
    refuse("belongs to another cycle or step");
  }
  const { global, columns, rows } = message.grid;
  if (!global || columns !== grid.columns || rows !== grid.rows) {
    refuse("is not on the expected global grid");
  }
  const [least, most] = field.range;
  for (const value of message.values) {
    if (value >= least && value <= most) continue;
    if (!field.masked || !Number.isNaN(value))
      refuse(`holds the value ${value}`);
  }
  return message.values;
}

/** A client for the GFS files, which spaces its requests evenly to stay within NOAA's limit. */
export function createDownloader({
  gfsUrl,
  paths,
  requestsPerMinute,
  userAgent,
}) {
  const paced = pThrottle({ limit: 1, interval: 60_000 / requestsPerMinute })(
    requestNoaa,
  );

  async function get(path, range) {
    const headers = range && {
      range: `bytes=${range.start}-${range.end ?? ""}`,
    };
    let response;
    try {
      response = await paced(gfsUrl, path, {
        userAgent,
        timeoutMs: TIMEOUT_MS,
        headers,
      });
      // A 200 in answer to a range would be the whole file: half a gigabyte.
      if (response.status === (range ? 206 : 200)) {
        return Buffer.from(await response.arrayBuffer());
      }
      await response.body?.cancel();
    } catch (error) {
      throw new DownloadError(
        "unreachable",
        path,
        error.cause?.code ?? error.message,
      );
    }
    const reason = CAUSES[response.status] ?? "unreachable";
    throw new DownloadError(reason, path, `status ${response.status}`);
  }

  return {
    /** Throws unless both models have published the cycle's last step. */
    async expectPublished(runAt) {
      for (const product of PRODUCTS) {
        await get(
          `${filePath(paths[product], runAt, FORECAST_HOURS.at(-1))}.idx`,
        );
      }
    },

    /** Downloads, decodes and verifies one step: its grid, and its values in the order of `FIELDS`. */
    async step(runAt, forecastHour) {
      const messages = [];
      for (const product of PRODUCTS) {
        const path = filePath(paths[product], runAt, forecastHour);
        const entries = FIELDS.filter((field) => field.product === product).map(
          (field) => field.entry,
        );
        for (const range of rangesFor(
          String(await get(`${path}.idx`)),
          entries,
        )) {
          messages.push(
            ...splitMessages(await get(path, range)).map(decodeMessage),
          );
        }
      }
      const expected = { runAt, forecastHour, grid: messages[0].grid };
      const fields = FIELDS.map((field) => {
        const message = messages.find(
          ({ parameter }) => parameter === field.parameter,
        );
        return verify(field, message, expected);
      });
      return { grid: expected.grid, fields };
    },
  };
}
