import { useTranslation } from "react-i18next";
import { create } from "zustand";

import { formatAge } from "#core/format/index.js";

import { serverNow } from "../../api/index.js";

const useNow = create(() => serverNow());
setInterval(() => useNow.setState(serverNow()), 1000);

// A running app reports several times in this long.
const OLD_AFTER_MS = 120_000;

/** Whether a position is too old to trust. It turns true by itself. */
export const useIsOld = (position) =>
  useNow((now) => now - Date.parse(position?.at) > OLD_AFTER_MS);

/** "4 min ago", kept up to date. */
export function Age({ since }) {
  const { t, i18n } = useTranslation("queue");
  const age = useNow((now) =>
    formatAge(now - Date.parse(since), { language: i18n.language }),
  );
  return <time dateTime={since}>{t("ago", { age })}</time>;
}
