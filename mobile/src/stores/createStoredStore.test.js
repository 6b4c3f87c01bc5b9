import AsyncStorage from "@react-native-async-storage/async-storage";

import createStoredStore from "./createStoredStore";

const open = (options) =>
  createStoredStore({ key: "k", initial: { crew: 1, notes: [] }, ...options });
const put = (version, state) =>
  AsyncStorage.setItem("k", JSON.stringify({ version, state }));
const stored = async () => JSON.parse(await AsyncStorage.getItem("k"));

beforeEach(() => AsyncStorage.clear());

test("a change made before the load joins what was stored", async () => {
  await put(1, { crew: 4, notes: ["kept"] });
  const store = open();
  store.setState({ crew: 2 });
  expect(await store.whenSaved()).toBe(true);
  expect(await stored()).toEqual({
    version: 1,
    state: { crew: 2, notes: ["kept"] },
  });
});

test("an older version is migrated, and written as the new one at the next change", async () => {
  await put(1, { people: 4 });
  const store = open({
    version: 2,
    migrate: ({ people }) => ({ crew: people }),
  });
  await store.whenLoaded();
  store.setState({ notes: ["new"] });
  await store.whenSaved();
  expect(await stored()).toEqual({
    version: 2,
    state: { crew: 4, notes: ["new"] },
  });
});

test("an entry of the wrong shape is set aside whole", async () => {
  await put(1, { crew: 4, notes: "not a list" });
  const store = open();
  await store.whenLoaded();
  expect(store.getState()).toMatchObject({ crew: 1, notes: [] });
  expect(await AsyncStorage.getItem("k.unreadable")).toContain("not a list");
});

test("a failed write is reported, kept in memory and made good by the next", async () => {
  const store = open({ transient: { busy: false } });
  await store.whenLoaded();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));
  store.setState({ crew: 3 });
  expect(await store.whenSaved()).toBe(false);

  store.setState({ busy: true });
  expect(await store.whenSaved()).toBe(true);
  expect((await stored()).state).toEqual({ crew: 3, notes: [] });
});

test("an entry that the phone fails to read is not written over", async () => {
  await put(1, { crew: 4, notes: ["kept"] });
  AsyncStorage.getItem
    .mockRejectedValueOnce(new Error("Busy"))
    .mockRejectedValueOnce(new Error("Busy"));
  const store = open();
  store.setState({ crew: 2 });
  expect(await store.whenSaved()).toBe(false);

  const nextRun = open();
  await nextRun.whenLoaded();
  expect(nextRun.getState().notes).toEqual(["kept"]);
});
