import { useTranslation } from "react-i18next";

import { formatClock } from "#core/format/index.js";
import Choice from "~/components/Choice";
import useGuidance from "~/hooks/useGuidance";
import { steerTo } from "~/stores/mob";

/** Where to steer, once there is a choice: which mark, and then mark, sighting or estimate. */
export default function Targets() {
  const { t } = useTranslation("mob", { keyPrefix: "target" });
  const guidance = useGuidance();
  if (!guidance) return null;

  const { event, places, kind } = guidance;
  const { markId } = event.target;
  const marks = event.marks.map(({ id, at }, index) => ({
    value: id,
    label: t("numbered", { number: index + 1, time: formatClock(at) }),
  }));
  const kinds = Object.keys(places)
    .filter((each) => places[each])
    .map((value) => ({ value, label: t(value) }));
  return (
    <>
      {marks.length > 1 && !event.offeredId && (
        <Choice
          testID="mob-follow"
          label={t("follow")}
          options={marks}
          value={markId}
          onChange={(id) => steerTo({ markId: id, kind: "mark" })}
        />
      )}
      {kinds.length > 1 && (
        <Choice
          testID="mob-steer"
          label={t("label")}
          options={kinds}
          value={kind}
          onChange={(chosen) => steerTo({ markId, kind: chosen })}
        />
      )}
    </>
  );
}
