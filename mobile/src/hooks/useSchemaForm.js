import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { findProblems } from "#core/validation.js";

/**
 * react-hook-form over one of core's JSON Schemas, or over `problemsOf(record)` where there are
 * more rules than a schema can hold. `toRecord` turns what was typed into what the schema
 * describes, and `handleSubmit` receives that.
 *
 * An error's text is the problem's own `words`, else `<errors>.<field>.<keyword>`, else
 * `<errors>.<field>.invalid`, else a common one; `errors` is a key such as "help:errors".
 */
export default function useSchemaForm({
  schema,
  problemsOf = (record) => findProblems(schema, record),
  toRecord = (values) => values,
  errors: prefix,
  ...options
}) {
  const { t, i18n } = useTranslation();

  function toIssue({ field, keyword, limit, words }) {
    const keys = [
      `${prefix}.${field}.${keyword}`,
      `${prefix}.${field}.invalid`,
      `common:errors.${keyword}`,
      "common:errors.invalid",
    ];
    const message = words?.[i18n.language] ?? t(keys, { limit });
    return { path: field.split(".", 1), message };
  }

  function validate(values) {
    const value = toRecord(values);
    const issues = problemsOf(value).map(toIssue);
    return issues.length > 0 ? { issues } : { value };
  }

  // The library's Ajv resolver would compile the schema at every check, with a second Ajv.
  const resolver = standardSchemaResolver({
    "~standard": { version: 1, validate },
  });
  return useForm({ resolver, ...options });
}
