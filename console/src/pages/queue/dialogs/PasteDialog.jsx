import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { parseAssistText } from "#core/assistance/assistText.js";
import {
  MAX_OPERATOR_TEXT,
  pastedSmsSchema,
} from "#core/assistance/schemas.js";
import { formatDateTime, formatPosition } from "#core/format/index.js";
import { findProblems } from "#core/validation.js";

import { checkedBy, Dialog, Facts, Field } from "../../../parts/index.js";
import { useCaseAction } from "../cases.js";
import { summaryOf } from "../words.js";
import { Submit } from "./Submit.jsx";
import { cleanNumber } from "./typedNumber.js";

function read(text) {
  try {
    return { sms: parseAssistText(text) };
  } catch ({ part }) {
    return { problem: part };
  }
}

const resolver = checkedBy(({ text, from }) => [
  ...(read(text).problem ? [{ field: "text" }] : []),
  ...findProblems(pastedSmsSchema, {
    text,
    from: cleanNumber(from) || undefined,
  }),
]);

/** Takes an ASSIST text received by SMS, and shows how it reads before it is filed. */
export function PasteDialog({ onFiled, onClose }) {
  const { t, i18n } = useTranslation("queue");
  const options = { language: i18n.language };
  const { register, handleSubmit, control, formState } = useForm({
    resolver,
    defaultValues: { text: "", from: "" },
  });
  const file = useCaseAction("POST", "/sms", { onSuccess: onFiled });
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
          file.mutate({ text, from: cleanNumber(from) || undefined }),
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
          {...register("text")}
        />
        <Field
          type="tel"
          autoComplete="off"
          label={t("paste.from")}
          error={formState.errors.from && t("facts.problems.callbackNumber")}
          {...register("from")}
        />
        {sms && (
          <Facts
            items={[
              [t("paste.request"), summaryOf(sms, t)],
              [
                t(sms.oldPosition ? "position.old" : "position.title"),
                formatPosition(sms, options),
              ],
              [t("paste.time"), formatDateTime(sms.fixAt, options)],
              [t("paste.note"), sms.note],
            ]}
          />
        )}
        <Submit action={file}>{t("paste.submit")}</Submit>
      </form>
    </Dialog>
  );
}
