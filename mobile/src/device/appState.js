import { AppState } from "react-native";

export const isInFront = () => AppState.currentState !== "background";

/** Calls back when the app comes to the front (`true`) or leaves it (`false`). */
export function onFrontChange(listener) {
  const subscription = AppState.addEventListener("change", (state) =>
    listener(state === "active"),
  );
  return () => subscription.remove();
}

export const onReturn = (listener) =>
  onFrontChange((inFront) => inFront && listener());
