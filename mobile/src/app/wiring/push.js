import { create } from "zustand";
import { persist } from "zustand/middleware";

import { onBackgroundTurn } from "~/network/backgroundTurn";
import { onChanceToSync } from "~/network/whenToSync";
import { pushChannel, runPushChannel } from "~/notifications/pushChannel";
import { STORAGE_KEYS } from "~/storage/keys";
import { onPhone, whenStorageLoaded } from "~/stores/persistence";
import { useSession } from "~/stores/session";

/** The id of the last message that this phone handled. Nothing else reads it. */
const useCursor = create(
  persist(
    () => ({ cursor: 0 }),
    onPhone(STORAGE_KEYS.push, { cursor: Number.isSafeInteger }),
  ),
);

const pushCursor = {
  read: () => whenStorageLoaded().then(() => useCursor.getState().cursor),
  write: (cursor) => useCursor.setState({ cursor }),
};

export default function wirePush() {
  const { connect, poll, stop } = runPushChannel(pushCursor);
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
