import { Socket } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import { CompiledQuery, PostgresDialect, PostgresQueryCompiler } from "kysely";
import pg from "pg";
import { withPortableParameters } from "./portable.js";

const Compiler = withPortableParameters(PostgresQueryCompiler);
// Well inside the 15 s after which a phone turns to SMS.
const CONNECT_TIMEOUT_MS = 5000;
const PROBE_INTERVAL_MS = 5000;
const RECONNECT_DELAY_MS = 500;

// The locks of a server that has frozen or lost power would otherwise stop the others for hours.
const END_ABANDONED_TRANSACTIONS = CompiledQuery.raw(
  "set idle_in_transaction_session_timeout = '5s'",
);

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

// A lost connection also fails the query in hand, which is where it is dealt with.
const ignore = () => {};

/** Holds one LISTEN connection until it fails or `signal` aborts. */
async function listenOnce(options, channel, { onMessage, onState }, signal) {
  const client = new pg.Client({
    ...options,
    query_timeout: CONNECT_TIMEOUT_MS,
  });
  const over = new AbortController();
  const end = (cause) => over.abort(cause);
  signal.addEventListener("abort", end);
  client
    .on("error", end)
    .on("notification", ({ payload }) => onMessage(payload));
  try {
    await client.connect();
    await client.query(`listen ${channel}`);
    onState(true);
    // A connection that died in silence shows only when something is sent on it.
    for (;;) {
      await sleep(PROBE_INTERVAL_MS, null, { signal: over.signal });
      await client.query("select 1");
    }
  } catch (error) {
    onState(false, error.cause instanceof Error ? error.cause : error);
  } finally {
    signal.removeEventListener("abort", end);
    await client.end();
  }
}

/** The PostgreSQL engine. Its connections come back by themselves after an outage. */
export function postgres(connectionString) {
  const options = {
    connectionString,
    types,
    application_name: "marine-assistance",
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: PROBE_INTERVAL_MS,
  };
  const sockets = new Set();
  function stream() {
    const socket = new Socket().on("close", () => sockets.delete(socket));
    sockets.add(socket);
    return socket;
  }
  const pool = new pg.Pool({ ...options, stream, max: 10 });
  pool
    .on("error", ignore)
    .on("connect", (client) => client.on("error", ignore));

  const dialect = new PostgresDialect({
    pool,
    onCreateConnection: (connection) =>
      connection.executeQuery(END_ABANDONED_TRANSACTIONS),
  });

  return {
    dialect: Object.assign(dialect, {
      createQueryCompiler: () => new Compiler(),
    }),
    /** Resolves, with a function that stops it, once the first attempt is settled. */
    listen: (channel, { onMessage, onState }) =>
      new Promise((resolve) => {
        const stopper = new AbortController();
        const { signal } = stopper;
        let listening = false;
        function stop() {
          stopper.abort();
          return running;
        }
        const handlers = {
          onMessage,
          onState(connected, cause) {
            if (signal.aborted) return;
            // After a silent failure the pool's queries would hang for many minutes.
            if (listening && !connected)
              for (const socket of sockets) socket.destroy();
            listening = connected;
            onState(connected, cause);
            resolve(stop);
          },
        };
        const running = (async () => {
          while (!signal.aborted) {
            await listenOnce(options, channel, handlers, signal);
            await sleep(RECONNECT_DELAY_MS, null, { signal }).catch(ignore);
          }
        })();
      }),
  };
}
