import { useState } from "react";
import { useTranslation } from "react-i18next";

import { cleanCorrection } from "#core/directory/checks.js";
import { shownNumber } from "#core/phone/numbers.js";

import { api, useAction } from "../../api/index.js";
import { Button, Dialog, ErrorNotice, Field } from "../../parts/index.js";
import { CentreConfirm, needsConfirming } from "./CentreConfirm.jsx";
import { Conflict, History } from "./Changes.jsx";
import { CENTRES } from "./paths.js";
import { useRecordForm } from "./useRecordForm.js";

const DEGREES = { type: "number", step: "any" };

const toValues = ({ name, phone, lat, lon, coverageNote, coverageNoteFr }) => ({
  name,
  phone: shownNumber(phone ?? ""),
  lat,
  lon,
  coverageNote,
  coverageNoteFr: coverageNoteFr ?? "",
});

export default function CentreEditor({ centre }) {
  const { t } = useTranslation("directory");
  const subject = `centre:${centre.id}`;
  const editing = useRecordForm({
    subject,
    latest: centre,
    toValues,
    check: (values) => cleanCorrection(values, centre).problems,
  });
  const { form, field, revision } = editing;

  const [proposed, setProposed] = useState(null);
  const close = () => editing.leave("/rescue-centres");
  const save = useAction(
    (correction) =>
      api("PUT", `${CENTRES}/${centre.id}`, {
        body: { ...correction, revision },
      }),
    {
      refreshes: [CENTRES],
      onSuccess: close,
      onError: () => setProposed(null),
    },
  );
  function submit(values) {
    const { correction } = cleanCorrection(values, centre);
    if (needsConfirming(centre, correction)) setProposed(correction);
    else save.mutate(correction);
  }

  if (proposed)
    return (
      <Dialog title={centre.name} dirty onClose={close}>
        <CentreConfirm
          centre={centre}
          correction={proposed}
          busy={save.isPending}
          onBack={() => setProposed(null)}
          onConfirm={() => save.mutate(proposed)}
        />
      </Dialog>
    );

  return (
    <Dialog title={centre.name} dirty={editing.dirty} onClose={close}>
      <form className="stack" noValidate onSubmit={form.handleSubmit(submit)}>
        <Field label={t("fields.name")} {...field("name")} />
        <Field
          type="tel"
          label={t("fields.phone")}
          hint={t("centres.phoneHint")}
          {...field("phone")}
        />
        <Field
          {...DEGREES}
          label={t("fields.lat")}
          hint={t("centres.latHint")}
          {...field("lat", { valueAsNumber: true })}
        />
        <Field
          {...DEGREES}
          label={t("fields.lon")}
          hint={t("centres.lonHint")}
          {...field("lon", { valueAsNumber: true })}
        />
        <Field
          lang="fr"
          label={t("fields.coverageNoteFr")}
          {...field("coverageNoteFr")}
        />
        <Field
          lang="en"
          label={t("fields.coverageNote")}
          {...field("coverageNote")}
        />
        {!save.isPending && (
          <Conflict editing={editing} latest={centre} onJoin={save.reset} />
        )}
        <ErrorNotice error={save.error} ns="directory" />
        <div className="row end">
          {centre.original && (
            <Button onClick={() => form.reset(toValues(centre.original))}>
              {t("centres.original")}
            </Button>
          )}
          <Button variant="primary" type="submit" busy={save.isPending}>
            {t("save")}
          </Button>
        </div>
      </form>
      <History subject={subject} />
    </Dialog>
  );
}
