import { useTranslation } from "react-i18next";

import { beaufortForce } from "#core/weather/beaufort.js";
import { callsForGaleAdvice, firstGaleStep } from "#core/weather/snapshot.js";
import Row from "~/components/Row";
import useGoTo from "~/hooks/useGoTo";

import { dayAndClock } from "./days";

/** Leads to the gale advice when the forecast or an alert calls for it. */
export default function GaleLink({ steps = [], alerts, now }) {
  const { t, i18n } = useTranslation("weather");
  const goTo = useGoTo();
  if (!callsForGaleAdvice({ steps, alerts })) return null;

  const step = firstGaleStep({ steps });
  const first = step && beaufortForce(step.windKn);
  const peak = Math.max(...steps.map(({ windKn }) => beaufortForce(windKn)));
  const [title, description] = step
    ? [
        t(peak > first ? "gale.forces" : "gale.force", { first, peak }),
        t("gale.from", { time: dayAndClock(step.time, now, i18n.language) }),
      ]
    : [t("gale.alert"), t("gale.advice")];
  return (
    <Row
      testID="weather-gale-advice"
      icon="windsock"
      tone="danger"
      title={title}
      description={description}
      onPress={() => goTo("Advice", { group: "gale" })}
    />
  );
}
