import { startTestApp } from "../testing/testApp.js";

export const HEADER = "policyNumber,boatName,holderEmail\n";

/** A service with an operator, and the steps that the tests of policies share. */
export async function start(t) {
  const service = await startTestApp(t);
  const { call } = service;
  const operator = await service.signInOperator();
  return {
    ...service,
    operator,
    link: (as, policyNumber, boatName) =>
      call("POST", "/policies/link", { as, body: { policyNumber, boatName } }),
    linksOf: async (as) => (await call("GET", "/policies", { as })).body.items,
    desk: (method, path, body) =>
      call(method, `/operator/${path}`, { as: operator, body }),
    importFile: (body, query = "") =>
      call("PUT", `/operator/register${query}`, {
        as: operator,
        body,
        headers: { "content-type": "text/csv" },
      }),
  };
}
