import * as Speech from "expo-speech";
import { Platform } from "react-native";

const VOICES = { en: "en-GB", fr: "fr-FR" };

export const stopSpeaking = () => Speech.stop().catch(() => {});

/** Speaks at once: the system would queue it behind a bearing that is out of date. */
export function say(text, language) {
  stopSpeaking();
  // Android's module takes a bare language, and ignores a tag with a region.
  Speech.speak(text, {
    language: Platform.OS === "android" ? language : VOICES[language],
  });
}
