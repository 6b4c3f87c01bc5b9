import { line, speaker } from "expo-audio";
import { Platform } from "react-native";

import { readErrorLog } from "~/storage/errorLog";

import { holdAudio, silenceAlarm, soundAlarm } from "./alarm";
import { isOnCall, speakOverCall } from "./speechCalls";

const onIos = Platform.OS === "ios" ? test : test.skip;
const onAndroid = Platform.OS === "android" ? test : test.skip;
const settle = () => new Promise(setImmediate);

async function raise() {
  holdAudio("watch", true);
  soundAlarm("watch", { lasting: true });
  await settle();
}

beforeEach(() => global.forgetAppModules());

test("an alarm that is answered during a call stays silent after it", async () => {
  await raise();
  line.ring();
  silenceAlarm("watch");
  holdAudio("watch", false);
  await settle();
  line.hangUp();
  expect(speaker.playing).toBe(false);
});

test("an alarm that is not answered sounds again after a call", async () => {
  await raise();
  line.ring();
  line.hangUp();
  expect(isOnCall()).toBe(false);
  expect(speaker.looping).toBe(true);
});

test("coming back to the app does not put a call on the loudspeaker", async () => {
  await raise();
  line.ring();
  holdAudio("watch", true);
  await settle();
  expect(line.onSpeaker).toBe(false);
});

onIos(
  "an alarm refused during a call is logged, and sounds later",
  async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    line.ring();
    await raise();
    expect(isOnCall()).toBe(true);
    expect(await readErrorLog()).toMatchObject([
      { doing: "using the loudspeaker" },
    ]);
    line.hangUp();
    expect(isOnCall()).toBe(false);
    expect(speaker.looping).toBe(true);
  },
);

onAndroid(
  "an alarm waits for a call under way, which stays off the loudspeaker",
  async () => {
    line.ring();
    await raise();
    expect([isOnCall(), speaker.playing, line.onSpeaker]).toEqual([
      true,
      false,
      false,
    ]);
    line.hangUp();
    expect([isOnCall(), speaker.looping]).toEqual([false, true]);
  },
);

onAndroid(
  "the boater can overrule one call, and the next is respected",
  async () => {
    line.ring();
    await raise();
    speakOverCall();
    expect([isOnCall(), speaker.looping]).toEqual([false, true]);
    line.hangUp();
    expect(isOnCall()).toBe(false);
    line.ring();
    expect(isOnCall()).toBe(true);
  },
);
