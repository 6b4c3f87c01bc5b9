import { chartTiles, closeChartTiles } from "~/map/tiles";
import { createPrefetch } from "~/map/tiles/prefetch";
import { onChanceToSync } from "~/network/opportunities";
import { useMob } from "~/stores/mob";
import { usePosition } from "~/stores/position";

/** Keeps the waters around the boat on the phone, whichever screen is in front. */
export default function wireChart() {
  const prefetch = createPrefetch({
    has: (tile) => chartTiles().source.has(tile),
    // With someone in the water, the signal and the processor are needed elsewhere.
    keep: (tile) => !useMob.getState().active && chartTiles().source.keep(tile),
  });
  return [
    usePosition.subscribe(({ fix, stale }, before) => {
      if (fix && fix !== before.fix && !stale) prefetch.follow(fix);
    }),
    onChanceToSync(() => {
      chartTiles().source.resume();
      prefetch.retry();
    }),
    prefetch.stop,
    closeChartTiles,
  ];
}
