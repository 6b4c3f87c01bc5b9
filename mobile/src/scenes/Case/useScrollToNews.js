import { useEffect, useRef, useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { latestStepAt, stageOf } from "#core/assistance/boater/progress.js";
import { BAR, SPACE } from "~/theme";

/**
 * Keeps the latest news in sight: the status at the top, or the latest message together with the
 * replies under it.
 */
export default function useScrollToNews(one) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const repliesRef = useRef(null);
  const [height, setHeight] = useState(0);
  const { bottom } = useSafeAreaInsets();
  const last = one.messages.at(-1);
  // Typed words are in sight already, above the keyboard.
  const isNews = last?.from === "desk" || last?.quick;
  const messageId = isNews && last.at >= latestStepAt(one) ? last.id : null;
  const stage = stageOf(one);
  const { provider, etaAt } = one.view?.dispatch ?? {};
  const contactId = one.contacts.at(-1).id;

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [stage, provider, etaAt, contactId]);

  useEffect(() => {
    if (!messageId || !height) return;
    repliesRef.current?.measureLayout(contentRef.current, (_x, y, _w, tall) => {
      const visible = height - BAR.height - bottom - SPACE.m - SPACE.s;
      const top = Math.max(0, y + tall - visible);
      scrollRef.current?.scrollTo({ y: top, animated: false });
    });
  }, [messageId, height, bottom]);

  // Only the first height counts, since the keyboard changes it while the boater writes.
  const onLayout = ({ nativeEvent: { layout } }) =>
    setHeight((first) => first || layout.height);
  return { scrollRef, contentRef, repliesRef, onLayout };
}
