import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADII_M } from "#core/watch/anchor.js";
import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import { changeAnchor, endAnchorWatch } from "~/stores/watch";
import { SPACE } from "~/theme";

import MoveAnchor from "./MoveAnchor";
import Stepper from "./Stepper";

/** The radius, the anchor's place, and the end of the watch, which is asked twice. */
export default function AnchorControls({ anchor }) {
  const { t } = useTranslation("watch");
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  return (
    <>
      <Stepper
        testID="watch-radius"
        values={RADII_M}
        value={anchor.radiusM}
        label={t("radius.value", { metres: anchor.radiusM })}
        less={t("radius.less")}
        more={t("radius.more")}
        onChange={(radiusM) => changeAnchor({ radiusM })}
      />
      <View style={styles.pair}>
        {["move", "end"].map((name) => (
          <Button
            key={name}
            testID={`watch-${name}`}
            outlined
            label={t(`${name}.button`)}
            style={styles.half}
            onPress={() => setDialog(name)}
          />
        ))}
      </View>
      {dialog === "move" && <MoveAnchor anchor={anchor} onClose={close} />}
      {dialog === "end" && (
        <Dialog
          testID="watch-end-dialog"
          title={t("end.title")}
          message={t("end.message")}
          onDismiss={close}
        >
          <Button
            testID="watch-end-cancel"
            label={t("end.keep")}
            onPress={close}
          />
          <Button
            testID="watch-end-confirm"
            outlined
            label={t("end.button")}
            onPress={endAnchorWatch}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s },
  half: { flexGrow: 1, maxWidth: "100%" },
});
