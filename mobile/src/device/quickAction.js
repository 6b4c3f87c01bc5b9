import * as QuickActions from "expo-quick-actions";
import { Platform } from "react-native";

const ID = "mob";

/** Puts the man-overboard action in the menu of the app's home-screen icon. */
export function offerQuickAction(title) {
  const icon = Platform.OS === "ios" ? "symbol:lifepreserver" : null;
  QuickActions.setItems([{ id: ID, title, icon }]).catch(() => {});
}

/** Calls back when the action is chosen, at once if it launched the app. Returns the way to stop. */
export function onQuickAction(listener) {
  const handle = (action) => action?.id === ID && listener();
  handle(QuickActions.initial);
  const subscription = QuickActions.addListener(handle);
  return () => subscription.remove();
}
