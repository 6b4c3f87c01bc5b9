import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { isUndelivered, msUntilText } from "#core/assistance/progress.js";
import { isInFront } from "~/device/appState";
import useCallDesk from "~/hooks/useCallDesk";
import { textRequest } from "~/stores/requests";

/** Opens the composer, once, if the 15 s run out while this screen is in front and not `held`. */
export default function useAutomaticText(entry, { held }) {
  const callDesk = useCallDesk();
  useFocusEffect(
    useCallback(() => {
      const now = Date.now();
      const waitMs = msUntilText(entry, now);
      if (held || entry.text || waitMs === 0 || !isUndelivered(entry, now))
        return undefined;
      const timer = setTimeout(
        () => isInFront() && textRequest(entry.id, callDesk),
        waitMs,
      );
      return () => clearTimeout(timer);
    }, [entry, held, callDesk]),
  );
}
