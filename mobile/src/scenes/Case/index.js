import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  isUnseen,
  lastRequest,
  needsText,
  stageOf,
} from "#core/assistance/boater/progress.js";
import EmptyState from "~/components/EmptyState";
import CallDesk from "~/containers/CallDesk";
import PositionNotice from "~/containers/PositionNotice";
import Screen from "~/containers/Screen";
import { SeaRescueAction, SeaRescueButton } from "~/containers/SeaRescue";
import { useCase, useOpenCase } from "~/stores/cases";
import { useStorageLoaded } from "~/stores/persistence";
import { SPACE } from "~/theme";

import Aboard from "./Aboard";
import Advice from "./Advice";
import Cancel from "./Cancel";
import Following from "./Following";
import NoAnswer from "./NoAnswer";
import OtherWays from "./OtherWays";
import Position from "./Position";
import Status from "./Status";
import Summary from "./Summary";
import TextFallback from "./TextFallback";
import Thread from "./Thread";
import useAutomaticText from "./useAutomaticText";
import useScrollToNews from "./useScrollToNews";
import WatchLine from "./WatchLine";

function OpenCase({ one, repliesRef }) {
  const holdText = useAutomaticText(one);
  // What lies below the first view is drawn after it.
  const isWhole = useDeferredValue(true, false);
  const hasThread = Boolean(one.view) || one.messages.length > 0;
  const onlyCalled = !lastRequest(one) && isUnseen(one);
  // What asks for an answer takes the first view. A danger that the watch finds has a banner of its own.
  const hasQuestion =
    onlyCalled || one.messages.some(({ from }) => from === "desk");
  const needsRescue =
    one.facts.reason === "medical" && stageOf(one) !== "passed";
  return (
    <>
      {needsRescue && (
        <SeaRescueAction testID="request-status-rescue-first" why="medical" />
      )}
      <Status one={one} />
      {needsText(one) && <TextFallback one={one} />}
      <Position one={one} />
      {!hasQuestion && <WatchLine />}
      <PositionNotice accessOnly />
      {onlyCalled && <NoAnswer />}
      {hasThread && <Thread one={one} repliesRef={repliesRef} open />}
      {hasQuestion && <WatchLine />}
      {isWhole && (
        <>
          <Aboard one={one} />
          <Following one={one} />
          <OtherWays one={one} />
          <Advice one={one} />
          <Cancel onAsking={holdText} />
        </>
      )}
    </>
  );
}

const PastCase = ({ one }) => (
  <>
    <Status one={one} past />
    <CallDesk testID="request-call" tone="neutral" />
    <Summary one={one} />
    {one.messages.length > 0 && <Thread one={one} />}
  </>
);

function Shown({ one }) {
  const isOpen = useOpenCase() === one;
  const { scrollRef, contentRef, repliesRef, onLayout } = useScrollToNews(one);
  return (
    <View style={styles.fill} onLayout={onLayout}>
      <Screen
        scrollRef={scrollRef}
        actions={<SeaRescueButton testID="request-distress" />}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {isOpen ? (
            <OpenCase one={one} repliesRef={repliesRef} />
          ) : (
            <PastCase one={one} />
          )}
        </View>
      </Screen>
    </View>
  );
}

/** Stands for a case that an old link or notification points to. */
function Missing() {
  const { t } = useTranslation("help", { keyPrefix: "log.missing" });
  return (
    <Screen>
      {useStorageLoaded() && (
        <EmptyState
          icon="phone-log-outline"
          title={t("title")}
          message={t("message")}
        />
      )}
    </Screen>
  );
}

/** One case, from the first call to its end. During a call it lies behind the dialer. */
export default function Case({ route }) {
  const one = useCase(route.params.id);
  return one ? <Shown key={one.id} one={one} /> : <Missing />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: SPACE.s },
});
