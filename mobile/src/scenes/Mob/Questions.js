import { memo } from "react";
import { useTranslation } from "react-i18next";

import { findMark, isNervous, markNumber } from "#core/mob/event.js";
import { declineOffer, setRescueTold, steerTo } from "~/stores/mob";

import Question from "./Question";

/** Offers a further mark. After a nervous press it recommends keeping the first. */
export function Offer({ event }) {
  const { t } = useTranslation("mob", { keyPrefix: "offer" });
  const mark = findMark(event, event.offeredId);
  if (!mark) return null;
  const nervous = isNervous(event, mark);
  const numbers = {
    number: markNumber(event, mark.id),
    current: markNumber(event, event.target.markId),
  };
  return (
    <Question
      testID="mob-offer"
      text={t("question", numbers)}
      answers={[
        {
          testID: "mob-offer-accept",
          outlined: nervous,
          label: t("accept", numbers),
          onPress: () => steerTo({ markId: mark.id, kind: "best" }),
        },
        {
          testID: "mob-offer-decline",
          outlined: !nervous,
          label: t("decline", numbers),
          onPress: declineOffer,
        },
      ]}
    />
  );
}

export const RescueQuestion = memo(function RescueQuestion({ onCall }) {
  const { t } = useTranslation("mob", { keyPrefix: "rescue" });
  return (
    <Question
      testID="mob-rescue-question"
      text={t("question")}
      pressing
      answers={[
        {
          testID: "mob-rescue-not-told",
          outlined: true,
          label: t("no"),
          onPress: onCall,
        },
        {
          testID: "mob-rescue-told",
          outlined: true,
          label: t("yes"),
          onPress: () => setRescueTold(true),
        },
      ]}
    />
  );
});
