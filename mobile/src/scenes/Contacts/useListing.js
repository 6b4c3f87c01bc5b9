import { useMemo } from "react";

import { GROUPS } from "#core/directory/contacts.js";
import { createSearch } from "#core/directory/search.js";
import { useRescueCentres } from "~/stores/rescueCentres";

const FRESHNESS = { key: "last checked", freshness: true };

const rowOf = (contact) =>
  contact.centre
    ? { key: `centre ${contact.id}`, centre: contact.centre }
    : { key: contact.id, contact };

function inGroups(contacts) {
  return Object.keys(GROUPS).flatMap((group) => {
    const rows = contacts
      .filter((contact) => contact.group === group)
      .map(rowOf);
    if (group === "rescue")
      rows.push({ key: "nearest centres", nearest: true });
    return rows.length > 0
      ? [{ key: `group ${group}`, heading: GROUPS[group] }, ...rows]
      : [];
  });
}

const searchable = (centre) => ({
  id: centre.id,
  group: "rescue",
  title: { fr: centre.name, en: "" },
  purpose: { fr: centre.coverageNoteFr ?? "", en: centre.coverageNote },
  phone: centre.phone,
  situations: [],
  centre,
});

/** Builds the index when it is first needed, so that opening the directory does not wait for it. */
function lazySearch(contacts, centres) {
  let search;
  return () =>
    (search ??= createSearch([...contacts, ...centres.map(searchable)]));
}

/**
 * The list's `rows`: what `query` finds, else who deals with `situation`, else everyone by group.
 * A row has a `contact`, a `centre`, a `heading`, or is the `nearest` centres or the `freshness`.
 */
export default function useListing(contacts, query, situation) {
  const centres = useRescueCentres(useRescueCentres.selectItems);
  const getSearch = useMemo(
    () => lazySearch(contacts, centres),
    [contacts, centres],
  );
  const rows = useMemo(() => {
    if (query) return getSearch()(query).map(rowOf);
    if (!situation) return [...inGroups(contacts), FRESHNESS];
    return contacts
      .filter(({ situations }) => situations.includes(situation))
      .map(rowOf);
  }, [contacts, getSearch, query, situation]);
  return { rows, prepareSearch: getSearch };
}
