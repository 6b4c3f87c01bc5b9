import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import ConfirmAction from "~/containers/ConfirmAction";
import Screen, { CONTENT_STYLE } from "~/containers/Screen";
import {
  clearFinishedCases,
  selectHasFinished,
  useCases,
} from "~/stores/cases";
import { useStorageLoaded } from "~/stores/persistence";

import CaseRow from "./CaseRow";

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
          action={clearFinishedCases}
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
  const log = useCases();
  const loaded = useStorageLoaded();
  return (
    <Screen scroll={false}>
      <FlatList
        tabIndex={0}
        data={log.cases}
        initialNumToRender={6}
        contentContainerStyle={CONTENT_STYLE}
        renderItem={({ item }) => <CaseRow one={item} />}
        ListEmptyComponent={loaded ? Empty : null}
        ListFooterComponent={selectHasFinished(log) ? Clear : null}
      />
    </Screen>
  );
}
