import { useTranslation } from "react-i18next";

import { ErrorNotice, Notice } from "../../parts/index.js";

/** Why an import failed: the file's faulty rows, or the failed call. */
export function ImportProblems({ error }) {
  const { t, i18n } = useTranslation("customers");
  const problems = error?.body.problems;
  if (!problems) return <ErrorNotice error={error} />;
  return (
    <Notice tone="error">
      <strong>{t("register.refused")}</strong>
      <ul>
        {problems.map(({ row, column, message }, index) => (
          <li key={index}>
            {[row && t("register.row", { row }), column, message[i18n.language]]
              .filter(Boolean)
              .join(" · ")}
          </li>
        ))}
      </ul>
    </Notice>
  );
}
