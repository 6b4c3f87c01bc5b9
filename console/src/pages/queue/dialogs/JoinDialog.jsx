import { useState } from "react";
import { useTranslation } from "react-i18next";

import { distanceM } from "#core/geo.js";

import { Dialog, ErrorNotice, SearchField } from "../../../parts/index.js";
import { useCaseAction } from "../cases.js";
import { useOpenCases } from "../openCases.js";
import { apiPath } from "../paths.js";
import { useFoundCases } from "../useFoundCases.js";
import { nameOf } from "../words.js";
import { CaseChoice } from "./CaseChoice.jsx";
import { Submit } from "./Submit.jsx";

const MOST_SHOWN = 6;

/** The open cases likeliest to be the same boat: those of its phone or number, then the nearest. */
function likeliest({ siblings, position }) {
  const gapM = (row) =>
    position && row.position ? distanceM(position, row.position) : 1e9;
  const others = useOpenCases
    .getState()
    .cases.filter((row) => !siblings.some(({ id }) => id === row.id));
  return [...siblings, ...others.sort((a, b) => gapM(a) - gapM(b))];
}

/** Makes another open case part of this one. */
export function JoinDialog({ detail, onClose }) {
  const { t } = useTranslation("queue");
  const [suggested] = useState(() => likeliest(detail));
  const [q, setQ] = useState("");
  const found = useFoundCases({ view: "open", q }, { enabled: Boolean(q) });
  const join = useCaseAction("POST", apiPath(detail, "join"), {
    onSuccess: onClose,
  });
  const rows = (q ? found.items : suggested)
    .filter(({ id }) => id !== detail.id)
    .slice(0, MOST_SHOWN);

  function submit(event) {
    event.preventDefault();
    const otherId = new FormData(event.currentTarget).get("other");
    if (otherId) join.mutate({ otherId });
  }

  return (
    <Dialog
      title={t("join.title", {
        boat: nameOf(detail, t),
        reference: detail.reference,
      })}
      onClose={onClose}
    >
      <p>{t("join.text", { reference: detail.reference })}</p>
      <SearchField label={t("search")} onSearch={setQ} />
      <ErrorNotice error={found.error} />
      <form className="stack" onSubmit={submit}>
        {rows.length === 0 && <p className="muted">{t("join.none")}</p>}
        <ul className="choices">
          {rows.map((row) => (
            <CaseChoice
              key={row.id}
              row={row}
              type="radio"
              name="other"
              required
            />
          ))}
        </ul>
        <Submit action={join} disabled={rows.length === 0}>
          {t("join.confirm")}
        </Submit>
      </form>
    </Dialog>
  );
}
