import { useTranslation } from "react-i18next";

import { OUTCOMES } from "#core/assistance/schemas.js";

import { Field } from "../../../parts/index.js";

/** How a case ended, which the figures count. */
export function OutcomeField(props) {
  const { t } = useTranslation("queue");
  return (
    <Field as="select" label={t("closing.outcome")} {...props}>
      <option value="">{t("choose")}</option>
      {OUTCOMES.map((outcome) => (
        <option key={outcome} value={outcome}>
          {t(`outcomes.${outcome}`)}
        </option>
      ))}
    </Field>
  );
}
