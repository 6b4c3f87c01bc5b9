import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { pressMob } from "~/stores/mob";
import { BAR, RADIUS, themedStyles, useAppTheme } from "~/theme";

// A thumb that slides on a wet screen still counts.
const SLIDE = 60;

/** Drawn once, above every screen and dialog, in the corner that the bottom bar leaves free. */
export default function MobButton() {
  const { t } = useTranslation("mob");
  const styles = useStyles();
  const color = useAppTheme().tones.danger.onFill;
  const { bottom, right } = useSafeAreaInsets();
  return (
    <Touchable
      testID="mob-button"
      aria-label={t("button.label")}
      accessibilityHint={t("button.hint")}
      urgent
      onPress={pressMob}
      pressRetentionOffset={SLIDE}
      style={[
        styles.button,
        { bottom: bottom + BAR.padding, right: right + BAR.padding },
      ]}
    >
      <Text size={24} maxScale={1} weight="bold" color={color}>
        MOB
      </Text>
      <Text
        size={10}
        maxScale={1}
        weight="semibold"
        numberOfLines={1}
        color={color}
      >
        {t("title")}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  button: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    width: BAR.mobWidth,
    height: BAR.buttonHeight,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: tones.danger.edge,
    backgroundColor: tones.danger.fill,
  },
}));
