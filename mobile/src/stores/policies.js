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

let changes = 0;

function change(policies) {
  changes += 1;
  useAccount.setState({ policies });
}

/** Takes in a link as the server has just told it. */
export const notePolicy = (policy) => change([...without(policy.id), policy]);

/** Fetches the linked policies; offline, the known ones stay. */
export async function refreshPolicies() {
  const changesBefore = changes;
  try {
    const { items } = await inSession(getPolicies);
    // A link was made, approved or removed meanwhile, which this answer may not show.
    if (changes !== changesBefore) return refreshPolicies();
    useAccount.setState({ policies: items, policiesFailed: false });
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
  change(without(id));
}
