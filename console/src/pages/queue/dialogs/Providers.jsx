import { useState } from "react";
import { useTranslation } from "react-i18next";

import { KINDS, KINDS_BY_SITUATION } from "#core/directory/contacts.js";
import { formatDistance } from "#core/format/index.js";

import { useResource } from "../../../api/index.js";
import { Button, Chip, Loaded, Tabs } from "../../../parts/index.js";
import { OpenChip, useInsurerClock } from "../../directory/OpenChip.jsx";
import { PhoneLink } from "../case/PhoneLink.jsx";
import { dotted } from "../words.js";

const KINDS_SHOWN = { tow: KINDS_BY_SITUATION.tow.join(), all: "" };

function ProviderList({ items, timeZone, onChoose }) {
  const { t, i18n } = useTranslation("queue");
  const { language } = i18n;
  const clock = useInsurerClock(timeZone);
  if (items.length === 0) return <p className="muted">{t("providers.none")}</p>;
  return (
    <ul className="providers">
      {items.map(
        ({ id, title, kind, port, distanceM, phone, schedule, deskOnly }) => (
          <li key={id} data-testid="provider">
            <div>
              <strong>{title[language]}</strong>
              <p className="muted">
                {dotted(
                  distanceM !== null && formatDistance(distanceM, { language }),
                  port,
                  KINDS[kind]?.[language],
                )}
              </p>
              <OpenChip schedule={schedule} clock={clock} />{" "}
              {deskOnly && (
                <Chip tone="warning">{t("directory:fields.deskOnly")}</Chip>
              )}
            </div>
            {phone && <PhoneLink number={phone} />}
            <Button
              label={t("providers.chooseNamed", { name: title[language] })}
              onClick={() => onChoose({ title, kind, deskOnly })}
            >
              {t("providers.choose")}
            </Button>
          </li>
        ),
      )}
    </ul>
  );
}

/** The directory's providers, the nearest to where the boat was at opening first. `onChoose` takes `{ title, kind, deskOnly }`. */
export function Providers({ position, onChoose }) {
  const { t } = useTranslation("queue");
  const [near] = useState({ lat: position?.lat, lon: position?.lon });
  const [shown, setShown] = useState("tow");
  const query = useResource("/operator/providers", {
    ...near,
    kind: KINDS_SHOWN[shown],
    limit: 8,
  });
  return (
    <section className="stack">
      <h3>{t(position ? "providers.nearest" : "providers.unplaced")}</h3>
      <Tabs
        label={t("views.label")}
        options={Object.keys(KINDS_SHOWN).map((value) => ({
          value,
          label: t(`providers.kinds.${value}`),
        }))}
        value={shown}
        onChange={setShown}
      />
      <Loaded query={query}>
        {(found) => <ProviderList {...found} onChoose={onChoose} />}
      </Loaded>
    </section>
  );
}
