// Follows the library as patched: an action that nobody listens to waits, and is then reported once.
const listeners = new Set();
let pending = null;

/** The icon's menu, as a test uses it. */
export const homeScreen = {
  items: [],
  choose(action) {
    pending = listeners.size === 0 ? action : null;
    listeners.forEach((listener) => listener(action));
  },
};

export function reset() {
  pending = null;
  homeScreen.items = [];
}

export async function setItems(items) {
  homeScreen.items = items;
}

export function addListener(listener) {
  listeners.add(listener);
  Promise.resolve().then(() => pending && homeScreen.choose(pending));
  return { remove: () => listeners.delete(listener) };
}
