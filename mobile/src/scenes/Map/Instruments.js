import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  formatAge,
  formatCourse,
  formatLat,
  formatLon,
  formatSpeed,
  UNKNOWN,
} from "#core/format/index.js";
import Figure from "~/components/Figure";
import Text from "~/components/Text";
import useContentWidth from "~/hooks/useContentWidth";
import useFormat from "~/hooks/useFormat";
import useTrust from "~/hooks/useTrust";
import { SPACE, themedStyles, useAppTheme } from "~/theme";

// Fixed samples keep the digits from changing size as the values change.
const WIDEST = { kn: "00.0 kn", kmh: "00.0 km/h" };
const SPEED_SHARE = 0.62;
const FIX_COLUMN = 84;

/** Speed, course, position and the fix's age, on a solid panel. */
export default function Instruments() {
  const { t } = useTranslation("map");
  const styles = useStyles();
  const { largeText } = useAppTheme();
  const format = useFormat();
  const width = useContentWidth();
  const { fix, trust, words } = useTrust();

  const speed = formatSpeed(fix?.speedMs, format);
  const lon = formatLon(fix?.lon, format);
  const widest =
    speed.length > WIDEST[format.speedUnit].length
      ? speed
      : WIDEST[format.speedUnit];
  const look = { tone: trust.old || trust.rough ? "warning" : undefined };
  const motion = {
    ...look,
    size: 48,
    fit: widest,
    width: width * SPEED_SHARE - SPACE.s,
    style: trust.old && styles.old,
  };
  const place = {
    ...look,
    size: 27,
    fit: lon.replace(/[EO]$/, "W"),
    width: largeText ? width : width - FIX_COLUMN,
  };

  return (
    <View
      testID="map-instruments"
      style={[styles.panel, trust.old && styles.stale]}
    >
      <View style={[styles.line, { width }]}>
        <View accessible style={{ width: width * SPEED_SHARE }}>
          <Text variant="label" maxScale={1.4} muted>
            {t("speed")}
          </Text>
          <Figure testID="map-speed" {...motion}>
            {speed}
          </Figure>
        </View>
        <View accessible style={styles.end}>
          <Text variant="label" maxScale={1.4} muted>
            {t("course")}
          </Text>
          <Figure testID="map-course" {...motion}>
            {formatCourse(fix)}
          </Figure>
        </View>
      </View>
      <View style={[styles.place, { width }]}>
        <View accessible>
          <Figure testID="map-lat" {...place}>
            {formatLat(fix?.lat, format)}
          </Figure>
          <Figure testID="map-lon" {...place}>
            {lon}
          </Figure>
        </View>
        <View accessible style={styles.fix}>
          <Text variant="label" maxScale={1.6} muted>
            {t("fixAge")}
          </Text>
          <Text
            testID="map-fix-age"
            variant="small"
            weight="bold"
            maxScale={1.6}
            {...look}
          >
            {fix ? formatAge(trust.ageMs, format) : UNKNOWN}
          </Text>
          {fix && (
            <Text
              testID="map-accuracy"
              variant="small"
              weight="bold"
              maxScale={1.6}
              {...look}
            >
              {words.error}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones, largeText }) => ({
  panel: {
    alignItems: "center",
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  stale: { backgroundColor: tones.warning.soft },
  old: { textDecorationLine: "line-through" },
  line: { flexDirection: "row", justifyContent: "space-between" },
  end: { alignItems: "flex-end" },
  place: {
    flexDirection: largeText ? "column" : "row",
    justifyContent: "space-between",
    paddingTop: SPACE.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  fix: largeText
    ? {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "baseline",
        columnGap: SPACE.m,
      }
    : { alignItems: "flex-end", justifyContent: "center" },
}));
