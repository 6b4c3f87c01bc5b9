import { openURL } from "expo-linking";

import { dialledNumber } from "#core/phone/numbers.js";

import createSignal from "./createSignal";
import reportError from "./reportError";

const dialling = createSignal();

/** Calls back with the number each time that the dialer has opened. */
export const onDial = dialling.listen;

/** Opens a link, and answers whether it opened. `canOpenURL` is never asked: Android's answer can be wrong. */
export const openLink = (url) =>
  openURL(url).then(
    () => true,
    (error) => {
      // The system's message quotes the link, which can hold a position.
      reportError(`opening a ${url.split(":")[0]} link`, new Error(error.name));
      return false;
    },
  );

export async function dial(number) {
  const opened = await openLink(`tel:${dialledNumber(number)}`);
  if (opened) dialling.emit(number);
  return opened;
}

export function openMail(address, fields) {
  const query = Object.entries(fields)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join("&");
  const to = address.split("@").map(encodeURIComponent).join("@");
  return openLink(`mailto:${to}${query && `?${query}`}`);
}
