import { onChanceToSync } from "~/network/whenToSync";
import { refreshDirectory } from "~/stores/directory";

export default function wireDirectory() {
  return [onChanceToSync(() => refreshDirectory())];
}
