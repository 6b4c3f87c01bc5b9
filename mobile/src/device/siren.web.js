import sound from "~/assets/sounds/alarm.wav";

let player = null;

// A browser has no audio session to open or close.
export const openAudio = () => {};
export const closeAudio = () => {};

export function playSiren() {
  player ??= new Audio(sound);
  player.currentTime = 0;
  // Not awaited: it stays pending until the file has loaded, and fails offline.
  player.play().catch(() => {});
}

export const stopSiren = () => player?.pause();
