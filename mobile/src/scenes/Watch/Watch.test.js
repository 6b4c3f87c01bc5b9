import { act } from "@testing-library/react-native";
import { speaker } from "expo-audio";
import { battery } from "expo-battery";
import * as Location from "expo-location";
import { tray } from "expo-notifications";
import { voice } from "expo-speech";

import { destination } from "#core/geo.js";
import { askForHelp, desk } from "#testing/help";
import {
  gpsFix,
  kill,
  launch,
  press,
  screen,
  setAppState,
  setOnline,
  wait,
} from "#testing/phone";
import { followCase, useWatch } from "~/stores/watch";

// About 900 m off the wild coast of Quiberon.
const OFF_QUIBERON = { lat: 47.485, lon: -3.155 };
const east = (metres) => destination(OFF_QUIBERON, metres, 90);
const state = () => screen.getByTestId("watch-state");
const lastSaid = () => JSON.stringify(voice.spoken.at(-1));

/** One fix every two seconds, at each of these distances to the east. */
async function lieAt(...distances) {
  for (const metres of distances) {
    await wait(2000);
    await gpsFix(east(metres));
  }
}

async function anchor() {
  await launch({ path: "watch" });
  await gpsFix(OFF_QUIBERON);
  await press("watch-anchor");
}

const driftOn = (fromM, seconds) =>
  lieAt(...Array.from({ length: seconds / 2 }, (_, step) => fromM + step * 2));
const drift = (seconds) => driftOn(0, seconds);

test("one tap sets the anchor, and one bad fix sounds nothing", async () => {
  await anchor();
  await lieAt(10, 2500, 12, 70, 11);
  expect(state()).toHaveTextContent("Holding");
  expect(screen.getByTestId("watch-detail")).toHaveTextContent(
    "11 m from the anchor, limit 50 m",
  );
  expect(speaker.looping).toBeFalsy();
  expect(screen.getByTestId("watch-limits")).toHaveTextContent(
    /not been tried on a real phone/,
  );
});

test("with the screen off a drag sounds, and goes on through a swing back and a restart until it is answered", async () => {
  await anchor();
  await setAppState("background");
  await lieAt(40, 55, 60, 65, 40, 20);
  expect([speaker.playing, speaker.looping]).toEqual([true, true]);
  expect(lastSaid()).toMatch(/The anchor is dragging/);
  expect(tray.shown()).toMatchObject([{ identifier: "watch-alarm" }]);

  await kill();
  await launch({ path: "menu" });
  await lieAt(20);
  expect([speaker.playing, speaker.looping]).toEqual([true, true]);
  expect(screen.getByTestId("watch-warning")).toHaveTextContent(/dragging/);
  await press("watch-banner-silence");
  expect(speaker.playing).toBe(false);
  await press("menu-watch");
  expect(state()).toHaveTextContent("Holding");
});

test("a lost GPS and a low battery each sound at anchor", async () => {
  await anchor();
  await wait(32_000);
  expect(state()).toHaveTextContent(/^GPS lost/);
  expect(speaker.playing).toBe(true);
  await press("watch-silence");

  battery.level = 0.1;
  battery.charging = false;
  await lieAt(...Array(20).fill(5));
  expect(screen.getByTestId("watch-advice")).toHaveTextContent(
    /battery is low/,
  );
  expect(speaker.playing).toBe(true);
});

test("the radius and the anchor can be changed, and only a confirmed End stops the watch", async () => {
  await anchor();
  await press("watch-radius-more");
  await press("watch-move");
  await press("watch-move-bearing-270");
  await press("watch-move-confirm");
  expect(screen.getByTestId("watch-detail")).toHaveTextContent(
    "30 m from the anchor, limit 60 m",
  );

  await press("watch-end");
  await press("watch-end-cancel");
  await act(() => followCase({}));
  await act(() => followCase(null));
  expect(Location.system.tasks.size).toBe(1);
  await press("watch-end");
  await press("watch-end-confirm");
  expect(Location.system.tasks.size).toBe(0);
  expect(tray.pending()).toEqual([]);
});

test("a phone that has killed the app says so within three minutes, and not before", async () => {
  await anchor();
  await lieAt(...Array(100).fill(5));
  expect(tray.shown()).toEqual([]);
  const killedAt = Date.now();
  await kill();
  jest.setSystemTime(killedAt + 180_000);
  expect(tray.shown()).toMatchObject([{ identifier: "watch-stopped" }]);
});

test("an anchor set without a good fix waits for one", async () => {
  await launch({ path: "watch" });
  await gpsFix({ ...east(400), accuracy: 900 });
  await press("watch-anchor");
  expect(state()).toHaveTextContent("Waiting for the GPS");
  await lieAt(0, 3);
  expect(screen.getByTestId("watch-detail")).toHaveTextContent(/^3 m from/);
});

test("in a case, a drift towards the shore is shown on any screen and spoken, with sea rescue a tap away", async () => {
  await launch({ path: "menu" });
  await act(() => followCase({}));
  await drift(50);
  expect(screen.getByTestId("shore-warning")).toHaveTextContent(
    /^Drifting towards the shore, about 10 minAnchor if you can/,
  );
  expect(lastSaid()).toMatch(/about 10 minutes. Anchor if you can/);
  expect(useWatch.getState().report).toMatchObject({
    state: "goingAshore",
    setDeg: 90,
    driftMs: 1,
  });
  await press("shore-rescue");
  expect(screen.getByTestId("distress-place")).toHaveTextContent(
    /west of Quiberon/,
  );

  await act(() => followCase({ underTow: true }));
  await lieAt(52);
  expect(screen.queryByTestId("shore-warning")).toBeNull();
});

test("a boat that was drifting before its case opened is warned within seconds", async () => {
  await launch({ path: "menu" });
  await drift(40);
  await act(() => followCase({}));
  await lieAt(40, 42, 44, 46);
  expect(screen.getByTestId("shore-warning")).toBeOnTheScreen();
});

test.each([{ underTow: true }, { situation: "drifting" }])(
  "once the case says %j, a boat that leaves its anchor ends that watch, but a new anchor is watched",
  async (openCase) => {
    await anchor();
    await act(() => followCase({ situation: "anchored" }));
    await lieAt(0);
    await act(() => followCase(openCase));
    await lieAt(-20);
    expect(state()).toHaveTextContent("Holding");
    await lieAt(-55, -60, -65);
    expect(speaker.playing).toBeFalsy();

    await press("watch-anchor");
    await lieAt(-100, -120, -125, -130);
    expect(state()).toHaveTextContent("Dragging");
    expect(speaker.playing).toBe(true);
  },
);

/** A boat whose crew gave this situation before the desk recorded its tow. */
async function towedFrom(situation) {
  await askForHelp({ fix: OFF_QUIBERON });
  await press(`case-situation-${situation}`);
  await wait(3000);
  await desk.setStatus("under_tow");
}

test.each([
  ["aground", "case-situation-drifting"],
  ["drifting", "case-situation-drifting"],
  ["drifting", "case-reply-worse"],
])(
  "a tow from %s that parts is watched again after %s, offline and through a restart, until the desk records it anew",
  async (situation, word) => {
    await towedFrom(situation);
    await drift(50);
    expect(screen.queryByTestId("shore-warning")).toBeNull();

    await setOnline(false);
    await press(word);
    await driftOn(50, 50);
    expect(screen.getByTestId("shore-warning")).toBeOnTheScreen();

    await kill();
    await launch({ path: "menu" });
    await setOnline(true);
    await driftOn(100, 60);
    expect(screen.getByTestId("shore-warning")).toBeOnTheScreen();
    expect(desk.cases()[0].dangers).toContain("ashore");

    await desk.setStatus("under_tow");
    await lieAt(160);
    expect(screen.queryByTestId("shore-warning")).toBeNull();
    expect(desk.cases()[0].dangers).toEqual([]);
  },
);

test.each([
  ["a restart", () => kill().then(() => launch({ path: "watch" }))],
  [
    "a new radius",
    () => press("watch-line").then(() => press("watch-radius-more")),
  ],
])("a boat towed from its anchor sounds nothing after %s", async (_, step) => {
  await towedFrom("anchored");
  await lieAt(0);
  await step();
  await lieAt(20, 45, 65, 70, 75);
  expect(speaker.playing).toBeFalsy();
  expect(state()).toHaveTextContent("Under way");
});

test("an anchor dropped while adrift is taken to be up once the tow begins", async () => {
  await launch({ path: "watch" });
  await act(() => followCase({ situation: "drifting" }));
  await gpsFix(OFF_QUIBERON);
  await press("watch-anchor");
  await act(() => followCase({ situation: "drifting", underTow: true }));
  await lieAt(20, 55, 60, 65);
  expect(speaker.playing).toBeFalsy();
});

test.each([
  [
    "dropped",
    async () => {
      await lieAt(0, -55, -60, -65, -30, 0);
      await press("watch-anchor");
      await kill();
      await launch({ path: "watch" });
    },
  ],
  [
    "moved",
    async () => {
      await lieAt(0);
      await press("watch-move");
      await press("watch-move-bearing-270");
      await press("watch-move-confirm");
    },
  ],
])("an anchor %s after the tow began still sounds", async (_, step) => {
  await towedFrom("anchored");
  await press("watch-line");
  await step();
  await lieAt(20, 55, 60, 65);
  expect(state()).toHaveTextContent("Dragging");
});

test("a boat towed from its anchor is watched at a new one, but not because things get worse", async () => {
  await towedFrom("anchored");
  await lieAt(0, -55, -60, -65);
  await press("case-reply-worse");
  expect(useWatch.getState().anchor).toBeNull();

  await press("case-situation-anchored");
  await lieAt(-65, -120, -125, -130);
  await wait(2000);
  expect(desk.cases()[0].dangers).toContain("dragging");
});

test("a request starts the watch by itself, and the desk is alerted with the same state", async () => {
  await askForHelp({ fix: OFF_QUIBERON });
  await desk.setStatus("acknowledged");
  await drift(50);
  await wait(2000);
  expect(screen.getByTestId("watch-line")).toHaveTextContent(
    /Drifting 1.9 kn towards 090°/,
  );
  expect(desk.cases()).toMatchObject([
    {
      alerts: expect.arrayContaining(["ashore"]),
      watch: { state: "goingAshore", hazard: "shore", minutes: 10 },
    },
  ]);
});

test("with no case and no anchor, the screen shows a drift without a sound, and stops when it is left", async () => {
  await launch({ path: "menu" });
  await press("menu-watch");
  await drift(50);
  expect(state()).toHaveTextContent(/^Drifting towards the shore/);
  expect(voice.spoken).toEqual([]);
  await press("header-back");
  await wait(1000);
  expect(useWatch.getState().report).toBeNull();
});

test("the demo's drift gives its warning within a minute", async () => {
  await launch({ path: "menu" });
  await press("menu-simulation-drift");
  await wait(45_000);
  expect(screen.getByTestId("shore-warning")).toHaveTextContent(
    /towards the shore/,
  );
  expect(lastSaid()).toMatch(/towards the shore/);
  // A second tap on Silence must not land on the anchor's button, which would end the warning.
  const buttons = screen.getAllByTestId(/^watch-(anchor|silence)$/);
  expect(buttons.at(-1).props.testID).toBe("watch-silence");
});
