import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  formatBearing,
  formatDistance,
  formatMetres,
} from "#core/format/index.js";
import { markNumber } from "#core/mob/event.js";
import { CLOSE_M } from "#core/mob/guidance.js";
import Figure from "~/components/Figure";
import Text from "~/components/Text";
import useContentWidth from "~/hooks/useContentWidth";

import { SPACE, themedStyles } from "~/theme";

import Helm from "./Helm";

const SIZE = 68;
const BEARING_SHARE = 0.4;

/** Bearing and distance. Close in, metres take the large type and miles move up to the label. */
export default function MobInstruments({ guidance }) {
  const { t, i18n } = useTranslation("mob");
  const styles = useStyles();
  const width = useContentWidth();

  const { event, kind, way } = guidance;
  const muted = way?.old || way?.vague;
  const miles = formatDistance(way?.distanceM, { language: i18n.language });
  const close = Boolean(way) && way.distanceM < CLOSE_M;
  const target = kind === "mark" && event.marks.length > 1 ? "numbered" : kind;
  const distance = {
    size: SIZE,
    width: width * (1 - BEARING_SHARE) - SPACE.l,
    muted,
  };
  return (
    <View style={styles.panel}>
      <View style={{ width }}>
        <View style={styles.line}>
          <Text
            testID="mob-target"
            variant="small"
            weight="bold"
            maxScale={1.2}
            numberOfLines={1}
            tone={kind === "estimate" ? "warning" : undefined}
            muted
            style={styles.target}
          >
            {t(`bearingTo.${target}`, {
              number: markNumber(event, event.target.markId),
            })}
          </Text>
          <Text
            testID={close ? "mob-distance" : undefined}
            variant="small"
            weight="bold"
            maxScale={1.2}
            muted
          >
            {close ? miles : t("distance")}
          </Text>
        </View>
        <View style={styles.line}>
          <Figure
            testID="mob-bearing"
            size={SIZE}
            width={width * BEARING_SHARE}
            fit="000°"
            muted={muted}
          >
            {formatBearing(way?.bearingDeg)}
          </Figure>
          {close ? (
            <Figure testID="mob-metres" fit="000 m" {...distance}>
              {formatMetres(Math.min(way.distanceM, CLOSE_M - 1))}
            </Figure>
          ) : (
            <Figure testID="mob-distance" {...distance}>
              {miles}
            </Figure>
          )}
        </View>
        <Helm way={way} elapsedMs={event.elapsedMs} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panel: {
    alignItems: "center",
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.s,
  },
  target: { flexShrink: 1 },
}));
