import { buildApp } from "../app.js";
import { addOperator } from "../auth/operators.js";
import { DEMO_OPERATOR } from "../auth/routes.js";
import { digest, newSecret } from "../auth/secrets.js";
import { openSession } from "../auth/sessions.js";
import { readConfig } from "../config.js";
import { LIVE_TOPIC } from "../push/live.js";
import { toMessage } from "../push/messages.js";
import { checkReplies } from "./checkReplies.js";
import { freshEnvironment } from "./environment.js";

/** A phone that has never been seen. */
export function newInstallation() {
  const secret = newSecret();
  return { secret, id: digest(secret), headers: { "x-installation": secret } };
}

function helpers(app, mails) {
  const { db } = app;

  async function signIn(email = "skipper@example.com") {
    const session = await openSession(db, email);
    return {
      ...session,
      headers: { authorization: `Bearer ${session.token}` },
    };
  }

  return {
    signIn,
    newInstallation,

    async signInOperator(email = DEMO_OPERATOR) {
      await addOperator(db, email, "test");
      return signIn(email);
    },

    /** Calls a route `as` a user, a phone or both. `raw` is Fastify's own response. */
    async call(method, url, { as = [], body, headers, ...options } = {}) {
      const credentials = [as].flat().map((caller) => caller.headers);
      const raw = await app.inject({
        method,
        url,
        payload: body,
        headers: Object.assign({}, ...credentials, headers),
        ...options,
      });
      const isJson =
        raw.body &&
        /json/.test(raw.headers["content-type"]) &&
        !raw.headers["content-encoding"];
      return {
        status: raw.statusCode,
        headers: raw.headers,
        body: isJson ? raw.json() : raw.body,
        raw,
      };
    },

    /** The code in the latest mail to this address. */
    codeFor: (email) =>
      mails.findLast(({ to }) => to === email)?.subject.match(/\d{6}/)[0],

    async pushesFor({ installationId, userId }) {
      const rows = await db
        .selectFrom("pushMessages")
        .selectAll()
        .where(
          userId ? "userId" : "installationId",
          "=",
          userId ?? installationId,
        )
        .orderBy("id")
        .execute();
      return rows.map(toMessage);
    },

    /** A list that fills with the events sent to consoles. On PostgreSQL they lag, so use `eventually`. */
    liveEvents() {
      const events = [];
      app.bus.subscribe(LIVE_TOPIC, (event) => events.push(event));
      return events;
    },
  };
}

/**
 * The real service on a fresh database: SQLite, or PostgreSQL when TEST_DATABASE_URL is set.
 * It closes after the test `t`; without one, call `close()`.
 */
export async function startTestApp(
  t,
  { env: overrides, inMemory = false, ...options } = {},
) {
  const fresh = await freshEnvironment(
    inMemory || overrides?.DATABASE_URL ? null : undefined,
  );
  const env = { ...fresh.env, ...overrides };
  const mails = [];
  let app;
  let closing;
  const close = () =>
    (closing ??= Promise.resolve(app?.close()).then(fresh.remove));
  t?.after(close);

  try {
    const config = {
      ...readConfig(env),
      ...(inMemory && { sqliteFile: ":memory:" }),
    };
    app = await buildApp(config, {
      showMail: (mail) => mails.push(mail),
      ...options,
    });
    checkReplies(app);
    await app.ready();
  } catch (error) {
    await close();
    throw error;
  }
  return { app, db: app.db, env, mails, close, ...helpers(app, mails) };
}
