import alarm from "~/assets/sounds/alarm.wav";

import reportError from "./reportError";

let siren = null;
let sirenVolume = 1;

// A browser has no audio session, and cannot tell when a call takes the loudspeaker.
export const openAudio = () => {};
export const closeAudio = () => {};
export const takeAudioBack = () => {};
export const isAudioRunning = () => false;
export const isAudioTaken = () => false;

export function playSiren({ loop }) {
  siren ??= new Audio(alarm);
  Object.assign(siren, { loop, volume: sirenVolume, currentTime: 0 });
  // Not awaited: it stays pending until the file has loaded.
  siren.play().catch((error) => reportError("sounding the alarm", error));
}

export function setSirenVolume(volume) {
  sirenVolume = volume;
  if (siren) siren.volume = volume;
}

export const stopSiren = () => siren?.pause();
