/** Whether a register entry or a policy is in force on a day such as "2027-01-31". Both its dates count as covered. */
export function validityOn({ validFrom, validUntil }, day) {
  if (validUntil && day > validUntil) return "expired";
  if (validFrom && day < validFrom) return "future";
  return validFrom || validUntil ? "valid" : "unknown";
}

/** What the register says of a verified policy's towing, or null if it says nothing that holds on that day. */
export const coverLineOf = (policy, day) =>
  policy?.verified && ["valid", "unknown"].includes(validityOn(policy, day))
    ? (policy.towingCover ?? null)
    : null;
