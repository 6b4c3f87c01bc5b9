import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import { getDesk } from "~/stores/directory";
import { call } from "~/stores/outgoing";

export default function NoMatch() {
  const { t } = useTranslation("directory");
  return (
    <EmptyState
      testID="contacts-empty"
      icon="account-search-outline"
      title={t("search.none")}
      message={t("search.noneHint")}
    >
      <Button
        icon="phone"
        label={t("search.callDesk")}
        onPress={() => call(getDesk().phone)}
      />
    </EmptyState>
  );
}
