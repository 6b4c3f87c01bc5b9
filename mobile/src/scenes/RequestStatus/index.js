import { useState } from "react";
import { useTranslation } from "react-i18next";

import { isOpen } from "#core/assistance/progress.js";
import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import MissingEntry from "~/containers/MissingEntry";
import Screen from "~/containers/Screen";
import { SeaRescueAction, SeaRescueButton } from "~/containers/SeaRescue";
import WaitAdvice from "~/containers/WaitAdvice";
import useNow from "~/hooks/useNow";
import { useEntry } from "~/stores/helpLog";
import { cancelRequest } from "~/stores/requests";

import NextSteps from "./NextSteps";
import Progress from "./Progress";
import Summary from "./Summary";
import useAutomaticText from "./useAutomaticText";

function Status({ entry }) {
  const { t } = useTranslation("help", { keyPrefix: "request.cancel" });
  const [asking, setAsking] = useState(false);
  const waiting = isOpen(entry, useNow(60_000)) && !entry.withdrawnAt;
  useAutomaticText(entry, { held: asking });

  function cancel() {
    cancelRequest(entry.id);
    setAsking(false);
  }

  return (
    // A change of key takes the page back to its top, where the new status is.
    <Screen
      key={String(waiting)}
      actions={<SeaRescueButton testID="request-distress" />}
    >
      {waiting && entry.message.reason === "medical" && (
        <SeaRescueAction testID="request-status-rescue-first" why="medical" />
      )}
      <Progress entry={entry} />
      <NextSteps entry={entry} />
      <Summary entry={entry} />
      {waiting && (
        <>
          <WaitAdvice testID="request-advice" />
          <Button
            testID="request-cancel"
            outlined
            icon="close"
            label={t("button")}
            onPress={() => setAsking(true)}
          />
        </>
      )}
      {waiting && asking && (
        <Dialog
          title={t("title")}
          message={t("message")}
          onDismiss={() => setAsking(false)}
        >
          <Button
            testID="request-cancel-keep"
            label={t("keep")}
            onPress={() => setAsking(false)}
          />
          <Button
            testID="request-cancel-confirm"
            outlined
            label={t("confirm")}
            onPress={cancel}
          />
        </Dialog>
      )}
    </Screen>
  );
}

export default function RequestStatus({ route }) {
  const entry = useEntry(route.params.id);
  return entry?.kind === "request" ? (
    <Status key={entry.id} entry={entry} />
  ) : (
    <MissingEntry />
  );
}
