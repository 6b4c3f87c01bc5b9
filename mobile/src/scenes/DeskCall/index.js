import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "~/components/Card";
import Section from "~/components/Section";
import Text from "~/components/Text";
import YesNo from "~/components/YesNo";
import BoatPosition from "~/containers/BoatPosition";
import MissingEntry from "~/containers/MissingEntry";
import PositionNotice from "~/containers/PositionNotice";
import Screen from "~/containers/Screen";
import { SeaRescueButton } from "~/containers/SeaRescue";
import WaitAdvice from "~/containers/WaitAdvice";
import { answerCall } from "~/stores/deskCall";
import { useEntry } from "~/stores/helpLog";
import { SPACE } from "~/theme";

import Boat from "./Boat";
import DeskNumber from "./DeskNumber";
import OtherWays from "./OtherWays";
import Reference from "./Reference";

const QUESTIONS = ["what", "people", "drift", "conditions", "callback"];
const ITEM = { flexDirection: "row", gap: SPACE.s };
const WORDS = { flex: 1 };

function Questions() {
  const { t } = useTranslation("help", { keyPrefix: "call.asks" });
  return (
    <Section title={t("title")}>
      <Card testID="desk-questions" role="list">
        {QUESTIONS.map((question) => (
          <View key={question} role="listitem" style={ITEM}>
            <Text aria-hidden tone="primary" weight="bold">
              •
            </Text>
            <Text style={WORDS}>{t(question)}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

/** The call card. It lies behind the dialer, so whoever sees it is on the call or back from it. */
export default function DeskCall({ route }) {
  const { t } = useTranslation("help", { keyPrefix: "call" });
  const entry = useEntry(route.params.id);
  if (entry?.kind !== "call") return <MissingEntry />;

  const { id, gotThrough, tries } = entry;
  return (
    // Each new attempt starts at the top of the card.
    <Screen
      key={`${id}/${tries}`}
      actions={<SeaRescueButton testID="desk-distress" />}
    >
      {gotThrough === undefined && (
        <YesNo
          testID="desk-through"
          title={t("question")}
          yes={t("yes")}
          no={t("no")}
          onAnswer={(answer) => answerCall(id, answer)}
        />
      )}
      {gotThrough === false && <OtherWays />}
      <Reference entry={entry} />
      <BoatPosition testID="desk" />
      <PositionNotice accessOnly />
      {gotThrough && <WaitAdvice testID="desk-advice" />}
      <Boat />
      {!gotThrough && <Questions />}
      <DeskNumber number={entry.number} />
      {!gotThrough && <WaitAdvice testID="desk-advice" />}
    </Screen>
  );
}
