import { useTranslation } from "react-i18next";

import { GROUPS, KINDS, SITUATIONS } from "#core/directory/contacts.js";
import { describeSchedule } from "#core/directory/openingText.js";
import { shownNumber } from "#core/phone/numbers.js";

import { useResource } from "../../api/index.js";
import { CONTACTS } from "./paths.js";
import { RestoreButton } from "./RestoreButton.jsx";

/** Returns `textOf(field, value)`, which words a stored value as the editor's form does. */
export function useValueText() {
  const { t, i18n } = useTranslation("directory");
  const { language } = i18n;
  const contacts = useResource(CONTACTS, undefined, { refetchOnMount: false });
  const namesOf = {
    group: (code) => GROUPS[code],
    kind: (code) => KINDS[code],
    situations: (code) => SITUATIONS[code],
    alternativeId: (code) =>
      contacts.data?.items.find(({ id }) => id === code)?.title,
  };
  return (field, value) => {
    if (value == null || value.length === 0) return "—";
    if (typeof value === "boolean") return t(`history.${value}`);
    if (field === "schedule") return describeSchedule(value, language);
    if (/phone$/i.test(field)) return shownNumber(value);
    if (value.fr) return `${value.fr} / ${value.en}`;
    return [value]
      .flat()
      .map((code) => namesOf[field]?.(code)?.[language] ?? code)
      .join(", ");
  };
}

const SUMMARY = ["title", "phone", "secondPhone", "email", "schedule", "port"];

/** What an audit entry did to a contact or a rescue centre: each field before and after. */
export function RecordChanges({ entry: { action, detail } }) {
  const { t } = useTranslation("directory");
  const textOf = useValueText();
  const { contact } = detail ?? {};
  const isRemoval = action === "contact.removed";
  const fields = contact
    ? SUMMARY.filter((field) => contact[field]).map((field) => ({
        field,
        [isRemoval ? "from" : "to"]: contact[field],
      }))
    : (detail?.fields ?? []);
  return (
    <>
      {fields.map(({ field, from, to }) => (
        <p key={field}>
          {t("history.line", {
            field: t(`fields.${field}`),
            from: textOf(field, from),
            to: textOf(field, to),
          })}
        </p>
      ))}
      {isRemoval && <RestoreButton id={contact.id} />}
    </>
  );
}
