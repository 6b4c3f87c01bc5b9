// Every event on the phone: `{ active, past, loaded }`. One slot for the active
// event is what makes two of them impossible.
import {
  EVENT_VERSION,
  addMarks,
  advance,
  endEvent,
  findMark,
  pressAgain,
  resumeEvent,
  startEvent,
  wake,
} from "./event.js";

export const EMPTY_LOGBOOK = { active: null, past: [], loaded: false };

/** Brings the active event up to `now`, then applies `change` to it. */
export function updateActive(book, now, change = (event) => event) {
  if (!book.active) return book;
  return { ...book, active: change(advance(book.active, now)) };
}

export function end(book, now) {
  if (!book.active) return book;
  const ended = endEvent(advance(book.active, now));
  return { ...book, active: null, past: [ended, ...book.past] };
}

const isReal = (event) => Boolean(event) && !event.drill;

/** The MOB button: starts a real event, ending any drill, or adds to the one under way. */
export function press(book, tap) {
  if (isReal(book.active)) {
    return updateActive(book, tap.now, (event) => pressAgain(event, tap));
  }
  const event = startEvent({ ...tap, drill: false });
  // Until storage has loaded, an older event may turn out to be under way.
  return { ...end(book, tap.now), active: { ...event, early: !book.loaded } };
}

export function startDrill(book, tap) {
  if (book.active) return book;
  return { ...book, active: startEvent({ ...tap, drill: true }) };
}

export const canResume = (book, event) => isReal(event) && !isReal(book.active);

/** Takes up a real event that was ended, with its marks and its start time. */
export function resume(book, id, now) {
  const event = book.past.find((past) => past.id === id);
  if (!canResume(book, event)) return book;
  const { past } = end(book, now);
  return {
    ...book,
    active: resumeEvent(event, now),
    past: past.filter((other) => other !== event),
  };
}

/** Deletes an ended event. */
export const forget = (book, id) => ({
  ...book,
  past: book.past.filter((event) => event.id !== id),
});

/** Whether a stored record is an event that this release can run. */
export const isEvent = (record) =>
  record?.version === EVENT_VERSION &&
  [record.marks, record.sightings].every(
    (list) => Array.isArray(list) && list.every(Boolean),
  ) &&
  Boolean(findMark(record, record.target?.markId)) &&
  Number.isFinite(
    record.elapsedMs + record.clock?.wall + Date.parse(record.startedAt),
  );

const byStart = (a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt);

/** Turns the marks of `other` into further marks of `event`. */
function absorb(event, other) {
  const shift = (point) => ({
    ...point,
    elapsedMs: Math.max(0, point.elapsedMs + event.elapsedMs - other.elapsedMs),
  });
  return {
    ...addMarks(event, other.marks.map(shift)),
    lastPressMs: shift({ elapsedMs: other.lastPressMs }).elapsedMs,
    sightings: [...event.sightings, ...other.sightings.map(shift)],
  };
}

/**
 * Joins the stored events to whatever was done before they loaded. A stored drill
 * is over. Of several real events under way the first goes on, with every mark.
 */
export function restore(book, stored, now) {
  const known = new Set(eventsOf(book).map(({ id }) => id));
  // A merge that was cut short leaves the record of an event that is now a further mark.
  for (const { marks } of stored)
    marks.slice(1).forEach(({ id }) => known.add(id));
  const found = stored.filter(({ id }) => !known.has(id));
  const isRunning = (event) => isReal(event) && event.status === "active";

  const running = found
    .filter(isRunning)
    .sort((a, b) => Number(a.early) - Number(b.early) || byStart(a, b))
    .map((event) => wake(event, now));
  if (isReal(book.active)) running.push(advance(book.active, now));

  const over = found
    .filter((event) => !isRunning(event))
    .map((event) => (event.status === "active" ? endEvent(event) : event))
    .sort((a, b) => byStart(b, a));

  const rest = running.length > 0 && book.active?.drill ? end(book, now) : book;
  return {
    active:
      running.length > 0
        ? { ...running.reduce(absorb), early: false }
        : rest.active,
    past: [...rest.past, ...over],
    loaded: true,
  };
}

export const eventsOf = ({ active, past }) =>
  active ? [active, ...past] : past;

/** What to write and then delete, so that storage holding the events `before` holds those `after`. */
export function storageChanges(before, after) {
  const unchanged = new Set(before);
  const kept = new Set(after.map(({ id }) => id));
  return {
    save: after.filter((event) => !unchanged.has(event)),
    remove: [...new Set(before.map(({ id }) => id))].filter(
      (id) => !kept.has(id),
    ),
  };
}

/** The same between two logbooks. While only the active event changes, the history is not walked. */
export function changesBetween(before, after) {
  const listed = (book) =>
    eventsOf(before.past === after.past ? { ...book, past: [] } : book);
  return storageChanges(listed(before), listed(after));
}
