import { formatPosition } from "../format/coordinates.js";
import { formatUtc } from "../format/time.js";
import { formatBearing, formatDrift, formatLength } from "../format/units.js";
import { trustWords } from "../position/trustWords.js";
import PHRASES from "./scriptPhrases.js";

const thrice = (words) => [words, words, words].join(", ");
const listed = (...parts) => parts.filter(Boolean).join(", ");

function sureness({ old, late, rough }) {
  if (old) return "old";
  return late || rough ? "approximate" : "sure";
}

/** `48° 21.500' N 004° 47.250' W at 14:03 UTC, 9 min old, may be 1.7 km out` */
function positionWords(language, point, trust, time) {
  const options = { language };
  return listed(
    `${formatPosition(point, options)} ${PHRASES[language].at(formatUtc(time))}`,
    trustWords(trust, options).doubt,
  );
}

function boatLine(language, { fix, trust } = {}) {
  const { myPosition, landmark } = PHRASES[language];
  if (!fix) return `${myPosition.sure} ${landmark}`;
  return `${myPosition[sureness(trust)]} ${positionWords(language, fix, trust, fix.timestamp)}`;
}

function estimateLine(language, estimate) {
  const phrases = PHRASES[language];
  const options = { language };
  const { radiusM, setDeg, driftMs } = estimate;
  return listed(
    phrases.estimate(
      `${formatPosition(estimate, options)} ${phrases.at(formatUtc(estimate.at))}`,
      formatLength(Number(radiusM.toPrecision(2)), options),
    ),
    setDeg != null &&
      phrases.drift(formatDrift(driftMs, options), formatBearing(setDeg)),
  );
}

const fixGapMs = ({ old, ageMs, lateMs }) => (old ? -ageMs : lateMs);

/** A mark or a sighting is given with the time of its own fix, which may not be that of the press. */
function markWords(language, point) {
  const { at, trust } = point;
  const time = Date.parse(at) + fixGapMs(trust);
  return `${PHRASES[language].position[sureness(trust)]} ${positionWords(language, point, trust, time)}`;
}

function casualtyLines(language, casualty, position, place) {
  const phrases = PHRASES[language];
  const { at, count, last, estimate, others = [] } = casualty;
  const alarm = phrases.overboard(count);
  const alarmWithTime = `${alarm} ${phrases.at(formatUtc(at))}`;
  const { trust } = last;
  if (!trust.known) return [alarmWithTime, boatLine(language, position), place];

  const where = markWords(language, last);
  let lines = [`${alarm} ${where}`];
  if (last.seen) lines = [alarmWithTime, `${phrases.lastSeen} ${where}`];
  else if (fixGapMs(trust) !== 0) lines = [`${alarmWithTime}, ${where}`];
  return [
    ...lines,
    place,
    estimate && estimateLine(language, estimate),
    ...others.map(
      (other) => `${phrases.another} ${markWords(language, other)}`,
    ),
  ];
}

function troubleLines(phrases, { reason, situation }) {
  const saidTwice = reason === "grounding" && situation === "aground";
  return [
    phrases.reasons[reason] ?? phrases.urgency,
    !saidTwice && phrases.situations[situation],
    phrases.helpFor[reason] ?? phrases.help,
  ];
}

/**
 * The lines of a radio call. All but `language` is optional.
 * - `kind` is "mayday" or "panpan". A PAN-PAN names a request's `reason` and `situation`.
 * - `boat` is `{ name, callSign, mmsi, persons }`, and `position` its `{ fix, trust }`.
 * - `casualty` (see core/mob/casualty.js) makes a MAYDAY a man-overboard call.
 * - `place` is the place in words, of the casualty if there is one with a position.
 */
export function radioScript({
  kind = "mayday",
  language,
  boat = {},
  position,
  casualty,
  place,
  ...trouble
}) {
  const phrases = PHRASES[language];
  const name = boat.name || phrases.name;
  const identity = [
    boat.callSign && `${phrases.callSign} ${boat.callSign}`,
    boat.mmsi && `MMSI ${boat.mmsi}`,
  ];
  const thisIs = listed(`${phrases.thisIs} ${thrice(name)}`, ...identity);
  const where = [boatLine(language, position), place];
  const persons = phrases.persons(boat.persons);
  const mayday = [
    thrice("MAYDAY"),
    thisIs,
    listed(`MAYDAY ${name}`, ...identity),
  ];

  let lines = [
    ...mayday,
    ...where,
    phrases.distress,
    phrases.immediateHelp,
    persons,
  ];
  if (kind === "panpan") {
    const call = [thrice("PAN-PAN"), thrice(phrases.allStations), thisIs];
    lines = [...call, ...where, ...troubleLines(phrases, trouble), persons];
  } else if (casualty) {
    const whereabouts = casualtyLines(language, casualty, position, place);
    lines = [
      ...mayday,
      ...whereabouts,
      phrases.immediateHelp,
      phrases.crew(boat.persons),
    ];
  }
  return [...lines.filter(Boolean), phrases.over];
}
