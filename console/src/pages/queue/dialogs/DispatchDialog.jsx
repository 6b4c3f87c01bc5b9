import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { providerOf } from "#core/assistance/helpSent.js";
import { MAX_PROVIDER_LENGTH } from "#core/assistance/schemas.js";
import { formatClock } from "#core/format/index.js";

import { serverNow } from "../../../api/index.js";
import { Button, checkedBy, Dialog, Field } from "../../../parts/index.js";
import { useCaseAction } from "../cases.js";
import { apiPath } from "../paths.js";
import { nameOf } from "../words.js";
import { readArrival } from "./arrivalTime.js";
import { JobSheetDialog } from "./JobSheetDialog.jsx";
import { Providers } from "./Providers.jsx";
import { Submit } from "./Submit.jsx";

const resolver = checkedBy(({ provider, deskOnly, told, arrival }) =>
  [
    !provider.trim() && "provider",
    deskOnly && !told.trim() && "told",
    !readArrival(arrival, serverNow()) && "arrival",
  ]
    .filter(Boolean)
    .map((field) => ({ field, message: `dispatch.problems.${field}` })),
);

/** Tells the boater who is coming and when, once a provider has agreed. */
export function DispatchDialog({ detail, onClose, onDone }) {
  const { t, i18n } = useTranslation("queue");
  const [revision] = useState(detail.revision);
  const [showsSheet, setShowsSheet] = useState(false);
  const form = useForm({
    resolver,
    defaultValues: {
      provider: providerOf(detail.dispatch) ?? "",
      deskOnly: Boolean(detail.dispatch?.deskName),
      told: detail.dispatch?.provider ?? "",
      arrival: "",
    },
  });
  const dispatch = useCaseAction("POST", apiPath(detail, "dispatch"), {
    onSuccess: onDone,
  });
  const { errors, isDirty } = form.formState;
  const typed = useWatch({ control: form.control });
  const arrivesAt = readArrival(typed.arrival, serverNow());

  const submit = ({ provider, deskOnly, told, arrival }) =>
    dispatch.mutate({
      provider: (deskOnly ? told : provider).trim(),
      deskName: deskOnly ? provider.trim() : undefined,
      etaAt: readArrival(arrival, serverNow()).toISOString(),
      revision,
    });
  function choose({ title, kind, deskOnly }) {
    const lng = detail.language ?? i18n.language;
    const chosen = {
      deskOnly,
      told: t([`dispatch.kinds.${kind}`, "dispatch.kinds.other"], { lng }),
      provider: title[deskOnly ? i18n.language : lng],
    };
    for (const [name, value] of Object.entries(chosen))
      form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
    form.setFocus("arrival");
  }

  return (
    <Dialog
      title={t("dispatch.title", {
        boat: nameOf(detail, t),
        reference: detail.reference,
      })}
      onClose={onClose}
      dirty={isDirty}
      wide
    >
      <div className="dispatch">
        <form className="stack" onSubmit={form.handleSubmit(submit)}>
          <Field
            label={t("dispatch.provider")}
            maxLength={MAX_PROVIDER_LENGTH}
            autoComplete="off"
            error={errors.provider && t(errors.provider.message)}
            {...form.register("provider")}
          />
          {typed.deskOnly && (
            <Field
              label={t("dispatch.told")}
              maxLength={MAX_PROVIDER_LENGTH}
              autoComplete="off"
              hint={t("dispatch.toldHint")}
              error={errors.told && t(errors.told.message)}
              {...form.register("told")}
            />
          )}
          <Field
            label={t("dispatch.arrival")}
            autoComplete="off"
            hint={
              arrivesAt
                ? t("dispatch.arrivesAt", {
                    time: formatClock(arrivesAt),
                    minutes: Math.round((arrivesAt - serverNow()) / 60_000),
                  })
                : t("dispatch.arrivalHint")
            }
            error={errors.arrival && t(errors.arrival.message)}
            {...form.register("arrival")}
          />
          <p className="muted">
            {t(detail.reachable ? "dispatch.text" : "dispatch.unreachable")}
          </p>
          <Submit
            action={dispatch}
            others={
              <Button onClick={() => setShowsSheet(true)}>
                {t("sheet.action")}
              </Button>
            }
          >
            {t("dispatch.confirm")}
          </Submit>
        </form>
        <Providers position={detail.position} onChoose={choose} />
      </div>
      {showsSheet && (
        <JobSheetDialog detail={detail} onClose={() => setShowsSheet(false)} />
      )}
    </Dialog>
  );
}
