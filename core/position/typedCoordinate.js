// Reads positions as people type and paste them, for the app, the console and spreadsheets alike.

const AXES = {
  lat: { limit: 90, compactDigits: 4, signs: { N: 1, S: -1 } },
  lon: { limit: 180, compactDigits: 5, signs: { E: 1, W: -1 } },
};
const LONGEST_TEXT = 120;

const CAUSES = {
  unreadable: {
    en: "Write it like 48° 21.500' N or 48.35833.",
    fr: "Écrivez par exemple 48° 21,500' N ou 48,35833.",
  },
  noHemisphere: {
    en: "Add the hemisphere: N or S, and E or W.",
    fr: "Ajoutez l’hémisphère : N ou S, et E ou O.",
  },
  brackets: {
    en: "Brackets may stand for a minus sign. Write the sign, or N, S, E or W.",
    fr: "Des parenthèses peuvent valoir un signe moins. Écrivez le signe, ou N, S, E ou O.",
  },
  twoSigns: {
    en: "Give a sign or a letter, not both.",
    fr: "Indiquez un signe ou une lettre, pas les deux.",
  },
  wrongAxis: {
    en: "A latitude is N or S, and a longitude is E or W.",
    fr: "Une latitude est N ou S, une longitude E ou O.",
  },
  overSixty: {
    en: "Minutes and seconds must be under 60.",
    fr: "Les minutes et les secondes doivent être inférieures à 60.",
  },
  outOfRange: {
    en: "A latitude is at most 90°, and a longitude 180°.",
    fr: "Une latitude va jusqu’à 90°, une longitude jusqu’à 180°.",
  },
  halfMissing: {
    en: "Give both the latitude and the longitude.",
    fr: "Indiquez la latitude et la longitude.",
  },
  ambiguous: {
    en: "This can be read in two ways. Add N or S, and E or W.",
    fr: "Cela peut se lire de deux façons. Ajoutez N ou S, et E ou O.",
  },
};

const refuse = (cause) => ({ cause, message: CAUSES[cause] });

const SPELLINGS = [
  [/[‐‑‒–—−]/g, "-"],
  [/[º˚]|DEGR[EÉ]E?S?|DEG/g, "°"],
  [/['’‘′´]{2}|[”“″]|SECOND[ES]*|SEC/g, '"'],
  [/[’‘′´]|MINUTES?|MIN/g, "'"],
  [/NORTH|NORD/g, "N"],
  [/SOUTH|SUD/g, "S"],
  [/WEST|OUEST|(?<![A-Z])O(?![A-Z])/g, "W"],
  [/EAST|EST/g, "E"],
  [/^GEO:/, ""],
  // The mark may stand before the decimals, as on French charts: 21',500.
  [/(\d)([°'"])[.,](\d+)(?![\d.,]*[°'"])/g, "$1.$3$2"],
  [/\s+/g, " "],
];

const inOneSpelling = (text) =>
  SPELLINGS.reduce(
    (result, [spelling, usual]) => result.replace(spelling, usual),
    text.toUpperCase().trim(),
  ).trim();

const LABELS = {
  lat: /^(?:LATITUDE|LAT|L(?= ?[:=]))\.? ?[:=]? ?/,
  lon: /^(?:LONGITUDE|LONG|LON|LNG|G(?= ?[:=]))\.? ?[:=]? ?/,
};
const NUMBER = "(\\d+(?:[.,]\\d+)?)";
const COORDINATE = new RegExp(
  `^([NSEW+-]?) ?${NUMBER}(?:(?: ?° ?|[ :-])${NUMBER}(?:(?: ?' ?|[ :-])${NUMBER})?)?( ?[°'"])? ?([NSEW]?)$`,
);

// Degrees, minutes and seconds, as far as they were given.
function splitFigures(figures, axis, hasLetter) {
  const [degrees, minutes, seconds] = figures;
  // Seconds never have three digits: 48 21 500 is 21.500 minutes.
  if (/^\d{3}$/.test(seconds) && /^\d+$/.test(minutes))
    return [degrees, `${minutes}.${seconds}`];
  // Instruments and radio logs run degrees and minutes together: 4821.5N.
  const digits = degrees.split(".")[0].length;
  if (hasLetter && !minutes && digits === AXES[axis].compactDigits)
    return [degrees.slice(0, digits - 2), degrees.slice(digits - 2)];
  return figures;
}

function readOne(spelled, axis) {
  const match = COORDINATE.exec(spelled.replace(LABELS[axis], ""));
  if (!match)
    return refuse(/^\(.*\)$/.test(spelled) ? "brackets" : "unreadable");
  const [, before, degrees, minutes, seconds, mark, after] = match;
  const { limit, signs } = AXES[axis];
  const side = before || after;
  const hasLetter = /[NSEW]/.test(side);
  if (before && after) return refuse("twoSigns");
  if (hasLetter && !signs[side]) return refuse("wrongAxis");

  const figures = [degrees, minutes, seconds]
    .filter(Boolean)
    .map((figure) => figure.replace(",", "."));
  const parts = splitFigures(figures, axis, hasLetter).map(Number);
  // In 21.5' and in 48° 30", the last figure is not what its place would make it.
  const misplacedMark = ["°", "'", '"'].indexOf(mark?.trim()) >= parts.length;
  if (misplacedMark || !parts.slice(0, -1).every(Number.isInteger))
    return refuse("unreadable");
  if (parts.slice(1).some((part) => part >= 60)) return refuse("overSixty");
  const size = parts.reduce((sum, part, rank) => sum + part / 60 ** rank, 0);
  if (size > limit) return refuse("outOfRange");
  // Minutes come from a chart or plotter, where a forgotten W would land in another sea.
  if (!side && parts.length > 1) return refuse("noHemisphere");
  return { value: side === "-" ? -size : size * (signs[side] ?? 1) };
}

/**
 * Reads a latitude or a longitude (`axis` is "lat" or "lon"), such as `48°21',500 N`, `48-21.5N`,
 * `4° 47,25' Ouest` or `–4.7875`. Answers `{ value }`, which is null for an empty text, or else
 * `{ cause, message: { en, fr } }`.
 */
export function readCoordinate(text, axis) {
  if (text.length > LONGEST_TEXT) return refuse("unreadable");
  const spelled = inOneSpelling(text);
  return spelled ? readOne(spelled, axis) : { value: null };
}

const hasLetter = (half) => /(?<![A-Z])[NSEW](?![A-Z])/.test(half);
const isLongitude = (half) =>
  LABELS.lon.test(half) || /(?<![A-Z])[EW](?![A-Z])/.test(half);

function readHalves(first, gap, second) {
  const halves = [first, second];
  const [lat, lon] = isLongitude(first) ? [second, first] : halves;
  const readings = [readOne(lat, "lat"), readOne(lon, "lon")];
  const refusal =
    readings.find(({ cause }) => cause === "unreadable") ??
    readings.find(({ cause }) => cause);
  if (refusal) return refusal;

  const letters = halves.filter(hasLetter).length;
  if (letters === 1) return refuse("noHemisphere");
  if (letters === 0) {
    // A dash may part the halves or be a minus sign.
    if (!gap || gap.includes("-") || second.startsWith("- "))
      return refuse("ambiguous");
    // `48 21.5` and `48,5` may be one coordinate, not two.
    const decimals = gap === "," ? /\./ : /[.,]/;
    const mayBeOne = /^[ ,]$/.test(gap) && !second.startsWith("-");
    if (mayBeOne && !halves.every((half) => decimals.test(half)))
      return refuse("halfMissing");
  }
  return { lat: readings[0].value, lon: readings[1].value };
}

// Where two halves may meet: at a separator, or where a letter touches a figure or another letter.
const GAPS =
  / ?[,;/] ?| - |(?<=[NSEW])-| |(?<=[NSEW])(?=\d)|(?<=[\d'"°])(?=[NSEW]\d)/g;

/**
 * Reads a whole position, such as `48.3583, -4.7875` or `48°21,5' N 004°47,25' W`. Answers
 * `{ lat, lon }`, both null for an empty text, or else `{ cause, message: { en, fr } }`.
 */
export function readPosition(text) {
  if (text.length > LONGEST_TEXT) return refuse("unreadable");
  const spelled = inOneSpelling(
    text.replace(/^\s*[([]([^()]*)[)\]]\s*$/, "$1"),
  );
  if (!spelled) return { lat: null, lon: null };
  const readings = [...spelled.matchAll(GAPS)].map(({ 0: gap, index }) =>
    readHalves(spelled.slice(0, index), gap, spelled.slice(index + gap.length)),
  );
  const positions = readings.filter(({ cause }) => !cause);
  if (positions.length > 1) return refuse("ambiguous");
  if (positions.length === 1) return positions[0];
  if (!readOne(spelled, isLongitude(spelled) ? "lon" : "lat").cause)
    return refuse("halfMissing");
  // Most wrong cuts give an unreadable half, so the other causes say more.
  const telling = ["ambiguous", "overSixty", "outOfRange", "noHemisphere"];
  const cause = [...telling, "twoSigns", "wrongAxis", "halfMissing"].find(
    (one) => readings.some((reading) => reading.cause === one),
  );
  return refuse(cause ?? "unreadable");
}

/**
 * For a pair of fields: the position, if a whole one was typed or pasted into the field of one
 * `axis`, else null.
 */
export function wholePositionIn(text, axis) {
  if (!readCoordinate(text, axis).cause) return null;
  const position = readPosition(text);
  return position.cause ? null : position;
}
