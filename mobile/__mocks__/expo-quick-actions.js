const listeners = new Set();

/** The action that launched the app, if any. */
export let initial;

/** The icon's menu, as a test uses it. */
export const homeScreen = {
  items: [],
  launchWith(action) {
    initial = action;
  },
  choose(action) {
    listeners.forEach((listener) => listener(action));
  },
};

export function reset() {
  initial = undefined;
  homeScreen.items = [];
}

export async function setItems(items) {
  homeScreen.items = items;
}

export function addListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
