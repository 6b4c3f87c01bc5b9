import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import {
  lastRequest,
  msUntilText,
  needsText,
} from "#core/assistance/boater/progress.js";
import { isInFront } from "~/device/appState";
import useCallDesk from "~/hooks/useCallDesk";
import { textRequest } from "~/stores/caseActions";

/**
 * Opens the composer, once, if the 15 s run out while this screen is in front.
 * Returns `hold(true)`, which keeps it from opening over a question.
 */
export default function useAutomaticText(one) {
  const callDesk = useCallDesk();
  const [held, hold] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (held || !needsText(one) || lastRequest(one).text) return undefined;
      const waitMs = msUntilText(one, Date.now());
      if (waitMs === 0) return undefined;
      const timer = setTimeout(
        () => isInFront() && textRequest(callDesk),
        waitMs,
      );
      return () => clearTimeout(timer);
    }, [one, held, callDesk]),
  );
  return hold;
}
