import { useEffect } from "react";
import { create } from "zustand";
import { persist } from "zustand/middleware";

import { isUsableDirectory, smsNumberIn } from "#core/directory/answer.js";
import { findDesk, withEveryField } from "#core/directory/contacts.js";
import { build } from "~/device/build";
import reportError from "~/device/reportError";
import { readDirectoryFile, writeDirectoryFile } from "~/storage/directoryFile";
import { STORAGE_KEYS } from "~/storage/keys";

import { isText, onPhone, whenStorageLoaded } from "./persistence";
import { currentCopy, downloadCopy, isCopy } from "./referenceLists";
import { refreshRescueCentres } from "./rescueCentres";

// The first contacts, the desk among them, are read as the app starts. The rest wait in a file,
// because Android limits one storage entry to 2 MB.
const READ_AT_START = 100;

const bundled = {
  version: build.insurer.contactsVersion,
  items: build.insurer.contacts,
};

/**
 * `copy` is the server's list. If it has `inFile`, only its first items are in it, and `whole` is
 * the same copy with all of them, once they have been read. `checkedAt` is when the server last
 * confirmed both the contacts and the rescue centres, and `refreshing` the check under way.
 */
export const useDirectory = create(
  persist(
    () => ({ copy: null, checkedAt: null, whole: null, refreshing: null }),
    onPhone(
      STORAGE_KEYS.directory,
      { copy: isCopy, checkedAt: isText },
      { version: 2, migrate: addLaterFields },
    ),
  ),
);

function addLaterFields({ copy, checkedAt }) {
  const items = copy && withEveryField(copy.items);
  return { copy: copy && { ...copy, items }, checkedAt };
}

const selectContacts = ({ copy, whole }) =>
  currentCopy(whole ?? copy, bundled).items;

async function keep(downloaded) {
  const whole = { ...downloaded, items: withEveryField(downloaded.items) };
  const { version, items } = whole;
  const copy = { ...whole, items: items.slice(0, READ_AT_START) };
  if (items.length > READ_AT_START) {
    try {
      await writeDirectoryFile(
        JSON.stringify({ version, items: items.slice(READ_AT_START) }),
      );
      copy.inFile = true;
    } catch (error) {
      reportError("storing the directory", error);
      // With no ETag, the next refresh fetches everything again.
      delete copy.etag;
    }
  }
  useDirectory.setState({ copy, whole });
}

async function refreshContacts() {
  await whenStorageLoaded();
  const stored = useDirectory.getState().copy;
  const copy = await downloadCopy("/contacts", {
    // An earlier version kept the ETag of an answer, but not its SMS number.
    stored: stored?.smsNumber === undefined ? null : stored,
    bundled,
    accepts: isUsableDirectory,
    more: (answer) => ({ smsNumber: smsNumberIn(answer) }),
  });
  if (copy && copy !== stored) await keep(copy);
  return Boolean(copy);
}

async function refreshBoth() {
  const answers = await Promise.all([
    refreshContacts(),
    refreshRescueCentres(),
  ]);
  const confirmed = answers.every(Boolean);
  useDirectory.setState(({ checkedAt }) => ({
    refreshing: null,
    checkedAt: confirmed ? new Date().toISOString() : checkedAt,
  }));
  return confirmed;
}

/** Asks the server for the contacts and the rescue centres, and answers whether it confirmed both. */
export function refreshDirectory() {
  if (!useDirectory.getState().refreshing)
    useDirectory.setState({ refreshing: refreshBoth() });
  return useDirectory.getState().refreshing;
}

async function readWhole(copy) {
  const isStillCurrent = () => useDirectory.getState().copy === copy;
  try {
    const { version, items } = JSON.parse(await readDirectoryFile());
    if (version !== copy.version)
      throw new Error("The file is of another version");
    if (isStillCurrent())
      useDirectory.setState({
        whole: { ...copy, items: [...copy.items, ...items] },
      });
  } catch (error) {
    reportError("reading the directory", error);
    if (!isStillCurrent()) return;
    useDirectory.setState({
      copy: { ...copy, inFile: false, etag: undefined },
    });
    refreshDirectory();
  }
}

/** The contacts at hand: in a large directory only the first, until a screen asks for all. */
export const useContactsAtHand = () => useDirectory(selectContacts);

/** `{ contacts, loading }`: every contact. While `loading`, only the first of a large directory. */
export function useContacts() {
  const unread = useDirectory(({ copy, whole }) =>
    copy?.inFile && !whole ? copy : null,
  );
  useEffect(() => {
    if (unread) readWhole(unread);
  }, [unread]);
  return { contacts: useContactsAtHand(), loading: Boolean(unread) };
}

// The desk must be there to call, even if the stored copy was damaged.
const selectDesk = (state) =>
  findDesk(selectContacts(state)) ?? findDesk(bundled.items);

/** The assistance desk's contact, which is the one home of its numbers. */
export const useDesk = () => useDirectory(selectDesk);
export const getDesk = () => selectDesk(useDirectory.getState());

/** The number that receives `ASSIST` texts: the server's, or else the build's. */
export const getSmsNumber = () =>
  currentCopy(useDirectory.getState().copy, bundled).smsNumber ??
  build.insurer.smsNumber;
