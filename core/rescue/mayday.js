import { formatPosition } from "../format/coordinates.js";
import { formatAge, formatUtc } from "../format/time.js";
import { OBSOLETE_AFTER_MS, STALE_AFTER_MS } from "../position/pipeline.js";

// Both languages live here: the script can be read in either, whatever the app's own.
const PHRASES = {
  en: {
    name: "[boat name]",
    thisIs: "THIS IS",
    callSign: "call sign",
    position: (place, time) => `My position is ${place} at ${time}`,
    oldPosition: (place, time, age) =>
      `My last known position, ${age} ago, was ${place} at ${time}`,
    noPosition: "My position is [bearing and distance from a landmark]",
    nature: "We are [sinking, on fire, aground…]",
    overboard: (place, time) => `MAN OVERBOARD in position ${place} at ${time}`,
    overboardUnplaced: (time) =>
      `MAN OVERBOARD at ${time}, near [bearing and distance from a landmark]`,
    help: "I require immediate assistance",
    persons: (count) =>
      `${count ?? "[number of]"} ${count === 1 ? "person" : "persons"} on board`,
    personsWithCasualty: (count) =>
      `Crew of ${count ?? "[number]"}, counting the person in the water`,
    over: "OVER",
  },
  fr: {
    name: "[nom du bateau]",
    thisIs: "ICI",
    callSign: "indicatif",
    position: (place, time) => `Ma position est ${place} à ${time}`,
    oldPosition: (place, time, age) =>
      `Ma dernière position connue, il y a ${age}, était ${place} à ${time}`,
    noPosition: "Ma position est [relèvement et distance d’un amer]",
    nature: "Nous avons [une voie d’eau, un incendie, un échouement…]",
    overboard: (place, time) => `HOMME À LA MER en position ${place} à ${time}`,
    overboardUnplaced: (time) =>
      `HOMME À LA MER à ${time}, près de [relèvement et distance d’un amer]`,
    help: "Je demande une assistance immédiate",
    persons: (count) =>
      `${count ?? "[nombre de]"} ${count === 1 ? "personne" : "personnes"} à bord`,
    personsWithCasualty: (count) =>
      `Équipage de ${count ?? "[nombre]"}, personne à l’eau comprise`,
    over: "À VOUS",
  },
};

const thrice = (words) => [words, words, words].join(", ");

function boatPosition(phrases, language, fix, ageMs) {
  if (!fix || ageMs > OBSOLETE_AFTER_MS) return phrases.noPosition;
  const say = ageMs > STALE_AFTER_MS ? phrases.oldPosition : phrases.position;
  return say(
    formatPosition(fix, { language }),
    formatUtc(fix.timestamp),
    formatAge(ageMs, { language }),
  );
}

function overboard(phrases, language, casualty) {
  const time = formatUtc(casualty.time);
  return casualty.lat == null
    ? phrases.overboardUnplaced(time)
    : phrases.overboard(formatPosition(casualty, { language }), time);
}

/**
 * The lines of a MAYDAY call, with square brackets round what the caller must
 * supply. `boat` is `{ name, callSign, mmsi, persons }`, each optional.
 * `casualty`, `{ lat, lon, time }`, makes it a man-overboard call.
 */
export function maydayScript({
  language,
  fix,
  ageMs = 0,
  boat = {},
  casualty,
}) {
  const phrases = PHRASES[language];
  const name = boat.name || phrases.name;
  const callSign = boat.callSign && `${phrases.callSign} ${boat.callSign}`;
  const mmsi = boat.mmsi && `MMSI ${boat.mmsi}`;
  const listed = (...parts) => parts.filter(Boolean).join(", ");
  return [
    thrice("MAYDAY"),
    listed(`${phrases.thisIs} ${thrice(name)}`, callSign),
    listed(`MAYDAY ${name}`, callSign, mmsi),
    ...(casualty
      ? [overboard(phrases, language, casualty)]
      : [boatPosition(phrases, language, fix, ageMs), phrases.nature]),
    phrases.help,
    (casualty ? phrases.personsWithCasualty : phrases.persons)(boat.persons),
    phrases.over,
  ];
}
