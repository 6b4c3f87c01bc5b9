import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { readConfig } from "../../config.js";
import { HOUR_MS, recentCycles } from "../gfs.js";
import { createWeather } from "../service.js";
import { noaaSource } from "../source.js";
import { startNoaa } from "./noaa.js";

/** The start of the newest cycle on the tests' clock, which stands five hours later. */
export const RUN_AT = Date.parse("2027-01-06T00:00:00Z");

/** The module's settings for a stand-in. */
export const sourceFor = ({ env }) => ({
  ...noaaSource(readConfig(env)),
  retryDelayMs: 0,
});

/** A stand-in for NOAA, an empty folder and a clock. `open()` starts the module on them, as a restart would. */
export async function setUpWeather(t, options) {
  const clock = { now: RUN_AT + 5 * HOUR_MS };
  const noaa = await startNoaa({
    cycles: recentCycles(clock.now),
    columns: 36,
    rows: 19,
    ...options,
  });
  const folder = mkdtempSync(join(tmpdir(), "weather-"));
  const opened = [];
  t.after(async () => {
    for (const weather of opened) await weather.close();
    await noaa.close();
    rmSync(folder, { recursive: true });
  });

  const quiet = () => {};
  const log = { debug: quiet, info: quiet, warn: quiet, error: quiet };
  function open() {
    opened.push(
      createWeather({
        folder,
        source: sourceFor(noaa),
        log,
        now: () => clock.now,
      }),
    );
    return opened.at(-1);
  }
  return { noaa, clock, folder, open };
}
