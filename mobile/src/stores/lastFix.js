import { create } from "zustand";
import { persist } from "zustand/middleware";

import { STORAGE_KEYS } from "~/storage/keys";

import { onPhone } from "./persistence";

const isSavedFix = ({ fix, savedAt }) =>
  [fix.lat, fix.lon, savedAt, Date.parse(fix.timestamp)].every(Number.isFinite);

/** The last real fix, for the next start: `saved` is `{ fix, savedAt }`, with the phone's time of the fix. */
export const useLastFix = create(
  persist(
    () => ({ saved: null }),
    onPhone(STORAGE_KEYS.lastFix, { saved: isSavedFix }),
  ),
);
