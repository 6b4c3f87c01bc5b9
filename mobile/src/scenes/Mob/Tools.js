import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import useGoTo from "~/hooks/useGoTo";
import { recordSighting } from "~/stores/mob";
import {
  muteVoice,
  stopSound,
  unmuteVoice,
  useMobSound,
} from "~/stores/mobSound";
import { usePosition } from "~/stores/position";
import { showToast } from "~/stores/toast";

// One button: it silences the alarm first, and then switches the voice.
const SOUND = {
  alarm: {
    testID: "mob-silence",
    icon: "bell-off",
    tone: "warning",
    onPress: stopSound,
  },
  on: {
    testID: "mob-mute",
    icon: "volume-high",
    outlined: true,
    onPress: muteVoice,
  },
  off: {
    testID: "mob-unmute",
    icon: "volume-off",
    tone: "neutral",
    onPress: unmuteVoice,
  },
};

function soundState({ alarmUntil, muted, onCall }) {
  if (alarmUntil !== null) return "alarm";
  return muted || onCall ? "off" : "on";
}

export default function Tools() {
  const { t } = useTranslation("mob");
  const goTo = useGoTo();
  const sound = useMobSound(soundState);

  function see() {
    const { fix, stale } = usePosition.getState();
    if (recordSighting()) showToast(t("seen.done"));
    else if (!fix || stale) showToast(t("seen.noFix"));
  }

  return (
    <View style={styles.row}>
      <Button size="tab" label={t(`sound.${sound}`)} {...SOUND[sound]} />
      <Button
        testID="mob-seen"
        size="tab"
        outlined
        icon="eye-check"
        label={t("seen.button")}
        accessibilityHint={t("seen.hint")}
        onPress={see}
      />
      <Button
        testID="mob-recovery"
        size="tab"
        outlined
        icon="hand-heart"
        label={t("recovery.button")}
        onPress={() => goTo("MobRecovery")}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: 6 } });
