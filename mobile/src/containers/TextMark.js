import { useTranslation } from "react-i18next";

import { casualtyOf } from "#core/mob/casualty.js";
import Button from "~/components/Button";
import useEmergencyText from "~/hooks/useEmergencyText";
import useMarkWords from "~/hooks/useMarkWords";
import useRadioBoat from "~/hooks/useRadioBoat";
import { useMob } from "~/stores/mob";
import { placeInWords } from "~/stores/place";
import { showToast } from "~/stores/toast";

/** Texts the casualty's position to the emergency contacts. Without any it shows nothing: this is no time to add them. */
export default function TextMark({ testID }) {
  const { t } = useTranslation("mob", { keyPrefix: "text" });
  const { contacts, send } = useEmergencyText();
  const { name: boat } = useRadioBoat();
  const isEvent = useMob(({ active }) => Boolean(active) && !active.drill);
  const words = useMarkWords();
  if (contacts.length === 0 || !isEvent) return null;

  async function text() {
    const { last, estimate } = casualtyOf(useMob.getState().active);
    const place = words.place(last);
    const sentences = [
      t(boat ? "alertFrom" : "alert", {
        boat,
        place: last.seen ? t("lastSeen", { place }) : place,
      }),
      last.trust.known &&
        placeInWords({ ...last, accuracyM: last.trust.errorM }),
      last.trust.known && words.doubt(last),
      estimate && words.estimate(estimate),
      estimate && words.drift(estimate.setDeg, estimate.driftMs),
      t(last.trust.simulated ? "simulated" : "request"),
    ];
    const result = await send(`${sentences.filter(Boolean).join(". ")}.`);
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
