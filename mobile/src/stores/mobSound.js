import { create } from "zustand";

import { ALARM_MS } from "#core/mob/voice.js";
import { silenceAlarm, soundAlarm } from "~/device/alarm";
import { steadyNow } from "~/device/clock";
import { stopSpeaking } from "~/device/speech";

const READY = { alarmUntil: null, muted: false, paused: false };

/**
 * `alarmUntil` is on the steady clock, and `paused` is for the length of a call.
 * None of it is stored: every event and every restart begins with the voice on.
 */
export const useMobSound = create(() => READY);

export function raiseAlarm() {
  stopSpeaking();
  soundAlarm();
  useMobSound.setState({ alarmUntil: steadyNow() + ALARM_MS });
}

/** Stops the alarm and the sentence being spoken, with any other `changes` to the state. */
export function hush(changes) {
  silenceAlarm();
  stopSpeaking();
  useMobSound.setState({ alarmUntil: null, ...changes });
}

export const resetSound = () => hush(READY);

export const muteVoice = () => hush({ muted: true });

export const unmuteVoice = () =>
  useMobSound.setState({ muted: false, paused: false });

export const pauseVoice = () => hush({ paused: true });

export const resumeVoice = () => useMobSound.setState({ paused: false });
