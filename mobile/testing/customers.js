// The steps that the tests of customers share, against the real server.
import { disk } from "expo-file-system";
import { __choose } from "expo-image-picker";

import { kill, launch, press, server, type, wait } from "./phone";

export const STORY = "The mooring line parted and the bow hit the pontoon.";
export const SKIPPER = "skipper@example.com";
export const PHOTO = { width: 4000, height: 3000 };

export const keptPhotos = () =>
  [...disk.files.keys()].filter((uri) => uri.includes("claim-photos"));

/** On a draft or a claim, adds pictures from the gallery. */
export async function pickPhotos(pictures) {
  __choose(pictures);
  await press("claim-photo-gallery");
}

/** Kills the app, opens it at a deep link, and lets it catch up with the server. */
export async function restartAt(path) {
  await kill();
  await launch({ path });
  await wait(1000);
}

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
