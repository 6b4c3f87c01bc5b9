// Every event on the phone: `{ active, past, loaded }`. One slot for the active
// event is what makes two of them impossible.
import { distanceM, METRES_PER_NM } from "../geo.js";
import {
  EVENT_DEFAULTS,
  EVENT_VERSION,
  addMarks,
  advance,
  endEvent,
  findMark,
  ownFix,
  pressAgain,
  resumeEvent,
  startEvent,
  wake,
} from "./event.js";
import { isPlaced } from "./marks.js";

const HOUR_MS = 3600_000;
// An event that nobody has touched for this long was forgotten. A search needs no touch, so it is given longer.
const FORGOTTEN_MS = HOUR_MS;
const FORGOTTEN_SEARCH_MS = 3 * HOUR_MS;
// So was one that the boat has left by more than this and a strong current's drift.
const LEFT_BEHIND_M = 2 * METRES_PER_NM;
const STRONG_CURRENT_MS = 1;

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

/** Whether a press at `place`, which may be null, is a new emergency and not part of this event. */
function isForgotten(event, place) {
  const points = [...event.marks, ...event.sightings, ...event.buoys];
  const touchedMs = Math.max(
    event.lastPressMs,
    event.search?.sinceMs ?? 0,
    ...points.map(({ elapsedMs }) => elapsedMs),
  );
  const untouchedMs = event.elapsedMs - touchedMs;
  if (untouchedMs > (event.search ? FORGOTTEN_SEARCH_MS : FORGOTTEN_MS))
    return true;
  const placed = points.filter(isPlaced);
  if (!place || !isPlaced(place) || placed.length === 0) return false;
  const reachM =
    LEFT_BEHIND_M + place.accuracyM + (STRONG_CURRENT_MS * untouchedMs) / 1000;
  return placed.every(
    (point) => distanceM(point, place) > reachM + (point.errorM ?? 0),
  );
}

/** The MOB button: adds to the real event under way, or starts one in place of a drill or a forgotten event. */
export function press(book, tap) {
  const running = isReal(book.active) && advance(book.active, tap.now);
  if (running && !isForgotten(running, ownFix(running, tap.fix)))
    return { ...book, active: pressAgain(running, tap) };
  const event = startEvent({ ...tap, drill: false });
  // Until storage has loaded, an older event may turn out to be under way.
  return { ...end(book, tap.now), active: { ...event, early: !book.loaded } };
}

export function startDrill(book, tap) {
  if (book.active) return book;
  return { ...book, active: startEvent({ ...tap, drill: true }) };
}

/** Only an event that has just ended can be taken up again: the record of an older one is final. */
export const canResume = (book, event, wall) =>
  isReal(event) &&
  !event.simulated &&
  !isReal(book.active) &&
  Math.abs(wall - event.clock.wall) <= FORGOTTEN_MS;

/** Takes up a real event that was ended, with its marks and its start time. */
export function resume(book, id, now) {
  const event = book.past.find((past) => past.id === id);
  if (!canResume(book, event, now.wall)) return book;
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

/** The events among some stored records, each with the fields that its release did not have. */
export const readRecords = (records) =>
  records.filter(isEvent).map((record) => ({ ...EVENT_DEFAULTS, ...record }));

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
    buoys: [...event.buoys, ...other.buoys.map(shift)],
  };
}

/**
 * Joins the stored events to whatever was done before they loaded. A stored drill or simulation
 * is over. Of several real events under way the first goes on, with every mark, unless it was forgotten.
 */
export function restore(book, stored, now) {
  const known = new Set(eventsOf(book).map(({ id }) => id));
  // A merge that was cut short leaves the record of an event that is now a further mark.
  for (const { marks } of stored)
    marks.slice(1).forEach(({ id }) => known.add(id));
  const found = stored.filter(({ id }) => !known.has(id));
  const isRunning = (event) =>
    isReal(event) && !event.simulated && event.status === "active";

  const running = found
    .filter(isRunning)
    .sort((a, b) => Number(a.early) - Number(b.early) || byStart(a, b))
    .map((event) => wake(event, now));
  if (isReal(book.active)) running.push(advance(book.active, now));

  const over = found
    .filter((event) => !isRunning(event))
    .map((event) => (event.status === "active" ? endEvent(event) : event));

  let active = running.shift();
  for (const later of running) {
    const isNew = isForgotten(active, later.marks[0]);
    if (isNew) over.push(endEvent(active));
    active = isNew ? later : absorb(active, later);
  }
  const rest = active && book.active?.drill ? end(book, now) : book;
  return {
    active: active ? { ...active, early: false } : rest.active,
    past: [...rest.past, ...over.sort((a, b) => byStart(b, a))],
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
