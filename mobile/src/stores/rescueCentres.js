import centres from "#core/rescue/centres.json";
import { STORAGE_KEYS } from "~/storage/keys";

import createReferenceStore from "./createReferenceStore";

const isCentre = (centre) =>
  typeof centre.name === "string" &&
  Number.isFinite(centre.lat) &&
  Number.isFinite(centre.lon);

export const useRescueCentres = createReferenceStore({
  key: STORAGE_KEYS.rescueCentres,
  path: "/rescue-centres",
  bundled: () => centres,
  accepts: (items) => items.every(isCentre),
});
