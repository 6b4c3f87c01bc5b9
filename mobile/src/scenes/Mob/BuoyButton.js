import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import { recordBuoy } from "~/stores/mob";

import useSightingToast from "./useSightingToast";

export default function BuoyButton(props) {
  const { t } = useTranslation("mob", { keyPrefix: "seen" });
  const confirm = useSightingToast();
  return (
    <Button
      testID="mob-buoy"
      outlined
      label={t("buoy")}
      accessibilityHint={t("buoyHint")}
      onPress={() => confirm(recordBuoy())}
      {...props}
    />
  );
}
