import { useEffect } from "react";

import { useList } from "../../api/index.js";
import { useOpenCases } from "./openCases.js";
import { CASES } from "./paths.js";

const SETTLE_MS = 500;

/** A list of cases from the server. Its rows follow the live ones, and it is fetched again when a case opens or closes. */
export function useFoundCases(query, { enabled = true } = {}) {
  const list = useList(CASES, query, { enabled });
  const byId = useOpenCases((open) => open.byId);
  const { refetch } = list;
  useEffect(() => {
    if (!enabled) return undefined;
    let timer;
    const stop = useOpenCases.subscribe((now, before) => {
      if (now.cases.length === before.cases.length) return;
      clearTimeout(timer);
      timer = setTimeout(refetch, SETTLE_MS);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [enabled, refetch]);

  const latest = (row) => {
    const live = byId.get(row.id);
    return live?.version > row.version ? live : row;
  };
  return { ...list, items: list.items.map(latest) };
}
