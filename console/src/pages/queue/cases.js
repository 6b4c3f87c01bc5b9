// A case's shape is described at /docs, under GET /operator/assistance.
import { MAX_CASES_AT_ONCE } from "#core/assistance/schemas.js";

import { api, useAction } from "../../api/index.js";
import { OPEN_CASES, takeRow } from "./openCases.js";
import { CASES } from "./paths.js";

// An alert is its owner's for this long, and then everybody's.
const OWNER_ALONE_MS = 60_000;

/** Whether a case has something unseen that the operator `me` must hear of. */
export const ringsFor = (me, now) => (row) =>
  row.alerts.length > 0 &&
  (row.status === "sent" ||
    !row.owner ||
    row.owner === me ||
    Math.abs(now - Date.parse(row.alertedAt)) > OWNER_ALONE_MS);

/** The filters of the open queue, each a test of a row for the operator `me`. */
export const FILTERS = {
  open: () => true,
  mine: (row, me) => row.owner === me,
  nobody: (row) => !row.owner,
  overdue: (row) => row.overdue || row.silent,
};

/** How a case is coloured, in the list and on the map. */
export function toneOf(row) {
  if (row.closedAt) return "closed";
  if (row.dangers.length > 0) return "danger";
  return row.alerts.length > 0 ? "unseen" : "in-hand";
}

/** Sends a body to `path` under the cases. The row that comes back is shown at once. */
export const useCaseAction = (method, path, { onSuccess } = {}) =>
  useAction(
    async (body) => {
      const row = await api(method, CASES + path, { body });
      takeRow(row);
      return row;
    },
    { refreshes: [CASES], onSuccess },
  );

/** Posts a body whose `field` lists any number of cases, in as many calls as that takes. It answers the ids that changed. */
export const useManyCasesAction = (path, field, { onSuccess } = {}) =>
  useAction(
    async ({ [field]: listed, ...rest }) => {
      const ids = [];
      for (let first = 0; first < listed.length; first += MAX_CASES_AT_ONCE) {
        const part = listed.slice(first, first + MAX_CASES_AT_ONCE);
        const body = { ...rest, [field]: part };
        ids.push(...(await api("POST", CASES + path, { body })).ids);
      }
      return ids;
    },
    { refreshes: [CASES, OPEN_CASES], onSuccess },
  );
