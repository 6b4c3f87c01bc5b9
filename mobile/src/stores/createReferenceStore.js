import { build } from "~/device/build";
import { http } from "~/network/http";

import createStoredStore from "./createStoredStore";

// A copy from a demo, or from another insurer, must never stand in for this build's.
const origin = () => `${build.demo ? "demo" : "release"} ${build.insurer.name}`;

const isOlder = (copy, other) =>
  Date.parse(copy.version) < Date.parse(other.version);

/**
 * A list that ships with the app and is refreshed from `path`. Both copies are
 * `{ version, items }`; `bundled()` gives the first. An answer that failed, is
 * empty or older, or whose items `accepts` refuses, never replaces a good copy.
 *
 * The hook has `selectItems(state)` and `refresh()`, which answers whether the
 * server confirmed the list. The state has `checkedAt` and `refreshing`.
 */
export default function createReferenceStore({ key, path, bundled, accepts }) {
  const isList = (copy) =>
    Number.isFinite(Date.parse(copy?.version)) &&
    Array.isArray(copy.items) &&
    copy.items.length > 0;
  const useStore = createStoredStore({
    key,
    initial: { copy: null, checkedAt: null },
    transient: { refreshing: false },
    isSound: ({ copy }) =>
      copy === null || (isList(copy) && copy.items.every((item) => item?.id)),
  });

  let shipped;
  function current({ copy }) {
    shipped ??= bundled();
    return copy?.origin === origin() && !isOlder(copy, shipped)
      ? copy
      : shipped;
  }

  async function download() {
    await useStore.whenLoaded();
    const held = current(useStore.getState());
    const { status, data, headers } = await http.get(path, {
      headers: { "If-None-Match": held.etag },
      validateStatus: (code) => code === 200 || code === 304,
    });
    if (status === 200) {
      if (
        !isList(data) ||
        isOlder(data, current(useStore.getState())) ||
        !accepts(data.items)
      )
        return false;
      useStore.setState({
        copy: {
          version: data.version,
          items: data.items,
          etag: headers.etag,
          origin: origin(),
        },
      });
    }
    useStore.setState({ checkedAt: new Date().toISOString() });
    return true;
  }

  useStore.selectItems = (state) => current(state).items;
  useStore.refresh = async () => {
    useStore.setState({ refreshing: true });
    const confirmed = await download().catch(() => false);
    useStore.setState({ refreshing: false });
    return confirmed;
  };
  return useStore;
}
