import { useState } from "react";
import { useTranslation } from "react-i18next";

import { followedMark } from "#core/mob/event.js";
import { maydayScript } from "#core/rescue/mayday.js";
import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import Text from "~/components/Text";
import useGoTo from "~/hooks/useGoTo";
import useRadioBoat from "~/hooks/useRadioBoat";
import { useMob } from "~/stores/mob";

function Rehearsal({ onClose }) {
  const { t, i18n } = useTranslation("mob");
  const boat = useRadioBoat();
  const mark = useMob(({ active }) => active && followedMark(active));
  const lines = maydayScript({
    language: i18n.language,
    boat,
    casualty: mark && { ...mark, time: mark.at },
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

/** Opens Distress. In a drill it calls nobody, and gives the MAYDAY to rehearse. */
export default function CallRescue({ drill }) {
  const { t } = useTranslation("mob");
  const goTo = useGoTo();
  const [rehearsing, setRehearsing] = useState(false);
  return (
    <>
      <Button
        testID="mob-call-rescue"
        size="bar"
        icon="phone"
        label={t("callRescue")}
        onPress={() => (drill ? setRehearsing(true) : goTo("Distress"))}
      />
      {rehearsing && <Rehearsal onClose={() => setRehearsing(false)} />}
    </>
  );
}
