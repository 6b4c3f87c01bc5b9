// The server's side of push. Import it after ./phone, whose own socket never opens.
import { act } from "@testing-library/react-native";
import { system } from "expo-background-task";
import { runTask } from "expo-task-manager";

import { isConnected } from "./netInfo";
import { server } from "./server";

const PAGE = 100;
let messages;

/** The app's open sockets. With `blocked`, the network lets requests through but no socket. */
export const sockets = { open: new Set(), blocked: false };

const after = (cursor) => messages.filter(({ id }) => id > cursor);

class Socket extends EventTarget {
  readyState = 0;

  constructor(url) {
    super();
    this.url = url;
    Promise.resolve().then(() => {
      const opens = isConnected() && !sockets.blocked;
      this.readyState = opens ? 1 : 3;
      this.dispatchEvent(new Event(opens ? "open" : "close"));
    });
  }

  send(text) {
    this.hello = JSON.parse(text);
    sockets.open.add(this);
    this.hear({ type: "messages", items: after(this.hello.cursor) });
    this.hear({ type: "ready" });
  }

  hear(frame) {
    const data = JSON.stringify(frame);
    if (isConnected())
      this.dispatchEvent(Object.assign(new Event("message"), { data }));
  }

  close() {
    this.readyState = 3;
    sockets.open.delete(this);
  }
}

/** Stores a message. The app gets it now if it is connected, which it is 1 s after its launch, else when it next connects. */
export const sendPush = (fields) =>
  act(async () => {
    // The socket opens a moment after it is asked to.
    await jest.advanceTimersByTimeAsync(1);
    const message = {
      ...fields,
      id: messages.length + 1,
      sentAt: new Date().toISOString(),
    };
    messages.push(message);
    for (const socket of sockets.open)
      socket.hear({ type: "messages", items: [message] });
    await jest.advanceTimersByTimeAsync(0);
  });

/** Runs the app's background tasks as the system does, and answers their results. */
export const runBackgroundTasks = () =>
  Promise.all([...system.tasks.keys()].map((name) => runTask(name)));

beforeEach(() => {
  messages = [];
  sockets.open.clear();
  sockets.blocked = false;
  global.WebSocket = Socket;
  // Node has this global, and React Native does not.
  delete global.MessageEvent;
  server.on("POST /devices", ({ headers }) => ({
    data: { signedIn: Boolean(headers.Authorization) },
  }));
  server.on("GET /push/messages", ({ params }) => {
    const items = after(params.cursor).slice(0, PAGE);
    return {
      data: { items, next: items.length === PAGE ? items.at(-1).id : null },
    };
  });
});
