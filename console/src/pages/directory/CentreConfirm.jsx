import { useTranslation } from "react-i18next";

import { formatDistance, formatPosition } from "#core/format/index.js";
import { distanceM } from "#core/geo.js";
import { shownNumber } from "#core/phone/numbers.js";

import { Button, Facts, Notice } from "../../parts/index.js";

/** Whether a correction changes what a boater in distress dials, or which centre comes first. */
export const needsConfirming = (centre, correction) =>
  ["phone", "lat", "lon"].some((field) => centre[field] !== correction[field]);

/** What boaters will see of a corrected centre, and what they lose, before it is saved. */
export function CentreConfirm({ centre, correction, busy, onBack, onConfirm }) {
  const { t, i18n } = useTranslation("directory");
  const { language } = i18n;
  const movedM = distanceM(centre, correction);
  const numberOf = ({ phone }) =>
    phone ? shownNumber(phone) : t("centres.noNumber");
  const placeOf = (point) => formatPosition(point, { language });
  const change = (textOf) =>
    textOf(centre) === textOf(correction)
      ? textOf(centre)
      : `${textOf(centre)} → ${textOf(correction)}`;
  return (
    <div className="stack" data-testid="centre-confirm">
      <h3>{t("centres.confirmTitle")}</h3>
      <Facts
        items={[
          [t("fields.name"), correction.name],
          [t("fields.phone"), change(numberOf)],
          [t("fields.position"), change(placeOf)],
        ]}
      />
      {centre.phone && !correction.phone && (
        <Notice tone="error">{t("centres.losesNumber")}</Notice>
      )}
      {movedM > 0 && (
        <Notice tone="warning">
          {t("centres.moves", {
            distance: formatDistance(movedM, { language }),
          })}
        </Notice>
      )}
      <div className="row end">
        <Button variant="primary" busy={busy} onClick={onConfirm}>
          {t("centres.confirm")}
        </Button>
        <Button autoFocus onClick={onBack}>
          {t("centres.back")}
        </Button>
      </div>
    </div>
  );
}
