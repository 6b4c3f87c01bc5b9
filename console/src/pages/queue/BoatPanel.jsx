import { useTranslation } from "react-i18next";

import { Chip, Facts, Panel } from "../../parts/index.js";
import { PhoneLink } from "./PhoneLink.jsx";

export function BoatPanel({ entry }) {
  const { t, i18n } = useTranslation("queue");
  const { type, lengthM, colour, mmsi, callSign } = entry.boat ?? {};
  const description = [
    type && t(`boat.types.${type}`),
    lengthM && `${lengthM.toLocaleString(i18n.language)} m`,
    colour,
  ];
  const numbers = new Set(
    [entry.callbackNumber, entry.sms?.from].filter(Boolean),
  );
  const isLinked = entry.policies.some(
    ({ policyNumber }) => policyNumber === entry.policyNumber,
  );
  // Only the insurer's register proves a policy: anything else is the boater's word.
  const policies = [...entry.policies];
  if (entry.policyNumber && !isLinked)
    policies.push({ policyNumber: entry.policyNumber });

  return (
    <Panel title={t("boat.title")}>
      {[...numbers].map((number) => (
        <PhoneLink
          key={number}
          number={number}
          prefix={t("boat.callBack")}
          data-testid="entry-call-back"
        />
      ))}
      {numbers.size === 0 && <p className="muted">{t("boat.noNumber")}</p>}
      <Facts
        items={[
          [t("boat.persons"), entry.personsOnBoard],
          [t("boat.description"), description.filter(Boolean).join(" · ")],
          mmsi && ["MMSI", mmsi],
          callSign && [t("boat.callSign"), callSign],
          [
            t("boat.policy"),
            policies.length > 0 &&
              policies.map(({ policyNumber, boatName, verified }, index) => (
                <p key={index}>
                  {policyNumber}
                  {boatName && ` · ${boatName}`}{" "}
                  <Chip tone={verified ? "success" : "neutral"}>
                    {t(verified ? "boat.verified" : "boat.unverified")}
                  </Chip>
                </p>
              )),
          ],
        ]}
      />
    </Panel>
  );
}
