import { useState } from "react";
import { useTranslation } from "react-i18next";

import { api, useAction } from "../../api/index.js";
import {
  Button,
  Checkbox,
  Dialog,
  FileField,
  ImportProblems,
  Notice,
} from "../../parts/index.js";
import { EntryTable } from "./Entry.jsx";

function Preview({ count, replaced, shrinks, firstEntries, ignoredColumns }) {
  const { t } = useTranslation("customers");
  return (
    <>
      <Notice tone={shrinks ? "warning" : "info"}>
        <strong>{t("register.preview", { count, replaced })}</strong>
      </Notice>
      <EntryTable label={t("register.firstRows")} entries={firstEntries} />
      {ignoredColumns.length > 0 && (
        <p className="muted">
          {t("register.ignored", { names: ignoredColumns.join(", ") })}
        </p>
      )}
    </>
  );
}

/** Shows what a file holds as soon as it is chosen, and only then lets `upload` replace the register. */
export function ImportDialog({ upload, onClose }) {
  const { t } = useTranslation("customers");
  const [confirmed, setConfirmed] = useState(false);
  const preview = useAction((body) =>
    api("PUT", "/operator/register", { body, query: { preview: true } }),
  );
  const file = preview.variables;
  const { count, replaced, shrinks } = preview.data ?? {};
  const ready = preview.isSuccess && (confirmed || !shrinks);

  function choose(chosen) {
    setConfirmed(false);
    if (upload.isError) upload.reset();
    preview.mutate(chosen);
  }

  return (
    <Dialog title={t("register.import")} onClose={onClose} wide>
      <p>{t("register.replaces")}</p>
      <FileField
        hint={t("register.columns")}
        file={file}
        disabled={preview.isPending || upload.isPending}
        onChoose={choose}
      />
      {preview.isPending && <p role="status">{t("register.reading")}</p>}
      {preview.isSuccess && <Preview {...preview.data} />}
      {shrinks && (
        <Checkbox
          label={t("register.shrink", { fewer: replaced - count })}
          checked={confirmed}
          onChange={({ target }) => setConfirmed(target.checked)}
        />
      )}
      <ImportProblems error={preview.error ?? upload.error} />
      <div className="row end">
        <Button
          variant="primary"
          busy={!ready || upload.isPending}
          onClick={() =>
            upload.mutate({ file, shrink: confirmed }, { onSuccess: onClose })
          }
        >
          {t(upload.isPending ? "register.importing" : "register.replace")}
        </Button>
      </div>
    </Dialog>
  );
}
