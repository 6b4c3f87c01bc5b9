import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import useGoTo from "~/hooks/useGoTo";
import { isSignedIn } from "~/stores/account";

/** What the account lacks before a claim on this policy can be submitted, if anything. */
export function obstacleOf(account, policyId) {
  if (!isSignedIn(account)) return "signIn";
  const isUsable = ({ id, verified }) =>
    verified && (!policyId || id === policyId);
  if (account.policies.some(isUsable)) return null;
  if (account.policiesFailed) return "unchecked";
  if (policyId) return "boatGone";
  return account.policies.some(({ status }) => status === "pending")
    ? "pending"
    : "link";
}

/** Says why a draft is still one: an `obstacle`, or else the `failure` of a call that may be `unconfirmed`. */
export default function NotSubmitted({
  obstacle,
  failure,
  unconfirmed,
  onClose,
}) {
  const { t } = useTranslation("customers");
  const goTo = useGoTo();
  let title = t("form.notSent");
  let message = `${failure} ${t("form.kept")}`;
  if (obstacle) {
    title = t(`obstacle.${obstacle}.title`);
    message = `${t(`obstacle.${obstacle}.message`)} ${t("form.kept")}`;
  } else if (unconfirmed) {
    title = t("status.unconfirmed");
    message = t("statusNote.unconfirmed");
  }

  function openAccount() {
    onClose();
    goTo("Account");
  }

  return (
    <Dialog
      testID="claim-unsent"
      title={title}
      message={message}
      onDismiss={onClose}
    >
      {obstacle && (
        <Button
          testID="claim-open-account"
          label={t(`obstacle.${obstacle}.action`)}
          onPress={openAccount}
        />
      )}
      <Button
        testID="claim-unsent-close"
        outlined
        label={t("common:close")}
        onPress={onClose}
      />
    </Dialog>
  );
}
