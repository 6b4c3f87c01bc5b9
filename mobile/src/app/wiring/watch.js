import { usePosition } from "~/stores/position";
import { endAnchorWatch, useWatch } from "~/stores/watch";
import whileState from "~/stores/whileState";

import { guardAnchor } from "./watchAnchor";
import { runWatch } from "./watchRun";
import { soundWarnings } from "./watchSound";

/** Runs the watch at anchor, during a case, and while its screen is in front. Until then none of its code runs. */
export default function wireWatch() {
  const during = (holds, start) => whileState(useWatch, holds, start);
  return [
    during(
      ({ anchor, openCase, viewing, demo }) =>
        anchor || openCase || viewing || demo,
      () => runWatch(),
    ),
    during(
      ({ alarm }) => alarm,
      () => soundWarnings(),
    ),
    during(
      ({ anchor }) => anchor,
      () => guardAnchor(),
    ),
    usePosition.subscribe(({ simulating }, before) => {
      if (simulating === before.simulating) return;
      if (useWatch.getState().anchor?.simulated) endAnchorWatch();
      useWatch.setState({ demo: simulating === "drift" });
    }),
  ];
}
