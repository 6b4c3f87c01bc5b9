import { useTranslation } from "react-i18next";

import Row from "~/components/Row";
import { statusWords } from "~/hooks/useCaseStatus";
import useEmergencyText, { positionText } from "~/hooks/useEmergencyText";
import useGoTo from "~/hooks/useGoTo";

function newsFor(one, t) {
  const { boat, reason, situation, personsOnBoard: count } = one.facts;
  const { stage, helper } = statusWords(one, Date.now(), t);
  const words = (key, values) => t(`help:relatives.${key}`, values);
  const sentences = [
    words(`trouble.${reason ?? "other"}`),
    situation && words(`situation.${situation}`),
    count && words("persons", { count }),
    // Relatives must not be told that the desk knows before it does.
    t([`help:relatives.stage.${stage}`, "help:relatives.stage.unsent"], {
      helper,
    }),
  ];
  return [boat?.name, sentences.filter(Boolean).join(" "), positionText()]
    .filter(Boolean)
    .join("\n");
}

/** Opens one text to the emergency contacts, with the boat's name and what is happening. */
export default function TellRelatives({ one }) {
  const { t } = useTranslation("help");
  const goTo = useGoTo();
  const { contacts, send } = useEmergencyText();
  const names = contacts.map(({ name }) => name).join(", ");
  return (
    <Row
      testID="case-relatives"
      icon="account-heart-outline"
      title={t("relatives.title")}
      description={names || t("relatives.nobody")}
      onPress={() => (names ? send(newsFor(one, t)) : goTo("Settings"))}
    />
  );
}
