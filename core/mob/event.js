// One man-overboard event, and its marks.
import { isStale, OBSOLETE_AFTER_MS } from "../position/pipeline.js";
import { createMark, improves, isPlaced, isRefuted, place } from "./marks.js";
import { stopStandingBy } from "./steps.js";

/**
 * @typedef {object} Now  The phone's clocks at one moment, in milliseconds.
 * @property {number} wall       The time of day, which may be set either way.
 * @property {number} steady     Counts sleep, but takes a wall clock set forward for sleep too.
 * @property {?number} awake     A clock that nobody can set. It is null while the phone is free to sleep, which stops it.
 *
 * @typedef {object} Event  Every `elapsedMs` and `sinceMs` in it is counted from the first press.
 * @property {string} id
 * @property {boolean} drill
 * @property {boolean} simulated  It began on the demo's simulated positions, and takes no others.
 * @property {"active"|"ended"} status
 * @property {?number} lat        With `lon`, the position of the first mark.
 * @property {?number} lon
 * @property {string} startedAt
 * @property {?string} endedAt
 * @property {number} elapsedMs
 * @property {Now} clock          When `elapsedMs` was last counted.
 * @property {number} lastPressMs
 * @property {object[]} marks     One for each press, and one for a much better fix: see marks.js.
 * @property {object[]} sightings Of the person beside the boat. Each is a mark with the `markId` being followed.
 * @property {object[]} buoys     The same, of the lifebuoy.
 * @property {{ markId: string, kind: "best"|"mark"|"sighting"|"estimate" }} target  Where to steer.
 * @property {?string} offeredId  A further mark that the helm has not yet taken or declined.
 * @property {{ name: string, sinceMs: number }} step  See steps.js.
 * @property {boolean} rescueTold
 * @property {?string} boatType   From the boat card.
 * @property {?{ fromDeg: number, speedMs: number }} wind  From the cached forecast.
 * @property {?object} lying      The stopped boat's drift: see lying.js.
 * @property {?object} search     See search.js.
 * @property {object[]} legs      The latest legs searched: see square.js.
 */

export const EVENT_VERSION = 1;
export const DOUBLE_TAP_MS = 2000;
const NERVOUS_PRESS_MS = 120_000;
const NERVOUS_OFFER_MS = 20_000;

/** What an event starts with, and what one stored by an earlier release lacks. */
export const EVENT_DEFAULTS = {
  simulated: false,
  buoys: [],
  step: { name: "return", sinceMs: 0 },
  rescueTold: false,
  boatType: null,
  wind: null,
  lying: null,
  search: null,
  legs: [],
};

const withMarks = (event, marks) => ({
  ...event,
  marks,
  lat: marks[0].lat,
  lon: marks[0].lon,
});

const withTime = (event, now, passedMs) => ({
  ...event,
  elapsedMs: event.elapsedMs + Math.max(0, Math.round(passedMs)),
  clock: now,
});

/** Starts an event at the given fix, which may be null. */
export function startEvent({ id, now, fix, drill }) {
  const mark = createMark({ id, now, fix, elapsedMs: 0 });
  const event = {
    ...EVENT_DEFAULTS,
    version: EVENT_VERSION,
    id,
    drill,
    simulated: fix?.simulated === true,
    status: "active",
    startedAt: mark.at,
    endedAt: null,
    elapsedMs: 0,
    clock: now,
    lastPressMs: 0,
    sightings: [],
    target: { markId: id, kind: "best" },
    offeredId: null,
    step: { name: "throw", sinceMs: 0 },
  };
  return withMarks(event, [mark]);
}

/** Counts the time that passed within this run. */
export function advance(event, now) {
  const clock =
    now.awake != null && event.clock.awake != null ? "awake" : "steady";
  return withTime(event, now, now[clock] - event.clock[clock]);
}

/** Counts the time that passed while the event was not running: only the phone's clock knows it. */
export const wake = (event, now) =>
  withTime(event, now, now.wall - event.clock.wall);

/** The fix, or null when only one of it and the event is simulated. */
export const ownFix = (event, fix) =>
  fix && (fix.simulated === true) === event.simulated ? fix : null;

/** Adds the marks that the event lacks, and offers to steer to the last. */
export function addMarks(event, marks) {
  const added = marks.filter(({ id }) => !findMark(event, id));
  if (added.length === 0) return event;
  return {
    ...withMarks(event, [...event.marks, ...added]),
    offeredId: added.at(-1).id,
  };
}

/** Another press: a further mark, unless it is a double tap. */
export function pressAgain(event, { id, now, fix }) {
  const { elapsedMs, lastPressMs } = event;
  const pressed = { ...event, lastPressMs: elapsedMs };
  if (elapsedMs - lastPressMs < DOUBLE_TAP_MS) return pressed;
  return addMarks(pressed, [
    createMark({ id, now, fix: ownFix(event, fix), elapsedMs }),
  ]);
}

/** The better mark takes the doubtful one's place as the target, and as the mark on offer. */
function addBetterMark(event, mark, fix, gapMs) {
  const { at, elapsedMs } = mark;
  const id = `${mark.id}+`;
  const betterFor = pressOf(mark);
  const better = place({ id, at, elapsedMs, betterFor }, fix, gapMs);
  const replaced = (markId) => (markId === mark.id ? id : markId);
  return {
    ...withMarks(event, [...event.marks, better]),
    target: { ...event.target, markId: replaced(event.target.markId) },
    offeredId: replaced(event.offeredId),
  };
}

/** Puts a sighting that was made at a lone leap of the GPS where the boat has proved to be. */
function correctSightings(event, fix) {
  if (!fix.refutes) return event;
  const correct = (point) =>
    isRefuted(point, fix)
      ? place(point, fix, event.elapsedMs - point.elapsedMs)
      : point;
  return {
    ...event,
    sightings: event.sightings.map(correct),
    buoys: event.buoys.map(correct),
  };
}

/**
 * A live fix places the marks that had none, if they are less than an hour old. A placed mark
 * never moves: when the fix is a much better guess than a doubtful one, it becomes a mark of its own.
 */
export function takeFix(event, fix) {
  if (!ownFix(event, fix) || isStale(fix, event.clock.steady)) return event;
  const gapMs = (mark) => Math.max(1, event.elapsedMs - mark.elapsedMs);
  const isRecent = (mark) => gapMs(mark) <= OBSOLETE_AFTER_MS;
  const isWaiting = (mark) => !isPlaced(mark) && isRecent(mark);
  const placed = event.marks.some(isWaiting)
    ? withMarks(
        event,
        event.marks.map((mark) =>
          isWaiting(mark) ? place(mark, fix, gapMs(mark)) : mark,
        ),
      )
    : event;
  return currentMarks(placed)
    .filter((mark) => isRecent(mark) && improves(fix, mark, gapMs(mark)))
    .reduce(
      (next, mark) => addBetterMark(next, mark, fix, gapMs(mark)),
      correctSightings(placed, fix),
    );
}

/** Chooses where to steer. A search under way starts again from there. */
export function steerTo(event, target) {
  if (!findMark(event, target.markId)) return event;
  const answered = target.markId === event.offeredId;
  return leaveSquare({
    ...stopStandingBy(event),
    target,
    offeredId: answered ? null : event.offeredId,
  });
}

/** Sends a search under way back to the best-known position, for a new square. */
export const leaveSquare = (event) =>
  event.search
    ? { ...event, search: { ...event.search, square: null, blindMs: 0 } }
    : event;

export const declineOffer = (event) => ({ ...event, offeredId: null });

/** Whether a further mark came so soon after the one being followed that it is most likely a nervous press. */
export const isNervous = (event, mark) =>
  mark.elapsedMs - followedMark(event).elapsedMs < NERVOUS_PRESS_MS;

/** Lets the offer of a nervous press drop when nobody answers it. */
export function followOffer(event) {
  const mark = findMark(event, event.offeredId);
  const hasLapsed =
    mark &&
    isNervous(event, mark) &&
    event.elapsedMs - mark.elapsedMs > NERVOUS_OFFER_MS;
  return hasLapsed ? declineOffer(event) : event;
}

/** The id of the press that a mark stands for. A better mark shares it with the mark that it replaced. */
export const pressOf = (mark) => mark.betterFor ?? mark.id;

/** One mark for each press, in their order: the best one where there are several. */
export const currentMarks = ({ marks }) =>
  marks
    .filter((mark) => !mark.betterFor)
    .map(
      (mark) =>
        marks.findLast(({ betterFor }) => betterFor === mark.id) ?? mark,
    );

/** Removes the marks of a stray press, and gives its sightings to the first. The first press is never removed. */
export function removeMark(event, id) {
  const [first] = currentMarks(event);
  const stray = findMark(event, id);
  if (!stray || pressOf(stray) === pressOf(first)) return event;
  const marks = event.marks.filter((mark) => pressOf(mark) !== pressOf(stray));
  const isKept = (markId) => marks.some((mark) => mark.id === markId);
  const rehome = (point) =>
    isKept(point.markId) ? point : { ...point, markId: first.id };
  const next = {
    ...withMarks(event, marks),
    sightings: event.sightings.map(rehome),
    buoys: event.buoys.map(rehome),
    target: rehome(event.target),
    offeredId: isKept(event.offeredId) ? event.offeredId : null,
  };
  return next.target === event.target ? next : leaveSquare(next);
}

export const isAnotherPerson = (event, mark) =>
  findMark(event, pressOf(mark)).anotherPerson === true;

/** Says whether a further mark is somebody else, which rescuers are then told. */
export function setAnotherPerson(event, id, anotherPerson) {
  const mark = findMark(event, id);
  if (!mark) return event;
  return withMarks(
    event,
    event.marks.map((each) =>
      each.id === pressOf(mark) ? { ...each, anotherPerson } : each,
    ),
  );
}

/** Ends the event at the time that it last counted. */
export const endEvent = (event) => ({
  ...event,
  status: "ended",
  endedAt: timeAt(event, event.elapsedMs),
});

export const resumeEvent = (event, now) => ({
  ...wake(event, now),
  status: "active",
  endedAt: null,
});

/** "drill", "simulated" or "real". */
export function kindOf({ drill, simulated }) {
  if (drill) return "drill";
  return simulated ? "simulated" : "real";
}

/** The date of a moment of the event, unaffected by later changes of the phone's clock. */
export const timeAt = (event, elapsedMs) =>
  new Date(Date.parse(event.startedAt) + elapsedMs).toISOString();

export const findMark = (event, id) =>
  event.marks.find((mark) => mark.id === id);

/** The mark of the casualty being followed. */
export const followedMark = (event) => findMark(event, event.target.markId);

/** Presses are numbered from 1, in their order. */
export const markNumber = (event, id) =>
  currentMarks(event)
    .map(pressOf)
    .indexOf(pressOf(findMark(event, id))) + 1;
