import { useTranslation } from "react-i18next";

import { casualtyOf } from "#core/mob/casualty.js";
import { radioScript } from "#core/rescue/script.js";
import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import Text from "~/components/Text";
import useRadioBoat from "~/hooks/useRadioBoat";

/** A drill's call: the MAYDAY to say aloud, with nothing to dial. */
export default function Rehearsal({ event, onClose }) {
  const { t, i18n } = useTranslation("mob");
  const lines = radioScript({
    kind: "mayday",
    language: i18n.language,
    boat: useRadioBoat(),
    casualty: casualtyOf(event),
  });
  return (
    <Dialog
      testID="mob-rehearsal"
      title={t("drill.call.title")}
      message={t("drill.call.message")}
      onDismiss={onClose}
    >
      <Text variant="strong">{lines.join("\n")}</Text>
      <Button
        testID="mob-rehearsal-close"
        label={t("common:close")}
        onPress={onClose}
      />
    </Dialog>
  );
}
