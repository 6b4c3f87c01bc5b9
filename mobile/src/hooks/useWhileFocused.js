import { useNavigation } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";

const whole = (state) => state;

/** Reads a store that changes every second, without redrawing a screen as another covers it, or while it lies there. */
export default function useWhileFocused(store, select = whole) {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (redraw) => {
      const stops = [
        store.subscribe(() => navigation.isFocused() && redraw()),
        navigation.addListener("focus", redraw),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
