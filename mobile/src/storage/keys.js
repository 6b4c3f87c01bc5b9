/** Every key of AsyncStorage. A released key keeps its name for good. */
export const STORAGE_KEYS = {
  settings: "marine-assistance/settings",
  lastFix: "marine-assistance/lastFix",
  watch: "marine-assistance/watch",
  shore: "marine-assistance/shore",
  weather: "marine-assistance/weather",
  rescueCentres: "marine-assistance/rescueCentres",
  directory: "marine-assistance/directory",
  advice: "marine-assistance/advice",
  // Each man-overboard event is stored under this key, a slash and its id.
  mob: "marine-assistance/mob",
  requests: "marine-assistance/requests",
  requestDraft: "marine-assistance/requests/draft",
  boatCard: "marine-assistance/boatCard",
  push: "marine-assistance/push",
  account: "marine-assistance/account",
  claims: "marine-assistance/claims",
  claimDrafts: "marine-assistance/claimDrafts",
  shareContacts: "marine-assistance/shareContacts",
  liveShare: "marine-assistance/liveShare",
  errorLog: "marine-assistance/errorLog",
};

/** Every key of the keychain. */
export const SECRET_KEYS = {
  installation: "installation",
  session: "session",
  // The tokens of sessions that were ended offline, until the server has revoked them.
  endedSessions: "endedSessions",
};

/** A browser has no keychain, so it keeps a secret in AsyncStorage under this key. */
export const browserSecretKey = (key) => `marine-assistance/secret/${key}`;
