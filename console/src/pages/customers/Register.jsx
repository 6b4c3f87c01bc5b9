import { mdiUpload } from "@mdi/js";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { formatDateTime } from "#core/format/index.js";
import { api, useAction, useResource } from "../../api/index.js";
import {
  Button,
  Dialog,
  Field,
  Loaded,
  Notice,
  Panel,
} from "../../parts/index.js";
import { ImportProblems } from "./ImportProblems.jsx";

const PATH = "/operator/register";

function ImportDialog({ upload, onClose }) {
  const { t } = useTranslation("customers");
  function submit(event) {
    event.preventDefault();
    const file = new FormData(event.target).get("file");
    upload.mutate(file, { onSuccess: onClose });
  }
  return (
    <Dialog title={t("register.import")} onClose={onClose}>
      <form className="stack" onSubmit={submit}>
        <p>{t("register.replaces")}</p>
        <Field
          name="file"
          type="file"
          accept=".csv,.tsv,.txt,text/csv"
          required
          label={t("register.file")}
          hint={t("register.columns")}
        />
        <ImportProblems error={upload.error} />
        <div className="row end">
          <Button type="submit" variant="primary" busy={upload.isPending}>
            {t(upload.isPending ? "register.importing" : "register.replace")}
          </Button>
        </div>
      </form>
    </Dialog>
  );
}

/** The register's size and age, and its import. */
export function Register() {
  const { t, i18n } = useTranslation("customers");
  const [open, setOpen] = useState(false);
  const register = useResource(PATH);
  const upload = useAction((body) => api("PUT", PATH, { body }), {
    refreshes: [PATH, "/operator/policies"],
  });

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
                  by: importedBy,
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
    </Panel>
  );
}
