import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { onReturn } from "~/device/appState";

/** The phone's time, renewed every `everyMs` while the screen is in front. */
export default function useNow(everyMs) {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const tick = () => setNow(Date.now());
      tick();
      const timer = setInterval(tick, everyMs);
      const stop = onReturn(tick);
      return () => {
        clearInterval(timer);
        stop();
      };
    }, [everyMs]),
  );
  return now;
}
