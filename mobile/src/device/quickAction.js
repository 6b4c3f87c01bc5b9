// The library is patched (see patches/) to hold an action until somebody listens, and then to report it once.
import * as QuickActions from "expo-quick-actions";
import { Platform } from "react-native";

import reportError from "./reportError";

const ID = "mob";

/** Puts the man-overboard action in the menu of the app's home-screen icon. */
export function offerQuickAction(title) {
  const icon = Platform.OS === "ios" ? "symbol:lifepreserver" : null;
  QuickActions.setItems([{ id: ID, title, icon }]).catch((error) =>
    reportError("offering the home-screen action", error),
  );
}

/** Calls back when the action is chosen, also if it launched the app. Returns the way to stop. */
export function onQuickAction(listener) {
  const subscription = QuickActions.addListener(
    (action) => action.id === ID && listener(),
  );
  return () => subscription.remove();
}
