import { useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";

import { FIRST_STEPS } from "#core/mob/steps.js";
import PositionNotice from "~/containers/PositionNotice";
import { CONTENT_STYLE } from "~/containers/Screen";
import { SPACE } from "~/theme";

import { PinnedAnswers } from "./Answers";
import Details from "./Details";
import Seeing from "./Seeing";
import Step from "./Step";

const FIRST_VIEW = { gap: SPACE.s };
const SCROLLED = [CONTENT_STYLE, { gap: SPACE.s, paddingTop: SPACE.s }];
// With less room than this, a plot under the instruction would be cut in two, so the instruction takes it all.
const ROOM_FOR_A_PLOT = 440;
// A glimpse of what follows shows that there is more to scroll to.
const GLIMPSE = 8;
const LEG_HEIGHT = 116;
const SMALLEST_PLOT = 150;

/** One instruction, with the answers under the thumb and the rest a scroll away. */
export default function Body({ guidance, onCall }) {
  const scroll = useRef(null);
  const [room, setRoom] = useState(0);
  const [hasDetails, setHasDetails] = useState(false);
  const { event, step } = guidance;
  // The spacing is chosen as a search begins, and then gives its place to the plot.
  const isSweeping = guidance.leg?.number > 1;
  const fillsRoom =
    FIRST_STEPS.includes(step) || (!isSweeping && room < ROOM_FOR_A_PLOT);

  // eslint-disable-next-line react-hooks/set-state-in-effect -- the instruction must not wait for the plot
  useEffect(() => setHasDetails(true), []);

  // The next step starts at the top.
  useEffect(
    () => () => scroll.current?.scrollTo({ y: 0, animated: false }),
    [step],
  );

  return (
    <>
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
          <Step guidance={guidance} onCall={onCall} />
          {event.search && !isSweeping && <Seeing seeM={event.search.seeM} />}
          <PositionNotice accessOnly />
        </View>
        {hasDetails && (
          <Details
            guidance={guidance}
            onCall={onCall}
            plotHeight={
              isSweeping
                ? Math.max(SMALLEST_PLOT, room - LEG_HEIGHT)
                : undefined
            }
            hasSeeing={isSweeping}
          />
        )}
      </ScrollView>
      <PinnedAnswers guidance={guidance} onCall={onCall} />
    </>
  );
}
