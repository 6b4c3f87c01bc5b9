import AsyncStorage from "@react-native-async-storage/async-storage";
import { BackgroundTaskResult } from "expo-background-task";
import { AppState, Platform } from "react-native";
import { stores } from "zustand";

import { setConnected } from "#testing/netInfo";
import { runBackgroundTasks, sendPush, sockets } from "#testing/push";
import { server } from "#testing/server";
import { setTokenSource } from "~/network/credentials";
import { noteFirstScreen } from "~/network/whenToSync";
import { pushChannel } from "~/notifications/pushChannel";
import { dropToken, keepToken, useSession } from "~/stores/session";

import wirePush from "./push";

const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const tokensRegistered = () =>
  server.received("POST /devices").map(({ headers }) => headers.Authorization);
let heard;
let stops;

function start() {
  stops = [
    pushChannel.onMessage(({ type }) => heard.push(type)),
    ...wirePush(),
  ];
}
const kill = () => stops.forEach((stop) => stop());
async function launch() {
  start();
  noteFirstScreen();
  await wait(1010);
}

beforeEach(async () => {
  jest.useFakeTimers();
  AppState.addEventListener = () => ({ remove() {} });
  setConnected(true);
  await dropToken();
  setTokenSource(() => useSession.getState().token);
  heard = [];
  await AsyncStorage.clear();
  for (const store of stores) store.setState(store.getInitialState(), true);
});

afterEach(() => {
  kill();
  server.reset();
  jest.restoreAllMocks();
});

test("registers with no account, and hears a message live", async () => {
  await launch();
  const [{ body, headers }] = server.received("POST /devices");
  const [{ url, hello }] = sockets.open;
  expect(body).toEqual({ platform: Platform.OS });
  expect(url).toMatch(/^wss?:\/\/[^?]+\/push\/socket$/);
  expect(hello).toEqual({ installation: headers["X-Installation"], cursor: 0 });
  await sendPush({ type: "seen" });
  expect(heard).toEqual(["seen"]);
});

test("catches up after a gap and after a kill, and repeats nothing", async () => {
  await launch();
  await sendPush({ type: "first" });
  setConnected(false);
  await sendPush({ type: "while offline" });
  expect(heard).toEqual(["first"]);
  setConnected(true);
  await wait(10);
  expect(heard).toEqual(["first", "while offline"]);

  kill();
  await sendPush({ type: "while closed" });
  await launch();
  expect(heard).toEqual(["first", "while offline", "while closed"]);
  expect(sockets.open.size).toBe(1);
});

test("replaces a socket that falls silent, and keeps one that is pinged", async () => {
  await launch();
  const [first] = sockets.open;
  for (let ping = 0; ping < 5; ping += 1) {
    await wait(25_000);
    first.hear({ type: "ping" });
  }
  expect([...sockets.open]).toEqual([first]);
  await wait(61_000);
  expect([sockets.open.size, sockets.open.has(first)]).toEqual([1, false]);
});

test("polls on a network that lets no socket through", async () => {
  sockets.blocked = true;
  await launch();
  await wait(600_000);
  await sendPush({ type: "seen" });
  await wait(30_000);
  expect(heard).toEqual(["seen"]);
  expect(server.requests.length).toBeLessThan(50);
});

test("the background task reads every page, beside the socket, and says when it failed", async () => {
  const types = Array.from({ length: 105 }, (_, n) => `${n}`);
  for (const type of types) await sendPush({ type });
  start();
  expect(await runBackgroundTasks()).toEqual([BackgroundTaskResult.Success]);
  expect(heard).toEqual(types);

  await sendPush({ type: "both ways" });
  await Promise.all([wait(1000), runBackgroundTasks()]);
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

  const answers = ["<html>", { signedIn: false }];
  server.on("POST /devices", () => ({ data: answers.shift() }));
  setConnected(true);
  await wait(40_000);
  expect(tokensRegistered()).toEqual(["Bearer token", undefined, undefined]);
  expect(sockets.open.size).toBe(1);
});

test("a sign-in during the first registration is registered after it", async () => {
  server.on(
    "POST /devices",
    () =>
      new Promise((resolve) =>
        setTimeout(resolve, 500, { data: { signedIn: false } }),
      ),
  );
  await launch();
  await keepToken("token");
  await wait(2000);
  expect(tokensRegistered()).toEqual([undefined, "Bearer token"]);
  expect(sockets.open.size).toBe(1);
});

test("a failing handler stops no message", async () => {
  const logged = jest.spyOn(console, "warn").mockImplementation(() => {});
  await launch();
  stops.push(pushChannel.onMessage(() => Promise.reject(new Error("broken"))));
  await sendPush({ type: "first" });
  await sendPush({ type: "second" });
  expect(heard).toEqual(["first", "second"]);
  expect(logged).toHaveBeenCalledTimes(2);
});
