import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { statusOfDraft } from "#core/claims/draft.js";
import { formatDate, unbroken } from "#core/format/index.js";
import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import Notice from "~/components/Notice";
import Row from "~/components/Row";
import Text from "~/components/Text";
import ClaimNotifications from "~/containers/ClaimNotifications";
import ClaimStatus from "~/containers/ClaimStatus";
import Screen, { CONTENT_STYLE } from "~/containers/Screen";
import SignInNotice from "~/containers/SignInNotice";
import newId from "~/device/newId";
import useDeadline from "~/hooks/useDeadline";
import useFormat from "~/hooks/useFormat";
import useGoTo from "~/hooks/useGoTo";
import useWhileFocused from "~/hooks/useWhileFocused";
import { isSignedIn, useAccount } from "~/stores/account";
import { useClaimDrafts } from "~/stores/claimDrafts";
import { useClaims } from "~/stores/claims";
import { syncAccount } from "~/stores/signIn";
import { SPACE } from "~/theme";

const NOTICES = { gap: SPACE.m };
const ICONS = {
  collision: "ferry",
  grounding: "waves",
  storm: "weather-windy",
  theft: "lock-open-outline",
  fire: "fire",
};

function DueDate({ draft }) {
  const { t } = useTranslation("customers");
  const deadline = useDeadline(draft);
  return (
    <Text variant="small" tone="warning">
      {t(deadline.passed ? "deadline.late" : "deadline.by", deadline)}
    </Text>
  );
}

function ClaimRow({ claim }) {
  const { t } = useTranslation("customers");
  const goTo = useGoTo();
  const { id, type, boatName, policyNumber } = claim;
  const isDraft = !claim.status;
  const status = claim.status ?? statusOfDraft(claim);
  const date = unbroken(formatDate(claim.occurredAt, useFormat()));
  return (
    <Row
      testID="claim-row"
      icon={ICONS[type] ?? "file-document-outline"}
      title={t(type ? `type.${type}` : "claims.untitled")}
      description={boatName ? `${boatName} · ${policyNumber}\n${date}` : date}
      onPress={() => goTo(isDraft ? "ClaimForm" : "Claim", { id })}
    >
      <ClaimStatus
        testID="claim-chip"
        status={status}
        claim={isDraft ? null : claim}
      />
      {status === "draft" && <DueDate draft={claim} />}
    </Row>
  );
}

export default function Claims() {
  const { t } = useTranslation("customers");
  const goTo = useGoTo();
  const signedIn = useAccount(isSignedIn);
  const drafts = useWhileFocused(useClaimDrafts, (state) => state.drafts);
  const { claims, refreshing, stale } = useClaims();
  useFocusEffect(
    useCallback(() => void (signedIn && syncAccount()), [signedIn]),
  );

  const unknown = signedIn && stale;
  return (
    <Screen
      scroll={false}
      actions={
        <Button
          testID="claims-declare"
          size="bar"
          label={t("claims.declare")}
          onPress={() => goTo("ClaimForm", { id: newId() })}
        />
      }
    >
      <FlatList
        tabIndex={0}
        data={[...drafts, ...claims]}
        renderItem={({ item }) => <ClaimRow claim={item} />}
        contentContainerStyle={CONTENT_STYLE}
        ListHeaderComponent={
          <View style={NOTICES}>
            <SignInNotice />
            {drafts.length + claims.length > 0 && <ClaimNotifications />}
            {unknown && (
              <Notice
                testID="claims-stale"
                tone="warning"
                message={t("claims.stale")}
              >
                <Button
                  outlined
                  label={t("common:retry")}
                  busy={refreshing}
                  onPress={syncAccount}
                />
              </Notice>
            )}
          </View>
        }
        ListEmptyComponent={
          !unknown && (
            <View>
              <EmptyState
                testID="claims-empty"
                icon="shield-check-outline"
                title={t(refreshing ? "claims.loading" : "claims.none")}
                message={t("claims.noneHint")}
              >
                <Button
                  outlined
                  label={t("claims.advice")}
                  onPress={() => goTo("Advice", { group: "damage" })}
                />
              </EmptyState>
            </View>
          )
        }
      />
    </Screen>
  );
}
