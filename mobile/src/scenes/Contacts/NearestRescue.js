import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { shortlist } from "#core/rescue/ranking.js";
import Button from "~/components/Button";
import Text from "~/components/Text";
import CentreRow from "~/containers/CentreRow";
import useRankedCentres from "~/hooks/useRankedCentres";
import { SPACE } from "~/theme";

const NEAREST = 2;
const LIST = { gap: SPACE.s };

/** The rescue centres nearest the boat. Only this part of the directory follows the position. */
export default function NearestRescue({ goTo }) {
  const { t } = useTranslation("directory");
  const { ranked, point } = useRankedCentres();
  return (
    <View style={LIST}>
      {point ? (
        shortlist(ranked, NEAREST).map((centre) => (
          <CentreRow
            key={centre.id}
            testID={`contact-centre-${centre.id}`}
            centre={centre}
          />
        ))
      ) : (
        <Text variant="small" muted>
          {t("rescue.noPosition")}
        </Text>
      )}
      <Button
        testID="contacts-distress"
        outlined
        tone="danger"
        icon="lifebuoy"
        label={t("rescue.all")}
        onPress={() => goTo("Distress")}
      />
    </View>
  );
}
