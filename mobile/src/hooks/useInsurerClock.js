import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { build } from "~/device/build";

import useNow from "./useNow";

const MINUTE = 60_000;

/** `{ now, timeZone, language }` for core's opening hours. It changes once a minute, as they do. */
export default function useInsurerClock() {
  const { language } = useTranslation().i18n;
  const now = Math.floor(useNow(5000) / MINUTE) * MINUTE;
  return useMemo(
    () => ({ now, timeZone: build.insurer.timeZone, language }),
    [now, language],
  );
}
