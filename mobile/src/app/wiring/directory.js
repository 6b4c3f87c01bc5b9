import { onChanceToSync } from "~/network/opportunities";
import { useDirectory } from "~/stores/directory";

export default function wireDirectory() {
  return [onChanceToSync(() => useDirectory.refresh())];
}
