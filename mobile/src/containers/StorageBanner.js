import { useTranslation } from "react-i18next";

import Strip from "~/components/Strip";
import { useHealth } from "~/stores/health";

export default function StorageBanner() {
  const { t } = useTranslation();
  if (!useHealth((state) => state.storageFailing)) return null;
  return (
    <Strip
      testID="storage-failing"
      role="alert"
      tone="warning"
      icon="content-save-alert"
      label={t("storageFailing")}
    />
  );
}
