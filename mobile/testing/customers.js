// A customer's side of the server, and the steps that tests share.
import { launch, press, server, type, wait } from "./phone";

export const STORY = "The mooring line parted and the bow hit the pontoon.";
export const MORGANE = {
  id: "p1",
  policyNumber: "DEMO-0001",
  boatName: "Morgane",
  verified: true,
  status: "verified",
};
const USER = { id: "u1", email: "skipper@example.com" };

/** Serves one customer. Returns the stored `claims`, and `store`, which handles `POST /claims`. */
export function serveCustomer(policies = [MORGANE]) {
  const claims = [];
  let sessions = 0;
  function store({ body }) {
    if (!claims.some(({ id }) => id === body.id)) {
      claims.push({
        ...MORGANE,
        ...body,
        userId: USER.id,
        reference: "482 173",
        status: "submitted",
        revision: 1,
        photoIds: [],
        createdAt: new Date().toISOString(),
      });
    }
    return { data: structuredClone(claims.find(({ id }) => id === body.id)) };
  }
  server.on("POST /auth/code", () => ({ data: {} }));
  server.on("POST /auth/verify", ({ body }) =>
    body.code === "123456"
      ? { data: { token: `token-${++sessions}`, user: USER } }
      : { status: 401, data: { code: "wrong_code" } },
  );
  server.on("GET /policies", () => ({ data: { items: policies } }));
  server.on("GET /claims", () => ({
    data: { items: structuredClone(claims) },
  }));
  server.on("POST /claims", store);
  return { claims, store };
}

/** On the sign-in screen, asks for a code and gives it. */
export async function enterCode(code = "123456") {
  await press("sign-in-submit");
  await type("sign-in-code", code);
  await press("sign-in-submit");
}

/** Launches the app, signs in and fills in a new claim. */
export async function draftClaim(description = STORY) {
  await launch({ path: "account" });
  await type("sign-in-email", USER.email);
  await enterCode();
  await wait(1000);
  await press("account-claims");
  await press("claims-declare");
  await press("claim-type-storm");
  await type("claim-description", description);
}
