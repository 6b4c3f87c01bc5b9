export { api, download } from "./client.js";
export { useAction, useList, useResource } from "./queries.js";
