import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_MESSAGE_LENGTH } from "#core/assistance/schemas.js";
import IconButton from "~/components/IconButton";
import TextField from "~/components/TextField";
import { sendMessage } from "~/stores/caseActions";
import { saveMessageDraft, useCaseDrafts } from "~/stores/caseDrafts";
import { SPACE } from "~/theme";

/** A few words to the desk. They are kept as they are typed. */
export default function Composer({ caseId }) {
  const { t } = useTranslation("help", { keyPrefix: "thread" });
  const typed = useCaseDrafts(({ message }) =>
    message?.caseId === caseId ? message.text : "",
  );
  const text = typed.trim();
  const tooLong = [...text].length > MAX_MESSAGE_LENGTH;

  function send() {
    if (!text || tooLong) return;
    sendMessage({ text });
    saveMessageDraft(caseId, "");
  }

  return (
    <View style={styles.line}>
      <TextField
        testID="case-words"
        aria-label={t("write")}
        placeholder={t("placeholder")}
        enterKeyHint="send"
        value={typed}
        error={tooLong && t("tooLong", { limit: MAX_MESSAGE_LENGTH })}
        onChangeText={(words) => saveMessageDraft(caseId, words)}
        onSubmitEditing={send}
        style={styles.field}
      />
      <IconButton
        testID="case-send"
        tone="primary"
        icon="send"
        label={t("send")}
        disabled={!text || tooLong}
        onPress={send}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: SPACE.s },
  field: { flex: 1 },
});
