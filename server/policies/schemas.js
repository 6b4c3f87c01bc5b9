// What the routes of this subject answer.
import { POLICY_STATUSES } from "#core/claims/rules.js";
import {
  arrayOf,
  flag,
  integer,
  oneOf,
  orNull,
  record,
  text,
  time,
} from "../web/replies.js";

const day = { type: "string", format: "date" };
const cover = {
  validFrom: orNull(day),
  validUntil: orNull(day),
  towingCover: orNull(text),
};
const entry = {
  policyNumber: text,
  boatName: text,
  holderName: orNull(text),
  holderEmail: orNull(text),
  ...cover,
};
const link = {
  id: text,
  userId: text,
  policyNumber: text,
  boatName: text,
  verified: flag,
  status: oneOf(POLICY_STATUSES),
};
const onceVerified = { inRegister: flag, ...cover };

export const entrySchema = record(entry);

export const coverMatchSchema = record({
  ...entry,
  agrees: arrayOf(oneOf(["number", "boat", "holder"])),
  certainty: oneOf(["sure", "likely", "possible"]),
});

export const policySchema = record(link, onceVerified);

export const reviewedLinkSchema = record(
  {
    ...link,
    email: text,
    createdAt: time,
    refusedBefore: flag,
    claimCount: integer,
    register: arrayOf(
      record({ ...entry, sameNumber: flag, sameBoat: flag, sameEmail: flag }),
    ),
  },
  onceVerified,
);

export const registerSchema = record(
  { count: integer },
  { importedAt: time, importedBy: text },
);

export const importSchema = record(
  { count: integer, replaced: integer },
  {
    verified: integer,
    shrinks: flag,
    firstEntries: arrayOf(entrySchema),
    ignoredColumns: arrayOf(text),
  },
);
