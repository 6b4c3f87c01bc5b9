// What the voice says, and when. A sentence is a list of phrases, `[name, values]`, which the app puts into words.
import { wrap180 } from "../geo.js";
import { findMark, pressOf } from "./event.js";
import { helmOrder } from "./guidance.js";
import { isFarOut } from "./marks.js";
import { ARRIVED_M } from "./standingBy.js";
import { FIRST_STEPS } from "./steps.js";

/** The alarm is short, so that the crew can hear each other; the voice follows it. */
export const ALARM_MS = 4500;

/** The helm is warned this long before each turn of a search. */
export const TURN_WARNING_S = 7;

const INTERVALS = [
  { withinM: 100, everyMs: 7000 },
  { withinM: 300, everyMs: 10_000 },
  { withinM: 1000, everyMs: 20_000 },
];
const LONGEST_MS = 30_000;
// A step that follows the boat's place can flicker, and is spoken no oftener than this.
const SHORTEST_MS = 6000;
// A sentence is given this long to finish, unless the next one cannot wait.
const MS_PER_CHARACTER = 70;
const REMINDER_MS = 60_000;
const CORRECTION_DEG = 15;

/** What the figures are worth: "unknown", "old", "vague" or "good". */
export function situation(way) {
  if (!way) return "unknown";
  if (way.old) return "old";
  return way.vague ? "vague" : "good";
}

/** Metres rounded to what is quick to say and no finer than the GPS. */
export function spokenMetres(metres) {
  const step = metres < 100 ? 5 : 10;
  return Math.round(metres / step) * step;
}

const spokenSeconds = ({ secondsLeft }) =>
  Math.max(5, Math.round(secondsLeft / 5) * 5);

/** How a boat of a type on the boat card is stopped: "sail", "motor" or "any". */
export const wayToStop = (boatType) =>
  ({ sail: "sail", multihull: "sail", motor: "motor", inflatable: "motor" })[
    boatType
  ] ?? "any";

/** `direction` is "bearing" for a course to steer, and "where" for a boat that must not steer it yet. */
function figures({ way, kind }, direction) {
  const state = situation(way);
  if (state === "unknown") return [["unknown"]];
  return [
    kind === "estimate" && ["estimate"],
    state !== "good" && [state],
    way.bearingDeg !== null && [direction, { headingDeg: way.bearingDeg }],
    ["distance", { metres: way.distanceM }],
  ];
}

function turn({ way }) {
  const order = way?.turnDeg != null && helmOrder(way.turnDeg);
  return order && [order.side, order];
}

function stepPhrases(event, guidance, isNew) {
  const { step, way } = guidance;
  if (step === "return" || step === "start")
    return [isNew && [step], ...figures(guidance, "bearing"), turn(guidance)];
  const hasLeftThePlace = step === "look" && way?.distanceM > ARRIVED_M;
  if (!FIRST_STEPS.includes(step) && !hasLeftThePlace) return [[step]];
  return [
    step === "call" && way?.leaving && ["leaving"],
    [step === "stop" ? `stop.${wayToStop(event.boatType)}` : step],
    ...figures(guidance, "where"),
  ];
}

function intervalMs({ step, way }) {
  const isSteering = step === "return" || step === "start";
  if (!isSteering || situation(way) !== "good") return LONGEST_MS;
  const band = INTERVALS.find(({ withinM }) => way.distanceM < withinM);
  return band?.everyMs ?? LONGEST_MS;
}

/** The mark being followed has given way to a better one, or a further one has just been made. */
function markNews(event, { places }, said) {
  const before = findMark(event, said.markId) ?? places.mark;
  const offered = findMark(event, event.offeredId);
  return [
    before !== places.mark &&
      pressOf(before) === pressOf(places.mark) && ["better"],
    offered &&
      pressOf(offered) !== said.offer &&
      event.elapsedMs - offered.elapsedMs < LONGEST_MS && ["further"],
  ].filter(Boolean);
}

function stepSentence(event, guidance, said) {
  const { step, way, places, kind } = guidance;
  const { elapsedMs } = event;
  const isNew = step !== said.step;
  const news = markNews(event, guidance, said);
  const hasChanged =
    isNew ||
    news.length > 0 ||
    situation(way) !== said.situation ||
    event.target.markId !== said.markId;
  const isAsked =
    isNew && (event.step.name !== said.stepName || step === "start");
  const dueMs = said.atMs + (hasChanged ? SHORTEST_MS : intervalMs(guidance));
  if (!isAsked && elapsedMs < Math.max(dueMs, said.endMs)) return null;

  const isDoubtful = kind !== "estimate" && isFarOut(places[kind]);
  const warns = isDoubtful && elapsedMs - said.warnedMs >= REMINDER_MS;
  const phrases = [
    ...news,
    said.step === "leg" && step === "start" && ["restart"],
    ...stepPhrases(event, guidance, isNew),
    warns && ["doubt", { point: places[kind] }],
  ];
  return { phrases, remember: warns ? { warnedMs: elapsedMs } : {} };
}

function legSentence(event, { leg, way }, said) {
  const name = `${event.search.square.sinceMs} ${leg.number}`;
  const sinceMs = event.elapsedMs - said.atMs;
  const { number, headingDeg, secondsLeft, waiting } = leg;
  const values = { headingDeg, seconds: spokenSeconds(leg) };
  const remember = { leg: name, headingDeg, waiting };
  const steer = [leg.byGps ? "steerByGps" : "steerByCompass", values];
  if (name !== said.leg) {
    // After a call or a restart, a later leg is taken up with no opening.
    const opening =
      number === 1 ? ["search"] : said.step === "leg" && ["turnNow"];
    return {
      phrases: [opening, steer],
      remember: { ...remember, warned: false },
    };
  }
  if (event.elapsedMs < said.endMs) return null;
  if (waiting)
    return said.waiting && sinceMs < LONGEST_MS
      ? null
      : { phrases: [["waiting", values]], remember };
  if (secondsLeft <= TURN_WARNING_S)
    return said.warned
      ? null
      : { phrases: [["ready"]], remember: { warned: true } };
  if (!hasTimeToSpeak(leg)) return null;
  const isLost = situation(way) === "old";
  if (isLost !== said.lost)
    return {
      phrases: [isLost && ["lostInSearch"], steer],
      remember: { ...remember, lost: isLost },
    };
  const isOff =
    Math.abs(wrap180(headingDeg - said.headingDeg)) >= CORRECTION_DEG;
  if (said.waiting || (isOff && sinceMs >= SHORTEST_MS))
    return { phrases: [steer], remember };
  if (sinceMs < LONGEST_MS) return null;
  const advice = said.advice === "lookOut" ? "whenSeen" : "lookOut";
  return {
    phrases: [["holdOn", values], [advice]],
    remember: { ...remember, advice },
  };
}

const hasTimeToSpeak = (leg) =>
  leg.waiting || leg.secondsLeft >= TURN_WARNING_S + SHORTEST_MS / 1000;

/** The question goes in a gap between other sentences, and never just before a turn. */
const isQuestionDue = ({ rescueTold, elapsedMs }, { step, leg }, said) =>
  !rescueTold &&
  step === said.step &&
  !FIRST_STEPS.includes(step) &&
  elapsedMs - said.askedMs >= REMINDER_MS &&
  elapsedMs >= Math.max(said.endMs, said.atMs + SHORTEST_MS) &&
  (!leg || hasTimeToSpeak(leg));

/** What the voice remembers when it has said nothing yet. */
export const NOTHING_SAID = {
  atMs: -Infinity,
  endMs: -Infinity,
  askedMs: -Infinity,
  warnedMs: -Infinity,
  lost: false,
};

function dueSentence(event, guidance, said) {
  const { step, leg, way } = guidance;
  const sentence = (leg ? legSentence : stepSentence)(event, guidance, said);
  // Guidance can fill every gap, so the question goes first, except before a leg's orders.
  if (isQuestionDue(event, guidance, said) && !(leg && sentence))
    return { phrases: [["rescue"]], remember: { askedMs: event.elapsedMs } };
  if (!sentence) return null;
  const offered = findMark(event, event.offeredId);
  const remember = {
    ...sentence.remember,
    step,
    stepName: event.step.name,
    situation: situation(way),
    markId: event.target.markId,
    offer: offered && pressOf(offered),
    ...(step === "call" && { askedMs: event.elapsedMs }),
  };
  return { ...sentence, remember };
}

/**
 * The `text` to say now, and what has then been `said`, for the next call. It is null when
 * nothing is due. `inWords` gives the words of one phrase.
 */
export function nextSentence(event, guidance, said, inWords) {
  const sentence = dueSentence(event, guidance, said);
  if (!sentence) return null;
  const labels = [event.drill && ["drill"], event.simulated && ["simulated"]];
  const phrases = [...labels, ...sentence.phrases].filter(Boolean);
  const text = phrases.map(inWords).join(" ");
  const atMs = event.elapsedMs;
  const endMs = atMs + MS_PER_CHARACTER * text.length;
  return { text, said: { ...said, ...sentence.remember, atMs, endMs } };
}
