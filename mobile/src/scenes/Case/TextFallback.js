import { useTranslation } from "react-i18next";

import { lastRequest, msUntilText } from "#core/assistance/boater/progress.js";
import Action from "~/components/Action";
import YesNo from "~/components/YesNo";
import useCallDesk from "~/hooks/useCallDesk";
import useNow from "~/hooks/useNow";
import { answerText, textRequest } from "~/stores/caseActions";

/** The SMS, for as long as a request has reached the desk in no other way. */
export default function TextFallback({ one }) {
  const { t } = useTranslation("help", { keyPrefix: "text" });
  const callDesk = useCallDesk();
  const now = useNow(1000);
  const { text } = lastRequest(one);
  const seconds = text ? 0 : Math.ceil(msUntilText(one, now) / 1000);
  return (
    <>
      {text === "opened" && (
        <YesNo
          testID="request-sms-question"
          title={t("question")}
          message={t("questionDetail")}
          yes={t("yes")}
          no={t("no")}
          onAnswer={answerText}
        />
      )}
      <Action
        testID="request-sms-now"
        icon="message-text"
        title={t(text === "opened" ? "again" : "now")}
        description={seconds ? t("soon", { seconds }) : t("pressSend")}
        onPress={() => textRequest(callDesk)}
      />
    </>
  );
}
