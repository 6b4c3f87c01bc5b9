import uuid from "react-native-uuid";
import { create } from "zustand";

import * as rules from "#core/mob/event.js";
import * as logbook from "#core/mob/logbook.js";
import { bestFix } from "#core/position/error.js";
import { steadyNow } from "~/device/clock";
import createSignal from "~/device/createSignal";
import { createEventWriter, readEvents } from "~/storage/mobEvents";
import { deleteTrack } from "~/storage/trackFiles";

import { usePosition } from "./position";

/**
 * The logbook (`active`, `past`, `loaded`), with `boat`, the fix that guidance starts from,
 * and `foregroundOnly`, true when the system refused to track behind other apps.
 */
export const useMob = create(() => ({
  ...logbook.EMPTY_LOGBOOK,
  boat: null,
  foregroundOnly: false,
  write: createEventWriter(),
}));

const calls = createSignal();

/** Calls back, once the event is stored, when guidance must come up: `{ alarm }` says whether something is new. */
export const onGuidanceCalled = calls.listen;

const readClocks = () => ({ wall: Date.now(), steady: steadyNow() });

function boatFix(now) {
  const { fix, goodFix } = usePosition.getState();
  return bestFix([fix, goodFix], now.steady);
}

function readTap() {
  const now = readClocks();
  return { id: uuid.v4(), now, fix: boatFix(now) };
}

/** Starts the write, and only then tells the screens. Guidance never waits for the disk. */
function commit(
  book,
  changes = logbook.changesBetween(useMob.getState(), book),
) {
  useMob.getState().write(changes);
  changes.remove.forEach((id) => deleteTrack(id).catch(() => {}));
  useMob.setState({ ...book, boat: book.active && boatFix(book.active.clock) });
}

function update(change) {
  const book = useMob.getState();
  if (book.active) commit(logbook.updateActive(book, readClocks(), change));
}

/** Catches up after a start or a sleep: reads the stored events once, counts the time, repeats failed writes. */
export async function syncMob() {
  const stored = useMob.getState().loaded
    ? null
    : await readEvents().catch(() => null);
  const book = useMob.getState();
  if (book.loaded || !stored)
    return commit(logbook.updateActive(book, readClocks()));
  const events = stored.filter(logbook.isEvent);
  const restored = logbook.restore(book, events, readClocks());
  const before = [...events, ...logbook.eventsOf(book)];
  commit(restored, logbook.storageChanges(before, logbook.eventsOf(restored)));
}

/** The MOB button. */
export function pressMob() {
  const before = useMob.getState();
  const after = logbook.press(before, readTap());
  commit(after);
  calls.emit({ alarm: after.active.marks !== before.active?.marks });
}

export function startDrill() {
  const before = useMob.getState();
  commit(logbook.startDrill(before, readTap()));
  calls.emit({ alarm: !before.active });
}

export function resumeMob(id) {
  commit(logbook.resume(useMob.getState(), id, readClocks()));
  calls.emit({ alarm: false });
}

export const endMob = () =>
  commit(logbook.end(useMob.getState(), readClocks()));

export const forgetMob = (id) => commit(logbook.forget(useMob.getState(), id));

/** Counts the time that has passed. The count is stored, so that it survives a kill and a clock change. */
export const tickMob = () => update();

export const takeFix = (fix) => update((event) => rules.takeFix(event, fix));

export const steerTo = (target) =>
  update((event) => rules.steerTo(event, target));

export const declineOffer = () => update(rules.declineOffer);

/** "Seen here". Answers whether it was recorded. */
export function recordSighting() {
  const tap = readTap();
  update((event) => rules.addSighting(event, tap));
  return useMob.getState().active?.sightings.at(-1)?.id === tap.id;
}

export const removeSighting = (id) =>
  update((event) => rules.removeSighting(event, id));
