import { isUsableDirectory } from "#core/directory/answer.js";
import { findDesk } from "#core/directory/contacts.js";
import { build } from "~/device/build";
import { STORAGE_KEYS } from "~/storage/keys";

import createReferenceStore from "./createReferenceStore";

/** The insurer's contacts: the profile's at first, then the server's. */
export const useDirectory = createReferenceStore({
  key: STORAGE_KEYS.directory,
  path: "/contacts",
  bundled: () => ({
    version: build.insurer.contactsVersion,
    items: build.insurer.contacts,
  }),
  accepts: isUsableDirectory,
});

export const useContacts = () => useDirectory(useDirectory.selectItems);

// The desk must be there to call, even if the stored copy was damaged.
const selectDesk = (state) =>
  findDesk(useDirectory.selectItems(state)) ?? findDesk(build.insurer.contacts);

/** The assistance desk's contact, which is the one home of its numbers. */
export const useDesk = () => useDirectory(selectDesk);
export const getDesk = () => selectDesk(useDirectory.getState());
