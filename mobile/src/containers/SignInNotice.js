import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import useGoTo from "~/hooks/useGoTo";
import { isSignedIn, useAccount } from "~/stores/account";
import { useStorageLoaded } from "~/stores/persistence";

/** Asks to sign in, or to sign in again, while nobody is. */
export default function SignInNotice() {
  const { t } = useTranslation("customers", { keyPrefix: "signIn" });
  const goTo = useGoTo();
  const account = useAccount();
  if (!useStorageLoaded() || isSignedIn(account)) return null;
  return (
    <Notice
      testID="sign-in-notice"
      tone={account.expired ? "warning" : "primary"}
      message={t(account.expired ? "expired" : "needed")}
    >
      <Button outlined label={t("title")} onPress={() => goTo("Account")} />
    </Notice>
  );
}
