import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CLAIM_TYPES, DESCRIPTION_LENGTH } from "#core/claims/schemas.js";
import FormChoice from "~/components/FormChoice";
import FormText from "~/components/FormText";
import Notice from "~/components/Notice";
import useDeadline from "~/hooks/useDeadline";

import Position from "./Position";
import When from "./When";

function Deadline({ control }) {
  const { t } = useTranslation("customers", { keyPrefix: "deadline" });
  const [occurredAt, type] = useWatch({
    control,
    name: ["occurredAt", "type"],
  });
  const { date, workingDays, passed } = useDeadline({ occurredAt, type });
  return (
    <Notice
      testID="claim-deadline"
      icon="calendar-clock"
      tone={passed ? "warning" : "primary"}
      title={t(passed ? "late" : "by", { date })}
      message={t(passed ? "lateNote" : "note", { count: workingDays, date })}
    />
  );
}

function Description({ control }) {
  const { t } = useTranslation("customers", { keyPrefix: "form" });
  const typed = [...useWatch({ control, name: "description" }).trim()].length;
  return (
    <FormText
      testID="claim-description"
      control={control}
      name="description"
      multiline
      label={t("description")}
      hint={t("descriptionHint", { typed, ...DESCRIPTION_LENGTH })}
    />
  );
}

export default function Fields({ form, boats }) {
  const { control, setValue } = form;
  const { t } = useTranslation("customers");
  const thirdParty = useWatch({ control, name: "thirdParty" });
  return (
    <>
      {boats.length > 0 && (
        <FormChoice
          testID="claim-boat"
          control={control}
          name="policyId"
          label={t("form.boat")}
          options={boats.map(({ id, boatName, policyNumber }) => ({
            value: id,
            label:
              boats.length > 1 ? `${boatName} · ${policyNumber}` : boatName,
          }))}
        />
      )}
      <FormChoice
        testID="claim-type"
        control={control}
        name="type"
        label={t("form.type")}
        options={CLAIM_TYPES.map((value) => ({
          value,
          label: t(`type.${value}`),
        }))}
      />
      <When control={control} setValue={setValue} />
      <Deadline control={control} />
      <Description control={control} />
      <FormChoice
        testID="claim-third-party"
        control={control}
        name="thirdParty"
        label={t("form.thirdParty")}
        options={[
          { value: false, label: t("no") },
          { value: true, label: t("yes") },
        ]}
      />
      {thirdParty && (
        <FormText
          testID="claim-third-party-info"
          control={control}
          name="thirdPartyInfo"
          label={t("form.thirdPartyInfo")}
        />
      )}
      <Position {...form} />
    </>
  );
}
