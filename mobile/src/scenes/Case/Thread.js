import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Section from "~/components/Section";
import { SeaRescueAction } from "~/containers/SeaRescue";
import { markMessagesRead, sendMessage } from "~/stores/caseActions";
import { SPACE } from "~/theme";

import ButtonGrid from "./ButtonGrid";
import Composer from "./Composer";
import Message from "./Message";

const COLUMN = { gap: SPACE.s };

/** The messages between boat and desk, oldest first. While the case is `open`, the replies follow them. */
export default function Thread({ one: { id, messages }, open, repliesRef }) {
  const { t } = useTranslation("help", { keyPrefix: "thread" });
  const latest = messages.findLast(({ from }) => from === "desk");
  const hasUnread = messages.some(({ unread }) => unread);
  useFocusEffect(
    useCallback(() => {
      if (hasUnread) markMessagesRead();
    }, [hasUnread]),
  );
  const replies = (...quicks) =>
    quicks.map((quick) => ({
      testID: `case-reply-${quick}`,
      label: t(`quick.${quick}`),
      onPress: () => sendMessage({ quick }),
    }));
  return (
    <>
      {messages.length === 0 ? (
        <Section title={t("tell")} />
      ) : (
        <View role="list" aria-label={t("title")} style={COLUMN}>
          {messages.map((message) => (
            <Message
              key={message.id}
              message={message}
              latest={open && message === latest}
            />
          ))}
        </View>
      )}
      {open && (
        <>
          {messages.at(-1)?.quick === "worse" && (
            <SeaRescueAction testID="case-worse-rescue" why="worse" />
          )}
          <View ref={repliesRef} collapsable={false} style={COLUMN}>
            {latest && <ButtonGrid halves buttons={replies("yes", "no")} />}
            <ButtonGrid halves buttons={replies("worse", "anchored")} />
          </View>
          <Composer caseId={id} />
        </>
      )}
    </>
  );
}
