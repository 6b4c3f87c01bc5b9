/** Every key of AsyncStorage. A released key keeps its name for good. */
export const STORAGE_KEYS = Object.fromEntries(
  [
    "settings",
    "lastFix",
    "rescueCentres",
    "directory",
    "advice",
    "mob",
    "requests",
    "boatCard",
    "account",
    "claims",
    "claimDrafts",
    "weather",
    "shareContacts",
    "liveShare",
    "push",
  ].map((name) => [name, `marine-assistance/${name}`]),
);
