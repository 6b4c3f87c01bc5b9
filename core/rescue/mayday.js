import { formatPosition } from "../format/coordinates.js";
import { formatUtc } from "../format/time.js";

// Both languages live here: the script can be read in either, whatever the app's own.
const PHRASES = {
  en: {
    name: "[boat name]",
    thisIs: "THIS IS",
    callSign: "call sign",
    position: (place, time) => `My position is ${place} at ${time}`,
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

function situation(phrases, language, fix, casualty) {
  const place = (point) => formatPosition(point, { language });
  if (!casualty) {
    return [
      fix
        ? phrases.position(place(fix), formatUtc(fix.timestamp))
        : phrases.noPosition,
      phrases.nature,
    ];
  }
  const time = formatUtc(casualty.time);
  return [
    casualty.lat == null
      ? phrases.overboardUnplaced(time)
      : phrases.overboard(place(casualty), time),
  ];
}

/**
 * The lines of a MAYDAY call, with square brackets round what the caller must
 * supply. `boat` is `{ name, callSign, mmsi, persons }`, each optional.
 * `casualty`, `{ lat, lon, time }`, makes it a man-overboard call.
 */
export function maydayScript({ language, fix, boat = {}, casualty }) {
  const phrases = PHRASES[language];
  const name = boat.name || phrases.name;
  const callSign = boat.callSign && `${phrases.callSign} ${boat.callSign}`;
  const mmsi = boat.mmsi && `MMSI ${boat.mmsi}`;
  const listed = (...parts) => parts.filter(Boolean).join(", ");
  return [
    thrice("MAYDAY"),
    listed(`${phrases.thisIs} ${thrice(name)}`, callSign),
    listed(`MAYDAY ${name}`, callSign, mmsi),
    ...situation(phrases, language, fix, casualty),
    phrases.help,
    (casualty ? phrases.personsWithCasualty : phrases.persons)(boat.persons),
    phrases.over,
  ];
}
