import { useTranslation } from "react-i18next";

import { formatAge } from "#core/format/index.js";
import Strip from "~/components/Strip";
import { usePosition } from "~/stores/position";

const MINUTE_MS = 60_000;

function selectSkewMinutes({ timing }) {
  const minutes = (timing?.skewMs ?? 0) / MINUTE_MS;
  return Math.abs(minutes) < 2 ? 0 : Math.round(minutes);
}

export default function ClockHint() {
  const { t, i18n } = useTranslation("map");
  const minutes = usePosition(selectSkewMinutes);
  if (!minutes) return null;
  const gap = formatAge(Math.abs(minutes) * MINUTE_MS, {
    language: i18n.language,
  });
  return (
    <Strip
      testID="map-clock-hint"
      tone="neutral"
      icon="clock-alert-outline"
      label={t(minutes > 0 ? "clock.fast" : "clock.slow", { gap })}
    />
  );
}
