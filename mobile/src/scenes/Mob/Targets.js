import { useState } from "react";
import { useTranslation } from "react-i18next";

import { formatClock } from "#core/format/index.js";
import { currentMarks, isAnotherPerson } from "#core/mob/event.js";
import Button from "~/components/Button";
import Card from "~/components/Card";
import Choice from "~/components/Choice";
import Dialog from "~/components/Dialog";
import Toggle from "~/components/Toggle";
import { removeMark, setAnotherPerson, steerTo } from "~/stores/mob";

function FurtherMark({ event, mark, number }) {
  const { t } = useTranslation("mob", { keyPrefix: "target" });
  const [asking, setAsking] = useState(false);
  return (
    <Card>
      <Toggle
        testID={`mob-another-${number}`}
        label={t("another", { number })}
        value={isAnotherPerson(event, mark)}
        onChange={(isAnother) => setAnotherPerson(mark.id, isAnother)}
      />
      <Button
        testID={`mob-remove-${number}`}
        outlined
        icon="map-marker-off"
        label={t("remove", { number })}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={t("removeQuestion", { number })}
          message={t("removeMessage")}
          onDismiss={() => setAsking(false)}
        >
          <Button label={t("keep")} onPress={() => setAsking(false)} />
          <Button
            testID="mob-remove-confirm"
            outlined
            tone="danger"
            label={t("remove", { number })}
            onPress={() => removeMark(mark.id)}
          />
        </Dialog>
      )}
    </Card>
  );
}

/** Where to steer, once there is a choice: which mark, and then mark, sighting or estimate. */
export default function Targets({ guidance: { event, places } }) {
  const { t } = useTranslation("mob", { keyPrefix: "target" });
  const { markId, kind } = event.target;
  const marks = currentMarks(event);
  const kinds = Object.keys(places).filter((each) => places[each]);
  return (
    <>
      {kinds.length > 1 && (
        <Choice
          testID="mob-steer"
          label={t("label")}
          options={["best", ...kinds].map((value) => ({
            value,
            label: t(value),
          }))}
          value={places[kind] ? kind : "best"}
          onChange={(chosen) => steerTo({ markId, kind: chosen })}
        />
      )}
      {marks.length > 1 && (
        <Choice
          testID="mob-follow"
          label={t("follow")}
          options={marks.map(({ id, at }, index) => ({
            value: id,
            label: t("numbered", { number: index + 1, time: formatClock(at) }),
          }))}
          value={markId}
          onChange={(id) => steerTo({ markId: id, kind: "best" })}
        />
      )}
      {marks.slice(1).map((mark, index) => (
        <FurtherMark
          key={mark.id}
          event={event}
          mark={mark}
          number={index + 2}
        />
      ))}
    </>
  );
}
