import { STORAGE_KEYS } from "~/storage/keys";

import createStoredStore from "./createStoredStore";

/** The last real fix, for the next start: `saved` is `{ fix, savedAt }`, with the phone's time of the fix. */
export const useLastFix = createStoredStore({
  key: STORAGE_KEYS.lastFix,
  initial: { saved: null },
  isSound: ({ saved }) =>
    saved === null ||
    [
      saved.fix.lat,
      saved.fix.lon,
      saved.savedAt,
      Date.parse(saved.fix.timestamp),
    ].every(Number.isFinite),
});
