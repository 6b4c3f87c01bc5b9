import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import { cancelCase } from "~/stores/caseActions";

/** Cancels the open case, after a question. `onAsking` hears whether that question is showing. */
export default function Cancel({ onAsking }) {
  const { t } = useTranslation("help", { keyPrefix: "cancel" });
  const [asking, setAsking] = useState(false);
  function ask(shown) {
    setAsking(shown);
    onAsking(shown);
  }
  return (
    <>
      <Button
        testID="request-cancel"
        outlined
        icon="close"
        label={t("button")}
        onPress={() => ask(true)}
      />
      {asking && (
        <Dialog
          title={t("title")}
          message={t("message")}
          onDismiss={() => ask(false)}
        >
          <Button
            testID="request-cancel-keep"
            label={t("keep")}
            onPress={() => ask(false)}
          />
          <Button
            testID="request-cancel-confirm"
            outlined
            label={t("confirm")}
            onPress={cancelCase}
          />
        </Dialog>
      )}
    </>
  );
}
