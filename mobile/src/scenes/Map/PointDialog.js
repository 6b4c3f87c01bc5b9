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
import { useAppTheme } from "~/theme";

/** A long-pressed point of the chart. */
export default function PointDialog({ point, boat, onDismiss }) {
  const { t } = useTranslation("map");
  const format = useFormat();
  const goTo = useGoTo();
  const { largeText } = useAppTheme();
  const fromBoat =
    boat &&
    t("point.fromBoat", {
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
