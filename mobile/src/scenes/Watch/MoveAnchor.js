import { useState } from "react";
import { useTranslation } from "react-i18next";

import { destination } from "#core/geo.js";
import { radiusFor } from "#core/watch/anchor.js";
import Button from "~/components/Button";
import Choice from "~/components/Choice";
import Dialog from "~/components/Dialog";
import Notice from "~/components/Notice";
import useTrust from "~/hooks/useTrust";
import { anchorAt, changeAnchor } from "~/stores/watch";

import Stepper from "./Stepper";

const DISTANCES_M = [0, 10, 15, 20, 25, 30, 40, 50, 60, 80, 100];
const BEARINGS = [0, 45, 90, 135, 180, 225, 270, 315];

/** For a watch set after the anchor went down: it lies ahead of the bow, by about the length of chain. */
export default function MoveAnchor({ anchor, onClose }) {
  const { t } = useTranslation("watch", { keyPrefix: "move" });
  const { t: common } = useTranslation();
  const boat = useTrust();
  const [metres, setMetres] = useState(30);
  const [bearing, setBearing] = useState(null);
  const here = anchorAt(boat, Math.max(anchor.radiusM, radiusFor(metres)));
  const names = t("points").split(" ");

  function place() {
    changeAnchor({ ...here, ...destination(here, metres, bearing ?? 0) });
    onClose();
  }

  return (
    <Dialog testID="watch-move-dialog" title={t("title")} onDismiss={onClose}>
      <Stepper
        testID="watch-move-distance"
        values={DISTANCES_M}
        value={metres}
        label={t("distance", { metres })}
        less={t("less")}
        more={t("more")}
        onChange={setMetres}
      />
      <Choice
        testID="watch-move-bearing"
        label={t("bow")}
        options={BEARINGS.map((value, index) => ({
          value,
          label: names[index],
        }))}
        columns={4}
        value={bearing}
        onChange={setBearing}
      />
      {here.lat === null && (
        <Notice tone="warning" message={boat.words.caution} />
      )}
      <Button
        testID="watch-move-confirm"
        label={t("confirm")}
        disabled={here.lat === null || (bearing === null && metres > 0)}
        onPress={place}
      />
      <Button outlined label={common("cancel")} onPress={onClose} />
    </Dialog>
  );
}
