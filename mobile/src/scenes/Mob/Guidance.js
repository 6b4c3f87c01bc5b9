import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useEffect, useLayoutEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import FirstActions from "~/containers/FirstActions";
import MobInstruments from "~/containers/MobInstruments";
import PositionNotice from "~/containers/PositionNotice";
import Screen, { CONTENT_STYLE } from "~/containers/Screen";
import { forgetDialling } from "~/device/speechCalls";
import useGuidance from "~/hooks/useGuidance";
import { useMob } from "~/stores/mob";
import { SPACE } from "~/theme";

import CallRescue from "./CallRescue";
import Drift from "./Drift";
import EndButton from "./EndButton";

import LivePlot from "./LivePlot";
import MarkCard from "./MarkCard";
import MarkNotices from "./MarkNotices";
import Targets from "./Targets";
import Tools from "./Tools";

// After this the first actions give their place to the plot.
const FIRST_MINUTES_MS = 120_000;
const CONTENT = [CONTENT_STYLE, { gap: SPACE.s, paddingTop: SPACE.s }];

function Instruments() {
  const guidance = useGuidance();
  return guidance && <MobInstruments guidance={guidance} />;
}

/** The figures stay on top and the two ways out under the thumb, while the rest scrolls. */
export default function Guidance() {
  const { t } = useTranslation("mob");
  const navigation = useNavigation();
  const drill = useMob(({ active }) => active?.drill);
  const offeredId = useMob(({ active }) => active?.offeredId);
  const justMarked = useMob(
    ({ active }) =>
      active && active.elapsedMs - active.lastPressMs < FIRST_MINUTES_MS,
  );

  const scroll = useRef(null);

  useLayoutEffect(() => {
    if (!drill) return undefined;
    navigation.setOptions({ title: t("drill.header"), tone: "warning" });
    return () => navigation.setOptions({ title: t("title"), tone: "danger" });
  }, [drill, navigation, t]);

  useEffect(() => {
    if (offeredId) scroll.current?.scrollTo({ y: 0, animated: false });
  }, [offeredId]);

  // A dialer that never hid the app reports no return; coming back here is one.
  useFocusEffect(forgetDialling);

  const actions = (
    <>
      <CallRescue drill={drill} />
      <EndButton drill={drill} />
    </>
  );
  return (
    <Screen
      testID={drill ? "mob-drill" : "mob-screen"}
      scroll={false}
      actions={actions}
    >
      <Instruments />
      <ScrollView ref={scroll} tabIndex={0} contentContainerStyle={CONTENT}>
        <Tools />
        <PositionNotice accessOnly />
        <MarkNotices />
        <Targets />
        {justMarked && <FirstActions />}
        <LivePlot />
        <Drift />
        {!justMarked && <FirstActions />}
        <MarkCard drill={drill} />
      </ScrollView>
    </Screen>
  );
}
