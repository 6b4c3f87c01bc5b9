import { useTranslation } from "react-i18next";

import { shortNumbers } from "#core/rescue/shortNumbers.js";
import Button from "~/components/Button";
import usePositionCountry from "~/hooks/usePositionCountry";
import { call } from "~/stores/outgoing";
import { useRescueCentres } from "~/stores/rescueCentres";

/** The leading number in the bottom bar, where it stays under the thumb however the page is scrolled. */
export default function CallButton({ testID, size = "bar" }) {
  const { t } = useTranslation("distress");
  const centres = useRescueCentres();
  const [{ number }] = shortNumbers(centres, usePositionCountry());
  return (
    <Button
      testID={testID}
      size={size}
      tone="danger"
      outlined
      icon="phone"
      label={t("call", { number })}
      onPress={() => call(number)}
    />
  );
}
