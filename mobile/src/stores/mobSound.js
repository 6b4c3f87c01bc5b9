import { create } from "zustand";

import { ALARM_MS } from "#core/mob/voice.js";
import { silenceAlarm, soundAlarm } from "~/device/alarm";
import { steadyNow } from "~/device/clock";
import { stopSpeaking } from "~/device/speech";
import { speakOverCall } from "~/device/speechCalls";

/** The name under which an event holds the siren, the voice, the screen and the GPS. */
export const MOB = "mob";

const READY = { alarmUntil: null, muted: false, onCall: false };

/**
 * `alarmUntil` is on the steady clock, and `onCall` is true while a phone call keeps the voice quiet.
 * None of it is stored: every event and every restart begins with the voice on.
 */
export const useMobSound = create(() => READY);

export function raiseAlarm() {
  stopSpeaking(MOB);
  soundAlarm(MOB);
  useMobSound.setState({ alarmUntil: steadyNow() + ALARM_MS });
}

/** Stops the alarm and the sentence being spoken. The next sentence comes as usual. */
export function stopSound() {
  silenceAlarm(MOB);
  stopSpeaking(MOB);
  useMobSound.setState({ alarmUntil: null });
}

export function resetSound() {
  stopSound();
  useMobSound.setState(READY);
}

export function muteVoice() {
  stopSound();
  useMobSound.setState({ muted: true });
}

export function unmuteVoice() {
  speakOverCall();
  useMobSound.setState({ muted: false, onCall: false });
}
