import { useTranslation } from "react-i18next";

import { GROUPS, SITUATIONS } from "#core/directory/contacts.js";
import { shownNumber } from "#core/phone/numbers.js";

import { useResource } from "../../api/index.js";
import { CONTACTS } from "./paths.js";

/** Returns `textOf(field, value)`, which words a stored value as the editor's form does. */
export function useValueText() {
  const { language } = useTranslation().i18n;
  const contacts = useResource(CONTACTS, undefined, { refetchOnMount: false });
  const namesOf = {
    group: (code) => GROUPS[code],
    situations: (code) => SITUATIONS[code],
    alternativeId: (code) =>
      contacts.data?.items.find(({ id }) => id === code)?.title,
  };
  return (field, value) => {
    if (value == null || value.length === 0) return "—";
    if (/phone$/i.test(field)) return shownNumber(value);
    if (value.fr) return `${value.fr} / ${value.en}`;
    return [value]
      .flat()
      .map((code) => namesOf[field]?.(code)?.[language] ?? code)
      .join(", ");
  };
}

/** An audit entry's `fields`, each with its old and new value. */
export function FieldChanges({ fields }) {
  const { t } = useTranslation("directory");
  const textOf = useValueText();
  return fields.map(({ field, from, to }) => (
    <p key={field}>
      {field === "schedule"
        ? t("fields.schedule")
        : t("history.line", {
            field: t(`fields.${field}`),
            from: textOf(field, from),
            to: textOf(field, to),
          })}
    </p>
  ));
}
