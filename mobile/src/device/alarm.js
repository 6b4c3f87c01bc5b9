import { Vibration } from "react-native";
import { inOrder } from "./inOrder";
import { closeAudio, openAudio, playSiren, stopSiren } from "./siren";

// Three pulses, in step with the sound. Neither repeats, so neither needs a timer to stop it.
const VIBRATION_MS = [0, 1200, 300, 1200, 300, 1200];

const run = inOrder();

/** Takes the loudspeaker for the alarm and the voice, or gives it back. */
export const holdAudio = (held) => run(held ? openAudio : closeAudio);

/** Sounds and vibrates once. A phone that cannot play the sound still vibrates. */
export function soundAlarm() {
  Vibration.vibrate(VIBRATION_MS);
  run(playSiren);
}

export function silenceAlarm() {
  Vibration.cancel();
  run(stopSiren);
}
