import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { inOrder } from "./inOrder";

const TAG = "man-overboard";

const run = inOrder();

/**
 * Keeps the screen on, or lets it sleep. Call it again on returning to the app: a hidden
 * page and a new Android activity have lost the lock, and only a fresh one restores it.
 */
export function holdScreenOn(held) {
  run(() => deactivateKeepAwake(TAG));
  if (held) run(() => activateKeepAwakeAsync(TAG));
}
