import { useEffect, useMemo, useState } from "react";

import { createSearch } from "#core/directory/search.js";
import useWhileFocused from "~/hooks/useWhileFocused";
import { usePosition } from "~/stores/position";
import { useRescueCentres } from "~/stores/rescueCentres";

import { everyone, forNeed, found, onDemand } from "./rows";

const INDEXING_SLICE_MS = 12;

// To about 100 m, so that the list is not sorted again at every fix.
const selectAxis =
  (axis) =>
  ({ fix }) =>
    fix ? Number(fix[axis].toFixed(3)) : null;
const [selectLat, selectLon] = ["lat", "lon"].map(selectAxis);

function useBoatPoint() {
  const lat = useWhileFocused(usePosition, selectLat);
  const lon = useWhileFocused(usePosition, selectLon);
  return useMemo(() => (lat === null ? null : { lat, lon }), [lat, lon]);
}

/** The search, once it is `wanted`. Its index is built in slices, between which typing goes on. */
function useSearch(contacts, wanted) {
  const centres = useRescueCentres();
  const search = useMemo(
    () => (wanted ? createSearch(contacts, centres) : null),
    [contacts, centres, wanted],
  );
  const [indexed, setIndexed] = useState(null);
  useEffect(() => {
    if (!search) return undefined;
    let timer;
    function indexSome() {
      const end = performance.now() + INDEXING_SLICE_MS;
      let done = false;
      while (!done && performance.now() < end) done = search.prepare();
      if (done) setIndexed(search);
      else timer = setTimeout(indexSome);
    }
    timer = setTimeout(indexSome);
    return () => clearTimeout(timer);
  }, [search]);
  return { search, isIndexed: indexed === search };
}

/** `firstRows(count)` of the list: what `query` finds, else who deals with `need`, else everyone. */
export default function useListing(
  { contacts, loading },
  { query, need, settled },
) {
  const point = useBoatPoint();
  const { search, isIndexed } = useSearch(contacts, settled || query !== "");
  const isComplete = isIndexed && !loading;
  const all = useMemo(
    () => onDemand(everyone(contacts, point)),
    [contacts, point],
  );
  const narrowed = useMemo(() => {
    if (query) return onDemand(found(search.find(query), point, isComplete));
    return need && onDemand(forNeed(contacts, need, point));
  }, [contacts, isComplete, need, point, query, search]);
  return narrowed ?? all;
}
