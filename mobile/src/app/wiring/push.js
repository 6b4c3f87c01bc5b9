import { onBackgroundTurn } from "~/network/backgroundTurn";
import { onChanceToSync } from "~/network/whenToSync";
import { pushChannel, runPushChannel } from "~/notifications/pushChannel";
import { useSession } from "~/stores/session";

export default function wirePush() {
  const { connect, poll, stop } = runPushChannel();
  return [
    onBackgroundTurn(poll),
    // A socket seldom outlives sleep or a change of link, and does not say so.
    onChanceToSync(connect),
    useSession.subscribe(({ token }, before) => {
      if (token !== before.token) pushChannel.register();
    }),
    stop,
  ];
}
