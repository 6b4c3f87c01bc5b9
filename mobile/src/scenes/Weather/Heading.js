import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import {
  formatAge,
  formatDistance,
  formatLat,
  formatLon,
  unbroken,
} from "#core/format/index.js";
import { distanceM } from "#core/geo.js";
import { isFromOldRun } from "#core/weather/snapshot.js";
import IconButton from "~/components/IconButton";
import Notice from "~/components/Notice";
import Text from "~/components/Text";
import useFormat from "~/hooks/useFormat";
import { SPACE, TOUCH, useAppTheme } from "~/theme";

import { dayAndClock } from "./days";

/** Where and when the forecast is for, and why it may not be the latest. `caution` is the doubt about the boat's position. */
export default function Heading({
  point,
  caution,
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
  // Fetching an old run again does not make it new.
  const updatedAt = isFromOldRun(snapshot)
    ? snapshot.modelRunAt
    : snapshot.fetchedAt;
  const facts = {
    distance,
    age: formatAge(now - Date.parse(updatedAt), format),
    end: dayAndClock(snapshot.steps.at(-1).time, now, format.language),
  };
  return (
    <>
      <View style={styles.line}>
        <View style={styles.words}>
          <Text
            testID="weather-place"
            variant="heading"
            role="heading"
            aria-level={2}
          >
            {(place === "boat" && caution) || t(`place.${place}`)}
          </Text>
          <Text testID="weather-position" variant="small" muted>
            {unbroken(formatLat(snapshot.lat, format))}{" "}
            {unbroken(formatLon(snapshot.lon, format))}
          </Text>
          <Text testID="weather-updated" variant="small" weight="semibold">
            {t("updated", {
              time: dayAndClock(updatedAt, now, format.language),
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
          title={t(`greyed.${greyed ?? "notRefreshed"}`, facts)}
          message={
            problem
              ? t(`problem.${problem}`)
              : greyed === "oldRun" && t("oldRun", facts)
          }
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
