import { isTimeZone } from "#core/time/wallClock.js";
import { build } from "~/device/build";
import { onChanceToSync, onFirstScreenSettled } from "~/network/opportunities";
import { useDirectory } from "~/stores/directory";

export default function wireDirectory() {
  return [
    onChanceToSync(() => useDirectory.refresh()),
    // Loads the zone's rules now, so that opening the directory does not wait for them.
    onFirstScreenSettled(() => isTimeZone(build.insurer.timeZone)),
  ];
}
