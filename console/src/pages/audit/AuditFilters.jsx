import { useTranslation } from "react-i18next";

import { useResource } from "../../api/index.js";
import { Field, SearchField } from "../../parts/index.js";

/** Narrows the trail to a case, an operator and days. `onChange` takes the filter that changed. */
export function AuditFilters({ onChange }) {
  const { t } = useTranslation("audit");
  const colleagues = useResource("/operator/colleagues");
  const filter = (name) => ({
    label: t(`filters.${name}`),
    onChange: ({ target }) => onChange({ [name]: target.value }),
  });
  return (
    <div className="filters">
      <SearchField
        label={t("filters.case")}
        onSearch={(reference) => onChange({ case: reference })}
      />
      <Field as="select" {...filter("actor")}>
        <option value="">{t("filters.anyone")}</option>
        {colleagues.data?.items.map(({ email }) => (
          <option key={email}>{email}</option>
        ))}
      </Field>
      <Field type="date" {...filter("from")} />
      <Field type="date" {...filter("to")} />
    </div>
  );
}
