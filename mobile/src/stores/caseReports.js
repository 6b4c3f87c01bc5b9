// Sends the boat's position while the desk is following it.
import { create } from "zustand";

import {
  followedCase,
  reportEveryMs,
  reportOf,
} from "#core/assistance/boater/reports.js";
import { isWorse } from "#core/watch/report.js";
import { readBattery } from "~/device/battery";
import { steadyNow } from "~/device/clock";
import reportError from "~/device/reportError";
import { postReport } from "~/network/assistance";
import { goFirst } from "~/network/priority";
import { pushChannel } from "~/notifications/pushChannel";

import { outbox } from "./caseOutbox";
import { useCases } from "./cases";
import { readBoat } from "./position";
import { everySecond } from "./tracking";
import { useWatch } from "./watch";

// A watch that wavers between two states must not flood the link.
const LEAST_GAP_MS = 10_000;

const NOT_REPORTING = { battery: null, deliveredAt: null, failing: false };

/** The latest `battery` reading, when the desk last took a position, and whether the latest attempt was `failing`. */
export const useReports = create(() => NOT_REPORTING);

async function deliver(id, report) {
  const frame = { type: "report", id, ...report };
  const receipt = await goFirst(() => pushChannel.ask(frame));
  return receipt && !receipt.error ? receipt : postReport(id, report);
}

/** Reports the position until the returned function is called. */
export function startReports() {
  let last = null;
  let underWay = 0;

  function isDue({ fix, trust }, watch) {
    if (!fix) return false;
    if (isWorse(last?.watch, watch)) return true;
    if (underWay > 0) return false;
    if (!last) return !trust.old;
    const sinceMs = steadyNow() - last.at;
    if (watch?.state !== last.watch?.state && sinceMs >= LEAST_GAP_MS)
      return true;
    const { battery } = useReports.getState();
    const onSocket = pushChannel.isReady();
    return !trust.old && sinceMs >= reportEveryMs({ battery, onSocket });
  }

  async function reportIfDue() {
    const boat = readBoat();
    const watch = useWatch.getState().report;
    const id = followedCase(useCases.getState())?.id;
    if (!id || !isDue(boat, watch)) return;
    last = { at: steadyNow(), watch };
    const seq = useCases.getState().seq + 1;
    useCases.setState({ seq });
    underWay += 1;
    const battery = await readBattery();
    useReports.setState({ battery });
    const { fix, trust } = boat;
    try {
      const report = reportOf({ seq, fix, ageMs: trust.ageMs, battery, watch });
      const receipt = await deliver(id, report);
      outbox.takeReceipt(receipt);
      const failing = receipt.revision === undefined;
      useReports.setState({
        failing,
        ...(!failing && { deliveredAt: Date.now() }),
      });
    } catch (error) {
      if (error.code !== "unreachable")
        reportError("sending a position", error);
      useReports.setState({ failing: true });
    }
    underWay -= 1;
  }

  useReports.setState(NOT_REPORTING);
  const stops = [
    everySecond(reportIfDue),
    // After a gap, the desk's position is old, so the next one does not wait for its turn.
    pushChannel.onReady(() => {
      if (useReports.getState().failing) last = null;
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
