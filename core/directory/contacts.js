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
  repair: { fr: "Expertise, réparation", en: "Survey or repair" },
  repatriation: { fr: "Rapatrier l’équipage", en: "Get the crew home" },
  certificate: { fr: "Obtenir une attestation", en: "I need a certificate" },
  policy: { fr: "Mon contrat", en: "My policy" },
};

/** The kinds of local contact, each with the group that it joins unless it is given another. */
export const KINDS = {
  towing: { fr: "Remorquage", en: "Towing", group: "assistance" },
  mechanic: { fr: "Mécanicien", en: "Mechanic", group: "assistance" },
  yard: { fr: "Chantier", en: "Yard", group: "claims" },
  surveyor: { fr: "Expert", en: "Surveyor", group: "claims" },
  harbour: { fr: "Capitainerie", en: "Harbour office", group: "assistance" },
  lifeboat: {
    fr: "Station de sauvetage",
    en: "Lifeboat station",
    group: "rescue",
  },
};

/** The kinds of local contact that can help in a situation. */
export const KINDS_BY_SITUATION = {
  tow: ["towing", "mechanic"],
  damage: ["yard", "surveyor"],
  repair: ["yard", "mechanic", "surveyor"],
};

/** Whether a contact works from one place on the coast, rather than for the insurer everywhere. */
export const isLocal = ({ kind, lat }) => kind != null || lat != null;

/** Whether boaters may be given a contact. The others never leave the operators' routes. */
export const isShownToBoaters = ({ deskOnly }) => !deskOnly;

/** The contact that holds the assistance desk's two numbers. Every directory has it. */
export const DESK_ID = "assistance-desk";

/** The assistance desk's record. */
export const findDesk = (contacts) => contacts.find(({ id }) => id === DESK_ID);

/** The id that makes a contact the claims service where nothing else says which is. */
export const CLAIMS_SERVICE_ID = "claims-service";

/** The contact that the insurer chose for the Claims service screen, if any. */
export const findClaimsService = (contacts) =>
  contacts.find(({ claimsService }) => claimsService);

/** The fields that a directory of 1.1.0 lacks, as they are when a contact has none. */
export const LATER_FIELDS = {
  claimsService: false,
  searchWords: null,
  kind: null,
  port: null,
  lat: null,
  lon: null,
  deskOnly: false,
};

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
  ...LATER_FIELDS,
};

/**
 * Contacts with every field. Where none says whether it is the claims service, that is
 * `claims-service`, or else the first of the claims group.
 */
export function withEveryField(contacts) {
  const isChosen = contacts.some((contact) => "claimsService" in contact);
  const usual =
    !isChosen &&
    (contacts.find(({ id }) => id === CLAIMS_SERVICE_ID) ??
      contacts.find(({ group }) => group === "claims"));
  return contacts.map((contact) => {
    const filled = { ...contact };
    for (const field in LATER_FIELDS) filled[field] ??= LATER_FIELDS[field];
    filled.claimsService ||= contact === usual;
    return filled;
  });
}

/** The part of the directory that a contact is listed in: its group, or "local". */
export const sectionOf = (contact) =>
  isLocal(contact) ? "local" : contact.group;

/** Contacts in the order shown: the desk, each group in its own order, then the local ones. */
export function inDisplayOrder(contacts) {
  const sections = [...Object.keys(GROUPS), "local"];
  const rank = (contact) =>
    contact.id === DESK_ID ? -1 : sections.indexOf(sectionOf(contact));
  return [...contacts].sort((a, b) => rank(a) - rank(b));
}
