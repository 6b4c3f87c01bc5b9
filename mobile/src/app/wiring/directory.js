import { isTimeZone } from "#core/directory/wallClock.js";
import { build } from "~/device/build";
import { onChanceToSync } from "~/network/opportunities";
import { useDirectory } from "~/stores/directory";

export default function wireDirectory() {
  return [
    onChanceToSync(() => {
      useDirectory.refresh();
      // Loads the zone's rules now, so that opening the directory does not wait for them.
      isTimeZone(build.insurer.timeZone);
    }),
  ];
}
