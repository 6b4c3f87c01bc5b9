// Turns the names of official lists into what a person would say, or null.

const PARTICLE =
  /^(d[aeiou]|d[aeo]s|del|l[ae]s?|a[rnlu]|aux?|e[nrt]|sur|sous|ès|à|of|the|on|o|y|na|van|am)$/;

// Parts of a harbour or of a leading line, which mean nothing without their surroundings.
const FRENCH_WORKS =
  /(^|[^\p{L}])(jet[eé]e|m[oô]le|digue|quai|bassin|[eé]cluse|[eé]pi|passe|entrée|amont|aval|antérieur|postérieur|rear|front|brise-lames|pier|mill|sea-line|marina|plaisance|militaire|navale|bac|pont|canal|chenal|feu|amer|mouillage|appontement|ponton|[eé]missaire|cale|terminal|nord|sud|est|ouest|north|south|east|west)($|[^\p{L}])/iu;
const ENGLISH_WORKS =
  /\b(racon|ramark|range|rear|front|leading|aviation|light|lights|lightship|lightfloat|platform|oil ?field|field|gas|breakwater|mole|pier|jetty|jetee|dique|digue|wharf|quay|dock|berth|terminal|entrance|approach|channel|harbou?r|auxiliary|tower|beacon|buoy|office|station|pilot|airport|bridge|lock|wind|farm|mast|dolphin|common|main|inner|outer|upper|lower|middle|side|end|extremity|summit|marina|ferry|basin|canal|turbine|radio|directional|emergency|fog|signal|obstruction|reserve|fishing)\b/i;
const ONLY_GENERIC =
  /^((north|south|east|west|northeast|northwest|southeast|southwest|head|point|island|islet|rock|reef|bank|bar|bay|cape|port|fort|old|new|the|high|low) ?)+$/i;

const isWords = (name) => /^[\p{L}’ -]{3,}$/u.test(name);
const capitalise = (word) => word[0].toUpperCase() + word.slice(1);

function inMixedCase(name) {
  if (name !== name.toUpperCase()) return name;
  return capitalise(
    name
      .toLowerCase()
      .replace(/\p{L}{2,}/gu, (word) =>
        PARTICLE.test(word) ? word : capitalise(word),
      ),
  );
}

export const withCurlyQuotes = (name) => name.replace(/['`‘]/g, "’");

const spellFrench = (name) =>
  withCurlyQuotes(name)
    .replace(/^Il(es?|[eo]t) /, "Îl$1 ")
    .replace(/-Iles$/, "-Îles")
    .replace(/^St(e?)[ -]/, "Saint$1-");

// "Phare des Baleines" is the light of "Les Baleines".
const ARTICLES = {
  "de la ": "La ",
  "de l’": "L’",
  "des ": "Les ",
  "du ": "Le ",
};

/** A name of Shom's list, without the word "phare". */
export function shomName(published) {
  // Three letters or fewer are a code.
  if (published.length <= 3) return null;
  const name = spellFrench(
    inMixedCase(published.replace(/ \(.*/, "").trim()),
  ).replace(
    /^Phare (de la |de l’|des |du |de |d’)/,
    (_, link) => ARTICLES[link] ?? "",
  );
  return isWords(name) && !FRENCH_WORKS.test(name) ? capitalise(name) : null;
}

/** A name of NGA's list. */
export function ngaName(published) {
  if (ENGLISH_WORKS.test(published)) return null;
  const name = spellFrench(
    published
      .replace(/^-+\s*|\.\s*$/g, "")
      .split(/,| \(/)[0]
      .replace(/^St\. /, "Saint ")
      .trim(),
  );
  const isProperName = name
    .split(" ")
    .every(
      (word, at) =>
        /^([dl]’)?\p{Lu}/u.test(word) || (at > 0 && PARTICLE.test(word)),
    );
  const sayable =
    isWords(name) &&
    isProperName &&
    !/\p{Lu}{2}|’s$/u.test(name) &&
    !ONLY_GENERIC.test(name);
  return sayable ? name : null;
}
