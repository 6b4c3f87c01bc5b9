import { mdiPhone } from "@mdi/js";

import { dialledNumber, shownNumber } from "#core/phone/numbers.js";

import { Icon } from "../../../parts/index.js";

export const PhoneLink = ({ number, prefix, ...rest }) => (
  <a className="button" href={`tel:${dialledNumber(number)}`} {...rest}>
    <Icon path={mdiPhone} />
    {prefix} {shownNumber(number)}
  </a>
);
