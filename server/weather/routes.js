import { join } from "node:path";
import {
  noForecastSchema,
  snapshotSchema,
  weatherQuerySchema,
} from "#core/weather/schemas.js";
import { httpError } from "../web/errors.js";
import { createWeather, NoForecastError } from "./service.js";
import { noaaSource } from "./source.js";

// A server that restarts in a loop must not spend NOAA's allowance, nor slow its own start.
const FIRST_DOWNLOAD_DELAY_MS = 60_000;

export default async function weatherRoutes(app) {
  const weather = createWeather({
    folder: join(app.config.dataDir, "weather"),
    source: noaaSource(app.config),
    log: app.log,
  });

  let timer;
  app.addHook("onListen", async () => {
    // A demo leaves NOAA alone until someone asks for the weather.
    if (!app.config.demo)
      timer = setTimeout(weather.start, FIRST_DOWNLOAD_DELAY_MS).unref();
  });
  app.addHook("onClose", async () => {
    clearTimeout(timer);
    await weather.close();
  });

  app.get(
    "/weather",
    {
      // Like tiles, forecasts would drown the log; what goes wrong with them is logged at its source.
      logLevel: "warn",
      config: { access: "public" },
      schema: {
        summary: "The 48-hour marine forecast at a point, with US alerts",
        description:
          "Answers 503 with a `code` and the alerts while the server has no forecast.",
        tags: ["Weather"],
        querystring: weatherQuerySchema,
        response: { 200: snapshotSchema, 503: noForecastSchema },
      },
    },
    async (request) => {
      try {
        return await weather.snapshot(request.query);
      } catch (error) {
        if (!(error instanceof NoForecastError)) throw error;
        throw httpError(503, error.message, {
          code: error.reason,
          ...error.lookUp,
        });
      }
    },
  );
}
