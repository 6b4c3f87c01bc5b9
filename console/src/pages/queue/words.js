// How a case is put into words. `t` translates in the queue's namespace.

/** Joins whichever of `parts` are known. */
export const dotted = (...parts) => parts.filter(Boolean).join(" · ");

/** The name that was given, else that of the caller's only linked boat, else the caller's own. */
export const nameOf = ({ boat, policies, callerName }, t) =>
  boat?.name ||
  (policies.length === 1 && policies[0].boatName) ||
  callerName ||
  t("unnamed");

/** "Towing", or "Phone call" while nobody has said what is wrong. */
export const reasonOf = ({ reason }, t) =>
  t(reason ? `reasons.${reason}` : "call");

/** "Towing · Drifting · 3 aboard" */
export const summaryOf = (row, t) =>
  dotted(
    reasonOf(row, t),
    row.situation && t(`situations.${row.situation}`),
    row.personsOnBoard && t("aboard", { count: row.personsOnBoard }),
  );

/** "Sailing boat · 9.5 m · white" */
export const descriptionOf = (boat, t, language) =>
  dotted(
    boat?.type && t(`boat.types.${boat.type}`),
    boat?.lengthM && `${boat.lengthM.toLocaleString(language)} m`,
    boat?.colour,
  );

/** An operator as colleagues know them: their address without its domain. */
export const shortName = (email) => email.split("@")[0];

/** Every number that this boat has given or written from. */
export const numbersOf = ({ callbackNumber, contacts }) => [
  ...new Set(
    [callbackNumber, ...contacts.map(({ from }) => from)].filter(Boolean),
  ),
];
