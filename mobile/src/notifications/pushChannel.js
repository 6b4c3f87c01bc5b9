import { Platform } from "react-native";

import createSignal from "~/device/createSignal";
import reportError from "~/device/reportError";
import { callServer } from "~/network/client";
import { installationSecret } from "~/network/installation";
import { createRetry } from "~/network/retry";

import { createInbox } from "./pushInbox";
import { createPushSocket } from "./pushSocket";

const handlers = new Set();
const registrations = createSignal();
const greetings = createSignal();
let socket = null;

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

  /** Calls back each time that the socket has connected. */
  onReady: greetings.listen,
  isReady: () => Boolean(socket?.isReady()),

  /** Sends a position report on the socket. Resolves to the server's answer, or to null if there is none. */
  ask: async (frame) => socket?.ask(frame) ?? null,
};

/** One handler's failure keeps the message from no other, and holds up no later one. */
const deliver = (message) =>
  Promise.all(
    [...handlers].map(async (handler) => {
      try {
        await handler(message);
      } catch (error) {
        reportError("handling a push message", error);
      }
    }),
  );

const postDevice = (signal) =>
  callServer({
    method: "post",
    url: "/devices",
    data: { platform: Platform.OS },
    signal,
  });

/** Runs the channel. It waits for a first `connect()`, and then reconnects by itself until `stop()`. */
export function runPushChannel(cursor) {
  const inbox = createInbox(deliver, cursor);
  let registered = false;
  // `start` lets an attempt end before the next, so a sign-out never overtakes its sign-in.
  const registration = createRetry("registering for push", async (signal) => {
    await postDevice(signal);
    registered = true;
  });
  const catchUp = createRetry("fetching push messages", inbox.poll, {
    firstMs: 60_000,
    longestMs: 60_000,
  });

  function connect() {
    if (!registered) registration.start();
    socket ??= createPushSocket({
      hello: async () => ({
        installation: await installationSecret(),
        cursor: await cursor.read(),
      }),
      onItems: inbox.receive,
      onReady: greetings.emit,
      // Some networks let requests through but no socket.
      onBlocked: catchUp.start,
    });
    socket.reconnect();
  }

  const stopListening = registrations.listen(() => {
    registered = false;
    registration.start();
  });

  return {
    connect,
    poll: inbox.poll,
    stop() {
      stopListening();
      socket?.close();
      socket = null;
      registration.stop();
      catchUp.stop();
    },
  };
}
