import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from "expo-audio";
import sound from "~/assets/sounds/alarm.wav";

let player = null;

/** Lets the app be heard in silent mode and with the screen off. The voice relies on it too. */
export async function openAudio() {
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "duckOthers",
  });
  await setIsAudioActiveAsync(true);
}

/** Gives other apps their volume back. */
export const closeAudio = () => setIsAudioActiveAsync(false);

export async function playSiren() {
  // Otherwise iOS closes the audio session when the sound ends, under the voice.
  player ??= createAudioPlayer(sound, { keepAudioSessionActive: true });
  if (player.currentTime > 0) await player.seekTo(0);
  player.play();
}

export const stopSiren = () => player?.pause();
