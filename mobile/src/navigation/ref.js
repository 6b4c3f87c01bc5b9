import { createNavigationContainerRef } from "@react-navigation/native";

export const navigationRef = createNavigationContainerRef();

let waiting = null;

/** Opens a screen from outside the screens; before the navigator exists, the last call waits for it. */
export function navigate(name, params) {
  if (navigationRef.isReady())
    navigationRef.navigate(name, params, { pop: true });
  else waiting = [name, params];
}

/** Mounts a screen out of sight, so that opening it later is quick. */
export function preload(name) {
  if (navigationRef.isReady()) navigationRef.preload(name);
}

export function onNavigationReady() {
  const route = waiting;
  waiting = null;
  if (route) navigate(...route);
}
