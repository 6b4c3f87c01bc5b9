// What the voice says, and when. A sentence is a list of phrases, `[name, values]`, which the app puts into words.
import { wrap180 } from "../geo.js";
import { helmOrder } from "./guidance.js";
import { isFarOut } from "./marks.js";
import { FIRST_STEPS } from "./steps.js";

/** The alarm is short, so that the crew can hear each other; the voice follows it. */
export const ALARM_MS = 4500;

const INTERVALS = [
  { withinM: 100, everyMs: 7000 },
  { withinM: 300, everyMs: 10_000 },
  { withinM: 1000, everyMs: 20_000 },
];
const LONGEST_MS = 30_000;
const FIRST_STEP_MS = 20_000;
// Time to finish a sentence before the next, unless that one cannot wait.
const SHORTEST_MS = 6000;
const REMINDER_MS = 60_000;
const TURN_WARNING_S = 7;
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

function figures({ way, kind }) {
  const state = situation(way);
  if (state === "unknown") return [["unknown"]];
  return [
    kind === "estimate" && ["estimate"],
    state !== "good" && [state],
    way.bearingDeg !== null && ["bearing", { headingDeg: way.bearingDeg }],
    ["distance", { metres: way.distanceM }],
  ];
}

function turn({ way }) {
  const order = way?.turnDeg != null && helmOrder(way.turnDeg);
  return order && [order.side, order];
}

function stepPhrases(event, guidance, isNew) {
  const { step } = guidance;
  if (step === "look" || step === "recover") return [[step]];
  if (step === "stop")
    return [[`stop.${wayToStop(event.boatType)}`], ...figures(guidance)];
  if (step === "call" && guidance.way?.leaving)
    return [["leaving"], [step], ...figures(guidance)];
  if (FIRST_STEPS.includes(step)) return [[step], ...figures(guidance)];
  return [isNew && [step], ...figures(guidance), turn(guidance)];
}

function intervalMs({ step, way }) {
  if (step === "throw" || step === "stop") return FIRST_STEP_MS;
  const isSteering = step === "return" || step === "start";
  if (!isSteering || situation(way) !== "good") return LONGEST_MS;
  const band = INTERVALS.find(({ withinM }) => way.distanceM < withinM);
  return band?.everyMs ?? LONGEST_MS;
}

function stepSentence(event, guidance, said) {
  const { step, way, places, kind } = guidance;
  const sinceMs = event.elapsedMs - said.atMs;
  const isNew = step !== said.step;
  const { markId } = event.target;
  const hasChanged =
    isNew ||
    situation(way) !== said.situation ||
    markId !== said.markId ||
    (event.offeredId && event.offeredId !== said.offeredId);
  // A step that the user asked for is spoken at once; one that follows the boat's place can flicker.
  const isAsked =
    isNew && (event.step.name !== said.stepName || step === "start");
  const waitMs = hasChanged ? SHORTEST_MS : intervalMs(guidance);
  if (!isAsked && sinceMs < waitMs) return null;

  const isDoubtful = kind !== "estimate" && isFarOut(places[kind]);
  const warns = isDoubtful && event.elapsedMs - said.warnedMs >= REMINDER_MS;
  const isBetter = said.markId && said.markId === places.mark.betterFor;
  const phrases = [
    isBetter && ["better"],
    event.offeredId && event.offeredId !== said.offeredId && ["further"],
    said.step === "leg" && step === "start" && ["restart"],
    ...stepPhrases(event, guidance, isNew),
    warns && ["doubt", { point: places[kind] }],
  ];
  return { phrases, remember: warns ? { warnedMs: event.elapsedMs } : {} };
}

function legSentence(event, { leg, way }, said) {
  const name = `${event.search.square.sinceMs} ${leg.number}`;
  const sinceMs = event.elapsedMs - said.atMs;
  const { headingDeg, secondsLeft, waiting } = leg;
  const values = { headingDeg, seconds: spokenSeconds(leg) };
  const remember = { leg: name, headingDeg, waiting };
  const steer = [leg.byGps ? "steerByGps" : "steerByCompass", values];
  if (name !== said.leg) {
    const hasTurned = said.step === "leg" && leg.number > 1;
    return {
      phrases: [[hasTurned ? "turnNow" : "search"], steer],
      remember: { ...remember, warned: false },
    };
  }
  if (sinceMs < SHORTEST_MS) return null;
  if (waiting)
    return said.waiting && sinceMs < LONGEST_MS
      ? null
      : { phrases: [["waiting", values]], remember };
  if (secondsLeft <= TURN_WARNING_S)
    return said.warned
      ? null
      : { phrases: [["ready"]], remember: { warned: true } };
  if (secondsLeft < TURN_WARNING_S + SHORTEST_MS / 1000) return null;
  if (way?.old && said.situation !== "old")
    return { phrases: [["lostInSearch"], steer], remember };
  const isOff =
    Math.abs(wrap180(headingDeg - said.headingDeg)) >= CORRECTION_DEG;
  if (isOff || said.waiting) return { phrases: [steer], remember };
  if (sinceMs < LONGEST_MS) return null;
  return { phrases: [["holdOn", values]], remember };
}

/** The question goes in a gap between other sentences, and never just before a turn. */
function rescueSentence(event, { step, leg }, said) {
  const isDue =
    !event.rescueTold &&
    !FIRST_STEPS.includes(step) &&
    event.elapsedMs - said.askedMs >= REMINDER_MS &&
    event.elapsedMs - said.atMs >= SHORTEST_MS &&
    (!leg || leg.waiting || leg.secondsLeft > TURN_WARNING_S);
  return isDue ? [["rescue"]] : null;
}

/** What the voice remembers when it has said nothing yet. */
export const NOTHING_SAID = {
  atMs: -Infinity,
  askedMs: -Infinity,
  warnedMs: -Infinity,
};

/** The `phrases` to say now, and what has then been `said`, for the next call. It is null when nothing is due. */
export function nextSentence(event, guidance, said) {
  const { elapsedMs, offeredId } = event;
  const question =
    said.step === guidance.step && rescueSentence(event, guidance, said);
  const sentence = (guidance.leg ? legSentence : stepSentence)(
    event,
    guidance,
    said,
  );
  // Guidance can fill every gap, so the question goes first, except before a leg's orders.
  if (question && !(guidance.leg && sentence))
    return {
      phrases: question,
      said: { ...said, atMs: elapsedMs, askedMs: elapsedMs },
    };
  if (!sentence) return null;
  return {
    phrases: sentence.phrases.filter(Boolean),
    said: {
      ...said,
      ...sentence.remember,
      atMs: elapsedMs,
      step: guidance.step,
      stepName: event.step.name,
      situation: situation(guidance.way),
      markId: event.target.markId,
      offeredId,
      ...(guidance.step === "call" && { askedMs: elapsedMs }),
    },
  };
}
