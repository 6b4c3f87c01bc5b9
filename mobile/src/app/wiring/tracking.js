import { isInFront, onReturn } from "~/device/appState";
import {
  onBackgroundReading,
  startBackgroundTracking,
  stopBackgroundTracking,
} from "~/location/background";
import { receiveReading, usePosition } from "~/stores/position";
import {
  selectTrackingWords,
  trackingAnswers,
  useTracking,
} from "~/stores/tracking";

// Tracking outlives a killed app, and Android cannot start it again out of sight.
// So what an earlier run left is stopped only once its holders have had time to load.
const CLAIM_WITHIN_MS = 10_000;

const wantedWords = () => selectTrackingWords(useTracking.getState());

async function applyHolds() {
  // One holder may hand over to another in the same turn, which must not stop the GPS.
  await Promise.resolve();
  const words = wantedWords();
  if (!words) return stopBackgroundTracking();
  const started = await startBackgroundTracking(words);
  trackingAnswers.emit();
  // Android refuses while the app is hidden, though tracking that has started goes on.
  if (isInFront()) useTracking.setState({ foregroundOnly: !started });
}

/** The one owner of the GPS in the background. */
export default function wireTracking() {
  // A call, a spell in the background or a change of permission can each end it.
  const renew = () => wantedWords() && applyHolds();
  const leftover = setTimeout(
    () => wantedWords() || applyHolds(),
    CLAIM_WITHIN_MS,
  );
  onBackgroundReading(receiveReading);
  return [
    () => clearTimeout(leftover),
    useTracking.subscribe((state, before) => {
      if (selectTrackingWords(state) !== selectTrackingWords(before))
        applyHolds();
    }),
    usePosition.subscribe(({ access }, before) => {
      if (access !== before.access) renew();
    }),
    onReturn(renew),
  ];
}
