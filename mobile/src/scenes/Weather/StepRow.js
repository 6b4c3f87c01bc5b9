import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  formatBearing,
  formatClock,
  formatDecimal,
  SPEED_UNITS,
  UNKNOWN,
} from "#core/format/index.js";
import { KNOTS_PER_MS } from "#core/geo.js";
import { beaufortForce, forceToBeware } from "#core/weather/beaufort.js";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import useFormat from "~/hooks/useFormat";
import { SPACE, themedStyles, useAppTheme } from "~/theme";

/** Six columns fit a small phone up to this text size. Much larger text turns each row into lines. */
export const TABLE_TEXT_SCALE = 1.1;

const column = (flex) => ({ flex, alignItems: "center" });
export const COLUMNS = StyleSheet.create({
  time: column(48),
  direction: column(40),
  wind: column(62),
  gust: column(46),
  wave: column(46),
  pressure: column(44),
});

// Colour only ever warns: tinted from force 5, and solid from force 7. A lighter wind has none.
function forceColours(force, { colors, tones }) {
  if (force >= 7) {
    const { fill, onFill, edge } = force === 7 ? tones.warning : tones.danger;
    return { ground: fill, ink: onFill, edge };
  }
  const { soft, text } = tones.warning;
  return force >= 5
    ? { ground: soft, ink: text, edge: text }
    : { ink: colors.text, edge: "transparent" };
}

function useValues(step) {
  const { speedUnit, language } = useFormat();
  const unit = SPEED_UNITS[speedUnit];
  const speed = (knots) => Math.round(knots * (unit.perMs / KNOTS_PER_MS));
  return {
    time: formatClock(step.time),
    direction: formatBearing(step.windDirDeg),
    wind: speed(step.windKn),
    gust: speed(step.gustKn),
    unit: unit[language],
    force: beaufortForce(step.windKn),
    wave:
      step.waveM === null ? UNKNOWN : formatDecimal(step.waveM, 1, language),
    pressure: Math.round(step.pressureHpa),
  };
}

/** One step of the forecast, which a screen reader speaks as one sentence. */
export default function StepRow({ step, greyed }) {
  const { t } = useTranslation("weather");
  const styles = useStyles();
  const { colors, tones, largeText } = useAppTheme();
  const values = useValues(step);
  const { ground, ink, edge } = greyed
    ? { ink: colors.muted, edge: colors.border }
    : forceColours(forceToBeware(step), { colors, tones });
  const lines = [
    "wind",
    "gust",
    step.waveM === null ? "noWave" : "wave",
    "pressure",
  ].map((line) => t(`step.${line}`, values));

  const cell = {
    size: 15,
    maxScale: TABLE_TEXT_SCALE,
    muted: greyed,
    numberOfLines: 1,
  };
  const large = largeText && { size: 16, maxScale: 2 };
  const time = (
    <Text {...cell} size={14} weight="semibold" {...large}>
      {values.time}
    </Text>
  );
  // From the north, the wind blows down the page.
  const arrow = (
    <Icon
      name="arrow-down-thick"
      size={largeText ? 32 : 20}
      color={greyed ? colors.muted : colors.text}
      style={{ transform: [{ rotate: `${step.windDirDeg}deg` }] }}
    />
  );
  const wind = (
    <View
      testID="weather-wind"
      style={[styles.wind, { backgroundColor: ground, borderColor: edge }]}
    >
      {!largeText && (
        <Text {...cell} size={16} weight="bold" color={ink}>
          {values.wind}
        </Text>
      )}
      <Text
        {...cell}
        size={12}
        maxScale={1}
        weight="semibold"
        color={ink}
        {...large}
      >{`F${values.force}`}</Text>
    </View>
  );

  return (
    <View
      testID="weather-step"
      role="listitem"
      accessible
      aria-label={[values.time, t("step.force", values), ...lines].join(", ")}
      style={largeText ? styles.block : styles.row}
    >
      {largeText ? (
        <>
          <View style={styles.blockHead}>
            {time}
            {arrow}
            {wind}
          </View>
          <Text variant="small" muted={greyed}>
            {lines.join("\n")}
          </Text>
        </>
      ) : (
        <>
          <View style={COLUMNS.time}>{time}</View>
          <View style={COLUMNS.direction}>
            {arrow}
            <Text {...cell} size={12} muted>
              {values.direction}
            </Text>
          </View>
          <View style={COLUMNS.wind}>{wind}</View>
          {["gust", "wave", "pressure"].map((name) => (
            <View key={name} style={COLUMNS[name]}>
              <Text {...cell}>{values[name]}</Text>
            </View>
          ))}
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => {
  const ruled = {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  };
  return {
    row: {
      ...ruled,
      flexDirection: "row",
      alignItems: "center",
      padding: SPACE.xs,
    },
    block: { ...ruled, gap: SPACE.xs, padding: SPACE.m },
    blockHead: { flexDirection: "row", alignItems: "center", gap: SPACE.m },
    wind: {
      flexDirection: "row",
      alignItems: "baseline",
      justifyContent: "center",
      gap: SPACE.xs,
      minWidth: 56,
      padding: SPACE.xs,
      borderRadius: 6,
      borderWidth: 1,
    },
  };
});
