// What a customer sends. Forms and server validate with these same schemas.
import { idSchema } from "../assistance/schemas.js";

export const CLAIM_TYPES = [
  "collision",
  "grounding",
  "storm",
  "theft",
  "fire",
  "other",
];
export const DESCRIPTION_LENGTH = { min: 20, max: 2000 };
export const PHOTO_LIMITS = {
  count: 10,
  widthPx: 1600,
  bytes: 10 * 1024 * 1024,
};

const time = { type: "string", format: "date-time", maxLength: 40 };
const degrees = (limit) => ({
  type: ["number", "null"],
  minimum: -limit,
  maximum: limit,
});
// At least one letter or digit, in any alphabet.
const name = (maxLength) => ({
  type: "string",
  maxLength,
  pattern: "[0-9A-Za-z\\u00C0-\\u1FFF\\u3040-\\uD7FF]",
});

export const policyLinkSchema = {
  type: "object",
  required: ["policyNumber", "boatName"],
  properties: { policyNumber: name(60), boatName: name(100) },
};

/** A photo's id also names its file on the phone. */
export const photoIdSchema = { type: "string", pattern: "^[\\w-]{1,64}$" };

export const photoIdsSchema = {
  type: "array",
  items: photoIdSchema,
  maxItems: PHOTO_LIMITS.count,
};

/** A claim as it is submitted. The server sets the other fields and ignores them here. */
export const claimSchema = {
  type: "object",
  required: ["id", "policyId", "occurredAt", "type", "description"],
  properties: {
    id: idSchema,
    policyId: idSchema,
    occurredAt: time,
    utcOffsetMinutes: {
      type: ["integer", "null"],
      minimum: -840,
      maximum: 840,
    },
    awaitedPhotoIds: photoIdsSchema,
    type: { type: "string", enum: CLAIM_TYPES },
    lat: degrees(90),
    lon: degrees(180),
    description: {
      type: "string",
      minLength: DESCRIPTION_LENGTH.min,
      maxLength: DESCRIPTION_LENGTH.max,
    },
    thirdParty: { type: "boolean" },
    thirdPartyInfo: { type: ["string", "null"], maxLength: 300 },
  },
};
