/** The directory's groups, in the order shown. */
export const GROUPS = ["assistance", "claims", "subscriptions", "rescue"];

/** What a boater may be facing. A contact lists those that it deals with. */
export const SITUATIONS = ["tow", "damage", "theft", "certificate"];

/** The contact that holds the assistance desk's two numbers. Every directory has it. */
export const DESK_ID = "assistance-desk";

/** The assistance desk's record. */
export const findDesk = (contacts) => contacts.find(({ id }) => id === DESK_ID);

/** The claims service's record, or else the first of its group. */
export const findClaimsService = (contacts) =>
  contacts.find(({ id }) => id === "claims-service") ??
  contacts.find(({ group }) => group === "claims");
