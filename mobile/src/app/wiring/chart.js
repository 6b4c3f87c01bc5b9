import { chartTiles, closeChartTiles } from "~/map/tiles";
import { createPrefetch } from "~/map/tiles/prefetch";
import { onChanceToSync } from "~/network/opportunities";
import { usePosition } from "~/stores/position";

/** Keeps the waters around the boat on the phone, whichever screen is in front. */
export default function wireChart() {
  const prefetch = createPrefetch((tile) => chartTiles().source.keep(tile));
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
