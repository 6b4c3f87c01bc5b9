import websocket from "@fastify/websocket";
import Fastify from "fastify";
import accountRoutes from "./account/routes.js";
import adviceRoutes from "./advice/routes.js";
import assistanceRoutes from "./assistance/routes.js";
import auditRoutes from "./audit/routes.js";
import { controlAccess } from "./auth/access.js";
import { createMailer } from "./auth/mailer.js";
import authRoutes from "./auth/routes.js";
import claimRoutes from "./claims/routes.js";
import { explainFailure, openDatabase } from "./db/connect.js";
import { guardAgainstMixing } from "./db/demoGuard.js";
import { isOutOfRoom } from "./db/portable.js";
import directoryRoutes from "./directory/routes.js";
import { scheduleHousekeeping } from "./operations/housekeeping.js";
import healthRoutes from "./operations/routes.js";
import policyRoutes from "./policies/routes.js";
import { startBus } from "./push/bus.js";
import liveRoutes, { createLive } from "./push/live.js";
import { createPush } from "./push/messages.js";
import pushRoutes from "./push/routes.js";
import tileRoutes from "./tiles/routes.js";
import weatherRoutes from "./weather/routes.js";
import { answerError, httpError, invalidInput } from "./web/errors.js";
import { forbidSniffing } from "./web/headers.js";
import { loggingOptions } from "./web/logging.js";
import { limitRates } from "./web/rateLimit.js";
import { publishReference } from "./web/reference.js";
import { compileSerializer } from "./web/replies.js";
import siteRoutes from "./web/sites.js";
import { compileValidator } from "./web/validation.js";

const SUBJECTS = [
  assistanceRoutes,
  directoryRoutes,
  authRoutes,
  accountRoutes,
  policyRoutes,
  claimRoutes,
  adviceRoutes,
  weatherRoutes,
  tileRoutes,
  pushRoutes,
  liveRoutes,
  auditRoutes,
  healthRoutes,
];

/** Gives the app what every subject shares: the database, events, push and mail. */
async function addServices(app, config, showMail) {
  const database = await openDatabase(config);
  const { db } = database;
  const bus = await startBus(database, app.log);
  app.addHook("onClose", async () => {
    await bus.stop();
    await db.destroy();
  });
  await guardAgainstMixing(db, config.demo);

  app.decorate("config", config);
  app.decorate("insurer", config.insurer);
  app.decorate("db", db);
  app.decorate("bus", bus);
  app.decorate("live", createLive(bus));
  app.decorate("push", createPush(db, bus));
  app.decorate("sendMail", createMailer(config, showMail));
  scheduleHousekeeping(app);
}

/** The whole service on a migrated database, not yet listening. */
export async function buildApp(config, { showMail, logStream, sites }) {
  const app = Fastify({
    ...loggingOptions(config.logLevel, logStream),
    trustProxy: config.trustProxy,
    bodyLimit: 256 * 1024,
    // Long enough for a 10 MB photo at 20 kbit/s.
    requestTimeout: 90 * 60_000,
    pluginTimeout: 120_000,
    schemaErrorFormatter: invalidInput,
  });
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw httpError(404, "There is no such route or file.", {
      code: "not_found",
    });
  });

  try {
    await addServices(app, config, showMail);
    await app.register(websocket, {
      options: { maxPayload: 4096, closeTimeout: 2000 },
    });
    forbidSniffing(app);
    await limitRates(app);
    controlAccess(app);
    await publishReference(app);
    for (const subject of SUBJECTS) await app.register(subject);
    await app.register(siteRoutes, { sites });
  } catch (error) {
    await app.close();
    throw isOutOfRoom(error) ? explainFailure(config, error) : error;
  }
  return app;
}
