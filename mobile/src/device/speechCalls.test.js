import { line, speaker } from "expo-audio";
import { voice } from "expo-speech";
import { Platform } from "react-native";

import { askForHelp, desk } from "#testing/help";
import { setAppState, wait } from "#testing/phone";

import { holdAudio, soundAlarm } from "./alarm";
import { isOnCall } from "./speechCalls";

const onAndroid = Platform.OS === "android" ? test : test.skip;

test("a message that comes during a call is spoken after it", async () => {
  await askForHelp();
  await wait(2000);
  line.ring();
  await setAppState("background");
  await desk.write("Put on lifejackets");
  await wait(20_000);
  expect([voice.spoken, line.onSpeaker]).toEqual([[], false]);

  line.hangUp();
  await wait(5000);
  expect(voice.spoken).toMatchObject([
    { text: expect.stringMatching(/Put on lifejackets$/) },
  ]);
});

onAndroid(
  "a call that never ends holds the alarm back for five minutes",
  async () => {
    line.ring();
    holdAudio("watch", true);
    soundAlarm("watch", { lasting: true });
    expect(isOnCall()).toBe(true);
    await wait(299_000);
    expect([isOnCall(), speaker.playing]).toEqual([true, false]);

    await wait(1000);
    expect([isOnCall(), speaker.looping]).toEqual([false, true]);
    await wait(1000);
    expect(isOnCall()).toBe(false);
  },
);
