import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { formatDistance, formatPosition } from "#core/format/index.js";
import { distanceM } from "#core/geo.js";
import IconButton from "~/components/IconButton";
import Notice from "~/components/Notice";
import Text from "~/components/Text";
import useFormat from "~/hooks/useFormat";
import { SPACE, TOUCH, useAppTheme } from "~/theme";

import { dayAndClock } from "./days";

/** Where and when the forecast is for, and why it may not be the latest. */
export default function Heading({
  point,
  snapshot,
  greyed,
  problem,
  loading,
  refresh,
  now,
}) {
  const { t } = useTranslation("weather");
  const { tones } = useAppTheme();
  const format = useFormat();
  const distance = point && formatDistance(distanceM(snapshot, point), format);
  const elsewhere = !point || greyed === "far";
  const place = elsewhere ? "last" : point.chosen ? "chosen" : "boat";
  return (
    <>
      <View style={styles.line}>
        <View style={styles.words}>
          <Text variant="heading" role="heading" aria-level={2}>
            {t(`place.${place}`)}
          </Text>
          <Text testID="weather-position" variant="small" muted>
            {formatPosition(snapshot, format)}
          </Text>
          <Text testID="weather-updated" variant="small" weight="semibold">
            {t("updated", {
              time: dayAndClock(snapshot.fetchedAt, now, format.language),
            })}
          </Text>
        </View>
        {loading ? (
          <ActivityIndicator
            aria-label={t("loading")}
            color={tones.primary.text}
            style={styles.spinner}
          />
        ) : (
          point && (
            <IconButton
              testID="weather-refresh"
              icon="refresh"
              tone="primary"
              label={t("refresh")}
              onPress={refresh}
            />
          )
        )}
      </View>
      {(greyed || problem) && (
        <Notice
          testID={greyed ? "weather-greyed" : "weather-problem"}
          tone={greyed && greyed !== "offline" ? "warning" : "neutral"}
          icon={greyed === "offline" ? "cloud-off-outline" : "history"}
          title={t(`greyed.${greyed ?? "notRefreshed"}`, { distance })}
          message={problem && t(`problem.${problem}`)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.s },
  words: { flex: 1 },
  spinner: { width: TOUCH, height: TOUCH },
});
