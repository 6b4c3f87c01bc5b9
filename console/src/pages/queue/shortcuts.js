/** The keys of the commonest actions. A control takes one as its `aria-keyshortcuts`. Browsers keep Alt with D, E and F for themselves. */
export const KEYS = {
  next: "Alt+N",
  search: "Alt+Q",
  call: "Alt+C",
  acknowledge: "Alt+A",
  message: "Alt+M",
  note: "Alt+P",
  dispatch: "Alt+S",
  handOver: "Alt+H",
  closing: "Alt+X",
};

/** On a key press, works the control that has that shortcut, unless a dialog covers it. */
export function followShortcut(event) {
  const { altKey, ctrlKey, metaKey, shiftKey, repeat } = event;
  if (!altKey || ctrlKey || metaKey || shiftKey || repeat) return;
  // On a Mac, Alt turns `key` into a symbol, and `code` ignores a French keyboard's layout.
  const shortcut = `Alt+${String.fromCharCode(event.keyCode)}`;
  if (!Object.values(KEYS).includes(shortcut)) return;
  const control = document.querySelector(`[aria-keyshortcuts="${shortcut}"]`);
  if (!control || document.querySelector("dialog[open]")) return;
  event.preventDefault();
  control.focus();
  control.click();
}
