// Whether a phone call is under way, so that the voice does not talk over rescue.
// An app may not read the state of the line, but a call takes the loudspeaker from it.
import { onReturn } from "./appState";
import { steadyNow } from "./clock";
import createSignal from "./createSignal";
import { onDial } from "./dialer";
import { isAudioTaken, takeAudioBack } from "./siren";

// Android reports a music player as it does a call, and an app may leave it in call mode, so no pause may last for ever.
const LONGEST_PAUSE_MS = 5 * 60_000;

const starts = createSignal();
let dialledAt = null;
let takenAt = null;

/** Calls back when the dialer opens, or when a call is first noticed. */
export const onCallStart = starts.listen;

/** For a dialer that never hid the app, and so reports no return. */
export function forgetDialling() {
  dialledAt = null;
}

/** Ends the pause, whatever caused it. */
export function speakOverCall() {
  dialledAt = takenAt = null;
  takeAudioBack();
}

export function isOnCall() {
  const taken = isAudioTaken();
  if (taken && takenAt === null) {
    takenAt = steadyNow();
    starts.emit();
  }
  if (!taken && takenAt !== null) dialledAt = takenAt = null;
  const since = takenAt ?? dialledAt;
  if (since === null) return false;
  if (steadyNow() - since < LONGEST_PAUSE_MS) return true;
  speakOverCall();
  return false;
}

/** Counts the time from the opening of the dialer to the app's return as a call. Returns the way to stop. */
export function followDialling() {
  const stops = [
    onDial(() => {
      dialledAt = steadyNow();
      starts.emit();
    }),
    onReturn(forgetDialling),
  ];
  return () => {
    stops.forEach((stop) => stop());
    dialledAt = takenAt = null;
  };
}
