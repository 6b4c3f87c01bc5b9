import { memo, useCallback, useEffect, useRef } from "react";
import { FlatList, StyleSheet } from "react-native";

import Text from "~/components/Text";
import CentreRow from "~/containers/CentreRow";
import { CONTENT_STYLE } from "~/containers/Screen";
import useGoTo from "~/hooks/useGoTo";
import useInsurerClock from "~/hooks/useInsurerClock";
import { SPACE } from "~/theme";

import ContactRow from "./ContactRow";
import Freshness from "./Freshness";
import NearestRescue from "./NearestRescue";
import NoMatch from "./NoMatch";

/** The rows, drawn only as they near the screen. A new `filter` goes back to the top. */
function Results({ rows, filter, header }) {
  const clock = useInsurerClock();
  const goTo = useGoTo();
  const list = useRef(null);
  const shownFilter = useRef(filter);
  useEffect(() => {
    if (filter === shownFilter.current) return;
    shownFilter.current = filter;
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  const renderItem = useCallback(
    ({ item: { contact, centre, heading, freshness } }) => {
      if (contact)
        return <ContactRow contact={contact} clock={clock} goTo={goTo} />;
      if (centre)
        return (
          <CentreRow testID={`contact-centre-${centre.id}`} centre={centre} />
        );
      if (freshness) return <Freshness />;
      if (!heading) return <NearestRescue goTo={goTo} />;
      return (
        <Text
          variant="heading"
          role="heading"
          aria-level={2}
          style={styles.heading}
        >
          {heading[clock.language]}
        </Text>
      );
    },
    [clock, goTo],
  );

  return (
    <FlatList
      ref={list}
      testID="contacts-list"
      data={rows}
      renderItem={renderItem}
      // The heading and the desk. The others follow as the screen slides in.
      initialNumToRender={2}
      maxToRenderPerBatch={4}
      windowSize={filter ? 2 : 9}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={NoMatch}
    />
  );
}

export default memo(Results);

const styles = StyleSheet.create({
  content: { ...CONTENT_STYLE, gap: SPACE.s, paddingTop: 0 },
  heading: { marginTop: SPACE.s },
});
