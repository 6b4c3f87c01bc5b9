import { getRandomBytes } from "expo-crypto";

import { readSecret, writeSecret } from "~/storage/secrets";

const NAME = "installation";

const makeSecret = () =>
  Array.from(getRandomBytes(32), (byte) =>
    byte.toString(16).padStart(2, "0"),
  ).join("");

async function load() {
  const stored = await readSecret(NAME);
  if (stored) return stored;
  const made = makeSecret();
  await writeSecret(NAME, made);
  return made;
}

let secret;

/** What proves to the server that a request is this phone's. A broken keychain gives one for this run alone. */
export const installationSecret = () => (secret ??= load().catch(makeSecret));
