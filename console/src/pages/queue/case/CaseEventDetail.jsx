import { useTranslation } from "react-i18next";

import { providerOf } from "#core/assistance/helpSent.js";
import { formatPosition } from "#core/format/index.js";

import { Time } from "../../../parts/index.js";

// The facts whose values are codes, and where their words are.
const WORDS = {
  reason: "reasons",
  situation: "situations",
  language: "languages",
  "boat.type": "boat.types",
};

function Changes({ changes }) {
  const { t, i18n } = useTranslation("queue");
  function shown(field, value) {
    if (value == null || value === "") return "—";
    if (field === "position")
      return formatPosition(value, { language: i18n.language });
    return WORDS[field] ? t(`${WORDS[field]}.${value}`) : String(value);
  }
  return Object.entries(changes).map(([field, { from, to }]) => (
    <p key={field}>
      <span className="muted">{t(`fields.${field}`)}</span>{" "}
      {from != null && from !== "" && `${shown(field, from)} → `}
      {shown(field, to)}
    </p>
  ));
}

/** The particulars of one entry of a case's history, such as both versions of a corrected fact. */
export function CaseEventDetail({ entry: { action, detail } }) {
  const { t } = useTranslation("queue");
  if (!detail) return null;
  switch (action) {
    case "assistance.changed":
      return <Changes changes={detail.changes} />;
    case "assistance.dispatched":
      return (
        <p>
          {providerOf(detail)} · {t("help.expected")}{" "}
          <Time value={detail.etaAt} />
        </p>
      );
    case "assistance.handed_over":
      return (
        <p>
          {detail.from ?? "—"} → {detail.to ?? "—"}
        </p>
      );
    case "assistance.closed":
      return detail.outcome && <p>{t(`outcomes.${detail.outcome}`)}</p>;
    case "assistance.alerted":
      return <p>{t(`alerts.${detail.alert}.short`)}</p>;
    case "assistance.merged":
      return detail.reference && <p>{detail.reference}</p>;
    default:
      return null;
  }
}
