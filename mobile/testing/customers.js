// The steps that the tests of customers share, against the real server.
import { launch, press, server, type, wait } from "./phone";

export const STORY = "The mooring line parted and the bow hit the pontoon.";
export const SKIPPER = "skipper@example.com";

/** On the sign-in screen, asks for a code and gives the one that was mailed. */
export async function enterCode(email = SKIPPER) {
  await press("sign-in-submit");
  await type("sign-in-code", server.codeFor(email));
  await press("sign-in-submit");
}

/** On the account screen, links a boat: by default the demo register's. */
export async function linkBoat(number = "DEMO-0001", name = "Morgane") {
  await type("policy-number", number);
  await type("policy-boat", name);
  await press("policy-link");
}

/** Starts the server and the app, and signs in. */
export async function signIn(email = SKIPPER) {
  server.start();
  await launch({ path: "account" });
  await type("sign-in-email", email);
  await enterCode(email);
  await wait(1000);
}

/** Signs in, links the demo boat unless `linked` is false, and fills in a new claim. */
export async function draftClaim({ description = STORY, linked = true } = {}) {
  await signIn();
  if (linked) await linkBoat();
  await press("account-claims");
  await press("claims-declare");
  await press("claim-type-storm");
  await type("claim-description", description);
}

export const serveCustomer = () => server.start();
