import { positionFields, postedBody } from "#core/assistance/entry.js";
import { jobFor } from "#core/assistance/progress.js";
import {
  getStatus,
  isRefusal,
  isUnknown,
  postCancel,
  postEntry,
  postPosition,
} from "~/network/assistance";
import { onBackgroundTurn } from "~/network/backgroundTurn";
import { onChanceToSync } from "~/network/opportunities";
import {
  changeEntry,
  getEntry,
  markEntry,
  receiveStatus,
  useHelpLog,
} from "~/stores/helpLog";
import { positionNow } from "~/stores/requests";

const PAUSE_MS = { deliver: 10_000, follow: 15_000, cancel: 10_000 };
const LONGEST_WRITE_MS = 500;
// A post that the phone gave up on can still reach the desk this much later.
const STRAGGLER_MS = 120_000;

const post = (entry, options) =>
  postEntry(entry.kind, postedBody(entry, Date.now()), options);

async function deliver(entry, options) {
  // On disk first, though a stuck disk must not hold back a request.
  await Promise.race([
    useHelpLog.whenSaved(),
    new Promise((resolve) => setTimeout(resolve, LONGEST_WRITE_MS)),
  ]);
  try {
    return await post(entry, options);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    changeEntry(entry.id, (latest) =>
      latest.status === "queued" ? { ...latest, status: "failed" } : latest,
    );
  }
}

// Every reply carries the status, so it gets through even where a socket does not.
async function follow(entry, options) {
  const { fix, ageMs, stale } = positionNow();
  try {
    if (!fix || stale) return await getStatus(entry.id, options);
    const sentAt = new Date(Date.parse(fix.timestamp) + ageMs).toISOString();
    const update = { ...positionFields(fix), sentAt };
    return await postPosition(entry.id, update, options);
  } catch (error) {
    // A server restored from a backup has forgotten the request; repeating it is harmless otherwise.
    if (isUnknown(error) && entry.kind === "request")
      return post(entry, options);
    throw error;
  }
}

async function cancel({ id, withdrawnAt }, options) {
  try {
    return await postCancel(id, options);
  } catch (error) {
    if (!isUnknown(error)) throw error;
    if (Math.abs(Date.now() - withdrawnAt) > STRAGGLER_MS)
      markEntry(id, { unknownToDesk: true });
  }
}

const JOBS = { deliver, follow, cancel };

/** Repeats one job for one entry until stopped. `beforeEach` may stop it. */
function repeat(id, job, beforeEach) {
  let timer;
  let controller;
  let latest;

  function stop() {
    clearTimeout(timer);
    controller?.abort();
  }

  async function run(burst) {
    stop();
    controller = new AbortController();
    const { signal } = controller;
    beforeEach();
    if (signal.aborted) return;
    const answer = await JOBS[job](getEntry(id), { signal, burst }).catch(
      () => null,
    );
    if (answer) receiveStatus(id, answer);
    if (!signal.aborted) timer = setTimeout(attempt, PAUSE_MS[job], false);
  }

  /** Resolves once this attempt has ended, and any that replaced it. */
  async function attempt(burst) {
    latest = run(burst);
    for (let awaited; awaited !== latest;) await (awaited = latest);
  }

  return { job, stop, attempt };
}

/** Keeps doing for each entry of the log whatever it still owes the desk. */
export default function runOutbox() {
  const workers = new Map();

  function assign() {
    const { entries, loaded } = useHelpLog.getState();
    const jobs = new Map(
      entries
        // Whether a call may tell the desk anything is known only once the switch has loaded.
        .filter(({ kind }) => loaded || kind === "request")
        .map((entry) => [entry.id, jobFor(entry, Date.now())]),
    );
    for (const [id, worker] of workers) {
      if (jobs.get(id) === worker.job) continue;
      worker.stop();
      workers.delete(id);
    }
    for (const [id, job] of jobs) {
      if (!job || workers.has(id)) continue;
      workers.set(id, repeat(id, job, assign));
      workers.get(id).attempt(true);
    }
  }

  // An attempt that began on a dead link may never end, so a new one replaces it.
  const attemptAll = (burst) =>
    Promise.all([...workers.values()].map(({ attempt }) => attempt(burst)));

  assign();
  return [
    useHelpLog.subscribe(assign),
    onChanceToSync(() => attemptAll(true)),
    onBackgroundTurn(async () => {
      await useHelpLog.whenLoaded();
      await attemptAll(false);
      await useHelpLog.whenSaved();
    }),
    () => workers.forEach(({ stop }) => stop()),
  ];
}
