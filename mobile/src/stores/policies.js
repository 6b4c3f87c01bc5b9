import {
  deleteLink,
  getPolicies,
  postLink,
  reportFailure,
} from "~/network/customers";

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
  try {
    const { items } = await inSession(getPolicies);
    // A link made or approved meanwhile is newer than this answer.
    const current = useAccount.getState().policies;
    const isNewest = current === known || current.length === 0;
    useAccount.setState({
      policies: isNewest ? items : current,
      policiesFailed: false,
    });
  } catch (error) {
    reportFailure("fetching the policies", error);
    useAccount.setState({ policiesFailed: error.code !== "signed_out" });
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
