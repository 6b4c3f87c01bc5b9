import { httpError } from "../web/errors.js";
import { idOfSecret } from "./secrets.js";
import { findSession } from "./sessions.js";

const LEVELS = ["public", "installation", "user", "operator"];

/** Throws unless there is a user who reaches this level, "user" or "operator". */
export function requireUser(user, level) {
  if (!user)
    throw httpError(401, "Sign in: the token is missing, wrong or expired.", {
      code: "signed_out",
    });
  if (level === "operator" && !user.operator)
    throw httpError(403, "This is for operators only.", {
      code: "not_operator",
    });
}

/** Throws unless the client showed a well-formed installation secret. */
export function requireInstallation(installationId) {
  if (!installationId)
    throw httpError(401, "The X-Installation header is missing or malformed.", {
      code: "no_installation",
    });
}

/**
 * Enforces each route's `config.access` before its body is read, and sets `request.user`,
 * `request.sessionId` and `request.installationId`. `app.routes` lists the routes.
 */
export function controlAccess(app) {
  app.decorateRequest("user", null);
  app.decorateRequest("sessionId", null);
  app.decorateRequest("installationId", null);

  app.decorate("routes", []);
  app.addHook("onRoute", (route) => void app.routes.push(route));
  app.addHook("onReady", async () => {
    const open = app.routes.find(
      (route) => !LEVELS.includes(route.config?.access),
    );
    if (open)
      throw new Error(
        `${open.method} ${open.url} needs config.access: ${LEVELS.join(", ")}`,
      );
  });

  app.addHook("onRequest", async (request, reply) => {
    const { headers, method } = request;
    if (headers["x-demo"] && !app.config.demo)
      throw httpError(
        403,
        "This is a real desk, and it takes nothing from a demo app.",
        { code: "demo_refused" },
      );

    const { access = "public" } = request.routeOptions.config;
    request.installationId = idOfSecret(headers["x-installation"]);
    if (access !== "public") reply.header("cache-control", "no-store");
    if (access === "installation") requireInstallation(request.installationId);
    // Tiles and weather are the same for everyone, and so outlive the database.
    if (access === "public" && (method === "GET" || method === "HEAD")) return;

    const token = /^Bearer (.+)$/i.exec(headers.authorization)?.[1];
    const session = token && (await findSession(app.db, token));
    if (session)
      Object.assign(request, { user: session.user, sessionId: session.id });
    if (access === "user" || access === "operator")
      requireUser(request.user, access);
  });
}
