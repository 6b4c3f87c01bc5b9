import { tileId, tilesAround } from "#core/chart/tiles.js";
import { SHORE_ZOOM } from "#core/shore/cell.js";

import { chartData, closeChartData, resumeChartData } from "~/map/data";
import { onChanceToSync, onFirstScreenSettled } from "~/network/whenToSync";
import { useMob } from "~/stores/mob";
import { loadLandmarks } from "~/stores/place";
import { usePosition } from "~/stores/position";

// Half a day's sail.
const KEPT_AROUND_M = 55_000;
// The bundle has the whole world further out.
const TILE_ZOOMS = [9, 8, 7];
const CHECK_EVERY_MS = 10_000;

/** Keeps the shore and the tiles around the boat on the phone, whichever screen is in front. */
export default function wireChart() {
  let checkedAt = Date.now();
  let keptCells = null;
  let wishes = [];

  function stopKeeping() {
    wishes.forEach((stopWanting) => stopWanting());
    wishes = [];
    keptCells = null;
  }

  // The fixes set the pace, since timers stop while the screen is off.
  function follow({ fix }) {
    if (!fix || Math.abs(Date.now() - checkedAt) < CHECK_EVERY_MS) return;
    checkedAt = Date.now();
    // With someone in the water, the signal and the processor are needed elsewhere.
    if (useMob.getState().active) return stopKeeping();
    const around = (z) => tilesAround(fix, KEPT_AROUND_M, z);
    const cells = String(around(SHORE_ZOOM).map(tileId).sort());
    if (cells === keptCells) return;
    stopKeeping();
    keptCells = cells;
    const { shore, tiles } = chartData();
    wishes = [
      shore.want(around(SHORE_ZOOM)),
      tiles.want(TILE_ZOOMS.flatMap(around)),
    ];
  }

  return [
    usePosition.subscribe(follow),
    onFirstScreenSettled(loadLandmarks),
    onChanceToSync(resumeChartData),
    closeChartData,
  ];
}
