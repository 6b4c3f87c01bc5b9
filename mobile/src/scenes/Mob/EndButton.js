import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { endMob } from "~/stores/mob";
import { showToast } from "~/stores/toast";
import { BAR, RADIUS, themedStyles } from "~/theme";

import HoldProgress from "./HoldProgress";

const HOLD_MS = 2000;
const SCREEN_READER_ACTIONS = [{ name: "activate" }];

/**
 * Ends the event after a 2 s press. It has its own timer, because a long press is
 * cancelled when the thumb shifts. Screen readers and keyboards get a question instead.
 */
export default function EndButton({ drill }) {
  const { t } = useTranslation("mob", { keyPrefix: "end" });
  const styles = useStyles();
  const [holding, setHolding] = useState(false);
  const [asking, setAsking] = useState(false);
  const label = t(drill ? "drill" : "real");

  useEffect(() => {
    if (!holding) return undefined;
    const timer = setTimeout(endMob, HOLD_MS);
    return () => clearTimeout(timer);
  }, [holding]);

  // In a browser, a click that no pointer made has no click count.
  const tap = (event) =>
    event?.detail === 0 ? setAsking(true) : showToast(t("hint"));

  return (
    <>
      <Touchable
        testID="mob-end"
        aria-label={label}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={() => setAsking(true)}
        delayPressIn={0}
        onPressIn={() => setHolding(true)}
        onPressOut={() => setHolding(false)}
        onPress={tap}
        // Having one keeps a phone's browser from opening its own menu under the thumb.
        onLongPress={() => {}}
        style={styles.button}
      >
        <Icon name="gesture-tap-hold" size={26} />
        <Text
          variant="label"
          weight="bold"
          maxScale={1}
          numberOfLines={1}
          selectable={false}
        >
          {t(drill ? "drillShort" : "real")}
        </Text>
      </Touchable>
      {holding && <HoldProgress label={t("holding")} durationMs={HOLD_MS} />}
      {asking && (
        <Dialog
          testID="mob-end-question"
          title={t("question")}
          message={t("consequence")}
          onDismiss={() => setAsking(false)}
        >
          <Button
            testID="mob-end-cancel"
            label={t("cancel")}
            onPress={() => setAsking(false)}
          />
          <Button
            testID="mob-end-confirm"
            outlined
            tone="danger"
            label={label}
            onPress={endMob}
          />
        </Dialog>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    width: 70,
    height: BAR.buttonHeight,
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
}));
