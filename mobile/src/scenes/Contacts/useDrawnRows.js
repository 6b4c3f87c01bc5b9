import { startTransition, useEffect, useRef, useState } from "react";

import { afterNextFrame } from "~/device/timers";

// Enough to fill a tall phone. While the boater types, no more are drawn.
const FEWEST = 5;
const TYPING_PAUSE_MS = 300;
const ADDED_AT_ONCE = 3;
const BETWEEN_ADDITIONS_MS = 30;
const SCREENS_AHEAD = 4;

const noRows = () => [];

/** Props for a ScrollView, which a new `filter` sends back to its top, and whether its end `isNear`. */
function useScrolling(filter) {
  const ref = useRef(null);
  const sizes = useRef({ scrolled: 0, visible: 0, content: 0 });
  const [isNear, setIsNear] = useState(false);

  function note(change) {
    const { scrolled, visible, content } = Object.assign(sizes.current, change);
    setIsNear(content - scrolled < visible * (1 + SCREENS_AHEAD));
  }

  useEffect(() => {
    if (sizes.current.scrolled > 0)
      ref.current.scrollTo({ y: 0, animated: false });
    sizes.current.scrolled = 0;
  }, [filter]);

  const scrollProps = {
    ref,
    scrollEventThrottle: 100,
    onScroll: ({ nativeEvent }) =>
      note({ scrolled: nativeEvent.contentOffset.y }),
    onLayout: ({ nativeEvent }) => note({ visible: nativeEvent.layout.height }),
    onContentSizeChange: (_width, content) => note({ content }),
  };
  return { isNear, scrollProps };
}

/**
 * The rows to draw in a ScrollView with `scrollProps`: `drawn.firstRows(drawn.count)`. They follow
 * `firstRows` a frame late, and more are added as the list's end comes near. FlatList would do the
 * same in updates that a keystroke cannot interrupt.
 */
export default function useDrawnRows(firstRows, filter) {
  const { isNear, scrollProps } = useScrolling(filter);
  const [drawn, setDrawn] = useState({
    firstRows: noRows,
    filter,
    count: FEWEST,
  });

  useEffect(() => {
    const draw = (count) =>
      startTransition(() => setDrawn({ firstRows, filter, count }));
    if (drawn.firstRows !== firstRows)
      return afterNextFrame(() =>
        draw(drawn.filter === filter ? drawn.count : FEWEST),
      );
    if (!isNear || firstRows(drawn.count).length < drawn.count)
      return undefined;
    const timer = setTimeout(
      () => draw(drawn.count + ADDED_AT_ONCE),
      drawn.count === FEWEST ? TYPING_PAUSE_MS : BETWEEN_ADDITIONS_MS,
    );
    return () => clearTimeout(timer);
  }, [drawn, filter, firstRows, isNear]);

  return { drawn, scrollProps };
}
