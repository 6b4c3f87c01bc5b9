import { createNavigationContainerRef } from "@react-navigation/native";

export const navigationRef = createNavigationContainerRef();

let waiting = null;

/** Opens a screen from outside the screens; before the navigator exists, the last call waits for it. */
export function navigate(name, params) {
  if (navigationRef.isReady())
    navigationRef.navigate(name, params, { pop: true });
  else waiting = [name, params];
}

export function onNavigationReady() {
  const route = waiting;
  waiting = null;
  if (route) navigate(...route);
}
