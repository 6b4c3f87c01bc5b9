import { build } from "~/device/build";
import createSignal from "~/device/createSignal";

import { installationSecret } from "./installation";

let readToken = () => null;

/** Says where the session token comes from; the source may answer with a promise. */
export function setTokenSource(source) {
  readToken = source;
}

export const refusals = createSignal();

/** Calls back with the token that the server answered 401 to. */
export const onTokenRefused = refusals.listen;

/** `{ installation, token, demo }`: who is calling. */
export const credentials = async () => ({
  installation: await installationSecret(),
  token: await readToken(),
  demo: build.demo,
});
