import { useTranslation } from "react-i18next";

import { useSession } from "../../api/session.js";
import { Chip } from "../../parts/index.js";
import { isUnseen } from "./entries.js";

/** "Towing · 3 aboard" */
export const summary = ({ kind, reason, personsOnBoard }, t) =>
  [
    t(kind === "call" ? "call" : `reasons.${reason}`),
    personsOnBoard && t("aboard", { count: personsOnBoard }),
  ]
    .filter(Boolean)
    .join(" · ");

/** Where an entry stands, and whatever is unusual about it. */
export function EntryChips({ entry, className = "" }) {
  const { t } = useTranslation("queue");
  const mine = useSession(({ email }) => email === entry.acknowledgedBy);
  const open = !entry.closedAt;
  return (
    <span className={`chips ${className}`}>
      {isUnseen(entry) && <Chip tone="emergency">{t("chips.unseen")}</Chip>}
      {open && !isUnseen(entry) && (
        <Chip tone={mine ? "success" : "info"}>
          {mine
            ? t("chips.mine")
            : t("chips.taken", { name: entry.acknowledgedBy.split("@")[0] })}
        </Chip>
      )}
      {!open && <Chip>{t("chips.closed")}</Chip>}
      {entry.passedToRescueAt && <Chip tone="info">{t("chips.rescue")}</Chip>}
      {entry.cancelledAt && <Chip tone="warning">{t("chips.cancelled")}</Chip>}
      {entry.late && <Chip tone="warning">{t("chips.late")}</Chip>}
      {entry.sms && <Chip>SMS</Chip>}
    </span>
  );
}
