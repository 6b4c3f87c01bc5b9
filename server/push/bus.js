import { sql } from "kysely";
import { preparedForList } from "../db/prepared.js";

const CHANNEL = "marine_assistance";
// PostgreSQL's limit, held on SQLite too so that nothing works on one engine alone.
const MAX_EVENT_BYTES = 7999;

/** The topic on which this server hears that it may have missed events. */
export const BUS_LOST = "bus.lost";

const fits = (text) => Buffer.byteLength(text) <= MAX_EVENT_BYTES;

function textOf(topic, payload, ifTooLarge) {
  const text = JSON.stringify([topic, payload]);
  if (fits(text)) return text;
  if (!ifTooLarge)
    throw new Error(`The ${topic} event is too large: send an id`);
  return textOf(topic, ifTooLarge);
}

const notify = preparedForList((_db, events) => {
  const rows = sql.join(events.map(({ text }) => sql`(${text})`));
  return sql`select pg_notify(${CHANNEL}, column1) from (values ${rows}) as events`;
});

/** The half of the bus that a command has too. On SQLite, no other process hears it. */
export function publisher(db) {
  /** With a transaction, the events are heard only if it commits. `ifTooLarge` goes in place of one that does not fit. */
  const publishEach = async (topic, payloads, trx = db, ifTooLarge = null) =>
    notify(
      trx,
      payloads.map((payload) => ({ text: textOf(topic, payload, ifTooLarge) })),
    );
  return {
    publishEach,
    publish: (topic, payload, trx, ifTooLarge) =>
      publishEach(topic, [payload], trx, ifTooLarge),
  };
}

/** Tells every server on this database, this one included, of a change once it is committed. */
export async function startBus({ db, listen }, log) {
  const subscribers = new Map();
  const emit = (topic, payload) => {
    for (const subscriber of subscribers.get(topic) ?? [])
      (async () => subscriber(payload))().catch((err) =>
        log.error({ err, topic }, "subscriber failed"),
      );
  };

  const bus = {
    ...publisher(db),
    connected: false,

    subscribe(topic, subscriber) {
      subscribers.set(topic, [...(subscribers.get(topic) ?? []), subscriber]);
    },
  };

  bus.stop = await listen(CHANNEL, {
    onMessage: (text) => emit(...JSON.parse(text)),
    onState(connected, err) {
      const lost = bus.connected && !connected;
      bus.connected = connected;
      if (!lost) return;
      log.error({ err }, "lost the database; reconnecting");
      emit(BUS_LOST);
    },
  });
  return bus;
}
