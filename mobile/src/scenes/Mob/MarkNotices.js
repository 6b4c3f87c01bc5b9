import { useTranslation } from "react-i18next";

import { formatAge } from "#core/format/index.js";
import Notice from "~/components/Notice";
import MobOffer from "~/containers/MobOffer";
import useGuidance from "~/hooks/useGuidance";
import useMarkWords from "~/hooks/useMarkWords";

const DRIFTING_AFTER_MS = 120_000;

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
      <MobOffer event={event} testID="mob-offer" />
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
