import { declarationDeadline } from "#core/claims/deadline.js";
import { formatDate, unbroken } from "#core/format/index.js";
import { build } from "~/device/build";

import useFormat from "./useFormat";
import useNow from "./useNow";

/** A draft's last day to declare, as `{ date, workingDays, passed }` with the date in words. */
export default function useDeadline(draft) {
  const deadline = declarationDeadline(draft, build.insurer, useNow(60_000));
  // Without a zone, noon is local, so the day is the same on any phone.
  return {
    ...deadline,
    date: unbroken(formatDate(`${deadline.date}T12:00:00`, useFormat())),
  };
}
