import { memo } from "react";
import { useTranslation } from "react-i18next";

import { toneOf } from "../cases.js";
import { useWhereabouts } from "../place.js";
import { dotted, nameOf, shortName, summaryOf } from "../words.js";

/** A case with a checkbox or a radio button, and enough about it to tell it from others. */
export const CaseChoice = memo(function CaseChoice({ row, ...input }) {
  const { t } = useTranslation("queue");
  const where = useWhereabouts(row);
  return (
    <li>
      <label className="choice" data-case={toneOf(row)}>
        <input value={row.id} {...input} />
        <span>
          <strong>{nameOf(row, t)}</strong>{" "}
          {dotted(
            row.reference,
            summaryOf(row, t),
            row.owner && t("owner.other", { name: shortName(row.owner) }),
          )}
          <span className="muted">
            {dotted(where, row.callbackNumber, row.note)}
          </span>
        </span>
      </label>
    </li>
  );
});
