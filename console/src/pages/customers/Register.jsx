import { mdiUpload } from "@mdi/js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSearch } from "wouter";

import { formatDateTime } from "#core/format/index.js";
import { api, useAction, useResource } from "../../api/index.js";
import {
  Button,
  Empty,
  ImportProblems,
  Loaded,
  Notice,
  Panel,
  SearchField,
  useAuditWords,
} from "../../parts/index.js";
import { EntryTable } from "./Entry.jsx";
import { ImportDialog } from "./ImportDialog.jsx";

const PATH = "/operator/register";

function Results({ q }) {
  const { t } = useTranslation("customers");
  return (
    <Loaded query={useResource(`${PATH}/entries`, { q })}>
      {({ items, more }) => (
        <>
          <EntryTable
            label={t("register.title")}
            entries={items}
            empty={
              <Empty title={t("noMatch")}>{t("register.searchHint")}</Empty>
            }
          />
          {more && <p className="muted">{t("register.more")}</p>}
        </>
      )}
    </Loaded>
  );
}

/** The register's size and age, its search, which `?q=` starts, and its import. */
export function Register() {
  const { t, i18n } = useTranslation("customers");
  const [open, setOpen] = useState(false);
  const [q, setQ] = useState(new URLSearchParams(useSearch()).get("q") ?? "");
  const { actorName } = useAuditWords();
  const register = useResource(PATH);
  const upload = useAction(
    ({ file, shrink }) => api("PUT", PATH, { body: file, query: { shrink } }),
    {
      refreshes: [PATH, "/operator/policies"],
    },
  );

  return (
    <Panel
      title={t("register.title")}
      actions={
        <Button icon={mdiUpload} onClick={() => setOpen(true)}>
          {t("register.import")}
        </Button>
      }
    >
      <Loaded query={register}>
        {({ count, importedAt, importedBy }) => (
          <p>
            {count
              ? t("register.holds", {
                  count,
                  by: actorName({ actor: importedBy }),
                  at: formatDateTime(importedAt, { language: i18n.language }),
                })
              : t("register.empty")}
          </p>
        )}
      </Loaded>
      {upload.isSuccess && (
        <Notice tone="success">{t("register.done", upload.data)}</Notice>
      )}
      {open ? (
        <ImportDialog upload={upload} onClose={() => setOpen(false)} />
      ) : (
        <ImportProblems error={upload.error} />
      )}
      <SearchField
        label={t("register.search")}
        defaultValue={q}
        onSearch={setQ}
      />
      {q && <Results q={q} />}
    </Panel>
  );
}
