import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { persist } from "zustand/middleware";

import { writeEntry } from "~/storage/entries";
import { STORAGE_KEYS } from "~/storage/keys";

import { useHealth } from "./health";
import { onPhone, whenStorageLoaded } from "./persistence";

const KEY = STORAGE_KEYS.boatCard;
const put = (version, state) =>
  AsyncStorage.setItem(KEY, JSON.stringify({ version, state }));
const stored = async () => JSON.parse(await AsyncStorage.getItem(KEY));

/** A new run of the app, whose `open` creates a store. */
function start() {
  global.forgetAppModules();
  const checks = { crew: Number.isFinite, notes: [({ text }) => text.length] };
  const open = (options) =>
    create(
      persist(
        () => ({ crew: 1, notes: [], busy: false }),
        onPhone(KEY, checks, options),
      ),
    );
  return { open, loaded: whenStorageLoaded };
}

async function openLoaded(options) {
  const { open, loaded } = start();
  await loaded();
  return open(options);
}

const KEPT = { text: "kept" };

beforeEach(() => AsyncStorage.clear());

test("once storage has loaded, a store is whole as soon as it is created", async () => {
  await put(1, { crew: 4, notes: [KEPT] });
  const store = await openLoaded();
  expect(store.persist.hasHydrated()).toBe(true);
  expect(store.getState()).toEqual({ crew: 4, notes: [KEPT], busy: false });
});

test("a change made before the load is merged with what was stored, and written", async () => {
  await put(1, { crew: 4, notes: [KEPT] });
  const store = start().open({
    merge: (old, current) => ({
      ...current,
      ...old,
      notes: [...current.notes, ...old.notes],
    }),
  });
  expect(await store.setState({ notes: [{ text: "early" }] })).toBe(true);
  expect(await stored()).toEqual({
    version: 1,
    state: { crew: 4, notes: [{ text: "early" }, KEPT] },
  });
});

test("an older version is migrated before it is checked", async () => {
  await put(1, { people: 4 });
  await openLoaded({ version: 2, migrate: ({ people }) => ({ crew: people }) });
  expect(await stored()).toEqual({ version: 2, state: { crew: 4, notes: [] } });
});

test("a damaged record or field is lost alone", async () => {
  await put(1, { crew: "four", notes: [null, KEPT, { text: "" }, 7] });
  const store = await openLoaded();
  expect(store.getState()).toMatchObject({ crew: 1, notes: [KEPT] });
});

test("a failed write is told, kept in memory and made good by the next", async () => {
  const store = await openLoaded();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));
  expect(await store.setState({ crew: 3 })).toBe(false);
  expect(await store.setState({ busy: true })).toBe(true);
  expect((await stored()).state).toEqual({ crew: 3, notes: [] });
});

test("a failed write is also made good when any other entry can be written", async () => {
  const store = await openLoaded();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));
  await store.setState({ crew: 3 });
  await writeEntry(STORAGE_KEYS.lastFix, {});
  expect((await stored()).state.crew).toBe(3);
});

test("an entry that the phone fails to read is not written over", async () => {
  await put(1, { crew: 4, notes: [KEPT] });
  const read = AsyncStorage.getItem.getMockImplementation();
  AsyncStorage.getItem.mockRejectedValue(new Error("Busy"));
  const store = await openLoaded();
  AsyncStorage.getItem.mockImplementation(read);
  expect(await store.setState({ crew: 2 })).toBe(false);
  await writeEntry("another key", {});
  expect(useHealth.getState().storageFailing).toBe(true);
  expect((await openLoaded()).getState().notes).toEqual([KEPT]);
});
