// What the tests of calls and requests share.
import { press, server, type } from "./phone";

/** Fills in the request form that is on screen, and sends it. */
export async function writeRequest({
  reason = "towing",
  persons = "3",
  note = "engine dead",
} = {}) {
  await press(`request-reason-${reason}`);
  await type("request-pob", persons);
  await type("request-note", note);
  await press("request-send");
}

/** Makes the server answer as the desk does. Returns what it holds: each entry's status, by id. */
export function openDesk() {
  const statuses = new Map();
  function store({ body: { id } }) {
    if (!statuses.has(id)) statuses.set(id, { id, status: "sent" });
    return { data: { ...statuses.get(id) } };
  }
  const own =
    (change) =>
    ({ path }) => {
      const status = statuses.get(path.split("/")[2]);
      return status
        ? { data: { ...Object.assign(status, change?.()) } }
        : { status: 404, data: { message: "No such request" } };
    };
  server.on("POST /assistance", store);
  server.on("POST /assistance/calls", store);
  server.on("GET /assistance/:id", own());
  server.on("POST /assistance/:id/positions", own());
  server.on(
    "POST /assistance/:id/cancel",
    own(() => ({ cancelledAt: new Date().toISOString() })),
  );
  return statuses;
}
