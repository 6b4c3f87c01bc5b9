import { sendSMSAsync } from "expo-sms";

import { dialledNumber } from "#core/phone/numbers.js";

import reportError from "./reportError";

/** Opens the composer. iOS answers `sent` or `cancelled`, Android always `unknown`; else `failed`. */
export const composeSms = (numbers, body) =>
  sendSMSAsync(numbers.map(dialledNumber), body).then(
    ({ result }) => result,
    (error) => {
      reportError("opening the SMS composer", error);
      return "failed";
    },
  );
