import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useResource } from "../../../api/index.js";
import { useOpenCases } from "../openCases.js";
import { apiPath, CASES } from "../paths.js";

/**
 * The query of everything known about a case. A new position comes from its live row and joins
 * the track here. Any other change has it fetched again.
 */
export function useCase(id) {
  const client = useQueryClient();
  const path = CASES + apiPath({ id });
  const query = useResource(path);
  const { data: detail, refetch, isFetching } = query;
  const row = useOpenCases(({ byId }) => byId.get(detail?.id));

  // An open case that the list no longer has was closed or joined while the socket was down.
  const isBehind = row
    ? row.revision > detail.revision
    : detail?.closedAt === null;
  const latestRevision = row?.revision;
  useEffect(() => {
    if (isBehind) refetch();
  }, [isBehind, latestRevision, refetch]);

  const hasMoved =
    row?.revision === detail?.revision && row?.version > detail?.version;
  useEffect(() => {
    if (!hasMoved || isFetching) return;
    client.setQueryData([path, undefined], (known) => ({
      ...known,
      ...row,
      track: [...known.track, row.position].filter(Boolean),
    }));
  }, [client, path, hasMoved, isFetching, row]);

  return query;
}

/** Every id under which an operator may have begun a draft about this case, the present one first. */
export const idsOf = ({ id, contacts }) => [
  id,
  ...contacts.map((contact) => contact.id),
];
