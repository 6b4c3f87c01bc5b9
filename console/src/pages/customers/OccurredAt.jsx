import { Time } from "../../parts/index.js";

/** When a claim's event happened by the customer's clock, or by the operator's if that is not known. Either names its zone. */
export const OccurredAt = ({ claim }) => (
  <Time zone value={claim.occurredAt} offsetMinutes={claim.utcOffsetMinutes} />
);
