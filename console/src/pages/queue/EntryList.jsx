import {
  mdiLifebuoy,
  mdiMedicalBag,
  mdiMessageTextOutline,
  mdiPhoneIncoming,
} from "@mdi/js";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "wouter";

import { formatPosition } from "#core/format/index.js";

import { Icon, useSteadyRows } from "../../parts/index.js";
import { Age, useIsOld } from "./Age.jsx";
import { boatName, entryPath, isUnseen } from "./entries.js";
import { EntryChips, summary } from "./EntryChips.jsx";

const NEIGHBOUR = {
  ArrowDown: "nextElementSibling",
  ArrowUp: "previousElementSibling",
};

function moveFocus(event) {
  if (!NEIGHBOUR[event.key]) return;
  event.preventDefault();
  event.target.closest("li")[NEIGHBOUR[event.key]]?.querySelector("a").focus();
}

function iconOf({ kind, channel, reason }) {
  if (reason === "medical") return mdiMedicalBag;
  if (kind === "call") return mdiPhoneIncoming;
  return channel === "sms" ? mdiMessageTextOutline : mdiLifebuoy;
}

const Row = memo(function Row({ entry, open, hasLeft }) {
  const { t, i18n } = useTranslation("queue");
  const old = useIsOld(entry.position) && !entry.closedAt;
  return (
    <li inert={hasLeft}>
      <Link
        href={entryPath(entry)}
        className="entry-row"
        aria-current={open || undefined}
        data-unseen={isUnseen(entry)}
        data-testid="queue-entry"
      >
        <Icon path={iconOf(entry)} />
        <strong>{boatName(entry) ?? t("unnamed")}</strong>
        <span className="reference">{entry.reference}</span>
        <span>{summary(entry, t)}</span>
        <span className="muted">
          <Age since={entry.receivedAt} />
        </span>
        <span className="whole muted">
          {entry.position
            ? formatPosition(entry.position, { language: i18n.language })
            : t(entry.erasedAt ? "position.erased" : "position.none")}
          {old && (
            <span className="old-position">
              {t("position.old")} · <Age since={entry.position.at} />
            </span>
          )}
        </span>
        <EntryChips entry={entry} className="whole" />
      </Link>
    </li>
  );
});

export function EntryList({ entries, openId }) {
  const { rows, hasLeft, listProps } = useSteadyRows(entries);
  return (
    <ul onKeyDown={moveFocus} {...listProps}>
      {rows.map((entry) => (
        <Row
          key={entry.id}
          entry={entry}
          hasLeft={hasLeft(entry)}
          open={Boolean(openId) && [entry.id, entry.sms?.id].includes(openId)}
        />
      ))}
    </ul>
  );
}
