// Both languages live here: a script can be read in either, whatever the app's own.
// Square brackets stand round what the caller must supply.
export default {
  en: {
    name: "[boat name]",
    allStations: "ALL STATIONS",
    thisIs: "THIS IS",
    callSign: "call sign",
    myPosition: {
      sure: "My position is",
      approximate: "My approximate position is",
      old: "My last known position is",
    },
    position: {
      sure: "in position",
      approximate: "in approximate position",
      old: "near our last known position",
    },
    at: (time) => `at ${time}`,
    landmark: "[bearing and distance from a landmark]",
    distress: "We are [sinking, on fire, aground…]",
    urgency: "We have [what is wrong]",
    reasons: {
      breakdown: "We have a breakdown",
      grounding: "We have run aground",
      towing: "We are unable to make way",
      medical: "We have someone ill or injured",
    },
    situations: {
      drifting: "We are drifting",
      anchored: "We are at anchor",
      aground: "We are aground",
    },
    overboard: (count) =>
      count > 1 ? `MAN OVERBOARD, ${count} persons,` : "MAN OVERBOARD",
    lastSeen: "Last seen",
    another: "Another person",
    estimate: (position, radius) =>
      `Estimated position ${position}, within ${radius}`,
    drift: (speed, set) => `drifting ${set} at ${speed}`,
    immediateHelp: "I require immediate assistance",
    help: "I require assistance",
    helpFor: { towing: "I require a tow", medical: "I require medical advice" },
    persons: (count) =>
      `${count ?? "[number of]"} ${count === 1 ? "person" : "persons"} on board`,
    crew: (count) =>
      `Crew of ${count ?? "[number]"}, counting anyone in the water`,
    over: "OVER",
  },
  fr: {
    name: "[nom du bateau]",
    allStations: "À TOUS",
    thisIs: "ICI",
    callSign: "indicatif",
    myPosition: {
      sure: "Ma position est",
      approximate: "Ma position approximative est",
      old: "Ma dernière position connue est",
    },
    position: {
      sure: "en position",
      approximate: "en position approximative",
      old: "près de notre dernière position connue",
    },
    at: (time) => `à ${time}`,
    landmark: "[relèvement et distance d’un amer]",
    distress: "Nous avons [une voie d’eau, un incendie, un échouement…]",
    urgency: "Nous avons [le problème]",
    reasons: {
      breakdown: "Nous sommes en panne",
      grounding: "Nous nous sommes échoués",
      towing: "Nous ne pouvons plus faire route",
      medical: "Nous avons un malade ou un blessé",
    },
    situations: {
      drifting: "Nous dérivons",
      anchored: "Nous sommes au mouillage",
      aground: "Nous sommes échoués",
    },
    overboard: (count) =>
      count > 1 ? `HOMME À LA MER, ${count} personnes,` : "HOMME À LA MER",
    lastSeen: "Vu pour la dernière fois",
    another: "Une autre personne",
    estimate: (position, radius) =>
      `Position estimée ${position}, à ${radius} près`,
    drift: (speed, set) => `dérive au ${set} à ${speed}`,
    immediateHelp: "Je demande une assistance immédiate",
    help: "Je demande une assistance",
    helpFor: {
      towing: "Je demande un remorquage",
      medical: "Je demande un avis médical",
    },
    persons: (count) =>
      `${count ?? "[nombre de]"} ${count === 1 ? "personne" : "personnes"} à bord`,
    crew: (count) => `Équipage de ${count ?? "[nombre]"}, y compris à l’eau`,
    over: "À VOUS",
  },
};
