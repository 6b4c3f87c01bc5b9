import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import Screen from "~/containers/Screen";
import { useContacts, useDirectory } from "~/stores/directory";

import Results from "./Results";
import SearchBox from "./SearchBox";
import Shortcuts from "./Shortcuts";
import useListing from "./useListing";

const TYPING_PAUSE_MS = 700;
// Once the screen has slid in: storing the answer holds the thread.
const REFRESH_AFTER_MS = 400;

export default function Contacts() {
  const { t } = useTranslation("directory");
  const contacts = useContacts();
  const [typed, setTyped] = useState("");
  const [situation, setSituation] = useState(null);
  const query = typed.trim();
  const { rows, prepareSearch } = useListing(contacts, query, situation);
  const filter = query || situation;

  useEffect(() => {
    const timer = setTimeout(useDirectory.refresh, REFRESH_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (!filter) return undefined;
    const announce = () =>
      AccessibilityInfo.announceForAccessibility(
        t("search.found", { count: rows.length }),
      );
    const timer = setTimeout(announce, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [filter, rows.length, t]);

  const shortcuts = useMemo(
    () => (
      <Shortcuts
        contacts={contacts}
        chosen={situation}
        onChoose={setSituation}
      />
    ),
    [contacts, situation],
  );

  function type(text) {
    setTyped(text);
    setSituation(null);
  }

  return (
    <Screen testID="contacts-screen" scroll={false}>
      <SearchBox value={typed} onChangeText={type} onFocus={prepareSearch} />
      <Results rows={rows} filter={filter} header={query ? null : shortcuts} />
    </Screen>
  );
}
