import { useTranslation } from "react-i18next";

import Action from "~/components/Action";
import Row from "~/components/Row";
import { call } from "~/stores/outgoing";

/** Short numbers depend on the phone's network, so each says where it works. */
export default function ShortNumbers({ numbers }) {
  const { t } = useTranslation("distress");
  return numbers.map(({ number, country }, index) => {
    const place = country && t(`countries.${country}`, country);
    const props = {
      icon: "phone",
      tone: "danger",
      title: t("call", { number }),
      description: t(
        country
          ? number === "196"
            ? "short.french"
            : "short.local"
          : "short.mobile",
        { place },
      ),
      onPress: () => call(number),
    };
    return index === 0 ? (
      <Action key={number} testID="distress-call-short" {...props} />
    ) : (
      <Row key={number} testID={`distress-call-${number}`} {...props} />
    );
  });
}
