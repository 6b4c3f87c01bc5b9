import { memo, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SPEED_UNITS } from "#core/format/index.js";
import Card from "~/components/Card";
import Text from "~/components/Text";
import useFormat from "~/hooks/useFormat";
import { SPACE, themedStyles, useAppTheme } from "~/theme";

import { dayTitle, isSameDay } from "./days";
import StepRow, { COLUMNS, TABLE_TEXT_SCALE } from "./StepRow";

// These fill a screen. The rest are drawn just after.
const FIRST_STEPS = 6;

function byDay(steps) {
  const days = [];
  for (const step of steps) {
    if (days.length > 0 && isSameDay(days.at(-1)[0].time, step.time))
      days.at(-1).push(step);
    else days.push([step]);
  }
  return days;
}

// Each row speaks its own labels, so screen readers skip these.
function ColumnHeads() {
  const { t } = useTranslation("weather");
  const styles = useStyles();
  const { speedUnit, language } = useFormat();
  const speed = SPEED_UNITS[speedUnit][language];
  const units = { wind: speed, gust: speed, wave: "m", pressure: "hPa" };
  return (
    <View aria-hidden style={styles.heads}>
      {Object.entries(COLUMNS).map(([column, style]) => (
        <View key={column} style={style}>
          <Text variant="label" size={12} maxScale={1} numberOfLines={1} muted>
            {t(`columns.${column}`)}
          </Text>
          <Text size={12} maxScale={TABLE_TEXT_SCALE} muted>
            {units[column]}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The steps, in one card a day. `greyed` takes their colours away. */
function ForecastTable({ steps, greyed }) {
  const { i18n } = useTranslation();
  const styles = useStyles();
  const { largeText } = useAppTheme();
  const shown = useDeferredValue(steps, steps.slice(0, FIRST_STEPS));
  return byDay(shown).map((day) => (
    <Card
      key={day[0].time}
      testID={greyed ? "weather-day-greyed" : "weather-day"}
      style={[styles.day, greyed && styles.greyed]}
    >
      <Text
        variant="strong"
        weight="bold"
        role="heading"
        aria-level={3}
        muted={greyed}
        style={styles.title}
      >
        {dayTitle(day[0].time, i18n.language)}
      </Text>
      {!largeText && <ColumnHeads />}
      <View role="list">
        {day.map((step) => (
          <StepRow key={step.time} step={step} greyed={greyed} />
        ))}
      </View>
    </Card>
  ));
}

// The boat's position redraws the screen every second; the table need not follow.
export default memo(ForecastTable);

const useStyles = themedStyles(({ tones }) => ({
  day: { gap: 0, padding: 0 },
  greyed: { backgroundColor: tones.neutral.soft },
  title: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
  heads: {
    flexDirection: "row",
    paddingHorizontal: SPACE.xs,
    paddingBottom: SPACE.xs,
  },
}));
