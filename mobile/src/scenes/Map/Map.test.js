import { act } from "@testing-library/react-native";
import * as Location from "expo-location";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import {
  gpsFix,
  kill,
  launch,
  NOW,
  OFF_BREST,
  press,
  screen,
  setAppState,
  wait,
} from "#testing/phone";
import { build } from "~/device/build";
import Chart from "~/map/Chart";
import { readBoat, setSimulating } from "~/stores/position";

const SAILING = { ...OFF_BREST, speed: 5, course: 90 };
const expectShown = (values) =>
  Object.entries(values).forEach(([id, text]) =>
    expect(screen.getByTestId(`map-${id}`)).toHaveTextContent(text),
  );
const isShown = (testID) => screen.queryByTestId(testID) !== null;

describe("the figures", () => {
  test("unknown speed and course are dashes, beside the accuracy", async () => {
    await launch();
    await gpsFix({ ...OFF_BREST, accuracy: 65 });
    expectShown({
      speed: "—",
      course: "—",
      accuracy: "±65 m",
      lat: "48° 21.500' N",
    });
  });

  test("a moored boat has no course", async () => {
    await launch();
    await gpsFix({ ...OFF_BREST, speed: 0.04, course: 251 });
    expectShown({ speed: "0.0 kn", course: "—" });
  });

  test("they follow the language and the settings", async () => {
    await launch({
      settings: { language: "fr", speedUnit: "kmh", coordFormat: "dms" },
    });
    await gpsFix(SAILING);
    expectShown({ speed: "18,0 km/h", lon: `004° 47' 15,0" O` });
  });
});

describe("an old fix", () => {
  test("the GPS is lost after 10 s, and a repeated fix does not bring it back", async () => {
    await launch();
    await gpsFix(SAILING);
    await wait(10_000);
    expect(isShown("map-gps-lost")).toBe(false);
    await wait(100);
    expect(isShown("map-gps-lost")).toBe(true);
    expect(screen.getByTestId("map-speed")).toHaveStyle({
      textDecorationLine: "line-through",
    });

    await wait(20_400);
    await gpsFix({ ...SAILING, timestamp: NOW });
    expectShown({ "fix-age": "30 s" });
    await gpsFix(SAILING);
    expect(isShown("map-gps-lost")).toBe(false);
  });

  test("a sleep that stops every timer still ages it", async () => {
    await launch();
    await gpsFix(SAILING);
    await setAppState("background");
    jest.setSystemTime(NOW + 600_000);
    await setAppState("active");
    expectShown({ "fix-age": "10 min" });
  });

  test("the last run's fix comes back as old", async () => {
    await launch();
    await gpsFix(SAILING);
    await kill();
    await launch();
    expectShown({ lat: "48° 21.500' N" });
    expect(isShown("map-gps-lost")).toBe(true);
  });

  test("a phone clock 5 min fast gives a hint, not a lost GPS", async () => {
    await launch();
    for (let second = 0; second < 3; second++) {
      await wait(1000);
      await gpsFix({ ...SAILING, timestamp: Date.now() - 300_000 });
    }
    expect(isShown("map-gps-lost")).toBe(false);
    expectShown({ "clock-hint": /5 min ahead/ });
  });
});

describe("the watcher", () => {
  const die = (error) =>
    act(() => {
      const [watcher] = Location.system.watchers;
      Location.system.watchers.clear();
      if (error) watcher.onError(error);
    });

  test.each([
    ["an error", "kCLErrorLocationUnknown", 2000],
    ["a silent death", null, 30_000],
  ])("is renewed after %s", async (_name, error, ms) => {
    await launch();
    await die(error);
    await wait(ms);
    await gpsFix(SAILING);
    expectShown({ speed: "9.7 kn" });
    expect(Location.system.watchers.size).toBe(1);
  });
});

describe("access to location", () => {
  test.each([
    [
      "refused",
      { status: "denied" },
      "position-unavailable",
      /refused for this app/,
    ],
    [
      "switched off",
      { switchedOn: false },
      "position-unavailable",
      /switched off on this phone/,
    ],
    [
      "approximate",
      { precise: false },
      "position-approximate",
      /Turn on precise location/,
    ],
  ])(
    "%s: explained, with a way to the settings, and mended with no restart",
    async (name, system, testID, explanation) => {
      Linking.openSettings.mockResolvedValue();
      Linking.sendIntent.mockResolvedValue();
      Object.assign(Location.system, system);
      await launch();
      expect(screen.getByTestId(testID)).toHaveTextContent(explanation);

      await press("position-enable");
      expect(
        name === "switched off" && Platform.OS === "android"
          ? Linking.sendIntent
          : Linking.openSettings,
      ).toHaveBeenCalled();
      await setAppState("background");
      Object.assign(Location.system, {
        status: "granted",
        switchedOn: true,
        precise: true,
      });
      await setAppState("active");
      await gpsFix(SAILING);
      expect(isShown(testID)).toBe(false);
      expectShown({ speed: "9.7 kn" });
    },
  );

  test("onboarding asks for both permissions, and goes on when location is refused", async () => {
    Object.assign(Location.system, {
      status: "undetermined",
      answer: "denied",
    });
    await launch({ firstRun: true });
    await press("onboarding-continue");
    expect(isShown("position-unavailable")).toBe(true);
    await press("onboarding-continue");
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalled();
    await press("onboarding-continue");
    expectShown({ lat: "—" });
  });

  test("Distress is reachable before onboarding ends", async () => {
    await launch({ firstRun: true });
    await press("onboarding-distress");
    expect(isShown("distress-call-short")).toBe(true);
  });
});

describe("the simulated voyage", () => {
  afterEach(() => {
    build.demo = true;
  });

  test("moves the boat under a label, and leaves nothing behind", async () => {
    Location.system.status = "denied";
    await launch();
    await press("simulation-start");
    await wait(2000);
    expectShown({ speed: "6.0 kn" });
    await press("map-menu");
    expect(isShown("simulation-banner")).toBe(true);

    await setAppState("background");
    await kill();
    await launch();
    expectShown({ lat: "—" });
  });

  test("is impossible in a release", async () => {
    build.demo = false;
    Location.system.status = "denied";
    await launch();
    await act(() => setSimulating("voyage"));
    await wait(2000);
    expect(isShown("simulation-start")).toBe(false);
    expectShown({ lat: "—" });
  });
});

test("with the GPS lost, a long-pressed point is measured from the last known position", async () => {
  await launch();
  await gpsFix({ ...OFF_BREST, speed: 3.087, course: 90 });
  await wait(9 * 60_000 + 100);
  await act(() =>
    screen
      .UNSAFE_getByType(Chart.type)
      .props.onLongPress({ lat: 48.4, lon: -4.8 }),
  );
  expect(screen.getByTestId("map-point")).toHaveTextContent(
    /Last known position, 9 min old, may be 1.7 km out. This point is 2.55 NM from there/,
  );
});

test("a simulated fix says so, and the last real one comes back when the simulation stops", async () => {
  await launch();
  await gpsFix(OFF_BREST);
  await act(() => setSimulating("voyage"));
  expect(readBoat().trust).toMatchObject({ simulated: true, sure: false });
  await wait(20_000);
  await press("simulation-banner");
  expectShown({ lat: "48° 21.500' N", "fix-age": "20 s" });
});

test("in French, the course over the ground is « Route »", async () => {
  await launch({ settings: { language: "fr" } });
  expect(screen.getByTestId("map-instruments")).toHaveTextContent(/Route/);
});
