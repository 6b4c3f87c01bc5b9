// Shares a weak link. While a call for help is under way, downloads are cut off, and they start again after it.

// Few enough that a connection stays free for help, and that little is left on the wire when they are cut off.
const BULK_AT_ONCE = 2;
// A photo that cannot finish between two position reports would fill the link with false starts.
const CUTS_BEFORE_REST = 3;
const REST_MS = 120_000;

const running = new Set();
let waiting = [];
let holds = 0;

function startWaiting() {
  if (holds > 0) return;
  let bulk = [...running].filter((transfer) => transfer.bulk).length;
  waiting = waiting.filter((transfer) => {
    if (transfer.resting) return true;
    if (transfer.bulk && bulk >= BULK_AT_ONCE) return true;
    if (transfer.bulk) bulk += 1;
    running.add(transfer);
    transfer.start();
    return false;
  });
}

function cutOff(transfer) {
  transfer.controller.abort();
  transfer.cuts += 1;
  if (!transfer.bulk || transfer.cuts < CUTS_BEFORE_REST) return;
  transfer.resting = true;
  setTimeout(() => {
    transfer.resting = false;
    startWaiting();
  }, REST_MS);
}

/** Keeps the link clear for help until the returned function is called. */
export function clearTheLink() {
  let held = true;
  holds += 1;
  running.forEach(cutOff);
  waiting = [...running, ...waiting];
  running.clear();
  return () => {
    if (held) holds -= 1;
    held = false;
    startWaiting();
  };
}

/** Runs `send()` at once, with the link to itself. */
export async function goFirst(send) {
  const release = clearTheLink();
  try {
    return await send();
  } finally {
    release();
  }
}

/**
 * Runs `transfer(signal)` when help does not need the link. If help cuts it off, it runs again
 * from the start, so it must be safe to repeat. Only a few `bulk` transfers run at a time.
 */
export const giveWay = (transfer, { bulk = true, signal } = {}) =>
  new Promise((resolve, reject) => {
    const turn = { bulk, start, cuts: 0 };

    function end(settle, outcome) {
      running.delete(turn);
      waiting = waiting.filter((other) => other !== turn);
      signal?.removeEventListener("abort", abandon);
      settle(outcome);
      startWaiting();
    }

    function abandon() {
      turn.controller?.abort();
      end(reject, new Error("The transfer is no longer wanted."));
    }

    async function start() {
      const controller = (turn.controller = new AbortController());
      try {
        const result = await transfer(controller.signal);
        if (!controller.signal.aborted) end(resolve, result);
      } catch (error) {
        if (!controller.signal.aborted) end(reject, error);
      }
    }

    if (signal?.aborted) return abandon();
    signal?.addEventListener("abort", abandon);
    waiting.push(turn);
    startWaiting();
  });
