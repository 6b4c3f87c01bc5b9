import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import announce from "~/device/announce";

const TYPING_PAUSE_MS = 700;

/** Tells a screen reader how many contacts a `filter` finds, once typing pauses. A list that is only sorted again says nothing. */
export default function useSpokenCount(firstRows, filter) {
  const { t } = useTranslation("directory");
  const spoken = useRef(null);
  useEffect(() => {
    if (spoken.current?.filter !== filter) spoken.current = null;
    if (!filter) return undefined;
    const timer = setTimeout(() => {
      const count = firstRows(Infinity).filter(
        ({ contact, centre }) => contact ?? centre,
      ).length;
      if (count !== spoken.current?.count)
        announce(t("search.found", { count }));
      spoken.current = { filter, count };
    }, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [filter, firstRows, t]);
}
