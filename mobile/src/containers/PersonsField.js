import { useTranslation } from "react-i18next";

import { MAX_PERSONS } from "#core/assistance/schemas.js";
import CountField from "~/components/CountField";

/** How many people are on board. */
export default function PersonsField(props) {
  const { t } = useTranslation("help", { keyPrefix: "persons" });
  return (
    <CountField
      label={t("label")}
      fewerLabel={t("fewer")}
      moreLabel={t("more")}
      max={MAX_PERSONS}
      {...props}
    />
  );
}
