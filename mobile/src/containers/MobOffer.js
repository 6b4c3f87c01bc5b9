import { useTranslation } from "react-i18next";

import { formatAge, formatClock } from "#core/format/index.js";
import { findMark, followedMark, markNumber } from "#core/mob/event.js";
import Button from "~/components/Button";
import Notice from "~/components/Notice";
import { declineOffer, steerTo } from "~/stores/mob";

/** Offers a newer mark until it is taken or declined, so that nobody steers to, or reads out, a forgotten one. */
export default function MobOffer({ event, testID }) {
  const { t, i18n } = useTranslation("mob", { keyPrefix: "offer" });
  const mark = findMark(event, event.offeredId);
  if (!mark) return null;

  const followed = followedMark(event);
  const reason = mark.betterFor ? "better" : "further";
  const values = {
    number: markNumber(event, mark.id),
    time: formatClock(mark.at),
    current: markNumber(event, followed.id),
    age: formatAge(event.elapsedMs - followed.elapsedMs, {
      language: i18n.language,
    }),
  };
  // Not an alert: its age changes every second, and would be read out each time.
  return (
    <Notice
      testID={testID}
      role={undefined}
      tone="danger"
      icon="map-marker-plus"
      title={t(`${reason}.title`, values)}
      message={t(`${reason}.message`, values)}
    >
      <Button
        testID={`${testID}-accept`}
        tone="danger"
        icon="navigation"
        label={t("accept", values)}
        onPress={() => steerTo({ markId: mark.id, kind: "mark" })}
      />
      <Button
        testID={`${testID}-decline`}
        outlined
        label={t("decline", values)}
        onPress={declineOffer}
      />
    </Notice>
  );
}
