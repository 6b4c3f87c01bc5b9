// The outbox. A case is stored first, and then posted whole until the desk has answered its latest change.
import {
  nextOwed,
  postOf,
  recheck,
  takeAnswer,
  takePush,
  takeReceipt,
  takeRefusal,
} from "#core/assistance/boater/exchange.js";
import {
  lastRequest,
  msUntilText,
  needsText,
} from "#core/assistance/boater/progress.js";
import reportError from "~/device/reportError";
import i18n from "~/i18n";
import { postCase } from "~/network/assistance";
import { createRetry } from "~/network/retry";

import { useCases } from "./cases";
import { whenStorageLoaded } from "./persistence";

const LONGEST_WRITE_MS = 500;
// Facts change at each key that is typed, and the desk should be alerted once.
const TYPING_PAUSE_MS = 1500;

const owed = () => nextOwed(useCases.getState());
const saved = () => useCases.setState({});

async function post(sent, signal) {
  const now = Date.now();
  const burst = needsText(sent) && msUntilText(sent, now) > 0;
  try {
    const whole = postOf(sent, now, i18n.language);
    const answer = await postCase(whole, { signal, burst });
    useCases.setState((log) => takeAnswer(log, sent, answer, now));
  } catch (error) {
    if (error.status !== 400) throw error;
    reportError("sending a case", error);
    useCases.setState((log) => takeRefusal(log, sent));
  }
}

async function postAll(signal) {
  // Whether a call may tell the desk anything is known only once storage has loaded.
  if (!owed() || !lastRequest(owed())) await whenStorageLoaded();
  if (!owed()) return;
  // On disk first, though a stuck disk must not hold back a call for help.
  await Promise.race([
    saved(),
    new Promise((resolve) => setTimeout(resolve, LONGEST_WRITE_MS)),
  ]);
  while (owed() && !signal.aborted) await post(owed(), signal);
}

const sending = createRetry("sending a case", postAll, { longestMs: 10_000 });
let typing;

/** Applies `change` to the log, and sends what that leaves owing without disturbing a post under way. */
function learn(change) {
  const { seq } = useCases.getState();
  const written = useCases.setState(change);
  if (useCases.getState().seq !== seq) sending.start();
  return written;
}

/** Each `change` is a function from one log to the next, of core/assistance/boater/changes.js. */
export const outbox = {
  /** Stores a change and sends it at once. A post under way may be stuck, so it is abandoned. */
  send(change) {
    useCases.setState(change);
    sending.restart();
  },

  /** Stores a change and sends it when no other has followed for a moment. */
  sendSoon(change) {
    useCases.setState(change);
    clearTimeout(typing);
    typing = setTimeout(sending.start, TYPING_PAUSE_MS);
  },

  /** Sends what an earlier run left. */
  resume: sending.start,

  /** Tries again now, and asks how the open case stands. Resolves when the answer is on disk, or has failed to come. */
  async sync() {
    await whenStorageLoaded();
    useCases.setState(recheck);
    await sending.restart();
    await saved();
  },

  /** Asks how the open case stands, after a gap in which the server may have been restored. */
  recheck: () => learn(recheck),

  takePush: (push) => learn((log) => takePush(log, push)),
  takeReceipt: (receipt) => learn((log) => takeReceipt(log, receipt)),

  stop() {
    clearTimeout(typing);
    sending.stop();
  },
};
