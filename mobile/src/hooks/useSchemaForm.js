import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { findProblems } from "#core/validation.js";

const same = (values) => values;

/**
 * react-hook-form over one of core's JSON Schemas. `toRecord` turns what was
 * typed into what the schema describes, and `handleSubmit` receives that. An
 * error's text is `<errors>.<field>.<keyword>`, else `<errors>.<field>.invalid`,
 * else a common one; `errors` is a key such as "help:errors".
 */
export default function useSchemaForm({
  schema,
  toRecord = same,
  errors: prefix,
  ...options
}) {
  const { t } = useTranslation();

  function resolver(values) {
    const record = toRecord(values);
    const errors = {};
    for (const { field, keyword, limit } of findProblems(schema, record)) {
      const keys = [
        `${prefix}.${field}.${keyword}`,
        `${prefix}.${field}.invalid`,
        `common:errors.${keyword}`,
        "common:errors.invalid",
      ];
      errors[field.split(".")[0]] ??= {
        type: keyword,
        message: t(keys, { limit }),
      };
    }
    return { values: Object.keys(errors).length ? {} : record, errors };
  }

  return useForm({ resolver, ...options });
}
