import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { inOrder } from "./inOrder";

const run = inOrder("keeping the screen on");
const holders = new Set();

/**
 * Keeps the screen on while any `owner` holds it. Call it again on returning to the app: a
 * hidden page and a new Android activity have lost the lock, and only a fresh one restores it.
 */
export function holdScreenOn(owner, held) {
  if (holders.delete(owner)) run(() => deactivateKeepAwake(owner));
  if (!held) return;
  holders.add(owner);
  run(() => activateKeepAwakeAsync(owner));
}
