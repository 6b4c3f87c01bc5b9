import reportError from "~/device/reportError";

import wireChart from "./chart";
import wireCustomers from "./customers";
import wireDirectory from "./directory";
import wireHelp from "./help";
import wireMob from "./mob";
import wirePosition from "./position";
import wirePush from "./push";
import wireShare from "./share";
import wireShell from "./shell";
import wireWatch from "./watch";

// Each joins the stores of one subject to the device, and returns the functions that undo it.
const WIRES = [
  wireShell,
  wirePosition,
  wireMob,
  wireWatch,
  wireHelp,
  wireDirectory,
  wireChart,
  wireCustomers,
  wireShare,
  wirePush,
];

/** Starts everything that runs without a screen. One subject's failure leaves the others running. */
export default function startWiring() {
  const stops = WIRES.flatMap((wire) => {
    try {
      return wire();
    } catch (error) {
      reportError("starting the app", error);
      return [];
    }
  });
  return () => stops.forEach((stop) => stop());
}
