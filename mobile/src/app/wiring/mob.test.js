import AsyncStorage from "@react-native-async-storage/async-storage";
import { act } from "@testing-library/react-native";
import { line, speaker } from "expo-audio";
import { disk } from "expo-file-system";
import { heldTags } from "expo-keep-awake";
import * as Location from "expo-location";
import { homeScreen } from "expo-quick-actions";
import { voice } from "expo-speech";
import { Platform, Vibration } from "react-native";

import { destination } from "#core/geo.js";
import {
  fallOverboard,
  holdEnd,
  isShown,
  jumpTo,
  sailTo,
  sentences,
  shown,
  skip,
  sleep,
  storedEvents,
} from "#testing/mob";
import {
  gpsFix,
  kill,
  launch,
  OFF_BREST,
  press,
  setAppState,
  wait,
} from "#testing/phone";
import { holdAudio, silenceAlarm, soundAlarm } from "~/device/alarm";
import { say } from "~/device/speech";
import { navigate } from "~/navigation/ref";
import { useAccount } from "~/stores/account";
import { checkLocationAccess } from "~/stores/locationAccess";
import { loadTrack, useMobTrail } from "~/stores/mobTrail";

async function stayAt(metres, seconds) {
  for (let passed = 0; passed < seconds; passed += 1) await sailTo(metres);
}

test("the alarm plays in silent mode and vibrates, and silencing it ends nothing", async () => {
  const [vibrate, cancel] = ["vibrate", "cancel"].map((name) =>
    jest.spyOn(Vibration, name),
  );
  await fallOverboard();
  expect(speaker).toMatchObject({
    playing: true,
    mode: { playsInSilentMode: true, shouldPlayInBackground: true },
  });
  expect(vibrate).toHaveBeenCalledTimes(1);
  expect(sentences()).toEqual([]);

  await press("mob-silence");
  expect(speaker).toMatchObject({ playing: false, active: true });
  expect(cancel).toHaveBeenCalled();
  await press("mob-skip");
  await sailTo(50, { course: 310 });
  expect(sentences()).toEqual([expect.stringMatching(/^Go back slowly/)]);

  await holdEnd();
  await press("mob-button");
  expect(speaker).toMatchObject({ playing: true, plays: 2 });
});

test("the voice follows the alarm in the user's language, never queues, and can be muted", async () => {
  await fallOverboard({ settings: { language: "fr" } });
  await press("mob-skip");
  await press("mob-rescue-told");
  await stayAt(50, 4);
  expect(sentences()).toEqual([]);
  await stayAt(50, 8);
  expect(voice.spoken).toHaveLength(2);
  expect(voice.spoken[0].language).toBe(Platform.OS === "ios" ? "fr-FR" : "fr");
  expect(voice.queue).toEqual(["Cap deux sept zéro. 50 mètres. Demi-tour."]);

  await press("mob-mute");
  await stayAt(50, 8);
  expect(voice.spoken).toHaveLength(2);
  await jumpTo(3704);
  await press("mob-unmute");
  await wait(1100);
  expect(sentences().at(-1)).toMatch(/2,0 milles/);
});

test("behind the dialer the track goes on and the voice waits for the app's return", async () => {
  await fallOverboard();
  await press("mob-call-rescue");
  await press("distress-call-bar");
  expect(speaker.playing).toBe(false);
  await setAppState("background");
  for (let step = 1; step <= 8; step += 1) await sailTo(step * 10);
  expect(sentences()).toEqual([]);
  expect(await loadTrack(storedEvents()[0].id)).toHaveLength(9);

  await setAppState("active");
  await wait(1100);
  expect(sentences()).toEqual([expect.stringMatching(/80 metres/)]);
});

test("the voice pauses when rescue rings back, and goes on after the call", async () => {
  await fallOverboard();
  await stayAt(50, 6);
  expect(voice.queue).toHaveLength(1);
  line.ring();
  await stayAt(50, 1);
  expect(voice.queue).toEqual([]);
  skip(60_000);
  await stayAt(50, 2);
  expect(sentences()).toHaveLength(1);

  line.hangUp();
  await stayAt(50, 1);
  expect(sentences()).toHaveLength(2);
});

test("the watch and an event share the siren and the voice, and neither silences the other", async () => {
  await fallOverboard();
  holdAudio("watch", true);
  soundAlarm("watch", { lasting: true });
  say("watch", "The anchor is dragging.", "en");
  await press("mob-silence");
  await press("mob-skip");
  expect(voice.queue).toEqual(["The anchor is dragging."]);
  expect(speaker).toMatchObject({ looping: true, volume: 0.2 });
  await wait(1500);
  expect(voice.queue).toEqual([expect.stringMatching(/^Go back/)]);

  await holdEnd();
  expect(speaker).toMatchObject({ looping: true, volume: 1, active: true });
  silenceAlarm("watch");
  holdAudio("watch", false);
  await wait();
  expect(speaker).toMatchObject({ playing: false, active: false });
});

test("with the screen off and no timers, fixes alone keep the track and the voice going", async () => {
  await fallOverboard();
  await press("mob-skip");
  expect([...Location.system.tasks.values()]).toMatchObject([
    {
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: "Man overboard" },
    },
  ]);
  await setAppState("background");
  for (let step = 1; step <= 12; step += 1) {
    skip(5000);
    await gpsFix({
      ...destination(OFF_BREST, step * 15, 90),
      speed: 3,
      course: 90,
    });
  }
  expect(sentences().length).toBeGreaterThanOrEqual(5);

  await setAppState("active");
  expect(shown("mob-metres")).toHaveTextContent("180 m");
  expect(shown("mob-elapsed")).toHaveTextContent("01:00");
  expect(isShown("mob-state-old")).toBe(false);
});

test("after a sleep with no fix the figures are old at once, and the voice says so", async () => {
  await fallOverboard();
  await jumpTo(100);
  await setAppState("background");
  skip(60_000);
  await setAppState("active");
  expect(shown("mob-state-old")).toHaveTextContent(/60 s old/);
  expect(sentences()).toEqual([expect.stringMatching(/GPS lost/)]);
});

test("when only coarse fixes come, the screen and the voice say so", async () => {
  await fallOverboard();
  await jumpTo(100);
  skip(200_000);
  await gpsFix({ ...OFF_BREST, accuracy: 300 });
  await wait(1100);
  expect(shown("mob-state-vague")).toHaveTextContent(/Weak GPS.*±300 m/);
  expect(sentences().at(-1)).toMatch(/Weak GPS/);
});

test("leaving the screen keeps everything running, and the end stops everything", async () => {
  await fallOverboard();
  await press("header-back");
  await jumpTo(100);
  expect(isShown("map-speed")).toBe(true);
  expect(shown("mob-banner")).toHaveTextContent(/270° · 100 m/);
  expect([heldTags.size, Location.system.tasks.size]).toEqual([1, 1]);

  await press("mob-banner");
  await holdEnd();
  await press("mob-done");
  await stayAt(100, 6);
  expect(isShown("mob-banner")).toBe(false);
  expect([heldTags.size, Location.system.tasks.size]).toEqual([0, 0]);
  expect(speaker).toMatchObject({ playing: false, active: false });
  expect(sentences()).toEqual([]);
});

test("signing out keeps the event, its start and its track", async () => {
  await fallOverboard();
  await sailTo(40);
  const [{ id, startedAt }] = storedEvents();
  await act(async () => {
    useAccount.setState({
      user: { id: "skipper", email: "skipper@example.com" },
    });
    navigate("Settings");
  });
  await press("settings-sign-out");
  await wait(5000);
  expect(useAccount.getState().user).toBeNull();
  expect(shown("mob-banner")).toHaveTextContent(/270° · 40 m/);

  await kill();
  await launch();
  expect(isShown("mob-screen")).toBe(true);
  expect(storedEvents()).toMatchObject([{ id, startedAt, status: "active" }]);
  expect(await loadTrack(id)).toHaveLength(2);
});

test("a restart keeps the track, waits for the first fix, and takes no notice of the phone's clock", async () => {
  await fallOverboard();
  for (const metres of [10, 20, 30]) await sailTo(metres);
  await kill();
  sleep(-3600_000);
  await launch();

  expect(shown("mob-elapsed")).toHaveTextContent("00:03");
  expect(
    useMobTrail.getState().points.map(({ elapsedMs }) => elapsedMs),
  ).toEqual([0, 1000, 2000, 3000]);
  expect(speaker.plays).toBe(1);

  await wait(5000);
  expect(sentences().at(-1)).toMatch(/Waiting for a position/);
  sleep(7200_000);
  await wait(1000);
  expect(shown("mob-elapsed")).toHaveTextContent(/^00:0[89]$/);
});

test("the home-screen action marks from a cold start, as a new event when the last was forgotten", async () => {
  await launch();
  expect(homeScreen.items).toMatchObject([{ title: "Man overboard" }]);
  await gpsFix(OFF_BREST);
  await act(async () => homeScreen.choose(homeScreen.items[0]));
  await wait();
  expect(isShown("mob-screen")).toBe(true);
  await kill();

  sleep(86_400_000);
  homeScreen.choose(homeScreen.items[0]);
  await launch();
  await sailTo(9000);
  await sailTo(9020);
  expect(shown("mob-metres")).toHaveTextContent("20 m");
  expect(shown("mob-elapsed")).toHaveTextContent("00:02");
  expect(storedEvents()).toMatchObject([
    { ...OFF_BREST, status: "ended" },
    { status: "active", marks: [{ lateMs: 1000 }] },
  ]);
});

test("guidance runs when nothing can be saved, and the mark is saved as soon as it can be", async () => {
  await launch();
  await gpsFix(OFF_BREST);
  const working = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockRejectedValue(new Error("No space left on device"));
  disk.full = true;
  await press("mob-button");
  await sailTo(40);
  AsyncStorage.setItem.mockImplementation(working);
  expect(shown("mob-metres")).toHaveTextContent("40 m");
  expect(isShown("storage-failing")).toBe(true);
  expect(storedEvents()).toEqual([]);

  await wait(1100);
  expect(storedEvents()).toMatchObject([OFF_BREST]);

  AsyncStorage.setItem.mockRejectedValue(new Error("No space left on device"));
  await holdEnd();
  await wait(20_000);
  AsyncStorage.setItem.mockImplementation(working);
  await wait(10_000);
  expect(storedEvents()).toMatchObject([{ status: "ended" }]);
});

test("tracking starts when location is allowed during the event", async () => {
  Location.system.status = "denied";
  await launch();
  await press("mob-button");
  expect(isShown("position-unavailable")).toBe(true);
  expect(isShown("mob-foreground-only")).toBe(true);

  Location.system.status = "granted";
  await act(checkLocationAccess);
  await wait();
  expect(Location.system.tasks.size).toBe(1);
  expect(isShown("mob-foreground-only")).toBe(false);
});
