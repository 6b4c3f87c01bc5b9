import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import PositionNotice from "~/containers/PositionNotice";
import Screen from "~/containers/Screen";
import useGoTo from "~/hooks/useGoTo";

import ClockHint from "./ClockHint";
import Instruments from "./Instruments";
import LiveChart from "./LiveChart";

export default function MapScene() {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const actions = (
    <>
      <Button
        testID="map-help"
        size="tab"
        icon="lifebuoy"
        label={t("help")}
        onPress={() => goTo("Help")}
      />
      <Button
        testID="map-weather"
        size="tab"
        outlined
        icon="weather-windy"
        label={t("map:weather")}
        onPress={() => goTo("Weather")}
      />
      <Button
        testID="map-share"
        size="tab"
        outlined
        icon="share-variant"
        label={t("map:share")}
        onPress={() => goTo("Share")}
      />
    </>
  );
  return (
    <Screen scroll={false} actions={actions}>
      {/* It scrolls only when banners and large text leave the chart too little room. */}
      <ScrollView bounces={false} contentContainerStyle={styles.column}>
        <Instruments />
        <PositionNotice flush offersVoyage lostTestID="map-gps-lost" />
        <ClockHint />
        <View style={styles.chart}>
          <LiveChart />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1 },
  chart: { flex: 1, minHeight: 180 },
});
