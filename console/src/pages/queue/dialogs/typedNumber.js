import { readTypedNumber } from "#core/phone/typedNumber.js";

import { insurer } from "../../../shell/insurer.js";

/** A number in its international form. One that no numbering plan knows stays as typed: it may be the only way to the boat. */
export const cleanNumber = (typed) =>
  readTypedNumber(typed, insurer.country) ?? typed.trim();
