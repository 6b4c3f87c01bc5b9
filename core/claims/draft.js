import {
  readCoordinate,
  wholePositionIn,
} from "../position/typedCoordinate.js";
import { claimProblems, tidyClaim } from "./rules.js";

const AXES = ["lat", "lon"];

/** How far this device's clock was ahead of UTC at a date. */
export const utcOffsetAt = (date) => 0 - date.getTimezoneOffset();

/**
 * A draft is these fields as the form holds them, with its position as typed. It may also have:
 * - `boatName` and `policyNumber`, of the policy that was chosen;
 * - `unconfirmed`, if it was submitted and no answer came;
 * - `lost`, if it was a claim until the server lost it, and `resend` until it is edited.
 */
export const blankDraft = (id, now) => ({
  id,
  policyId: null,
  type: null,
  occurredAt: now.toISOString(),
  utcOffsetMinutes: utcOffsetAt(now),
  description: "",
  thirdParty: false,
  thirdPartyInfo: "",
  lat: "",
  lon: "",
});

/** The form's own fields of a draft. */
export function typedPart(draft) {
  const blank = blankDraft(draft.id, new Date(draft.occurredAt));
  return Object.fromEntries(
    Object.entries(blank).map(([field, value]) => [
      field,
      draft[field] ?? value,
    ]),
  );
}

/** The id of the link to a draft's boat, which is a new one if its policy was linked again. */
export const currentPolicyId = (draft, policies) =>
  policies.find(
    ({ verified, policyNumber, boatName }) =>
      verified &&
      policyNumber === draft.policyNumber &&
      boatName === draft.boatName,
  )?.id ?? draft.policyId;

export function statusOfDraft({ lost, unconfirmed }) {
  if (unconfirmed) return "unconfirmed";
  return lost ? "lost" : "draft";
}

// A whole position may have been typed into one field, with the other left empty.
function readAxes(draft) {
  const filled = AXES.filter((axis) => draft[axis].trim());
  const whole =
    filled.length === 1 && wholePositionIn(draft[filled[0]], filled[0]);
  return AXES.map((axis) =>
    whole ? { value: whole[axis] } : readCoordinate(draft[axis], axis),
  );
}

/** The claim that a draft would submit. */
export function claimFromDraft(draft) {
  const [lat, lon] = readAxes(draft);
  return tidyClaim({
    ...typedPart(draft),
    policyId: draft.policyId ?? undefined,
    type: draft.type ?? undefined,
    lat: lat.value,
    lon: lon.value,
  });
}

/** The draft that would submit a claim again. */
export const draftFromClaim = (claim) => ({
  ...typedPart(claim),
  lat: claim.lat?.toFixed(9) ?? "",
  lon: claim.lon?.toFixed(9) ?? "",
  boatName: claim.boatName,
  policyNumber: claim.policyNumber,
});

/** What the customer must still correct in a draft. An unreadable coordinate brings its cause in `words`. */
export function draftProblems(draft, now) {
  const unreadable = readAxes(draft)
    .map(({ cause, message }, index) => ({
      field: AXES[index],
      keyword: cause,
      words: message,
    }))
    .filter(({ keyword }) => keyword);
  const others = claimProblems(claimFromDraft(draft), now);
  const isHalfMissing = ({ keyword }) =>
    keyword === "pair" && unreadable.length > 0;
  return [
    ...unreadable,
    ...others.filter((problem) => !isHalfMissing(problem)),
  ];
}

/** The fields in which a draft differs from the claim that was stored from it. */
export function unsentFields(draft, stored) {
  const { policyId, utcOffsetMinutes, ...fields } = claimFromDraft(draft);
  const { boatName, policyNumber } = draft;
  if (policyId !== stored.policyId && boatName)
    Object.assign(fields, { boatName, policyNumber });
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([field, value]) => (value ?? null) !== stored[field],
    ),
  );
}
