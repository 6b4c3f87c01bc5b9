import { join } from "node:path";
import { Piscina } from "piscina";
import { openCycleFile } from "./cycleFile.js";
import { cycleName, recentCycles } from "./gfs.js";

const POLL_MS = 5 * 60_000;
const POLL_AFTER_LIMIT_MS = 15 * 60_000;

// The worker lives for one attempt, so that the memory of decoding goes back to the system.
async function ingestInWorker(task, signal) {
  const pool = new Piscina({
    filename: new URL("./ingest.js", import.meta.url).href,
    minThreads: 1,
    maxThreads: 1,
    // Calls for help come first. Only on Linux does a thread have a priority of its own.
    niceIncrement: process.platform === "linux" ? 10 : 0,
  });
  try {
    return await pool.run(task, { signal });
  } finally {
    await pool.destroy();
  }
}

/** Holds the newest complete cycle in `folder` and, once started, follows NOAA for the next. */
export function createCycleKeeper({ folder, source, log, now = Date.now }) {
  const target = join(folder, "cycle.bin");
  const closing = new AbortController();
  let cycle = null;
  let fault = null;
  let attempt = null;
  let timer = null;
  let started = false;

  function load() {
    const next = openCycleFile(target);
    cycle?.close();
    cycle = next;
  }

  async function fetchNewer() {
    const cycles = recentCycles(now()).filter(
      (runAt) => !cycle || runAt > cycle.runAt,
    );
    if (cycles.length === 0) return;
    const task = {
      source,
      cycles,
      target,
      downloads: join(folder, "downloads"),
    };
    try {
      const { replaced, faults } = await ingestInWorker(task, closing.signal);
      for (const found of faults) {
        log[found.reason === "absent" ? "debug" : "warn"](
          `Weather cycle ${found.cycle}: ${found.message}`,
        );
      }
      fault = replaced ? null : faults.at(-1);
      if (replaced) {
        load();
        log.info(`Weather cycle ${cycleName(cycle.runAt)} is in use`);
      }
    } catch (error) {
      if (closing.signal.aborted) return;
      fault = { reason: "bad", message: error.message };
      log.error(error, "The weather download failed");
    }
  }

  /** Looks for a newer cycle now. Never rejects; calls that overlap share one attempt. */
  function refresh() {
    attempt ??= fetchNewer().finally(() => (attempt = null));
    return attempt;
  }

  async function poll() {
    await refresh();
    if (closing.signal.aborted) return;
    timer = setTimeout(
      poll,
      fault?.reason === "limited" ? POLL_AFTER_LIMIT_MS : POLL_MS,
    ).unref();
  }

  try {
    load();
  } catch (error) {
    if (error.code !== "ENOENT")
      log.warn(error, "The stored weather cycle is unusable");
  }

  return {
    refresh,
    /** `cycle` is null until one is complete; `fault` is what stopped the last attempt. */
    state: () => ({ cycle, fault }),
    start() {
      if (started || closing.signal.aborted) return;
      started = true;
      poll();
    },
    async close() {
      closing.abort();
      clearTimeout(timer);
      await attempt;
      cycle?.close();
      cycle = null;
    },
  };
}
