import { create } from "zustand";
import { persist } from "zustand/middleware";

import { withCorrections } from "#core/directory/corrections.js";
import centres from "#core/rescue/centres.json";
import { build } from "~/device/build";
import { STORAGE_KEYS } from "~/storage/keys";

import { onPhone } from "./persistence";
import { currentCopy, isCopy, refreshCopy } from "./referenceLists";

const bundled = {
  version: centres.version,
  items: withCorrections(centres.items, build.insurer.centreCorrections),
};

const isCentre = (centre) =>
  typeof centre.name === "string" &&
  Number.isFinite(centre.lat) &&
  Number.isFinite(centre.lon);

const useStoredCentres = create(
  persist(
    () => ({ copy: null }),
    onPhone(STORAGE_KEYS.rescueCentres, { copy: isCopy }),
  ),
);

const selectCentres = ({ copy }) => currentCopy(copy, bundled).items;

export const useRescueCentres = () => useStoredCentres(selectCentres);

export const refreshRescueCentres = () =>
  refreshCopy(useStoredCentres, "/rescue-centres", {
    bundled,
    accepts: (items) => items.every(isCentre),
  });
