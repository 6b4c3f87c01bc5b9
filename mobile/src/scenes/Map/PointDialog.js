import { useTranslation } from "react-i18next";

import {
  formatBearing,
  formatDistance,
  formatLat,
  formatLon,
} from "#core/format/index.js";
import { bearingDeg, distanceM } from "#core/geo.js";
import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import useFormat from "~/hooks/useFormat";
import useGoTo from "~/hooks/useGoTo";
import useTrust from "~/hooks/useTrust";
import { useAppTheme } from "~/theme";

/** A long-pressed point of the chart. */
export default function PointDialog({ point, onDismiss }) {
  const { t } = useTranslation("map");
  const format = useFormat();
  const goTo = useGoTo();
  const { largeText } = useAppTheme();
  const { fix: boat, trust, words } = useTrust();
  const fromBoat =
    boat &&
    t(trust.sure ? "point.fromBoat" : "point.fromDoubtful", {
      caution: words.caution,
      distance: formatDistance(distanceM(boat, point), format),
      bearing: formatBearing(bearingDeg(boat, point)),
    });

  function openWeather() {
    onDismiss();
    goTo("Weather", { lat: point.lat, lon: point.lon });
  }

  return (
    <Dialog
      testID="map-point"
      title={[formatLat(point.lat, format), formatLon(point.lon, format)].join(
        largeText ? "\n" : " ",
      )}
      message={fromBoat}
      onDismiss={onDismiss}
    >
      <Button
        testID="map-point-weather"
        icon="weather-windy"
        label={t("point.weather")}
        onPress={openWeather}
      />
      <Button outlined label={t("common:close")} onPress={onDismiss} />
    </Dialog>
  );
}
