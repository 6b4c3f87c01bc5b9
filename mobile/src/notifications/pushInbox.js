import { inOrder } from "~/device/inOrder";
import { callServer } from "~/network/client";

/**
 * Hands each message to `deliver` once and in order, whether the socket or a poll brought it.
 * `cursor` has the async `read()` and `write(id)` of the last message handled.
 */
export function createInbox(deliver, cursor) {
  const run = inOrder("receiving push messages");

  const receive = (items) =>
    run(async () => {
      for (const message of items) {
        if (message.id <= (await cursor.read())) continue;
        // Handled first: a kill in between repeats a message, and never loses one.
        await deliver(message);
        await cursor.write(message.id);
      }
    });

  async function poll() {
    let next = await cursor.read();
    do {
      const { data } = await callServer({
        url: "/push/messages",
        priority: "prompt",
        params: { cursor: next },
      });
      await receive(data.items);
      next = data.next;
    } while (next);
  }

  return { receive, poll };
}
