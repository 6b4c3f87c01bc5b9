import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MAX_PERSONS } from "#core/assistance/schemas.js";
import Button from "~/components/Button";
import Card from "~/components/Card";
import Facts from "~/components/Facts";
import Text from "~/components/Text";
import PersonsField from "~/containers/PersonsField";
import useGoTo from "~/hooks/useGoTo";
import { useAccount } from "~/stores/account";
import { countPersons, useBoatFacts } from "~/stores/boatCard";

function HeadCount({ persons = "" }) {
  const { t } = useTranslation("help");
  // Holds what is being typed for as long as it is no count.
  const [invalid, setInvalid] = useState(null);
  function change(text) {
    const count = Number(text);
    const valid = Number.isInteger(count) && count >= 1 && count <= MAX_PERSONS;
    setInvalid(valid ? null : text);
    if (valid) countPersons(count);
  }
  return (
    <PersonsField
      testID="desk-pob"
      value={invalid ?? String(persons)}
      error={invalid && t("errors.personsOnBoard.invalid")}
      onChangeText={change}
      onBlur={() => setInvalid(null)}
    />
  );
}

/** Who is calling: the boat, its policy and the people on board. */
export default function Boat() {
  const { t, i18n } = useTranslation("help");
  const goTo = useGoTo();
  const { boat, policyNumber, callbackNumber, personsOnBoard } = useBoatFacts();
  const { name, type, lengthM, colour, mmsi, callSign } = boat ?? {};
  // With no one boat to show, the boater reads out the right one.
  const linked = useAccount((state) => state.policies).map(
    (policy) => `${policy.boatName} · ${policy.policyNumber}`,
  );
  const looks = [
    type && type !== "other" && t(`boat.types.${type}`),
    lengthM && `${lengthM.toLocaleString(i18n.language)} m`,
    colour,
  ];
  const facts = [
    { testID: "desk-boat", label: t("facts.boat"), value: name },
    { label: t("facts.linked"), value: !name && linked.join("\n") },
    { label: t("facts.looks"), value: looks.filter(Boolean).join(" · ") },
    { label: t("facts.mmsi"), value: mmsi?.replace(/\d{3}\B/g, "$& ") },
    { label: t("facts.callSign"), value: callSign },
    { testID: "desk-policy", label: t("facts.policy"), value: policyNumber },
    { label: t("facts.callback"), value: callbackNumber },
  ];
  return (
    <Card testID="desk-boat-facts">
      <Facts facts={facts} />
      <HeadCount persons={personsOnBoard} />
      {!boat && (
        <>
          <Text variant="small" muted>
            {t("call.noBoat")}
          </Text>
          <Button
            testID="desk-boat-card"
            outlined
            icon="sail-boat"
            label={t("boat.title")}
            onPress={() => goTo("BoatCard")}
          />
        </>
      )}
    </Card>
  );
}
