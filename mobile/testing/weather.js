import { server } from "./server";

const STEP_MS = 3 * 3_600_000;

/** Makes the server answer `/weather` with a made-up forecast. `step` changes every step, the rest the snapshot. */
export function serveWeather({ step, ...changes } = {}) {
  server.on("GET /weather", ({ params }) => {
    const first = Math.floor(Date.now() / STEP_MS) * STEP_MS;
    const steps = Array.from({ length: 17 }, (_, index) => ({
      time: new Date(first + index * STEP_MS).toISOString(),
      windKn: 14.2,
      gustKn: 19.6,
      windDirDeg: 250,
      waveM: 1.4,
      pressureHpa: 1012.3,
      ...step,
    }));
    const dates = {
      fetchedAt: new Date().toISOString(),
      modelRunAt: new Date(first - 2 * STEP_MS).toISOString(),
    };
    const point = { lat: Number(params.lat), lon: Number(params.lon) };
    return {
      data: {
        ...point,
        ...dates,
        source: "global",
        alertsStatus: "not_covered",
        alerts: [],
        steps,
        ...changes,
      },
    };
  });
}
