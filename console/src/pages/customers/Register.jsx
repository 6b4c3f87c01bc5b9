import { mdiUpload } from "@mdi/js";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { formatDateTime } from "#core/format/index.js";
import { api, useAction, useResource } from "../../api/index.js";
import {
  Button,
  Dialog,
  FileField,
  ImportProblems,
  Loaded,
  Notice,
  Panel,
  useAuditWords,
} from "../../parts/index.js";

const PATH = "/operator/register";

function Problems({ error }) {
  const { t } = useTranslation("customers");
  const names = t("register.columnNames", { returnObjects: true });
  return <ImportProblems error={error} columnNames={names} />;
}

function ImportDialog({ upload, onClose }) {
  const { t } = useTranslation("customers");
  const [file, setFile] = useState(null);
  function choose(chosen) {
    setFile(chosen);
    if (upload.isError) upload.reset();
  }
  function submit(event) {
    event.preventDefault();
    upload.mutate(file, {
      onSuccess: onClose,
      // A browser cannot send a file that was mended after it was chosen.
      onError: ({ body }) => body.problems && setFile(null),
    });
  }
  return (
    <Dialog title={t("register.import")} onClose={onClose}>
      <form className="stack" onSubmit={submit}>
        <p>{t("register.replaces")}</p>
        <FileField hint={t("register.columns")} file={file} onChoose={choose} />
        <Problems error={upload.error} />
        <div className="row end">
          <Button
            type="submit"
            variant="primary"
            busy={!file || upload.isPending}
          >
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
  const { actorName } = useAuditWords();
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
        <Problems error={upload.error} />
      )}
    </Panel>
  );
}
