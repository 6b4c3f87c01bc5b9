// One voice for the whole app. Each `owner` ("mob", "watch", "case") has at most one
// sentence waiting, and owners take turns, so that none cuts another short.
import * as Speech from "expo-speech";
import { Platform } from "react-native";

import { lowerAlarm } from "./alarm";
import { steadyNow } from "./clock";
import reportError from "./reportError";
import { isOnCall, onCallStart } from "./speechCalls";

const VOICES = { en: "en-GB", fr: "fr-FR" };
// An engine that never reports the end of a sentence loses its turn after this long.
const LONGEST_SENTENCE_MS = 15_000;

const waiting = new Map();
let current = null;
let stopFollowingCalls = null;

function speakNext() {
  current = null;
  lowerAlarm(false);
  const [sentence] = waiting.values();
  if (!sentence) {
    stopFollowingCalls?.();
    stopFollowingCalls = null;
    return;
  }
  waiting.delete(sentence.owner);
  stopFollowingCalls ??= onCallStart(stopAll);
  const turn = { ...sentence, startedAt: steadyNow() };
  const finish = () => current === turn && speakNext();
  current = turn;
  Speech.speak(turn.text, {
    // Android's module takes a bare language, and ignores a tag with a region.
    language: Platform.OS === "android" ? turn.language : VOICES[turn.language],
    onStart: () => current === turn && lowerAlarm(true),
    onDone: finish,
    onStopped: finish,
    onError(error) {
      // A browser reports a sentence that was cut short as an error.
      if (current === turn) reportError("speaking", error);
      finish();
    },
  });
}

function cutShort() {
  current = null;
  Speech.stop().catch((error) => reportError("stopping the voice", error));
  speakNext();
}

function stopAll() {
  waiting.clear();
  cutShort();
}

/**
 * Speaks in place of the owner's earlier sentence, which is out of date, and after anyone
 * else's. During a phone call it says nothing and answers false.
 */
export function say(owner, text, language) {
  if (isOnCall()) return false;
  waiting.set(owner, { owner, text, language });
  if (!current) speakNext();
  else if (
    current.owner === owner ||
    steadyNow() - current.startedAt > LONGEST_SENTENCE_MS
  )
    cutShort();
  return true;
}

export function stopSpeaking(owner) {
  waiting.delete(owner);
  if (current?.owner === owner) cutShort();
}
