import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Toggle from "~/components/Toggle";
import useServerCall from "~/hooks/useServerCall";
import { useAccount } from "~/stores/account";
import {
  clearFinishedCases,
  selectHasFinished,
  useCases,
} from "~/stores/cases";
import { hasUnsentWork, useClaimDrafts } from "~/stores/claimDrafts";
import { signOut } from "~/stores/signIn";

import ConfirmAction from "./ConfirmAction";

/** Confirms an `action` after which the phone may change hands, and offers to clear its finished cases. */
export function ConfirmLeaving({ action, ...props }) {
  const { t } = useTranslation("customers", { keyPrefix: "signOut" });
  const hasFinished = useCases(selectHasFinished);
  const [clearing, setClearing] = useState(false);

  async function leave() {
    await action();
    if (clearing) await clearFinishedCases();
  }

  return (
    <ConfirmAction {...props} action={leave}>
      {hasFinished && (
        <Toggle
          testID="clear-cases"
          label={t("clearCases")}
          description={t("clearCasesHint")}
          value={clearing}
          onChange={setClearing}
        />
      )}
    </ConfirmAction>
  );
}

/** The sign-out button, when someone is signed in. It asks first if something unsent would be lost, or a case left behind. */
export default function SignOut({ testID = "sign-out" }) {
  const { t } = useTranslation("customers", { keyPrefix: "signOut" });
  const user = useAccount((state) => state.user);
  const unsent = useClaimDrafts(hasUnsentWork);
  const hasFinished = useCases(selectHasFinished);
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
        onPress={() => (unsent || hasFinished ? setAsking(true) : run(signOut))}
      />
      {asking && (
        <ConfirmLeaving
          testID={testID}
          title={t(unsent ? "title" : "question")}
          message={unsent && t("message")}
          label={t(unsent ? "confirm" : "label")}
          action={signOut}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
