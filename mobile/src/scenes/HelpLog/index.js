import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { isOver } from "#core/assistance/progress.js";
import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import ConfirmAction from "~/containers/ConfirmAction";
import Screen, { CONTENT_STYLE } from "~/containers/Screen";
import useNow from "~/hooks/useNow";
import { forgetFinished, useHelpLog } from "~/stores/helpLog";

import EntryRow from "./EntryRow";

function Clear() {
  const { t } = useTranslation("help", { keyPrefix: "log.clear" });
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        testID="log-clear"
        outlined
        icon="delete-outline"
        label={t("button")}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmAction
          testID="log-clear"
          title={t("title")}
          message={t("message")}
          label={t("confirm")}
          action={async () => forgetFinished()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function Empty() {
  const { t } = useTranslation("help", { keyPrefix: "log.empty" });
  return (
    <EmptyState
      testID="log-empty"
      icon="phone-log-outline"
      title={t("title")}
      message={t("message")}
    />
  );
}

export default function HelpLog() {
  const { entries, loaded } = useHelpLog();
  const now = useNow(60_000);
  return (
    <Screen scroll={false}>
      <FlatList
        tabIndex={0}
        data={entries}
        extraData={now}
        initialNumToRender={6}
        contentContainerStyle={CONTENT_STYLE}
        renderItem={({ item }) => <EntryRow entry={item} now={now} />}
        ListEmptyComponent={loaded ? Empty : null}
        ListFooterComponent={
          entries.some((entry) => isOver(entry, now)) ? Clear : null
        }
      />
    </Screen>
  );
}
