import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import Row from "~/components/Row";
import { build } from "~/device/build";
import reportError from "~/device/reportError";

/** Opens the insurer's privacy policy. A browser opens it in another tab, so that a watch goes on. */
export default function PrivacyRow() {
  const { t } = useTranslation();
  const [message, setMessage] = useState(null);
  const { name: insurer, privacyUrl: url } = build.insurer;
  const close = () => setMessage(null);

  function open() {
    if (!url) setMessage(t("menu.noPrivacy", { insurer }));
    else
      Linking.openURL(url).catch((error) => {
        reportError("opening the privacy policy", error);
        setMessage(t("menu.privacyByHand", { url }));
      });
  }

  return (
    <>
      <Row
        testID="menu-privacy"
        icon="shield-lock-outline"
        title={t("menu.privacy")}
        onPress={open}
      />
      {message && (
        <Dialog title={t("menu.privacy")} message={message} onDismiss={close}>
          <Button label={t("close")} onPress={close} />
        </Dialog>
      )}
    </>
  );
}
