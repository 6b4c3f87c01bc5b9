export { api, download } from "./client.js";
export { serverNow } from "./clock.js";
export { useDraftKey, useMyEmail } from "./session.js";
export { useAction, useList, useResource } from "./queries.js";
