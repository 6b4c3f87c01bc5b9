import { useState } from "react";
import { useTranslation } from "react-i18next";

import { isTowed } from "#core/assistance/boater/progress.js";
import { MAX_PERSONS, SITUATIONS } from "#core/assistance/schemas.js";
import Choice from "~/components/Choice";
import Row from "~/components/Row";
import Section from "~/components/Section";
import Text from "~/components/Text";
import PersonsField from "~/containers/PersonsField";
import useGoTo from "~/hooks/useGoTo";
import { useAccount } from "~/stores/account";
import { countPersons } from "~/stores/boatCard";
import { changeFacts } from "~/stores/caseActions";

function HeadCount({ persons }) {
  const { t } = useTranslation("help");
  // Holds what is being typed for as long as it is no count.
  const [invalid, setInvalid] = useState(null);
  function change(text) {
    const count = Number(text);
    const valid = Number.isInteger(count) && count >= 1 && count <= MAX_PERSONS;
    setInvalid(valid ? null : text);
    if (!valid) return;
    countPersons(count);
    changeFacts({ personsOnBoard: count });
  }
  return (
    <PersonsField
      testID="desk-pob"
      value={invalid ?? String(persons ?? "")}
      error={invalid && t("errors.personsOnBoard.invalid")}
      onChangeText={change}
      onBlur={() => setInvalid(null)}
    />
  );
}

function Boat({ facts: { boat, policyNumber, callbackNumber } }) {
  const { t } = useTranslation("help", { keyPrefix: "aboard" });
  const goTo = useGoTo();
  // With no one boat to show, the boater reads out the right one.
  const linked = useAccount((state) => state.policies).map(
    (policy) => `${policy.boatName} · ${policy.policyNumber}`,
  );
  const lines = [
    ...(boat?.name ? [] : linked),
    policyNumber && t("policy", { policyNumber }),
    callbackNumber && t("callback", { callbackNumber }),
  ];
  return (
    <Row
      testID="desk-boat"
      icon="sail-boat"
      title={boat?.name ?? t("noBoat")}
      description={lines.filter(Boolean).join("\n")}
      onPress={() => goTo("BoatCard")}
    >
      {!callbackNumber && (
        <Text variant="small" weight="semibold" tone="warning">
          {t("noCallback")}
        </Text>
      )}
    </Row>
  );
}

/** The facts that can change. Each change goes to the desk, and says so until it has. */
export default function Aboard({ one }) {
  const { t } = useTranslation("help");
  const { facts, view, factsSeq } = one;
  const waiting = view?.seq < factsSeq;
  return (
    <Section title={t("aboard.title")}>
      <Choice
        testID="case-situation"
        label={t("situation.label")}
        options={SITUATIONS.map((value) => ({
          value,
          label: t(`situation.${value}`),
        }))}
        value={isTowed(one) ? null : facts.situation}
        onChange={(situation) => changeFacts({ situation })}
      />
      <HeadCount persons={facts.personsOnBoard} />
      {waiting && (
        <Text testID="case-facts-waiting" variant="strong" tone="warning">
          {t("aboard.waiting")}
        </Text>
      )}
      <Boat facts={facts} />
    </Section>
  );
}
