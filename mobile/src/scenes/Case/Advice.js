import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { stageOf } from "#core/assistance/boater/progress.js";
import { policyFor } from "#core/assistance/boatFacts.js";
import { coverLineOf } from "#core/claims/cover.js";
import { toWall } from "#core/time/wallClock.js";
import Card from "~/components/Card";
import Icon from "~/components/Icon";
import Section from "~/components/Section";
import Text from "~/components/Text";
import { build } from "~/device/build";
import useNow from "~/hooks/useNow";
import { useAccount } from "~/stores/account";
import { SPACE, useAppTheme } from "~/theme";

function Item({ icon, children, testID }) {
  const { largeText } = useAppTheme();
  return (
    <View role="listitem" accessible testID={testID} style={styles.item}>
      {!largeText && <Icon name={icon} tone="primary" />}
      <Text variant="strong" style={styles.words}>
        {children}
      </Text>
    </View>
  );
}

/** What the insurer's register says of towing for this case's boat, if its policy is verified and in force. */
function useCoverLine({ boat, policyNumber }) {
  const policies = useAccount((state) => state.policies);
  const policy = policyFor({ name: boat?.name, policyNumber }, policies);
  const now = useNow(3600_000);
  if (!policy) return null;
  const minutes = toWall(now, build.insurer.timeZone);
  return coverLineOf(policy, new Date(minutes * 60_000).toJSON().slice(0, 10));
}

/** What to do until help comes. */
export default function Advice({ one }) {
  const { t } = useTranslation("help", { keyPrefix: "wait" });
  const cover = useCoverLine(one.facts);
  const underTow = stageOf(one) === "under_tow";
  const canAnchor =
    !underTow && !["anchored", "aground"].includes(one.facts.situation);
  return (
    <Section testID="request-advice" title={t("title")}>
      <Card role="list">
        <Item icon="lifebuoy">{t("lifejackets")}</Item>
        {canAnchor && <Item icon="anchor">{t("anchor")}</Item>}
        <Item icon="radio-handheld">{t("watch")}</Item>
        <Item icon="battery-charging-50">{t("battery")}</Item>
        {cover && (
          <Item testID="case-cover" icon="shield-check-outline">
            {t("cover", { cover })}
          </Item>
        )}
        {!cover && !underTow && (
          <Item testID="case-tow-advice" icon="handshake-outline">
            {t("tow")}
          </Item>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: "row", gap: SPACE.m },
  words: { flex: 1 },
});
