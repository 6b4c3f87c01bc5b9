import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import Screen from "~/containers/Screen";
import announce from "~/device/announce";
import { refreshDirectory, useContacts } from "~/stores/directory";

import Results from "./Results";
import SearchBox from "./SearchBox";
import Shortcuts from "./Shortcuts";
import useListing from "./useListing";

const TYPING_PAUSE_MS = 700;
// Once the screen has slid in: storing the answer holds the thread.
const REFRESH_AFTER_MS = 400;

function SearchedList() {
  const { t } = useTranslation("directory");
  const directory = useContacts();
  const { contacts } = directory;
  const [typed, setTyped] = useState("");
  const [need, setNeed] = useState(null);
  const [searching, setSearching] = useState(false);
  // One letter could be the start of anything.
  const query = typed.trim().length > 1 ? typed.trim() : "";
  const rows = useListing(directory, { query, need, searching });
  const count = rows.filter(({ contact, centre }) => contact ?? centre).length;
  const hasQuery = query !== "";
  const filter = query || need;

  useEffect(() => {
    const timer = setTimeout(refreshDirectory, REFRESH_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (!filter) return undefined;
    const timer = setTimeout(
      announce,
      TYPING_PAUSE_MS,
      t("search.found", { count }),
    );
    return () => clearTimeout(timer);
  }, [filter, count, t]);

  const shortcuts = useMemo(
    () => (
      <Shortcuts
        contacts={contacts}
        chosen={need}
        hidden={hasQuery}
        onChoose={setNeed}
      />
    ),
    [contacts, hasQuery, need],
  );

  function type(text) {
    setTyped(text);
    setNeed(null);
  }

  return (
    <>
      <SearchBox
        value={typed}
        onChangeText={type}
        onFocus={() => setSearching(true)}
      />
      <Results rows={rows} filter={filter} header={shortcuts} />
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
