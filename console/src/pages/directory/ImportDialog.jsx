import { useState } from "react";
import { useTranslation } from "react-i18next";

import { api, useAction } from "../../api/index.js";
import {
  Button,
  Checkbox,
  Chip,
  Dialog,
  ErrorNotice,
  FileField,
  ImportProblems,
  Notice,
  Table,
  Time,
} from "../../parts/index.js";
import { CONTACTS } from "./paths.js";

const TONES = { added: "success", changed: "info", removed: "warning" };
const MOST_LINES = 300;

const linesOf = (plan) => [
  ...plan.removed.map(({ id, title }) => ({ id, title, kind: "removed" })),
  ...plan.added.map(({ id, title, phone, email }) => ({
    id,
    title,
    kind: "added",
    to: phone ?? email,
  })),
  ...plan.changed.flatMap(({ id, title, cells }) =>
    cells.map((cell) => ({
      id: `${id} ${cell.column}`,
      title,
      kind: "changed",
      ...cell,
    })),
  ),
];

function Plan({ plan, busy, onApply }) {
  const { t, i18n } = useTranslation("directory");
  const lines = linesOf(plan);
  const [overwrite, setOverwrite] = useState(false);
  const columns = [
    {
      header: t("import.change"),
      cell: ({ kind }) => <Chip tone={TONES[kind]}>{t(`import.${kind}`)}</Chip>,
    },
    { header: t("import.contact"), cell: ({ title }) => title[i18n.language] },
    { header: t("import.column"), cell: ({ column }) => column },
    {
      header: t("import.from"),
      cell: ({ from }) => from && <span className="typed muted">{from}</span>,
    },
    {
      header: t("import.to"),
      cell: ({ to }) => to && <strong className="typed">{to}</strong>,
    },
  ];
  return (
    <>
      {plan.ignoredColumns.length > 0 && (
        <Notice tone="warning">
          {t("import.ignored", { names: plan.ignoredColumns.join(", ") })}
        </Notice>
      )}
      <Table
        label={t("import.changes")}
        columns={columns}
        rows={lines.slice(0, MOST_LINES)}
        empty={null}
      />
      {lines.length > MOST_LINES && (
        <p className="muted">
          {t("import.more", { count: lines.length - MOST_LINES })}
        </p>
      )}
      {plan.undoes.length > 0 && (
        <Notice tone="error">
          <strong>{t("import.undoes")}</strong>
          <ul>
            {plan.undoes
              .slice(0, MOST_LINES)
              .map(({ id, title, actor, at }) => (
                <li key={id}>
                  {title[i18n.language]} · {actor} · <Time value={at} />
                </li>
              ))}
          </ul>
          <Checkbox
            label={t("import.overwrite")}
            checked={overwrite}
            onChange={() => setOverwrite(!overwrite)}
          />
        </Notice>
      )}
      {plan.reordered && <Notice>{t("import.reordered")}</Notice>}
      {lines.length === 0 && !plan.reordered ? (
        <Notice>{t("import.same")}</Notice>
      ) : (
        <div className="row end">
          <span className="muted">
            {t("import.counts", {
              added: plan.added.length,
              changed: plan.changed.length,
              removed: plan.removed.length,
            })}
          </span>
          <Button
            variant="primary"
            busy={busy}
            disabled={plan.undoes.length > 0 && !overwrite}
            onClick={() => onApply(overwrite)}
          >
            {t("import.apply")}
          </Button>
        </div>
      )}
    </>
  );
}

/** Shows what a CSV file would change, then applies it whole. */
export function ImportDialog({ onClose }) {
  const { t } = useTranslation("directory");
  const preview = useAction((body) =>
    api("POST", `${CONTACTS}/import/preview`, { body }),
  );
  const apply = useAction(
    (overwrite) =>
      api("POST", `${CONTACTS}/import`, {
        body: preview.variables,
        query: { version: preview.data.version, overwrite },
      }),
    {
      refreshes: [CONTACTS],
      onError: ({ status }) =>
        status === 409 && preview.mutate(preview.variables),
    },
  );

  async function choose(file) {
    // A copy, so that what is applied is what was previewed.
    const copy = new File([await file.arrayBuffer()], file.name);
    apply.reset();
    preview.mutate(copy);
  }

  return (
    <Dialog title={t("import.title")} wide onClose={onClose}>
      {apply.isSuccess ? (
        <Notice
          tone="success"
          action={<Button onClick={onClose}>{t("close")}</Button>}
        >
          {t("import.done")}
        </Notice>
      ) : (
        <>
          <FileField
            hint={t("import.hint")}
            file={preview.variables}
            onChoose={choose}
          />
          {preview.isPending && <p role="status">{t("loading")}</p>}
          <ImportProblems error={preview.error} />
          <ErrorNotice error={apply.error} ns="directory" />
          {preview.data && (
            <Plan
              plan={preview.data}
              busy={apply.isPending}
              onApply={apply.mutate}
            />
          )}
        </>
      )}
    </Dialog>
  );
}
