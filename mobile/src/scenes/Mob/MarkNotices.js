import { useTranslation } from "react-i18next";

import { formatAge, formatClock } from "#core/format/index.js";
import { findMark, markNumber } from "#core/mob/event.js";
import Button from "~/components/Button";
import Notice from "~/components/Notice";
import useGuidance from "~/hooks/useGuidance";
import useMarkWords from "~/hooks/useMarkWords";
import { declineOffer, steerTo } from "~/stores/mob";

const DRIFTING_AFTER_MS = 120_000;

function Offer({ event }) {
  const { t } = useTranslation("mob", { keyPrefix: "offer" });
  const mark = findMark(event, event.offeredId);
  const reason = mark.betterFor ? "better" : "further";
  const values = {
    number: markNumber(event, mark.id),
    time: formatClock(mark.at),
    current: markNumber(event, event.target.markId),
  };
  return (
    <Notice
      testID="mob-offer"
      tone="danger"
      icon="map-marker-plus"
      title={t(`${reason}.title`, values)}
      message={t(`${reason}.message`, values)}
    >
      <Button
        testID="mob-offer-accept"
        tone="danger"
        icon="navigation"
        label={t("accept", values)}
        onPress={() => steerTo({ markId: mark.id, kind: "mark" })}
      />
      <Button
        testID="mob-offer-decline"
        outlined
        label={t("decline", values)}
        onPress={declineOffer}
      />
    </Notice>
  );
}

/** Why the helm may want to steer elsewhere: a newer mark, a doubtful one, or the minutes that have passed. */
export default function MarkNotices() {
  const { t, i18n } = useTranslation("mob");
  const words = useMarkWords();
  const guidance = useGuidance();
  if (!guidance) return null;

  const { event, places, kind } = guidance;
  const doubt = kind === "mark" && words.doubt(places.mark);
  const sinceMs =
    event.elapsedMs -
    (kind === "mark" ? places.mark : places.sighting).elapsedMs;
  const age = formatAge(sinceMs, { language: i18n.language });
  return (
    <>
      {event.offeredId && <Offer event={event} />}
      {doubt && <Notice testID="mob-doubt" tone="warning" message={doubt} />}
      {sinceMs >= DRIFTING_AFTER_MS && (
        <Notice
          testID="mob-drifting"
          role={undefined}
          tone="warning"
          icon="waves-arrow-right"
          title={t(`drifting.${kind}`)}
          message={t("drifting.message", { age })}
        />
      )}
    </>
  );
}
