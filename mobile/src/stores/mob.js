import { create } from "zustand";

import * as rules from "#core/mob/event.js";
import * as logbook from "#core/mob/logbook.js";
import { startLying } from "#core/mob/lying.js";
import { progress } from "#core/mob/progress.js";
import * as search from "#core/mob/search.js";
import * as sightings from "#core/mob/sightings.js";
import * as steps from "#core/mob/steps.js";
import { bestFix } from "#core/position/error.js";
import { isInFront } from "~/device/appState";
import { steadyNow } from "~/device/clock";
import createSignal from "~/device/createSignal";
import newId from "~/device/newId";
import reportError from "~/device/reportError";
import { isAudioRunning } from "~/device/siren";
import { createEventWriter, readEvents } from "~/storage/mobEvents";
import { deleteTrack } from "~/storage/trackFiles";

import { usePosition } from "./position";

// After a start, the GPS is given this long before the last run's fix is shown as a lost one.
const FIRST_FIX_MS = 20_000;

/** The logbook (`active`, `past`, `loaded`), with `boat`, the fix that guidance starts from. */
export const useMob = create(() => ({
  ...logbook.EMPTY_LOGBOOK,
  boat: null,
  write: createEventWriter(),
}));

const calls = createSignal();

/** Calls back, once the event is stored, when guidance must come up: `{ alarm }` says whether something is new. */
export const onGuidanceCalled = calls.listen;

// A phone does not sleep while the app is in front or playing sound.
const readClocks = () => ({
  wall: Date.now(),
  steady: steadyNow(),
  awake: isInFront() || isAudioRunning() ? performance.now() : null,
});

function boatFix(now) {
  const { fix, goodFix } = usePosition.getState();
  return bestFix([fix, goodFix], now.steady);
}

function guidanceFix(now) {
  const isStarting =
    !usePosition.getState().sample && now.steady < FIRST_FIX_MS;
  return isStarting ? null : boatFix(now);
}

function readTap() {
  const now = readClocks();
  return { id: newId(), now, fix: boatFix(now) };
}

/** Starts the write, and only then tells the screens. Guidance never waits for the disk. */
function commit(
  book,
  changes = logbook.changesBetween(useMob.getState(), book),
) {
  useMob.getState().write(changes);
  for (const id of changes.remove)
    deleteTrack(id).catch((error) => reportError("deleting a track", error));
  useMob.setState({
    ...book,
    boat: book.active && guidanceFix(book.active.clock),
  });
}

/** Brings the active event up to now, and applies `change(event, tap)` to it. */
function update(change = (event) => event) {
  const book = useMob.getState();
  if (!book.active) return;
  const tap = readTap();
  commit(
    logbook.updateActive(book, tap.now, (event) =>
      progress(change(event, tap), tap.fix),
    ),
  );
}

/** Reads the stored events. If storage cannot be read, the next call tries again. */
export async function loadMob() {
  if (useMob.getState().loaded) return;
  const records = await readEvents().catch((error) =>
    reportError("reading the man-overboard events", error),
  );
  const book = useMob.getState();
  if (book.loaded || !records) return;
  const events = logbook.readRecords(records);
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

/** `{ boatType, wind }`, which the steps and the drift take into account. */
export const setConditions = (conditions) =>
  update((event) => ({ ...event, ...conditions }));

export const steerTo = (target) =>
  update((event) => rules.steerTo(event, target));

export const declineOffer = () => update(rules.declineOffer);

export const removeMark = (id) =>
  update((event) => rules.removeMark(event, id));

export const setAnotherPerson = (id, isAnother) =>
  update((event) => rules.setAnotherPerson(event, id, isAnother));

export const nextStep = () => update(steps.nextStep);

export const skipSteps = () =>
  update((event) => steps.goToStep(event, "return"));

/** "Boat stopped": the next step, while the boat's drift is measured. */
export const confirmStopped = () =>
  update((event) => startLying(steps.nextStep(event)));

export const measureDrift = () => update(startLying);

export const setRescueTold = (told) =>
  update((event) => steps.setRescueTold(event, told));

export const startSearch = () => update(search.startSearch);

export const stopSearch = () => update(search.stopSearch);

export const setSeeing = (metres) =>
  update((event) => search.setSeeing(event, metres));

function record(add, list) {
  const before = useMob.getState().active?.[list];
  update(add);
  const after = useMob.getState().active?.[list];
  return after === before ? null : after.at(-1);
}

/** "Seen here" and "Lifebuoy here". Each answers the sighting, or null when the GPS was too poor to record it. */
export const recordSighting = () => record(sightings.addSighting, "sightings");
export const recordBuoy = () => record(sightings.addBuoy, "buoys");

export const removeSighting = (id) =>
  update((event) => sightings.removeSighting(event, id));
