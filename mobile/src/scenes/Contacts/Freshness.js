import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatDateTime } from "#core/format/index.js";
import Button from "~/components/Button";
import Text from "~/components/Text";
import { refreshDirectory, useDirectory } from "~/stores/directory";
import { SPACE } from "~/theme";

/** When the server last confirmed the contacts, with a button to ask it now. */
export default function Freshness() {
  const { t, i18n } = useTranslation("directory");
  const checkedAt = useDirectory((state) => state.checkedAt);
  const refreshing = useDirectory((state) => Boolean(state.refreshing));
  const [failedAfter, setFailedAfter] = useState();

  async function check() {
    if (!(await refreshDirectory())) setFailedAfter(checkedAt);
  }

  return (
    <View style={styles.block}>
      <Text
        testID="contacts-checked"
        variant="small"
        muted
        aria-live="polite"
        style={styles.centred}
      >
        {failedAfter === checkedAt && `${t("checked.failed")} `}
        {checkedAt
          ? t("checked.at", {
              time: formatDateTime(checkedAt, { language: i18n.language }),
            })
          : t("checked.never")}
      </Text>
      <Button
        testID="contacts-refresh"
        outlined
        icon="refresh"
        label={t("checked.now")}
        busy={refreshing}
        onPress={check}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACE.s, marginTop: SPACE.m },
  centred: { textAlign: "center" },
});
