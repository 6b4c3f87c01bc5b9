// Follows AudioModule.kt as patched, and AudioModule.swift, with the "duckOthers" mode that the app uses.
import { Platform } from "react-native";

const players = new Set();
// Jest gives every asset the same value, so the siren is known by its volume: only it sets one.
const isSiren = (player) => "volume" in player;
const audible = () => [...players].filter(isSiren);

/** What a test can see of the loudspeaker. `playing`, `looping` and `volume` are the siren's. */
export const speaker = {
  get playing() {
    return audible().some(({ playing }) => playing);
  },
  get looping() {
    return audible().some(({ playing, loop }) => playing && loop);
  },
  get volume() {
    return audible().at(-1)?.volume;
  },
};

/** The phone's line, as a test uses it. */
export const line = {
  ring() {
    line.busy = true;
    for (const player of players) {
      player.interrupted = player.playing;
      player.playing = false;
    }
  },
  hangUp() {
    line.busy = false;
    // Android resumes what it paused. iOS only gives it its volume back.
    if (Platform.OS !== "android") return;
    for (const player of players) player.playing ||= player.interrupted;
  },
};

export function reset() {
  Object.assign(speaker, { mode: {}, active: null, plays: 0 });
  players.clear();
  Object.assign(line, { busy: false, onSpeaker: false });
}
reset();

export async function setAudioModeAsync(mode) {
  speaker.mode = mode;
  if (line.busy && Platform.OS === "android")
    line.onSpeaker ||= mode.shouldRouteThroughEarpiece === false;
}

export const AudioModule =
  Platform.OS === "android" ? { isInCall: () => line.busy } : {};

export async function setIsAudioActiveAsync(active) {
  if (active && line.busy && Platform.OS === "ios")
    throw new Error("Session activation failed");
  speaker.active = active;
  if (!active) for (const player of players) player.playing = false;
}

export function createAudioPlayer(_source, { keepAudioSessionActive } = {}) {
  const player = {
    loop: false,
    playing: false,
    isBuffering: false,
    play() {
      if (Platform.OS === "ios" && line.busy)
        throw new Error("Session activation failed");
      // Android plays over a call. It stays silent once audio is switched off; iOS opens the session again.
      if (Platform.OS === "android" && speaker.active === false) return;
      player.playing = true;
      speaker.active = true;
      if (isSiren(player)) speaker.plays += 1;
    },
    pause() {
      // Android still resumes it after a call that interrupted it.
      player.playing = false;
      if (Platform.OS === "ios" && !keepAudioSessionActive)
        speaker.active = false;
    },
    remove: () => players.delete(player),
    release: () => Object.freeze(player),
  };
  players.add(player);
  return player;
}
