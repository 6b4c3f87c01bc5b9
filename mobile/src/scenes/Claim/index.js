import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  formatDateTime,
  formatPosition,
  unbroken,
  UNKNOWN,
} from "#core/format/index.js";
import Button from "~/components/Button";
import Card from "~/components/Card";
import EmptyState from "~/components/EmptyState";
import Notice from "~/components/Notice";
import Text from "~/components/Text";
import ClaimNotifications from "~/containers/ClaimNotifications";
import ClaimPhotos from "~/containers/ClaimPhotos";
import ClaimStatus from "~/containers/ClaimStatus";
import Screen from "~/containers/Screen";
import SignInNotice from "~/containers/SignInNotice";
import useFormat from "~/hooks/useFormat";
import useGoTo from "~/hooks/useGoTo";
import { getDraft, useClaimDrafts } from "~/stores/claimDrafts";
import { useClaims } from "~/stores/claims";
import { useStorageLoaded } from "~/stores/persistence";
import { syncAccount } from "~/stores/signIn";

function useFacts(claim) {
  const { t } = useTranslation("customers");
  const format = useFormat();
  const located = [claim.lat, claim.lon].every(Number.isFinite);
  return {
    boat: `${claim.boatName} · ${claim.policyNumber}`,
    type: t(`type.${claim.type}`),
    when: formatDateTime(claim.occurredAt, format),
    position: located ? formatPosition(claim, format) : UNKNOWN,
    thirdParty: claim.thirdParty ? (claim.thirdPartyInfo ?? t("yes")) : t("no"),
    description: claim.description,
  };
}

function Facts({ facts }) {
  const { t } = useTranslation("customers", { keyPrefix: "form" });
  return facts.map(([name, value]) => (
    <View key={name}>
      <Text variant="label" muted>
        {t(name)}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  ));
}

function Details({ claim }) {
  const { t } = useTranslation("customers");
  const edits = useClaimDrafts((state) => state.unsentEdits[claim.id]);
  const facts = useFacts(claim);
  const unsent = Object.entries(useFacts({ ...claim, ...edits })).filter(
    ([name, value]) => value !== facts[name],
  );

  return (
    <>
      <Card>
        <Text variant="heading" role="heading" aria-level={2}>
          {t("claim.reference", {
            reference: unbroken(claim.reference),
          })}
        </Text>
        <ClaimStatus
          testID="claim-status"
          status={claim.status}
          claim={claim}
        />
        <Text>{t(`statusNote.${claim.status}`)}</Text>
      </Card>
      {claim.status !== "closed" && <ClaimNotifications />}
      {unsent.length > 0 && (
        <Notice
          testID="claim-unsent-edits"
          tone="warning"
          message={t("claim.unsentEdits")}
        >
          <Facts facts={unsent} />
        </Notice>
      )}
      <Card testID="claim-facts">
        <Facts facts={Object.entries(facts)} />
      </Card>
      <ClaimPhotos claimId={claim.id} storedIds={claim.photoIds} />
    </>
  );
}

/** A submitted claim: read-only, except for more photos. */
export default function Claim({ navigation, route: { params } }) {
  const { t } = useTranslation("customers");
  const goTo = useGoTo();
  const loaded = useStorageLoaded();
  const { claims, refreshing } = useClaims();
  const claim = claims.find(({ id }) => id === params.id);
  // The server has lost the claim, and sending it again has failed.
  const isDraftAgain = !claim && !refreshing && Boolean(getDraft(params.id));
  useEffect(() => {
    if (isDraftAgain) navigation.replace("ClaimForm", params);
  }, [isDraftAgain, navigation, params]);

  return (
    <Screen
      actions={
        <Button
          size="bar"
          outlined
          label={t("directory:claimsService")}
          onPress={() => goTo("ClaimsService")}
        />
      }
    >
      <SignInNotice />
      {claim && <Details claim={claim} />}
      {!claim && loaded && (
        <EmptyState icon="file-question-outline" title={t("claim.missing")}>
          <Button
            outlined
            label={t("common:retry")}
            busy={refreshing}
            onPress={syncAccount}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
