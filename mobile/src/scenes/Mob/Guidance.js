import { useFocusEffect, useNavigation } from "@react-navigation/native";
import {
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import Button from "~/components/Button";
import PositionNotice from "~/containers/PositionNotice";
import Screen, { CONTENT_STYLE } from "~/containers/Screen";
import { forgetDialling } from "~/device/speechCalls";
import useGoTo from "~/hooks/useGoTo";
import { SPACE } from "~/theme";

import Details from "./Details";
import EndButton from "./EndButton";
import Figures from "./Figures";
import Questions from "./Questions";
import Rehearsal from "./Rehearsal";
import Step from "./Step";
import Tools from "./Tools";

const SCROLLED = [CONTENT_STYLE, { gap: SPACE.s, paddingTop: SPACE.s }];
const PINNED = [CONTENT_STYLE, { flexGrow: 0, gap: 6, paddingVertical: 6 }];

/** The figures stay on top and the answers under the thumb. Between them is one instruction, with the rest a scroll away. */
export default function Guidance({ guidance }) {
  const { t } = useTranslation("mob");
  const navigation = useNavigation();
  const goTo = useGoTo();
  const scroll = useRef(null);
  const [rehearsing, setRehearsing] = useState(false);
  // What lies under the instruction is drawn after it, and never holds it up.
  const deferred = useDeferredValue(guidance, null);
  const { event, step } = guidance;
  const { drill } = event;

  useLayoutEffect(() => {
    if (!drill) return undefined;
    navigation.setOptions({ title: t("drill.header"), tone: "warning" });
    return () => navigation.setOptions({ title: t("title"), tone: "danger" });
  }, [drill, navigation, t]);

  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [step]);

  // A dialer that never hid the app reports no return; coming back here is one.
  useFocusEffect(forgetDialling);

  const open = (screen) => (drill ? setRehearsing(true) : goTo(screen));
  const openScript = () => open("Script");
  const actions = (
    <>
      <Button
        testID="mob-call-rescue"
        size="bar"
        icon="phone"
        outlined
        label={t("callRescue")}
        onPress={() => open("Distress")}
      />
      <EndButton drill={drill} />
    </>
  );
  return (
    <Screen
      testID={drill ? "mob-drill" : "mob-screen"}
      scroll={false}
      actions={actions}
    >
      <Figures guidance={guidance} />
      <ScrollView ref={scroll} tabIndex={0} contentContainerStyle={SCROLLED}>
        <Step guidance={guidance} onCall={openScript} />
        <PositionNotice accessOnly />
        {deferred && <Details guidance={deferred} />}
      </ScrollView>
      <View style={PINNED}>
        <Questions guidance={guidance} onCall={openScript} />
        <Tools step={step} />
      </View>
      {rehearsing && (
        <Rehearsal event={event} onClose={() => setRehearsing(false)} />
      )}
    </Screen>
  );
}
