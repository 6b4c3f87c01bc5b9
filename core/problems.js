// A problem is `{ field, message: { fr, en } }`. The console, the CSV import and the profile share these.

const MESSAGES = {
  required: () => ["Ce champ est obligatoire.", "This is required."],
  maxLength: (n) => [`${n} caractères au plus.`, `At most ${n} characters.`],
  maxItems: (n) => [`${n} au plus.`, `At most ${n}.`],
  minimum: (n) => [`${n} au moins.`, `At least ${n}.`],
  unknownField: () => ["Ce champ n’existe pas.", "There is no such field."],
  invalid: () => [
    "Cette valeur n’est pas valable.",
    "This is not a valid value.",
  ],
  id: () => [
    "Minuscules sans accent, chiffres et tirets seulement.",
    "Only lower-case letters, digits and hyphens.",
  ],
  email: () => [
    "Ce n’est pas une adresse e-mail.",
    "This is not an email address.",
  ],
  time: () => [
    "Il faut une heure de début et une heure de fin.",
    "Give a start time and an end time.",
  ],
  date: () => ["Il faut une date qui existe.", "Give a date that exists."],
  phone: (typed) => [
    `« ${typed} » n’est pas un numéro de téléphone valable.`,
    `“${typed}” is not a valid phone number.`,
  ],
  extension: (typed) => [
    `« ${typed} » comporte un numéro de poste, que le téléphone ne peut pas composer. Retirez-le.`,
    `“${typed}” has an extension, which a phone cannot dial. Leave it out.`,
  ],
  halfPosition: () => [
    "Il faut la latitude et la longitude.",
    "Give both the latitude and the longitude.",
  ],
  timeZone: () => [
    "Indiquez un fuseau par son nom, comme America/Martinique.",
    "Give a time zone by its name, such as America/Martinique.",
  ],
  farFromZone: (zone) => [
    `Ce lieu est loin du fuseau ${zone}. Indiquez celui de ses horaires.`,
    `This place is far from the ${zone} time zone. Say which zone its hours are in.`,
  ],
  mustBeShown: () => [
    "Les plaisanciers doivent voir ce contact.",
    "Boaters must be able to see this contact.",
  ],
  notLocal: () => [
    "Ce contact sert partout : il n’a ni métier local ni position.",
    "This contact serves everywhere, so it has no local kind or position.",
  ],
  deskHours: () => [
    "L’application annonce une assistance 24 h/24 : elle ne peut fermer ni un jour, ni une heure.",
    "The app says that the desk answers 24 hours a day, so it cannot close on any day.",
  ],
  secondClaimsService: (id) => [
    `${id} est déjà le service sinistres.`,
    `${id} is already the claims service.`,
  ],
  hiddenAlternative: (id) => [
    `${id} est réservé à l’assistance, et ne peut pas être proposé aux plaisanciers.`,
    `${id} is kept for the desk, so it cannot be offered to boaters.`,
  ],
  fiction: () => [
    "Ce numéro est réservé à la fiction : il ne sonne nulle part.",
    "This number is reserved for fiction and rings nowhere.",
  ],
  exampleEmail: () => [
    "Cette adresse d’exemple ne reçoit rien.",
    "This example address receives nothing.",
  ],
  unreachable: () => [
    "Il faut un numéro ou une adresse e-mail.",
    "Give a phone number or an email address.",
  ],
  secondAlone: () => [
    "Indiquez d’abord le numéro principal.",
    "Give the main number first.",
  ],
  deskNumber: () => [
    "L’assistance ne peut pas rester sans numéro.",
    "The assistance desk cannot be left without a number.",
  ],
  fullNumber: () => [
    "Il faut ici un numéro complet, joignable de l’étranger.",
    "This needs a full number that works from abroad.",
  ],
  deskGroup: () => [
    "L’assistance reste dans le groupe Assistance.",
    "The assistance desk stays in the Assistance group.",
  ],
  noDesk: (id) => [
    `L’assistance (${id}) ne peut pas être retirée.`,
    `The assistance desk (${id}) cannot be left out.`,
  ],
  emptyPeriod: () => [
    "La fin est égale au début. Pour toute la journée : 00:00 à 24:00.",
    "It ends as it starts. For all day, use 00:00 to 24:00.",
  ],
  overlap: () => ["Deux plages se chevauchent.", "Two periods overlap."],
  backwards: () => [
    "La fermeture finit avant de commencer.",
    "The closure ends before it starts.",
  ],
  duplicateId: (id) => [
    `L’identifiant ${id} est déjà pris.`,
    `The id ${id} is already used.`,
  ],
  alternative: (id) => [
    `Aucun autre contact n’a l’identifiant ${id}.`,
    `No other contact has the id ${id}.`,
  ],
  tooMany: (n) => [
    `L’annuaire est limité à ${n} contacts.`,
    `The directory holds at most ${n} contacts.`,
  ],
  tooLarge: () => [
    "L’annuaire serait trop gros pour un téléphone. Raccourcissez les textes.",
    "The directory would be too large for a phone. Shorten its texts.",
  ],
};

/** The problem of a given kind with a field. */
export function problem(field, kind, detail) {
  const [fr, en] = MESSAGES[kind](detail);
  return { field, message: { fr, en } };
}

const KIND_BY_KEYWORD = {
  required: "required",
  minLength: "required",
  maxLength: "maxLength",
  maxItems: "maxItems",
  maximum: "maxItems",
  minimum: "minimum",
  additionalProperties: "unknownField",
};
const KIND_BY_FIELD = [
  [/(^id|Id)$/, "id"],
  [/^email$/, "email"],
  [/^schedule\.week\.\w+\./, "time"],
  [/^schedule\.closures\./, "date"],
];

/** One of `findProblems`' results, in words for an editor. */
export function schemaProblem({ field, keyword, limit }) {
  const kind =
    KIND_BY_KEYWORD[keyword] ??
    KIND_BY_FIELD.find(([pattern]) => pattern.test(field))?.[1];
  return problem(field, kind ?? "invalid", limit);
}

/** The first problem of each field: the others follow from it. */
export function onePerField(problems) {
  const seen = new Set();
  return problems.filter(({ field }) => !seen.has(field) && seen.add(field));
}
