import { useTranslation } from "react-i18next";

import EmptyState from "~/components/EmptyState";
import { useHelpLog } from "~/stores/helpLog";

import Screen from "./Screen";

/** Stands for a call or request that an old link or notification points to. */
export default function MissingEntry() {
  const { t } = useTranslation("help", { keyPrefix: "log.missing" });
  const loaded = useHelpLog((state) => state.loaded);
  return (
    <Screen>
      {loaded && (
        <EmptyState
          icon="phone-log-outline"
          title={t("title")}
          message={t("message")}
        />
      )}
    </Screen>
  );
}
