import { addToErrorLog } from "~/storage/errorLog";

const LONGEST_MESSAGE = 200;
const MOST_FRAMES = 5;

// A message may quote anything. Without its addresses, secrets and figures, it gives away no position or token.
const withoutPrivateParts = (message) =>
  message
    .slice(0, 5 * LONGEST_MESSAGE)
    .replace(/\S+:\/\/\S+|\S+@\S+/g, "<address>")
    .replace(/Bearer \S+|[\w+/=-]{32,}/g, "<secret>")
    .replace(/\d+/g, "#")
    .slice(0, LONGEST_MESSAGE);

// Only each function's name and its place in the bundle.
const framesOf = (stack) =>
  [...stack.matchAll(/^\s*(?:at )?([\w$.<>]+)(?:@| \().*?(:\d+:\d+)\)?$/gm)]
    .slice(0, MOST_FRAMES)
    .map(([, name, place]) => name + place);

/** The one way to report an error that the app carries on from. `doing` says what failed, in fixed words. */
export default function reportError(doing, error) {
  if (__DEV__) console.warn(doing, error);
  const { name, code, status, message = error, stack = "" } = error ?? {};
  const words = [name, code, message].filter(
    (part) => typeof part === "string",
  );
  addToErrorLog({
    doing,
    what:
      withoutPrivateParts(words.join(": ")) +
      (Number.isInteger(status) ? ` (${status})` : ""),
    where: framesOf(String(stack)),
  });
}
