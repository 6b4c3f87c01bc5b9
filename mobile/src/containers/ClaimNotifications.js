import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import { onReturn } from "~/device/appState";
import { askToNotify, canNotify } from "~/notifications/local";

/** Says so while the phone will show neither a claim's progress nor a draft's last day. */
export default function ClaimNotifications() {
  const { t } = useTranslation("customers", { keyPrefix: "notifications" });
  const [allowed, setAllowed] = useState(true);
  useEffect(() => {
    const check = () => void canNotify().then(setAllowed);
    check();
    return onReturn(check);
  }, []);
  if (allowed) return null;

  async function allow() {
    if (await askToNotify()) setAllowed(true);
    else Linking.openSettings?.();
  }

  return (
    <Notice
      testID="claim-notifications-off"
      icon="bell-off"
      tone="neutral"
      message={t("off")}
    >
      <Button
        testID="claim-notifications-allow"
        outlined
        label={t("allow")}
        onPress={allow}
      />
    </Notice>
  );
}
