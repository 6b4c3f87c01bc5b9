import { deleteLink, getPolicies, postLink } from "~/network/customers";

import { useAccount } from "./account";
import { inSession } from "./session";

const without = (id) =>
  useAccount.getState().policies.filter((policy) => policy.id !== id);

/** Takes in a link as the server has just told it. */
export const notePolicy = (policy) =>
  useAccount.setState({ policies: [...without(policy.id), policy] });

/** Fetches the linked policies; offline, the known ones stay. */
export async function refreshPolicies() {
  const known = useAccount.getState().policies;
  const policies = await inSession(getPolicies).catch(() => null);
  // A link made or approved meanwhile is newer than this answer.
  const current = useAccount.getState().policies;
  if (policies && (current === known || !current.length)) {
    useAccount.setState({ policies });
  }
}

export async function linkPolicy(typed) {
  const policy = await inSession(() => postLink(typed));
  notePolicy(policy);
  return policy;
}

export async function unlinkPolicy(id) {
  await inSession(() => deleteLink(id));
  useAccount.setState({ policies: without(id) });
}
