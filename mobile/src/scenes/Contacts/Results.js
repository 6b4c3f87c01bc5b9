import {
  memo,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
} from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import EmptyState from "~/components/EmptyState";
import CallDesk from "~/containers/CallDesk";
import CentreRow from "~/containers/CentreRow";
import { CONTENT_STYLE } from "~/containers/Screen";
import { SeaRescueAction } from "~/containers/SeaRescue";
import useGoTo from "~/hooks/useGoTo";
import useInsurerClock from "~/hooks/useInsurerClock";
import { SPACE } from "~/theme";

import ContactRow from "./ContactRow";
import Freshness from "./Freshness";
import Heading from "./Heading";
import LocalHeading from "./LocalHeading";
import NearestRescue from "./NearestRescue";

// A heading and the rows that fill a phone's screen.
const FIRST_ROWS = 3;

// How each type of row in rows.js is drawn.
const DRAW = {
  contact: ({ contact, distanceM }, { clock, goTo }) => (
    <ContactRow
      contact={contact}
      distanceM={distanceM}
      clock={clock}
      goTo={goTo}
    />
  ),
  centre: ({ centre }) => (
    <CentreRow testID={`contact-centre-${centre.id}`} centre={centre} />
  ),
  group: ({ name }, { clock }) => <Heading>{name[clock.language]}</Heading>,
  localHeading: () => <LocalHeading />,
  centresHeading: (_row, { t }) => <Heading>{t("rescue.centres")}</Heading>,
  nearestCentres: (_row, { goTo }) => <NearestRescue goTo={goTo} />,
  distress: () => <SeaRescueAction testID="contacts-danger" />,
  desk: (_row, { t }) => (
    <CallDesk testID="contacts-call-desk" when={t("search.askDesk")} />
  ),
  noMatch: (_row, { t }) => (
    <EmptyState
      testID="contacts-empty"
      icon="account-search-outline"
      title={t("search.none")}
    />
  ),
  freshness: () => <Freshness />,
};

/** Keys each row by its place among those of its type, so that new results reuse the views of the last ones. */
function withKeys(part, rows) {
  const counts = {};
  return rows.map((row) => {
    counts[row.type] = (counts[row.type] ?? 0) + 1;
    return { key: `${part} ${row.type} ${counts[row.type]}`, row };
  });
}

/** The rows, drawn only as they near the screen. A new `filter` goes back to the top. */
function Results({ rows, filter, header }) {
  const { t } = useTranslation("directory");
  const clock = useInsurerClock();
  const goTo = useGoTo();
  // A keystroke changes what is in sight at once, and the rows below when there is time.
  const settledRows = useDeferredValue(rows);
  const data = useMemo(
    () => [
      ...withKeys("first", rows.slice(0, FIRST_ROWS)),
      ...withKeys("below", settledRows.slice(FIRST_ROWS)),
    ],
    [rows, settledRows],
  );
  const list = useRef(null);
  const scrolled = useRef(0);
  useEffect(() => {
    if (scrolled.current > 0)
      list.current.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  const renderItem = useCallback(
    ({ item: { row } }) => DRAW[row.type](row, { clock, goTo, t }),
    [clock, goTo, t],
  );

  return (
    <FlatList
      ref={list}
      testID="contacts-list"
      data={data}
      onScroll={({ nativeEvent }) =>
        (scrolled.current = nativeEvent.contentOffset.y)
      }
      renderItem={renderItem}
      initialNumToRender={FIRST_ROWS}
      maxToRenderPerBatch={2}
      windowSize={filter ? 3 : 9}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
    />
  );
}

export default memo(Results);

const styles = StyleSheet.create({
  content: { ...CONTENT_STYLE, gap: SPACE.s, paddingTop: 0 },
});
