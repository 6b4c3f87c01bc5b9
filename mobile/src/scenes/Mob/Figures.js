import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  formatAccuracy,
  formatAge,
  formatBearing,
  formatDistance,
  formatElapsed,
  formatMetres,
} from "#core/format/index.js";
import { currentMarks, markNumber } from "#core/mob/event.js";
import { CLOSE_M } from "#core/mob/guidance.js";
import { situation } from "#core/mob/voice.js";
import { trustOfMark } from "#core/position/trust.js";
import { trustWords } from "#core/position/trustWords.js";
import Figure from "~/components/Figure";
import Text from "~/components/Text";
import useContentWidth from "~/hooks/useContentWidth";
import { SPACE, themedStyles } from "~/theme";

const SIZE = 56;
// On a leg of the search, the heading to steer must be the largest figure.
const SIZE_ON_A_LEG = 24;
const BEARING_SHARE = 0.4;
const SMALL = { variant: "small", weight: "bold", maxScale: 1.2 };

/** Why the figures may mislead: the boat's position is doubtful, or the place that they point to. */
function Cautions({ guidance: { way, places, kind } }) {
  const { t, i18n } = useTranslation("mob");
  const options = { language: i18n.language };
  const state = situation(way);
  const trust = kind === "estimate" ? null : trustOfMark(places[kind]);
  // A simulation has a banner of its own.
  const doubt =
    trust && trustWords({ ...trust, simulated: false }, options).doubt;
  return (
    <>
      {state !== "good" && (
        <Text testID={`mob-state-${state}`} tone="warning" {...SMALL}>
          {t(`figures.${trust?.known === false ? "unplaced" : state}`, {
            age: formatAge(way?.ageMs, options),
            accuracy: formatAccuracy(way?.accuracyM, options),
          })}
        </Text>
      )}
      {doubt && (
        <Text testID="mob-doubt" tone="warning" {...SMALL}>
          {t(`figures.doubt.${kind}`, { doubt })}
        </Text>
      )}
    </>
  );
}

/** Bearing, distance and the time in the water, which stay in view through every step. */
export default function Figures({ guidance }) {
  const { t, i18n } = useTranslation("mob");
  const styles = useStyles();
  const width = useContentWidth();

  const { event, kind, way, leg } = guidance;
  const isClose = Boolean(way) && way.distanceM < CLOSE_M;
  const isNumbered = kind === "mark" && currentMarks(event).length > 1;
  const look = {
    size: leg ? SIZE_ON_A_LEG : SIZE,
    muted: Boolean(leg) || way?.old || way?.vague,
  };
  const distance = { ...look, width: width * (1 - BEARING_SHARE) - SPACE.l };
  return (
    <View style={styles.panel}>
      <View style={{ width }}>
        <View style={styles.line}>
          <Text
            testID="mob-target"
            numberOfLines={1}
            tone={kind === "estimate" ? "warning" : undefined}
            muted
            style={styles.target}
            {...SMALL}
          >
            {t(`figures.to.${isNumbered ? "numbered" : kind}`, {
              number: markNumber(event, event.target.markId),
            })}
          </Text>
          <Text muted {...SMALL} weight="regular">
            {t("figures.inWater")}{" "}
            <Text testID="mob-elapsed" {...SMALL}>
              {formatElapsed(event.elapsedMs)}
            </Text>
            {event.elapsedMs < 3600_000 ? " min" : " h"}
          </Text>
        </View>
        <View style={styles.line}>
          <Figure
            testID="mob-bearing"
            width={width * BEARING_SHARE}
            fit="000°"
            {...look}
          >
            {formatBearing(way?.bearingDeg)}
          </Figure>
          {isClose ? (
            <Figure testID="mob-metres" fit="000 m" {...distance}>
              {formatMetres(Math.min(way.distanceM, CLOSE_M - 1))}
            </Figure>
          ) : (
            <Figure testID="mob-distance" {...distance}>
              {formatDistance(way?.distanceM, { language: i18n.language })}
            </Figure>
          )}
        </View>
        <Cautions guidance={guidance} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panel: {
    alignItems: "center",
    paddingVertical: SPACE.xs,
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
