import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import Icon from "~/components/Icon";
import Section from "~/components/Section";
import Text from "~/components/Text";
import { SPACE, useAppTheme } from "~/theme";

const ADVICE = {
  lifejackets: "lifebuoy",
  anchor: "anchor",
  watch: "radio-handheld",
  battery: "battery-charging-50",
  tow: "handshake-outline",
};

/** What to do until help comes. */
export default function WaitAdvice({ testID }) {
  const { t } = useTranslation("help", { keyPrefix: "wait" });
  const { largeText } = useAppTheme();
  return (
    <Section testID={testID} title={t("title")}>
      <Card role="list" style={styles.list}>
        {Object.entries(ADVICE).map(([advice, icon]) => (
          <View key={advice} role="listitem" accessible style={styles.item}>
            {!largeText && <Icon name={icon} tone="primary" />}
            <View style={styles.words}>
              <Text variant="strong">{t(`${advice}.title`)}</Text>
              <Text variant="small" muted>
                {t(`${advice}.detail`)}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.m },
  item: { flexDirection: "row", gap: SPACE.m },
  words: { flex: 1 },
});
