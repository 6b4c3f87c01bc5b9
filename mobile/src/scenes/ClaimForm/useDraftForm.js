import { useEffect, useState } from "react";

import {
  blankDraft,
  currentPolicyId,
  draftProblems,
  typedPart,
} from "#core/claims/draft.js";
import useFormat from "~/hooks/useFormat";
import useSchemaForm from "~/hooks/useSchemaForm";
import { useAccount } from "~/stores/account";
import { getDraft, saveDraft } from "~/stores/claimDrafts";

import { typedPosition } from "./Position";

// The boat's name is kept so that the draft can still be told apart once its link has gone.
function save(values) {
  const { policies } = useAccount.getState();
  const policy = policies.find(({ id }) => id === values.policyId);
  const boat = policy && {
    boatName: policy.boatName,
    policyNumber: policy.policyNumber,
  };
  return saveDraft({ ...values, ...boat, resend: false });
}

// A lone boat needs no choosing. A draft that was begun earlier may be for one that is not verified.
function policyIdFor(draft, policies) {
  if (draft?.policyId) return currentPolicyId(draft, policies);
  const choices = draft
    ? policies
    : policies.filter(({ verified }) => verified);
  return choices.length === 1 && choices[0].verified ? choices[0].id : null;
}

/**
 * The form over a draft, which it saves at each change and on `save()`. An untouched form leaves no
 * draft behind. A boat that was chosen is never changed but by the user.
 */
export default function useDraftForm(id, policies) {
  const format = useFormat();
  const [defaultValues] = useState(() =>
    typedPart(
      getDraft(id) ?? {
        ...blankDraft(id, new Date()),
        ...typedPosition(format),
      },
    ),
  );
  const form = useSchemaForm({
    problemsOf: (draft) => draftProblems(draft, Date.now()),
    errors: "customers:errors",
    defaultValues,
    shouldFocusError: false,
  });
  const { subscribe, getValues, setValue } = form;

  useEffect(() => {
    const draft = getDraft(id);
    const chosen = getValues("policyId");
    const policyId = chosen && !draft ? chosen : policyIdFor(draft, policies);
    if (policyId !== chosen) setValue("policyId", policyId);
  }, [id, policies, getValues, setValue]);

  useEffect(() => {
    const withoutBoat = (values) =>
      JSON.stringify({ ...values, policyId: null });
    return subscribe({
      formState: { values: true },
      callback({ values, name }) {
        const begun =
          getDraft(id) || withoutBoat(values) !== withoutBoat(defaultValues);
        if (name && begun) save(values);
      },
    });
  }, [id, subscribe, defaultValues]);

  return { ...form, save: () => save(getValues()) };
}
