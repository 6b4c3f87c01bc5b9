import { useTranslation } from "react-i18next";

import { formatDistance } from "#core/format/index.js";

import { Chip, Panel } from "../../../parts/index.js";
import { PhoneLink } from "./PhoneLink.jsx";

/** The nearest centre, then the one in charge of the sector if that is another. */
export function RescuePanel({ centres }) {
  const { t, i18n } = useTranslation("queue");
  if (centres.length === 0) return null;
  return (
    <Panel title={t("rescue.heading")}>
      {centres.map((centre, index) => (
        <div key={centre.id} className="heading" data-testid="entry-centre">
          <div>
            <strong>{centre.name}</strong>{" "}
            <span className="muted">
              {formatDistance(centre.distanceM, { language: i18n.language })}
            </span>
            <div className="chips">
              {index === 0 && <Chip>{t("rescue.nearest")}</Chip>}
              {centre.inCharge && (
                <Chip tone="info">{t("rescue.inCharge")}</Chip>
              )}
            </div>
          </div>
          {centre.phone ? (
            <PhoneLink number={centre.phone} />
          ) : (
            <span className="muted">{t("rescue.noNumber")}</span>
          )}
        </div>
      ))}
    </Panel>
  );
}
