import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { guidanceFor } from "#core/mob/guidance.js";
import Text from "~/components/Text";
import MobInstruments from "~/containers/MobInstruments";
import { useMob } from "~/stores/mob";
import { SPACE, themedStyles, TOUCH, useAppTheme } from "~/theme";

/** The answer to the press: the title and figures of the guidance screen, in their places, until it has mounted. */
export default function FirstFigures() {
  const { t } = useTranslation("mob");
  const styles = useStyles();
  const { fill, onFill } = useAppTheme().tones.danger;
  const { top } = useSafeAreaInsets();
  const { active: event, boat } = useMob();
  return (
    <View style={styles.cover}>
      <View
        style={[
          styles.header,
          {
            backgroundColor: fill,
            paddingTop: top,
            height: top + TOUCH + SPACE.xs,
          },
        ]}
      >
        <Text variant="heading" maxScale={1.15} color={onFill}>
          {t("title")}
        </Text>
      </View>
      <MobInstruments guidance={{ event, ...guidanceFor(event, boat) }} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  header: { justifyContent: "center", paddingLeft: TOUCH + SPACE.xs },
}));
