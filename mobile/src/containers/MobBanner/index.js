import { useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import {
  formatAccuracy,
  formatAge,
  formatBearing,
  formatDistance,
  formatMetres,
  unbroken,
} from "#core/format/index.js";
import { CLOSE_M } from "#core/mob/guidance.js";
import Strip from "~/components/Strip";
import useGoTo from "~/hooks/useGoTo";
import useGuidance from "~/hooks/useGuidance";

function Banner() {
  const { t, i18n } = useTranslation("mob");
  const goTo = useGoTo();
  const guidance = useGuidance();
  if (!guidance) return null;

  const { event, kind, way, leg } = guidance;
  const options = { language: i18n.language };
  const figures = way
    ? [
        formatBearing(way.bearingDeg),
        way.distanceM < CLOSE_M
          ? formatMetres(way.distanceM)
          : formatDistance(way.distanceM, options),
        kind === "estimate" && t("target.estimate"),
        way.vague && unbroken(formatAccuracy(way.accuracyM, options)),
        way.old && t("banner.old", { age: formatAge(way.ageMs, options) }),
      ]
    : [t("figures.unknown")];
  const order = leg && [
    t("step.steer", { heading: formatBearing(leg.headingDeg) }),
  ];
  return (
    <Strip
      testID="mob-banner"
      tone={event.drill ? "warning" : "danger"}
      icon="lifebuoy"
      label={[event.drill ? t("drill.tag") : "MOB", ...(order ?? figures)]
        .filter(Boolean)
        .join(" · ")}
      action={t("banner.action")}
      onPress={() => goTo("Mob")}
    />
  );
}

/** Bearing and distance, or the search's heading, on every other screen while an event is active, and the way back to guidance. */
export default function MobBanner() {
  return useRoute().name === "Mob" ? null : <Banner />;
}
