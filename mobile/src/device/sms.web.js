import { dialledNumber } from "#core/phone/numbers.js";

import { openLink } from "./dialer";

export async function composeSms(numbers, body) {
  const opened = await openLink(
    `sms:${numbers.map(dialledNumber).join(",")}?body=${encodeURIComponent(body)}`,
  );
  return opened ? "unknown" : "failed";
}
