import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useSettings } from "~/stores/settings";

/** The options of core's formatters. What is read to rescuers takes `{ language }` alone. */
export default function useFormat() {
  const { language } = useTranslation().i18n;
  const speedUnit = useSettings((state) => state.speedUnit);
  const coordFormat = useSettings((state) => state.coordFormat);
  return useMemo(
    () => ({ language, speedUnit, coordFormat }),
    [language, speedUnit, coordFormat],
  );
}
