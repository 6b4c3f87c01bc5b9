import { join } from "node:path";
import { DEMO_OPERATOR } from "../auth/routes.js";
import { buildApp } from "../app.js";

// Under the 10 s after which container runtimes kill a process.
const GRACE_MS = 8000;

async function listen(app, { host, port }) {
  await app.ready();
  try {
    await app.listen({ host, port, listenTextResolver: () => "listening" });
  } catch (error) {
    const setting = ["EADDRINUSE", "EACCES"].includes(error.code)
      ? "PORT"
      : "HOST";
    throw new Error(
      `${setting}: cannot listen on ${host}:${port} (${error.code})`,
      { cause: error },
    );
  }
}

/** Runs the service until a signal, then finishes the requests in hand and closes the database. */
export async function serve(config, print) {
  const app = await buildApp(config, {
    showMail: ({ to, subject }) =>
      config.demo && print(`Mail to ${to}: ${subject}`),
  });
  try {
    await listen(app, config);
  } catch (error) {
    await app.close();
    throw error;
  }

  for (const signal of ["SIGINT", "SIGTERM"])
    process.on(signal, async () => {
      setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
      await app.close();
      process.exit();
    });

  const origin = app.listeningOrigin.replace(/0\.0\.0\.0|\[::]/, "localhost");
  print(`${config.insurer.name}, on ${config.databaseUrl ? "PostgreSQL" : "SQLite"}
  App      ${origin}/app/
  Console  ${origin}/console/
  API      ${origin}/docs`);
  if (config.demo)
    print(
      `This is a demo: its numbers ring nowhere. Sign in to the console as ${DEMO_OPERATOR}.`,
    );
  if (!config.smtpUrl)
    print(
      `SMTP_URL is not set, so mail is ${config.demo ? "printed here and " : ""}saved in ${join(config.dataDir, "mail")}.`,
    );
}
