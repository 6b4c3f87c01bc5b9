import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";

import { isDue } from "#core/share/liveSharing.js";
import Button from "~/components/Button";
import Notice from "~/components/Notice";
import useNow from "~/hooks/useNow";
import {
  answerReminders,
  selectPhotoIsLost,
  useLiveSharing,
} from "~/stores/liveSharing";
import { refreshAge, usePosition } from "~/stores/position";

/**
 * Asks for the next card of live sharing when it is due. Tapping the notification, whose time is
 * `tapped`, is the confirmation: the card is then made as soon as the GPS gives a live position,
 * unless it would lack the photo that was chosen.
 */
export default function Reminder({ tapped, onConfirm }) {
  const { t } = useTranslation("share", { keyPrefix: "live" });
  const now = useNow(1000);
  const due = useLiveSharing(({ session }) => isDue(session, now));
  // A tap confirms the reminder that it came from, and no later one.
  const confirmed = useLiveSharing(
    ({ session }) => due && tapped > session?.answeredAt,
  );
  const photoIsLost = useLiveSharing(selectPhotoIsLost);
  const located = usePosition(({ fix }) => fix !== null);
  const live = usePosition(({ fix, stale }) => fix !== null && !stale);

  const followed = useRef(null);
  const follow = useEffectEvent(() => {
    // Timers stop while the phone sleeps, so the fix may be older than it was last found to be.
    refreshAge();
    if (tapped === followed.current || usePosition.getState().stale) return;
    followed.current = tapped;
    if (!photoIsLost) onConfirm();
  });
  useEffect(() => {
    if (confirmed && live) follow();
  }, [confirmed, live, tapped]);

  if (!due) return null;
  return (
    <Notice
      testID="live-due"
      icon="bell-ring-outline"
      title={t("reminder.title")}
      message={photoIsLost && t("photoLost")}
    >
      <Button
        testID="live-confirm"
        label={t("confirm")}
        disabled={!located}
        onPress={onConfirm}
      />
      <Button
        testID="live-skip"
        outlined
        label={t("skip")}
        onPress={answerReminders}
      />
    </Notice>
  );
}
