import { Platform } from "react-native";

import createSignal from "~/device/createSignal";
import { inOrder } from "~/device/inOrder";
import { http } from "~/network/http";
import { installationSecret } from "~/network/installation";

import { createInbox } from "./pushInbox";
import { openPushSocket } from "./pushSocket";

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

const handlers = new Set();
const registrations = createSignal();

/** How the server reaches this phone, with no vendor and no account. */
export const pushChannel = {
  /** Tells the server who is signed in here, now or as soon as it can. Call it whenever that changes. */
  register: () => registrations.emit(),

  /**
   * `handler({ id, sentAt, type, … })` gets each message in order, also those missed while
   * offline, and may be async. Returns the function that removes it.
   */
  onMessage(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
};

/** One handler's failure keeps the message from no other, and holds up no later one. */
const deliver = (message) =>
  Promise.all(
    [...handlers].map(async (handler) => {
      try {
        await handler(message);
      } catch (error) {
        console.error(error);
      }
    }),
  );

/** Runs the channel. It waits for a first `connect()`, and then reconnects by itself until `stop()`. */
export function runPushChannel() {
  const inbox = createInbox(deliver);
  // A sign-out's registration must not overtake the sign-in's.
  const run = inOrder();
  let registered = false;
  let failures = 0;
  let attempt = 0;
  let closeSocket;
  let retryTimer;

  function hangUp() {
    attempt += 1;
    clearTimeout(retryTimer);
    closeSocket?.();
    closeSocket = null;
  }

  function retryLater() {
    const delay = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
    failures += 1;
    // Spread out, because every phone loses a restarted server at the same moment.
    retryTimer = setTimeout(connect, delay * (0.5 + Math.random() / 2));
  }

  async function open(isCurrent) {
    if (!registered && isCurrent()) {
      const { data } = await http.post("/devices", { platform: Platform.OS });
      // A Wi-Fi sign-in page answers 200 to anything.
      if (typeof data.signedIn !== "boolean")
        throw new Error("The answer is not the server's");
      registered = isCurrent();
    }
    const hello = {
      installation: await installationSecret(),
      cursor: await inbox.readCursor(),
    };
    if (!isCurrent()) return;
    closeSocket = openPushSocket(hello, {
      onItems: inbox.receive,
      onReady: () => (failures = 0),
      onLost() {
        // Some networks let requests through but no socket.
        if (failures > 0) inbox.poll().catch(() => {});
        retryLater();
      },
    });
  }

  async function connect() {
    hangUp();
    const mine = attempt;
    const isCurrent = () => mine === attempt;
    if (!(await run(() => open(isCurrent))) && isCurrent()) retryLater();
  }

  const stopListening = registrations.listen(() => {
    registered = false;
    connect();
  });

  return {
    connect,
    poll: inbox.poll,
    stop() {
      stopListening();
      hangUp();
    },
  };
}
