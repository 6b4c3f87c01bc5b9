import { useTranslation } from "react-i18next";

import { lastRequest, msUntilText } from "#core/assistance/boater/progress.js";
import Action from "~/components/Action";
import Card from "~/components/Card";
import Text from "~/components/Text";
import useCallDesk from "~/hooks/useCallDesk";
import useNow from "~/hooks/useNow";
import { answerText, textRequest } from "~/stores/caseActions";

import ButtonGrid from "./ButtonGrid";

/** Covers nothing, and can be left unanswered. */
function DidItGo() {
  const { t } = useTranslation("help", { keyPrefix: "text" });
  const answers = ["yes", "no"].map((answer) => ({
    testID: `request-sms-question-${answer}`,
    label: t(answer),
    onPress: () => answerText(answer === "yes"),
  }));
  return (
    <Card
      testID="request-sms-question"
      tone="primary"
      role="group"
      aria-label={t("question")}
    >
      <Text variant="heading" role="heading" aria-level={2}>
        {t("question")}
      </Text>
      <Text variant="small">{t("questionDetail")}</Text>
      <ButtonGrid halves buttons={answers} />
    </Card>
  );
}

/** The SMS, for as long as a request has reached the desk in no other way. */
export default function TextFallback({ one }) {
  const { t } = useTranslation("help", { keyPrefix: "text" });
  const callDesk = useCallDesk();
  const now = useNow(1000);
  const { text } = lastRequest(one);
  const seconds = text ? 0 : Math.ceil(msUntilText(one, now) / 1000);
  return (
    <>
      {text === "opened" && <DidItGo />}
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
