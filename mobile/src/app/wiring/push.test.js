import AsyncStorage from "@react-native-async-storage/async-storage";
import { BackgroundTaskResult } from "expo-background-task";
import { AppState, Platform } from "react-native";

import { setConnected } from "#testing/netInfo";
import { runBackgroundTasks } from "#testing/push";
import { server } from "#testing/server";
import { setTokenSource } from "~/network/credentials";
import { noteFirstScreen } from "~/network/whenToSync";
import { pushChannel } from "~/notifications/pushChannel";
import { dropToken, keepToken, useSession } from "~/stores/session";

import wirePush from "./push";

const wait = (ms = 10) => jest.advanceTimersByTimeAsync(ms);
const tokensRegistered = () =>
  server.received("POST /devices").map(({ headers }) => headers.Authorization);
let heard;
let stops;

function start() {
  setTokenSource(() => useSession.getState().token);
  stops = [
    pushChannel.onMessage(({ type }) => heard.push(type)),
    ...wirePush(),
  ];
}

function kill() {
  stops.forEach((stop) => stop());
  global.forgetAppModules();
}

async function launch() {
  start();
  noteFirstScreen();
  await wait(1010);
}

async function push(type) {
  server.push({ type });
  await wait();
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener = () => ({ remove() {} });
  setConnected(true);
  server.reset();
  server.start();
  heard = [];
  // Node has this global, and React Native does not.
  delete global.MessageEvent;
  return AsyncStorage.clear();
});

afterEach(() => {
  kill();
  server.reset();
  jest.restoreAllMocks();
});

test("registers with no account, and hears a message live", async () => {
  await launch();
  const [{ body, headers }] = server.received("POST /devices");
  const [{ url, sent }] = server.sockets;
  expect(body).toEqual({ platform: Platform.OS });
  expect(url).toMatch(/^wss?:\/\/[^?]+\/push\/socket$/);
  expect(sent).toEqual([
    { installation: headers["X-Installation"], cursor: 0 },
  ]);
  await push("seen");
  expect(heard).toEqual(["seen"]);
});

test("catches up after a gap and after a kill, and repeats nothing", async () => {
  await launch();
  await push("first");
  setConnected(false);
  await push("while offline");
  expect(heard).toEqual(["first"]);
  setConnected(true);
  await wait();
  expect(heard).toEqual(["first", "while offline"]);

  kill();
  await push("while closed");
  await launch();
  expect(heard).toEqual(["first", "while offline", "while closed"]);
  expect(server.sockets.size).toBe(1);
});

test("replaces a socket that falls silent, and keeps one that is pinged", async () => {
  await launch();
  const [first] = server.sockets;
  await wait(125_000);
  expect([...server.sockets]).toEqual([first]);
  first.silent = true;
  await wait(61_000);
  expect([server.sockets.size, server.sockets.has(first)]).toEqual([1, false]);
});

test("polls on a network that lets no socket through", async () => {
  server.socketsBlocked = true;
  await launch();
  await wait(600_000);
  await push("seen");
  await wait(30_000);
  expect(heard).toEqual(["seen"]);
  expect(server.requests.length).toBeLessThan(50);
});

test("the background task reads every page, beside the socket, and says when it failed", async () => {
  await launch();
  kill();
  const types = Array.from({ length: 105 }, (_, n) => `${n}`);
  for (const type of types) server.push({ type });
  start();
  expect(await runBackgroundTasks()).toEqual([BackgroundTaskResult.Success]);
  expect(heard).toEqual(types);

  await push("both ways");
  noteFirstScreen();
  await Promise.all([wait(1010), runBackgroundTasks()]);
  expect(heard).toEqual([...types, "both ways"]);

  setConnected(false);
  expect(await runBackgroundTasks()).toEqual([BackgroundTaskResult.Failed]);
});

test("a sign-out made offline, or behind a Wi-Fi sign-in page, reaches the server later", async () => {
  await keepToken("token");
  await launch();
  setConnected(false);
  await dropToken();
  await wait(120_000);

  server.on("POST /devices", () => {
    server.off("POST /devices");
    return { data: "<html>" };
  });
  setConnected(true);
  await wait(40_000);
  expect(tokensRegistered()).toEqual(["Bearer token", undefined, undefined]);
});

test("a sign-in during the first registration is registered after it", async () => {
  server.on(
    "POST /devices",
    (_request, real) =>
      new Promise((resolve) => setTimeout(resolve, 500, real())),
  );
  await launch();
  await keepToken("token");
  await wait(2000);
  expect(tokensRegistered()).toEqual([undefined, "Bearer token"]);
});

test("a failing handler stops no message", async () => {
  await launch();
  stops.push(pushChannel.onMessage(() => Promise.reject(new Error("broken"))));
  await push("first");
  await push("second");
  expect(heard).toEqual(["first", "second"]);
});
