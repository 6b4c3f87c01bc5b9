/** The directory's groups, in the order shown. */
export const GROUPS = {
  assistance: { fr: "Assistance", en: "Assistance" },
  claims: { fr: "Sinistres", en: "Claims" },
  subscriptions: { fr: "Souscriptions", en: "Subscriptions" },
  rescue: { fr: "Secours en mer", en: "Rescue" },
};

/** What a boater may be facing. A contact lists those that it deals with. */
export const SITUATIONS = {
  tow: { fr: "Me faire remorquer", en: "I need a tow" },
  damage: { fr: "Bateau endommagé", en: "My boat is damaged" },
  theft: { fr: "Volé", en: "Stolen" },
  certificate: { fr: "Obtenir une attestation", en: "I need a certificate" },
};

/** The contact that holds the assistance desk's two numbers. Every directory has it. */
export const DESK_ID = "assistance-desk";

/** The assistance desk's record. */
export const findDesk = (contacts) => contacts.find(({ id }) => id === DESK_ID);

/** The claims service's record, or else the first of its group. */
export const findClaimsService = (contacts) =>
  contacts.find(({ id }) => id === "claims-service") ??
  contacts.find(({ group }) => group === "claims");

/** A contact's optional fields, as they are when it has none. */
export const BLANK_FIELDS = {
  phone: null,
  secondPhone: null,
  email: null,
  hoursText: null,
  schedule: null,
  alternativeId: null,
  situations: [],
  haveReady: null,
};

/** Contacts in the order shown: the desk, then each group in its own order. */
export function inDisplayOrder(contacts) {
  const groups = Object.keys(GROUPS);
  const rank = ({ id, group }) => (id === DESK_ID ? -1 : groups.indexOf(group));
  return [...contacts].sort((a, b) => rank(a) - rank(b));
}
