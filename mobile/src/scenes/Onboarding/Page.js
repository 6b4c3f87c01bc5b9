import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { SPACE, useAppTheme } from "~/theme";

import Seascape from "./Seascape";

/** One step: what the permission is for. */
export default function Page({ step, points }) {
  const { t } = useTranslation("onboarding");
  const { largeText } = useAppTheme();
  return (
    <>
      <Seascape />
      <Text variant="title" role="heading" aria-level={2}>
        {t(`${step}.title`)}
      </Text>
      {Object.entries(points).map(([point, icon]) => (
        <View key={point} style={styles.point}>
          {!largeText && <Icon name={icon} tone="primary" />}
          <Text style={styles.words}>{t(`${step}.${point}`)}</Text>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: "row", gap: SPACE.m },
  words: { flex: 1 },
});
