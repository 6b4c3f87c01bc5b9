import fs from "node:fs";
import { join } from "node:path";
import { joinSteps, openCycleFile, writeStep } from "./cycleFile.js";
import { createDownloader } from "./download.js";
import { FORECAST_HOURS, cycleName } from "./gfs.js";

async function ingestCycle(downloader, runAt, folder, target) {
  await downloader.expectPublished(runAt);
  fs.mkdirSync(folder, { recursive: true });
  const steps = [];
  try {
    for (const hour of FORECAST_HOURS) {
      const path = join(folder, String(hour));
      // Steps left by an attempt that was interrupted are not downloaded again.
      if (!fs.existsSync(path)) {
        writeStep(path, runAt, hour, await downloader.step(runAt, hour));
      }
      steps.push(openCycleFile(path));
    }
    joinSteps(target, steps);
  } finally {
    for (const step of steps) step.close();
  }
}

function keepOnly(downloads, cycles) {
  const wanted = cycles.map(cycleName);
  for (const name of fs.readdirSync(downloads)) {
    if (!wanted.includes(name))
      fs.rmSync(join(downloads, name), { recursive: true });
  }
}

/**
 * The worker's task: replaces the file `target` with the first of `cycles` that NOAA has whole.
 * Answers whether it did, and what stopped each cycle that it gave up.
 */
export default async function ingest({ source, cycles, downloads, target }) {
  const downloader = createDownloader(source);
  const faults = [];
  fs.mkdirSync(downloads, { recursive: true });
  keepOnly(downloads, cycles);

  for (const runAt of cycles) {
    const name = cycleName(runAt);
    try {
      await ingestCycle(downloader, runAt, join(downloads, name), target);
      keepOnly(
        downloads,
        cycles.filter((other) => other > runAt),
      );
      return { replaced: true, faults };
    } catch ({ reason = "bad", message }) {
      faults.push({ cycle: name, reason, message });
      // An older cycle would meet the same refusal.
      if (reason === "limited" || reason === "unreachable") break;
    }
  }
  return { replaced: false, faults };
}
