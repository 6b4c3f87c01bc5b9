import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";

const ignoreChanges = () => () => {};
const whole = (state) => state;

/** Reads a store that changes every second, without redrawing a screen that lies under another. */
export default function useWhileFocused(store, select = whole) {
  return useSyncExternalStore(
    useIsFocused() ? store.subscribe : ignoreChanges,
    () => select(store.getState()),
  );
}
