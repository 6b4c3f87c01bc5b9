import { memo } from "react";
import { useTranslation } from "react-i18next";

import IconButton from "~/components/IconButton";
import {
  muteVoice,
  stopSound,
  unmuteVoice,
  useMobSound,
} from "~/stores/mobSound";
import { themedStyles } from "~/theme";

const STATES = {
  alarm: { testID: "mob-silence", icon: "bell-off", onPress: stopSound },
  on: { testID: "mob-mute", icon: "volume-high", onPress: muteVoice },
  off: {
    testID: "mob-unmute",
    icon: "volume-off",
    tone: "warning",
    onPress: unmuteVoice,
  },
};

function stateOf({ alarmUntil, muted, onCall }) {
  if (alarmUntil !== null) return "alarm";
  return muted || onCall ? "off" : "on";
}

/** One button: it silences the alarm first, and then switches the voice. */
function SoundButton() {
  const { t } = useTranslation("mob");
  const styles = useStyles();
  const state = useMobSound(stateOf);
  return (
    <IconButton
      label={t(`sound.${state}`)}
      style={styles.button}
      {...STATES[state]}
    />
  );
}

export default memo(SoundButton);

const useStyles = themedStyles(({ colors }) => ({
  button: {
    width: 56,
    height: "auto",
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
}));
