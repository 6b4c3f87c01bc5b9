// One siren for the whole app. Each `owner` ("mob", "watch", "case") starts and stops
// only its own share of it.
import { Vibration } from "react-native";

import { inOrder } from "./inOrder";
import {
  closeAudio,
  openAudio,
  playSiren,
  setSirenVolume,
  stopSiren,
} from "./siren";
import { followDialling } from "./speechCalls";

// Three pulses, in step with the sound.
const VIBRATION_MS = [0, 1200, 300, 1200, 300, 1200, 300];
const VOLUME_UNDER_VOICE = 0.2;

const run = inOrder("using the loudspeaker");
const holders = new Set();
const lastingAlarms = new Set();
let lastShortAlarm = null;
let stopFollowingDialling = null;

/**
 * Takes the loudspeaker for the alarm and the voice, or gives it back once no owner holds it.
 * Other apps play more quietly meanwhile, so hold it only while there is something to say.
 */
export function holdAudio(owner, held) {
  if (held) {
    holders.add(owner);
    stopFollowingDialling ??= followDialling();
    run(openAudio);
  } else if (holders.delete(owner) && holders.size === 0) {
    stopFollowingDialling();
    stopFollowingDialling = null;
    run(closeAudio);
  }
}

/**
 * Sounds and vibrates: once, or with `lasting` until it is silenced, which needs no timer.
 * A phone that cannot play the sound still vibrates.
 */
export function soundAlarm(owner, { lasting = false } = {}) {
  if (lasting) lastingAlarms.add(owner);
  else lastShortAlarm = owner;
  const loop = lastingAlarms.size > 0;
  // iOS ignores a pattern while another is running.
  Vibration.cancel();
  Vibration.vibrate(VIBRATION_MS, loop);
  run(() => playSiren({ loop }));
}

export function silenceAlarm(owner) {
  const wasSounding = lastingAlarms.delete(owner) || lastShortAlarm === owner;
  if (!wasSounding || lastingAlarms.size > 0) return;
  lastShortAlarm = null;
  Vibration.cancel();
  run(stopSiren);
}

/** Lets a sentence be heard over the siren. */
export const lowerAlarm = (lowered) =>
  setSirenVolume(lowered ? VOLUME_UNDER_VOICE : 1);
