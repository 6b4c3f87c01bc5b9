// The rules of one man-overboard event. `now` is `{ wall, steady }`: the phone's
// clock, which may be set either way, and the steady clock of this run.
import { isStale } from "../position/pipeline.js";
import { createMark, improves, isPlaced, place } from "./marks.js";

export const EVENT_VERSION = 1;
const DOUBLE_TAP_MS = 2000;
// Past this age a mark is too far astern to leave a novice steering to it.
const USELESS_FIX_MS = 120_000;
// So is a younger one when a fix follows the press at once, as on unlocking a pocketed phone.
const POCKETED_FIX_MS = 30_000;
const PROMPT_FIX_MS = 10_000;

/** The event's own `lat` and `lon` are always those of its first mark. */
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
    version: EVENT_VERSION,
    id,
    drill,
    status: "active",
    startedAt: mark.at,
    endedAt: null,
    elapsedMs: 0,
    clock: now,
    lastPressMs: 0,
    sightings: [],
    target: { markId: id, kind: "mark" },
    offeredId: null,
  };
  return withMarks(event, [mark]);
}

/** Counts the time that passed within this run. */
export const advance = (event, now) =>
  withTime(event, now, now.steady - event.clock.steady);

/** Counts the time that passed while the event was not running: only the phone's clock knows it. */
export const wake = (event, now) =>
  withTime(event, now, now.wall - event.clock.wall);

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
  return elapsedMs - lastPressMs < DOUBLE_TAP_MS
    ? pressed
    : addMarks(pressed, [createMark({ id, now, fix, elapsedMs })]);
}

function offerBetterMark(event, mark, fix, gapMs) {
  const { at, elapsedMs } = mark;
  const id = `${mark.id}+`;
  const better = place({ id, at, elapsedMs, betterFor: mark.id }, fix, gapMs);
  const offered = addMarks(event, [better]);
  const tooOldMs = gapMs <= PROMPT_FIX_MS ? POCKETED_FIX_MS : USELESS_FIX_MS;
  const follow =
    offered !== event &&
    mark.fixAgeMs > tooOldMs &&
    event.target.markId === mark.id;
  return follow ? steerTo(offered, { markId: id, kind: "mark" }) : offered;
}

/**
 * A live fix places the marks that had none. A placed mark never moves: when the
 * fix is a much better guess than a doubtful one, it becomes a mark of its own.
 */
export function takeFix(event, fix) {
  if (isStale(fix, event.clock.steady)) return event;
  const gapMs = (mark) => Math.max(1, event.elapsedMs - mark.elapsedMs);
  const placed = event.marks.every(isPlaced)
    ? event
    : withMarks(
        event,
        event.marks.map((mark) =>
          isPlaced(mark) ? mark : place(mark, fix, gapMs(mark)),
        ),
      );
  return placed.marks
    .filter((mark) => !mark.betterFor && improves(fix, mark, gapMs(mark)))
    .reduce(
      (next, mark) => offerBetterMark(next, mark, fix, gapMs(mark)),
      placed,
    );
}

/** Records that the casualty being followed is beside the boat. It needs a live fix. */
export function addSighting(event, { id, now, fix }) {
  if (!fix || isStale(fix, now.steady)) return event;
  const { elapsedMs, sightings, target } = event;
  const last = sightings.at(-1);
  if (last && elapsedMs - last.elapsedMs < DOUBLE_TAP_MS) return event;
  const sighting = {
    ...createMark({ id, now, fix, elapsedMs }),
    markId: target.markId,
  };
  return { ...event, sightings: [...sightings, sighting] };
}

export const removeSighting = (event, id) => ({
  ...event,
  sightings: event.sightings.filter((sighting) => sighting.id !== id),
});

/** Chooses where to steer: `{ markId, kind }`, the kind being "mark", "sighting" or "estimate". */
export function steerTo(event, target) {
  if (!findMark(event, target.markId)) return event;
  const answered = target.markId === event.offeredId;
  return { ...event, target, offeredId: answered ? null : event.offeredId };
}

export const declineOffer = (event) => ({ ...event, offeredId: null });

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

/** The date of a moment of the event, unaffected by later changes of the phone's clock. */
export const timeAt = (event, elapsedMs) =>
  new Date(Date.parse(event.startedAt) + elapsedMs).toISOString();

export const findMark = (event, id) =>
  event.marks.find((mark) => mark.id === id);

/** The mark of the casualty being followed. */
export const followedMark = (event) => findMark(event, event.target.markId);

/** Marks are numbered from 1, in the order in which they were made. */
export const markNumber = (event, id) =>
  event.marks.findIndex((mark) => mark.id === id) + 1;

export const sightingsOf = (event, markId) =>
  event.sightings.filter((sighting) => sighting.markId === markId);
