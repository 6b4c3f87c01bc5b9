import { claimFromDraft, unsentFields } from "#core/claims/draft.js";
import { getClaims, postClaim } from "~/network/customers";
import { STORAGE_KEYS } from "~/storage/keys";

import { useAccount } from "./account";
import { useClaimDrafts } from "./claimDrafts";
import createStoredStore from "./createStoredStore";
import { inSession } from "./session";

/** The submitted claims, newest first. `stale` says that the latest refresh failed. */
export const useClaims = createStoredStore({
  key: STORAGE_KEYS.claims,
  initial: { claims: [] },
  transient: { refreshing: false, stale: false },
  isSound: ({ claims }) =>
    claims.every((claim) => claim?.id && Array.isArray(claim.photoIds)),
});

export const whenClaimsLoaded = () =>
  Promise.all([useClaims.whenLoaded(), useClaimDrafts.whenLoaded()]);

// A draft goes once its claim is stored. If the answer had been lost, what was changed since is kept in view.
function retireDrafts(stored) {
  useClaimDrafts.setState(({ drafts, unsentEdits }) => {
    const edits = { ...unsentEdits };
    for (const draft of drafts.filter(({ id }) => stored.has(id))) {
      const fields = unsentFields(draft, stored.get(draft.id));
      if (Object.keys(fields).length) edits[draft.id] = fields;
    }
    const left = drafts.filter(({ id }) => !stored.has(id));
    return left.length < drafts.length
      ? { drafts: left, unsentEdits: edits }
      : {};
  });
}

/** Takes in claims from the server. Answers and pushes can cross, so the higher revision wins. */
function noteClaims(incoming) {
  const { user } = useAccount.getState();
  const byId = new Map(
    useClaims
      .getState()
      .claims.filter(({ userId }) => userId === user.id)
      .map((claim) => [claim.id, claim]),
  );
  for (const claim of incoming) {
    if (!(byId.get(claim.id)?.revision > claim.revision)) {
      byId.set(claim.id, claim);
    }
  }
  const newestFirst = (a, b) => (a.createdAt < b.createdAt ? 1 : -1);
  useClaims.setState({ claims: [...byId.values()].sort(newestFirst) });
  retireDrafts(byId);
}

/** Fetches the claims; offline, the known ones stay. */
export async function refreshClaims() {
  await whenClaimsLoaded();
  useClaims.setState({ refreshing: true });
  const claims = await inSession(getClaims).catch(() => null);
  if (claims) noteClaims(claims);
  useClaims.setState({ refreshing: false, stale: !claims });
}

/** Submits a draft, which stays a draft unless the server says that it is stored. */
export async function submitDraft(draft) {
  noteClaims([await inSession(() => postClaim(claimFromDraft(draft)))]);
}

/** Applies an operator's change. */
export async function noteStatus({ claimId, status, revision }) {
  await whenClaimsLoaded();
  const claim = useClaims.getState().claims.find(({ id }) => id === claimId);
  if (claim) noteClaims([{ ...claim, status, revision }]);
  else await refreshClaims();
}
