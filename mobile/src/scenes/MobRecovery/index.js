import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import Section from "~/components/Section";
import Text from "~/components/Text";
import Screen from "~/containers/Screen";
import { SPACE } from "~/theme";

const TOPICS = ["approach", "lift", "cold"];

export default function MobRecovery() {
  const { t } = useTranslation("mob", { keyPrefix: "recovery" });
  return (
    <Screen testID="mob-recovery-advice">
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`${topic}.title`)}>
          <Card role="list">
            {t(`${topic}.steps`, { returnObjects: true }).map((step, index) => (
              <View key={step} role="listitem" style={styles.step}>
                <Text weight="bold" tone="primary">
                  {index + 1}
                </Text>
                <Text style={styles.words}>{step}</Text>
              </View>
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", gap: SPACE.m },
  words: { flex: 1 },
});
