import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "~/components/Button";
import IconButton from "~/components/IconButton";
import { recordSighting, startSearch } from "~/stores/mob";
import {
  muteVoice,
  stopSound,
  unmuteVoice,
  useMobSound,
} from "~/stores/mobSound";
import { BAR, themedStyles } from "~/theme";

import BuoyButton from "./BuoyButton";
import useSightingToast from "./useSightingToast";

// One button: it silences the alarm first, and then switches the voice.
const SOUND = {
  alarm: { testID: "mob-silence", icon: "bell-off", onPress: stopSound },
  on: { testID: "mob-mute", icon: "volume-high", onPress: muteVoice },
  off: {
    testID: "mob-unmute",
    icon: "volume-off",
    tone: "warning",
    onPress: unmuteVoice,
  },
};

function soundState({ alarmUntil, muted, onCall }) {
  if (alarmUntil !== null) return "alarm";
  return muted || onCall ? "off" : "on";
}

/** The two things that the helm can report, and the sound. The likelier report is filled. */
function Tools({ step }) {
  const { t } = useTranslation("mob");
  const styles = useStyles();
  const sound = useMobSound(soundState);
  const confirm = useSightingToast();
  const isSearching = step === "start" || step === "leg";
  return (
    <View style={styles.row}>
      {isSearching ? (
        <BuoyButton size="bar" />
      ) : (
        <Button
          testID="mob-lost"
          size="bar"
          outlined={step !== "look"}
          label={t("search.start")}
          onPress={startSearch}
        />
      )}
      <Button
        testID="mob-seen"
        size="bar"
        outlined={!isSearching}
        label={t("seen.button")}
        accessibilityHint={t("seen.hint")}
        onPress={() => confirm(recordSighting())}
      />
      <IconButton
        label={t(`sound.${sound}`)}
        style={styles.sound}
        {...SOUND[sound]}
      />
    </View>
  );
}

export default memo(Tools);

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: "row", gap: 6 },
  sound: {
    width: 56,
    height: BAR.buttonHeight,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
}));
