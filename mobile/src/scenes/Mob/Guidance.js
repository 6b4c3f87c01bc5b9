import { useFocusEffect, useNavigation } from "@react-navigation/native";
import {
  memo,
  useCallback,
  useDeferredValue,
  useLayoutEffect,
  useState,
} from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Screen from "~/containers/Screen";
import { forgetDialling } from "~/device/speechCalls";
import useGoTo from "~/hooks/useGoTo";

import Body from "./Body";
import EndButton from "./EndButton";
import Figures from "./Figures";
import Rehearsal from "./Rehearsal";

const Actions = memo(function Actions({ drill, onOpen }) {
  const { t } = useTranslation("mob");
  return (
    <>
      <Button
        testID="mob-call-rescue"
        size="bar"
        icon="phone"
        outlined
        label={t("callRescue")}
        onPress={() => onOpen("Distress")}
      />
      <EndButton drill={drill} />
    </>
  );
});

/**
 * The press is answered with the figures alone, and all else follows in a render of its own.
 * The `guidance` changes twice a second, so the parts with buttons take only what they show.
 */
export default function Guidance({ guidance }) {
  const { t } = useTranslation("mob");
  const navigation = useNavigation();
  const goTo = useGoTo();
  const [rehearsing, setRehearsing] = useState(false);
  const hasBody = useDeferredValue(true, false);
  const { event } = guidance;
  const { drill } = event;

  useLayoutEffect(() => {
    if (!drill) return undefined;
    navigation.setOptions({ title: t("drill.header"), tone: "warning" });
    return () => navigation.setOptions({ title: t("title"), tone: "danger" });
  }, [drill, navigation, t]);

  // A dialer that never hid the app reports no return; coming back here is one.
  useFocusEffect(forgetDialling);

  const open = useCallback(
    (screen) => (drill ? setRehearsing(true) : goTo(screen)),
    [drill, goTo],
  );
  const openScript = useCallback(() => open("Script"), [open]);
  return (
    <Screen
      testID={drill ? "mob-drill" : "mob-screen"}
      scroll={false}
      actions={hasBody && <Actions drill={drill} onOpen={open} />}
    >
      <Figures guidance={guidance} />
      {hasBody && <Body guidance={guidance} onCall={openScript} />}
      {rehearsing && (
        <Rehearsal event={event} onClose={() => setRehearsing(false)} />
      )}
    </Screen>
  );
}
