import { onChanceToSync } from "~/network/opportunities";
import { pollInBackground } from "~/notifications/backgroundPoll";
import { runPushChannel } from "~/notifications/pushChannel";

export default function wirePush() {
  const { connect, poll, stop } = runPushChannel();
  pollInBackground(poll);
  // A socket seldom outlives sleep or a change of link, and does not say so.
  return [onChanceToSync(connect), stop];
}
