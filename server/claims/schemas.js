// What the routes of this subject answer. The phone keeps a claim as `claimReply` describes it.
import { CLAIM_STATUSES } from "#core/claims/rules.js";
import { CLAIM_TYPES } from "#core/claims/schemas.js";
import { auditEntry } from "../audit/trail.js";
import { entrySchema } from "../policies/schemas.js";
import {
  arrayOf,
  flag,
  integer,
  number,
  oneOf,
  orNull,
  record,
  text,
  time,
} from "../web/replies.js";

const claim = {
  id: text,
  reference: text,
  // Null once the customer has deleted their account.
  userId: orNull(text),
  email: text,
  policyId: text,
  policyNumber: text,
  boatName: text,
  type: oneOf(CLAIM_TYPES),
  status: oneOf(CLAIM_STATUSES),
  // Rises at each change, so that a phone can tell the later of two copies.
  revision: integer,
  occurredAt: time,
  // How far the customer's clock was ahead of UTC at that time.
  utcOffsetMinutes: orNull(integer),
  createdAt: time,
  updatedAt: time,
  lat: orNull(number),
  lon: orNull(number),
  thirdParty: flag,
  thirdPartyInfo: orNull(text),
  description: text,
  photoIds: arrayOf(text),
  // Photos that a phone has announced and not yet sent.
  awaitedPhotoIds: arrayOf(text),
};

export const claimReply = record(claim);

export const claimFile = record({
  ...claim,
  history: arrayOf(auditEntry),
  // What the register holds today for the claim's number and boat.
  register: arrayOf(entrySchema),
});

export const photoReply = record({
  id: text,
  claimId: text,
  remoteUrl: text,
  uploadState: oneOf(["done"]),
});
