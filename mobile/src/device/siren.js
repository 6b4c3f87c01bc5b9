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

let isModeSet = false;
let siren = null;
let sirenVolume = 1;
// Plays silence while the audio is open. The system pauses it for a phone call, and that is how a call is noticed.
let sentinel = null;
let sentinelStarted = false;

// Pausing is not enough: when a call ends, Android restarts every player that the call interrupted.
function discard(player) {
  player?.pause();
  player?.remove();
  player?.release();
}

/** Starts the sentinel and a lasting siren, and answers whether the system allowed it. iOS refuses during a call. */
export function takeAudioBack() {
  try {
    for (const player of [sentinel, siren])
      if (player?.loop && !player.playing) player.play();
    return true;
  } catch {
    return false;
  }
}

/** Lets the app be heard in silent mode and with the screen off. The voice relies on it too. */
export async function openAudio() {
  // Only once, because on Android it also switches the speakerphone on, perhaps during a call.
  if (!isModeSet)
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: "duckOthers",
    });
  isModeSet = true;
  if (sentinel) return;
  // iOS would refuse this during a call, and opens the session by itself when a sound plays.
  if (Platform.OS === "android") await setIsAudioActiveAsync(true);
  sentinel = createAudioPlayer(silence, PLAYER_OPTIONS);
  sentinel.loop = true;
  takeAudioBack();
}

/** Gives other apps their volume back. */
export function closeAudio() {
  discard(sentinel);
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

export function stopSiren() {
  discard(siren);
  siren = null;
}

export function playSiren({ loop }) {
  stopSiren();
  siren = createAudioPlayer(alarm, PLAYER_OPTIONS);
  siren.loop = loop;
  siren.volume = sirenVolume;
  siren.play();
}

export function setSirenVolume(volume) {
  sirenVolume = volume;
  if (siren) siren.volume = volume;
}
