import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { MAX_OPERATOR_TEXT } from "#core/assistance/schemas.js";

import { useMyEmail } from "../../../api/index.js";
import { Dialog, Field, Notice } from "../../../parts/index.js";
import { useCaseAction } from "../cases.js";
import { apiPath } from "../paths.js";
import { nameOf } from "../words.js";
import { OutcomeField } from "./OutcomeField.jsx";
import { Submit } from "./Submit.jsx";

/** A step that the boater is told of, so it is confirmed. `children(form)` adds to its text and note. */
function StatusDialog({ name, status, detail, onClose, onDone, children }) {
  const { t } = useTranslation("queue");
  const form = useForm({ defaultValues: { note: "" } });
  const change = useCaseAction("PATCH", apiPath(detail), { onSuccess: onDone });
  // The dialog hides the case, so what came after it opened has not been seen.
  const [revision] = useState(detail.revision);
  const submit = ({ note, ...values }) =>
    change.mutate({
      status,
      revision,
      note: note.trim() || undefined,
      ...values,
    });

  return (
    <Dialog
      title={t(`${name}.title`, {
        boat: nameOf(detail, t),
        reference: detail.reference,
      })}
      onClose={onClose}
      dirty={form.formState.dirtyFields.note}
    >
      <form className="stack" onSubmit={form.handleSubmit(submit)}>
        <p>{t(`${name}.text`)}</p>
        {children?.(form)}
        <Field
          as="textarea"
          rows={3}
          label={t(`${name}.note`)}
          maxLength={MAX_OPERATOR_TEXT}
          {...form.register("note")}
        />
        <Submit action={change}>{t(`${name}.confirm`)}</Submit>
      </form>
    </Dialog>
  );
}

export const RescueDialog = (props) => (
  <StatusDialog name="rescue" status="passed_to_rescue" {...props} />
);

export function CloseDialog(props) {
  const { t } = useTranslation("queue");
  const me = useMyEmail();
  const { owner } = props.detail;
  return (
    <StatusDialog name="closing" status="closed" {...props}>
      {({ register, formState }) => (
        <>
          {owner && owner !== me && (
            <Notice tone="warning">
              <strong>{t("closing.colleagues", { owner })}</strong>
            </Notice>
          )}
          <OutcomeField
            error={formState.errors.outcome && t("closing.noOutcome")}
            {...register("outcome", { required: true })}
          />
        </>
      )}
    </StatusDialog>
  );
}
