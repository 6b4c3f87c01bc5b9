import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  clockOf,
  describeComingWeek,
  zoneNote,
} from "#core/directory/openingText.js";
import Card from "~/components/Card";
import Section from "~/components/Section";
import Text from "~/components/Text";
import { SPACE, themedStyles } from "~/theme";

/** The hours as the insurer wrote them, then the coming week as it will really be. */
export default function Hours({ contact: { hoursText, schedule }, clock }) {
  const { t } = useTranslation("directory");
  const styles = useStyles();
  const week = schedule ? describeComingWeek(schedule, clock) : [];
  if (!hoursText && week.length === 0) return null;
  // A week of like days needs no row under hours that say so already.
  const days = hoursText && week.length === 1 && !week[0].note ? [] : week;
  const zone = week.length > 0 && zoneNote(clock.now, clockOf(schedule, clock));
  return (
    <Section title={zone ? t("hoursIn", { zone }) : t("hours")}>
      <Card testID="contact-hours">
        {hoursText && <Text>{hoursText[clock.language]}</Text>}
        {days.map(({ day, periods, note }, index) => {
          const weight = index === 0 ? "bold" : "regular";
          return (
            <View
              key={day}
              accessible
              style={[styles.day, (hoursText || index > 0) && styles.ruled]}
            >
              <Text weight={weight}>{day}</Text>
              <View style={styles.periods}>
                {periods.map((period) => (
                  <Text key={period} weight={weight}>
                    {period}
                  </Text>
                ))}
                {note && (
                  <Text variant="small" tone="warning">
                    {note}
                  </Text>
                )}
              </View>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  day: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACE.m,
  },
  ruled: {
    paddingTop: SPACE.s,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  periods: { flexGrow: 1, maxWidth: "100%", alignItems: "flex-end" },
}));
