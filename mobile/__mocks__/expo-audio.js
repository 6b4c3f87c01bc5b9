import { Platform } from "react-native";

/** What a test can see of the loudspeaker. */
export const speaker = {};

export function reset() {
  Object.assign(speaker, { mode: {}, active: null, playing: false, plays: 0 });
}
reset();

export async function setAudioModeAsync(mode) {
  speaker.mode = mode;
}

export async function setIsAudioActiveAsync(active) {
  speaker.active = active;
  if (!active) speaker.playing = false;
}

export function createAudioPlayer(_source, { keepAudioSessionActive } = {}) {
  const player = {
    currentTime: 0,
    async seekTo(seconds) {
      player.currentTime = seconds;
    },
    play() {
      // Android stays silent once audio is switched off; iOS opens the session again.
      if (Platform.OS === "android" && speaker.active === false) return;
      // A player that has reached its end plays nothing until it is rewound.
      if (player.currentTime > 0) return;
      player.currentTime = Infinity;
      Object.assign(speaker, {
        active: true,
        playing: true,
        plays: speaker.plays + 1,
      });
    },
    pause() {
      speaker.playing = false;
      if (Platform.OS === "ios" && !keepAudioSessionActive)
        speaker.active = false;
    },
  };
  return player;
}
