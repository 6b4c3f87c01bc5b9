import { api, useAction, useList } from "../../api/index.js";

export const ENTRIES = "/operator/assistance";

// A net under the live socket, for an event that died with the server that should have sent it.
const POLL = { refetchInterval: 20_000, refetchIntervalInBackground: true };

/** Requests and calls. A search looks through closed ones too. */
export const useEntries = (view, q = "") =>
  useList(
    ENTRIES,
    { view: q ? "all" : view, q },
    view === "open" && !q ? POLL : {},
  );

/** Sends `body` to a path under the queue's. */
export const useEntryAction = (method, path, options) =>
  useAction((body) => api(method, `${ENTRIES}/${path}`, { body }), {
    refreshes: [ENTRIES],
    ...options,
  });

export const isUnseen = (entry) => entry.status === "sent";

export const entryPath = (entry) => `/queue/${entry.id}`;

/** The name on the boater's card, else that of their only linked boat. */
export const boatName = ({ boat, policies }) =>
  boat?.name || (policies.length === 1 ? policies[0].boatName : null);
