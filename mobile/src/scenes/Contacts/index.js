import { useCallback, useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import Screen from "~/containers/Screen";
import { refreshDirectory, useContacts } from "~/stores/directory";

import Results from "./Results";
import SearchBox from "./SearchBox";
import Shortcuts from "./Shortcuts";
import useListing from "./useListing";
import useSpokenCount from "./useSpokenCount";

// Once the screen has slid in, because storing the server's answer and indexing both hold the thread.
const SETTLED_AFTER_MS = 400;

function SearchedList() {
  const directory = useContacts();
  const { contacts } = directory;
  const [query, setQuery] = useState("");
  const [need, setNeed] = useState(null);
  const [settled, setSettled] = useState(false);
  const firstRows = useListing(directory, { query, need, settled });
  const hasQuery = query !== "";
  const filter = query || need;

  useEffect(() => {
    const timer = setTimeout(() => {
      refreshDirectory();
      setSettled(true);
    }, SETTLED_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  useSpokenCount(firstRows, filter);

  const shortcuts = useMemo(
    () => (
      <View style={hasQuery && styles.hidden}>
        <Shortcuts contacts={contacts} chosen={need} onChoose={setNeed} />
      </View>
    ),
    [contacts, hasQuery, need],
  );

  const type = useCallback((text) => {
    // One letter could be the start of anything.
    setQuery(text.trim().length > 1 ? text.trim() : "");
    setNeed(null);
  }, []);

  return (
    <>
      <SearchBox onChangeText={type} />
      <Results firstRows={firstRows} filter={filter} header={shortcuts} />
    </>
  );
}

export default function Contacts() {
  return (
    <Screen testID="contacts-screen" scroll={false}>
      <SearchedList />
    </Screen>
  );
}

const styles = StyleSheet.create({ hidden: { display: "none" } });
