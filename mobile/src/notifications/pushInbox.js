import { inOrder } from "~/device/inOrder";
import { callServer } from "~/network/client";
import { readEntry, writeEntry } from "~/storage/entries";
import { STORAGE_KEYS } from "~/storage/keys";

function decode({ state: { cursor } }) {
  if (!Number.isSafeInteger(cursor)) throw new Error("Unreadable push cursor");
  return cursor;
}

/** Hands each message to `deliver` once and in order, whether the socket or a poll brought it. */
export function createInbox(deliver) {
  const run = inOrder();
  let cursor;

  /** The id of the last message handled, in this run or an earlier one. */
  const readCursor = () =>
    (cursor ??= readEntry(STORAGE_KEYS.push, decode).then(
      (stored) => stored ?? 0,
    ));

  const receive = (items) =>
    run(async () => {
      for (const message of items) {
        if (message.id <= (await readCursor())) continue;
        // Handled first: a kill in between repeats a message, and never loses one.
        await deliver(message);
        cursor = Promise.resolve(message.id);
        await writeEntry(STORAGE_KEYS.push, {
          version: 1,
          state: { cursor: message.id },
        });
      }
    });

  async function poll() {
    let next = await readCursor();
    do {
      const { data } = await callServer({
        url: "/push/messages",
        params: { cursor: next },
      });
      await receive(data.items);
      next = data.next;
    } while (next);
  }

  return { readCursor, receive, poll };
}
