import { useState } from "react";
import { useTranslation } from "react-i18next";

import { formatClock } from "#core/format/index.js";
import {
  endOf,
  isRunning,
  LIVE_SHARE_MINUTES,
  remindersAfter,
} from "#core/share/liveSharing.js";
import Button from "~/components/Button";
import Choice from "~/components/Choice";
import Notice from "~/components/Notice";
import Section from "~/components/Section";
import Text from "~/components/Text";
import useNow from "~/hooks/useNow";
import {
  startLiveSharing,
  stopLiveSharing,
  useLiveSharing,
} from "~/stores/liveSharing";

function Running({ session, now }) {
  const { t } = useTranslation("share", { keyPrefix: "live" });
  const [next] = remindersAfter(session, now);
  const message = [
    next && t("next", { time: formatClock(next) }),
    t("until", { time: formatClock(endOf(session)) }),
  ]
    .filter(Boolean)
    .join(" ");
  return (
    <Notice
      testID="live-running"
      tone="success"
      icon="access-point"
      title={t("running", session)}
      message={message}
    >
      <Button
        testID="live-stop"
        outlined
        label={t("stop")}
        onPress={stopLiveSharing}
      />
    </Notice>
  );
}

function Stopped() {
  const { t } = useTranslation("share", { keyPrefix: "live" });
  const [minutes, setMinutes] = useState(30);
  const [refused, setRefused] = useState(false);
  return (
    <>
      <Choice
        testID="live-minutes"
        label={t("interval")}
        options={LIVE_SHARE_MINUTES.map((value) => ({
          value,
          label: `${value} min`,
        }))}
        value={minutes}
        onChange={setMinutes}
      />
      {refused && (
        <Notice
          testID="live-refused"
          tone="warning"
          title={t("refused.title")}
          message={t("refused.message")}
        />
      )}
      <Button
        testID="live-start"
        outlined
        icon="bell-outline"
        label={t("start")}
        onPress={async () => setRefused(!(await startLiveSharing(minutes)))}
      />
    </>
  );
}

export default function LiveSharing() {
  const { t } = useTranslation("share", { keyPrefix: "live" });
  const session = useLiveSharing((state) => state.session);
  const now = useNow(10_000);
  return (
    <Section title={t("title")}>
      <Text variant="small" muted>
        {t("purpose")}
      </Text>
      {isRunning(session, now) ? (
        <Running session={session} now={now} />
      ) : (
        <Stopped />
      )}
    </Section>
  );
}
