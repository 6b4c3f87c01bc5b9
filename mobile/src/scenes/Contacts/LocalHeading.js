import { useTranslation } from "react-i18next";

import Text from "~/components/Text";
import useTrust from "~/hooks/useTrust";

import Heading from "./Heading";

/** Heads the local contacts, and says how far their distances can be trusted. */
export default function LocalHeading() {
  const { t } = useTranslation("directory", { keyPrefix: "local" });
  const { trust, words } = useTrust();
  return (
    <>
      <Heading>{t(trust.sure ? "near" : "title")}</Heading>
      {!trust.sure && (
        <Text testID="contacts-local-doubt" variant="small" tone="warning">
          {trust.known ? words.caution : t("noPosition")}
        </Text>
      )}
    </>
  );
}
