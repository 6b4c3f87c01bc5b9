import { useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import Strip from "~/components/Strip";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import useGoTo from "~/hooks/useGoTo";
import { answerAlarm, useWatch } from "~/stores/watch";
import { selectTrouble, warningWords } from "~/stores/watchWords";
import { SPACE, TOUCH, useAppTheme } from "~/theme";

function Warning({ trouble, atRescue }) {
  const { t } = useTranslation("watch");
  const goTo = useGoTo();
  const state = useWatch();
  const { title, advice, tone } = warningWords(state);
  const { fill, onFill } = useAppTheme().tones[tone];
  const offersRescue = trouble === "shore" && !atRescue;
  const answerAndOpen = (name) => () => {
    answerAlarm();
    goTo(name);
  };
  return (
    <View
      testID={trouble === "shore" ? "shore-warning" : "watch-warning"}
      role="alert"
      style={[styles.banner, { backgroundColor: fill, borderColor: onFill }]}
    >
      <Touchable
        accessibilityHint={t("open")}
        style={styles.words}
        onPress={answerAndOpen("Watch")}
      >
        <Text weight="bold" maxScale={1.2} color={onFill}>
          {title}
        </Text>
        {!atRescue && (
          <Text variant="small" maxScale={1.2} color={onFill}>
            {advice}
          </Text>
        )}
      </Touchable>
      {(offersRescue || state.alarm) && (
        <Button
          testID={offersRescue ? "shore-rescue" : "watch-banner-silence"}
          size="bar"
          tone="danger"
          outlined
          label={t(offersRescue ? "rescue" : "silence")}
          style={styles.button}
          onPress={offersRescue ? answerAndOpen("Distress") : answerAlarm}
        />
      )}
    </View>
  );
}

function AnchorStrip() {
  const { t } = useTranslation("watch");
  const goTo = useGoTo();
  return (
    <Strip
      testID="watch-strip"
      tone="primary"
      icon="anchor"
      label={t("isOn")}
      action={t("see")}
      onPress={() => goTo("Watch")}
    />
  );
}

/** The watch's trouble on every other screen. With none, the map still shows that the anchor watch is on. */
export default function WatchBanner() {
  const { name } = useRoute();
  const trouble = useWatch(selectTrouble);
  const atAnchor = useWatch(({ anchor }) => anchor !== null);
  if (name === "Watch") return null;
  if (trouble) {
    const atRescue = name === "Distress" || name === "Script";
    return <Warning trouble={trouble} atRescue={atRescue} />;
  }
  return atAnchor && name === "Map" ? <AnchorStrip /> : null;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  words: { flex: 1, justifyContent: "center", minHeight: TOUCH },
  button: { flexGrow: 0, flexBasis: "auto", width: 112, height: 56 },
});
