import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from "expo-audio";
import { Platform } from "react-native";

import alarm from "~/assets/sounds/alarm.wav";
import silence from "~/assets/sounds/silence.wav";

// Otherwise iOS closes the audio session when a sound ends, under the voice.
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

let siren = null;
let sirenVolume = 1;
// Plays silence while the audio is open. The system pauses it for a phone call, and that is how a call is noticed.
let sentinel = null;
let sentinelStarted = false;

/** Starts the sentinel, and answers whether the system allowed it. iOS refuses during a call. */
export function takeAudioBack() {
  try {
    sentinel?.play();
    return true;
  } catch {
    return false;
  }
}

/** Lets the app be heard in silent mode and with the screen off. The voice relies on it too. */
export async function openAudio() {
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "duckOthers",
  });
  await setIsAudioActiveAsync(true);
  if (sentinel) return;
  sentinel = createAudioPlayer(silence, PLAYER_OPTIONS);
  sentinel.loop = true;
  takeAudioBack();
}

/** Gives other apps their volume back. */
export function closeAudio() {
  sentinel?.pause();
  sentinel?.remove();
  sentinel = null;
  sentinelStarted = false;
  return setIsAudioActiveAsync(false);
}

/** Whether sound is being played, which keeps the phone from sleeping. */
export const isAudioRunning = () => sentinel?.playing === true;

/** Whether a call has the loudspeaker. After one, Android restarts the sentinel by itself and iOS does not. */
export function isAudioTaken() {
  if (!sentinel) return false;
  if (sentinel.playing) {
    sentinelStarted = true;
    return false;
  }
  return Platform.OS === "ios"
    ? !takeAudioBack()
    : sentinelStarted && !sentinel.isBuffering;
}

export async function playSiren({ loop }) {
  siren ??= createAudioPlayer(alarm, PLAYER_OPTIONS);
  siren.loop = loop;
  siren.volume = sirenVolume;
  if (siren.currentTime > 0) await siren.seekTo(0);
  siren.play();
}

export function setSirenVolume(volume) {
  sirenVolume = volume;
  if (siren) siren.volume = volume;
}

export const stopSiren = () => siren?.pause();
