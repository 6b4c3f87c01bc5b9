import { useTranslation } from "react-i18next";

import { shownNumber } from "#core/phone/numbers.js";
import Button from "~/components/Button";
import Card from "~/components/Card";
import Dialog from "~/components/Dialog";
import Text from "~/components/Text";
import { copy, dismissFailure, useOutgoing } from "~/stores/outgoing";

/** When the phone will not open the dialer, the composer or the mail app: what to dial or type by hand. */
export default function OutgoingFailure() {
  const { t } = useTranslation("common", { keyPrefix: "outgoing" });
  const failed = useOutgoing((state) => state.failed);
  if (!failed) return null;

  const { kind, to, body, onCall } = failed;
  const email = kind === "email";
  return (
    <Dialog
      testID="outgoing-failure"
      title={t(`${kind}.title`)}
      message={t(`${kind}.message`)}
      onDismiss={dismissFailure}
    >
      {to.map((address) => (
        <Text
          key={address}
          testID="outgoing-address"
          selectable
          variant="title"
          size={email ? 18 : 28}
          maxScale={1.2}
        >
          {email ? address : shownNumber(address)}
        </Text>
      ))}
      <Button
        testID="outgoing-copy"
        outlined
        icon="content-copy"
        label={t(email ? "copyAddress" : "copyNumber")}
        onPress={() => copy(to.join(", "))}
      />
      {body ? (
        <Card>
          <Text testID="outgoing-body" selectable>
            {body}
          </Text>
          <Button
            testID="outgoing-copy-body"
            outlined
            icon="content-copy"
            label={t("copyText")}
            onPress={() => copy(body)}
          />
        </Card>
      ) : null}
      {onCall && (
        <Button
          testID="outgoing-call"
          icon="phone"
          label={t("callInstead")}
          onPress={() => {
            dismissFailure();
            onCall();
          }}
        />
      )}
      <Button
        testID="outgoing-close"
        outlined
        label={t("close")}
        onPress={dismissFailure}
      />
    </Dialog>
  );
}
