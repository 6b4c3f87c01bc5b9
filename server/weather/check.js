import { createAlertSource } from "./alerts.js";
import { createDownloader } from "./download.js";
import { cycleName, FIELDS, FORECAST_HOURS, recentCycles } from "./gfs.js";

const OFF_CAPE_HATTERAS = { lat: 35, lon: -75 };

async function newestCycle(downloader, print) {
  for (const runAt of recentCycles(Date.now())) {
    try {
      await downloader.expectPublished(runAt);
      return runAt;
    } catch (error) {
      if (error.reason !== "absent") throw error;
      print(`Cycle ${cycleName(runAt)}: ${error.message}`);
    }
  }
  throw new Error(
    "No recent cycle is complete. Has NOAA moved its files? See NOAA_ATMOS_PATH and NOAA_WAVE_PATH.",
  );
}

function describe({ entry, symbol }, values) {
  const present = values.filter((value) => !Number.isNaN(value));
  const least = present.reduce((a, b) => Math.min(a, b), Infinity);
  const most = present.reduce((a, b) => Math.max(a, b), -Infinity);
  return `  ${entry}: ${least.toFixed(1)} to ${most.toFixed(1)} ${symbol} at ${present.length} points`;
}

async function checkForecast(source, print) {
  print(`Forecast from ${source.gfsUrl}`);
  const downloader = createDownloader(source);
  const runAt = await newestCycle(downloader, print);
  for (const hour of [FORECAST_HOURS[0], FORECAST_HOURS.at(-1)]) {
    const { grid, fields } = await downloader.step(runAt, hour);
    print(
      `Cycle ${cycleName(runAt)} at +${hour} h, on a ${grid.columns} × ${grid.rows} grid`,
    );
    FIELDS.forEach((field, position) =>
      print(describe(field, fields[position])),
    );
  }
}

async function checkAlerts(source, print) {
  print(`Alerts from ${source.alertsUrl}`);
  const { status, alerts, error } = await createAlertSource(source)([
    OFF_CAPE_HATTERAS,
  ]);
  if (status !== "known")
    throw (
      error ??
      new Error("The service says that it does not cover Cape Hatteras")
    );
  print(
    `  Off Cape Hatteras: ${alerts.map((alert) => alert.title).join(", ") || "none in force"}`,
  );
}

/** Downloads and decodes two steps and one list of alerts, stores nothing, and throws if either fails. */
export async function checkNoaa(source, print) {
  const failures = [];
  for (const check of [checkForecast, checkAlerts]) {
    await check(source, print).catch((error) => failures.push(error.message));
  }
  if (failures.length > 0) throw new Error(failures.join("\n"));
  print("NOAA's data can be downloaded and decoded.");
}
