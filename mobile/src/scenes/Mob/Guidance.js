import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useEffect, useLayoutEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { FIRST_STEPS } from "#core/mob/steps.js";
import Button from "~/components/Button";
import PositionNotice from "~/containers/PositionNotice";
import Screen, { CONTENT_STYLE } from "~/containers/Screen";
import { forgetDialling } from "~/device/speechCalls";
import useGoTo from "~/hooks/useGoTo";
import { SPACE, TOUCH } from "~/theme";

import { PinnedAnswers } from "./Answers";
import Details from "./Details";
import EndButton from "./EndButton";
import Figures from "./Figures";
import Rehearsal from "./Rehearsal";
import Seeing from "./Seeing";
import Step from "./Step";
import useStages from "./useStages";

const ANSWERS_PLACE = { height: TOUCH + 12 };
const FIRST_VIEW = { gap: SPACE.s };
const SCROLLED = [CONTENT_STYLE, { gap: SPACE.s, paddingTop: SPACE.s }];
// With less room than this, a plot under the instruction would be cut in two, so the instruction takes it all.
const ROOM_FOR_A_PLOT = 440;
// A glimpse of what follows shows that there is more to scroll to.
const GLIMPSE = 8;
const LEG_HEIGHT = 116;
const SMALLEST_PLOT = 150;

/** The figures stay on top and the answers under the thumb. Between them is one instruction, with the rest a scroll away. */
export default function Guidance({ guidance }) {
  const { t } = useTranslation("mob");
  const navigation = useNavigation();
  const goTo = useGoTo();
  const scroll = useRef(null);
  const [room, setRoom] = useState(0);
  const [rehearsing, setRehearsing] = useState(false);
  const { hasButtons, hasDetails } = useStages();
  const { event, step } = guidance;
  const { drill } = event;
  // The spacing is chosen as a search begins, and then gives its place to the plot.
  const isSweeping = guidance.leg?.number > 1;
  const fillsRoom =
    FIRST_STEPS.includes(step) || (!isSweeping && room < ROOM_FOR_A_PLOT);

  useLayoutEffect(() => {
    if (!drill) return undefined;
    navigation.setOptions({ title: t("drill.header"), tone: "warning" });
    return () => navigation.setOptions({ title: t("title"), tone: "danger" });
  }, [drill, navigation, t]);

  // The next step starts at the top.
  useEffect(
    () => () => scroll.current?.scrollTo({ y: 0, animated: false }),
    [step],
  );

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
      actions={hasButtons && actions}
    >
      <Figures guidance={guidance} />
      <ScrollView
        ref={scroll}
        tabIndex={0}
        contentContainerStyle={SCROLLED}
        onLayout={({ nativeEvent }) =>
          setRoom(nativeEvent.layout.height - 2 * SPACE.s)
        }
      >
        <View
          style={[
            FIRST_VIEW,
            fillsRoom && {
              flexGrow: 1,
              minHeight: Math.min(room - GLIMPSE, ROOM_FOR_A_PLOT),
            },
          ]}
        >
          <Step
            guidance={guidance}
            onCall={openScript}
            hasButtons={hasButtons}
          />
          {event.search && !isSweeping && <Seeing search={event.search} />}
          {hasButtons && <PositionNotice accessOnly />}
        </View>
        {hasDetails && (
          <Details
            guidance={guidance}
            onCall={openScript}
            plotHeight={
              isSweeping
                ? Math.max(SMALLEST_PLOT, room - LEG_HEIGHT)
                : undefined
            }
            hasSeeing={isSweeping}
          />
        )}
      </ScrollView>
      {hasButtons ? (
        <PinnedAnswers guidance={guidance} onCall={openScript} />
      ) : (
        <View style={ANSWERS_PLACE} />
      )}
      {rehearsing && (
        <Rehearsal event={event} onClose={() => setRehearsing(false)} />
      )}
    </Screen>
  );
}
