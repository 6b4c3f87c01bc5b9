import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CLAIM_TYPES, DESCRIPTION_LENGTH } from "#core/claims/schemas.js";
import { formatLat, formatLon } from "#core/format/index.js";
import Button from "~/components/Button";
import FormChoice from "~/components/FormChoice";
import FormText from "~/components/FormText";
import Notice from "~/components/Notice";
import Section from "~/components/Section";
import Text from "~/components/Text";
import useDeadline from "~/hooks/useDeadline";
import useFormat from "~/hooks/useFormat";
import useWhileFocused from "~/hooks/useWhileFocused";
import { usePosition } from "~/stores/position";

import When from "./When";

const liveFix = ({ fix, stale }) => (stale ? null : fix);

/** The boat's live position as the form holds it, or empty fields without one. */
export function typedPosition(format) {
  const fix = liveFix(usePosition.getState());
  return fix
    ? { lat: formatLat(fix.lat, format), lon: formatLon(fix.lon, format) }
    : { lat: "", lon: "" };
}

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

function Position({ control, setValue }) {
  const { t } = useTranslation("customers", { keyPrefix: "form" });
  const format = useFormat();
  const located = useWhileFocused(usePosition, (state) =>
    Boolean(liveFix(state)),
  );
  function fillIn() {
    for (const [axis, text] of Object.entries(typedPosition(format))) {
      setValue(axis, text, { shouldValidate: true });
    }
  }
  return (
    <Section title={t("position")}>
      <Text variant="small" muted>
        {t("positionHint")}
      </Text>
      {["lat", "lon"].map((axis) => (
        <FormText
          key={axis}
          testID={`claim-${axis}`}
          control={control}
          name={axis}
          label={t(axis)}
          maxLength={30}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      ))}
      {located && (
        <Button
          testID="claim-here"
          outlined
          icon="crosshairs-gps"
          label={t("here")}
          onPress={fillIn}
        />
      )}
    </Section>
  );
}

export default function Fields({ control, setValue, boats }) {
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
          options={boats.map(({ id, boatName }) => ({
            value: id,
            label: boatName,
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
      <When control={control} />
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
      <Position control={control} setValue={setValue} />
    </>
  );
}
