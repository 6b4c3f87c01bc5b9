import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { draftProblems } from "#core/claims/draft.js";
import useFormat from "~/hooks/useFormat";
import { saveDraft, useClaimDrafts } from "~/stores/claimDrafts";

import { typedPosition } from "./Fields";

const blankDraft = (id, format) => ({
  id,
  policyId: null,
  type: null,
  occurredAt: new Date().toISOString(),
  description: "",
  thirdParty: false,
  thirdPartyInfo: "",
  ...typedPosition(format),
});

/** The form over a draft, which it saves at each change. An untouched form leaves no draft behind. */
export default function useDraftForm(id, boats) {
  const { t } = useTranslation("customers");
  const format = useFormat();
  const [defaultValues] = useState(
    () =>
      useClaimDrafts.getState().drafts.find((draft) => draft.id === id) ??
      blankDraft(id, format),
  );

  function resolver(draft) {
    const errors = {};
    for (const { field, keyword, limit } of draftProblems(draft, Date.now())) {
      const keys = [
        `errors.${field}.${keyword}`,
        `errors.${field}.invalid`,
        `common:errors.${keyword}`,
      ];
      errors[field] ??= { type: keyword, message: t(keys, { limit }) };
    }
    return { values: draft, errors };
  }

  const form = useForm({ defaultValues, resolver, shouldFocusError: false });
  const { subscribe, getValues, setValue } = form;

  // A lone boat needs no choosing, and one that is no longer verified cannot stay chosen.
  useEffect(() => {
    const chosen = getValues("policyId");
    if (boats.some((boat) => boat.id === chosen)) return;
    const policyId = boats.length === 1 ? boats[0].id : null;
    if (policyId !== chosen) setValue("policyId", policyId);
  }, [boats, getValues, setValue]);

  useEffect(() => {
    const typedPart = ({ policyId, ...rest }) => JSON.stringify(rest);
    let started = useClaimDrafts.getState().drafts.includes(defaultValues);
    return subscribe({
      formState: { values: true },
      callback({ values, name }) {
        started ||= typedPart(values) !== typedPart(defaultValues);
        if (name && started) saveDraft({ ...values });
      },
    });
  }, [subscribe, defaultValues]);

  return form;
}
