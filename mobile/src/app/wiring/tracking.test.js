import { act } from "@testing-library/react-native";
import * as Location from "expo-location";
import { keepsTimersRunning } from "expo-task-manager";
import { Linking, Platform } from "react-native";

import {
  gpsFix,
  kill,
  launch,
  OFF_BREST,
  press,
  screen,
  setAppState,
  wait,
} from "#testing/phone";
import { usePosition } from "~/stores/position";
import { everySecond, holdTracking, useTracking } from "~/stores/tracking";

const onAndroid = Platform.OS === "android" ? test : test.skip;

const notified = () =>
  [...Location.system.tasks.values()].map(
    ({ foregroundService }) => foregroundService.notificationTitle,
  );

async function hold(holder) {
  const release = holdTracking(holder, { title: holder, body: "Tracking" });
  await wait();
  return async () => {
    release();
    await wait();
  };
}

test("the GPS runs until its last holder lets go, under the words of the most urgent", async () => {
  await launch({ path: "menu" });
  const releaseCase = await hold("case");
  const releaseMob = await hold("mob");
  const releaseWatch = await hold("watch");
  expect(notified()).toEqual(["mob"]);
  await releaseMob();
  expect(notified()).toEqual(["watch"]);

  await setAppState("background");
  await releaseWatch();
  await gpsFix(OFF_BREST);
  expect(usePosition.getState().fix).toMatchObject(OFF_BREST);
  expect(useTracking.getState().foregroundOnly).toBe(false);
  await releaseCase();
  expect(notified()).toEqual([]);
});

test("tracking that a killed run left is stopped when nobody claims it", async () => {
  await launch({ path: "menu" });
  await hold("mob");
  await kill();
  await launch({ path: "menu" });
  expect(notified()).toEqual(["mob"]);
  await wait(10_000);
  expect(notified()).toEqual([]);
});

onAndroid(
  "timers outlast a lost GPS, however long the screen has been off",
  async () => {
    await launch({ path: "menu" });
    const release = await hold("watch");
    await setAppState("background");
    for (let minute = 0; minute < 23; minute++) {
      await act(() => jest.setSystemTime(Date.now() + 60_000));
      await gpsFix(OFF_BREST);
    }
    await act(() => jest.setSystemTime(Date.now() + 4 * 60_000));
    expect(keepsTimersRunning()).toBe(true);
    await release();
    expect(keepsTimersRunning()).toBe(false);
  },
);

test("a fix stands in for a timer that did not fire", async () => {
  await launch({ path: "menu" });
  const tick = jest.fn();
  const stop = everySecond(tick);
  await wait(2000);
  await gpsFix(OFF_BREST);
  expect(tick).toHaveBeenCalledTimes(2);
  jest.setSystemTime(Date.now() + 5000);
  await gpsFix(OFF_BREST);
  expect(tick).toHaveBeenCalledTimes(3);
  stop();
});

test("after a one-time grant has expired, the app asks again in place of opening Settings", async () => {
  Location.expireOneTimeGrant();
  await launch();
  await press("position-enable");
  expect(Linking.openSettings).not.toHaveBeenCalled();
  await gpsFix(OFF_BREST);
  expect(screen.getByTestId("map-lat")).toHaveTextContent("48° 21.500' N");
});
