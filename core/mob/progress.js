// What an event does by itself, each second and at each fix.
import { validCourse } from "../format/units.js";
import { fixAgeMs, GOOD_ACCURACY_M, isStale } from "../position/pipeline.js";
import { followOffer, ownFix } from "./event.js";
import { followLying } from "./lying.js";
import { followStandingBy } from "./standingBy.js";
import { followSearch } from "./search.js";
import { followSteps } from "./steps.js";

const FOLLOWERS = [
  followOffer,
  followLying,
  followSteps,
  followStandingBy,
  followSearch,
];

/** The boat's place on the event's clock, with its motion. It is null unless the fix is live and good. */
function boatIn(event, fix) {
  const { steady } = event.clock;
  if (!fix || isStale(fix, steady) || fix.accuracyM > GOOD_ACCURACY_M)
    return null;
  const { lat, lon, accuracyM, speedMs } = fix;
  const elapsedMs = event.elapsedMs - fixAgeMs(fix, steady);
  return {
    lat,
    lon,
    elapsedMs,
    accuracyM,
    speedMs,
    courseDeg: validCourse(fix),
  };
}

/** Takes the boat's latest fix, which may be old or null, into an event whose time has been counted. */
export function progress(event, anyFix) {
  const fix = ownFix(event, anyFix);
  const boat = boatIn(event, fix);
  return FOLLOWERS.reduce((next, follow) => follow(next, boat, fix), event);
}
