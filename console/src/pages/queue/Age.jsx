import { useTranslation } from "react-i18next";
import { create } from "zustand";

import { formatAge } from "#core/format/index.js";
import { trustOfReport } from "#core/position/trust.js";

import { serverNow } from "../../api/index.js";

/** The server's time, every second. Select from it what is shown, so that little is redrawn. */
export const useNow = create(() => serverNow());
setInterval(() => useNow.setState(serverNow()), 1000);

// A time in the future was stamped before the server's clock was set back, and must not pass for fresh.
const ageMs = (time, now) => Math.abs(now - Date.parse(time));

/** How far a reported position can be trusted at the time `now`. */
export const trustAt = (position, now) =>
  trustOfReport(position, ageMs(position?.at, now));

/** "4 min ago", kept up to date. */
export function Age({ since }) {
  const { t, i18n } = useTranslation("queue");
  const age = useNow((now) =>
    formatAge(now - Date.parse(since), { language: i18n.language }),
  );
  return <time dateTime={since}>{t("ago", { age })}</time>;
}

/** How long a boat has waited, to the minute: "12 min". */
export function Wait({ since }) {
  const { language } = useTranslation().i18n;
  const minutes = useNow((now) =>
    Math.max(0, Math.floor((now - Date.parse(since)) / 60_000)),
  );
  return (
    <time dateTime={since}>
      {minutes < 120
        ? `${minutes} min`
        : formatAge(minutes * 60_000, { language })}
    </time>
  );
}
