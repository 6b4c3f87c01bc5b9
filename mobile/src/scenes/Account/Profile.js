import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import IconButton from "~/components/IconButton";
import Notice from "~/components/Notice";
import Row from "~/components/Row";
import Section from "~/components/Section";
import Tag from "~/components/Tag";
import Text from "~/components/Text";
import ConfirmAction from "~/containers/ConfirmAction";
import Screen from "~/containers/Screen";
import SignOut, { ConfirmLeaving } from "~/containers/SignOut";
import useGoTo from "~/hooks/useGoTo";
import { refreshPolicies, unlinkPolicy } from "~/stores/policies";
import { deleteAccount } from "~/stores/signIn";

import LinkForm from "./LinkForm";

const TONES = { verified: "success", pending: "warning" };

function Policy({ id, boatName, policyNumber, status, verified }) {
  const { t } = useTranslation("customers");
  const [removing, setRemoving] = useState(false);
  const title = t("account.unlinkBoat", { boatName });
  return (
    <>
      <Row
        testID="policy-row"
        icon="sail-boat"
        title={boatName}
        description={policyNumber}
        trailing={
          <IconButton
            testID="policy-unlink"
            icon="link-variant-off"
            label={title}
            onPress={() => setRemoving(true)}
          />
        }
      >
        <Tag
          testID="policy-status"
          tone={TONES[status]}
          label={t(`status.${status}`)}
        />
        {!verified && <Text variant="small">{t(`policyNote.${status}`)}</Text>}
      </Row>
      {removing && (
        <ConfirmAction
          testID="policy-unlink"
          title={title}
          message={t("account.unlinkMessage")}
          label={t("account.unlink")}
          action={() => unlinkPolicy(id)}
          onClose={() => setRemoving(false)}
        />
      )}
    </>
  );
}

export default function Profile({ user, policies, policiesFailed }) {
  const { t } = useTranslation("customers");
  const goTo = useGoTo();
  const [adding, setAdding] = useState(false);
  const [deleting, setDeleting] = useState(false);
  const hasNoBoat = policies.length === 0 && !policiesFailed;
  useEffect(() => void refreshPolicies(), []);

  return (
    <Screen
      actions={
        <Button
          testID="account-claims"
          size="bar"
          label={t("common:menu.Claims")}
          onPress={() => goTo("Claims")}
        />
      }
    >
      <Row
        testID="account-email"
        icon="account-check-outline"
        title={user.email}
        description={t("account.signedIn")}
      />
      <Section title={t("account.boats")}>
        {policiesFailed && (
          <Notice
            testID="policies-failed"
            tone="warning"
            message={t("account.unchecked")}
          >
            <Button
              outlined
              label={t("common:retry")}
              onPress={refreshPolicies}
            />
          </Notice>
        )}
        {hasNoBoat && <Text muted>{t("account.noBoat")}</Text>}
        {policies.map((policy) => (
          <Policy key={policy.id} {...policy} />
        ))}
        {adding || hasNoBoat ? (
          <LinkForm onLinked={() => setAdding(false)} />
        ) : (
          <Button
            testID="policy-add"
            outlined
            icon="plus"
            label={t("account.linkAnother")}
            onPress={() => setAdding(true)}
          />
        )}
      </Section>
      <Section title={t("account.leaving")}>
        <SignOut testID="account-sign-out" />
        <Button
          testID="account-delete"
          outlined
          icon="account-remove-outline"
          label={t("account.delete")}
          onPress={() => setDeleting(true)}
        />
      </Section>
      {deleting && (
        <ConfirmLeaving
          testID="account-delete"
          title={t("account.deleteTitle")}
          message={t("account.deleteMessage")}
          label={t("account.delete")}
          action={deleteAccount}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}
