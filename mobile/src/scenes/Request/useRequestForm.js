import { useEffect, useState } from "react";
import { shallow } from "zustand/shallow";

import { currentCase } from "#core/assistance/boater/progress.js";
import { requestFormSchema } from "#core/assistance/schemas.js";
import { readRequestForm } from "#core/assistance/typed.js";
import useSchemaForm from "~/hooks/useSchemaForm";
import useTypedValues from "~/hooks/useTypedValues";
import { getBoatFacts } from "~/stores/boatCard";
import { getRequestDraft, saveRequestDraft } from "~/stores/caseDrafts";
import { useCases } from "~/stores/cases";
import { whenStorageLoaded } from "~/stores/persistence";

function startingValues(reason) {
  const known = getBoatFacts();
  const stated = currentCase(useCases.getState(), Date.now())?.facts ?? {};
  const draft = getRequestDraft() ?? {};
  const value = (field) =>
    draft[field] || String(stated[field] ?? known[field] ?? "");
  return {
    reason: reason ?? draft.reason ?? "",
    note: draft.note ?? "",
    situation: value("situation"),
    personsOnBoard: value("personsOnBoard"),
    callbackNumber: value("callbackNumber"),
  };
}

/**
 * The request's form, with the `reason` that was chosen on the way to it, if any. It does not wait
 * for storage: the draft and the boat card join what was typed once they load.
 */
export default function useRequestForm(reason) {
  const [defaultValues] = useState(() => startingValues(reason));
  const form = useSchemaForm({
    schema: requestFormSchema,
    toRecord: readRequestForm,
    errors: "help:errors",
    defaultValues,
    shouldFocusError: false,
  });
  useTypedValues(form, saveRequestDraft);

  const { getValues, reset } = form;
  useEffect(() => {
    whenStorageLoaded().then(() => {
      const values = startingValues(reason);
      if (!shallow(values, getValues())) reset(values);
    });
  }, [reason, getValues, reset]);

  return form;
}
