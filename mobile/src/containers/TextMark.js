import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import useEmergencyText from "~/hooks/useEmergencyText";
import useMarkWords from "~/hooks/useMarkWords";
import useRadioBoat from "~/hooks/useRadioBoat";
import { showToast } from "~/stores/toast";

/** Texts a mark to the emergency contacts. Without any it shows nothing: this is no time to add them. */
export default function TextMark({ mark, testID }) {
  const { t } = useTranslation("mob", { keyPrefix: "text" });
  const { contacts, send } = useEmergencyText();
  const { name: boat } = useRadioBoat();
  const words = useMarkWords();
  if (contacts.length === 0) return null;

  async function text() {
    const alert = t(boat ? "alertFrom" : "alert", {
      boat,
      place: words.place(mark),
    });
    const result = await send(
      [alert, words.doubt(mark), t("request")].filter(Boolean).join(" "),
    );
    if (result === "sent" || result === "unknown") showToast(t(result));
  }

  return (
    <Button
      testID={testID}
      outlined
      icon="message-alert-outline"
      label={t("button")}
      onPress={text}
    />
  );
}
