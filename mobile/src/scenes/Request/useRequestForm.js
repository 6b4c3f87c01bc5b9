import { useEffect, useState } from "react";
import { shallow } from "zustand/shallow";

import { requestFormSchema } from "#core/assistance/schemas.js";
import { readRequestForm } from "#core/assistance/typed.js";
import { findProblems } from "#core/validation.js";
import useSchemaForm from "~/hooks/useSchemaForm";
import useTypedValues from "~/hooks/useTypedValues";
import { getBoatFacts, useBoatCard } from "~/stores/boatCard";
import { getDraft, saveDraft, useRequestDraft } from "~/stores/requests";

// Once the screen has slid in, and before anyone can have filled it.
const PREPARE_AFTER_MS = 600;

function startingValues() {
  const { personsOnBoard = "", callbackNumber = "" } = getBoatFacts();
  const draft = getDraft();
  return {
    reason: draft?.reason ?? "",
    note: draft?.note ?? "",
    personsOnBoard: draft?.personsOnBoard || String(personsOnBoard),
    callbackNumber: draft?.callbackNumber || callbackNumber,
  };
}

/** The request's form. It does not wait for storage: the draft and the boat card join what was typed once they load. */
export default function useRequestForm() {
  const [defaultValues] = useState(startingValues);
  const form = useSchemaForm({
    schema: requestFormSchema,
    toRecord: readRequestForm,
    errors: "help:errors",
    defaultValues,
    shouldFocusError: false,
  });
  useTypedValues(form, saveDraft);

  const { getValues, reset } = form;
  useEffect(() => {
    Promise.all([useRequestDraft.whenLoaded(), useBoatCard.whenLoaded()]).then(
      () => {
        const values = startingValues();
        if (!shallow(values, getValues())) reset(values);
      },
    );
  }, [getValues, reset]);

  // The first check compiles the schema, which Send should not wait for.
  useEffect(() => {
    const timer = setTimeout(
      () => findProblems(requestFormSchema, {}),
      PREPARE_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  return form;
}
