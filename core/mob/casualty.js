import { trustOfMark } from "../position/trust.js";
import { estimateDrift } from "./drift.js";
import {
  currentMarks,
  followedMark,
  isAnotherPerson,
  pressOf,
  timeAt,
} from "./event.js";
import { lastKnown } from "./sightings.js";

/**
 * @typedef {object} Casualty  What rescuers are told of an event.
 * @property {string} at      When the alarm was raised.
 * @property {number} count   How many people are in the water.
 * @property {{ lat: ?number, lon: ?number, at: string, seen: boolean, trust: object }} last
 *   The last known position: the mark, or with `seen` a later sighting.
 * @property {object[]} others  The same of each other person whose position is known.
 * @property {?{ lat: number, lon: number, at: string, radiusM: number, setDeg: ?number, driftMs: number }} estimate
 *   Where the measured drift has carried them by the time `at`. `setDeg` is null when they are not drifting.
 * @property {boolean} ended  The event is over, and the person may be back on board.
 */

function lastOf(event, mark) {
  const last = lastKnown(event, mark);
  const { lat, lon, at } = last;
  return { lat, lon, at, seen: last !== mark, trust: trustOfMark(last) };
}

/** An ended event gives no estimate: nothing has followed the drift since. */
export function casualtyOf(event) {
  const mark = followedMark(event);
  const people = currentMarks(event).filter(
    (each, index) => index === 0 || isAnotherPerson(event, each),
  );
  const followed = isAnotherPerson(event, mark) ? mark : people[0];
  const ended = event.status === "ended";
  const drift = ended ? null : estimateDrift(event);
  return {
    at: mark.at,
    count: people.length,
    last: lastOf(event, mark),
    others: people
      .filter((each) => pressOf(each) !== pressOf(followed))
      .map((each) => lastOf(event, each))
      .filter(({ trust }) => trust.known),
    estimate: drift && {
      lat: drift.lat,
      lon: drift.lon,
      at: timeAt(event, event.elapsedMs),
      radiusM: drift.radiusM,
      setDeg: drift.setDeg,
      driftMs: drift.speedMs,
    },
    ended,
  };
}
