import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { describeOpening } from "#core/directory/openingText.js";

import { serverNow } from "../../api/index.js";
import { Chip } from "../../parts/index.js";

/** `{ now, timeZone, language }` for core's opening hours, kept current. */
export function useInsurerClock(timeZone) {
  const { language } = useTranslation().i18n;
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), 30_000);
    return () => clearInterval(timer);
  }, []);
  return useMemo(
    () => ({ now, timeZone, language }),
    [now, timeZone, language],
  );
}

/** Open or closed, in the words that phones use. */
export function OpenChip({ schedule, clock }) {
  const opening = describeOpening(schedule, clock);
  return (
    opening && (
      <Chip tone={opening.open ? "success" : "warning"}>{opening.text}</Chip>
    )
  );
}
