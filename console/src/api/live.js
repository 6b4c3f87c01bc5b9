import ReconnectingWebSocket from "partysocket/ws";
import { create } from "zustand";

import { endSession } from "./session.js";

// The server pings every 10 s, so this much silence means a dead link that never closed.
const SILENCE_MS = 25_000;
const RECONNECTION = {
  connectionTimeout: 8000,
  minReconnectionDelay: 1000,
  maxReconnectionDelay: 3000,
};
const SIGN_IN_AGAIN = [4401, 4403];

/** The live socket's state: "connecting", "live" or "lost". */
export const useConnection = create(() => "connecting");

/** Keeps a socket open, passing each event to `onEvent`, until the returned function is called. */
export function connectLive(token, onEvent) {
  const url = `${location.origin.replace("http", "ws")}/operator/live`;
  const socket = new ReconnectingWebSocket(url, [], RECONNECTION);
  const reconnect = () => socket.reconnect();

  let silence;
  function expectMessage() {
    clearTimeout(silence);
    silence = setTimeout(reconnect, SILENCE_MS);
  }

  socket.onopen = () => {
    socket.send(JSON.stringify({ token }));
    expectMessage();
  };
  socket.onmessage = ({ data }) => {
    expectMessage();
    const event = JSON.parse(data);
    if (event.type === "ready") useConnection.setState("live");
    onEvent(event);
  };
  socket.onclose = ({ code }) => {
    clearTimeout(silence);
    useConnection.setState("lost");
    if (SIGN_IN_AGAIN.includes(code)) endSession({ expired: true });
  };
  addEventListener("offline", reconnect);

  return () => {
    removeEventListener("offline", reconnect);
    socket.close();
    useConnection.setState("connecting");
  };
}
