import { distanceM, KNOTS_PER_MS, METRES_PER_NM } from "../geo.js";
import { followedMark } from "./event.js";
import { isPlaced } from "./marks.js";

const REACH_M = 20 * METRES_PER_NM;
const NEAREST_STEP_MS = 3 * 3600_000;

/** The wind at an event, `{ fromDeg, speedMs }`, from the cached forecasts, newest first. It is null if none covers the place and the hour. */
export function windFor(event, snapshots, now) {
  const mark = followedMark(event);
  if (!isPlaced(mark)) return null;
  const gapMs = ({ time }) => Math.abs(Date.parse(time) - now);
  const [step] = snapshots
    .filter((snapshot) => distanceM(snapshot, mark) <= REACH_M)
    .flatMap(({ steps }) =>
      steps
        .filter((each) => gapMs(each) <= NEAREST_STEP_MS)
        .sort((a, b) => gapMs(a) - gapMs(b)),
    );
  return step?.windKn == null || step.windDirDeg == null
    ? null
    : { fromDeg: step.windDirDeg, speedMs: step.windKn / KNOTS_PER_MS };
}
