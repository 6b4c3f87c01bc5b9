import { useTranslation } from "react-i18next";

import EmptyState from "~/components/EmptyState";
import CallDesk from "~/containers/CallDesk";

export default function NoMatch() {
  const { t } = useTranslation("directory");
  return (
    <EmptyState
      testID="contacts-empty"
      icon="account-search-outline"
      title={t("search.none")}
      message={t("search.noneHint")}
    >
      <CallDesk testID="contacts-call-desk" />
    </EmptyState>
  );
}
