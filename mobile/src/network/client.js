import { http } from "./http";
import { giveWay, goFirst } from "./priority";

const unreachable = (cause) =>
  Object.assign(new Error("The server did not answer.", { cause }), {
    code: "unreachable",
  });

// A harbour Wi-Fi or a proxy answers any address with a page of its own. Our server never sends a page to the app.
function isOurs({ status, data, headers, config }) {
  if (status === 204 || status === 304) return true;
  if (config.responseType !== "arraybuffer")
    return typeof data === "object" && data !== null;
  return !/^text\//.test(headers["content-type"] ?? "text/plain");
}

function explain(error) {
  const { status, data } = error.response ?? {};
  if (typeof data?.message !== "string") return unreachable(error);
  return Object.assign(new Error(data.message), { code: "server" }, data, {
    status,
  });
}

/**
 * Calls our server, and resolves to axios's `{ status, data, headers }` only if our server answered.
 *
 * It takes axios's settings, and two more:
 * - `priority`. "help" goes at once and cuts off downloads. "bulk" (tiles, photos) gives way to help,
 *   a few at a time. "prompt" just goes. Without one, a GET gives way to help and anything else is prompt.
 * - `accepts(data)` says whether the body is the answer that was asked for, such as the receipt of an id.
 *
 * A rejection has a `code`. If our server refused, it has the `status` and the reply's fields too.
 * Any other failure, such as no link or someone else's page, has the code "unreachable".
 */
export async function callServer({ priority, accepts, ...config }) {
  const send = (signal = config.signal) => http.request({ ...config, signal });
  const isRead = (config.method ?? "get") === "get";
  const bulk = priority === "bulk";
  let response;
  try {
    if (priority === "help") response = await goFirst(send);
    else if (bulk || (isRead && !priority))
      response = await giveWay(send, { bulk, signal: config.signal });
    else response = await send();
  } catch (error) {
    throw explain(error);
  }
  const hasBody = response.status !== 304;
  if (!isOurs(response) || (accepts && hasBody && !accepts(response.data)))
    throw unreachable();
  return response;
}
