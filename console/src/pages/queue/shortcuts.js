/** The letters that go with the browser's access key, which is Alt in most. Browsers keep D, E and F for themselves. */
export const KEYS = {
  next: "n",
  search: "q",
  call: "c",
  acknowledge: "a",
  message: "m",
  note: "p",
  dispatch: "s",
  handOver: "h",
  closing: "x",
};

function modifier() {
  if (/Mac/.test(navigator.userAgent)) return "Ctrl+Option";
  return /Firefox/.test(navigator.userAgent) ? "Alt+Shift" : "Alt";
}

/** What to hold down with those letters, in this browser. */
export const MODIFIER = modifier();
