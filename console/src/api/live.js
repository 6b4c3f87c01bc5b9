import { create } from "zustand";

import { endSession } from "./session.js";

// The server pings every 10 s, so this much silence means a dead link that never closed.
const SILENCE_MS = 25_000;
const FIRST_ANSWER_MS = 8_000;
const RETRY_MS = 2_000;
const SIGN_IN_AGAIN = [4401, 4403];

/** The live socket's state: "connecting", "live" or "lost". */
export const useConnection = create(() => "connecting");

/** Keeps a socket open, passing each event to `onEvent`, until the returned function is called. */
export function connectLive(token, onEvent) {
  let socket;
  let timer;

  const after = (ms, action) => {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  };
  const hangUp = () => {
    clearTimeout(timer);
    socket.onmessage = socket.onclose = null;
    socket.close();
  };
  const lose = () => {
    hangUp();
    useConnection.setState("lost");
    after(RETRY_MS, open);
  };

  function open() {
    socket = new WebSocket(
      `${location.origin.replace("http", "ws")}/operator/live`,
    );
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      after(SILENCE_MS, lose);
      const event = JSON.parse(data);
      if (event.type === "ready") useConnection.setState("live");
      onEvent(event);
    };
    socket.onclose = ({ code }) =>
      SIGN_IN_AGAIN.includes(code) ? endSession({ expired: true }) : lose();
    after(FIRST_ANSWER_MS, lose);
  }

  useConnection.setState("connecting");
  open();
  addEventListener("offline", lose);
  return () => {
    removeEventListener("offline", lose);
    hangUp();
  };
}
