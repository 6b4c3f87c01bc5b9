import { useTranslation } from "react-i18next";
import { create } from "zustand";

import { formatAge } from "#core/format/index.js";

const useNow = create(() => Date.now());
setInterval(() => useNow.setState(Date.now()), 1000);

/** Whether `time` is over `ms` ago. It turns true by itself. */
export const useIsOlderThan = (time, ms) =>
  useNow((now) => now - Date.parse(time) > ms);

/** "4 min ago", kept up to date. */
export function Age({ since }) {
  const { t, i18n } = useTranslation("queue");
  const age = useNow((now) =>
    formatAge(now - Date.parse(since), { language: i18n.language }),
  );
  return <time dateTime={since}>{t("ago", { age })}</time>;
}
