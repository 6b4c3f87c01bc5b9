import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { SPACE } from "~/theme";

const ACTIONS = {
  shout: "bullhorn",
  point: "hand-pointing-right",
  throw: "lifebuoy",
  mayday: "radio-handheld",
  propeller: "fan-off",
};

/** What to do in the first seconds, in order. */
export default function FirstActions() {
  const { t } = useTranslation("mob", { keyPrefix: "first" });
  return (
    <Card
      testID="mob-first-actions"
      role="list"
      aria-label={t("title")}
      style={styles.card}
    >
      {Object.entries(ACTIONS).map(([action, icon]) => (
        <View key={action} role="listitem" style={styles.action}>
          <Icon name={icon} size={22} tone="danger" />
          <Text size={15} maxScale={1.5} style={styles.words}>
            <Text size={15} maxScale={1.5} weight="bold">
              {t(`${action}.verb`)}
            </Text>{" "}
            {t(`${action}.rest`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingVertical: SPACE.s },
  action: { flexDirection: "row", alignItems: "center", gap: SPACE.s },
  words: { flex: 1 },
});
