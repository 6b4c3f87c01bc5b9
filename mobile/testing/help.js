// What the tests of calls and requests share.
import { press, type } from "./phone";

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
