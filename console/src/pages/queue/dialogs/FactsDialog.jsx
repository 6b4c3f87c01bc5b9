import { useEffect, useEffectEvent, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { api, useAction } from "../../../api/index.js";
import { checkedBy, Dialog, Notice } from "../../../parts/index.js";
import { idsOf } from "../case/useCase.js";
import { useCaseAction } from "../cases.js";
import { newId, useDraft } from "../drafts.js";
import { apiPath, CASES } from "../paths.js";
import { nameOf } from "../words.js";
import { FactsFields } from "./FactsFields.jsx";
import {
  editsOf,
  factsOf,
  problemsOf,
  textsOf,
  withEdits,
} from "./factsForm.js";
import { Submit } from "./Submit.jsx";

/** Only what the operator changed is sent, so a fact that the boater changed meanwhile stands. */
function FactsDialog({
  title,
  confirm,
  detail,
  draft,
  onEdit,
  action,
  onClose,
}) {
  const { t, i18n } = useTranslation("queue");
  const [original] = useState(() => textsOf(detail, i18n.language));
  const [wasRestored] = useState(Boolean(draft));
  const form = useForm({
    mode: "onTouched",
    defaultValues: withEdits(original, draft),
    resolver: checkedBy((texts) => problemsOf(editsOf(texts, original))),
  });

  const keepDraft = useEffectEvent(({ values }) => {
    const edits = editsOf(values, original);
    onEdit(Object.keys(edits).length > 0 ? edits : null);
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: (state) => keepDraft(state),
      }),
    [form],
  );

  return (
    <Dialog title={title} onClose={onClose} dirty={Boolean(draft)} wide>
      <form
        className="stack"
        onSubmit={form.handleSubmit((texts) =>
          action.mutate(factsOf(editsOf(texts, original))),
        )}
      >
        {wasRestored && <Notice>{t("facts.restored")}</Notice>}
        <FactsFields form={form} />
        <Submit action={action}>{confirm}</Submit>
      </form>
    </Dialog>
  );
}

/** Opens a case for someone who has called without the app. */
export function NewCaseDialog({ onFiled, onClose }) {
  const { t } = useTranslation("queue");
  const [draft, changeDraft] = useDraft("facts", ["new"]);
  const [id] = useState(() => draft?.id ?? newId());
  const action = useAction(
    async (facts) => {
      const wasSent = draft?.wasSent;
      changeDraft((kept) => ({ ...kept, id, wasSent: true }));
      const row = await api("POST", CASES, { body: { id, ...facts } });
      // After a lost reply the case is there already, without what has been typed since.
      if (!wasSent) return row;
      return api("PATCH", CASES + apiPath(row, "facts"), { body: facts });
    },
    {
      onSuccess(row) {
        changeDraft(null);
        onFiled(row);
      },
    },
  );
  return (
    <FactsDialog
      title={t("facts.newTitle")}
      confirm={t("facts.open")}
      draft={draft?.edits}
      onEdit={(edits) => changeDraft((kept) => ({ ...kept, id, edits }))}
      action={action}
      onClose={() => {
        changeDraft(null);
        onClose();
      }}
    />
  );
}

/** Corrects or completes a case's facts. Its history keeps both versions. */
export function CorrectionDialog({ detail, onClose }) {
  const { t } = useTranslation("queue");
  const [draft, changeDraft] = useDraft("facts", idsOf(detail));
  function finish() {
    changeDraft(null);
    onClose();
  }
  const action = useCaseAction("PATCH", apiPath(detail, "facts"), {
    onSuccess: finish,
  });
  return (
    <FactsDialog
      title={t("facts.correctTitle", {
        boat: nameOf(detail, t),
        reference: detail.reference,
      })}
      confirm={t("save")}
      detail={detail}
      draft={draft}
      onEdit={changeDraft}
      action={action}
      onClose={finish}
    />
  );
}
