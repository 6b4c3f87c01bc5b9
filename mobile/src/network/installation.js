import { getRandomBytes } from "expo-crypto";

import reportError from "~/device/reportError";
import { SECRET_KEYS } from "~/storage/keys";
import { readSecret, writeSecret } from "~/storage/secrets";

const makeSecret = () =>
  Array.from(getRandomBytes(32), (byte) =>
    byte.toString(16).padStart(2, "0"),
  ).join("");

async function load() {
  const stored = await readSecret(SECRET_KEYS.installation);
  if (stored) return stored;
  const made = makeSecret();
  await writeSecret(SECRET_KEYS.installation, made);
  return made;
}

let secret;

/** What proves to the server that a request is this phone's. A broken keychain gives one for this run alone. */
export const installationSecret = () =>
  (secret ??= load().catch((error) => {
    reportError("reading the installation's secret", error);
    return makeSecret();
  }));
