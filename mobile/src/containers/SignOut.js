import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import useServerCall from "~/hooks/useServerCall";
import { useAccount } from "~/stores/account";
import { hasUnsentWork, useClaimDrafts } from "~/stores/claimDrafts";
import { signOut } from "~/stores/signIn";

import ConfirmAction from "./ConfirmAction";

/** The sign-out button, when someone is signed in. It asks first if a draft or a photo would be lost. */
export default function SignOut({ testID = "sign-out" }) {
  const { t } = useTranslation("customers", { keyPrefix: "signOut" });
  const user = useAccount((state) => state.user);
  const unsent = useClaimDrafts(hasUnsentWork);
  const [asking, setAsking] = useState(false);
  const { run, busy } = useServerCall();
  if (!user) return null;

  return (
    <>
      <Button
        testID={testID}
        outlined
        icon="logout"
        label={t("label")}
        busy={busy}
        onPress={() => (unsent ? setAsking(true) : run(signOut))}
      />
      {asking && (
        <ConfirmAction
          testID={testID}
          title={t("title")}
          message={t("message")}
          label={t("confirm")}
          action={signOut}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
