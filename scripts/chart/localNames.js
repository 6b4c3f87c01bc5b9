// What the lists do not know. These corrections are model-labelled, and change names alone, never a position.

/** A light's or a beacon's name as the list has it once cleaned, and as it is said. */
export const SAID_AS = {
  "Créac’h": "Le Créac’h",
  Titan: "Le Titan",
  Sein: "Île de Sein",
  Giraglia: "La Giraglia",
  Revellata: "La Revellata",
  Sanguinaires: "Les Sanguinaires",
  Lavezzi: "Les Lavezzi",
  Birvideaux: "Les Birvideaux",
  Madonetta: "La Madonetta",
  "Pierres Noires": "Les Pierres Noires",
  "Grand Léjon": "Le Grand Léjon",
  "Gros du Raz": "Goury",
  "La Canche": "Le Touquet",
  "Ver-sur Mer": "Ver-sur-Mer",
  "Ar Men": "Ar-Men",
  "Pointe de Chassiron": "Chassiron",
  "Pointe du Petit Minou": "Le Petit Minou",
  "Pointe du Portzic": "Le Portzic",
  "Pointe de Kermorvan": "Kermorvan",
  "Pointe du Milier": "Le Millier",
  "Mean Ruz": "Ploumanac’h",
  "Le Groin du Cou": "Le Grouin du Cou",
  Rohein: "Le Rohein",
  Lavardin: "Le Lavardin",
  "Cap Frehel": "Cap Fréhel",
  "La Corbiere": "La Corbière",
  "Platte Fougere": "Platte Fougère",
  "Pointe des Negres": "Pointe des Nègres",
  "Precheur Point": "Le Prêcheur",
  "Fort Ceperou": "Fort Cépérou",
  "La Desirade": "La Désirade",
  "Tete de Galantry": "Galantry",
  "Recif Ioro": "Récif Ioro",
  "Îlot Porc-Epic": "Îlot Porc-Épic",
  "Bill of Portland": "Portland Bill",
  Casquets: "Les Casquets",
  Etel: "Étel",
};

/** Leading lights and harbour lights. They shine far, but nobody gives a position from them. */
export const LITTLE_KNOWN = new Set([
  "Beuzec-Conq",
  "Cherbourg Fort de l’Ouest",
  "Kerjean",
  "La Balue",
  "La Croix",
  "La Falaise des Fonds",
  "La Lande",
  "La Palmyre",
  "La Potence",
  "Lanvaon",
  "Le Bout du Monde",
  "Les Bas-Sablons",
  "Lochrist",
  "Mont Saint-Clair",
  "Morsalines",
  "Port la Chaîne",
  "Porz-Don",
  "Rochebonne",
  "Saint-Nicolas",
  "Scogliu Longu",
  "Soumard",
  "Tour Saint-Louis",
  "Trézien",
  "Vallauris",
]);

/** Islands so long that a distance from their middle would mislead. Their towns and lights serve instead. */
export const TOO_LONG = new Set([
  "Île de Noirmoutier",
  "Île de Ré",
  "Île d’Oléron",
]);

/** On the coasts that Shom covers, the only lights taken from NGA: Shom's list lacks their names. */
export const MISSING_FROM_SHOM = new Set(["Cap Frehel", "Les Triagoz"]);

/** Towns that GeoNames gives under another name than the one that is said. */
export const TOWNS_SAID_AS = {
  "Hôpital-Camfrout": "L’Hôpital-Camfrout",
  Donostia: "San Sebastián",
  "Le Touquet-Paris-Plage": "Le Touquet",
  "Port-en-Bessin-Huppain": "Port-en-Bessin",
  Dunkirk: "Dunkerque",
  "Cherbourg-Octeville": "Cherbourg",
};
