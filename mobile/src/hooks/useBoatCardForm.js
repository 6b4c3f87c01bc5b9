import { useState } from "react";

import { boatCardSchema } from "#core/assistance/schemas.js";
import { readBoatCard } from "#core/assistance/typed.js";
import { saveBoatCard, useBoatCard } from "~/stores/boatCard";

import useSchemaForm from "./useSchemaForm";
import useTypedValues from "./useTypedValues";

/** A form that starts from the boat card, and saves to it as it is typed. */
export default function useBoatCardForm() {
  const [defaultValues] = useState(() => useBoatCard.getState().typed);
  const form = useSchemaForm({
    schema: boatCardSchema,
    toRecord: readBoatCard,
    errors: "help:errors",
    mode: "onTouched",
    defaultValues,
  });
  useTypedValues(form, saveBoatCard);
  return form;
}
