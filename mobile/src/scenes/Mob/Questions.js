import { useTranslation } from "react-i18next";

import { findMark, followedMark, markNumber } from "#core/mob/event.js";
import { declineOffer, setRescueTold, steerTo } from "~/stores/mob";

import Question from "./Question";

// A press this soon after the mark being followed is most likely a nervous one.
const NERVOUS_PRESS_MS = 120_000;
const NERVOUS_OFFER_MS = 20_000;

/** Offers a further mark. After a nervous press it recommends keeping the first, and soon lets the matter drop. */
export function Offer({ event }) {
  const { t } = useTranslation("mob", { keyPrefix: "offer" });
  const mark = findMark(event, event.offeredId);
  if (!mark) return null;
  const followed = followedMark(event);
  const isNervous = mark.elapsedMs - followed.elapsedMs < NERVOUS_PRESS_MS;
  if (isNervous && event.elapsedMs - mark.elapsedMs > NERVOUS_OFFER_MS)
    return null;

  const numbers = {
    number: markNumber(event, mark.id),
    current: markNumber(event, followed.id),
  };
  return (
    <Question
      testID="mob-offer"
      text={t("question", numbers)}
      answers={[
        {
          testID: "mob-offer-accept",
          outlined: isNervous,
          label: t("accept", numbers),
          onPress: () => steerTo({ markId: mark.id, kind: "best" }),
        },
        {
          testID: "mob-offer-decline",
          outlined: !isNervous,
          label: t("decline", numbers),
          onPress: declineOffer,
        },
      ]}
    />
  );
}

export function RescueQuestion({ event, onCall }) {
  const { t } = useTranslation("mob", { keyPrefix: "rescue" });
  if (event.rescueTold) return null;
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
}
