import { isTowed } from "#core/assistance/helpSent.js";
import { isWorse, watchReportSchema } from "#core/watch/report.js";
import { compareClocks, onOurClock } from "./clock.js";
import { isLive } from "./record.js";
import { WATCH_DANGERS } from "./triage.js";

const TRACK_SLOT_MS = 10_000;
const WATCH_FIELDS = Object.keys(watchReportSchema.properties);

const slotTime = (at) => Math.floor(Date.parse(at) / TRACK_SLOT_MS);

/** Puts the boat at `fix` as of `at`. The track keeps one point for every 10 seconds. */
function addToTrack(edit, fix, at) {
  const { record } = edit;
  const { lat, lon, accuracyM = null, speedMs = null, courseDeg = null } = fix;
  if (!edit.storedRow) {
    record.trackStart = { lat, lon, at };
  } else {
    // Slots are counted, not read from the clock, which may have been set back.
    if (!record.position || slotTime(at) !== slotTime(record.position.at))
      record.trackSlot += 1;
    edit.trackPoint = { at, lat, lon };
  }
  record.position = { lat, lon, accuracyM, speedMs, courseDeg, at };
  record.erasedAt = null;
}

/** The same for a position that a call, a request or an operator states, which is a fact of the case. */
export function moveBoat(edit, fix, at) {
  addToTrack(edit, fix, at);
  Object.assign(edit.record, { lat: fix.lat, lon: fix.lon });
}

export const coordinatesOf = (position) =>
  position && { lat: position.lat, lon: position.lon };

export const isSamePlace = (one, other) =>
  one?.lat === other?.lat && one?.lon === other?.lon;

/** Whether a fix of time `at` is later than the position that the case holds. */
export const isLaterThanHeld = ({ position }, at) =>
  !position || at > position.at;

function takeWatch(edit, report) {
  const { record } = edit;
  const watch =
    report &&
    Object.fromEntries(
      WATCH_FIELDS.filter((field) => field in report).map((field) => [
        field,
        report[field],
      ]),
    );
  if (isWorse(record.watch, watch) && !isTowed(record)) {
    const alert = WATCH_DANGERS[watch.state];
    edit.alert(alert);
    edit.log("boater", "alerted", { alert });
  }
  record.watch = watch;
}

/** Takes a phone's position report, unless the case is over or holds a later one. Says whether it did. */
export function takeReport(edit, phone, report) {
  const { record } = edit;
  const fixAt = Date.parse(report.fixAt);
  const heldAt = phone.fixAt ? Date.parse(phone.fixAt) : -Infinity;
  const isLatest =
    report.seq === undefined
      ? fixAt > heldAt
      : report.seq > (phone.reportSeq ?? -1);
  if (!isLive(record) || !isLatest) return false;

  phone.reportSeq = report.seq;
  compareClocks(phone, report.sentAt, edit.now);
  // A stuck GPS repeats its last fix, which must go on growing old.
  if (fixAt !== heldAt) {
    phone.fixAt = report.fixAt;
    addToTrack(edit, report, onOurClock(phone, report.fixAt, edit.now));
    record.heardAt = edit.at;
  }
  record.battery = report.battery ?? null;
  takeWatch(edit, report.watch ?? null);
  return true;
}
