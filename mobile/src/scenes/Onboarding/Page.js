import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { SPACE, useAppTheme } from "~/theme";

import Seascape from "./Seascape";

/** One step: what the permission is for, under the ways to get help at once. */
export default function Page({ step, points, shortcuts, children }) {
  const { t } = useTranslation("onboarding");
  const { largeText } = useAppTheme();
  return (
    <>
      <View style={styles.shortcuts}>{shortcuts}</View>
      {children}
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
  shortcuts: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s },
  point: { flexDirection: "row", gap: SPACE.m },
  words: { flex: 1 },
});
