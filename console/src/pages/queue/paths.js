/** Where the server keeps the cases. */
export const CASES = "/operator/assistance";

/** A case's address under CASES, with perhaps one of its parts. */
export const apiPath = ({ id }, part) =>
  `/${encodeURIComponent(id)}${part ? `/${part}` : ""}`;

/** A case's page in the console. */
export const casePath = ({ id }) => `/queue/${id}`;
