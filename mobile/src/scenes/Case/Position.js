import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { needsText, referenceOf } from "#core/assistance/boater/progress.js";
import { spellDigits } from "#core/format/index.js";
import Card, { CARD_INSET } from "~/components/Card";
import Icon from "~/components/Icon";
import PositionReadout from "~/components/PositionReadout";
import Text from "~/components/Text";
import useContentWidth from "~/hooks/useContentWidth";
import usePlace from "~/hooks/usePlace";
import useTrust from "~/hooks/useTrust";
import { useReports } from "~/stores/caseReports";
import { useHealth } from "~/stores/health";
import { SPACE } from "~/theme";

/** Shows for as long as the desk is taking the position. */
function Followed() {
  const { t } = useTranslation("help");
  const taken = useReports(
    ({ deliveredAt, failing }) => deliveredAt && !failing,
  );
  const online = useHealth((state) => state.online);
  return taken && online ? (
    <View testID="case-followed" style={styles.followed}>
      <Icon name="access-point" size={18} tone="success" />
      <Text variant="label" maxScale={1.2} tone="success">
        {t("following.on")}
      </Text>
    </View>
  ) : null;
}

function Reference({ reference, children }) {
  const { t, i18n } = useTranslation("help");
  return (
    <View style={styles.reference}>
      <Text variant="strong" maxScale={1.3} muted>
        {t("facts.reference")}
      </Text>
      <Text
        testID="desk-reference"
        variant="title"
        size={24}
        maxScale={1.3}
        accessibilityLabel={spellDigits(
          reference.replace(" ", ""),
          i18n.language,
        )}
      >
        {reference}
      </Text>
      {children}
    </View>
  );
}

/** What the desk asks for first: the reference, and where the boat is now. */
export default function Position({ one }) {
  const { t } = useTranslation("help");
  const { fix, trust, words } = useTrust();
  const place = usePlace({ ...fix, accuracyM: trust.errorM });
  const width = useContentWidth() - CARD_INSET;
  const reference = referenceOf(one);
  const tone = trust.sure ? undefined : "warning";
  return (
    <Card tone={tone} style={styles.card}>
      {reference && (
        <Reference reference={reference}>
          {one.following && one.view && !needsText(one) && !trust.old && (
            <Followed />
          )}
        </Reference>
      )}
      <PositionReadout
        testID="desk"
        point={fix}
        place={place}
        doubt={fix ? words.caution : t("position.none")}
        width={width}
        size={fix ? 30 : 18}
        tone={tone}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.s },
  reference: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.s,
  },
  followed: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    marginLeft: "auto",
  },
});
