import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { shortReference } from "#core/assistance/reference.js";
import { spellDigits } from "#core/format/index.js";
import Card from "~/components/Card";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import useHelpStatus from "~/hooks/useHelpStatus";
import useNow from "~/hooks/useNow";
import { SPACE } from "~/theme";

/** The call's reference, and whether the desk has the boat on screen under it. */
export default function Reference({ entry }) {
  const { t, i18n } = useTranslation("help");
  const { tone, icon, title, detail } = useHelpStatus(entry, useNow(5000));
  const reference = shortReference(entry.id);
  return (
    <Card style={styles.card}>
      <View style={styles.reference}>
        <Text variant="strong" maxScale={1.5} muted>
          {t("facts.reference")}
        </Text>
        <Text
          testID="desk-reference"
          variant="title"
          size={28}
          accessibilityLabel={spellDigits(
            reference.replace(" ", ""),
            i18n.language,
          )}
        >
          {reference}
        </Text>
      </View>
      <View style={styles.notice}>
        <Icon name={icon} size={20} tone={tone} />
        <Text
          testID="desk-notice"
          variant="small"
          maxScale={1.5}
          aria-live="polite"
          style={styles.words}
        >
          <Text variant="small" maxScale={1.5} weight="bold" tone={tone}>
            {title}.
          </Text>{" "}
          {detail}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.s },
  reference: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACE.s,
  },
  notice: { flexDirection: "row", gap: SPACE.s },
  words: { flex: 1 },
});
