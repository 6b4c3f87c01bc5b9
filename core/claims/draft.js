import { claimProblems, tidyClaim } from "./rules.js";
import { parseCoordinate } from "../position/typedCoordinate.js";

/** The claim that a draft would submit. A draft keeps its position as typed. */
export const claimFromDraft = (draft) =>
  tidyClaim({
    id: draft.id,
    policyId: draft.policyId ?? undefined,
    occurredAt: draft.occurredAt,
    type: draft.type ?? undefined,
    lat: parseCoordinate(draft.lat, "lat"),
    lon: parseCoordinate(draft.lon, "lon"),
    description: draft.description,
    thirdParty: draft.thirdParty,
    thirdPartyInfo: draft.thirdPartyInfo,
  });

/** What the customer must still correct in a draft. */
export const draftProblems = (draft, now) =>
  claimProblems(claimFromDraft(draft), now);

/** The fields in which a draft differs from the claim that was stored from it. */
export const unsentFields = (draft, stored) =>
  Object.fromEntries(
    Object.entries(claimFromDraft(draft)).filter(
      ([field, value]) => (value ?? null) !== stored[field],
    ),
  );
