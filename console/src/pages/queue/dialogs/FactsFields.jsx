import { useMemo } from "react";
import { get, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  BOAT_TYPES,
  caseFactsSchema,
  LANGUAGES,
  REASONS,
  SITUATIONS,
} from "#core/assistance/schemas.js";
import { formatPosition } from "#core/format/index.js";
import { readPosition } from "#core/position/typedCoordinate.js";

import { Field } from "../../../parts/index.js";
import { usePlace } from "../place.js";
import { dotted } from "../words.js";

const schemaOf = (field) =>
  field
    .split(".")
    .reduce((schema, part) => schema.properties[part], caseFactsSchema);

/** How the typed position reads, to say back to the caller. */
function usePositionReading(control) {
  const { language } = useTranslation().i18n;
  const typed = useWatch({ control, name: "position" });
  const position = useMemo(() => readPosition(typed), [typed]);
  const place = usePlace(position);
  return (
    position.lat != null &&
    dotted(formatPosition(position, { language }), place)
  );
}

/** The facts of a case, in the order in which one asks a caller. All are optional. */
export function FactsFields({ form: { register, control, formState } }) {
  const { t, i18n } = useTranslation("queue");
  const reading = usePositionReading(control);

  function field(name) {
    const error = get(formState.errors, name);
    return {
      label: t(`fields.${name}`),
      autoComplete: "off",
      maxLength: schemaOf(name).maxLength,
      error:
        error &&
        (error.message?.[i18n.language] ?? t(`facts.problems.${name}`)),
      ...register(name),
    };
  }
  const choice = (name, values, words) => (
    <Field as="select" {...field(name)}>
      <option value="">—</option>
      {values.map((value) => (
        <option key={value} value={value}>
          {t(`${words}.${value}`)}
        </option>
      ))}
    </Field>
  );

  return (
    <div className="facts-form">
      <div className="wide">
        <Field
          {...field("position")}
          hint={reading || t("facts.positionHint")}
        />
      </div>
      <Field type="tel" {...field("callbackNumber")} />
      <Field inputMode="numeric" {...field("personsOnBoard")} />
      {choice("reason", REASONS, "reasons")}
      {choice("situation", SITUATIONS, "situations")}
      <Field {...field("boat.name")} />
      <Field {...field("callerName")} />
      <div className="whole">
        <Field as="textarea" rows={2} {...field("note")} />
      </div>
      <Field {...field("policyNumber")} />
      {choice("boat.type", BOAT_TYPES, "boat.types")}
      <Field inputMode="decimal" {...field("boat.lengthM")} />
      <Field {...field("boat.colour")} />
      <Field inputMode="numeric" {...field("boat.mmsi")} />
      <Field {...field("boat.callSign")} />
      {choice("language", LANGUAGES, "languages")}
    </div>
  );
}
