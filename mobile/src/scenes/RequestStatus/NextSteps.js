import { useTranslation } from "react-i18next";

import {
  isOpen,
  isUndelivered,
  msUntilText,
  shouldCall,
} from "#core/assistance/progress.js";
import Action from "~/components/Action";
import Notice from "~/components/Notice";
import YesNo from "~/components/YesNo";
import CallDesk from "~/containers/CallDesk";
import useCallDesk from "~/hooks/useCallDesk";
import useNow from "~/hooks/useNow";
import { answerText, textRequest } from "~/stores/requests";

function TextFallback({ entry, now }) {
  const { t } = useTranslation("help", { keyPrefix: "request.text" });
  const callDesk = useCallDesk();
  const { id, text } = entry;
  const seconds = text ? 0 : Math.ceil(msUntilText(entry, now) / 1000);
  return (
    <>
      {text === "opened" && (
        <YesNo
          testID="request-sms-question"
          title={t("question")}
          message={t("questionDetail")}
          yes={t("yes")}
          no={t("no")}
          onAnswer={(sent) => answerText(id, sent)}
        />
      )}
      <Action
        testID="request-sms-now"
        icon="message-text"
        title={t(text === "opened" ? "again" : "now")}
        description={seconds ? t("soon", { seconds }) : t("pressSend")}
        onPress={() => textRequest(id, callDesk)}
      />
    </>
  );
}

/** What the boater can do besides waiting: the SMS while nothing has gone, and a call. */
export default function NextSteps({ entry }) {
  const { t } = useTranslation("help", { keyPrefix: "request.unseen" });
  const now = useNow(1000);
  const unseen = shouldCall(entry, now);
  // The desk acts on a text until it is told otherwise.
  const mustBeTold = entry.textedAt && !entry.deliveredAt;
  return (
    <>
      {isUndelivered(entry, now) && <TextFallback entry={entry} now={now} />}
      {unseen && (
        <Notice
          testID="request-unseen"
          tone="warning"
          title={t("title")}
          message={t("message")}
        />
      )}
      {(isOpen(entry, now) || mustBeTold) && (
        <CallDesk testID="request-call" tone={unseen ? "primary" : "neutral"} />
      )}
    </>
  );
}
