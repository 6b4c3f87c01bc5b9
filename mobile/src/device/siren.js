import {
  AudioModule,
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
// Android would play over a call that is already under way, so the app holds its own sound back.
let isHeldBack = false;
let isCallOverruled = false;

// The function comes from our patch (see patches/).
const isAndroidInCall = () =>
  Platform.OS === "android" && AudioModule.isInCall();

function mustWaitForCall() {
  const inCall = isAndroidInCall();
  isCallOverruled &&= inCall;
  return inCall && !isCallOverruled;
}

function play(player) {
  if (mustWaitForCall()) isHeldBack = true;
  else player.play();
}

// Pausing is not enough: when a call ends, Android restarts every player that the call interrupted.
function discard(player) {
  player?.pause();
  player?.remove();
  player?.release();
}

/** Starts the sentinel and a lasting siren, and answers whether the system allowed it. iOS refuses during a call. */
function playLoops() {
  isHeldBack = false;
  try {
    for (const player of [sentinel, siren])
      if (player?.loop && !player.playing) play(player);
    return true;
  } catch {
    return false;
  }
}

/** Plays again, on Android even over the call that is under way. */
export function takeAudioBack() {
  isCallOverruled = isAndroidInCall();
  playLoops();
}

/** Lets the app be heard in silent mode and with the screen off. The voice relies on it too. */
export async function openAudio() {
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
  playLoops();
}

/** Gives other apps their volume back. */
export function closeAudio() {
  discard(sentinel);
  sentinel = null;
  sentinelStarted = isCallOverruled = false;
  return setIsAudioActiveAsync(false);
}

/** Whether sound is being played, which keeps the phone from sleeping. */
export const isAudioRunning = () => sentinel?.playing === true;

/** Whether a call has the loudspeaker. After one, it restarts what the system does not: Android resumes only what it paused, and iOS nothing. */
export function isAudioTaken() {
  if (mustWaitForCall()) return true;
  if (!sentinel) return false;
  if (isHeldBack) playLoops();
  if (sentinel.playing) {
    sentinelStarted = true;
    return false;
  }
  return Platform.OS === "ios"
    ? !playLoops()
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
  play(siren);
}

export function setSirenVolume(volume) {
  sirenVolume = volume;
  if (siren) siren.volume = volume;
}
