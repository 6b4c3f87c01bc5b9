// What the tests of cases share.
import { randomUUID } from "node:crypto";

import {
  gpsFix,
  launch,
  OFF_BREST,
  press,
  screen,
  server,
  setOnline,
  type,
  wait,
} from "./phone";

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

/** Starts the server and the app, and sends a request. */
export async function askForHelp({
  online = true,
  fix = OFF_BREST,
  ...form
} = {}) {
  server.start();
  await launch({ path: "help/request" });
  await setOnline(online);
  if (fix) await gpsFix(fix);
  await writeRequest(form);
}

export const expectStatus = (text) =>
  expect(screen.getByTestId("request-status")).toHaveTextContent(text);

/** The operators' end. Each step acts on the first case of the queue, and lets its push arrive. */
export const desk = {
  cases: () => server.operator("GET", "/operator/assistance?view=all").items,
  detail: () =>
    server.operator("GET", `/operator/assistance/${desk.cases()[0].id}`),
  async act(method, path, body) {
    const url = `/operator/assistance/${desk.cases()[0].id}${path}`;
    server.operator(method, url, body);
    await wait(10);
  },
  setStatus: (status) => desk.act("PATCH", "", { status }),
  write: (text) => desk.act("POST", "/messages", { id: randomUUID(), text }),
  paste: (text) =>
    server.operator("POST", "/operator/assistance/sms", { text }),
};
