import {
  createContext,
  Fragment,
  memo,
  useContext,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
} from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { CONTENT_STYLE } from "~/containers/Screen";
import useGoTo from "~/hooks/useGoTo";
import useInsurerClock from "~/hooks/useInsurerClock";
import { SPACE } from "~/theme";

import drawRow from "./drawRow";

// A heading and the rows that fill a phone's screen.
const FIRST_ROWS = 3;

// As a prop, the list's top would have every row below it drawn again at each keystroke.
const TopContext = createContext(null);
const Top = () => useContext(TopContext);

/** Keys each row by its place among those of its type, so that new results reuse the views of the last ones. */
function withKeys(rows) {
  const counts = {};
  return rows.map((row) => {
    counts[row.type] = (counts[row.type] ?? 0) + 1;
    return { key: `${row.type} ${counts[row.type]}`, row };
  });
}

const List = memo(function List({ rows, filter, tools }) {
  const data = useMemo(() => withKeys(rows.slice(FIRST_ROWS)), [rows]);
  const list = useRef(null);
  const scrolled = useRef(0);
  useEffect(() => {
    if (scrolled.current > 0)
      list.current.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);
  return (
    <FlatList
      ref={list}
      testID="contacts-list"
      data={data}
      onScroll={({ nativeEvent }) =>
        (scrolled.current = nativeEvent.contentOffset.y)
      }
      renderItem={({ item }) => drawRow(item.row, tools)}
      initialNumToRender={1}
      maxToRenderPerBatch={2}
      windowSize={filter ? 3 : 9}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={Top}
      ListHeaderComponentStyle={styles.top}
    />
  );
});

/**
 * The rows, drawn only as they near the screen. A keystroke changes the first at once, and the
 * others when there is time. A new `filter` goes back to the top.
 */
function Results({ rows, filter, header }) {
  const { t } = useTranslation("directory");
  const clock = useInsurerClock();
  const goTo = useGoTo();
  const tools = useMemo(() => ({ clock, goTo, t }), [clock, goTo, t]);
  const settledRows = useDeferredValue(rows, []);
  const settledFilter = useDeferredValue(filter);
  const top = (
    <>
      {header}
      {withKeys(rows.slice(0, FIRST_ROWS)).map(({ key, row }) => (
        <Fragment key={key}>{drawRow(row, tools)}</Fragment>
      ))}
    </>
  );
  return (
    <TopContext value={top}>
      <List rows={settledRows} filter={settledFilter} tools={tools} />
    </TopContext>
  );
}

export default memo(Results);

const styles = StyleSheet.create({
  content: { ...CONTENT_STYLE, gap: SPACE.s, paddingTop: 0 },
  top: { gap: SPACE.s },
});
