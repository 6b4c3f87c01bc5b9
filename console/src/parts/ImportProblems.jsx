import { useTranslation } from "react-i18next";

import { ErrorNotice, Notice } from "./Notice.jsx";

/** Why an import failed: the file's faulty rows, or the failed call. */
export function ImportProblems({ error }) {
  const { t, i18n } = useTranslation();
  const { problems, more } = error?.body ?? {};
  if (!problems) return <ErrorNotice error={error} />;
  return (
    <Notice tone="error">
      <strong>{t("file.refused")}</strong>
      <ul>
        {problems.map(({ row, column, message }, index) => (
          <li key={index}>
            {[row && t("file.row", { row }), column, message[i18n.language]]
              .filter(Boolean)
              .join(" · ")}
          </li>
        ))}
      </ul>
      {more > 0 && t("file.more", { more })}
    </Notice>
  );
}
