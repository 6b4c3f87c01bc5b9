import { useBoatCard } from "~/stores/boatCard";
import { useRequestDraft } from "~/stores/requests";

import Form from "./Form";

/** The form does not wait for storage: it starts again, with what was typed meanwhile, once that has loaded. */
export default function Request() {
  const draftLoaded = useRequestDraft((state) => state.loaded);
  const cardLoaded = useBoatCard((state) => state.loaded);
  return <Form key={String(draftLoaded && cardLoaded)} />;
}
