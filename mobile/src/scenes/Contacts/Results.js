import { Fragment, memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { CONTENT_STYLE } from "~/containers/Screen";
import useGoTo from "~/hooks/useGoTo";
import useInsurerClock from "~/hooks/useInsurerClock";
import { SPACE } from "~/theme";

import drawRow from "./drawRow";
import { isHeading } from "./rows";
import useDrawnRows from "./useDrawnRows";

// They fill a small phone's screen under the shortcuts, and any phone's above its keyboard.
const TOP_CARDS = 2;
const topCount = (firstRows) =>
  TOP_CARDS + firstRows(TOP_CARDS).filter(isHeading).length;

/** Rows `from` to `to`. Each is keyed by its place among those of its type, so that new results reuse the views of the last ones. */
const Rows = memo(function Rows({ firstRows, from, to, tools }) {
  const counts = {};
  return (
    <View style={styles.rows}>
      {firstRows(to)
        .slice(from)
        .map((row) => {
          counts[row.type] = (counts[row.type] ?? 0) + 1;
          const key = `${row.type} ${counts[row.type]}`;
          return <Fragment key={key}>{drawRow(row, tools)}</Fragment>;
        })}
    </View>
  );
});

/** The list. New results change its top rows first, and the others when there is time. */
function Results({ firstRows, filter, header }) {
  const { t } = useTranslation("directory");
  const clock = useInsurerClock();
  const goTo = useGoTo();
  const tools = useMemo(() => ({ clock, goTo, t }), [clock, goTo, t]);
  const { drawn, scrollProps } = useDrawnRows(firstRows, filter);
  return (
    <ScrollView
      {...scrollProps}
      testID="contacts-list"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {header}
      <Rows
        firstRows={firstRows}
        from={0}
        to={topCount(firstRows)}
        tools={tools}
      />
      <Rows
        firstRows={drawn.firstRows}
        from={topCount(drawn.firstRows)}
        to={drawn.count}
        tools={tools}
      />
    </ScrollView>
  );
}

export default memo(Results);

const styles = StyleSheet.create({
  content: { ...CONTENT_STYLE, gap: SPACE.s, paddingTop: 0 },
  // With a transform, a browser moves the rows as one and does not paint each of them again.
  rows: { gap: SPACE.s, transform: [{ translateY: 0 }] },
});
