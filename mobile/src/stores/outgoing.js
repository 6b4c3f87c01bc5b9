import { setStringAsync } from "expo-clipboard";
import { create } from "zustand";

import { dial, openMail } from "~/device/dialer";
import reportError from "~/device/reportError";
import { composeSms } from "~/device/sms";
import i18n from "~/i18n";

import { showToast } from "./toast";

/** `failed` is the call, text or email that the phone would not open; it is then shown to copy. */
export const useOutgoing = create(() => ({ failed: null }));

const fail = (failed) => useOutgoing.setState({ failed });

export const dismissFailure = () => fail(null);

/** Opens the dialer, and answers whether it opened. */
export async function call(number) {
  const opened = await dial(number);
  if (!opened) fail({ kind: "call", to: [number] });
  return opened;
}

/** Opens the SMS composer. Answers `sent`, `cancelled`, `unknown` or `failed`; `onCall` is then offered instead. */
export async function sendText(
  numbers,
  body,
  { onCall = () => call(numbers[0]) } = {},
) {
  const result = await composeSms(numbers, body);
  if (result === "failed") fail({ kind: "text", to: numbers, body, onCall });
  return result;
}

export async function sendEmail(address, { subject, body } = {}) {
  if (!(await openMail(address, { subject, body })))
    fail({ kind: "email", to: [address], body });
}

/** Copies to the clipboard, and says whether it worked. */
export async function copy(text) {
  const copied = await setStringAsync(text).catch((error) =>
    reportError("copying", error),
  );
  showToast(i18n.t(copied ? "common:copied" : "common:notCopied"));
}
