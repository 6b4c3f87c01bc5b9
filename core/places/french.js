// Each rule takes the start of a name, and gives what "de" and that start become together.
const ANY_NAME = [
  [/^Le /, "du "],
  [/^Les /, "des "],
  [/^(?=[AEIOUÀÂÄÅÆÉÈÊËÎÏÍÔÖÓØŒÙÛÜÚ])(?!Oui)/, "d’"],
  // A Y is a vowel before a consonant, and an H is silent only in some names.
  [/^(?=Y[^aeiouéè])/, "d’"],
  [
    /^(?=Hyères|Hendaye|Hoëdic|Hourtin|Hennebont|Hermanville|Hérouville|Helsinki|Halifax)/,
    "d’",
  ],
];

// A town keeps its capitals (de La Rochelle). A feature of the coast does not (de la Teignouse).
const FEATURES = [
  [/^(La |L’)/, (article) => `de ${article.toLowerCase()}`],
  [/^Îles /, "des îles "],
  [/^(Île|Îlot|Îlet) /, (word) => `de l’${word.toLowerCase()}`],
  [/^(Pointe|Baie|Passe) /, (word) => `de la ${word.toLowerCase()}`],
  [/^(Cap|Fort|Récif) /, (word) => `du ${word.toLowerCase()}`],
];

/** "de" and a name, contracted as French asks: `du Croisic`, `d’Étel`, `de l’île de Groix`. */
export function ofName({ name, kind }) {
  const rules = kind === "town" ? ANY_NAME : [...FEATURES, ...ANY_NAME];
  const rule = rules.find(([start]) => start.test(name));
  return rule ? name.replace(...rule) : `de ${name}`;
}
