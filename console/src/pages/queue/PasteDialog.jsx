import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { parseAssistText } from "#core/assistance/assistText.js";
import {
  MAX_OPERATOR_TEXT,
  pastedSmsSchema,
} from "#core/assistance/schemas.js";
import { formatDateTime, formatPosition } from "#core/format/index.js";
import { findProblems } from "#core/validation.js";

import {
  Button,
  Dialog,
  ErrorNotice,
  Facts,
  Field,
} from "../../parts/index.js";
import { useEntryAction } from "./entries.js";
import { summary } from "./EntryChips.jsx";

function read(text) {
  try {
    return { sms: parseAssistText(text) };
  } catch ({ part }) {
    return { problem: part };
  }
}

const isNumber = (from) =>
  !from || findProblems(pastedSmsSchema, { text: "", from }).length === 0;

/** Takes an ASSIST text received by SMS, and shows how it reads before it is filed. */
export function PasteDialog({ onFiled, onClose }) {
  const { t, i18n } = useTranslation("queue");
  const options = { language: i18n.language };
  const { register, handleSubmit, control, formState } = useForm({
    defaultValues: { text: "", from: "" },
  });
  const file = useEntryAction("POST", "sms", { onSuccess: onFiled });
  const text = useWatch({ control, name: "text" });
  const { sms, problem } = read(text);

  return (
    <Dialog
      title={t("paste.title")}
      onClose={onClose}
      dirty={formState.isDirty}
    >
      <form
        className="stack"
        onSubmit={handleSubmit(({ from }) =>
          file.mutate({ text, from: from || undefined }),
        )}
      >
        <Field
          as="textarea"
          rows={4}
          label={t("paste.text")}
          maxLength={MAX_OPERATOR_TEXT}
          spellCheck={false}
          error={
            problem &&
            (text || formState.isSubmitted) &&
            t(`paste.problems.${problem}`)
          }
          {...register("text", { validate: (value) => !read(value).problem })}
        />
        <Field
          type="tel"
          autoComplete="off"
          label={t("paste.from")}
          error={formState.errors.from && t("paste.problems.from")}
          {...register("from", { validate: isNumber })}
        />
        {sms && (
          <Facts
            items={[
              [t("paste.request"), summary(sms, t)],
              [
                t(sms.oldPosition ? "position.old" : "position.title"),
                formatPosition(sms, options),
              ],
              [t("paste.time"), formatDateTime(sms.fixAt, options)],
              [t("paste.note"), sms.note],
            ]}
          />
        )}
        <ErrorNotice error={file.error} ns="queue" />
        <div className="row end">
          <Button type="submit" variant="primary" busy={file.isPending}>
            {t("paste.submit")}
          </Button>
        </div>
      </form>
    </Dialog>
  );
}
